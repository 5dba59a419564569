import { groupBy } from '../../../../src/runtime/grouping';
import { syllablesOf } from '../../abc/underlay';

/** The ways to sing a word. The last syllable ends with a space, and a rarer way costs more. */
export type Syllabify = (word: string) => { readonly texts: string[]; readonly cost: number }[];

/** A run of vowels. The y of "beyond" and the u of "quiet" are consonants. */
const VOWELS = /(?:[aeioèé]|(?<!q)u)+(?:y(?![aeiou]))?|y(?![aeou])/g;
/** An e that is not sounded, as in "grace", "saved", "shines" and "lonely". */
const SILENT_E =
  /(?<=[aeiouy].*)(?<![^aeiouylr]l|[aeiouy])(e(?=(ly|ful|less|ness|ments?)?$)|(?<![td])e(?=d$)|(?<![csxzg]|[cs]h)e(?=’?s$))/;
/** Two vowels that are sounded apart, as in "dying", "Zion" and "triumph". */
const VOWELS_APART = /(?<=[aeiouy])(?=ing)|(?<=^[^aeiouy]+i)(?=[aou]|et)/g;

const coreOf = (word: string): string => /\p{L}(.*\p{L})?/u.exec(word)?.[0] ?? word;

/** Where the syllables of a word begin, after its first, as far as its spelling shows. */
function cutsBySpelling(word: string): number[] {
  const apart = [...word.matchAll(VOWELS_APART)].map(({ index }) => index);
  const vowels = [...word.replace(SILENT_E, '’').matchAll(VOWELS)];
  const cuts = vowels.slice(1).map(({ index }, before) => {
    const between = word.slice(vowels[before]!.index + vowels[before]![0].length, index);
    return index - (/([cpstw]h|[bcfgp][lr]|[dt]r|qu|[^’])$/.exec(between)?.[0].length ?? 0);
  });
  return [...new Set([...cuts, ...apart])].sort((a, b) => a - b);
}

/**
 * Learns from the hymnal's own `w:` lines how its words are sung, such as "heaven" to one note or
 * two. A word that is not among them is divided by its spelling.
 */
export function learnSyllables(sungLines: readonly string[]): Syllabify {
  const sungWords = sungLines.flatMap((line) => {
    // A line may begin or end in the middle of a word, so its first and last words are left out.
    const words = syllablesOf(line)
      .filter(Boolean)
      .join('|')
      .split(/[ ‐]\|?/);
    return words.slice(1, -1).map((word) => coreOf(word).toLowerCase());
  });
  const known = groupBy(sungWords, (word) => word.replaceAll('|', ''));

  return (word) => {
    const core = coreOf(word);
    const uses = known.get(core.toLowerCase()) ?? [];
    const ways = [...groupBy(uses, (use) => use)].map(([use, { length }]) => ({
      cuts: [...use.matchAll(/\|/g)].map(({ index }, before) => index - before),
      cost: Math.log(uses.length / length),
    }));
    if (ways.length === 0) ways.push({ cuts: cutsBySpelling(core.toLowerCase()), cost: 0 });
    const text = word.endsWith('‐') ? word : `${word} `;
    return ways.map(({ cuts, cost }) => {
      const starts = [0, ...cuts.map((cut) => cut + word.indexOf(core))];
      return { texts: starts.map((start, index) => text.slice(start, starts[index + 1])), cost };
    });
  };
}
