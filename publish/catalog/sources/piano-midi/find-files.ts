import path from 'node:path';
import type { Archive } from '../../archive';

/** The site has a page for each composer, and one for Christmas. */
const PAGES =
  `albeniz bach balak beeth borodin brahms burgm chopin clementi debuss godowsky grana grieg
  haydn liszt mendelssohn moszkowski mozart muss rach ravel schub schum sinding tschai xmas`.split(
    /\s+/,
  );
/** Only the path is taken from a link, so no page can lead the job to another host or folder. */
const LINK = /\bhref\s*=\s*["']?[^"'\s>]*?(midis\/[\w-]+\/[\w-]+\.mid)\b/gi;

async function linkedFiles(archive: Archive): Promise<string[]> {
  const pages = await Promise.all(PAGES.map((page) => archive.read(`${page}.htm`)));
  return pages.flatMap((page) =>
    Array.from(new TextDecoder().decode(page).matchAll(LINK), ([, file]) => file!),
  );
}

/**
 * The path of each MIDI file, by its name in lower case without the extension. Copies of the site
 * name their folders in other ways, but the names of the files are the same everywhere.
 */
export async function findFiles(archive: Archive): Promise<Map<string, string>> {
  const files = await (archive.list?.() ?? linkedFiles(archive));
  return new Map(
    files
      // Each piece has a twin in format 0, which does not keep the hands apart.
      .filter((file) => /(^|\/)[^./]+(?<!_format0)\.mid$/i.test(file))
      .map((file) => [path.posix.parse(file).name.toLowerCase(), file]),
  );
}
