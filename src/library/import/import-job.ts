import { asFailure, Failure, type FailureReason } from '../../runtime/failure';
import { untilAborted, type Pace } from '../../runtime/pacer';
import type { SongRecord } from '../../storage/records';
import { writeFailure } from '../../storage/write-failure';
import { pendingImportOf, unhashedOf, type PendingImport, type Unhashed } from './pending-import';
import type { BackedUp } from '../backup/backup';
import { nothingRestored, restore, type Restored } from '../backup/restore';
import { MANIFEST_NAME, readManifest, type Manifest } from '../backup/backup-manifest';
import { collectionsOf, type Collection } from './collections';
import type { ImportSummary, IncomingFile } from './importer';
import { timestamp } from '../timestamp';
import { pathOf, type LeftOut } from './zipped-files';

/**
 * Files are stored in batches, as each commit waits for the disk. Two batches fill a page of songs.
 */
const BATCH_FILES = 64;
const BATCH_BYTES = 2 * 1024 * 1024;

type Named<File> = File & Pick<IncomingFile, 'name'>;

export interface ImportControl {
  readonly signal: AbortSignal;
  readonly pace: Pace;
  onProgress(done: number, total: number): void;
  /** Called when the files turn out to hold a backup. */
  onBackup(): Promise<void>;
}

/** One run of the importer, from the files handed in to their summary. */
export class ImportJob {
  private readonly pace: Pace;
  private readonly importedAt = timestamp();
  private readonly imported: SongRecord[] = [];
  private readonly newSongIds: string[] = [];
  private readonly unreadableNames: string[] = [];
  private readonly passedOver: string[] = [];
  private readonly refused: { name: string; reason: FailureReason }[] = [];
  private alreadyThere = 0;
  private restored?: Restored;

  private readonly manifests: Manifest[] = [];
  /** What backups say of their songs, matched by content, so that renamed files do no harm. */
  private readonly backedUp = new Map<string, SongRecord>();
  /** The songs whose files came. One that has been deleted since must not return without it. */
  private readonly arrived = new Set<string>();
  /**
   * Why a backup's song could not be stored. Its lists are then not restored, so that a second try
   * can restore them exactly.
   */
  private restoreHeldUpBy?: FailureReason;
  private readonly batch: Named<Unhashed>[] = [];
  private batchBytes = 0;

  constructor(
    private readonly library: BackedUp,
    private readonly control: ImportControl,
  ) {
    this.pace = untilAborted(control.signal, control.pace);
  }

  async run(incoming: readonly IncomingFile[]): Promise<ImportSummary> {
    let cancelled = false;
    try {
      await this.takeAll(incoming);
    } catch (error) {
      cancelled = this.control.signal.aborted;
      this.refuse(incoming[0]?.name ?? '', asFailure(error, 'file-unreadable').reason);
      await this.storeBatch();
    }
    const { imported, newSongIds, unreadableNames, passedOver, alreadyThere, refused, restored } =
      this;
    return {
      imported,
      newSongIds,
      unreadableNames,
      passedOver,
      alreadyThere,
      refused,
      cancelled,
      ...(restored && { restored }),
    };
  }

  /** A file that a cancel cut short is not at fault. */
  private readonly refuse: LeftOut['refuse'] = (name, reason) => {
    if (!this.control.signal.aborted) this.refused.push({ name, reason });
  };

  private async takeAll(incoming: readonly IncomingFile[]): Promise<void> {
    const collections: Collection[] = [];
    const leftOut: LeftOut = {
      refuse: this.refuse,
      passOver: (name) => this.passedOver.push(name),
    };
    for (const collection of await collectionsOf(incoming, this.pace, leftOut)) {
      collections.push(await this.withoutManifests(collection));
    }
    const files = collections.flat();
    for (const [done, file] of files.entries()) {
      this.control.onProgress(done, files.length);
      await this.pace();
      await this.take(file);
    }
    await this.pace();
    await this.storeBatch();
    this.control.onProgress(files.length, files.length);
    for (const manifest of this.manifests) await this.restore(manifest);
  }

