import type { ListedPiece } from '../../library/songs/catalog-songs';
import { formatCount, formatNumber } from '../../runtime/counting';
import { useLibrary, useOffline } from '../app-context';

/** How many pieces there are and, while offline, how many of them are downloaded in some version. */
export function usePieceCounts(pieces: readonly ListedPiece[]): string[] {
  const offline = useOffline();
  const downloaded = useLibrary((library) => {
    if (!offline) return undefined;
    const { versions } = library.browse();
    return pieces.filter(({ id }) => versions.bestThat(id, library.isDownloaded)).length;
  });
  const all = formatCount(pieces.length, 'piece');
  return downloaded === undefined ? [all] : [all, `${formatNumber(downloaded)} downloaded`];
}
