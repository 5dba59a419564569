import type { Clock } from '../../runtime/clock';
import type { ListedImport } from '../browse/import-order';
import type { Versions } from '../browse/versions';
import type { ListedPiece } from '../songs/catalog-songs';
import { ListSearch } from './list-search';
import type { Found } from './search-index';
import { searchableImports, searchablePieces } from './searchables';

const SHORTEST_QUERY = 2;

/** In each group the best match comes first. */
export interface SearchResults {
  readonly catalog: readonly string[];
  readonly myMidi: readonly string[];
  /** Some songs have every word as it was typed. Otherwise these are only the closest. */
  readonly isExact: boolean;
  /** Some songs have not been indexed yet, so a better answer may follow. */
  readonly isIndexing: boolean;
}

export interface SearchSources {
  pieces(): readonly ListedPiece[];
  versions(): Versions;
  imports(): readonly ListedImport[];
  exists(songId: string): boolean;
  isOffline(): boolean;
  isDownloaded(songId: string): boolean;
}

/** A piece whose best version is not on the device shows as the version that is. */
function playableFirst(ids: readonly string[], sources: SearchSources): string[] {
  const versions = sources.versions();
  const playable = ids.map((id) => versions.bestThat(id, sources.isDownloaded));
  return playable.filter((id) => id !== undefined).concat(ids.filter((_, at) => !playable[at]));
}

export function createSearch(sources: SearchSources, clock: Clock, onBetterAnswer: () => void) {
  const pieces = new ListSearch(
    sources.pieces,
    (listed) => searchablePieces(listed, sources.versions()),
    clock,
    onBetterAnswer,
  );
  const imports = new ListSearch(sources.imports, searchableImports, clock, onBetterAnswer);

  return (query: string): SearchResults | undefined => {
    const isIndexing = [pieces.prepare(), imports.prepare()].includes(false);
    if ([...query.trim()].length < SHORTEST_QUERY) return undefined;
    const [inCatalog, inMyMidi] = [pieces.find(query), imports.find(query)];
    const missingWords = Math.min(inCatalog.missingWords, inMyMidi.missingWords);
    const isExact = inCatalog.isExact || inMyMidi.isExact;

    function shown(found: Found): readonly string[] {
      // A near miss in one group must not stand above a full match in the other.
      if (found.missingWords > missingWords || found.isExact !== isExact) return [];
      return isIndexing ? found.ids.filter(sources.exists) : found.ids;
    }

    return {
      catalog: sources.isOffline() ? playableFirst(shown(inCatalog), sources) : shown(inCatalog),
      myMidi: shown(inMyMidi),
      isExact,
      isIndexing,
    };
  };
}
