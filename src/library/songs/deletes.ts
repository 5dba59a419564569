import pLimit, { type LimitFunction } from 'p-limit';
import { Failure } from '../../runtime/failure';
import { slicesOf } from '../../runtime/slices';
import { ROWS_AT_ONCE } from '../../storage/database';
import type { PendingDelete, SongRecord } from '../../storage/records';
import { unusedId } from '../../storage/unused-id';
import { writeFailure } from '../../storage/write-failure';
import type { DeletedSongs } from '../library';
import type { ListContext, SongList, TakenOut } from '../lists/list-context';
import type { SongFiles } from './song-files';

/** In a browser, the answers to more removals would queue up ahead of the next note. */
const FILES_AT_ONCE = 64;

interface Delete {
  readonly id: PendingDelete['id'];
  /** A song leaves this set if its file is imported again. */
  songIds: ReadonlySet<string>;
  readonly takenOut: TakenOut[];
  /** The records that importing their files again has replaced. Undo brings them back. */
  readonly replaced: Map<string, SongRecord>;
}

/**
 * Deletes imported songs in two steps. The first stores one row that names them all, and hides them
 * from every list. The second removes their files and records, and then that row. So a delete of
 * any size happens wholly or not at all, and undoing it needs only the row's removal.
 */
export class Deletes {
  private readonly unfinished = new Set<Delete>();
  /** Held while files are removed, and by a backup, which must find the files that it has listed. */
  readonly whileFilesStay = pLimit(1);

  constructor(
    private readonly context: SongFiles & ListContext & { readonly inFilesTurn: LimitFunction },
    private readonly lists: readonly SongList[],
  ) {}

  /** Hides the songs that an earlier run was deleting, and returns the function that removes them. */
  resume(rows: readonly PendingDelete[]): () => Promise<void> {
    const marked = { id: unusedId('delete', rows), songIds: this.context.saved.markedAsDeleting() };
    const cutOff = [...rows, ...(marked.songIds.length > 0 ? [marked] : [])].map((row) =>
      this.hide(row),
    );
    return async () => void (await Promise.all(cutOff.map((each) => this.finish(each))));
  }

  begin(wanted: readonly string[]): Promise<DeletedSongs> {
    return this.inBothTurns(async () => {
      const songIds = this.context.saved.importsAmong(wanted).map(({ id }) => id);
      if (songIds.length === 0) return { count: 0, finish: async () => undefined };
      const row = { id: unusedId('delete', this.unfinished), songIds };
      const filesAreKept = await this.store(row);
      const begun = this.hide(row);

      let isCalledOff = false;
      /** It can be tried again if one of its writes fails. */
      const undo = async (): Promise<void> => {
        if (!isCalledOff) await this.callOff(begun);
        isCalledOff = true;
        await this.putBack(begun);
      };
      return {
        count: songIds.length,
        undo: filesAreKept ? () => this.inBothTurns(undo) : undefined,
        finish: () => this.finish(begun),
      };
    });
  }

  /**
   * Ends the delete of any of these songs, whose files have come in again, and gives them these new
   * records. If a write fails, they stay deleted and Undo still works. The caller must hold
   * `inFilesTurn`.
   */
  async endFor(songs: readonly SongRecord[]): Promise<void> {
    const { database, saved, inTurn } = this.context;
    for (const each of this.unfinished) {
      const returning = songs.filter(({ id }) => each.songIds.has(id));
      if (returning.length === 0) continue;
      const ids = returning.map(({ id }) => id);
      const rest = new Set(each.songIds);
      for (const id of ids) {
        const old = each.replaced.get(id) ?? saved.evenIfHidden(id);
        if (old) each.replaced.set(id, old);
        rest.delete(id);
      }
      await inTurn(() => this.eraseFromLists(each, ids));
      await saved.replace(returning);
      await database.arrivals.put([{ id: each.id, songIds: [...rest] }]);
      each.songIds = rest;
      saved.setHidden(ids, false);
    }
  }

  /** From here on no launch will finish the delete. */
  private async callOff(begun: Delete): Promise<void> {
    const { database, jobs, saved } = this.context;
    if (!this.unfinished.has(begun)) throw new Failure('no-longer-there');
    await database.arrivals.remove([begun.id]);
    this.unfinished.delete(begun);
    const slices = slicesOf([...begun.songIds], ROWS_AT_ONCE);
    await jobs.run('saving', slices, async (ids) => saved.setHidden(ids, false));
  }

  private async putBack({ takenOut, replaced }: Delete): Promise<void> {
    const { saved } = this.context;
    const records = [...replaced.values()].filter(({ id }) => saved.evenIfHidden(id));
    // A song that was imported and deleted again returns to its lists when that delete is undone too.
    for (const later of this.unfinished) {
      if (records.some(({ id }) => later.songIds.has(id))) later.takenOut.push(...takenOut);
    }
    await Promise.all([...takenOut.map((each) => each.putBack()), saved.replace(records)]);
  }

  private inBothTurns<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.context.inFilesTurn(() => this.context.inTurn(work));
  }

  /** Stores the row, and returns whether the songs' files are still there. */
  private async store(row: PendingDelete): Promise<boolean> {
    const { database, jobs, saved, songs } = this.context;
    try {
      await database.arrivals.put([row]);
      return true;
    } catch (error) {
      if (writeFailure(error).reason !== 'not-enough-storage') throw error;
      // Deleting is how a listener makes room, so on a full disk the files go first.
      await jobs.run('deleting', saved.byPage(row.songIds), async (ids) => {
        await this.removeFiles(ids).catch(() => Promise.reject(error));
        songs.setStatus(ids, { problem: 'file-missing' });
      });
      await database.arrivals.put([row]);
      return false;
    }
  }

  private hide(row: PendingDelete): Delete {
    const songIds = new Set(row.songIds);
    const begun = {
      id: row.id,
      songIds,
      takenOut: this.lists.map((list) => list.takeOut(songIds)),
      replaced: new Map(),
    };
    this.unfinished.add(begun);
    this.context.saved.setHidden(songIds, true);
    this.context.changed();
    return begun;
  }

  /** Never rejects. After a failure the songs stay hidden, and the next launch tries again. */
  private async finish(begun: Delete): Promise<void> {
    const { database, jobs, saved, inTurn, inFilesTurn } = this.context;
    const work = async (): Promise<void> => {
      if (!this.unfinished.has(begun)) return;
      const songIds = [...begun.songIds];
      await inTurn(() => this.eraseFromLists(begun, songIds));
      await jobs.run('deleting', saved.byPage(songIds), (ids) => this.erase(ids));
      await database.arrivals.remove([begun.id]);
      this.unfinished.delete(begun);
      saved.setHidden(songIds, false);
    };
    await Promise.allSettled([this.whileFilesStay(() => inFilesTurn(work))]);
  }

  private async eraseFromLists({ takenOut }: Delete, songIds: readonly string[]): Promise<void> {
    for (const each of takenOut) await each.erase(songIds);
  }

  private async erase(songIds: readonly string[]): Promise<void> {
    await this.removeFiles(songIds);
    await this.context.saved.erase(songIds);
    this.context.songs.setStatus(songIds, undefined);
  }

  private async removeFiles(songIds: readonly string[]): Promise<void> {
    const { files, saved } = this.context;
    const paths = songIds.flatMap((id) => saved.evenIfHidden(id)?.fileUri ?? []);
    for (const some of slicesOf(paths, FILES_AT_ONCE))
      await Promise.all(some.map((path) => files.remove(path)));
  }
}
