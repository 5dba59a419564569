import type { SongAdjustments } from '../../music/adjustments';
import type { Piece } from '../../music/piece';
import type { QueueEntry } from '../../playback/queue';
import type { Failure } from '../../runtime/failure';
import type { Route } from './output-router';

export type Phase =
  /** The queue is empty. */
  | { readonly status: 'idle' }
  | { readonly status: 'stopped' }
  /** An interruption is a pause that the listener did not ask for, and can end without Play. */
  | { readonly status: 'paused'; readonly interruption?: Interruption }
  | { readonly status: 'failed'; readonly failure: Failure }
  | { readonly status: 'between-pieces'; readonly untilMs: number }
  /** The music starts as soon as the piece and the output are ready. */
  | { readonly status: 'starting'; readonly isSlow?: true }
  | { readonly status: 'playing' };

export type Interruption = 'instrument-lost' | 'instrument-setup';

/**
 * Why the current piece starts. The listener picked a `chosen` one, and the queue came to a
 * `reached` one. Once it has been heard it is `resumed`, whether after a pause, a seek or a drop.
 */
export type StartCause = 'chosen' | 'reached' | 'resumed';

export interface SessionState {
  readonly phase: Phase;
  readonly entry?: QueueEntry;
  readonly cause: StartCause;
  /** It is set while the entry's file is being downloaded. */
  readonly downloadPct?: number;
  /** The entry's music as it was last prepared. */
  readonly piece?: Piece;
  /** What the listener has set since the entry became current. It may not be saved yet. */
  readonly adjustments?: SongAdjustments;
  /** Where the music was when this phase began. */
  readonly positionMs: number;
  /** It scales the volume, from 1 down to 0. */
  readonly fade: number;
  /** When a piece next plays to its end, the queue moves on but the music pauses. */
  readonly pausesAtEnd?: boolean;
}

/** Music is playing, or will as soon as it can. */
export const playsWhenReady = ({ status }: Phase): boolean =>
  status === 'playing' || status === 'starting' || status === 'between-pieces';

/** The phase in which to go on from another position, or on another output. */
export const restarted = (phase: Phase): Phase =>
  phase.status === 'playing' ? { status: 'starting' } : phase;

export function phaseOnNewRoute(phase: Phase, { link, needsSetup }: Route): Phase {
  if (playsWhenReady(phase)) {
    if (link.status === 'lost') return { status: 'paused', interruption: 'instrument-lost' };
    return needsSetup ? { status: 'paused', interruption: 'instrument-setup' } : restarted(phase);
  }
  if (phase.status !== 'paused') return phase;
  // The lost instrument is back, or the new one did not answer. Only Play starts the music now.
  const endedBy = phase.interruption === 'instrument-lost' ? 'connected' : 'lost';
  return link.status === endedBy ? { status: 'paused' } : phase;
}
