import abcjs from 'abcjs';
import type { AbcFile, MusicLine } from './abc-file';

export const TICKS_PER_QUARTER = 480;

// Positions and lengths count ticks, with the repeats played out.

export interface TuneNote {
  readonly key: number;
  readonly start: number;
  readonly end: number;
}

export interface Voice {
  readonly notes: readonly TuneNote[];
  readonly length: number;
  readonly barLines: readonly number[];
  /** Decorations such as `fermata` and `ff`, each with the span of the note that bears it. */
  readonly marks: readonly (Omit<TuneNote, 'key'> & { readonly name: string })[];
  /** For each printed line, its words and the start of each written note, tied ones included. */
  readonly lines: readonly { readonly words: readonly string[]; readonly starts: number[] }[];
  readonly hasRepeats: boolean;
  /** The sharps in the key signature. Flats count below zero. */
  readonly sharps: number;
}

/** What abcjs knows of a note, a rest or a bar line once it has been asked to play them. */
interface Element {
  readonly el_type: string;
  readonly duration?: number;
  readonly pitches?: unknown[];
  readonly decoration?: string[];
  readonly chord?: { name: string }[];
  /** It is a list for a note that a repeat plays again. */
  readonly currentTrackWholeNotes?: number | number[];
}

const ticksOf = (wholeNotes: number): number => Math.round(wholeNotes * 4 * TICKS_PER_QUARTER);
const startsOf = (element: Element): number[] =>
  [element.currentTrackWholeNotes ?? []].flat().map(ticksOf);

/** Rewrites the signs of ABC Plus and of the Open Hymnal that abcjs does not know. */
const plainAbc = (music: string): string =>
  music
    .replace(/\[Q:[^\]]*\]|!\(\)!|\{[^}]*\d[^}]*\}/g, '')
    .replace(/!([se]intro)!/g, '"^$1"')
    .replace(/!(ferm|invertedfermata)!/g, '!fermata!')
    .replace(/\.?\((?!\d)[',]?|\)/g, '')
    .replaceAll('.-', '-');

/** Throws if abcjs cannot read the notes. */
export function readVoice(file: AbcFile, lines: readonly MusicLine[]): Voice {
  const header = ['M', 'L', 'K'].map((name) => `${name}:${file.field(name)[0] ?? ''}`);
  const [tune] = abcjs.parseOnly([...header, ...lines.map((it) => plainAbc(it.music))].join('\n'));
  if (tune.warnings) throw new Error(tune.warnings[0]!.replace(/<[^>]*>/g, ''));

  const audio = tune.setUpAudio({ chordsOff: true });
  const length = ticksOf(audio.totalDuration);
  const notes = audio.tracks.flat().flatMap((item): TuneNote | [] => {
    if (item.cmd !== 'note') return [];
    const held = item.endType === 'staccato' ? item.duration / 2 : item.duration;
    return { key: item.pitch, start: ticksOf(item.start), end: ticksOf(item.start + held) };
  });

  const printed = tune.lines.map((line) => (line.staff?.[0]?.voices?.[0] ?? []) as Element[]);
  const barLines = new Set([0]);
  const marks: Voice['marks'][number][] = [];
  let ends: number[] = [];
  for (const element of printed.flat()) {
    const isBarLine = element.el_type === 'bar';
    const starts = isBarLine ? ends : startsOf(element);
    const ticks = ticksOf(element.duration ?? 0);
    const names = [...(element.decoration ?? []), ...(element.chord ?? []).map((it) => it.name)];
    for (const start of starts) {
      if (isBarLine && start < length) barLines.add(start);
      marks.push(...names.map((name) => ({ name, start, end: start + ticks })));
    }
    if (starts.length > 0) ends = starts.map((start) => start + ticks);
  }

  const { accidentals = [] } = tune.getKeySignature();
  const sharps = accidentals.reduce((sum, { acc }) => sum + (acc === 'sharp' ? 1 : -1), 0);
  return {
    notes: notes.sort((a, b) => a.start - b.start),
    length,
    barLines: [...barLines].sort((a, b) => a - b),
    marks: marks.sort((a, b) => a.start - b.start),
    lines: lines.map(({ words }, index) => ({
      words,
      starts: (printed[index] ?? []).flatMap((it) => (it.pitches ? startsOf(it).slice(0, 1) : [])),
    })),
    hasRepeats: printed.flat().some((element) => startsOf(element).length > 1),
    sharps,
  };
}
