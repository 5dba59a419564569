import type { ListedImport } from '../browse/import-order';
import { themesOf } from '../browse/themes';
import type { Versions } from '../browse/versions';
import type { ListedPiece } from '../songs/catalog-songs';
import type { Searchable } from './search-index';
import { ROMAN_NUMERALS } from './search-words';

/** People also ask for the pieces with these tags, genres and stations by these words. */
const OTHER_LABELS = new Map([
  ['christmas', 'carols holiday'],
  ['Hymns', 'church sacred'],
  ['Ragtime', 'rags'],
  ['familiar', 'famous popular'],
  ['quiet', 'calm relaxing'],
]);

/** Each piece once, in its best version, which is found by the names of all its versions. */
export function* searchablePieces(
  pieces: readonly ListedPiece[],
  versions: Versions,
): Iterable<Searchable> {
  const lesser = new Map(
    pieces.filter((piece) => piece.versionOf).map((piece) => [piece.id, piece]),
  );
  for (const piece of versions.best) {
    const all = versions.of(piece.id).map((id) => lesser.get(id) ?? piece);
    const labels = all.flatMap(({ genre, tags = [] }) => [genre, ...tags]).concat(themesOf(piece));
    yield {
      id: piece.id,
      names: all.flatMap(({ title, aliases = [] }) => [...title.split(': '), ...aliases]),
      composers: all.flatMap(({ composer, composerName }) => [composer, composerName]),
      labels: [
        ...labels.flatMap((label) => [label, OTHER_LABELS.get(label)]),
        piece.key && `in ${piece.key}`,
        ROMAN_NUMERALS[(piece.movement ?? 0) - 1],
      ],
      popularity: piece.genre === 'Studies' ? 0 : 1 + (piece.fame ?? 0),
      workId: piece.workId,
    };
  }
}

export function* searchableImports(songs: readonly ListedImport[]): Iterable<Searchable> {
  for (const { id, title, subtitle, fileName, composer, performer, folder } of songs) {
    yield {
      id,
      names: [title, subtitle, fileName],
      composers: [composer],
      labels: [folder, performer],
      popularity: 0,
    };
  }
}
