import { clamp } from '../runtime/clamp';
import { CHANNEL_COUNT, KEY_COUNT } from './message';
import { sameVerses, type Piece } from './piece';
import type { Score } from './score';
import { samePlaceInVerses } from './verses/sections';

/** This is more than any rounding error, and less than the time between any two events. */
const ROUNDING_MS = 1e-7;

export interface Place {
  readonly positionMs: number;
  /**
   * The same notes come before the position in both versions. That cannot be so inside a chord that
   * they spread differently, and the position is then that of the chord's first note.
   */
  readonly isExact: boolean;
}

/** Finds a position again after a change of expression, tempo or verses has moved the notes. */
export function samePlace(from: Piece, to: Piece, positionMs: number): Place {
  if (sameVerses(from, to)) return afterSameNotes(from.performed, to.performed, positionMs);
  const before = afterSameNotes(from.performed, from.written, positionMs);
  // A note that is due exactly here must still lie ahead after any rounding.
  const writtenMs = Math.max(0, before.positionMs - ROUNDING_MS);
  const movedMs = samePlaceInVerses(from.written, to.written, writtenMs) ?? writtenMs;
  const after = afterSameNotes(to.written, to.performed, movedMs);
  return { positionMs: after.positionMs, isExact: before.isExact && after.isExact };
}

/** The two scores must strike the same notes, though at other times and perhaps in another order. */
function afterSameNotes(from: Score, to: Score, positionMs: number): Place {
  if (from === to || positionMs === 0) return { positionMs, isExact: true };
  const [old, now] = [new StrikeCursor(from), new StrikeCursor(to)];
  // For each channel and key, this counts how many more strikes `from` has had than `to`.
  const surplus = new Int32Array(CHANNEL_COUNT * KEY_COUNT);
  let unmatchedCount = 0;
  let isExact = true;
  let chordMs = 0;
  while (old.hasStrike() && old.atMs < positionMs) {
    if (isExact) chordMs = now.atMs;
    unmatchedCount += surplus[old.slot]!++ < 0 ? -1 : 1;
    unmatchedCount += surplus[now.slot]!-- > 0 ? -1 : 1;
    old.advance();
    now.advance();
    isExact = unmatchedCount === 0 && (now.atMs > now.passedMs || !now.hasStrike());
  }
  if (!isExact) return { positionMs: chordMs, isExact };
  const share = Math.min(1, (positionMs - old.passedMs) / (old.atMs - old.passedMs));
  const gapMs = now.atMs - now.passedMs;
  const earliestMs = now.passedMs + ROUNDING_MS;
  return { positionMs: clamp(now.passedMs + share * gapMs, earliestMs, now.atMs), isExact };
}

/** Goes through a score's strikes in order. After the last one it stands at the score's end. */
class StrikeCursor {
  atMs = 0;
  /** The time of the strike before this one. */
  passedMs = 0;
  /** 128 × channel + key. */
  slot = 0;
  private index = -1;

  constructor(private readonly score: Score) {
    this.advance();
  }

  hasStrike(): boolean {
    return this.index < this.score.messages.length;
  }

  advance(): void {
    const { messages, timesMs, durationMs } = this.score;
    this.passedMs = this.atMs;
    this.atMs = durationMs;
    while (++this.index < messages.length) {
      const message = messages[this.index]!;
      if (message >> 20 !== 0x9 || (message & 0x7f) === 0) continue;
      this.atMs = timesMs[this.index]!;
      this.slot = (((message >> 16) & 0x0f) << 7) | ((message >> 8) & 0x7f);
      return;
    }
  }
}