  private async withoutManifests(collection: Collection): Promise<Collection> {
    for (const file of collection.filter(({ name }) => name === MANIFEST_NAME)) {
      try {
        const { manifest, damaged } = await readManifest(file, this.pace);
        if (damaged) this.refuse(file.name, 'backup-damaged');
        for (const song of manifest.imports) this.backedUp.set(song.id, song);
        this.manifests.push(manifest);
        this.restored ??= nothingRestored();
        await this.control.onBackup();
      } catch (error) {
        const tooNew = asFailure(error, 'backup-damaged').reason === 'backup-too-new';
        this.refuse(file.name, tooNew ? 'backup-too-new' : 'backup-damaged');
        // If this backup's songs were imported now, they would later count as duplicates and never
        // get their titles.
        if (tooNew) return [];
      } finally {
        file.dispose?.();
      }
    }
    return collection.filter(({ name }) => name !== MANIFEST_NAME);
  }

  private async take(file: IncomingFile): Promise<void> {
    try {
      const unhashed = await unhashedOf(file, this.importedAt, this.pace);
      this.batch.push({ ...unhashed, name: pathOf(file) });
      this.batchBytes += unhashed.bytes.length;
    } catch (error) {
      this.refuse(pathOf(file), asFailure(error, 'file-unreadable').reason);
    } finally {
      file.dispose?.();
    }
    if (this.batch.length >= BATCH_FILES || this.batchBytes >= BATCH_BYTES) await this.storeBatch();
  }

  /**
   * The files are hashed all at once, because while the roll moves, each wait for a hash lasts as
   * long as drawing a frame.
   */
  private async distinctImports(
    files: readonly Named<Unhashed>[],
  ): Promise<Named<PendingImport>[]> {
    const hashed = await Promise.allSettled(
      files.map((file) => pendingImportOf(file, this.library.sha256)),
    );
    const byId = new Map<string, Named<PendingImport>>();
    hashed.forEach((outcome, at) => {
      const { name, bytes } = files[at]!;
      if (outcome.status === 'rejected') return this.refuse(name, 'file-unreadable');
      const { song } = outcome.value;
      if (byId.has(song.id)) this.alreadyThere++;
      else byId.set(song.id, { song: this.asBackedUp(song), bytes, name });
    });
    return [...byId.values()];
  }

  /** A backup says what a song is called, and the file itself says the rest. */
  private asBackedUp(song: SongRecord): SongRecord {
    const { durationMs, fileSizeBytes, sha256, artwork } = song;
    return { ...(this.backedUp.get(song.id) ?? song), durationMs, fileSizeBytes, sha256, artwork };
  }

  private async storeBatch(): Promise<void> {
    const pending = await this.distinctImports(this.batch.splice(0));
    this.batchBytes = 0;
    const refusals = await this.library.imports.add(pending);
    for (const { song, name } of pending) {
      this.arrived.add(song.id);
      const reason = refusals.get(song.id);
      if (reason === 'already-imported') this.alreadyThere++;
      else if (!reason) {
        const stored = this.library.saved.get(song.id) ?? song;
        this.imported.push(stored);
        if (stored.importedAt === this.importedAt) this.newSongIds.push(song.id);
        if (name.includes('\ufffd') && !this.backedUp.has(song.id)) this.unreadableNames.push(name);
      } else {
        this.refused.push({ name, reason });
        if (this.backedUp.has(song.id)) this.restoreHeldUpBy = reason;
      }
    }
  }

  private async restore(manifest: Manifest): Promise<void> {
    try {
      if (this.restoreHeldUpBy) throw new Failure(this.restoreHeldUpBy);
      await restore(this.library, manifest, this.arrived, this.restored!);
    } catch (error) {
      this.refused.push({ name: MANIFEST_NAME, reason: writeFailure(error).reason });
    }
  }
}
