import { inSteps, type Steps } from '../../runtime/steps';
import { CHANNEL_COUNT, LOWEST_MUSICAL_KEY } from '../message';
import { hasPitch } from '../names/program-names';
import { PORT_COUNT, type Score } from '../score';
import { type Notes, removeSilent } from './notes';
import { chosenAfter, COARSE_TUNING, DATA_ENTRY, IN_TUNE, NO_PARAMETER } from './parameters';
import { type PartRoles, PITCHED } from './part-roles';

/** Instruments tune by two octaves at most. A value beyond that is a stray data entry. */
const WIDEST_TUNING = 24;

/**
 * Keeps the notes that a piano is to play, each on the key at which it would sound after its
 * channel's coarse tuning. That leaves out muted parts, drums, keyswitches, and whatever a part
 * plays while its program is a sound effect. `notes` must hold every strike of the score, in order.
 */
export function* keepSoundingNotes(notes: Notes, score: Score, { roles }: PartRoles): Steps {
  const { messages, tracks, trackPorts } = score;
  const { keys, velocities } = notes;
  // These three are indexed by port and channel.
  const playsEffects = new Uint8Array(PORT_COUNT * CHANNEL_COUNT);
  const semitones = new Int8Array(PORT_COUNT * CHANNEL_COUNT);
  const parameters = new Int32Array(PORT_COUNT * CHANNEL_COUNT).fill(NO_PARAMETER);
  let note = 0;
  let dropped = false;

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const kind = message >> 20;
      const value = message & 0x7f;
      if (kind === 0x9 ? value === 0 : kind !== 0xb && kind !== 0xc) continue;
      const track = tracks[index]!;
      const channel = (message >> 16) & 0x0f;
      const portChannel = (trackPorts[track]! << 4) | channel;
      const number = (message >> 8) & 0x7f;

      if (kind === 0x9) {
        const key = number + semitones[portChannel]!;
        const isPitched = roles[(track << 4) | channel] === PITCHED && !playsEffects[portChannel];
        if (isPitched && number >= LOWEST_MUSICAL_KEY && key >> 7 === 0) {
          keys[note++] = key;
        } else {
          velocities[note++] = 0;
          dropped = true;
        }
      } else if (kind === 0xc) {
        playsEffects[portChannel] = hasPitch(number) ? 0 : 1;
      } else if (number !== DATA_ENTRY) {
        parameters[portChannel] = chosenAfter(parameters[portChannel]!, number, value);
      } else if (parameters[portChannel] === COARSE_TUNING) {
        if (Math.abs(value - IN_TUNE) <= WIDEST_TUNING) semitones[portChannel] = value - IN_TUNE;
      }
    }
  });
  if (dropped) yield* removeSilent(notes);
}
