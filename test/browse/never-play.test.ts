import { expect, test } from 'vitest';
import { launched, livedIn } from '../library/install';

test('a backup carries the pieces that stations never play, and restoring twice adds none', async () => {
  const old = await livedIn();
  old.backend.addPiece('dirge', new Uint8Array(9), { title: 'Dirge' });
  await old.catalog.refresh();
  await old.library.neverPlay.set('catalog-dirge', true);
  const fresh = await launched();
  await fresh.import(await old.backup());
  await fresh.import(await old.backup());
  await fresh.launch();
  expect(fresh.library.neverPlay.songIds()).toEqual(['catalog-dirge']);
  expect(fresh.library.song('catalog-dirge').title).toBe('Dirge');
});
