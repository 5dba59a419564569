import { expect, test } from 'vitest';
import { Failure } from '../../src/runtime/failure';
import { playingThreePieces, tune, withThreePieces } from './three-pieces';

test('Download All fetches what is missing and says how it went', async () => {
  const device = await playingThreePieces();
  device.backend.files.delete('catalog/midi/e.mid');
  device.downloadAll(device.catalogIds());
  await device.wait(100);
  expect(device.toasts.at(-1).text).toBe('Downloaded 1 of 2. E: Piece unavailable');
  expect(device.app.library.downloaded().songIds).toHaveLength(2);
});

test('Download All takes in more songs while its last ones are still coming', async () => {
  const device = await withThreePieces();
  device.backend.downloadMs = 1000;
  device.downloadAll(device.catalogIds().slice(0, 1));
  await device.wait(500);
  device.downloadAll(device.catalogIds());
  expect(device.app.library.downloadAll.state.getState().progress).toEqual({ done: 0, total: 3 });
  // Time for one download only, so the two that were added must have come side by side.
  await device.wait(1100);
  expect(device.toasts.at(-1).text).toBe('Downloaded 3 pieces');
});

async function downloadingTen() {
  const device = await withThreePieces();
  for (const name of 'CDEFGAB')
    device.backend.addPiece(`high-${name.toLowerCase()}`, tune(`${name}5`));
  await device.launch();
  device.backend.downloadMs = 1000;
  device.downloadAll(device.catalogIds());
  await device.wait(1500);
  return device;
}

const askedCount = ({ backend }) => backend.requests.filter((path) => path.endsWith('.mid')).length;

test('Download All asks for no more once the network has gone', async () => {
  const device = await downloadingTen();
  device.backend.offline = true;
  await device.wait(5000);
  expect(device.toasts.at(-1).text).toMatch(/^Downloaded 3 of 10\. Can't download/);
  expect([askedCount(device), device.app.library.downloadAll.state.getState()]).toEqual([6, {}]);
});

test('a cancelled Download All says nothing, and the next one takes up what is left', async () => {
  const device = await downloadingTen();
  device.app.library.downloadAll.cancel();
  await device.wait(5000);
  expect([askedCount(device), device.app.library.downloadAll.state.getState()]).toEqual([6, {}]);
  device.downloadAll(device.catalogIds());
  await device.wait(5000);
  expect(device.toasts.map(({ text }) => text)).toEqual(['Downloaded 7 pieces']);
});

test('Download All goes past a piece that the server fails on, and names it', async () => {
  const device = await withThreePieces();
  const getPiece = device.backend.getPiece.bind(device.backend);
  // The client reports a 500 in this way.
  device.backend.getPiece = (piece, transfer) =>
    piece.fileUrl.endsWith('/c.mid')
      ? Promise.reject(new Failure('offline'))
      : getPiece(piece, transfer);
  const backends = new Set();
  device.app.catalog.state.subscribe(({ backend }) => backends.add(backend));
  device.downloadAll(device.catalogIds());
  await device.wait(100);
  expect(device.toasts.at(-1).text).toBe(
    "Downloaded 2 of 3. C: The catalog couldn't send this piece. Try again later",
  );
  expect([...backends]).toEqual(['online']);
});

test('Clear Downloads stops Download All', async () => {
  const device = await downloadingTen();
  await device.finish(device.app.library.clearDownloads());
  await device.wait(5000);
  expect([askedCount(device), device.app.library.downloadAll.state.getState()]).toEqual([6, {}]);
  expect([device.app.library.downloaded().songIds, device.toasts]).toEqual([[], []]);
});
