import type { OutputDevice } from '../../storage/records';

export interface StepProps {
  device: OutputDevice;
  /** Test notes can be played only while this is true. */
  connected: boolean;
  /** Strikes the test notes, never harder than the instrument's loudest strike. */
  onPlay(velocity: number): void;
}

/** Firm enough for any mechanism, and no shock to the room. */
export const SURE_VELOCITY = 64;
