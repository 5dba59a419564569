/**
 * A mixer plays samples at the frames it is told, and knows nothing of keys or pedals. Frames are
 * whole numbers on its own clock, `SAMPLE_RATE` a second; they outgrow 32 bits in a day.
 *
 * n frames after its start, a voice adds this to each of the two channels:
 *
 *   trimmed sample at position (n × rate), interpolated  ×  gain  ×  envelope
 *
 * The envelope starts at 1, and each frame multiplies it by exp(-dampingPerS / SAMPLE_RATE), with
 * `dampingPerS` 0 until a command changes it. A voice is over when its sample runs out, or at the
 * `endFrame` of its latest `damp`. Samples fade at both ends, so a mixer adds no fade of its own.
 *
 * The sum passes through a limiter and nothing else. While its peaks stay under `LIMITER_LEVEL` it
 * is unchanged. Above that both channels are turned down together, smoothly and ahead of the peak,
 * so that none reaches 1, and recover in about a quarter of a second. To look ahead, the limiter
 * may delay all sound by a fixed time of at most `MAX_DELAY_FRAMES`.
 */
import type { DeviceSoundId } from '../storage/records';
import type { Pack } from './pack';

export const LIMITER_LEVEL = 0.7;
export const MAX_DELAY_FRAMES = 265;

/** The sampler lets this many voices ring, and fades the quietest to make room for another. */
export const RINGING_VOICES = 128;
/**
 * A mixer has room for at least this many, as fading voices overlap new ones. Should that not do,
 * a new voice replaces the one that is nearest its end.
 */
export const MIXER_VOICES = 384;

/** Falling silent adds this to each voice's damping, and ends it within `SILENCE_FRAMES`. */
export const SILENCE_DAMPING_PER_S = 32;
export const SILENCE_FRAMES = 11_025;

export interface StartVoice {
  readonly kind: 'start';
  readonly atFrame: number;
  /** A number from 0 to 2³¹ - 1 that no sounding or queued voice has. */
  readonly voice: number;
  /** A loaded sample of the open sound. */
  readonly sample: number;
  /**
   * How many frames of the sample pass for each frame of output. It is nearly always between 0.93
   * and 1.07, but may be as high as 2048 or as low as 1/2048.
   */
  readonly rate: number;
  /** The gain may be well over 1. */
  readonly gain: number;
}

/** Replaces a voice's damping and its end. Ignored if the voice is over or has been silenced. */
export interface DampVoice {
  readonly kind: 'damp';
  readonly atFrame: number;
  readonly voice: number;
  /** At 0 the envelope stays where it has got to. */
  readonly dampingPerS: number;
  /** This is never before `atFrame`. The voice cannot be heard by then, so it simply stops. */
  readonly endFrame: number;
}

export type VoiceCommand = StartVoice | DampVoice;

/** Keeps the Concert Grand, in whatever form lets the mixer reach one sample at a time. */
export interface GrandStorage {
  /** Whether it takes up the pack's `decodedBytes` as well as its `sizeBytes`. */
  readonly keepsDecodedCopy: boolean;
  /**
   * Stores a verified pack, and decodes it where the platform does that once. Holds on to none of
   * `pack`, and does not disturb the music. Files go under `grand/` in the file store. A full disk
   * rejects with `not-enough-storage`; after `signal` aborts it may reject early. Whatever a failed
   * or cut-off call leaves, the caller clears with `removeGrand`.
   */
  installGrand(pack: Uint8Array, signal: AbortSignal): Promise<void>;
  /**
   * This is safe when the Grand is absent or half installed. It is also safe while the Grand is the
   * open sound. Its loaded samples then play on until the next `open`, which must open it afresh.
   */
  removeGrand(): Promise<void>;
}

export interface Mixer extends GrandStorage {
  /**
   * Makes this the sound that sample numbers refer to; the caller counts none of it as loaded. Any
   * voices have been silenced first, and their fade is not cut short. Calls never overlap each
   * other or a `load`. The built-in pack is the app's asset `build/sounds/builtin.pack`.
   */
  open(sound: DeviceSoundId): Promise<Pack>;
  /** Resolves once voices can play these with no wait for a decoder or a disk. Calls may overlap. */
  load(samples: readonly number[]): Promise<void>;
  /** Gives their memory back. A voice that is playing one of them plays on. */
  unload(samples: readonly number[]): void;

  /**
   * Resolves once the clock runs; quick if it does. It then runs until at least a second after the
   * mixer has next fallen silent. After that the mixer may stop, and its clock stand still.
   */
  start(): Promise<void>;
  /** The frame that is heard now, as nearly as the platform can tell. Never runs backwards. */
  nowFrame(): number;
  /** A command enqueued now is on time if it is due at least this long after `nowFrame()`. */
  leadFrames(): number;
  /**
   * Commands come in time order, no earlier than those still queued, and those of one frame apply
   * in the order given. A late one applies at once, a `start` from its sample's beginning. Up to
   * about 5 s are queued: a few hundred commands as a rule, some tens of thousands at the worst.
   *
   * Should the clock reach `failsafeFrame`, the mixer falls silent there by itself, once. No command
   * is due after it. Each call replaces that frame, with or without commands.
   */
  enqueue(commands: readonly VoiceCommand[], failsafeFrame: number): void;
  /**
   * Takes back the commands due at or after `fromFrame` or, where it is too late for that, those
   * from the earliest frame that is safe, which is at most `leadFrames()` ahead. Returns the frame
   * that it chose: every command due before it is played, and the others leave no trace. Voices
   * ring on and the failsafe stays. Commands enqueued afterwards are played whatever their frame.
   */
  cancel(fromFrame: number): number;
  /**
   * Does `cancel(0)`, falls silent at the frame that gives, disarms the failsafe and returns that
   * frame. No `cancel` takes it back, and voices enqueued afterwards are not touched by it.
   */
  silence(): number;
}
