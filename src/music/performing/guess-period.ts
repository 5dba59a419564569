import type { Texture } from './analysis/piece';
import type { Period } from './period';

/** The period that the notes suggest, for a piece that comes without one. */
export function guessPeriod(texture: Texture): Period {
  const { octaveShare, blockChordShare, fullHandShare, bassStepShare } = texture;
  // Keyboards grew with time, so a piece's range says much about its age.
  const liesWithin = (lowest: number, highest: number): boolean =>
    texture.lowestKey >= lowest && texture.highestKey <= highest;

  if (liesWithin(36, 81) && blockChordShare > 0.55 && texture.chordsPerSecond < 3) return 'hymn';
  const strides = octaveShare > 0.12 && fullHandShare > 0.1 && texture.notesPerSecond > 6;
  if (liesWithin(26, 97) && strides && texture.syncopationShare > 0.065) return 'ragtime';
  // Four voices fall on an octave by chance more often, but their bass moves more by step.
  const isInVoices = fullHandShare < 0.04 && bassStepShare > 0.19 + 6 * octaveShare;
  if (liesWithin(31, 86) && isInVoices) return 'baroque';
  // Classical composers seldom wrote in keys with many sharps or flats.
  const isClassical = liesWithin(29, 94) && fullHandShare < 0.22 && texture.blackKeyShare < 0.55;
  return isClassical ? 'classical' : 'romantic';
}
