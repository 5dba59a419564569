import { ROMAN, type Part, type Title } from '../../title';
import { rewrite, spellOpus, spellTitle } from './spelling';

/** A work with more parts than this is a set of separate pieces. */
export const MOST_MOVEMENTS = ROMAN.length;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
/** The forms whose parts are movements. */
const IN_MOVEMENTS = /\b(sonat(?:in)?[ae]|suite|partita|concerto|symphony|variations|fugue)\b/i;
/** Splits at the first colon or dash that is not in brackets. */
const WORK_AND_PART = /^(.+?)(?:(?:: | - )(?![^(]*\))(.*))?$/;
const CATALOG_NUMBER =
  /(?:^|[,:]? (?:- )?)((?:Op\.|BWV(?: Anh\.)?|HWV|WoO|Anh\.|[KDS]\.) \d+[a-z]?(?:\/\d+[a-z]?| \(\d+[a-z]\))?(?: No\. \d+)?)/;
/** In each book of the Well-Tempered Clavier, every key comes in major and then in minor. */
const TONICS = 'C C-sharp D E-flat E F F-sharp G A-flat A B-flat B'.split(' ');

const ordinalMovement = (_: string, ordinal: string, name = ''): string =>
  `: ${ROMAN[(parseInt(ordinal) || ORDINALS.indexOf(ordinal.toLowerCase()) + 1) - 1]}. ${name}`;

/** Brings the many ways of naming a movement or a piece of a set to "work: number. name". */
const PARTS = [
  [/ \(([1-9])(?:st|nd|rd|th) (?:movement|part)(?: ?[:-] (.+))?\)$/i, ordinalMovement],
  [/ (?:- |\()(first|second|third|fourth|fifth) movement(?: ?[:-] (.+?))?\)?$/i, ordinalMovement],
  [/ \((No\. \d+): (.+)\)$/, ': $1 $2'],
  [/^(\d)\. Satz aus der (.+)$/, '$2: $1.'],
  [/, ([IVX]+) - /, ': $1. '],
  [/, (?=Contrapunctus|Ricercar)/, ': '],
  [/ \(([IVX]+)\)$/, (_: string, numeral: string) => ` No. ${ROMAN.indexOf(numeral) + 1}`],
  [/ \((No\. \d+)\)$/, ' $1'],
  [/^(?:No\. )?(\d+)\. (.+)$/, '$2 No. $1'],
  [/^(\p{L}+) (?=\d+( in |$))/u, '$1 No. '],
  [
    /\b(Suite|Sonata|Sonatina|Sonatine|Duetto) ([IVX]+)\b/,
    (all: string, form: string, numeral: string) =>
      ROMAN.includes(numeral) ? `${form} No. ${ROMAN.indexOf(numeral) + 1}` : all,
  ],
] as const;

function partOf(text: string, isMovement: boolean): Part {
  const [, digits, numeral, name] = /^(?:(?:No\. )?(\d+)\b\.?|([IVX]+)\.)? ?(.*)$/.exec(text)!;
  const number = digits ? Number(digits) : ROMAN.indexOf(numeral ?? '') + 1;
  return { isMovement, number: number || undefined, name: name?.replace(/ - /g, ' – ') };
}

/**
 * Gives the 96 pieces of the Well-Tempered Clavier uniform titles. They come from many typesetters,
 * and people know them by their keys.
 */
function wellTemperedTitle(text: string, opus: string): Title | undefined {
  const place = Number(/^BWV (\d+)$/.exec(opus)?.[1]) - 846;
  const isFugue = /\bfug/i.test(text);
  if (!(place >= 0 && place < 48) || isFugue === /\bpr\S+lud/i.test(text)) return undefined;
  const key = `${TONICS[(place % 24) >> 1]} ${place % 2 ? 'minor' : 'major'}`
    .replace('A-flat minor', 'G-sharp minor')
    .replace('E-flat minor', isFugue || place >= 24 ? 'D-sharp minor' : '$&');
  return {
    work: `The Well-Tempered Clavier ${place < 24 ? 'I' : 'II'}`,
    opus,
    part: partOf(`${isFugue ? 'II. Fugue' : 'I. Prelude'} in ${key}`, true),
  };
}

/** Says each number once: "Prélude No. 3" of "Op. 28 No. 3" is "Prélude, Op. 28 No. 3". */
function withNumberInPlace({ work, opus, part }: Title): Title {
  const [, set, inSet] = /^(Op\. \d+) No\. (\d+)$/.exec(opus) ?? [];
  if (part) {
    if (!set || part.isMovement) return { work, opus, part };
    return { work, opus: set, part: { ...part, number: part.number ?? Number(inSet) } };
  }
  const [numbered = '', number] = /,? No\. (\d+)/.exec(work) ?? [];
  // "Sonata No. 1, Op. 2 No. 1" counts two different things.
  if (!number || IN_MOVEMENTS.test(work)) return { work, opus };
  if (/ No\. (\d+)/.exec(opus)?.[1] === number) return { work: work.replace(numbered, ''), opus };
  if (/^\d+ /.test(work) && /^Op\. \d+$/.test(opus)) {
    return { work: work.replace(numbered, ''), opus: `${opus} No. ${number}` };
  }
  return { work, opus };
}

/** Reads the archive's title and opus, which each typesetter wrote in their own way. */
export function readTitle(title: string, opusField: string): Title {
  let text = spellTitle(title);
  let opus = spellOpus(opusField);
  const [mention = '', mentioned = ''] = CATALOG_NUMBER.exec(text) ?? [];
  if (mention !== text) text = text.replace(mention, '').replace(/^[ ,:-]+/, '');
  if (mentioned.startsWith(opus)) opus = mention === text ? '' : mentioned;
  const [, work = '', part] = WORK_AND_PART.exec(rewrite(text, PARTS).trim()) ?? [];
  return (
    wellTemperedTitle(text, opus) ??
    withNumberInPlace({
      work: work || title,
      opus,
      part: part ? partOf(part, IN_MOVEMENTS.test(work)) : undefined,
    })
  );
}
