import { zipSync } from 'fflate';
import { melody, midiFile } from '../support/midi-file';
import { fileOf, PRELUDE, SARABANDE, songFile } from './support/music';
import { buttonIn } from './support/song-list';
import { expect, test } from './support/test';

const LONG_NAME = 'Donaudampfschifffahrtsgesellschaftskapitaenswalzer'.repeat(2);

test('a toast keeps its button in sight beside a long name, and leaves though it was tapped', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await app.drop(songFile(LONG_NAME));
  await expect(buttonIn(app.notices, 'Dismiss')).toBeInViewport({ ratio: 1 });
  await app.notices.getByText(LONG_NAME).click();
  await page.clock.fastForward(7000);
  await expect(app.notices.getByText(LONG_NAME)).toBeHidden();
});

test('toasts of different heights each offer their Undo above a sheet, and Escape still closes the player', async ({
  app,
  page,
}) => {
  const { player } = app;
  await app.open('/browse/Baroque');
  await app.button('Play All').click();
  await app.goTo('Library', 'My MIDI');
  await app.drop(songFile(LONG_NAME));
  await app.songs.choose(LONG_NAME, 'Add to Queue');
  await player.miniPlayer.click();
  await player.queue.choose(SARABANDE, 'Remove from Queue');
  await player.queue.choose(LONG_NAME, 'Remove from Queue');
  await player.queue.openMenu(PRELUDE);
  await app.undo(SARABANDE);
  await app.answer('Close');
  await app.undo(LONG_NAME);
  await player.queue.expectTitles(PRELUDE, SARABANDE, LONG_NAME);
  await page.keyboard.press('Escape');
  await expect(player.pane).toBeHidden();
});

test('an open sheet follows a change of theme', async ({ app, page }) => {
  await app.open('/browse/Baroque');
  await app.songs.openMenu(PRELUDE);
  await expect(app.dialog.getByRole('heading')).toHaveCSS('color', 'rgb(28, 24, 20)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.dialog.getByRole('heading')).toHaveCSS('color', 'rgb(245, 239, 226)');
});

test('after a reload, Back climbs the folders, even one named "undefined"', async ({
  app,
  page,
}) => {
  const files = { 'Rags/Slow.mid': midiFile(melody('C4')), 'Fast.mid': midiFile(melody('D4')) };
  await app.open('/library/my-midi');
  await app.drop(fileOf('songs.zip', zipSync({ undefined: files })));
  await app.answer('Done');
  for (const folder of ['undefined', 'Rags']) {
    await app.enter(folder);
    await expect(page).toHaveURL(new RegExp(folder));
    await page.reload();
    await expect(app.title).toHaveText(folder);
  }
  for (const title of ['undefined', 'My MIDI', 'Library']) {
    await app.button('Back').click();
    await expect(app.title).toHaveText(title);
    if (title === 'undefined') await app.songs.expectTitles('Fast');
  }
});
