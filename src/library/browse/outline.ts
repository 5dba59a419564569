import { groupBy } from '../../runtime/grouping';
import type { ListedPiece } from '../songs/catalog-songs';
import type { CatalogBrowser } from './catalog-browser';
import { bestKnown } from './fame';
import type { Work } from './works';

/** A heading in a list. `before` is the index of the song that follows it. */
export type Heading = { readonly before: number } & (
  | { readonly kind: 'on-device' }
  | { readonly kind: 'composer'; readonly composer: string }
  | { readonly kind: 'work'; readonly work: Work }
);

/** The rows of a genre's or a composer's page. */
export interface Outline {
  /** Each piece once. */
  readonly songIds: readonly string[];
  readonly headings: readonly Heading[];
  /** The songs that stand under the title of their work. */
  readonly movementIds: ReadonlySet<string>;
  /** A few of the songs, to be shown again at the head of a long list. */
  readonly bestKnownIds: readonly string[];
}

const BEST_KNOWN_COUNT = 5;
/** A list up to this long can be read at a glance, and a selection from it would only repeat it. */
const SHORT_LIST = 12;

/**
 * Lists `pieces` by composer and then title, with the movements of a work together under its title.
 * `isDownloaded` is given while offline. What can be played then comes first, in whichever version
 * is on the device.
 */
export function outlineOf(
  pieces: readonly ListedPiece[],
  browser: CatalogBrowser,
  isDownloaded?: (songId: string) => boolean,
): Outline {
  const songIds: string[] = [];
  const headings: Heading[] = [];
  const movementIds = new Set<string>();
  const others = pieces.filter(({ id }) => {
    const onDevice = isDownloaded && browser.versions.bestThat(id, isDownloaded);
    if (onDevice) songIds.push(onDevice);
    return !onDevice;
  });
  if (songIds.length > 0) headings.push({ kind: 'on-device', before: 0 });

  groupBy(others, (piece) => piece.composer).forEach((byComposer, composer) => {
    headings.push({ kind: 'composer', composer, before: songIds.length });
    groupBy(byComposer, (piece) => browser.workOf(piece) ?? piece.id).forEach((some, work) => {
      if (typeof work === 'string') return void songIds.push(work);
      headings.push({ kind: 'work', work, before: songIds.length });
      const listed = new Set(some.map(({ id }) => id));
      for (const id of work.songIds.filter((each) => listed.has(each))) {
        songIds.push(id);
        movementIds.add(id);
      }
    });
  });

  const hasHead = !isDownloaded && pieces.length > SHORT_LIST;
  const bestKnownIds = hasHead ? bestKnown(pieces, BEST_KNOWN_COUNT).map(({ id }) => id) : [];
  return { songIds, headings, movementIds, bestKnownIds };
}
