import { ownArrangements } from '../support/own-arrangements';
import { PIECES, PRELUDE } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';

const CAROL = 'Deck the Halls';

test.use({
  viewport: TABLET_LANDSCAPE,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  catalog: async ({}, provide) =>
    provide({ pieces: [...PIECES, ...(await ownArrangements('deck-the-halls'))] }),
});

test('Adjust sets a carol’s verses and introduction as it plays', async ({ app }) => {
  const verses = app.dialog.getByRole('slider', { name: 'Verses' });
  async function expectLength(time) {
    await expect(app.songs.row(CAROL)).toContainText(time);
    await expect(app.player.pane.getByTestId('seek-bar')).toContainText(time);
    await app.player.expectSong(CAROL, 'Playing');
  }

  await app.open();
  await app.search('deck');
  await expect(app.songs.row(CAROL)).toContainText('1:29');
  await app.songs.row(CAROL).click();
  await app.player.press(/^Adjust/);
  await expect(verses).toHaveAttribute('aria-valuetext', '3 verses');
  await app.answer('Increase Verses');
  await app.dialog.getByRole('switch', { name: 'Introduction' }).click();
  await app.answer('Close');
  await expectLength('1:48');

  await app.player.press(/^Adjusted/);
  await app.answer('Reset All');
  await app.answer('Close');
  await expectLength('1:29');

  await app.search(PRELUDE);
  await app.songs.row(PRELUDE).click();
  await app.player.expectSong(PRELUDE, 'Playing');
  await app.player.press(/^Adjust/);
  await expect(app.dialog.getByRole('slider', { name: 'Tempo' })).toBeVisible();
  await expect(verses).toHaveCount(0);
});
