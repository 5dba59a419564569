import { Failure } from '../../../runtime/failure';
import { SAMPLE_RATE } from '../../../sampler/pack';

/** Time for a change made on the main thread to reach the audio thread, with some to spare. */
const HANDOVER_S = 0.015;
/** This is longer than any sample, so that every node has ended before the context is suspended. */
const IDLE_S = 20;
/** With no audio device, Firefox never answers `resume()`. Wireless speakers need a few seconds. */
const START_LIMIT_MS = 8000;
/** Between them, these cover what each browser counts as a gesture for mouse, touch and keys. */
const GESTURES = ['pointerdown', 'touchend', 'click', 'keydown'];

/** Where a mixer's sound goes. Times are those of the context. */
export interface Speaker {
  context(): BaseAudioContext;
  /** Resolves once the context runs, or rejects with `no-speaker`. */
  start(): Promise<void>;
  /** The context is to run until then, and may rest afterwards. Replaces any earlier such time. */
  needUntil(timeS: number): void;
  heardS(): number;
  /** The earliest time for which something can still be scheduled. */
  safeS(): number;
}

/** `currentTime` moves in steps and runs ahead of the sound. The output's timestamp does neither. */
function heardTimeOf(context: AudioContext): number {
  // Firefox asks the device for its latency while holding a lock that a starting audio stream needs
  // (`MediaTrackGraphImpl::AudioOutputLatency`). Asking too soon therefore freezes the tab for good.
  if (context.state !== 'running') return context.currentTime;
  const { currentTime, baseLatency, outputLatency = 0 } = context;
  const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
  const stampedS =
    performanceTime > 0 ? contextTime + (performance.now() - performanceTime) / 1000 : 0;
  // The stamp is stale just after the context has rested.
  return Math.min(
    currentTime,
    Math.max(stampedS, currentTime - outputLatency - 2 * baseLatency, 0),
  );
}

/**
 * The device's own output, which runs only while it is needed, as it costs battery. `onInterrupted`
 * is called if the system stops it in mid-music, as it does for a call or an output that has failed.
 */
export function liveSpeaker(onInterrupted?: () => void): Speaker {
  // A context made before the first gesture would be refused, with a warning.
  let live: AudioContext | undefined;
  const context = (): AudioContext => (live ??= createContext());
  let neededUntilS = 0;
  /** Set for as long as the context is meant to run. */
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function createContext(): AudioContext {
    const made = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'balanced' });
    made.onstatechange = () => {
      if (made.state !== 'running' && made.currentTime < neededUntilS) onInterrupted?.();
    };
    return made;
  }

  function restWhenIdle(): void {
    const leftS = neededUntilS + IDLE_S - context().currentTime;
    restTimer =
      leftS > 0 ? setTimeout(restWhenIdle, (Math.min(leftS, IDLE_S) + 1) * 1000) : undefined;
    if (leftS <= 0) void context().suspend();
  }

  function wake(): Promise<void> {
    neededUntilS = Math.max(neededUntilS, context().currentTime);
    const wasResting = restTimer === undefined;
    if (wasResting) restWhenIdle();
    return wasResting || context().state !== 'running' ? context().resume() : Promise.resolve();
  }

  /**
   * The browser may refuse, as it does during a call. The next gesture or Play then tries again.
   */
  const tryToWake = (): void => void wake().catch(() => {});

  // Safari lets a context start only within a gesture, and a piece is fetched before it plays. So
  // the first gesture unlocks it, and a later one brings it back after an interruption.
  function onGesture(): void {
    const isHeldUp = restTimer !== undefined && live?.state !== 'running';
    if ((!live || isHeldUp) && navigator.userActivation?.isActive !== false) tryToWake();
  }
  for (const gesture of GESTURES)
    addEventListener(gesture, onGesture, { capture: true, passive: true });

  return {
    context,
    start() {
      // Without this, an iPhone's silent switch mutes Web Audio: https://w3c.github.io/audio-session/
      const { audioSession } = navigator as { audioSession?: { type: string } };
      if (audioSession) audioSession.type = 'playback';
      return new Promise((resolve, reject) => {
        const fail = (cause?: unknown): void => reject(new Failure('no-speaker', { cause }));
        const limit = setTimeout(fail, START_LIMIT_MS);
        void wake()
          .then(resolve, fail)
          .finally(() => clearTimeout(limit));
      });
    },
    needUntil(timeS) {
      neededUntilS = timeS;
      if (restTimer === undefined) tryToWake();
    },
    heardS: () => (live ? heardTimeOf(live) : 0),
    safeS: () => (live ? live.currentTime + live.baseLatency : 0) + HANDOVER_S,
  };
}
