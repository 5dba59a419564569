import { createHash } from 'node:crypto';
import path from 'node:path';
import { sortKey } from '../../src/catalog/order';
import { ascending, groupBy } from '../../src/runtime/grouping';
import { COMPOSER_NAMES, CORRECTIONS, SETS } from './corrections';
import { attributionOf } from './credit';
import { hymnTitle } from './hymns';
import { labelsOf } from './movements';
import { MUTOPIA_SITE, type Composer } from './mutopia';
import type { ArchivePiece, Movement } from './read-piece';
import { genreOf } from './repertoire';
import { suggestedTempoPctOf } from './tempo';
import { MOST_MOVEMENTS, printTitle, readTitle, type Title } from './title';
import type { CatalogPiece } from './write-catalog';

interface Item {
  readonly piece: ArchivePiece;
  readonly movement: Movement;
  readonly title: Title;
}

/** One for each of the piece's movements. */
function titlesOf(piece: ArchivePiece): Title[] {
  const { dir, base } = path.posix.parse(piece.folder);
  const correction = CORRECTIONS[`${piece.composer}/${base}`];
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
    return [{ ...title, work: hymnTitle(piece.composer, title.work) }];
  }
  const given = correction?.movements?.split('; ');
  return labelsOf(piece.movements).map((label, index) => {
    const { number } = label;
    const name = given?.length === count ? given[index] : label.name;
    const section = name ? `${number}. ${name}` : `part ${number}`;
    const part = title.part
      ? { ...title.part, name: `${title.part.name} (${section})`.trim() }
      : { isMovement: count <= MOST_MOVEMENTS, number, name };
    return { ...title, part };
  });
}

/** Namesakes are told apart by what they were scored for, or else counted from the oldest. */
function distinctTitles(items: readonly Item[]): Map<Item, string> {
  const titles = new Map<Item, string>();
  const scoringOf = ({ piece }: Item): string =>
    piece.for.toLowerCase().replace(/voice \([satb]+\)/, 'voices');
  for (const namesakes of groupBy(items, (item) => sortKey(printTitle(item.title))).values()) {
    const scorings = groupBy(namesakes, scoringOf);
    for (const [scoring, versions] of scorings) {
      versions.forEach((item, index) => {
        const notes = [scorings.size > 1 && `for ${scoring}`, index > 0 && `version ${index + 1}`];
        const note = notes.filter(Boolean).join(', ');
        titles.set(item, printTitle(item.title) + (note && ` (${note})`));
      });
    }
  }
  return titles;
}

/** The archive has some works as one zip, and others as a piece for each movement. */
function placesInWorks(items: readonly Item[]): Map<Item, { workId: string; movement: number }> {
  const places = new Map<Item, { workId: string; movement: number }>();
  const movements = items.filter((item) => item.title.part?.isMovement);
  for (const work of groupBy(movements, ({ title }) => `${title.work} ${title.opus}`).values()) {
    if (work.length < 2) continue;
    const workId = `mutopia-${work[0]!.piece.number}`;
    const keyOf = ({ title }: Item): string => sortKey(printTitle(title));
    work.sort((a, b) => ascending(keyOf(a), keyOf(b)));
    work.forEach((item, index) => places.set(item, { workId, movement: index + 1 }));
  }
  return places;
}

/** From the piece's number and the file's name, which outlast changes to its title and music. */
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
export function programmeOf(pieces: readonly ArchivePiece[], composer: Composer): CatalogPiece[] {
  const items = pieces.flatMap((piece) =>
    titlesOf(piece).map((title, index) => ({ piece, title, movement: piece.movements[index]! })),
  );
  const titles = distinctTitles(items);
  const places = placesInWorks(items);
  return items.map((item) => {
    const { piece, movement } = item;
    const named = {
      catalogId: catalogIdOf(item),
      title: titles.get(item)!,
      composer: COMPOSER_NAMES.get(piece.composer) ?? composer.name,
      genre: genreOf(piece, composer.bornIn, pieces),
      license: piece.license.name,
      attribution: attributionOf(piece, piece.license, movement.adapted),
      sourceUrl: `${MUTOPIA_SITE}/cgibin/piece-info.cgi?id=${piece.number}`,
      midi: movement.midi,
      ...places.get(item),
    };
    return { ...named, suggestedTempoPct: suggestedTempoPctOf(named) };
  });
}
