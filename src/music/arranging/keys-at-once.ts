import { inSteps, type Steps } from '../../runtime/steps';
import { type Notes, removeSilent } from './notes';

/**
 * A piano's power supply can hold only so many keys down, so a strike beyond that releases the key
 * that has been down longest. If that was for less than `shortestMs`, the chord itself is too big,
 * and loses a note.
 */
export function* limitKeysAtOnce(notes: Notes, limit: number, shortestMs: number): Steps {
  const { count, startsMs, endsMs, velocities } = notes;
  // The notes that are down, oldest first. Those that have ended are cleared out only when room is
  // needed.
  const held = new Int32Array(limit + 1);
  let heldCount = 0;
  let dropped = false;

  yield* inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      held[heldCount++] = note;
      if (heldCount <= limit) continue;

      const nowMs = startsMs[note]!;
      heldCount = 0;
      for (let place = 0; place <= limit; place++) {
        const other = held[place]!;
        if (endsMs[other]! > nowMs) held[heldCount++] = other;
      }
      if (heldCount <= limit) continue;

      let freed = 0;
      if (nowMs - startsMs[held[0]!]! >= shortestMs) {
        endsMs[held[0]!] = nowMs;
      } else {
        freed = leastMissed(held, notes);
        velocities[held[freed]!] = 0;
        dropped = true;
      }
      held.copyWithin(freed, freed + 1);
      heldCount--;
    }
  });
  if (dropped) yield* removeSilent(notes);
}

/**
 * Finds the place in a chord of the note to drop. That is the softest inner note, or the bass if
 * there is none, and never the top note.
 */
function leastMissed(chord: Int32Array, { keys, velocities }: Notes): number {
  const size = chord.length;
  let lowestKey = Infinity;
  let highestKey = -1;
  for (let place = 0; place < size; place++) {
    const key = keys[chord[place]!]!;
    if (key < lowestKey) lowestKey = key;
    if (key > highestKey) highestKey = key;
  }

  let least = 0;
  let leastWeight = Infinity;
  for (let place = 0; place < size; place++) {
    const note = chord[place]!;
    const key = keys[note]!;
    const weight = key === highestKey ? 129 : key === lowestKey ? 128 : velocities[note]!;
    if (weight < leastWeight) {
      least = place;
      leastWeight = weight;
    }
  }
  return least;
}
