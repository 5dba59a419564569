import { isFifthsAboveC, nameOfKey } from '../key-name';
import type { AbcFile } from './abc-file';
import { readVoice, TICKS_PER_QUARTER, type Voice } from './read-voice';

export interface Span {
  readonly start: number;
  readonly end: number;
}

/** The music of an ABC file, played through once. Positions count ticks. */
export interface Tune {
  /** The first has the melody. They are all of one length. */
  readonly voices: readonly Voice[];
  readonly quartersPerMinute: number;
  /** It is undefined for a tune whose bars have no fixed length. */
  readonly metre?: { readonly beats: number; readonly beatUnit: number };
  /** The bars between `!sintro!` and `!eintro!`. */
  readonly introduction?: Span;
}

function tempoOf(file: AbcFile): number {
  const music = [...file.voices.values()].flat().map((line) => line.music);
  const marks = [...file.field('Q').map((value) => `Q:${value}`), ...music].join('\n');
  const match = /Q:\s*(\d+)\/(\d+)\s*=\s*([1-9]\d*)/.exec(marks);
  if (!match) throw new Error('It has no tempo.');
  return (4 * Number(match[1]) * Number(match[3])) / Number(match[2]);
}

/** Throws a sentence that names the fault if the notes cannot be read or do not add up. */
export function readTune(file: AbcFile): Tune {
  const voices = [...file.voices.values()].map((lines) => readVoice(file, lines));
  if (!voices[0]?.notes.length) throw new Error('It has no notes.');
  if (new Set(voices.map(({ length }) => length)).size > 1) {
    const lengths = voices.map(({ length }) => length / TICKS_PER_QUARTER).join(', ');
    throw new Error(`Its voices last ${lengths} quarter notes.`);
  }
  const [beats, beatUnit] = (file.field('M')[0] ?? '').split('/').map(Number);
  const [start, end] = ['sintro', 'eintro'].map(
    (name) => voices[0]!.marks.find((mark) => mark.name === name)?.start,
  );
  return {
    voices,
    quartersPerMinute: tempoOf(file),
    metre: beats && beatUnit ? { beats, beatUnit } : undefined,
    introduction: start !== undefined && end !== undefined ? { start, end } : undefined,
  };
}

/** How long the tune takes, once through and without its fermatas. */
export const lengthMs = ({ voices, quartersPerMinute }: Tune): number =>
  (60_000 * voices[0]!.length) / TICKS_PER_QUARTER / quartersPerMinute;

/**
 * The key, such as "E-flat major". The hymnal writes every signature as a major key, so the last
 * bass note decides. The name is undefined for a tune in one of the old modes.
 */
export function keyOfTune({ voices }: Tune): { sharps: number; isMinor: boolean; name?: string } {
  const { sharps } = voices[0]!;
  const notes = voices.flatMap((voice) => voice.notes);
  const lastStart = voices[0]!.notes.at(-1)!.start;
  const bass = Math.min(...notes.filter(({ end }) => end > lastStart).map(({ key }) => key));
  // Counted in fifths above C, a minor key's home note is three beyond that of the major key.
  const fifths = [sharps, sharps + 3].find((count) => isFifthsAboveC(bass, count));
  if (fifths === undefined) return { sharps, isMinor: false };
  const isMinor = fifths !== sharps;
  return { sharps, isMinor, name: nameOfKey(fifths, isMinor) };
}
