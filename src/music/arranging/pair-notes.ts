import { inSteps, type Steps } from '../../runtime/steps';
import { type Events, EventWriter } from '../events';
import {
  CHANNEL_COUNT,
  controlChange,
  endsAllNotes,
  KEY_COUNT,
  PEDAL_HOLDS_FROM,
  PEDALS,
  RESET_CONTROLLERS,
  SOFT_PEDAL,
  SOSTENUTO_PEDAL,
  SUSTAIN_PEDAL,
} from '../message';
import type { Score } from '../score';
import { NO_NOTE, type Notes, roomForNotes } from './notes';
import type { PartRoles } from './part-roles';

/** How many of a key's open notes are searched for the one from a note-off's own track. */
const SEARCH_DEPTH = 8;

/**
 * Pairs every strike of a score with its note-off, in the order of the strikes, and collects the
 * pedals that reach a piano, still on the file's channels. If a piano part pedals, the other parts'
 * pedals are left out, as they would hide its changes.
 *
 * The file's own All Notes Off and Reset All Controllers become the releases that they stand for,
 * as many pianos obey neither. At the very start they only tidy up after an earlier piece, though
 * another track may have begun.
 */
export function* pairNotes(
  score: Score,
  partRoles: PartRoles,
): Steps<{ notes: Notes; pedalMoves: Events }> {
  const { timesMs, messages, tracks, durationMs } = score;
  const { pedalChannels, isPianoPedal } = partRoles;
  const notes = roomForNotes(score.noteOns);
  const { startsMs, endsMs, keys, velocities } = notes;
  const pedalMoves = new EventWriter(0);
  const pianoPedalMoves = new EventWriter(0);
  const isAllPiano = score.parts.every(({ kind }) => kind === 'piano');
  let pianoPedals = false;
  function movePedal(timeMs: number, message: number, track: number): void {
    pedalMoves.add(timeMs, message);
    if (isAllPiano || !isPianoPedal(track, (message >> 16) & 0x0f)) return;
    pianoPedalMoves.add(timeMs, message);
    pianoPedals ||= (message & 0x7f) >= PEDAL_HOLDS_FROM;
  }

  // The notes that await a note-off form a stack for each channel and key. `newest` has the top of
  // each stack, and `below` has the note under each note.
  const newest = new Int32Array(CHANNEL_COUNT * KEY_COUNT).fill(NO_NOTE);
  const below = new Int32Array(score.noteOns);
  const noteTracks = new Uint16Array(score.noteOns);
  let struckChannels = 0;
  let pedalledChannels = 0;
  let count = 0;

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const kind = message >> 20;
      const channel = (message >> 16) & 0x0f;
      const key = (message >> 8) & 0x7f;
      const timeMs = timesMs[index]!;
      if (timeMs > durationMs) break;

      if (kind <= 0x9) {
        const slot = (channel << 7) | key;
        const track = tracks[index]!;
        const open = newest[slot]!;
        if (kind === 0x9 && (message & 0x7f) > 0) {
          // If its note-off never comes, a note ends at its key's next strike, or with the piece.
          if (open >= 0 && endsMs[open]! > timeMs) endsMs[open] = timeMs;
          startsMs[count] = timeMs;
          endsMs[count] = durationMs;
          keys[count] = key;
          velocities[count] = message & 0x7f;
          noteTracks[count] = track;
          below[count] = open;
          newest[slot] = count++;
          struckChannels |= 1 << channel;
        } else if (open >= 0) {
          const buried =
            noteTracks[open] === track ? NO_NOTE : takeOwn(open, track, below, noteTracks);
          if (buried < 0) newest[slot] = below[open]!;
          endsMs[buried < 0 ? open : buried] = timeMs;
        }
      } else if (kind === 0xb) {
        const channelBit = 1 << channel;
        if (key === SUSTAIN_PEDAL || key === SOFT_PEDAL || key === SOSTENUTO_PEDAL) {
          if ((pedalChannels & channelBit) === 0) continue;
          pedalledChannels |= channelBit;
          movePedal(timeMs, message, tracks[index]!);
        } else if (timeMs > 0 && key === RESET_CONTROLLERS && pedalledChannels & channelBit) {
          pedalledChannels &= ~channelBit;
          for (const pedal of PEDALS)
            movePedal(timeMs, controlChange(channel, pedal, 0), tracks[index]!);
        } else if (timeMs > 0 && struckChannels & channelBit && endsAllNotes(key)) {
          struckChannels &= ~channelBit;
          endChannel(channel, timeMs, newest, endsMs);
        }
      }
    }
  });

  notes.count = count;
  return { notes, pedalMoves: (pianoPedals ? pianoPedalMoves : pedalMoves).finish() };
}

/** Where tracks share a channel, takes a track's own note out from under `top`, if it has one. */
function takeOwn(top: number, track: number, below: Int32Array, noteTracks: Uint16Array): number {
  let above = top;
  for (let depth = 0; depth < SEARCH_DEPTH; depth++) {
    const note = below[above]!;
    if (note === NO_NOTE) break;
    if (noteTracks[note] === track) {
      below[above] = below[note]!;
      return note;
    }
    above = note;
  }
  return NO_NOTE;
}

function endChannel(channel: number, atMs: number, newest: Int32Array, endsMs: Float64Array): void {
  for (let slot = channel * KEY_COUNT, end = slot + KEY_COUNT; slot < end; slot++) {
    const open = newest[slot]!;
    if (open < 0) continue;
    endsMs[open] = Math.min(endsMs[open]!, atMs);
    newest[slot] = NO_NOTE;
  }
}
