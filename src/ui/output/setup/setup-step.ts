import type { OutputDevice } from '../../../storage/records';

export interface StepProps {
  device: OutputDevice;
  /** Test notes can be played only while this is true. */
  connected: boolean;
  /** Strikes the test notes, never harder than the loudest strike. The channel defaults to the saved one. */
  onPlay(velocity: number, channel?: number): void;
}

/** This is firm enough for any mechanism, and not startlingly loud. */
export const SURE_VELOCITY = 64;
