import { artworkOf } from '../../music/artwork';
import { stemOf } from '../../music/names/title';
import type { Pace } from '../../runtime/pacer';
import type { Sha256 } from '../../storage/database';
import { IMPORTS_FOLDER } from '../../storage/file-store';
import type { SongRecord } from '../../storage/records';
import { importedSongId } from '../songs/song-id';
import { examineFile } from './examine-file';
import type { IncomingFile } from './importer';
import { statedDetails } from './stated-details';

/** A file that is fit to import, with the record that it would get. */
export interface PendingImport {
  readonly song: SongRecord;
  readonly bytes: Uint8Array;
}

export interface Unhashed {
  readonly fields: Omit<SongRecord, 'id' | 'source' | 'downloadState' | 'sha256'>;
  readonly bytes: Uint8Array;
}

/** The file is named after its hash, so nothing that people type ever becomes a path. */
export function importedSong(
  fields: Omit<SongRecord, 'id' | 'source' | 'downloadState'>,
): SongRecord {
  const id = importedSongId(fields.sha256);
  const fileUri = `${IMPORTS_FOLDER}/${id}.mid`;
  return { ...fields, id, source: 'imported', fileUri, downloadState: 'downloaded' };
}

export async function unhashedOf(
  file: IncomingFile,
  importedAt: string,
  pace: Pace,
): Promise<Unhashed> {
  const { bytes, score, title } = await examineFile(file, pace);
  await pace();
  const fileName = stemOf(file.name);
  const fields = {
    title,
    // A track's name can say far less: "SOLOM02" for "Bach-Prelude-bwv_866.mid".
    ...(fileName && fileName !== title && { fileName }),
    ...(file.folder && { folder: file.folder.normalize('NFC') }),
    ...statedDetails(score),
    edited: [],
    durationMs: Math.round(score.durationMs),
    fileSizeBytes: bytes.length,
    importedAt,
    artwork: artworkOf(score),
  };
  return { fields, bytes };
}

export async function pendingImportOf(
  { fields, bytes }: Unhashed,
  sha256: Sha256,
): Promise<PendingImport> {
  return { song: importedSong({ ...fields, sha256: await sha256(bytes) }), bytes };
}
