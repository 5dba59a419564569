import type { AbcFile } from '../../abc/abc-file';
import { creditsOf } from './credit';

const SMALL_WORDS = /^(a|an|and|as|at|but|by|for|from|in|of|on|or|the|to|with)$/i;

/** The hymnal gives capitals to small words in some titles and not in others. */
function spell(title: string): string {
  return title
    .replace(/ *\(.*/, '')
    .replace(/^'(.+)'(?!\w)/, '“$1”')
    .replace(/^(?=T(is|was) )|['`]/g, '’')
    .replace(/(?<=\p{Ll})\p{Lu}/gu, (letter) => letter.toLowerCase())
    .split(/ +/)
    .map((word, index, words) => {
      const isInside = index > 0 && index < words.length - 1 && !/[!?:]$/.test(words[index - 1]!);
      if (isInside && SMALL_WORDS.test(word)) return word.toLowerCase();
      return word.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
    })
    .join(' ');
}

export const titleOf = (file: AbcFile): string => spell(file.field('T')[0] ?? '');

/** Further `T:` lines read "(also known as This or That)". */
export function otherTitlesOf(file: AbcFile): string[] {
  const [, titles] = /also known as ([^)]+)/.exec(file.field('T').join(' ')) ?? [];
  const doxology = file.field('T').some((line) => line.includes('Doxology')) ? ['Doxology'] : [];
  return [...(titles?.split(/\s+or\s+/).map((title) => spell(title.trim())) ?? []), ...doxology];
}

/** The credits read "Music: 'Victory' or 'Palestrina'". */
export function tuneNamesOf(file: AbcFile): string[] {
  const [, names = ''] = /Music[^:]*: *((?:'[^']+',?(?: or)? *)+)/.exec(creditsOf(file)) ?? [];
  return [...names.matchAll(/'([^']+)'/g)].map(([, name]) =>
    name!
      .replace(/ *\(.*/, '')
      .replace(/(?<=\p{Ll})\p{Lu}/gu, (letter) => letter.toLowerCase())
      .replaceAll('`', '’'),
  );
}
