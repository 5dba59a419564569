import { createHash } from 'node:crypto';
import { chooseNext } from '../../../src/library/browse/choose-next';
import type { Station } from '../../../src/library/browse/station';
import type { ListedPiece } from '../../../src/library/songs/catalog-songs';

export function seededRandom(seed: number): () => number {
  let draws = 0;
  return () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** What the app would play from a station in that many minutes, online and with nothing excluded. */
export function simulateStation(station: Station, minutes: number, seed: number): ListedPiece[] {
  const random = seededRandom(seed);
  const heard = new Set<string>();
  const pieces: ListedPiece[] = [];
  for (let seconds = 0; seconds < minutes * 60;) {
    const next = chooseNext(station.candidates(), heard, pieces, random);
    if (!next) break;
    pieces.push(next.piece);
    seconds += Math.max(next.seconds, 1);
  }
  return pieces;
}
