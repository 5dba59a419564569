import { PIECES, songFile } from './support/music';
import { buttonIn } from './support/song-list';
import { expect, test } from './support/test';

const TITLES = ['Air', 'Bourree', 'Canon', 'Duet', 'Echo', 'Fugue'];
const pieces = TITLES.map((title) => ({ ...PIECES[0], catalogId: title.toLowerCase(), title }));

test.use({ viewport: { width: 1400, height: 1300 }, catalog: { pieces } });

const barIn = (scope) => scope.getByRole('toolbar', { name: 'Selection' });

async function act(app, scope, ...names) {
  await buttonIn(barIn(scope), 'Actions').click();
  for (const name of names) await app.answer(name);
}

test('a long press and a Shift-click select a range, which is queued in order', async ({
  app,
  page,
}) => {
  const { queue, pane } = app.player;
  await app.open('/browse/Baroque');
  await app.songs.row('Echo').hover();
  await page.mouse.down();
  await expect(barIn(app.screen)).toContainText('1 selected');
  await page.mouse.up();
  await app.songs.row('Air').click({ modifiers: ['Shift'] });
  await app.songs.row('Canon').click();
  await expect(app.screen.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await act(app, app.screen, 'Add to Queue');
  await queue.expectTitles('Air', 'Bourree', 'Duet', 'Echo');
  await expect(barIn(app.screen)).toBeHidden();

  await test.step('in the queue, Play Next moves the rows and Remove can be undone', async () => {
    await queue.row('Air').click();
    await app.player.press('Select');
    for (const title of ['Echo', 'Duet']) await queue.row(title).click();
    await act(app, pane, 'Play Next');
    await queue.expectTitles('Air', 'Duet', 'Echo', 'Bourree');
    await queue.choose('Duet', 'Select');
    await queue.row('Bourree').click();
    await act(app, pane, 'Remove from Queue');
    await queue.expectTitles('Air', 'Echo');
    await app.undo('Removed 2 songs');
    await queue.expectTitles('Air', 'Duet', 'Echo', 'Bourree');
  });

  await test.step('Escape closes the menu first, and then ends the selection', async () => {
    await app.songs.row('Air').click({ modifiers: ['ControlOrMeta'] });
    await act(app, app.screen);
    await expect(app.dialog).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.dialog).toBeHidden();
    await expect(barIn(app.screen)).toContainText('1 selected');
    await page.keyboard.press('Escape');
    await expect(barIn(app.screen)).toBeHidden();
  });
});

test('Select All fills a playlist, and songs are removed from it or deleted', async ({ app }) => {
  await app.open('/library/my-midi');
  await app.drop(['March', 'Polka', 'Tango', 'Waltz'].map((title) => songFile(title)));
  await app.answer('Done');
  await app.button('Select').click();
  await app.button('Select All').click();
  await act(app, app.screen, 'Add to Playlist', 'New Playlist');
  await app.giveName('Dances');
  await expect(barIn(app.screen)).toBeHidden();

  await app.goTo('Library', 'Playlists', 'Dances');
  for (const title of ['Polka', 'Tango'])
    await app.songs.row(title).click({ modifiers: ['Shift'] });
  await act(app, app.screen, 'Remove from Playlist');
  await app.songs.expectTitles('March', 'Waltz');
  await app.button('Select').click();
  await app.button('Select All').click();
  await act(app, app.screen, 'Delete from My MIDI', 'Delete');
  await expect(app.button('Select')).toBeHidden();
  await app.goTo('Library', 'My MIDI');
  await app.songs.expectTitles('Polka', 'Tango');
});
