import path from 'node:path';
import * as v from 'valibot';
import { PERIODS } from '../../../../src/music/performing/period';
import { readAbcFile, type AbcFile } from '../../abc/abc-file';
import { openingWordsOf } from '../../abc/opening-words';
import { keyOfTune, readTune, type Tune } from '../../abc/tune';
import { pieceToMidi, songToMidi } from '../../abc/tune-to-midi';
import { versesUnder, type Verse } from '../../abc/underlay';
import type { Source } from '../../source';
import type { CatalogPiece } from '../../write-catalog';

const ID_PREFIX = 'starter-';

/** In these files each printed line of the melody carries one line of the poem. */
function versesOf({ voices: [melody] }: Tune): Verse[][] {
  return versesUnder(melody!).map((verse) =>
    melody!.lines
      .map(({ starts }) => verse.filter(({ start }) => starts.includes(start)))
      .filter((line) => line.length > 0),
  );
}

/** The README in this folder lists the fields. */
function pieceOf(name: string, file: AbcFile): CatalogPiece {
  const optional = (field: string): string | undefined => file.field(field)[0];
  const required = (field: string): string =>
    v.parse(v.string(`It has no ${field} field.`), optional(field));

  const tune = readTune(file);
  const title = required('T');
  const partNames =
    tune.voices.length === 2 ? ['Right hand', 'Left hand'] : ['Melody', 'Harmony', 'Bass'];
  const verses = versesOf(tune);
  const count = Number(optional('VERSES') ?? verses.length);
  const [, composerName, composerYears] = /^(.+) \((.+)\)$/.exec(optional('COMPOSER') ?? '') ?? [];
  const poet = optional('WORDS');
  return {
    catalogId: `${ID_PREFIX}${name}`,
    title,
    composer: required('C'),
    composerName,
    composerYears,
    genre: required('G'),
    year: optional('YEAR'),
    key: keyOfTune(tune).name,
    period: v.parse(v.picklist(PERIODS), required('PERIOD')),
    fame: Number(required('FAME')),
    tags: optional('TAGS')?.split('; '),
    aliases: [...(optional('ALIASES')?.split('; ') ?? []), openingWordsOf(verses[0])].filter(
      Boolean,
    ),
    license: 'Public Domain',
    attribution: `${poet ? `Words by ${poet}. ` : ''}Written out for Midi Piano Player.`,
    ...(count > 0
      ? songToMidi(tune, { title, partNames, verses, count })
      : { midi: pieceToMidi(tune, { title, partNames }) }),
  };
}

/** Our own arrangements. They are the music of a fresh clone, and are in every built catalog. */
export const arrangements: Source = {
  name: 'arrangements',
  idPrefix: ID_PREFIX,
  home: path.join(__dirname, 'pieces'),
  async read(archive) {
    const pieces: CatalogPiece[] = [];
    for (const file of (await archive.list!()).filter((name) => name.endsWith('.abc'))) {
      const abc = new TextDecoder().decode(await archive.read(file));
      try {
        pieces.push(pieceOf(path.parse(file).name, readAbcFile(abc)));
      } catch (cause) {
        throw new Error(`${file}: ${(cause as Error).message}`, { cause });
      }
    }
    return { pieces, leftOut: [] };
  },
};
