import { artworkOf } from '../music/artwork';
import { stemOf } from '../music/title';
import type { Pace } from '../runtime/pacer';
import type { Sha256 } from '../storage/database';
import { IMPORTS_FOLDER } from '../storage/file-store';
import type { Song } from '../storage/records';
import { examineFile } from './examine-file';
import type { IncomingFile } from './importer';
import { importedSongId } from './song-id';

/** A file that is fit to import, with the record that it would get. */
export interface Arrival {
  readonly song: Song;
  readonly bytes: Uint8Array;
}

/** The file is named after its hash, so nothing that people type ever becomes a path. */
export function importedSong(fields: Omit<Song, 'id' | 'source' | 'downloadState'>): Song {
  const id = importedSongId(fields.sha256);
  const fileUri = `${IMPORTS_FOLDER}/${id}.mid`;
  return { ...fields, id, source: 'imported', fileUri, downloadState: 'downloaded' };
}

export async function arrivalOf(
  file: IncomingFile,
  importedAt: string,
  sha256: Sha256,
  pace: Pace,
): Promise<Arrival> {
  const { bytes, score, title } = await examineFile(file, pace);
  await pace();
  const fileName = stemOf(file.name);
  const song = importedSong({
    title,
    // A track's name can say far less: "SOLOM02" for "Bach-Prelude-bwv_866.mid".
    ...(fileName && fileName !== title && { fileName }),
    ...(file.folder && { folder: file.folder.normalize('NFC') }),
    durationMs: Math.round(score.durationMs),
    fileSizeBytes: bytes.length,
    sha256: await sha256(bytes),
    importedAt,
    artwork: artworkOf(score),
  });
  return { song, bytes };
}
