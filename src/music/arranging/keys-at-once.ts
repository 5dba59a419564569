import { inSteps, type Steps } from '../../runtime/steps';
import { type Notes, removeSilent } from './notes';

/**
 * A power supply holds only so many keys, so a strike beyond that frees the longest-held. If that
 * key has been down for less than `shortestMs`, the chord itself is too big, and loses a note.
 */
export function* limitKeysAtOnce(notes: Notes, limit: number, shortestMs: number): Steps {
  const { count, startsMs, endsMs, velocities } = notes;
  // Oldest first. Those that have ended are cleared out only when room is needed.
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

/** The place in a chord of its softest inner note. The bass goes after those, and the tune never. */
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
