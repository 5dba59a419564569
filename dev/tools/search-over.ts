import { Versions } from '../../src/library/browse/versions';
import { createSearch } from '../../src/library/search/search';
import type { ListedPiece } from '../../src/library/songs/catalog-songs';
import { ManualClock } from '../simulation/manual-clock';

/** The app's search over a catalog. The clock stands still, so the index is built in one go. */
export function searchOver(pieces: readonly ListedPiece[]): (query: string) => ListedPiece[] {
  const byId = new Map(pieces.map((piece) => [piece.id, piece]));
  const sources = {
    pieces: () => pieces,
    versions: () => new Versions(pieces),
    imports: () => [],
    exists: (id: string) => byId.has(id),
    isOffline: () => false,
    isDownloaded: () => false,
  };
  const search = createSearch(sources, new ManualClock(), () => undefined);
  return (query) => (search(query)?.catalog ?? []).map((id) => byId.get(id)!);
}
