import { indexAt } from '../../runtime/index-at';

/** Maps a written time to its performed time, along straight lines between the given points. */
export class TimeMap {
  readonly writtenMs = [0];
  private readonly playedMs = [0];

  /** Points come in order. One that is not later than the last in both times is ignored. */
  add(writtenMs: number, playedMs: number): void {
    const last = this.writtenMs.length - 1;
    if (writtenMs <= this.writtenMs[last]! || playedMs <= this.playedMs[last]!) return;
    this.writtenMs.push(writtenMs);
    this.playedMs.push(playedMs);
  }

  /** After the last point, time passes as written. */
  at(timeMs: number): number {
    const { writtenMs, playedMs } = this;
    const to = indexAt(writtenMs, timeMs);
    if (writtenMs[to] === timeMs) return playedMs[to]!;
    const from = to - 1;
    const slope =
      to < writtenMs.length
        ? (playedMs[to]! - playedMs[from]!) / (writtenMs[to]! - writtenMs[from]!)
        : 1;
    return playedMs[from]! + slope * (timeMs - writtenMs[from]!);
  }
}
