import { inSteps, type Steps } from '../../runtime/steps';
import type { Notes } from '../arranging/notes';
import { pairNotes } from '../arranging/pair-notes';
import { partRolesOf, PITCHED } from '../arranging/part-roles';
import type { Events } from '../events';
import { CHANNEL_COUNT, channelOf, isStrike, LOWEST_MUSICAL_KEY } from '../message';
import type { Score } from '../score';
import { SILENT_VELOCITY } from '../velocity-curve';

/** Every note of a score, drums included, in the order of its strikes and in the file's time. */
export interface Strikes extends Notes {
  readonly parts: Uint32Array;
  /**
   * It is 1 for a note that a pianist plays, and 0 for drums and for notes not meant to be heard.
   */
  readonly isPlayed: Uint8Array;
}

export function* strikesOf(score: Score): Steps<{ strikes: Strikes; pedalMoves: Events }> {
  const partRoles = partRolesOf(score, []);
  const { roles } = partRoles;
  const { notes, pedalMoves } = yield* pairNotes(score, partRoles);

  const { messages, tracks } = score;
  const { keys, velocities } = notes;
  const parts = new Uint32Array(notes.count);
  const isPlayed = new Uint8Array(notes.count);
  let strike = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      if (!isStrike(message)) continue;
      const part = (parts[strike] = tracks[index]! * CHANNEL_COUNT + channelOf(message));
      const isHeard = velocities[strike] !== SILENT_VELOCITY && keys[strike]! >= LOWEST_MUSICAL_KEY;
      if (isHeard && roles[part] === PITCHED) isPlayed[strike] = 1;
      strike++;
    }
  });
  return { strikes: { ...notes, parts, isPlayed }, pedalMoves };
}
