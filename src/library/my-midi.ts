import { sortKey } from '../catalog/order';
import { ascending, groupBy } from '../runtime/grouping';
import type { Settings, Song } from '../storage/records';
import type { Folder } from './library';
import { byName } from './names';
import type { SongChange } from './saved-songs';

type Order = Settings['myMidiOrder'];

export interface ListedImport {
  readonly id: string;
  readonly key: string;
  readonly title: string;
  readonly composer?: string;
  readonly fileName?: string;
  readonly folder: string;
  readonly importedAt: string;
}

function listed({
  id,
  title,
  composer,
  fileName,
  folder = '',
  importedAt = '',
}: Song): ListedImport {
  return { id, key: sortKey(title), title, composer, fileName, folder, importedAt };
}

const byTitle = (a: ListedImport, b: ListedImport): number =>
  a.key === b.key ? ascending(a.id, b.id) : a.key < b.key ? -1 : 1;

function merged(many: readonly ListedImport[], few: readonly ListedImport[]): ListedImport[] {
  const all: ListedImport[] = [];
  let next = 0;
  for (const song of few) {
    while (next < many.length && byTitle(many[next]!, song) < 0) all.push(many[next++]!);
    all.push(song);
  }
  return all.concat(many.slice(next));
}

function cached<Value>(cache: Map<string, Value>, key: string, make: () => Value): Value {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key)!;
}

/** The imported songs in order. A change is merged in, as sorting 10,000 again would stall a phone. */
export class MyMidi {
  /** Not made until it is asked for, as a launch need not show it. */
  private sorted?: readonly ListedImport[];
  private readonly added = new Map<string, ListedImport>();
  private readonly removed = new Set<string>();
  private readonly folders = new Map<string, Folder>();
  private readonly idsWithin = new Map<string, readonly string[]>();

  constructor(private readonly allImports: () => readonly Song[]) {}

  apply({ id, before, after }: SongChange): void {
    if (!this.sorted) return;
    if ((before ?? after)?.source !== 'imported' || before?.title === after?.title) return;
    if (before) this.removed.add(id);
    if (after) this.added.set(id, listed(after));
    else this.added.delete(id);
    this.folders.clear();
    this.idsWithin.clear();
  }

  /** Showing new songs costs as much as the list is long, so a longer one waits for more. */
  hasManyUnlisted(): boolean {
    return this.added.size >= (this.sorted?.length ?? 0) / 4;
  }

  /** By title. */
  listed(): readonly ListedImport[] {
    const { added, removed } = this;
    this.sorted ??= this.allImports().map(listed).sort(byTitle);
    if (removed.size > 0) this.sorted = this.sorted.filter(({ id }) => !removed.has(id));
    if (added.size > 0) this.sorted = merged(this.sorted, [...added.values()].sort(byTitle));
    removed.clear();
    added.clear();
    return this.sorted;
  }

  folder(order: Order, path: string): Folder {
    return cached(this.folders, `${order}/${path}`, () => {
      const prefix = path && `${path}/`;
      const byFolder = groupBy(this.below(path), (song) => song.folder);
      const songIds = this.inOrder(order, byFolder.get(path) ?? []);
      byFolder.delete(path);
      const children = groupBy(byFolder, ([folder]) => folder.slice(prefix.length).split('/')[0]!);
      const folders = Array.from(children, ([name, below]) => ({
        name,
        path: prefix + name,
        songCount: below.reduce((count, [, songs]) => count + songs.length, 0),
      }));
      return { folders: byName(folders), songIds };
    });
  }

  within(order: Order, path: string): readonly string[] {
    return cached(this.idsWithin, `${order}/${path}`, () => this.inOrder(order, this.below(path)));
  }

  private below(path: string): readonly ListedImport[] {
    if (path === '') return this.listed();
    const prefix = `${path}/`;
    return this.listed().filter(({ folder }) => folder === path || folder.startsWith(prefix));
  }

  /** The songs of one import share their date, and stay in the order of their titles. */
  private inOrder(order: Order, songs: readonly ListedImport[]): string[] {
    if (order === 'title') return songs.map(({ id }) => id);
    const byDate = groupBy(songs, (song) => song.importedAt);
    const newestFirst = [...byDate.keys()].sort().reverse();
    return newestFirst.flatMap((date) => byDate.get(date)!.map(({ id }) => id));
  }
}
