import type { Arrangement, Note } from '../../../music/arrangement';
import { isStrike, keyOf } from '../../../music/message';
import { indexAt } from '../../../runtime/index-at';
import { isOnPiano } from './key-layout';

/** The roll is drawn one segment at a time, and after that each is only moved. */
export const SEGMENT_MS = 2000;
export const SEGMENTS_IN_VIEW = 3;
/** This is several times what ten fingers play. More slots than this would merge into one hole. */
export const MOST_SLOTS_A_SEGMENT = 600;
/** A shorter note would come and go between two frames, and its key never be seen to move. */
const SHORTEST_SLOT_MS = 70;
/** No slot is shorter than it is wide, so on a small roll one reaches this far into the next segment. */
const REACH_MS = 500;

export const segmentAt = (positionMs: number): number => Math.floor(positionMs / SEGMENT_MS);

/** The notes to draw in one segment, timed as heard. The work is bounded however dense the music is. */
export function slotsIn(arrangement: Arrangement, segment: number, speed = 1): Note[] {
  const fromMs = (segment * SEGMENT_MS - REACH_MS) * speed;
  const toMs = (segment + 1) * SEGMENT_MS * speed;
  const notes =
    sampleIfCrowded(arrangement, fromMs, toMs) ?? arrangement.notesBetween(fromMs, toMs);
  const stride = Math.ceil(notes.length / MOST_SLOTS_A_SEGMENT);
  return notes
    .filter((note, index) => index % stride === 0 && isOnPiano(note.key))
    .map(({ key, startMs, endMs }) => ({
      key,
      startMs: startMs / speed,
      endMs: Math.max(endMs / speed, startMs / speed + SHORTEST_SLOT_MS),
    }));
}

/** Evenly spread strikes, if they show that the span holds too many notes to ask for them all. */
function sampleIfCrowded({ timesMs, messages }: Arrangement, fromMs: number, toMs: number) {
  const first = indexAt(timesMs, fromMs);
  const end = indexAt(timesMs, toMs);
  // An even stride could land on nothing but note-offs where they alternate with strikes.
  const stride = Math.ceil((end - first) / (2 * MOST_SLOTS_A_SEGMENT)) | 1;
  if (stride === 1) return undefined;
  const sample: Note[] = [];
  for (let index = first; index < end; index += stride) {
    const startMs = timesMs[index]!;
    const message = messages[index]!;
    if (isStrike(message)) sample.push({ key: keyOf(message), startMs, endMs: startMs });
  }
  return sample.length * stride > MOST_SLOTS_A_SEGMENT ? sample : undefined;
}

/** One slot for each key that is down. Returns `before` itself while that is still the answer. */
export function soundingAt(
  slots: readonly Note[],
  positionMs: number,
  before: readonly Note[],
): readonly Note[] {
  const byKey = new Map<number, Note>();
  for (let index = 0; index < slots.length; index++) {
    const slot = slots[index]!;
    if (slot.startMs <= positionMs && positionMs < slot.endMs) byKey.set(slot.key, slot);
  }
  const same = byKey.size === before.length && before.every((slot) => byKey.get(slot.key) === slot);
  return same ? before : [...byKey.values()];
}
