import type { LimitFunction } from 'p-limit';
import { Failure, type FailureReason } from '../../runtime/failure';
import type { Pace } from '../../runtime/pacer';
import { IMPORTS_FOLDER } from '../../storage/file-store';
import type { SongRecord } from '../../storage/records';
import { writeFailure } from '../../storage/write-failure';
import { pendingImportOf, unhashedOf, type PendingImport } from '../import/pending-import';
import type { Undo } from '../library';
import type { ListContext } from '../lists/list-context';
import { checkedName, composerName, songTitle } from '../names';
import type { Deletes } from './deletes';
import { movedPath } from './folder-path';
import { withEdit, type SongEdit } from './song-edits';
import { unpaired, verifiedBytes, type SongFiles } from './song-files';
import { timestamp } from '../timestamp';

interface Move {
  /** The records of the songs that it moved, as they were, by id. */
  readonly before: Map<string, SongRecord>;
  next?: Move;
}

/** The commands that change imported songs, ordered so that stopping at any write loses nothing. */
export class ImportedSongs {
  private lastMove: Move = { before: new Map() };

  constructor(
    private readonly context: SongFiles & ListContext & { readonly inFilesTurn: LimitFunction },
    private readonly deletes: Deletes,
  ) {}

  async read(songId: string): Promise<Uint8Array> {
    const song = this.existing(songId);
    const bytes = await verifiedBytes(this.context, song);
    // Reading takes no lock, so the song may have been deleted meanwhile, and even imported again.
    if (!bytes && this.context.saved.get(songId) !== song) return this.read(songId);
    this.context.songs.setStatus([songId], bytes ? undefined : { problem: 'file-missing' });
    if (!bytes) throw new Failure('file-missing');
    return bytes;
  }

  /**
   * Stores files that all differ, and mends any song among them whose file was gone. Returns, by
   * song id, why some were not stored.
   */
  add(pending: readonly PendingImport[]): Promise<Map<string, FailureReason>> {
    const { database, files, saved, songs } = this.context;
    return this.context.inFilesTurn(async () => {
      const refusals = new Map<string, FailureReason>();
      const accepted = () => pending.filter(({ song }) => !refusals.has(song.id));
      const newSongs = () => accepted().flatMap(({ song }) => (saved.get(song.id) ? [] : [song]));
      const refuse = (song: SongRecord, error: unknown) =>
        refusals.set(song.id, writeFailure(error).reason);

      try {
        const expected = newSongs();
        if (expected.length > 0) await database.arrivals.put([{ id: 'arrivals', songs: expected }]);
      } catch (error) {
        for (const song of newSongs()) refuse(song, error);
      }
      await Promise.all(
        accepted().map((each) => this.storeFile(each).catch((error) => refuse(each.song, error))),
      );
      try {
        await this.deletes.endFor(newSongs());
        await saved.add(newSongs());
      } catch (error) {
        const unsaved = newSongs();
        for (const song of unsaved) refuse(song, error);
        const strays = unsaved.filter(({ id }) => !saved.evenIfHidden(id));
        await Promise.allSettled(strays.map((song) => files.remove(song.fileUri!)));
      }
      songs.setStatus(
        accepted().map(({ song }) => song.id),
        undefined,
      );
      return refusals;
    });
  }

  /** Gives a record to songs that a backup lists but whose files did not come with it, and returns them. */
  addWithoutFiles(listed: readonly SongRecord[]): Promise<SongRecord[]> {
    const { saved, songs } = this.context;
    return this.context.inFilesTurn(async () => {
      const absent = listed.filter(({ id }) => !saved.evenIfHidden(id));
      songs.setStatus(
        absent.map(({ id }) => id),
        { problem: 'file-missing' },
      );
      await saved.add(absent);
      return absent;
    });
  }

  edit(songId: string, { title, composer }: Pick<SongEdit, 'title' | 'composer'>): Promise<void> {
    return this.context.saved.update([songId], () =>
      withEdit(this.existing(songId), {
        title: title === undefined ? undefined : checkedName(songTitle, title),
        composer: composer && checkedName(composerName, composer),
      }),
    );
  }

  /** Catalog pieces are passed over. */
  async move(songIds: readonly string[], to: string, from?: string): Promise<Undo> {
    const move: Move = { before: new Map() };
    this.lastMove = this.lastMove.next = move;
    await this.refile(songIds, (song) => {
      const moved = withEdit(song, { folder: movedPath(song.folder ?? '', to, from) });
      if (moved !== song) move.before.set(song.id, song);
      return moved;
    });
    return () =>
      this.refile([...move.before.keys()], (song) => {
        const before = move.before.get(song.id);
        if (!before) return song;
        // The Undo of a later move would otherwise take the song to where this one had put it.
        for (let later = move.next; later; later = later.next) later.before.delete(song.id);
        return withEdit(song, { folder: before.folder ?? '' });
      });
  }

  private refile(
    songIds: readonly string[],
    edit: (song: SongRecord) => SongRecord,
  ): Promise<void> {
    const { jobs, saved } = this.context;
    return jobs.run('moving', saved.byPage(songIds), (ids) =>
      saved.update(ids, (song) => (song?.source === 'imported' ? edit(song) : song)),
    );
  }

  /** Marks the songs whose files are gone, and takes back in the files that have no song. */
  recover(pace: Pace): Promise<void> {
    const { database, files, saved, songs } = this.context;
    return this.context.inFilesTurn(async () => {
      const known = saved.all('imported').concat(saved.allHidden());
      const { strayPaths, filelessIds } = await unpaired(files, IMPORTS_FOLDER, known);
      songs.setStatus(filelessIds, { problem: 'file-missing' });
      if (strayPaths.size === 0) return;

      const expected = (await database.arrivals.get('arrivals'))?.songs ?? [];
      const found = expected.filter((song) => strayPaths.delete(song.fileUri!));
      const importedAt = timestamp();
      for (const path of strayPaths) {
        // A file that cannot be read stays where it is, for a later launch or version to try.
        const song = await this.songAt(path, importedAt, pace).catch(() => undefined);
        if (song) found.push(song);
        await pace();
      }
      await saved.add(found);
    });
  }

  /** Resolves when no command is under way. */
  settled(): Promise<void> {
    return this.context.inFilesTurn(() => this.context.inTurn(() => undefined));
  }

  private existing(songId: string): SongRecord {
    const song = this.context.saved.get(songId);
    if (song?.source !== 'imported') throw new Failure('no-longer-there');
    return song;
  }

  private async storeFile({ song, bytes }: PendingImport): Promise<void> {
    const { files, saved } = this.context;
    const known = saved.evenIfHidden(song.id);
    const isWhole = known && (await verifiedBytes(this.context, known).catch(() => undefined));
    if (!isWhole) await files.write((known ?? song).fileUri!, bytes);
    else if (saved.get(song.id)) throw new Failure('already-imported');
  }

  private async songAt(path: string, importedAt: string, pace: Pace): Promise<SongRecord> {
    const bytes = (await this.context.files.read(path))!;
    const file = { name: 'Recovered song.mid', sizeBytes: bytes.length, read: async () => bytes };
    const { song } = await pendingImportOf(
      await unhashedOf(file, importedAt, pace),
      this.context.sha256,
    );
    return { ...song, fileUri: path };
  }
}
