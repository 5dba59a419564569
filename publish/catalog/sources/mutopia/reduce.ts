import { msAt, tempoMapOf } from '../../../../src/music/beats';
import { channelOf, noteOff, noteOn } from '../../../../src/music/message';
import { strikesOf } from '../../../../src/music/performing/strikes';
import type { Score } from '../../../../src/music/score';
import { groupBy } from '../../../../src/runtime/grouping';
import { atOnce } from '../../../../src/runtime/steps';
import { writeScore } from '../../../midi/write-score';
import { LOUDEST_VELOCITY, quartersOnTick } from '../../strikes';

/** Positions are in quarter notes. */
export interface Note {
  /** Parts count from 0, from the top of the score. */
  readonly part: number;
  readonly key: number;
  readonly velocity: number;
  readonly start: number;
  end: number;
}

/** How a piece for other instruments is made into one for a piano. */
export interface Reduction {
  /** Quarter notes a minute, throughout or from each position on. It replaces the file's tempo. */
  readonly tempo?: number | readonly (readonly [atQuarters: number, tempo: number])[];
  /** The passages to play, such as "0-48 48-96 0-48", for repeats that the file does not play out. */
  readonly form?: string;
  /** A tune that another instrument had must be struck harder, or it is lost in the accompaniment. */
  readonly isMelody?: (note: Note) => boolean;
  /** How many octaves to move each part. */
  readonly octaves?: Readonly<Record<number, number>>;
  readonly withoutPart?: number;
}

/** A player piano's key repeats in about 120 ms, and a performance may press on a little. */
const QUICKEST_REPEAT_MS = 135;
const MELODY_EMPHASIS = 10;
const LAST_CHORD_QUARTERS = 2;
/** From the strongest positions in a bar to the weakest, as the number of them in a quarter note. */
const SUBDIVISIONS = [1, 2, 3, 4, 6, 8];

function notesOf(score: Score): Note[] {
  const { parts, keys, velocities, startsMs, endsMs } = atOnce(strikesOf(score)).strikes;
  return Array.from(parts, (partId, index) => ({
    part: score.parts.findIndex(({ id }) => id === partId),
    key: keys[index]!,
    velocity: velocities[index]!,
    start: quartersOnTick(score, startsMs[index]!),
    end: quartersOnTick(score, endsMs[index]!),
  })).filter(({ start, end }) => end > start);
}

function inForm(notes: readonly Note[], form: string): Note[] {
  const passages = form.split(' ').map((text) => text.split('-').map(Number) as [number, number]);
  // A new edition of another length may have its repeats played out already.
  const lastEnd = notes.reduce((last, { end }) => Math.max(last, end), 0);
  if (Math.abs(Math.max(...passages.flat()) - lastEnd) > LAST_CHORD_QUARTERS) return [...notes];

  let length = 0;
  const played = passages.flatMap(([from, to]) => {
    const shift = length - from;
    length += to - from;
    return notes
      .filter(({ start }) => start >= from && start < to)
      .map((note) => ({ ...note, start: note.start + shift, end: Math.min(note.end, to) + shift }));
  });
  const lastStart = played.at(-1)!.start;
  for (const note of played) {
    if (note.end > lastStart) note.end = Math.max(note.end, lastStart + LAST_CHORD_QUARTERS);
  }
  return played;
}

function weaknessOf({ start }: Note): number {
  const isOn = (parts: number): boolean =>
    Math.abs(start * parts - Math.round(start * parts)) < 1e-6;
  return [...SUBDIVISIONS.map(isOn), true].indexOf(true);
}

/**
 * Strings and guitars repeat a note faster than a key can, and parts double each other. Of two
 * strikes of a key that are too close, the melody's stays, or else the one on the stronger beat.
 */
function withoutQuickRepeats(ofOneKey: readonly Note[], timeOf: (note: Note) => number): Note[] {
  const kept = new Map<Note, number>();
  const byWorth = (a: Note, b: Note): number => a.part - b.part || weaknessOf(a) - weaknessOf(b);
  for (const note of ofOneKey.toSorted(byWorth)) {
    const atMs = timeOf(note);
    const [rival] =
      [...kept].find(([, keptMs]) => Math.abs(keptMs - atMs) < QUICKEST_REPEAT_MS) ?? [];
    if (rival) rival.end = Math.max(rival.end, note.end);
    else kept.set(note, atMs);
  }
  const notes = [...kept.keys()].sort((a, b) => a.start - b.start);
  return notes.map((note, at) => ({
    ...note,
    end: Math.min(note.end, notes[at + 1]?.start ?? Infinity),
  }));
}

/** A MIDI file of the score for one piano, with the melody and its accompaniment as its parts. */
export function reduceToPiano(score: Score, reduction: Reduction): Uint8Array {
  const { tempo, form, isMelody, octaves, withoutPart } = reduction;
  const changes = typeof tempo === 'number' ? [[0, tempo] as const] : tempo;
  const tempos = changes
    ? tempoMapOf(changes.map(([atQuarters, bpm]) => ({ atQuarters, quarterMs: 60_000 / bpm })))
    : score.tempos;

  const written = notesOf(score).filter(({ part }) => part !== withoutPart);
  const notes = written.map((note) => ({
    ...note,
    part: isMelody && !isMelody(note) ? 1 : 0,
    key: note.key + 12 * (octaves?.[note.part] ?? 0),
    velocity: Math.min(LOUDEST_VELOCITY, note.velocity + (isMelody?.(note) ? MELODY_EMPHASIS : 0)),
  }));
  const events = [...groupBy(form ? inForm(notes, form) : notes, ({ key }) => key).values()]
    .flatMap((ofOneKey) => withoutQuickRepeats(ofOneKey, ({ start }) => msAt({ tempos }, start)))
    .flatMap(({ part, key, velocity, start, end }) => [
      { atQuarters: start, message: noteOn(part, key, velocity) },
      { atQuarters: end, message: noteOff(part, key) },
    ])
    .sort((a, b) => a.atQuarters - b.atQuarters || a.message - b.message);
  return writeScore({
    ...score,
    format: 1,
    tempos,
    texts: [],
    trackNames: isMelody ? ['', 'Melody', 'Accompaniment'] : ['', 'Piano'],
    timesMs: Float64Array.from(events, ({ atQuarters }) => msAt({ tempos }, atQuarters)),
    messages: Uint32Array.from(events, ({ message }) => message),
    tracks: Uint16Array.from(events, ({ message }) => channelOf(message) + 1),
  });
}
