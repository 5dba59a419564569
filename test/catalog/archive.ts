import { once } from 'node:events';
import { createServer } from 'node:http';
import { zipSync } from 'fflate';
import sirv from 'sirv';
import { onTestFinished } from 'vitest';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { mutopia } from '../../publish/catalog/sources/mutopia';
import { melody, midiFile } from '../support/midi-file';

const COMPOSERS = {
  Early: 'A. Early (c.1680–1750)',
  Late: 'Z. Laté (1810–1849)',
  BeethovenLv: 'L. V. Beethoven (1770–1827)',
  MonkWH: 'W. H. Monk (1823–1889)',
  Rag: 'B. Rag (1868–1917)',
  Traditional: 'Traditional',
};

/** Sixteen notes that no other seed gives. */
export function tune(seed, options = {}) {
  const keyAt = (_, step) => 60 + Math.floor(12 * Math.abs(Math.sin(seed * (step + 1))));
  return melody(Array.from({ length: 16 }, keyAt), { velocity: 127, ...options });
}

function recordOf(number, piece) {
  const { composer, title, opus, date, style, arranger, licence, maintainer } = piece;
  const files = [`piece${number}.ly`, piece.midFile, ...Array(7).fill('-')];
  const music = [
    title,
    COMPOSERS[composer],
    opus,
    '',
    piece.for,
    date,
    style,
    '',
    arranger,
    '',
    licence,
  ];
  const edition = [`Mutopia-2020/01/01-${number}`, maintainer, 'ty@x.test', '', '', '2.24.0'];
  const lines = [number, `${composer}/`, `piece${number}`, ...files, ...music, ...edition, '', ''];
  return `**********\n${lines.join('\n')}\n`;
}

/** The files of a Mutopia site with these pieces, numbered from 1. `zip` holds MIDI files by name. */
export function archiveFiles(pieces) {
  const files = {};
  let [offsets, records] = ['', ''];
  pieces.forEach(({ midi, zip, ...fields }, index) => {
    const number = index + 1;
    const midFile = zip ? `piece${number}-mids.zip` : `piece${number}.mid`;
    const piece = {
      ...{ title: `Air ${number}`, composer: 'Early', for: 'Piano', style: 'Baroque' },
      ...{ licence: 'Public Domain', maintainer: 'Ty Setter', midFile, ...fields },
    };
    const file = `ftp/${piece.composer}/piece${number}/${zip ? piece.midFile : midFile}`;
    files[file] = zip ? zipSync(zip) : (midi ?? midiFile(tune(number)));
    offsets += `${number}:${records.length}\n`;
    records += recordOf(number, piece);
  });
  return { ...files, 'datafiles/musiccache.dat': `${offsets.length}\n${offsets}${records}` };
}

/** Runs the job with Mutopia as its only source. */
export const buildMutopia = ({ from, ...options }) =>
  buildCatalog({ sources: [mutopia], locations: { from }, ...options });

/** Serves a folder on loopback until the test ends. `site.fault` may answer a request first. */
export async function serveArchive(folder) {
  const serve = sirv(folder, { dev: true, etag: true });
  const site = { sent: [], mostAtOnce: 0, fault: undefined };
  let atOnce = 0;
  const server = createServer((request, response) => {
    site.mostAtOnce = Math.max(site.mostAtOnce, ++atOnce);
    setImmediate(() => {
      atOnce--;
      if (!site.fault?.(request, response)) serve(request, response);
      if (response.statusCode === 200) site.sent.push(request.url);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(site, { url: `http://127.0.0.1:${server.address().port}` });
}
