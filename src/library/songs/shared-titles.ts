import { ascending, groupBy } from '../../runtime/grouping';
import type { SongRecord } from '../../storage/records';
import type { SavedSongs, SongChange } from './saved-songs';
import { isListedAlike } from './song-edits';

interface Group {
  readonly ids: Set<string>;
  /** The distinct titles by song id. They are worked out when one of them is first shown. */
  titles?: ReadonlyMap<string, string>;
}

const groupKeyOf = ({ folder = '', title }: SongRecord) => `${folder}\n${title}`;

/** Adds to each title the name of its movement or else of its file, and failing both a number. */
function distinctTitles(songs: SongRecord[]): Map<string, string> {
  if (songs.length === 1) return new Map();
  const bySubtitle = groupBy(songs, (song) => song.subtitle);
  const longerTitle = ({ title, subtitle, fileName = title }: SongRecord): string => {
    const detail = subtitle && bySubtitle.get(subtitle)!.length === 1 ? subtitle : fileName;
    return detail.startsWith(title) ? detail : `${title} – ${detail}`;
  };
  const titles = new Map<string, string>();
  for (const alike of groupBy(songs, longerTitle).values()) {
    alike.sort((a, b) => ascending(a.importedAt!, b.importedAt!) || ascending(a.id, b.id));
    alike.forEach((song, at) =>
      titles.set(song.id, longerTitle(song) + (at ? ` – version ${at + 1}` : '')),
    );
  }
  return titles;
}

/**
 * Tells apart the imports of one folder that have the same title, as the movements of a work often
 * do. Nothing is stored, so it does not matter when or in what order they were imported.
 */
export class SharedTitles {
  private groups?: Map<string, Group>;

  constructor(
    private readonly saved: SavedSongs,
    private readonly onRetitled: (songId: string) => void,
  ) {}

  /** Returns undefined if the song's own title is enough. */
  titleFor(song: SongRecord): string | undefined {
    if (!this.groups) {
      this.groups = new Map();
      for (const each of this.saved.all('imported')) this.changing(each).add(each.id);
    }
    const group = this.groups.get(groupKeyOf(song))!;
    group.titles ??= distinctTitles(this.saved.importsAmong([...group.ids]));
    return group.titles.get(song.id);
  }

  apply({ id, before, after }: SongChange): void {
    if (!this.groups || (before ?? after)?.source !== 'imported') return;
    if (isListedAlike(before, after)) return;
    if (before) {
      const ids = this.changing(before);
      ids.delete(id);
      if (ids.size === 0) this.groups.delete(groupKeyOf(before));
    }
    if (after) this.changing(after).add(id);
  }

  /** The ids in the song's group, whose titles will have to be worked out again. */
  private changing(song: SongRecord): Set<string> {
    const key = groupKeyOf(song);
    const group = this.groups!.get(key) ?? { ids: new Set() };
    this.groups!.set(key, group);
    if (group.titles) group.ids.forEach(this.onRetitled);
    group.titles = undefined;
    return group.ids;
  }
}
