import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { outsideData } from '../support/outside-data';

/** `[name, bytes]` for every MIDI file of an outside collection, those in zips included. */
export function filesOf(collection) {
  const folder = outsideData(collection);
  return readdirSync(folder, { recursive: true })
    .filter((name) => /\.(mid|kar|rmi|zip)$/i.test(name))
    .flatMap((name) => {
      const bytes = readFileSync(path.join(folder, name));
      return name.endsWith('.zip') ? Object.entries(unzipSync(bytes)) : [[name, bytes]];
    });
}
