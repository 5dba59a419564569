import { breakLines } from '../../../../src/music/words/break-lines';
import { groupBy } from '../../../../src/runtime/grouping';
import type { SungSyllable, Verse } from '../../abc/underlay';

const isCapital = ({ text }: SungSyllable): boolean => /^\P{L}*\p{Lu}/u.test(text);
const endsWord = ({ text }: SungSyllable): boolean => text.endsWith(' ');

/** Divides a verse by its metre, which gives the number of syllables in each line, if that fits. */
function byMetre(verse: Verse, metre: readonly number[]): Verse[] | undefined {
  let end = 0;
  const lines = metre.map((count) => verse.slice(end, (end += count)));
  if (end !== verse.length || !lines.every((line) => line.at(-1)?.text.endsWith(' '))) {
    return undefined;
  }
  // Many poems are printed in long lines, with a capital for every second line of the metre.
  return 2 * lines.filter((line) => isCapital(line[0]!)).length >= lines.length ? lines : undefined;
}

/** Divides the first verse where the verses agree on a capital, and never inside a word of any. */
function byAgreement(verses: readonly Verse[]): Verse[] {
  const byNote = groupBy(verses.flat(), ({ start }) => start);
  const timed = verses[0]!.map((syllable) => {
    const together = byNote.get(syllable.start)!;
    // Hymns also give capitals to God's names, so a capital counts only where most verses have one.
    const hasCapital = together.filter(isCapital).length > 0.7 * together.length;
    const text = hasCapital ? syllable.text : syllable.text.toLowerCase();
    // A tick lasts about a millisecond, which is near enough to find the long notes.
    return { syllable, atMs: syllable.start, text: together.every(endsWord) ? text : text.trim() };
  });
  return breakLines(timed).map((line) => line.map(({ syllable }) => syllable));
}

/** Divides a verse where the `model` is divided. Its own lines may begin a note earlier or later. */
function dividedLike(model: readonly Verse[], verse: Verse): Verse[] {
  const starts = model.slice(1).flatMap((line) => {
    const at = verse.findIndex(({ start }) => start >= line[0]!.start);
    const near = [at, at - 1, at + 1].filter(
      (it) => it > 0 && verse[it] && endsWord(verse[it - 1]!),
    );
    const isAfterModelsLine = (it: number): boolean =>
      verse[it]!.start > model[model.indexOf(line) - 1]!.at(-1)!.start;
    const opens = (it: number): boolean =>
      isCapital(verse[it]!) && /\P{L} $/u.test(verse[it - 1]!.text);
    const upbeat = near.find((it) => it < at && opens(it) && isAfterModelsLine(it));
    return upbeat ?? near.find(opens) ?? near.slice(0, 1);
  });
  const cuts = [...new Set([0, ...starts])].sort((a, b) => a - b);
  return cuts.map((cut, index) => verse.slice(cut, cuts[index + 1]));
}

/** Divides each verse into the lines of its poem, which the printed lines of music do not follow. */
export function inLines(verses: readonly Verse[], metre: readonly number[]): Verse[][] {
  if (verses.length === 0) return [];
  const metrical = verses.map((verse) => byMetre(verse, metre));
  const model = metrical.find(Boolean) ?? byAgreement(verses);
  return verses.map((verse, index) => metrical[index] ?? dividedLike(model, verse));
}
