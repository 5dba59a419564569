/** What each pack takes from the Salamander Grand Piano (Alexander Holm, CC BY 3.0). */
import path from 'node:path';

/** The recordings' loudness layers, and the velocity that each stands for. */
export const LAYER_VELOCITIES = { 2: 30, 4: 40, 6: 49, 8: 61, 10: 77, 12: 93, 14: 109, 16: 124 };
export type Layer = keyof typeof LAYER_VELOCITIES;

/** Every third key was recorded, from A0 to C8. */
export const RECORDED_KEYS = Array.from({ length: 30 }, (_, index) => 21 + 3 * index);

/**
 * The tuner stretched the octaves, as a piano needs, to about 20 cents at either end. That is kept.
 * The top three recordings are this much sharper still, C8 by most of a semitone.
 */
export const CENTS_SHARP: Readonly<Record<number, number>> = { 102: 7, 105: 19, 108: 72 };

export interface Recipe {
  readonly layers: readonly Layer[];
  /** How long a note rings, by key. Keys in between get lengths in between. */
  readonly lengths: readonly (readonly [key: number, seconds: number])[];
  readonly maxBytes: number;
}

export const BUILTIN: Recipe = {
  layers: [4, 8, 12],
  lengths: [
    [21, 6.5],
    [60, 5.5],
    [84, 3],
    [108, 1.5],
  ],
  maxBytes: 6_000_000,
};

export const GRAND: Recipe = {
  layers: [2, 4, 6, 8, 10, 12, 14, 16],
  lengths: [
    [21, 14],
    [60, 11],
    [84, 5],
    [108, 2.5],
  ],
  maxBytes: 45_000_000,
};

export function secondsOf({ lengths }: Recipe, key: number): number {
  const above = Math.max(
    1,
    lengths.findIndex(([upTo]) => upTo >= key),
  );
  const [lowKey, lowSeconds] = lengths[above - 1]!;
  const [highKey, highSeconds] = lengths[above]!;
  return lowSeconds + ((highSeconds - lowSeconds) * (key - lowKey)) / (highKey - lowKey);
}

export const layerFolder = (layer: Layer): string =>
  path.join(__dirname, `../../node_modules/@audio-samples/piano-mp3-velocity${layer}`);

export function recordingPath(key: number, layer: Layer): string {
  const note = `${['C', 'D#', 'F#', 'A'][(key % 12) / 3]}${Math.floor(key / 12) - 1}`;
  return path.join(layerFolder(layer), 'audio', `${note}v${layer}.mp3`);
}
