import { createHash } from 'node:crypto';
import path from 'node:path';
import { sortKey } from '../../../../src/catalog/order';
import { groupBy } from '../../../../src/runtime/grouping';
import { nameInRows } from '../../details/composers';
import { printTitle, type Title } from '../../title';
import type { CatalogPiece } from '../../write-catalog';
import { correctionOf, PIECE_NAMES, SETS } from './corrections';
import { attributionOf } from './credit';
import { hymnTitle } from './hymns';
import { labelsOf } from './movements';
import { OTHER_SCORINGS } from './other-scorings';
import { composerOf, MUTOPIA_SITE, yearOf } from './piece-list';
import type { ArchivePiece, Movement } from './read-piece';
import { MOST_MOVEMENTS, readTitle } from './read-title';
import { genreOf, isForKeyboard, isTune } from './repertoire';
import { suggestedTempoPctOf } from './tempo';

interface Item {
  readonly piece: ArchivePiece;
  readonly movement: Movement;
  readonly title: Title;
}

/** Gives a title for each of the piece's movements. */
function titlesOf(piece: ArchivePiece): Title[] {
  const { dir, base } = path.posix.parse(piece.folder);
  const correction = correctionOf(piece);
  const title = readTitle(correction?.title ?? piece.title, correction?.opus ?? piece.opus);
  const set = SETS.get(dir);
  const count = piece.movements.length;
  if (count === 1) {
    const part = {
      isMovement: false,
      number: Number(base.match(/\d+/g)?.at(-1)),
      name: title.work,
    };
    if (set) return [{ work: set, opus: title.opus, part }];
    const name = PIECE_NAMES[title.work]?.[title.part?.number ?? 0];
    if (title.part && name) return [{ ...title, part: { ...title.part, name } }];
    if (/koto|shamisen/i.test(piece.for))
      return [{ ...title, work: `${title.work} (Japanese song)` }];
    return [{ ...title, work: hymnTitle(piece.composerCode, title.work) }];
  }
  const given = correction?.movements?.split('; ');
  return labelsOf(piece.movements).map((label, index) => {
    const [, digits, name = label.name] =
      /^(?:(\d+)\. )?(.+)$/.exec(given?.length === count ? given[index]! : '') ?? [];
    const number = Number(digits ?? label.number);
    const section = name ?? `part ${number}`;
    const part = title.part
      ? { ...title.part, name: [title.part.name, section].filter(Boolean).join(', ') }
      : { isMovement: count <= MOST_MOVEMENTS, number, name };
    return { ...title, part };
  });
}

const scoringOf = ({ piece }: Item): string =>
  piece.for
    .toLowerCase()
    .replace(/voice \([satb]+\)/, 'voices')
    .replace(/:.*/, '');
const suitsPiano = (item: Item): number =>
  Number(isForKeyboard(item.piece) || scoringOf(item) === 'voices');

/**
 * Of namesakes, the oldest that suits a piano keeps the plain title. Words in brackets mark another
 * version of the same music, and a bare number marks a different piece with the same name.
 */
function distinctTitles(items: readonly Item[]): Map<Item, string> {
  const titles = new Map<Item, string>();
  for (const namesakes of groupBy(items, (item) => sortKey(printTitle(item.title))).values()) {
    namesakes.sort((a, b) => suitsPiano(b) - suitsPiano(a));
    const byScoring = groupBy(namesakes, (item) =>
      isForKeyboard(item.piece) ? 'keyboard' : scoringOf(item),
    );
    for (const [scoring, versions] of byScoring) {
      versions.forEach((item, index) => {
        const count = `${isTune(item.piece) ? 'version ' : ''}${index + 1}`;
        const notes = [versions[0] !== namesakes[0] && `for ${scoring}`, index > 0 && count];
        const note = notes.filter(Boolean).join(', ');
        titles.set(item, printTitle(item.title) + (note && ` (${note})`));
      });
    }
  }
  return titles;
}

/**
 * The id is made from the piece's number and the file's name, which outlast changes to its title
 * and music.
 */
function catalogIdOf({ piece, movement }: Item): string {
  // A piece that gains a movement goes from `x.mid` to `x-mids.zip`, which holds `x` and `x-1`.
  if (movement.name === piece.midFile.replace(/(-mids)?\.zip$|\.midi?$/i, ''))
    return `mutopia-${piece.number}`;
  const member = /^[\w-]{1,100}$/.test(movement.name)
    ? movement.name.toLowerCase()
    : createHash('sha256').update(movement.name).digest('hex').slice(0, 10);
  return `mutopia-${piece.number}-${member}`;
}

/** Names, files and credits all the pieces of one composer, which must come oldest first. */
export function catalogPiecesOf(pieces: readonly ArchivePiece[]): CatalogPiece[] {
  const items = pieces.flatMap((piece) =>
    titlesOf(piece).map((title, index) => ({ piece, title, movement: piece.movements[index]! })),
  );
  const titles = distinctTitles(items);
  return items.map((item) => {
    const { piece, movement } = item;
    const composer = composerOf(piece);
    const named = {
      catalogId: catalogIdOf(item),
      title: titles.get(item)!,
      composer: correctionOf(piece)?.composer ?? nameInRows(composer.name),
      composerYears: composer.years,
      year: yearOf(piece),
      genre: correctionOf(piece)?.genre ?? genreOf(piece, composer.bornIn, pieces),
      license: piece.license.name,
      attribution: attributionOf(piece, piece.license, movement.change),
      sourceUrl: `${MUTOPIA_SITE}/cgibin/piece-info.cgi?id=${piece.number}`,
      midi: movement.midi,
    };
    if (piece.number in OTHER_SCORINGS) return named;
    return { ...named, suggestedTempoPct: suggestedTempoPctOf(named) };
  });
}
