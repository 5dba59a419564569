import type { Clock } from '../runtime/clock';
import { inSlices } from '../runtime/pacer';
import { SearchIndex } from './search-index';

interface Searchable {
  readonly id: string;
  readonly title: string;
  readonly composer?: string;
  readonly fileName?: string;
  readonly folder?: string;
}

/**
 * Searches a list that is replaced whenever it changes. It is indexed in slices and only when
 * someone searches; until a new index is ready, the one before answers.
 */
export class Search {
  private index?: SearchIndex;
  private indexed?: readonly Searchable[];
  private indexing = false;

  constructor(
    private readonly listed: () => readonly Searchable[],
    private readonly clock: Clock,
    private readonly onBetterAnswer: () => void,
  ) {}

  /** Starts indexing if need be, and says whether the index is up to date. */
  prepare(): boolean {
    const songs = this.listed();
    if (songs !== this.indexed && !this.indexing) this.build(songs);
    return songs === this.indexed;
  }

  find(query: string): string[] {
    return this.index?.find(query) ?? [];
  }

  private build(songs: readonly Searchable[]): void {
    const index = new SearchIndex();
    let left = songs.length;
    const built = inSlices(this.clock, songs, ({ id, title, composer, fileName, folder }) => {
      index.add(id, title, composer, fileName, folder);
      left--;
    });
    const finish = (): void => {
      this.index = index;
      this.indexed = songs;
      this.indexing = false;
    };
    // A short list is done within the first slice.
    if (left === 0) return finish();
    this.index ??= index;
    this.indexing = true;
    void built.then(finish).then(this.onBetterAnswer);
  }
}
