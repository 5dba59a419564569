import path from 'node:path';
import { unzipSync } from 'fflate';
import { ascending, groupBy } from '../../../../src/runtime/grouping';
import { readAbcFile, type AbcFile } from '../../abc/abc-file';
import type { Archive } from '../../archive';
import type { LeftOut, Source } from '../../source';
import type { CatalogPiece } from '../../write-catalog';
import { isPublicDomain } from './credit';
import { titleOf } from './names';
import { HYMNAL_SITE, ID_PREFIX, idOf, readHymn, type HymnFile } from './read-hymn';
import { learnSyllables } from './syllabify';

export const HYMNAL_ZIP = 'OpenHymnal2014.06-abc.zip';
/**
 * If more hymns than both of these limits are unusable, the hymnal's format has probably changed.
 */
const MOST_UNUSABLE = 5;
const MOST_UNUSABLE_FRACTION = 0.2;

const isHymnFile = (file: string): boolean => /(^|\/)[^./][^/]*\.abc$/i.test(file);

/** In a file that is whole, every voice ends with a double bar line. */
const isCutOff = ({ voices }: AbcFile): boolean =>
  voices.size === 0 || [...voices.values()].some((lines) => !/\|[|\]]$/.test(lines.at(-1)!.music));

async function filesOf(archive: Archive): Promise<[string, Uint8Array][]> {
  const listed = (await archive.list?.())?.filter(isHymnFile) ?? [];
  if (listed.length > 0) {
    return Promise.all(listed.map(async (file) => [file, (await archive.read(file))!]));
  }
  const zip = await archive.read(HYMNAL_ZIP);
  if (!zip) throw new Error(`It has no ABC files and no ${HYMNAL_ZIP}.`);
  try {
    return Object.entries(unzipSync(zip, { filter: ({ name }) => isHymnFile(name) }));
  } catch (cause) {
    throw new Error(`${HYMNAL_ZIP} is damaged or cut off.`, { cause });
  }
}

/** The Open Hymnal Project: four-part hymns with their words, in ABC notation. */
export const hymnal: Source = {
  name: 'open-hymnal',
  idPrefix: ID_PREFIX,
  option: 'hymnal',
  home: HYMNAL_SITE,
  async read(archive, onProgress) {
    const hymns = (await filesOf(archive))
      .map(([file, bytes]): HymnFile => {
        const abc = Buffer.from(bytes).toString('latin1');
        return { name: path.parse(file).name, file: readAbcFile(abc) };
      })
      .sort((a, b) => ascending(a.name, b.name));
    const free = hymns.filter(({ file }) => !isCutOff(file) && isPublicDomain(file));
    const byTitle = groupBy(free, ({ file }) => titleOf(file));
    const syllabify = learnSyllables(free.flatMap(({ file }) => file.field('w')));

    const pieces: CatalogPiece[] = [];
    const leftOut: LeftOut[] = hymns
      .filter((hymn) => !free.includes(hymn))
      .map(({ name, file }) => ({
        leftOut: `${name}.abc`,
        ...(isCutOff(file)
          ? { reason: 'unreadable-abc', detail: 'It is cut off.', keepsId: idOf(name) }
          : { reason: 'not-public-domain' }),
      }));
    free.forEach((hymn, index) => {
      try {
        if (!titleOf(hymn.file)) throw new Error('It has no title.');
        const hasNamesake = byTitle.get(titleOf(hymn.file))!.length > 1;
        const reading = readHymn(hymn, { syllabify, hasNamesake });
        pieces.push(reading.piece);
        leftOut.push(...reading.leftOut);
      } catch (error) {
        const detail = (error as Error).message;
        leftOut.push({
          leftOut: `${hymn.name}.abc`,
          reason: 'unreadable-abc',
          detail,
          keepsId: idOf(hymn.name),
        });
      }
      onProgress?.(index + 1, free.length);
    });

    const unusable = hymns.length - pieces.length;
    if (unusable > Math.max(MOST_UNUSABLE, MOST_UNUSABLE_FRACTION * hymns.length)) {
      throw new Error(
        `${unusable} of ${hymns.length} hymns cannot be read or are not marked as public domain.`,
      );
    }
    return { pieces, leftOut };
  },
};
