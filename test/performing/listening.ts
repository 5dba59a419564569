import { mean } from '../../publish/fitting/statistics';

// Compares a performance with its score. Nothing here uses the performer's own analysis.

export function spread(values) {
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
}

/** A score's notes and its presses of the sustain pedal, as heard. What is left down never ends. */
export function playingOf({ timesMs, messages, tracks }, speed = 1) {
  const [notes, presses, open, pedalled] = [[], [], new Map(), new Set()];
  messages.forEach((message, index) => {
    const [kind, channel, key, value] = [
      message >> 20,
      (message >> 16) & 15,
      (message >> 8) & 127,
      message & 127,
    ];
    const atMs = timesMs[index] / speed;
    const part = tracks[index] * 16 + channel;
    const slot = part * 128 + key;
    if (kind === 9 && value > 0) {
      if (!open.has(slot)) open.set(slot, []);
      notes.push({ slot, part, key, velocity: value, startMs: atMs, endMs: Infinity });
      open.get(slot).push(notes.at(-1));
    } else if (kind <= 9 && open.get(slot)?.length) {
      open.get(slot).shift().endMs = atMs;
    } else if (kind === 11 && key === 64 && value >= 64) {
      if (pedalled.size === 0) presses.push({ downMs: atMs, upMs: Infinity });
      pedalled.add(channel);
    } else if (kind === 11 && key === 64 && pedalled.delete(channel) && pedalled.size === 0) {
      presses.at(-1).upMs = atMs;
    }
  });
  return { notes, presses };
}

/**
 * The written notes, each with how it was `played`: a part's nth strike of a key stands for its nth
 * note on that key. `chords` has the same notes by their written start, from the lowest up.
 */
export function compare(score, performed, speed = 1) {
  const [written, { notes: played, presses }] = [
    playingOf(score, speed),
    playingOf(performed, speed),
  ];
  const bySlot = new Map(played.map(({ slot }) => [slot, []]));
  for (const note of played.toReversed()) bySlot.get(note.slot).push(note);
  const notes = written.notes.map((note) => ({ ...note, played: bySlot.get(note.slot)?.pop() }));
  if (played.length !== notes.length || notes.some((note) => !note.played)) {
    throw new Error('A note is missing or was added.');
  }

  const [chords, longest] = [[], new Map()];
  for (const note of notes) {
    // Two voices that share a key share its velocity and its release.
    const other = longest.get(note.key);
    if (other?.endMs > note.startMs + 5) note.isDoubled = other.isDoubled = true;
    if (!(other?.endMs > note.endMs)) longest.set(note.key, note);
    if (note.startMs - (chords.at(-1)?.[0].startMs ?? -Infinity) < 5) chords.at(-1).push(note);
    else chords.push([note]);
  }
  for (const chord of chords) chord.sort((a, b) => a.key - b.key);
  return { notes, chords, presses, writtenPresses: written.presses };
}

export const playedStartOf = (chord) => Math.min(...chord.map(({ played }) => played.startMs));

/** The press of the pedal that is down at a time, if any. */
export function pressAt(presses, timeMs) {
  let [low, high] = [0, presses.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (presses[middle].upMs <= timeMs) low = middle + 1;
    else high = middle;
  }
  return presses[low]?.downMs <= timeMs ? presses[low] : undefined;
}

/** When a played note's damper falls. */
export const dampedMs = ({ endMs }, presses) => pressAt(presses, endMs)?.upMs ?? endMs;
