import { speedOf } from '../music/adjustments';
import type { Piece } from '../music/piece';
import { evenLoudnessPct, velocitiesFor } from '../music/velocity-curve';
import type { Music } from './splice';

/** Music, and how fast and how hard it is played. */
export interface PlaybackParams {
  readonly music: Music;
  /** 1 is the written tempo. */
  readonly speed: number;
  /** How long the instrument waits before it plays what it receives. */
  readonly delayMs: number;
  velocityOf(written: number, channel: number): number;
}

export function paramsOf(piece: Piece, volumePct: number, evenOutLoudness = false): PlaybackParams {
  const { arrangement, adjustments, profile } = piece;
  const evenPct = evenOutLoudness ? evenLoudnessPct(arrangement.meanVelocity) : 100;
  return {
    music: arrangement,
    speed: speedOf(adjustments),
    delayMs: profile.delayMs,
    velocityOf: velocitiesFor(profile, volumePct * (evenPct / 100)),
  };
}
