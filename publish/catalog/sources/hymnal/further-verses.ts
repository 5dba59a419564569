import { groupBy } from '../../../../src/runtime/grouping';
import type { AbcFile } from '../../abc/abc-file';
import { typeset, type SungSyllable, type Verse } from '../../abc/underlay';
import type { Syllabify } from './syllabify';

/** The words of each verse that is printed under the music as plain text, in `W:` lines. */
export function furtherVersesOf(file: AbcFile): string[][] {
  const text = file.field('W').join(' ');
  const verses = text
    .split(/(?:^|\s)\d+\.\s*/)
    .slice(1)
    .map(typeset);
  return verses.map((verse) => verse.replace(/(?<=\S)[-‐] */g, '‐ ').match(/\S*\p{L}\S*/gu) ?? []);
}

/** The likeliest way to sing the words to these lines. Each pair of lines must begin on a capital. */
function fitToLines(
  words: readonly string[],
  lines: readonly Verse[],
  syllabify: Syllabify,
): Verse[] | undefined {
  let total = 0;
  const lineEnds = lines.map(({ length }) => (total += length));
  // The best division of the words so far, for each number of syllables that they can make.
  let best = new Map([[0, { cost: 0, texts: [] as string[] }]]);
  for (const word of words) {
    const next: typeof best = new Map();
    for (const [count, { cost, texts }] of best) {
      if (lineEnds.indexOf(count) % 2 === 1 && !/^\P{L}*\p{Lu}/u.test(word)) continue;
      const lineEnd = lineEnds.find((end) => end > count) ?? 0;
      for (const way of syllabify(word)) {
        const end = count + way.texts.length;
        if (end > lineEnd || cost + way.cost >= (next.get(end)?.cost ?? Infinity)) continue;
        next.set(end, { cost: cost + way.cost, texts: [...texts, ...way.texts] });
      }
    }
    best = next;
  }
  const texts = best.get(total)?.texts;
  return texts && lines.map((line) => line.map(({ start }) => ({ start, text: texts.shift()! })));
}

/**
 * Lays a verse of plain text under the notes that one of the `sung` verses uses. It is undefined
 * unless every line comes out with exactly as many syllables.
 */
export function fitVerse(
  words: readonly string[],
  sung: readonly Verse[][],
  syllabify: Syllabify,
): Verse[] | undefined {
  const idOf = ({ start, text }: SungSyllable): string => `${start} ${text.replace(/\P{L}/gu, '')}`;
  const times = groupBy(sung.flat(2), idOf);
  const isRefrain = (line: Verse): boolean =>
    line.every((syllable) => times.get(idOf(syllable))!.length === sung.length);

  for (const model of sung) {
    const whole = fitToLines(words, model, syllabify);
    if (whole) return whole;
    // The plain text usually leaves the refrain out.
    const own = fitToLines(
      words,
      model.filter((line) => !isRefrain(line)),
      syllabify,
    );
    if (own) return model.map((line) => (isRefrain(line) ? line : own.shift()!));
  }
  return undefined;
}
