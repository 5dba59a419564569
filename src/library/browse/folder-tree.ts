import { ascending, groupBy } from '../../runtime/grouping';
import type { Settings } from '../../storage/records';
import type { Folder } from '../library';
import { byName } from '../names';
import { childOf } from '../songs/folder-path';
import type { ListedImport } from './import-order';

type Order = Settings['myMidiOrder'];

/** Recently Added shows whole imports, and stops after the one that brings it to this many songs. */
const RECENT_SONGS = 100;

interface Node {
  readonly name: string;
  readonly path: string;
  readonly children: Map<string, Node>;
  /** The folder's own songs, by title. */
  songs: readonly ListedImport[];
  /** These two count the folders below it too. */
  songCount: number;
  newestAt: string;
  readonly level: { [order in Order]?: Folder };
  readonly within: { [order in Order]?: readonly string[] };
}

const emptyNode = (name: string, path: string): Node => ({
  name,
  path,
  children: new Map(),
  songs: [],
  songCount: 0,
  newestAt: '',
  level: {},
  within: {},
});

const NO_FOLDER = emptyNode('', '');

/** The songs of one import share their date, and stay in the order given. */
function importsNewestFirst(songs: readonly ListedImport[]): ListedImport[][] {
  const byDate = groupBy(songs, (song) => song.importedAt);
  return [...byDate.keys()]
    .sort()
    .reverse()
    .map((date) => byDate.get(date)!);
}

/** By title the folders come first. By date each folder stands where its newest song would. */
function levelOf(node: Node, order: Order): Folder {
  const children = byName(node.children.values());
  const songs = order === 'title' ? node.songs : importsNewestFirst(node.songs).flat();
  if (order === 'date-added') children.sort((a, b) => ascending(b.newestAt, a.newestAt));
  let before = 0;
  const folders = children.map(({ name, path, songCount, newestAt }) => {
    while (order === 'date-added' && (songs[before]?.importedAt ?? '') > newestAt) before++;
    return { name, path, songCount, before };
  });
  return { folders, songIds: songs.map(({ id }) => id) };
}

/** My MIDI's folders as they are at one moment. Each answer is worked out once. */
export class FolderTree {
  private readonly top = emptyNode('', '');
  private recent?: readonly string[];

  constructor(private readonly byTitle: readonly ListedImport[]) {
    for (const [path, songs] of groupBy(byTitle, (song) => song.folder)) {
      const newestAt = songs.reduce(
        (at, { importedAt }) => (importedAt > at ? importedAt : at),
        '',
      );
      const count = (node: Node): Node => {
        node.songCount += songs.length;
        if (newestAt > node.newestAt) node.newestAt = newestAt;
        return node;
      };
      let node = count(this.top);
      for (const name of path ? path.split('/') : []) {
        const child = node.children.get(name) ?? emptyNode(name, childOf(node.path, name));
        node.children.set(name, child);
        node = count(child);
      }
      node.songs = songs;
    }
  }

  folder(order: Order, path: string): Folder {
    return this.level(this.nodeAt(path), order);
  }

  /** In the order of the list, with each folder's songs in the place of its row. */
  within(order: Order, path: string): readonly string[] {
    const found: string[] = [];
    const visit = (node: Node): string[] => {
      const { folders, songIds } = this.level(node, order);
      let next = 0;
      for (const { name, before } of folders) {
        while (next < before) found.push(songIds[next++]!);
        visit(node.children.get(name)!);
      }
      while (next < songIds.length) found.push(songIds[next++]!);
      return found;
    };
    const node = this.nodeAt(path);
    return (node.within[order] ??= visit(node));
  }

  recentlyAdded(): readonly string[] {
    if (this.recent) return this.recent;
    const byId = new Map(this.byTitle.map((song) => [song.id, song]));
    let recent: string[] = [];
    for (const songs of importsNewestFirst(this.within('title', '').map((id) => byId.get(id)!))) {
      if (recent.length >= RECENT_SONGS) break;
      recent = recent.concat(songs.map(({ id }) => id));
    }
    return (this.recent = recent);
  }

  private level(node: Node, order: Order): Folder {
    return (node.level[order] ??= levelOf(node, order));
  }

  private nodeAt(path: string): Node {
    const names = path ? path.split('/') : [];
    return names.reduce((node, name) => node.children.get(name) ?? NO_FOLDER, this.top);
  }
}
