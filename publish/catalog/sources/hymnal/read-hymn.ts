import type { AbcFile } from '../../abc/abc-file';
import { openingWordsOf } from '../../abc/opening-words';
import { keyOfTune, lengthMs, readTune, type Tune } from '../../abc/tune';
import { songToMidi } from '../../abc/tune-to-midi';
import { versesUnder, WordsDoNotFit, type Verse } from '../../abc/underlay';
import { wordlessVerses } from '../../in-verses';
import type { LeftOut } from '../../source';
import type { CatalogPiece } from '../../write-catalog';
import { corrected, correctionOf } from './corrections';
import { attributionOf, composerOf } from './credit';
import { fitVerse, furtherVersesOf } from './further-verses';
import { fameOf, tagsOf } from './labels';
import { otherTitlesOf, titleOf, tuneNamesOf } from './names';
import type { Syllabify } from './syllabify';
import { inLines } from './verse-lines';

export const HYMNAL_SITE = 'http://openhymnal.org';
export const ID_PREFIX = 'hymnal-';

/** Some of the hymnal's tempos are too quick to sing to, and are slowed to this. */
const MOST_SYLLABLES_PER_SECOND = 1.7;
/** The verses that are printed apart from the music are played only if the hymn stays this short. */
const LONGEST_WHOLE_HYMN_MS = 210_000;

export interface HymnFile {
  /** The name of the file, without its folder and its extension. */
  readonly name: string;
  readonly file: AbcFile;
}

export const idOf = (name: string): string =>
  `${ID_PREFIX}${name.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`.slice(0, 120);

function partNamesOf({ voices }: Tune): string[] {
  if (voices.length === 4) return ['Soprano', 'Alto', 'Tenor', 'Bass'];
  if (voices.length === 2) return ['Right hand', 'Left hand'];
  return voices.map((_, index) => (index === 0 ? 'Melody' : 'Accompaniment'));
}

function singableTempo(tune: Tune, syllableCount: number): number {
  const excess = syllableCount / (lengthMs(tune) / 1000) / MOST_SYLLABLES_PER_SECOND;
  return Math.round(tune.quartersPerMinute / Math.max(1, excess));
}

/** Throws if the notes cannot be read. `leftOut` lists the words that do not fit them. */
export function readHymn(
  { name, file }: HymnFile,
  { syllabify, hasNamesake }: { syllabify: Syllabify; hasNamesake: boolean },
): { piece: CatalogPiece; leftOut: LeftOut[] } {
  const correction = correctionOf(name);
  const written = readTune(corrected(file, correction));
  const leftOut: LeftOut[] = [];
  const leaveOut = (reason: string, detail: string): [] => {
    leftOut.push({ leftOut: `${name}.abc`, reason, detail });
    return [];
  };

  let sung: Verse[][];
  try {
    const metre = (file.field('OHMETRICAL')[0]?.match(/\d+/g) ?? []).map(Number);
    sung = inLines(versesUnder(written.voices[0]!), metre);
  } catch (error) {
    if (!(error instanceof WordsDoNotFit)) throw error;
    sung = leaveOut('published-without-words', error.message);
  }
  const further = (sung.length > 0 ? furtherVersesOf(file) : []).flatMap((words) => {
    const verse = fitVerse(words, sung, syllabify);
    return verse ? [verse] : leaveOut('verse-does-not-fit', `${words.slice(0, 6).join(' ')}…`);
  });
  const verses = [...sung, ...further];

  const { quartersPerMinute = singableTempo(written, sung[0]?.flat().length ?? 0) } = correction;
  const tune = { ...written, quartersPerMinute };
  const played = verses.length * lengthMs(tune) <= LONGEST_WHOLE_HYMN_MS ? verses : sung;
  const count = played.length || wordlessVerses(lengthMs(tune));

  const tuneNames = tuneNamesOf(file);
  const title = titleOf(file);
  const lettersOf = (text: string): string => text.toLowerCase().replace(/\P{L}/gu, '');
  const piece: CatalogPiece = {
    catalogId: idOf(name),
    title: hasNamesake && tuneNames[0] ? `${title} (${tuneNames[0]})` : title,
    ...composerOf(file),
    genre: 'Hymns',
    period: 'hymn',
    key: keyOfTune(tune).name,
    aliases: [...new Set([...tuneNames, ...otherTitlesOf(file), openingWordsOf(sung[0])])].filter(
      (alias) => !lettersOf(title).includes(lettersOf(alias)),
    ),
    tags: tagsOf(name, file),
    fame: fameOf(name),
    license: 'Public Domain',
    attribution: attributionOf(file),
    sourceUrl: HYMNAL_SITE,
    ...songToMidi(tune, { title, partNames: partNamesOf(tune), verses, count }),
  };
  return { piece, leftOut };
}
