import { noteOff, noteOn } from '../../../src/music/message';
import { readScore } from '../../../src/music/read-score';
import type { TimedText } from '../../../src/music/score';
import { spareWords } from '../../../src/music/verses/hymn';
import { INTRODUCTION, markerOf } from '../../../src/music/verses/sections';
import { writeScore } from '../../midi/write-score';
import { inVerses, type FileInVerses } from '../in-verses';
import { playSpan } from './play-span';
import { TICKS_PER_QUARTER, type TuneNote } from './read-voice';
import { keyOfTune, type Span, type Tune } from './tune';
import type { Verse } from './underlay';

/** The first track has the title, the tempo and the markers, and each voice has one after it. */
const MELODY_TRACK = 1;

export interface Naming {
  readonly title: string;
  /** The name of each voice's part. */
  readonly partNames: readonly string[];
}

interface Section extends Span {
  /** It is undefined in a piece that is not in verses. */
  readonly verse?: number;
  readonly words?: readonly (Pick<TimedText, 'kind' | 'text'> & { readonly start: number })[];
}

function writeSections(tune: Tune, sections: readonly Section[], naming: Naming): Uint8Array {
  const quarterMs = 60_000 / tune.quartersPerMinute;
  const texts: TimedText[] = [];
  const events: { atMs: number; message: number; track: number }[] = [];
  let startQuarters = 0;
  const metres = sections.flatMap(({ verse, words = [], ...span }) => {
    const played = playSpan(tune, span, { isSung: verse !== undefined });
    const from = startQuarters;
    const msOf = (tick: number): number => (from + tick / TICKS_PER_QUARTER) * quarterMs;
    startQuarters += played.length / TICKS_PER_QUARTER + 1;

    if (verse !== undefined) {
      texts.push({ atMs: msOf(0), kind: 'marker', track: 0, text: markerOf(verse) });
    }
    for (const { start, ...text } of words) {
      texts.push({ ...text, atMs: msOf(played.placeOf(start)), track: MELODY_TRACK });
    }
    played.voices.forEach((notes, channel) => {
      const track = MELODY_TRACK + channel;
      for (const { key, start, end, velocity } of notes) {
        events.push({ atMs: msOf(start), message: noteOn(channel, key, velocity), track });
        events.push({ atMs: msOf(end), message: noteOff(channel, key), track });
      }
    });
    return played.metres.map((metre) => ({ ...metre, atQuarters: from + metre.atQuarters }));
  });

  // A note-off is the smaller number, so a key is released before it is struck again.
  events.sort((a, b) => a.atMs - b.atMs || a.message - b.message);
  const { sharps, isMinor } = keyOfTune(tune);
  return writeScore({
    format: 1,
    ticksPerQuarter: TICKS_PER_QUARTER,
    trackNames: [naming.title, ...naming.partNames],
    trackPorts: new Uint8Array(MELODY_TRACK + tune.voices.length),
    tempos: [{ atMs: 0, atQuarters: 0, quarterMs }],
    metres,
    keySignatures: [{ atQuarters: 0, sharps, isMinor }],
    texts,
    timesMs: Float64Array.from(events, ({ atMs }) => atMs),
    messages: Uint32Array.from(events, ({ message }) => message),
    tracks: Uint16Array.from(events, ({ track }) => track),
  });
}

/** A piece that is played through once. */
export function pieceToMidi(tune: Tune, naming: Naming): Uint8Array {
  return writeSections(tune, [{ start: 0, end: tune.voices[0]!.length }], naming);
}

/** A tied note is struck again if any verse has a syllable for it. */
function withNoteForEachSyllable(tune: Tune, syllables: Verse): Tune {
  const [melody, ...others] = tune.voices;
  const struck = new Set(melody!.notes.map(({ start }) => start));
  const ticks = [...new Set(syllables.map(({ start }) => start))].sort((a, b) => a - b);
  const notes = melody!.notes.flatMap(({ key, start, end }): TuneNote[] => {
    const starts = [start, ...ticks.filter((at) => at > start && at < end && !struck.has(at))];
    return starts.map((at, index) => ({ key, start: at, end: starts[index + 1] ?? end }));
  });
  return { ...tune, voices: [{ ...melody!, notes }, ...others] };
}

/**
 * A song with its introduction and `count` verses. `verses` has the lines of each verse's words.
 * Where no introduction is marked, the music of the last line serves.
 */
export function songToMidi(
  tune: Tune,
  { verses, count, ...naming }: Naming & { verses: readonly Verse[][]; count: number },
): FileInVerses {
  const { length } = tune.voices[0]!;
  const syllables = verses.flat(2);
  const lastLine = verses[0]?.at(-1)?.[0];
  const introduction = tune.introduction ?? (lastLine && { start: lastLine.start, end: length });
  // Opening bars that have no words are an introduction only, and the verses begin after them.
  const isPrelude =
    introduction?.start === 0 && lastLine && syllables.every((it) => it.start >= introduction.end);

  const words = verses.flatMap((lines, index) =>
    lines
      .flatMap((line) => line.with(-1, { ...line.at(-1)!, text: `${line.at(-1)!.text.trim()}\r` }))
      .map(({ start, text }) =>
        index === 0
          ? { start, kind: 'lyric' as const, text }
          : { start, kind: 'text' as const, text: spareWords(index + 1, text) },
      ),
  );
  const sections: Section[] = [
    ...(introduction ? [{ ...introduction, verse: INTRODUCTION }] : []),
    { start: isPrelude ? introduction.end : 0, end: length, verse: 1, words },
  ];
  const once = writeSections(withNoteForEachSyllable(tune, syllables), sections, naming);
  return inVerses(readScore(once), count);
}
