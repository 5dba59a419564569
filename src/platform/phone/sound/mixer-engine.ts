import pLimit from 'p-limit';
import { PianoSampler } from '../../../../modules/sampler';
import type { Cancel, Clock } from '../../../runtime/clock';

/**
 * The engine runs on for this long, so that a release can reach a piano or fade. It is no longer,
 * since iOS shows a pause on the lock screen only once the engine has stopped.
 */
export const DRAIN_MS = 1500;
/** How long a paused piece keeps its notification on Android. */
export const LINGER_MS = 10 * 60_000;

/**
 * Decides when the phone's audio engine runs. It must run for MIDI too, rendering silence: only an
 * app that puts out sound is kept running in the background, and is sent the headphone buttons.
 */
export interface PhoneEngine {
  /** Calls to the engine and the lock screen go through here, so that they never overlap. */
  inTurn(call: () => Promise<void>): Promise<void>;
  /** Runs until `stopWhenIdle`. Rejects if the system refuses. */
  hold(): Promise<void>;
  stopWhenIdle(): void;
  /** Like `stopWhenIdle`, but the session ends as soon as the engine has stopped. */
  dismiss(): void;
  /** Runs for `spanMs`, or for as long as it is held. Rejects if the system refuses. */
  runFor(spanMs: number): Promise<void>;
  /** Changes when it stops, if it runs and is not held. */
  stopAfter(delayMs: number): void;
}

type Stage = 'held' | 'running' | 'lingering' | 'ended';

export function phoneEngine(clock: Clock): PhoneEngine {
  const inTurn = pLimit(1);
  let stage: Stage = 'ended';
  let lingerMs = 0;
  let started: Promise<void> | undefined;
  let cancelStep: Cancel | undefined;

  function stepAfter(delayMs: number, step: () => void): void {
    cancelStep?.();
    cancelStep = clock.after(delayMs, step);
  }

  function start(next: Stage): Promise<void> {
    // The system stops the engine for a call or an unplug, and the pause that follows lets go of it.
    if (stage !== 'held') started = undefined;
    stage = next;
    started ??= inTurn(() => PianoSampler.startEngine()).catch((refusal: unknown) => {
      started = undefined;
      throw refusal;
    });
    return started;
  }

  function stop(): void {
    stage = 'lingering';
    started = undefined;
    void inTurn(() => PianoSampler.stopEngine());
    stepAfter(lingerMs, endSession);
  }

  function endSession(): void {
    stage = 'ended';
    void inTurn(() => PianoSampler.endSession());
  }

  function stopAfter(delayMs: number): void {
    if (stage === 'running') stepAfter(delayMs, stop);
  }

  function stopWhenIdle(): void {
    if (stage !== 'held') return;
    stage = 'running';
    stopAfter(DRAIN_MS);
  }

  return {
    inTurn,
    stopWhenIdle,
    stopAfter,
    hold() {
      lingerMs = LINGER_MS;
      cancelStep?.();
      return start('held');
    },
    dismiss() {
      lingerMs = 0;
      stopWhenIdle();
      if (stage === 'lingering') stepAfter(0, endSession);
    },
    runFor(spanMs) {
      if (stage === 'held') return start('held');
      stepAfter(spanMs, stop);
      return start('running');
    },
  };
}
