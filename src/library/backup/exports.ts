import dayjs from 'dayjs';
import sanitize from 'sanitize-filename';
import type { Clock } from '../../runtime/clock';
import { pacer } from '../../runtime/pacer';
import { slicesOf } from '../../runtime/slices';
import type { SongRecord } from '../../storage/records';
import { verifiedBytes } from '../songs/song-files';
import { manifestOf, type BackedUp } from './backup';
import { MANIFEST_NAME, manifestLines } from './backup-manifest';
import { ZipWriter } from './zip-writer';

/** At four bytes each, this leaves room for " (2).mid" in the 255 bytes that a name may take. */
const NAME_CHARACTERS = 60;
/** Keeps paths short enough to unpack. The manifest has the whole of each name and folder. */
const DEEPEST_FOLDER = 6;
const READS_AT_ONCE = 16;

/** A file on its way to the share sheet or the browser's downloads. */
export interface OutgoingFile {
  /** The name is safe as a file name on every system. */
  readonly name: string;
  readonly mimeType: string;
  /** Hands over the content piece by piece, so that a large backup is never in memory whole. */
  writeTo(append: (bytes: Uint8Array) => void): Promise<void>;
}

export interface Exports {
  /**
   * Imports, playlists, favorites and piano settings, as one ordinary zip. Once it is written,
   * `withoutFiles` has the title of each song whose file was gone or damaged.
   */
  backup(): OutgoingFile & { readonly withoutFiles: readonly string[] };
  song(songId: string): OutgoingFile;
}

function safeName(text: string): string {
  // A leading dot would hide the file, and "._" or "__MACOSX" would make it look like a system
  // file.
  const visible = text.replace(/^[\s._]+/, '');
  const characters = /^[ -~]*$/.test(visible) ? 2 * NAME_CHARACTERS : NAME_CHARACTERS;
  const short = [...visible].slice(0, characters).join('');
  return sanitize(short.replace(/[\s.]+$/, ''), { replacement: '-' }) || 'Untitled';
}

/** Gives each song a readable path of its own, even where letter case makes no difference. */
function pathChooser(): (song: SongRecord) => string {
  const timesWanted = new Map<string, number>();
  return ({ folder, title }) => {
    const stem = [...(folder?.split('/', DEEPEST_FOLDER) ?? []), title].map(safeName).join('/');
    for (let path = stem; ;) {
      const times = (timesWanted.get(path.toLowerCase()) ?? 0) + 1;
      timesWanted.set(path.toLowerCase(), times);
      if (times === 1) return `${path}.mid`;
      path = `${path} (${times})`;
    }
  };
}

export function createExports(library: BackedUp, clock: Clock): Exports {
  async function writeBackup(append: (bytes: Uint8Array) => void, withoutFiles: string[]) {
    // Half-way through an Undo, songs are back that are not yet in their lists.
    await library.imports.settled();
    const manifest = manifestOf(library);
    const zip = new ZipWriter(append, pacer(clock));
    await zip.add(MANIFEST_NAME, manifestLines(manifest));
    const pathFor = pathChooser();
    for (const songs of slicesOf(manifest.imports, READS_AT_ONCE)) {
      const contents = await Promise.all(songs.map((song) => verifiedBytes(library, song)));
      for (const [at, bytes] of contents.entries()) {
        if (bytes) await zip.add(pathFor(songs[at]!), [bytes]);
        else withoutFiles.push((library.songs.get(songs[at]!.id) ?? songs[at]!).title);
      }
    }
    zip.end();
  }

  return {
    backup() {
      const withoutFiles: string[] = [];
      return {
        name: `Midi Piano Player backup ${dayjs().format('YYYY-MM-DD')}.zip`,
        mimeType: 'application/zip',
        withoutFiles,
        writeTo: (append) =>
          library.deletes.whileFilesStay(() => writeBackup(append, withoutFiles)),
      };
    },
    song: (songId) => ({
      name: `${safeName(library.songs.get(songId)?.title ?? '')}.mid`,
      mimeType: 'audio/midi',
      writeTo: async (append) => append(await library.imports.read(songId)),
    }),
  };
}
