import { KEY_COUNT } from '../music/message';
import type { Mixer } from './mixer';
import { SAMPLE_RATE, type Sample } from './pack';
import { nearestSample } from './voicing';

/** Beyond this much sound in memory, samples that have fallen silent make way for new ones. */
export const KEPT_FRAMES = 480 * SAMPLE_RATE;

/** Holds the samples of the open sound. It loads those that the music needs, and unloads others. */
export class SampleBank {
  readonly samples: readonly Sample[];
  private readonly mixer: Mixer;
  private readonly onSettled: () => void;
  /** Each loaded sample, and the frame by which it will have rung out. */
  private readonly neededUntil = new Map<number, number>();
  private readonly loading = new Map<number, Promise<void>>();
  private readonly bestByStrike = new Int16Array(KEY_COUNT * 128).fill(-1);
  private closed = false;

  /** `onSettled` is called whenever a sample has loaded, or failed to. */
  constructor(mixer: Mixer, samples: readonly Sample[], onSettled: () => void) {
    this.mixer = mixer;
    this.samples = samples;
    this.onSettled = onSettled;
  }

  get isLoading(): boolean {
    return this.loading.size > 0;
  }

  has(number: number): boolean {
    return this.neededUntil.has(number);
  }

  best(key: number, toneVelocity: number): number {
    const strike = key * 128 + toneVelocity;
    if (this.bestByStrike[strike]! < 0) {
      this.bestByStrike[strike] = nearestSample(
        this.samples,
        this.samples.keys(),
        key,
        toneVelocity,
      )!;
    }
    return this.bestByStrike[strike]!;
  }

  nearestLoaded(key: number, toneVelocity: number): number | undefined {
    return nearestSample(this.samples, this.neededUntil.keys(), key, toneVelocity);
  }

  /** Keeps a loaded sample in memory for a strike at `frame`. */
  reserve(number: number, frame: number): void {
    const untilFrame = frame + this.samples[number]!.frameCount;
    this.neededUntil.set(number, Math.max(untilFrame, this.neededUntil.get(number) ?? 0));
  }

  load(number: number): Promise<void> {
    if (this.closed) return Promise.resolve();
    if (this.has(number)) {
      this.reserve(number, this.mixer.nowFrame());
      return Promise.resolve();
    }
    let loaded = this.loading.get(number);
    if (!loaded) {
      loaded = this.mixer
        .load([number])
        .then(() => {
          this.reserve(number, this.mixer.nowFrame());
          this.makeRoom();
        })
        .finally(() => {
          this.loading.delete(number);
          this.onSettled();
        });
      this.loading.set(number, loaded);
    }
    return loaded;
  }

  /** Resolves when the mixer is free to open another sound. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.allSettled(this.loading.values());
  }

  /** Unloads idle samples while too much is in memory, and says whether that was enough. */
  makeRoom(): boolean {
    const nowFrame = this.mixer.nowFrame();
    const longestIdleFirst = [...this.neededUntil].sort((a, b) => a[1] - b[1]);
    let frames = longestIdleFirst.reduce(
      (sum, [number]) => sum + this.samples[number]!.frameCount,
      0,
    );
    for (const [number, untilFrame] of longestIdleFirst) {
      if (frames <= KEPT_FRAMES || untilFrame > nowFrame) break;
      frames -= this.samples[number]!.frameCount;
      this.neededUntil.delete(number);
      this.mixer.unload([number]);
    }
    return frames <= KEPT_FRAMES;
  }
}
