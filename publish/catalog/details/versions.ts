import { plainText } from '../../../src/catalog/order';
import { ascending, groupBy } from '../../../src/runtime/grouping';
import { splitTitle } from '../title';
import type { CatalogPiece } from '../write-catalog';
import { isSong, joined } from './facts';
import { LESSER_VERSIONS } from './tables/lesser-versions';

/** The place of a piece's source in the list of sources. A lower rank has the better versions. */
export type RankOf = (piece: CatalogPiece) => number;

const OPUS = /\b(?:Op\.|BWV(?: Anh\.)?|HWV|WoO|[KDLS]\.) \d+[a-z]?(?: No\. \d+)?/;
const ADDED_NOTE = / \(other version(?: \d+)?\)$/;

/** A bare number in brackets stays, because it marks a different piece with the same name. */
const withoutBrackets = (title: string): string => title.replace(/( \((?!\d+\))[^()]*\))+$/, '');

/** It is equal for two sources' titles of the same music, though they may word them differently. */
function musicOf(piece: CatalogPiece): string {
  const title = withoutBrackets(piece.title);
  if (isSong(piece)) return plainText(title);
  const { whole, part } = splitTitle(title);
  const opus = OPUS.exec(whole)?.[0];
  const place = part && (part.number ? `No. ${part.number}` : part.name);
  return plainText(`${piece.composer} ${opus ? `${opus} ${place ?? ''}` : title}`);
}

/** For each lesser version, a better one, which need not be the best. */
function betterVersions(pieces: readonly CatalogPiece[], rankOf: RankOf) {
  const better = new Map<CatalogPiece, CatalogPiece>();
  const byId = new Map(pieces.map((piece) => [piece.catalogId, piece]));
  for (const [lesserId, betterIds] of Object.entries(LESSER_VERSIONS)) {
    const [lesser, found] = [byId.get(lesserId), betterIds.find((id) => byId.has(id))];
    if (lesser && found) better.set(lesser, byId.get(found)!);
  }
  // Versions that were published together share one fame, so their earlier order must decide first.
  const byMerit = (a: CatalogPiece, b: CatalogPiece): number =>
    rankOf(a) - rankOf(b) ||
    Number(!b.versionOf) - Number(!a.versionOf) ||
    b.fame! - a.fame! ||
    ascending(a.title, b.title);
  const unlisted = pieces.filter((piece) => !better.has(piece)).sort(byMerit);
  for (const versions of groupBy(unlisted, musicOf).values()) {
    for (const piece of versions) {
      // One source may give several different pieces under one opus, such as a theme's variations.
      const isSame = (other: CatalogPiece): boolean =>
        rankOf(other) !== rankOf(piece) ||
        plainText(withoutBrackets(other.title)) === plainText(withoutBrackets(piece.title));
      const first = versions.find(isSame)!;
      if (first !== piece) better.set(piece, first);
    }
  }
  return better;
}

/** Whatever is known of one version holds for them all, and a song is found under any of its names. */
function sharedFacts(versions: readonly CatalogPiece[]) {
  const songTitles = versions.filter(isSong).map(({ title }) => withoutBrackets(title));
  const otherTitles = joined([withoutBrackets(versions[0]!.title)], songTitles)!.slice(1);
  return {
    fame: Math.max(...versions.map(({ fame }) => fame!)),
    aliases: joined(...versions.map(({ aliases }) => aliases), otherTitles),
    tags: joined(...versions.map(({ tags }) => tags)),
  };
}

/** Sets `versionOf` on every version of a piece but the best, and makes their titles differ. */
export function withVersions(given: readonly CatalogPiece[], rankOf: RankOf): CatalogPiece[] {
  const pieces = given.map((piece) => ({ ...piece, title: piece.title.replace(ADDED_NOTE, '') }));
  const better = betterVersions(pieces, rankOf);
  const bestOf = (piece: CatalogPiece): CatalogPiece =>
    better.has(piece) ? bestOf(better.get(piece)!) : piece;

  return [...groupBy(pieces, bestOf)].flatMap(([best, group]) => {
    const lesser = group.filter((piece) => piece !== best);
    const versions = [best, ...lesser.sort((a, b) => ascending(a.catalogId, b.catalogId))];
    const shared = sharedFacts(versions);
    const titles = versions.map(({ title }) => plainText(title));
    return versions.map((piece, index) => {
      const namesakes = titles.slice(0, index).filter((title) => title === titles[index]).length;
      const note = ` (other version${namesakes > 1 ? ` ${namesakes}` : ''})`;
      const title = piece.title + (namesakes > 0 ? note : '');
      return { ...piece, ...shared, title, versionOf: index > 0 ? best.catalogId : undefined };
    });
  });
}
