import { CABLE_MS_PER_MESSAGE } from '../music/cable';
import type { Message } from '../music/message';
import { clamp } from '../runtime/clamp';
import type { Cancel, Clock } from '../runtime/clock';
import { everyKeyUp, everyPedalUp, releaseOf } from './note-ledger';
import { LONGEST_STALL_MS, type Output } from './output';
import type { PlaybackParams } from './playback-params';
import { Scheduler } from './scheduler';

const WAKE_EVERY_MS = 250;
/** A Stop that is pressed again and again adds no more releases to a backlog of this length. */
const LONGEST_BACKLOG_MS = 250;

/**
 * Why the player fell silent by itself. After an `underrun` the output ran out of events, and after
 * a `freeze` the app did not run for so long that nobody expects the music to go on.
 */
export type HaltReason = 'end' | 'underrun' | 'freeze';

/** Plays finished music on an output and keeps the position. It never decides to start. */
export class Player {
  private scheduler?: Scheduler;
  /** The piece's latest run. It is kept through a pause, as it may have played into a dead link. */
  private pieceRun?: Scheduler;
  private pausedAtMs = 0;
  /** The time on the clock by which the last release will have passed through a MIDI cable. */
  private drainedAtMs = -Infinity;
  private cancelWake?: Cancel;

  constructor(
    private readonly clock: Clock,
    private readonly onHalt?: (reason: HaltReason) => void,
  ) {}

  /** The position that is heard now. */
  positionMs(): number {
    const { scheduler, pieceRun } = this;
    return scheduler && scheduler === pieceRun ? scheduler.positionMs() : this.pausedAtMs;
  }

  play(output: Output, params: PlaybackParams, fromMs?: number): void {
    this.pause();
    this.pieceRun = this.run(output, params, fromMs ?? this.pausedAtMs);
  }

  /** Test notes leave the position alone, and their end is not reported. */
  playTest(output: Output, music: PlaybackParams['music']): void {
    this.pause();
    this.run(output, { music, speed: 1, delayMs: 0, velocityOf: (velocity) => velocity }, 0);
  }

  /** Changes the music that is playing without a break, if it can: see `Scheduler.replace`. */
  update(...change: Parameters<Scheduler['replace']>): boolean {
    if (this.scheduler?.hasUnderrun()) this.halt('underrun');
    return this.scheduler?.replace(...change) ?? false;
  }

  /** This is the one way to fall silent. */
  pause(): void {
    const { scheduler } = this;
    if (!scheduler) return;
    this.scheduler = undefined;
    this.cancelWake?.();
    const { release, resumeMs, sentAnything } = scheduler.end();
    if (scheduler === this.pieceRun) this.pausedAtMs = resumeMs;
    // Quick seeks would otherwise pile up releases faster than a cable can carry them.
    this.release(scheduler.output, sentAnything || this.backlogMs() <= 0 ? release : []);
  }

  /** Pauses, and lifts every key and pedal of these channels, in case a note-off was lost. */
  panic(output: Output, channels: readonly number[]): void {
    this.pause();
    const lifts = [...channels.flatMap(everyKeyUp), ...channels.flatMap(everyPedalUp)];
    const isNeeded = this.backlogMs() <= (lifts.length > 0 ? LONGEST_BACKLOG_MS : 0);
    if (isNeeded) this.release(output, releaseOf(lifts));
  }

  /** Pauses the piece, and sets the position from which `play` goes on. Test notes play on. */
  seek(positionMs: number): void {
    if (this.scheduler === this.pieceRun) this.pause();
    this.pieceRun = undefined;
    this.pausedAtMs = positionMs;
  }

  /** Pauses. The link died this long ago, so what was sent since then is still to be played. */
  rewindAfterDrop(silentForMs: number): void {
    this.pause();
    this.seek(Math.min(this.pausedAtMs, this.pieceRun?.positionMs(silentForMs) ?? Infinity));
  }

  private backlogMs(): number {
    return this.drainedAtMs - this.clock.nowMs();
  }

  private release(output: Output, messages: Message[]): void {
    const dueAtMs = output.release(messages) - output.nowMs() + this.clock.nowMs();
    this.drainedAtMs = Math.max(this.drainedAtMs, dueAtMs) + messages.length * CABLE_MS_PER_MESSAGE;
  }

  private run(output: Output, params: PlaybackParams, fromMs: number): Scheduler {
    const waitMs = Math.max(output.leadMs, this.backlogMs());
    this.scheduler = new Scheduler(output, params, fromMs, output.nowMs() + waitMs);
    this.keepScheduling(this.scheduler);
    return this.scheduler;
  }

  private keepScheduling(scheduler: Scheduler): void {
    const sleptAtMs = this.clock.nowMs();
    const sleepMs = clamp(scheduler.untilEndIsHeardMs(), 1, WAKE_EVERY_MS);
    this.cancelWake = this.clock.after(sleepMs, () => {
      if (this.clock.nowMs() - sleptAtMs > LONGEST_STALL_MS) return this.halt('freeze');
      if (scheduler.hasUnderrun()) return this.halt('underrun');
      if (scheduler.untilEndIsHeardMs() <= 0) return this.halt('end');
      scheduler.topUp();
      this.keepScheduling(scheduler);
    });
  }

  private halt(reason: HaltReason): void {
    const isPiece = this.scheduler === this.pieceRun;
    this.pause();
    if (isPiece) this.onHalt?.(reason);
  }
}
