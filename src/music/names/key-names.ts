/** The names use a plain "#", as the app's typefaces have no sharp sign. */
const PITCH_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** Middle C, key 60, is "C4". */
export function keyName(key: number): string {
  return `${PITCH_NAMES[key % 12]}${Math.floor(key / 12) - 1}`;
}
