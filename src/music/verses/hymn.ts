import { indexAt } from '../../runtime/index-at';
import { metreAt, msAt, quartersAt } from '../beats';
import { isNoteOff, isStrike, type Message } from '../message';
import type { KeySignature, Metre, Score, Tempo } from '../score';
import { readableWordsOf } from '../words/words';
import { INTRODUCTION, sectionAt, sectionsOf } from './sections';
import { VERSE_LIMITS, type VerseDetails } from './verse-choice';

/** The silence between verses lasts this many of the tune's usual steps from note to note. */
const STEPS_IN_BREATH = 2;
const SPARE_WORDS = /^@V(\d+) ([^]*)$/;

interface Placed {
  /** The position counts from the start of the introduction or the verse. */
  readonly atQuarters: number;
}

export interface Lyric extends Placed {
  readonly track: number;
  readonly text: string;
}

/** The music of an introduction or a verse. */
export interface Passage {
  /** The passage lasts until its last key is released. */
  readonly lengthQuarters: number;
  readonly events: readonly (Placed & { readonly message: Message; readonly track: number })[];
  readonly tempos: readonly Omit<Tempo, 'atMs'>[];
  readonly metres: readonly Metre[];
  readonly keySignatures: readonly KeySignature[];
}

/** A file in verses, taken apart so that it can be put together with any number of them. */
export interface Hymn {
  readonly introduction?: Passage;
  readonly verse: Passage;
  readonly breathQuarters: number;
  /** How many verses the file plays. */
  readonly count: number;
  /** The words of each verse that has its own, by its number. */
  readonly words: ReadonlyMap<number, readonly Lyric[]>;
}

/**
 * A file keeps the words of a verse that it does not play as text events on the first verse's
 * notes. Karaoke players pass over a text that begins with @.
 */
export const spareWords = (verse: number, text: string): string => `@V${verse} ${text}`;

function passageOf(score: Score, fromMs: number, untilMs: number, isFirst: boolean): Passage {
  const from = quartersAt(score, fromMs);
  const placeOf = (quarters: number): number =>
    Math.max(0, Math.round((quarters - from) * score.ticksPerQuarter) / score.ticksPerQuarter);

  // The programs and controllers that come before the first marker belong to the first passage.
  const first = isFirst ? 0 : indexAt(score.timesMs, fromMs);
  const timesMs = score.timesMs.subarray(first, indexAt(score.timesMs, untilMs));
  const events = Array.from(timesMs, (timeMs, index) => ({
    atQuarters: placeOf(quartersAt(score, timeMs)),
    message: score.messages[first + index]!,
    track: score.tracks[first + index]!,
  }));
  const lengthQuarters = events.filter(({ message }) => isNoteOff(message)).pop()?.atQuarters ?? 0;
  for (const event of events) event.atQuarters = Math.min(event.atQuarters, lengthQuarters);

  const within = <Change extends Placed>(changes: readonly Change[]): Change[] =>
    changes
      .map((change) => ({ ...change, atQuarters: placeOf(change.atQuarters) }))
      .filter(({ atQuarters }, index, all) => atQuarters !== all[index + 1]?.atQuarters)
      .filter(({ atQuarters }) => atQuarters < lengthQuarters);
  return {
    lengthQuarters,
    events,
    tempos: within(score.tempos),
    metres: within([metreAt(score, 0), ...score.metres]),
    keySignatures: within(score.keySignatures),
  };
}

function breathAfter({ events }: Passage): number {
  const strikes = events.filter(({ message }) => isStrike(message));
  const places = [...new Set(strikes.map(({ atQuarters }) => atQuarters))];
  const steps = places.slice(1).map((place, index) => place - places[index]!);
  // Passing notes make many short steps, so the usual one is taken from above the middle.
  const usualStep = steps.sort((a, b) => a - b)[Math.floor(steps.length * 0.6)] ?? 1;
  return Math.max(1, Math.floor(STEPS_IN_BREATH * usualStep));
}

function wordsByVerse(score: Score): Hymn['words'] {
  const sections = sectionsOf(score);
  const words = new Map<number, Lyric[]>();
  for (const { kind, atMs, track, text } of score.texts) {
    const spare = kind === 'text' ? SPARE_WORDS.exec(text) : null;
    if (kind !== 'lyric' && !spare) continue;
    const section = sectionAt(sections, atMs)!;
    const verse = spare ? Number(spare[1]) : section.verse;
    const quarters = Math.max(0, quartersAt(score, atMs) - quartersAt(score, section.atMs));
    const atQuarters = Math.round(quarters * score.ticksPerQuarter) / score.ticksPerQuarter;
    if (!words.has(verse)) words.set(verse, []);
    words.get(verse)!.push({ atQuarters, track, text: spare?.[2] ?? text });
  }
  // A song with one verse of words repeats them.
  const texts = [...words.values()].map((lyrics) => lyrics.map(({ text }) => text).join(''));
  return new Set(texts).size === 1 ? new Map([...words].slice(0, 1)) : words;
}

/**
 * It is undefined for a score that has no marker for a first verse or no notes there, and for one
 * with more sections than any hymn has.
 */
export function hymnOf(score: Score): Hymn | undefined {
  const sections = sectionsOf(score);
  if (sections.length > VERSE_LIMITS.max + 1) return undefined;
  function passage(verse: number): Passage | undefined {
    const index = sections.findIndex((section) => section.verse === verse);
    if (index < 0) return undefined;
    const untilMs = sections[index + 1]?.atMs ?? Infinity;
    const found = passageOf(score, sections[index]!.atMs, untilMs, index === 0);
    return found.lengthQuarters > 0 ? found : undefined;
  }
  const verse = passage(1);
  if (!verse) return undefined;
  return {
    introduction: passage(INTRODUCTION),
    verse,
    breathQuarters: breathAfter(verse),
    count: sections.filter((section) => section.verse !== INTRODUCTION).length,
    words: wordsByVerse(score),
  };
}

export function verseDetailsOf(score: Score): VerseDetails | undefined {
  const hymn = hymnOf(score);
  if (!hymn) return undefined;
  const startMs = sectionsOf(score).find(({ verse }) => verse === 1)!.atMs;
  const end = quartersAt(score, startMs) + hymn.verse.lengthQuarters;
  return {
    count: hymn.count,
    withWords: readableWordsOf(score).length > 0 ? hymn.words.size : 0,
    verseMs: Math.round(msAt(score, end) - startMs),
    breathMs: Math.round(msAt(score, end + hymn.breathQuarters) - msAt(score, end)),
    introductionMs: hymn.introduction ? Math.round(startMs) : 0,
  };
}
