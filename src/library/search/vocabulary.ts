import { isNumber, synonymsOf } from './search-words';
import { errorsBetween, errorsForgivenIn, lettersOf, soundOf, type Errors } from './spelling';

/** One word, with its synonyms, and where it occurs. */
export interface WordEntry {
  readonly word: string;
  /** The numbers of the songs that have it, in rising order. */
  readonly songs: number[];
  /** The songs among them that have it in their composer's name. */
  readonly composerOf: number[];
}

interface Spelling {
  readonly sound: string;
  readonly letters: number;
  readonly entry: WordEntry;
}

/** Whether at most `most` bits are set. */
function hasFewBits(bits: number, most: number): boolean {
  for (let left = most; left > 0; left--) bits &= bits - 1;
  return bits === 0;
}

/** Every distinct word of the songs, to be found whole, by a part or by a misspelling. */
export class Vocabulary {
  private readonly entries = new Map<string, WordEntry>();
  private readonly entriesByEnd = new Map<number, WordEntry>();
  private readonly spellingsByInitial = new Map<string, Spelling[]>();
  /** Each word between two line breaks, where the engine's own `indexOf` can do the scanning. */
  private joined?: string;
  private joinedLength = 0;

  get(word: string): WordEntry | undefined {
    return this.entries.get(word);
  }

  getOrAdd(word: string): WordEntry {
    const known = this.entries.get(word);
    if (known) return known;
    const synonyms = synonymsOf(word);
    const entry = { word: synonyms[0]!, songs: [], composerOf: [] };
    this.joined = undefined;
    for (const synonym of synonyms) {
      this.entries.set(synonym, entry);
      this.joinedLength += synonym.length + 1;
      this.entriesByEnd.set(this.joinedLength, entry);
      if (isNumber(synonym)) continue;
      const sound = soundOf(synonym);
      const spellings = this.spellingsByInitial.get(sound[0]!) ?? [];
      spellings.push({ sound, letters: lettersOf(sound), entry });
      this.spellingsByInitial.set(sound[0]!, spellings);
    }
    return entry;
  }

  /** The words that start with `fragment`, and those that have it further in. */
  containing(fragment: string): { atStart: WordEntry[]; inside: WordEntry[] } {
    const joined = (this.joined ??= `\n${[...this.entries.keys()].join('\n')}\n`);
    const found = { atStart: [] as WordEntry[], inside: [] as WordEntry[] };
    for (let at = joined.indexOf(fragment); at >= 0; at = joined.indexOf(fragment, at)) {
      const isStart = joined[at] === '\n' || joined[at - 1] === '\n';
      at = joined.indexOf('\n', at + 1);
      (isStart ? found.atStart : found.inside).push(this.entriesByEnd.get(at)!);
    }
    return found;
  }

  startingWith(start: string): WordEntry[] {
    return this.containing(`\n${start}`).atStart;
  }

  /** The words that `typed` may be a misspelling of, or of the start of. */
  resembling(typed: string): (Errors & { readonly entry: WordEntry })[] {
    const sound = soundOf(typed);
    const most = errorsForgivenIn(sound.length);
    const found: (Errors & { entry: WordEntry })[] = [];
    if (most === 0) return found;
    const typedLetters = lettersOf(sound);
    for (const spelling of this.spellingsByInitial.get(sound[0]!) ?? []) {
      if (!hasFewBits(typedLetters & ~spelling.letters, most)) continue;
      const errors = errorsBetween(sound, spelling.sound, most);
      if (errors) found.push({ ...errors, entry: spelling.entry });
    }
    // An error at the very start is forgiven only where the rest is right, which is quick to find.
    for (const entry of most > 1 ? this.containing(typed.slice(2)).inside : []) {
      const errors = errorsBetween(typed, entry.word, 1);
      if (errors) found.push({ ...errors, entry });
    }
    return found;
  }
}
