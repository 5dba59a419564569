import { indexAt } from '../../runtime/index-at';
import { inSteps, type Steps } from '../../runtime/steps';
import type { Arrangement, Note } from '../arrangement';
import type { Notes } from './notes';

const BLOCK_NOTES = 128;

/**
 * Makes `notesBetween`. Each block of notes lists the earlier notes that still sound in it, so no
 * search has to go back further than one block.
 */
export function* indexNotes({
  count,
  endsMs,
  keys,
  ...notes
}: Notes): Steps<Arrangement['notesBetween']> {
  const startsMs = notes.startsMs.subarray(0, count);
  const carriedInto: number[][] = [[]];
  yield* inSteps(count, (_, to) => {
    for (let first = carriedInto.length * BLOCK_NOTES; first < to; first += BLOCK_NOTES) {
      const blockMs = startsMs[first]!;
      const carried = carriedInto[carriedInto.length - 1]!.filter(
        (note) => endsMs[note]! > blockMs,
      );
      for (let note = first - BLOCK_NOTES; note < first; note++) {
        if (endsMs[note]! > blockMs) carried.push(note);
      }
      carriedInto.push(carried);
    }
  });

  return (fromMs, toMs) => {
    const found: Note[] = [];
    const consider = (note: number): void => {
      const endMs = endsMs[note]!;
      if (endMs > fromMs) found.push({ key: keys[note]!, startMs: startsMs[note]!, endMs });
    };
    const block = Math.floor(Math.max(indexAt(startsMs, fromMs) - 1, 0) / BLOCK_NOTES);
    carriedInto[block]!.forEach(consider);
    for (let note = block * BLOCK_NOTES; note < count && startsMs[note]! <= toMs; note++) {
      consider(note);
    }
    return found;
  };
}
