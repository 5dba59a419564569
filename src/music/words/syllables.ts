export interface Syllable {
  readonly atMs: number;
  /** It ends with a space where another word follows on its line. */
  readonly text: string;
}

/** Karaoke text begins a line with / and a verse with \, and Yamaha's files begin a page with <. */
const KARAOKE_MARK = /^\s*[/\\<]+|[/\\]+\s*$/;
/** Lyric events end a line with a return or a line feed, which some spell out as \r or \n. */
const LINE_MARK = new RegExp(`[\\r\\n]+|(?:\\\\[rn])+$|${KARAOKE_MARK.source}`);
/** Braces hold the song's details, square brackets a heading or a pronunciation. */
const ANNOTATION = /\{[^{}]*\}|\[[^[\]]*\]|<[^<>]*>/g;
const VERSE_NUMBER = /^\d{1,2}\.\s*(?=\D|$)/;
/** Chinese and Japanese put no spaces between words. */
const UNSPACED_SCRIPT = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]$/;
/** Where fewer events than this have a space at an edge, the file does not write its spaces. */
const LEAST_SHARE_WITH_SPACES = 0.25;
const VOWELS = /[aeiouyà-æè-ïò-öø-ýœаеёиоуыэюя]+/gi;
/** The e of "came", "loves" or "loved" makes no syllable. */
const SILENT_E = /([aeiouy][^aeiouy]+)e[sd]?\W*$/i;
/** Even plain English verse has a word of two syllables in every ten or so. */
const MOST_SHARE_OF_BARE_SYLLABLES = 0.92;
const FEWEST_TO_JUDGE = 20;

export const textOf = (syllables: readonly Pick<Syllable, 'text'>[]): string =>
  syllables.map(({ text }) => text).join('');

export const hasKaraokeMark = ({ text }: Syllable): boolean => /^[/\\](?![/\\])/.test(text);
export const hasLineMark = ({ text }: Syllable): boolean => LINE_MARK.test(text);
/** True of an event with three words or more. */
export const isPhrase = ({ text }: Syllable): boolean => text.trim().split(/\s+/, 3).length > 2;

export const shareOf = <Item>(items: readonly Item[], test: (item: Item) => boolean): number =>
  items.filter(test).length / Math.max(1, items.length);

/** Notation programs write no spaces. There every event is a word unless a hyphen joins it on. */
function writesSpaces(events: readonly Syllable[]): boolean {
  const written = events.filter(({ text }) => text.trim() !== '');
  const spaces = written.filter(({ text }) => /^[ ^]|[ ^][\r\n]*$/.test(text)).length;
  const hyphens = written.filter(({ text }) => text.endsWith('-')).length;
  // The last word of a line needs no space, which matters where the lines are short.
  const lineEnds = spaces > hyphens ? events.filter(hasLineMark).length : 0;
  return (
    spaces + lineEnds >= LEAST_SHARE_WITH_SPACES * written.length || events.some(hasKaraokeMark)
  );
}

/**
 * LilyPond writes one bare syllable to an event, with no spaces, hyphens or line marks, so nothing
 * says where its words end. A file with a whole word in each event is told apart by its longer words.
 */
export function hasWholeWords(events: readonly Syllable[]): boolean {
  const written = events.filter(({ text }) => text.trim() !== '');
  if (written.length < FEWEST_TO_JUDGE) return true;
  if (writesSpaces(events) || events.some(hasLineMark)) return true;
  const isBareSyllable = ({ text }: Syllable): boolean =>
    !text.includes('-') && text.replace(SILENT_E, '$1').match(VOWELS)?.length === 1;
  return shareOf(written, isBareSyllable) < MOST_SHARE_OF_BARE_SYLLABLES;
}

/** Turns lyric or karaoke events into syllables, in the lines that the file marks. */
export function markedLines(events: readonly Syllable[]): Syllable[][] {
  const hasSpaces = writesSpaces(events);
  const isLine = hasSpaces ? isPhrase : ({ text }: Syllable) => /\S \S/.test(text);
  const isByLine = !events.some(hasLineMark) && shareOf(events, isLine) >= 0.5;
  const lines: { atMs: number; text: string }[][] = [];
  let line: (typeof lines)[number] | undefined;
  let ending: 'hyphen' | 'space' | 'open' = 'open';

  function add(atMs: number, written: string): void {
    // An underscore or a lone hyphen means that the last syllable is held over this note.
    const spaced = written.replace(/_+(?=\s*$)/, '').replace(/[\0- \s^_~]+/g, ' ');
    const bare = spaced.replace(/^[ -]+/, '').replace(/ ?-* ?$/, '');
    const text = line ? bare : bare.replace(VERSE_NUMBER, '');
    if (text === '') {
      if (spaced.endsWith(' ') && ending === 'open') ending = 'space';
      return;
    }
    const isJoined = ending === 'hyphen' || spaced.startsWith('-');
    if (!line) lines.push((line = []));
    else if (!isJoined && (ending === 'space' || spaced.startsWith(' '))) {
      line[line.length - 1]!.text += ' ';
    }
    line.push({ atMs, text });
    const endsWord = hasSpaces ? spaced.endsWith(' ') : !UNSPACED_SCRIPT.test(text);
    ending = /- ?$/.test(spaced) ? 'hyphen' : endsWord ? 'space' : 'open';
  }

  for (const { atMs, text } of events) {
    const pieces = text.replace(ANNOTATION, '').split(LINE_MARK);
    pieces.forEach((piece, index) => {
      if (index > 0 || isByLine) line = undefined;
      add(atMs, piece);
    });
  }
  return lines;
}
