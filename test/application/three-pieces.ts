import { melody, midiFile } from '../support/midi-file';
import { TestDevice } from '../support/test-app';

/** Ten seconds on one key. */
export const tune = (key) => midiFile(melody(Array(20).fill(key), { forMs: 400, velocity: 100 }));

/** A launched app whose catalog has the pieces C, D and E, each on the key of its name. */
export async function withThreePieces(ports = {}) {
  const device = new TestDevice();
  Object.assign(device.ports, ports);
  for (const name of 'CDE') {
    device.backend.addPiece(name.toLowerCase(), tune(`${name}4`), {
      title: name,
      durationMs: 9900,
    });
  }
  await device.launch();
  return device;
}

/** Just over a second into C, on the piano, with D and E to come. */
export async function playingThreePieces(ports = {}) {
  const device = await withThreePieces(ports);
  await device.connectPiano();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(1210);
  return device;
}
