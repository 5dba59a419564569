// What a listener would mind in a performance. Each check takes the result of `compare`, and gives
// the times, as performed, at which it finds its fault.
import { median } from '../../publish/fitting/statistics';
import { dampedMs, pressAt } from './listening';

const CHORD_TYPES = [
  [0, 4, 7],
  [0, 3, 7],
  [0, 3, 6],
  [0, 4, 7, 10],
  [0, 3, 6, 10],
  [0, 3, 6, 9],
];
const CHORDS = new Set(
  CHORD_TYPES.flatMap((type) =>
    Array.from({ length: 12 }, (_, root) => setOf(type.map((step) => root + step))),
  ),
);
/** Pianists lift the pedal just after the new chord is struck. A longer overlap is heard. */
const HEARD_OVERLAP_MS = 60;

function setOf(keys) {
  return keys.reduce((set, key) => set | (1 << (key % 12)), 0);
}

const timesOf = (notes) => notes.map(({ played }) => played.startMs);

/** The median share of its written length for which a note of half a second or more rings. */
export function longNoteShare({ notes, presses }) {
  const long = notes.filter(({ startMs, endMs }) => endMs - startMs >= 499.9 && endMs < Infinity);
  return (
    median(
      long.map(
        ({ startMs, endMs, played }) =>
          (dampedMs(played, presses) - played.startMs) / (endMs - startMs),
      ),
    ) ?? 1
  );
}

export const leftDown = ({ notes, presses }) => [
  ...timesOf(notes.filter(({ played }) => played.endMs === Infinity)),
  ...presses.filter(({ upMs }) => upMs === Infinity).map(({ downMs }) => downMs),
];

export const velocitiesOutOfRange = ({ notes }) =>
  timesOf(
    notes.filter(
      ({ velocity, played }) => velocity > 1 && (played.velocity < 25 || played.velocity > 100),
    ),
  );

export const longPresses = ({ presses }) =>
  presses.filter(({ downMs, upMs }) => upMs - downMs > 8000).map(({ downMs }) => downMs);

/** Dampers need about 50 ms to fall. */
export const hastyChanges = ({ presses }) =>
  presses
    .filter(({ downMs }, index) => downMs - presses[index - 1]?.upMs < 60)
    .map(({ downMs }) => downMs);

/** Whether only the pedal keeps a note ringing well into a later one. */
function ringsInto(note, later, presses) {
  const heardMs = later.played.startMs + HEARD_OVERLAP_MS;
  const isReleased = note.endMs <= later.startMs + 5 && !note.isDoubled;
  return isReleased && pressAt(presses, note.played.endMs)?.upMs > heardMs;
}

/**
 * Where the notes of one group spell a chord and those of the next spell another: a note that leaves
 * and one that comes. The groups may be chords, or all the notes of each beat or bar.
 */
export function harmonyChanges(groups) {
  const sets = groups.map((group) => setOf(group.map(({ key }) => key)));
  return groups.flatMap((group, index) => {
    const [before, after] = [sets[index - 1], sets[index]];
    if (!CHORDS.has(before) || !CHORDS.has(after) || CHORDS.has(before | after)) return [];
    const leaving = groups[index - 1].findLast(({ key }) => !(setOf([key]) & after));
    return { leaving, coming: group.find(({ key }) => !(setOf([key]) & before)) };
  });
}

export const mixedHarmonies = ({ presses }, changes) =>
  timesOf(
    changes
      .filter(({ leaving, coming }) => ringsInto(leaving, coming, presses))
      .map(({ coming }) => coming),
  );

/** Three notes in a row that move by step below middle C, all ringing under one pedal. */
export function muddyRuns({ chords, presses }) {
  const bass = chords.map(([lowest]) => lowest).filter(({ key }) => key < 60);
  const isStep = (from, to) => [1, 2].includes(Math.abs(to.key - from.key));
  return timesOf(
    bass.filter((third, index) => {
      const [first, second] = [bass[index - 2], bass[index - 1]];
      const isRun =
        first && isStep(first, second) && isStep(second, third) && first.key !== third.key;
      return isRun && ringsInto(first, third, presses) && ringsInto(second, third, presses);
    }),
  );
}

/** The highest note of each chord in each part. */
function topLines(chords) {
  const lines = new Map();
  for (const chord of chords) {
    for (const [part, top] of new Map(chord.map((note) => [note.part, note]))) {
      if (!lines.has(part)) lines.set(part, []);
      lines.get(part).push(top);
    }
  }
  return [...lines.values()];
}

/** In an even, close line, a note that is made over 20 louder or softer than both its neighbours. */
export function loneNotes({ chords }) {
  const added = (note) => note.played.velocity - note.velocity;
  const jumpsOut = (note, index, line) => {
    const around = [line[index - 1], line[index + 1]];
    const isAlike = (other) =>
      other &&
      !other.isDoubled &&
      Math.abs(other.key - note.key) <= 5 &&
      Math.abs(Math.log2(Math.abs(other.startMs - note.startMs) / (note.endMs - note.startMs))) <
        0.5 &&
      Math.abs(Math.log2((other.endMs - other.startMs) / (note.endMs - note.startMs))) < 0.5;
    if (note.isDoubled || !around.every(isAlike)) return false;
    const jumps = around.flatMap((other) => [
      added(note) - added(other),
      note.played.velocity - other.played.velocity,
    ]);
    return Math.min(...jumps) > 20 || Math.max(...jumps) < -20;
  };
  return timesOf(topLines(chords).flatMap((line) => line.filter(jumpsOut)));
}

/**
 * A beat that is stretched or hurried by over a quarter against both its neighbours. `beats` are
 * `{ writtenMs, playedMs }` for the start of each.
 */
export function lurches(beats) {
  const stretches = beats
    .slice(1)
    .map(
      ({ writtenMs, playedMs }, index) =>
        (playedMs - beats[index].playedMs) / (writtenMs - beats[index].writtenMs),
    );
  const lurchesAt = (_, index) => {
    const ratios = [index - 1, index + 1].map((other) => stretches[index] / stretches[other]);
    return Math.min(...ratios) > 1.25 || Math.max(...ratios) < 1 / 1.25;
  };
  return beats.filter(lurchesAt).map(({ playedMs }) => playedMs);
}

/** A key that repeats sooner than it is written to, and sooner than a solenoid allows. */
export function hurriedRepeats({ notes }) {
  const latest = new Map();
  return timesOf(
    notes.filter((note) => {
      const earlier = latest.get(note.key);
      latest.set(note.key, note);
      const leastMs = earlier && Math.min(125, note.startMs - earlier.startMs) - 0.01;
      return earlier && note.played.startMs - earlier.played.startMs < leastMs;
    }),
  );
}
