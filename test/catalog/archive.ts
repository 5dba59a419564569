import { once } from 'node:events';
import { createServer } from 'node:http';
import { zipSync } from 'fflate';
import sirv from 'sirv';
import { onTestFinished } from 'vitest';
import { melody, midiFile } from '../support/midi-file';

const COMPOSERS = {
  Early: 'A. Early (c.1680–1750)',
  Late: 'Z. Laté (1810–1849)',
  Rag: 'B. Rag (1868–1917)',
  Traditional: 'Traditional',
};

/** Sixteen notes that no other seed gives. */
export function tune(seed, options = {}) {
  const keyAt = (_, step) => 60 + Math.floor(12 * Math.abs(Math.sin(seed * (step + 1))));
  return melody(Array.from({ length: 16 }, keyAt), { velocity: 127, ...options });
}

const rdfOf = (fields) => `<?xml version="1.0"?>
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns:mp="http://www.mutopiaproject.org/piece-data/0.1/">
<rdf:Description rdf:about=".">
${Object.entries(fields)
  .map(([name, text]) => `  <mp:${name}>${text}</mp:${name}>\n`)
  .join('')}</rdf:Description>
</rdf:RDF>
`;

/** The files of a site with these pieces, numbered from 1. `zip` holds MIDI files by name. */
export function archiveFiles(pieces) {
  const files = { 'datafiles/composers.dat': Object.entries(COMPOSERS).flat().join('\n') };
  const records = pieces.map(({ midi, zip, ...fields }, index) => {
    const name = `piece${index + 1}`;
    const midFile = zip ? `${name}-mids.zip` : `${name}.mid`;
    files[`ftp/All/${name}/${midFile}`] = zip ? zipSync(zip) : (midi ?? midiFile(tune(index + 1)));
    files[`ftp/All/${name}/${name}.rdf`] = rdfOf({
      title: `Air ${index + 1}`,
      composer: 'Early',
      for: 'Piano',
      style: 'Baroque',
      licence: 'Public Domain',
      maintainer: 'Ty Setter',
      maintainerEmail: 'ty@x.test',
      midFile,
      ...fields,
    });
    return `**********\n${index + 1}\nAll/\n${name}\n${name}.ly\n${'-\n'.repeat(26)}\n`;
  });
  return { ...files, 'datafiles/musiccache.dat': `0\n${records.join('')}` };
}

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
