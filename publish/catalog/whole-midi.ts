import { readLayout } from '../../src/music/reading/chunks';

const END_OF_TRACK = Buffer.from([0xff, 0x2f, 0x00]);

/**
 * Throws unless the file has all its tracks, each to its end. The app plays what is left of a file
 * that was cut off, but in the catalog that would replace a whole piece with a part of one hand.
 */
export function checkWhole(midi: Uint8Array): void {
  const { spans, declaredTracks } = readLayout(midi);
  const end = spans[declaredTracks - 1]?.end;
  if (!end || !END_OF_TRACK.equals(midi.subarray(end - END_OF_TRACK.length, end))) {
    throw new Error('The file is cut off.');
  }
}
