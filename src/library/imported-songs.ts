import pLimit from 'p-limit';
import { Failure, type FailureReason } from '../runtime/failure';
import type { Pace } from '../runtime/pacer';
import { IMPORTS_FOLDER } from '../storage/file-store';
import type { Song } from '../storage/records';
import { writeFailure } from '../storage/write-failure';
import { arrivalOf, unhashedOf, type Arrival } from './arrival';
import type { ListContext, SongList } from './list-context';
import { checkedName, songTitle } from './names';
import { unpaired, verifiedBytes, type SongFiles } from './song-files';
import { timestamp } from './timestamp';

/** The commands that change imported songs, ordered so that stopping at any write loses nothing. */
export class ImportedSongs {
  /** Held while the files and the records may disagree. Taken before the lists' turn, never after. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly context: SongFiles & ListContext,
    private readonly lists: readonly SongList[],
  ) {}

  async read(songId: string): Promise<Uint8Array> {
    const song = this.existing(songId);
    const bytes = await verifiedBytes(this.context, song);
    // Playing takes no turn, so the song may have been deleted meanwhile, and even imported again.
    if (!bytes && this.context.saved.get(songId) !== song) return this.read(songId);
    this.context.songs.setStatus([songId], bytes ? undefined : { problem: 'file-missing' });
    if (!bytes) throw new Failure('file-missing');
    return bytes;
  }

  /**
   * Stores files that all differ, and mends any song among them whose file was gone. Returns, by
   * song id, why some were not stored.
   */
  add(arrivals: readonly Arrival[]): Promise<Map<string, FailureReason>> {
    const { database, files, saved, songs } = this.context;
    return this.inTurn(async () => {
      const refusals = new Map<string, FailureReason>();
      const accepted = () => arrivals.filter(({ song }) => !refusals.has(song.id));
      const newSongs = () => accepted().flatMap(({ song }) => (saved.get(song.id) ? [] : [song]));
      const refuse = (song: Song, error: unknown) =>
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
        await saved.add(newSongs());
      } catch (error) {
        const unsaved = newSongs();
        for (const song of unsaved) refuse(song, error);
        await Promise.allSettled(unsaved.map((song) => files.remove(song.fileUri!)));
      }
      songs.setStatus(
        accepted().map(({ song }) => song.id),
        undefined,
      );
      return refusals;
    });
  }

  /** Gives a record to songs that a backup lists but whose files did not come with it. */
  addWithoutFiles(listed: readonly Song[]): Promise<void> {
    const { saved, songs } = this.context;
    return this.inTurn(async () => {
      const absent = listed.filter(({ id }) => !saved.get(id));
      songs.setStatus(
        absent.map(({ id }) => id),
        { problem: 'file-missing' },
      );
      await saved.add(absent);
    });
  }

  rename(songId: string, title: string): Promise<void> {
    return this.context.saved.update([songId], () => ({
      ...this.existing(songId),
      title: checkedName(songTitle, title),
    }));
  }

  delete(songId: string): Promise<void> {
    const { saved, inTurn: inListsTurn } = this.context;
    return this.inTurn(() =>
      inListsTurn(async () => {
        const song = saved.get(songId);
        if (song?.source !== 'imported') return;
        await this.beginDelete(song);
        await this.finishDelete(song);
      }),
    );
  }

  /** For the launch, before anything else can happen. */
  async finishCutOffDeletes(): Promise<void> {
    for (const song of this.context.saved.beingDeleted()) await this.finishDelete(song);
  }

  /** Marks the songs whose files are gone, and takes back in the files that have no song. */
  recover(pace: Pace): Promise<void> {
    const { database, files, saved, songs } = this.context;
    return this.inTurn(async () => {
      const known = saved.all('imported').concat(saved.beingDeleted());
      const { strayPaths, filelessIds } = await unpaired(files, IMPORTS_FOLDER, known);
      songs.setStatus(filelessIds, { problem: 'file-missing' });
      if (strayPaths.size === 0) return;

      const expected = (await database.arrivals.get('arrivals'))?.songs ?? [];
      const found = expected.filter((song) => strayPaths.delete(song.fileUri!));
      const importedAt = timestamp();
      for (const path of strayPaths) {
        // One that cannot be read stays where it is, for a later launch or version to try.
        const song = await this.songAt(path, importedAt, pace).catch(() => undefined);
        if (song) found.push(song);
        await pace();
      }
      await saved.add(found);
    });
  }

  /** Resolves when no command is under way. */
  settled(): Promise<void> {
    return this.inTurn(() => this.context.inTurn(() => undefined));
  }

  private existing(songId: string): Song {
    const song = this.context.saved.get(songId);
    if (song?.source !== 'imported') throw new Failure('no-longer-there');
    return song;
  }

  private async storeFile({ song, bytes }: Arrival): Promise<void> {
    const known = this.context.saved.get(song.id);
    const isWhole = known && (await verifiedBytes(this.context, known).catch(() => undefined));
    if (isWhole) throw new Failure('already-imported');
    await this.context.files.write((known ?? song).fileUri!, bytes);
  }

  private async beginDelete(song: Song): Promise<void> {
    const { files, saved, songs } = this.context;
    const mark = () => saved.update([song.id], () => ({ ...song, deleting: true }));
    await mark().catch(async (error: unknown) => {
      if (writeFailure(error).reason !== 'not-enough-storage') throw error;
      // Deleting is how a listener makes room, so on a full disk the file goes first.
      await files.remove(song.fileUri!).catch(() => Promise.reject(error));
      songs.setStatus([song.id], { problem: 'file-missing' });
      await mark();
    });
  }

  /** Never rejects: the song is out of sight, and its mark stays until every step has succeeded. */
  private async finishDelete({ id, fileUri }: Song): Promise<void> {
    const { files, saved } = this.context;
    const steps = await Promise.allSettled([
      ...this.lists.map((list) => list.forget(id)),
      files.remove(fileUri!),
    ]);
    if (steps.some(({ status }) => status === 'rejected')) return;
    await Promise.allSettled([saved.update([id], () => undefined)]);
  }

  private async songAt(path: string, importedAt: string, pace: Pace): Promise<Song> {
    const bytes = (await this.context.files.read(path))!;
    const file = { name: 'Recovered song.mid', sizeBytes: bytes.length, read: async () => bytes };
    const { song } = await arrivalOf(await unhashedOf(file, importedAt, pace), this.context.sha256);
    return { ...song, fileUri: path };
  }
}
