import dayjs from 'dayjs';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import sanitize from 'sanitize-filename';
import type { Clock } from '../runtime/clock';
import type { FileStore } from '../storage/file-store';
import type { Song } from '../storage/records';
import { manifestOf, type BackedUp } from './backup';
import { MANIFEST_NAME, manifestLines } from './backup-manifest';
import type { Exports } from './exports';
import { pacer } from '../runtime/pacer';

/** At four bytes each, this leaves room for " (2).mid" in the 255 bytes that a name may take. */
const NAME_CHARACTERS = 60;
/** Keeps paths short enough to unpack. The manifest has the whole of each name and folder. */
const DEEPEST_FOLDER = 6;
const STEP_BYTES = 32 * 1024;
const READS_AT_ONCE = 16;

function safeName(text: string): string {
  // A leading dot would hide the file, and "._" or "__MACOSX" would pass for macOS litter.
  const visible = text.replace(/^[\s._]+/, '');
  const characters = /^[ -~]*$/.test(visible) ? 2 * NAME_CHARACTERS : NAME_CHARACTERS;
  const short = [...visible].slice(0, characters).join('');
  return sanitize(short.replace(/[\s.]+$/, ''), { replacement: '-' }) || 'Untitled';
}

/** Gives each song a readable path of its own, even where letter case makes no difference. */
function pathChooser(): (song: Song) => string {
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

export function createExports(library: BackedUp, files: FileStore, clock: Clock): Exports {
  async function writeBackup(append: (bytes: Uint8Array) => void): Promise<void> {
    const pace = pacer(clock);
    const manifest = await manifestOf(library);
    // fflate would catch an error that `append` threw, so pieces wait here to be handed over.
    const written: (Uint8Array | Error)[] = [];
    const zip = new Zip((error, bytes) => written.push(error ?? bytes));

    function handOver(): Promise<void> {
      for (const piece of written.splice(0)) {
        if (piece instanceof Error) throw piece;
        append(piece);
      }
      return pace();
    }

    async function add(path: string, content: Iterable<Uint8Array>): Promise<void> {
      // By default each entry would set up a table of 2 MB, which takes longer than packing it.
      const entry = new ZipDeflate(path, { level: 1, mem: 1 });
      zip.add(entry);
      for (const bytes of content) {
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
          entry.push(bytes.subarray(at, at + STEP_BYTES));
          await handOver();
        }
      }
      entry.push(new Uint8Array(), true);
    }

    function* manifestBytes(): Generator<Uint8Array> {
      for (const line of manifestLines(manifest)) yield strToU8(line);
    }

    await add(MANIFEST_NAME, manifestBytes());
    const pathFor = pathChooser();
    for (let start = 0; start < manifest.imports.length; start += READS_AT_ONCE) {
      const songs = manifest.imports.slice(start, start + READS_AT_ONCE);
      const contents = await Promise.all(songs.map((song) => files.read(song.fileUri!)));
      for (const [at, bytes] of contents.entries()) {
        if (bytes) await add(pathFor(songs[at]!), [bytes]);
      }
    }
    zip.end();
    await handOver();
  }

  return {
    backup: () => ({
      name: `Midi Piano Player backup ${dayjs().format('YYYY-MM-DD')}.zip`,
      mimeType: 'application/zip',
      writeTo: writeBackup,
    }),
    song: (songId) => ({
      name: `${safeName(library.songs.get(songId)?.title ?? '')}.mid`,
      mimeType: 'audio/midi',
      writeTo: async (append) => append(await library.imports.read(songId)),
    }),
  };
}
