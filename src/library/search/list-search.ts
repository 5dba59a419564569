import type { Clock } from '../../runtime/clock';
import { pacer } from '../../runtime/pacer';
import { NOTHING_FOUND, SearchIndex, type Found, type Searchable } from './search-index';

/**
 * Searches a list that is replaced whenever it changes. It is indexed in slices, and only when
 * someone searches. Until a new index is ready, the one before it answers.
 */
export class ListSearch<Item> {
  private index?: SearchIndex;
  private indexed?: readonly Item[];
  private indexing = false;

  constructor(
    private readonly listed: () => readonly Item[],
    private readonly searchablesOf: (items: readonly Item[]) => Iterable<Searchable>,
    private readonly clock: Clock,
    private readonly onBetterAnswer: () => void,
  ) {}

  /** Starts indexing if need be, and says whether the index is up to date. */
  prepare(): boolean {
    const items = this.listed();
    if (items !== this.indexed && !this.indexing) void this.build(items);
    return items === this.indexed;
  }

  find(query: string): Found {
    return this.index?.find(query) ?? NOTHING_FOUND;
  }

  /** A short list is done within the first slice, and so before this returns. */
  private async build(items: readonly Item[]): Promise<void> {
    const index = new SearchIndex();
    const pace = pacer(this.clock);
    this.index ??= index;
    for (const searchable of this.searchablesOf(items)) {
      index.add(searchable);
      const pause = pace();
      if (!pause) continue;
      this.indexing = true;
      await pause;
    }
    this.index = index;
    this.indexed = items;
    if (!this.indexing) return;
    this.indexing = false;
    this.onBetterAnswer();
  }
}
