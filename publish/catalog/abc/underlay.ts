import type { Voice } from './read-voice';

/** Syllables that only one verse has are a refrain if at least this many come in a row. */
const SHORTEST_REFRAIN = 3;

export interface SungSyllable {
  /** The tick at which its note starts. */
  readonly start: number;
  /** It ends with a space if it ends a word. */
  readonly text: string;
}

export type Verse = readonly SungSyllable[];

/** Thrown for words that cannot be laid under the melody with certainty. */
export class WordsDoNotFit extends Error {}

/** ABC writes both a dash and the hyphen of "ever-blest" as `\-`. */
export const typeset = (words: string): string =>
  words
    .replace(/(?<=\p{L})\\-(?= *\p{Ll})/gu, '‐')
    .replace(/,? *\\-/g, '—')
    .replace(/(?<=^|[\s~(])"(?=\S)/g, '“')
    .replaceAll('"', '”')
    .replace(/['`]/g, '’');

/**
 * One text for each note of a `w:` line. It is empty where the note has no syllable of its own. A
 * verse's number takes a note of its own where the verse does not sing the upbeat.
 */
export function syllablesOf(words: string): string[] {
  return (typeset(words).match(/[*_-]|[^\s*_-]+-?/g) ?? []).map((token) => {
    const text = token
      .replace(/^\d+\.|^[*_-]$/, '')
      .replaceAll('~', ' ')
      .trim();
    return text === '' || /[-‐]$/.test(text) ? text.replace(/-$/, '') : `${text} `;
  });
}

/** Where fewer lines are printed than there are verses, the first is for all who have no other. */
function lineOfEachVerse(words: readonly string[], count: number): readonly string[] {
  if (words.length === count || words.length <= 1) return words;
  if (!words.slice(1).every((line) => /^\d+\./.test(line))) {
    throw new WordsDoNotFit(`Only ${words.length} of ${count} verses have the line "${words[0]}".`);
  }
  return Array.from(
    { length: count },
    (_, index) => words.find((line) => line.startsWith(`${index + 1}.`)) ?? words[0]!,
  );
}

/** The verse that has the refrain may end a note or two after the others, and those stay its own. */
function afterOwnEnding(run: Verse): Verse {
  const capital = run.findIndex(({ text }) => /\p{Lu}/u.test(text));
  const hasEnding = capital < SHORTEST_REFRAIN && /\P{L} $/u.test(run[capital - 1]?.text ?? '');
  return hasEnding ? run.slice(capital) : run;
}

/** A refrain is printed once, under one verse, and sung in all of them. */
function shareRefrains(verses: readonly Verse[]): Verse[] {
  const all = verses
    .flatMap((syllables, verse) => syllables.map((syllable) => ({ syllable, verse })))
    .sort((a, b) => a.syllable.start - b.syllable.start);
  const runs: SungSyllable[][] = [[]];
  all.forEach(({ syllable, verse }, index) => {
    const isAlone = [all[index - 1], all[index + 1]].every(
      (other) => other?.syllable.start !== syllable.start,
    );
    if (!isAlone || verse !== all[index - 1]?.verse) runs.push([]);
    if (isAlone) runs.at(-1)!.push(syllable);
  });
  const refrains = runs.filter((run) => run.length >= SHORTEST_REFRAIN).flatMap(afterOwnEnding);
  return verses.map((own) => [...new Set([...own, ...refrains])].sort((a, b) => a.start - b.start));
}

/** Lays the `w:` lines of a melody under its notes. Throws `WordsDoNotFit`. */
export function versesUnder({ lines, hasRepeats }: Voice): Verse[] {
  const count = Math.max(...lines.map(({ words }) => words.length));
  if (count > 0 && hasRepeats) throw new WordsDoNotFit('The verses are sung through repeat signs.');
  const verses = Array.from({ length: count }, (): SungSyllable[] => []);
  for (const { words, starts } of lines) {
    const printed = lineOfEachVerse(words, count);
    printed.forEach((line, verse) => {
      const texts = syllablesOf(line);
      // All the later verses may stop short together, where the first goes on into the refrain.
      const expected = verse === 0 ? starts.length : syllablesOf(printed[1]!).length;
      const missing = starts.length - texts.length;
      if (texts.length !== expected || (missing !== 0 && missing < SHORTEST_REFRAIN)) {
        throw new WordsDoNotFit(`"${line}" is for ${texts.length} notes, not ${starts.length}.`);
      }
      texts.forEach((text, index) => text && verses[verse]!.push({ start: starts[index]!, text }));
    });
  }
  return shareRefrains(verses);
}
