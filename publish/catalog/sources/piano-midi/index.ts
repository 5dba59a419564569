import type { Archive } from '../../archive';
import type { LeftOut, OnProgress, Reading, Source } from '../../source';
import { checkWhole } from '../../whole-midi';
import type { CatalogPiece } from '../../write-catalog';
import { findFiles } from './find-files';
import { checkNotice } from './notice';
import { PERFORMANCES } from './titles';
import { adaptPerformance } from './velocities';

const SITE = 'http://www.piano-midi.de';
const ID_PREFIX = 'piano-midi-';
const CREDIT = {
  license: 'Creative Commons Attribution-ShareAlike 3.0 Germany',
  attribution: `Sequenced by and copyright of Bernd Krueger (${SITE}). Key velocities adapted for player pianos. License: https://creativecommons.org/licenses/by-sa/3.0/de/`,
  sourceUrl: SITE,
};

const TITLED = new Map(
  PERFORMANCES.flatMap(([composer, genre, titles]) =>
    Object.entries(titles).map(([name, title]) => [name, { title, composer, genre }] as const),
  ),
);

async function readPiece(
  archive: Archive,
  name: string,
  file: string | undefined,
): Promise<CatalogPiece | LeftOut> {
  const catalogId = ID_PREFIX + name;
  const fault = { leftOut: file ?? `${name}.mid`, keepsId: catalogId };
  const bytes = file && (await archive.read(file));
  if (!bytes) return { ...fault, reason: 'no-midi' };
  try {
    checkWhole(bytes);
    return {
      catalogId,
      ...TITLED.get(name)!,
      ...CREDIT,
      midi: adaptPerformance(bytes, CREDIT.attribution),
    };
  } catch {
    return { ...fault, reason: 'unreadable-midi' };
  }
}

async function read(archive: Archive, onProgress?: OnProgress): Promise<Reading> {
  await checkNotice(archive);
  const files = await findFiles(archive);
  let piecesRead = 0;
  const results = await Promise.all(
    Array.from(TITLED.keys(), async (name) => {
      const result = await readPiece(archive, name, files.get(name));
      onProgress?.(++piecesRead, TITLED.size);
      return result;
    }),
  );
  const untitled = [...files]
    .filter(([name]) => !TITLED.has(name))
    .map(([, file]) => ({ leftOut: file, reason: 'no-title' }));
  return {
    pieces: results.filter((result) => 'midi' in result),
    leftOut: [...results.filter((result) => 'leftOut' in result), ...untitled],
  };
}

/** Bernd Krueger's performances, whose dynamics, tempo and pedal he shaped note by note. */
export const pianoMidi: Source = {
  name: 'The Classical Piano MIDI Page',
  idPrefix: ID_PREFIX,
  option: 'piano-midi',
  home: SITE,
  read,
};
