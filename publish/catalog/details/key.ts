import { keyOf } from '../../../src/music/message';
import type { Score } from '../../../src/music/score';
import { isFifthsAboveC, nameOfKey } from '../key-name';
import { placedStrikes, type Placed } from '../strikes';
import { splitTitle } from '../title';
import type { CatalogPiece } from '../write-catalog';

const NAMED_KEY = /(?<=\bin )[A-G](?:-flat|-sharp)? m(?:aj|in)or\b/;
/** How far from the first or last note, in quarter notes, the bass of its chord is looked for. */
const OPENING_QUARTERS = 2;
const ENDING_QUARTERS = 0.5;
/** At least this much of a piece lies in the triad of its key. */
const LEAST_IN_TRIAD = 0.4;

/** Gives a key only where the key signature, the count of each note and the last or first bass agree. */
function keyOfNotes(score: Score): string | undefined {
  const strikes = placedStrikes(score);
  const counts = new Array<number>(12).fill(0);
  for (const { message } of strikes) counts[keyOf(message) % 12]!++;
  const { sharps = 0, isMinor: saysMinor } = score.keySignatures[0] ?? {};

  function keyOnBass(near: Placed, withinQuarters: number): string | undefined {
    const chord = strikes.filter(
      ({ atQuarters }) => Math.abs(atQuarters - near.atQuarters) < withinQuarters,
    );
    const tonic = Math.min(...chord.map(({ message }) => keyOf(message))) % 12;
    const above = (semitones: number): number => counts[(tonic + semitones) % 12]!;
    const isMinor = above(3) > above(4);
    if (above(0) + above(isMinor ? 3 : 4) + above(7) < LEAST_IN_TRIAD * strikes.length)
      return undefined;
    // Some old files give a minor key the signature of the major key on the same note.
    const fifths = (isMinor ? (saysMinor ? [3, 0] : [3]) : [0])
      .map((beyondMajor) => sharps + beyondMajor)
      .find((count) => isFifthsAboveC(tonic, count));
    return fifths === undefined ? undefined : nameOfKey(fifths, isMinor);
  }
  return keyOnBass(strikes.at(-1)!, ENDING_QUARTERS) ?? keyOnBass(strikes[0]!, OPENING_QUARTERS);
}

/** The key that the title names, or else the one that the tables, the source or the notes give. */
export function keyOfPiece(piece: CatalogPiece, score: Score): string | undefined {
  const { whole, part } = splitTitle(piece.title);
  // A work is named after the key of its first movement, and the others may be in other keys.
  const named = `${part?.name ?? ''} ${(piece.movement ?? 1) === 1 ? whole : ''}`;
  return NAMED_KEY.exec(named)?.[0] ?? piece.key ?? keyOfNotes(score);
}
