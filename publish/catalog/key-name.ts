const LETTERS_BY_FIFTHS = 'FCGDAEB';

/** Whether a MIDI key is, in any octave, the note that lies this many fifths above C. */
export const isFifthsAboveC = (key: number, fifths: number): boolean =>
  (key - 7 * fifths) % 12 === 0;

/** Names the key whose tonic lies this many fifths above C. For -3 that is "E-flat major". */
export function nameOfKey(fifths: number, isMinor: boolean): string {
  const letter = LETTERS_BY_FIFTHS[(fifths + 8) % 7];
  const accidental = fifths < -1 ? '-flat' : fifths > 5 ? '-sharp' : '';
  return `${letter}${accidental} ${isMinor ? 'minor' : 'major'}`;
}
