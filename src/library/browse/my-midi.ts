import type { Clock } from '../../runtime/clock';
import { inSlices } from '../../runtime/pacer';
import type { SongRecord } from '../../storage/records';
import type { SongChange } from '../songs/saved-songs';
import { isListedAlike } from '../songs/song-edits';
import { FolderTree } from './folder-tree';
import { byTitle, listedImportOf, withNewKeys, type ListedImport } from './import-order';

function merged(many: readonly ListedImport[], few: readonly ListedImport[]): ListedImport[] {
  const all: ListedImport[] = [];
  let next = 0;
  for (const song of few) {
    while (next < many.length && byTitle(many[next]!, song) < 0) all.push(many[next++]!);
    all.push(song);
  }
  return all.concat(many.slice(next));
}

/** The imported songs in order. A change is merged in, as sorting 10,000 again would stall a phone. */
export class MyMidi {
  /** This is not made until it is asked for, as a launch need not show it. */
  private sorted?: readonly ListedImport[];
  private tree?: FolderTree;
  /** What has changed since `sorted` was made. A song that was edited is in both. */
  private readonly added = new Map<string, ListedImport>();
  private readonly removed = new Set<string>();
  private readonly prepared = new Map<SongRecord, ListedImport>();

  constructor(private readonly allImports: () => readonly SongRecord[]) {}

  /** Makes the sort keys in the background. They are two thirds of the work of the first listing. */
  prepare(clock: Clock): Promise<void> {
    return inSlices(clock, this.allImports(), (song) => {
      if (!this.sorted) this.prepared.set(song, listedImportOf(song));
    });
  }

  apply({ id, before, after }: SongChange): void {
    if (!this.sorted || (before ?? after)?.source !== 'imported') return;
    if (isListedAlike(before, after)) return;
    if (before) this.removed.add(id);
    if (after) this.added.set(id, listedImportOf(after));
    else this.added.delete(id);
    this.tree = undefined;
  }

  /**
   * Whether enough new songs are waiting to be worth a redraw. A redraw costs as much as the list
   * is long, so a longer list waits for more of them.
   */
  hasManyUnlisted(): boolean {
    return this.added.size >= (this.sorted?.length ?? 0) / 4;
  }

  /** The songs, by title. */
  listed(): readonly ListedImport[] {
    const { added, removed } = this;
    if (!this.sorted) {
      for (const song of this.allImports())
        added.set(song.id, this.prepared.get(song) ?? listedImportOf(song));
      this.prepared.clear();
    }
    const before = (this.sorted ??= []);
    if (added.size + removed.size === 0) return before;

    const changed = [...added.values(), ...before.filter(({ id }) => removed.has(id))];
    const families = new Set(changed.map(({ family }) => family));
    const related = before.filter(({ id, family }) => families.has(family) && !removed.has(id));
    for (const song of withNewKeys([...related, ...added.values()])) added.set(song.id, song);

    const unchanged = before.filter(({ id }) => !removed.has(id) && !added.has(id));
    this.sorted = merged(unchanged, [...added.values()].sort(byTitle));
    added.clear();
    removed.clear();
    return this.sorted;
  }

  folders(): FolderTree {
    return (this.tree ??= new FolderTree(this.listed()));
  }
}
