import { speedOf, type Arrangement, type SongAdjustments } from '../music/arrangement';
import type { InstrumentProfile } from '../music/profile';
import type { Score } from '../music/score';
import { evenLoudnessPct, strikeVelocity } from '../music/touch';
import type { Output } from './output';
import type { Music } from './splice';

const LONG_OPENING_SILENCE_MS = 2000;
const KEPT_OPENING_SILENCE_MS = 500;

/** Where the music goes, and how that instrument wants it. */
export interface Route {
  readonly output: Output;
  readonly profile: InstrumentProfile;
  readonly volumePct: number;
}

export interface Piece {
  readonly score: Score;
  readonly adjustments: SongAdjustments;
  readonly arrangement: Arrangement;
}

export interface Loudness {
  readonly evenedOut: boolean;
  /** From 1 down to 0 as the sleep timer fades the music. */
  readonly fade: number;
}

/** Music, and how fast and how hard it is played. */
export interface Rendition {
  readonly music: Music;
  /** 1 is the written tempo. */
  readonly speed: number;
  velocityOf(written: number): number;
}

export function renditionOf(piece: Piece, route: Route, { evenedOut, fade }: Loudness): Rendition {
  const evenPct = evenedOut ? evenLoudnessPct(piece.arrangement.meanVelocity) : 100;
  const touch = { ...route.profile, volumePct: route.volumePct * (evenPct / 100) * fade };
  return {
    music: piece.arrangement,
    speed: speedOf(piece.adjustments),
    velocityOf: (written) => strikeVelocity(written, touch),
  };
}

/** Where a piece starts. With every part muted it keeps its length, leaving time to unmute one. */
export function openingMs({ firstStrikeMs, durationMs }: Arrangement): number {
  const skips = firstStrikeMs > LONG_OPENING_SILENCE_MS && firstStrikeMs < durationMs;
  return skips ? firstStrikeMs - KEPT_OPENING_SILENCE_MS : 0;
}
