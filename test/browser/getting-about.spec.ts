import { BUILT_IN } from './support/app-page';
import { NOCTURNE, PIECES, PRELUDE, SARABANDE } from './support/music';
import { expect, PHONE, TABLET_LANDSCAPE, TABLET_PORTRAIT, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

test.use({ viewport: TABLET_LANDSCAPE });

test('Acceptance 11: Tablet landscape @essential', async ({ app, page }) => {
  const { player } = app;
  async function expectThreeColumns() {
    await player.expectSong(PRELUDE, `Playing on ${BUILT_IN}`);
    await expect(player.position).toBeInViewport();
    await expect(player.queue.row(PRELUDE)).toBeInViewport({ ratio: 0.9 });
    const [sidebar, content, pane] = await Promise.all(
      [page.getByRole('navigation'), app.screen, player.pane].map((column) => column.boundingBox()),
    );
    expect(sidebar.x + sidebar.width).toBeLessThanOrEqual(content.x);
    expect(content.x + content.width).toBeLessThanOrEqual(pane.x);
  }
  await app.open();
  await app.enter('Baroque');
  await app.button('Play All').click();
  await expectThreeColumns();
  await app.goTo('Catalog');
  await expectThreeColumns();
  await app.enter('Romantic');
  await expectThreeColumns();

  await test.step('the queue is rearranged beside the list', async () => {
    await player.press('Pause');
    await app.songs.choose(NOCTURNE, 'Play Next');
    await player.queue.expectTitles(PRELUDE, NOCTURNE, SARABANDE);
    await player.queue.choose(NOCTURNE, 'Move Down');
    await player.queue.expectTitles(PRELUDE, SARABANDE, NOCTURNE);
    await player.press('Clear Queue');
    await expect(player.queue.rows).toHaveCount(0);
    await app.undo();
    await player.queue.choose(SARABANDE, 'Remove from Queue');
    await player.queue.expectTitles(PRELUDE, NOCTURNE);
  });
});

test('a toast stays in reach while a sheet or the player opens and closes', async ({
  app,
  page,
}) => {
  const { dialog, player } = app;
  await page.setViewportSize(PHONE);
  await app.open('/browse/Baroque');
  await app.songs.choose(PRELUDE, 'Add to Queue');
  await app.songs.choose(PRELUDE, 'Favorite');
  await app.songs.choose(PRELUDE, 'Remove from Favorites');
  await app.songs.openMenu(PRELUDE);
  await app.answer('Undo');
  await app.answer('Remove from Favorites');
  await expect(dialog).toBeHidden();

  await player.miniPlayer.click();
  await player.press('Sleep timer');
  await expect(dialog).toContainText(`Removed ${PRELUDE} from Favorites`);
  await app.answer('Close');
  await player.press('Close Now Playing');
  await app.undo();
  await expect(app.songs.row(PRELUDE)).toHaveAccessibleName(/, favorite/);
});

test('a menu acts on its own song, though Undo has moved that meanwhile', async ({ app }) => {
  await app.open();
  await app.search('in');
  await app.songs.choose(PRELUDE, 'Add to Playlist', 'New Playlist');
  await app.giveName('Evening');
  for (const title of [SARABANDE, NOCTURNE]) {
    await app.songs.choose(title, 'Add to Playlist', /^Evening/);
  }
  await app.goTo('Library', 'Playlists', 'Evening');
  await app.button('Play All').click();

  for (const [list, remove] of [
    [app.songs, 'Remove from Playlist'],
    [app.player.queue, 'Remove from Queue'],
  ]) {
    await list.choose(SARABANDE, remove);
    await list.expectTitles(PRELUDE, NOCTURNE);
    await list.openMenu(NOCTURNE);
    await app.undo(`Removed ${SARABANDE}`);
    await app.answer(remove);
    await list.expectTitles(PRELUDE, SARABANDE);
    await app.undo(`Removed ${NOCTURNE}`);
    await list.expectTitles(PRELUDE, SARABANDE, NOCTURNE);
  }
});

test('screens have addresses, and Back retraces them', async ({ app, page }) => {
  async function expectAt(address, title) {
    await expect(page).toHaveURL(address);
    await expect(page).toHaveTitle(`${title} · Midi Piano Player`);
    await expect(app.title).toHaveText(title);
  }
  await page.setViewportSize(PHONE);
  await app.open('/settings/licenses');
  await expect(app.screen).toContainText(PRELUDE);
  await expect(app.screen).toContainText('Public Domain');
  await app.button('Back').click();
  await expectAt('/settings', 'Settings');
  await app.goTo('Catalog', 'Baroque');
  await app.songs.choose(PRELUDE, 'Add to Queue');
  await app.player.miniPlayer.click();
  await expect(page).toHaveURL('/now-playing');

  await page.goBack();
  await expectAt('/browse/Baroque', 'Baroque');
  await page.goBack();
  await expectAt('/browse', 'Catalog');
  await page.goBack();
  await expectAt('/settings', 'Settings');
  await page.goForward();
  await expectAt('/browse', 'Catalog');
  await app.open('/no/such/screen');
  await expect(app.title).toHaveText('Catalog');
});

test('Space and the arrows control playback, except while typing', async ({ app, page }) => {
  const { player } = app;
  await app.open('/browse/Baroque');
  await app.songs.row(PRELUDE).click();
  await player.expectSong(PRELUDE, 'Playing');
  await page.keyboard.press('Space');
  await player.expectSong(PRELUDE, 'Paused');
  await page.keyboard.press('Shift+ArrowRight');
  await player.expectSong(SARABANDE, 'Paused');
  await page.keyboard.press('Shift+ArrowLeft');
  await player.expectSong(PRELUDE, 'Paused');
  for (const [key, positionS] of [
    ['ArrowRight', 5],
    ['ArrowRight', 10],
    ['ArrowLeft', 5],
  ]) {
    await page.keyboard.press(key);
    await expect.poll(() => player.positionS()).toBe(positionS);
  }

  await app.search('in');
  await page.keyboard.type(' minor');
  await page.keyboard.press('ArrowLeft');
  await expect(app.songs.rows).toHaveCount(2);
  await player.expectSong(PRELUDE, 'Paused');
  expect(await player.positionS()).toBe(5);
  await app.goTo('Library');
  await page.keyboard.press('Space');
  await player.expectSong(PRELUDE, 'Playing');
});

test.describe(() => {
  const pieces = Array.from({ length: 60 }, (_, index) => ({
    ...PIECES[0],
    catalogId: `variation-${index + 1}`,
    title: `Variation ${index + 1}`,
  }));
  test.use({ catalog: { pieces } });

  test('rotating keeps the music and the place in the list', async ({ app, context, page }) => {
    const piano = await plugInPiano(context);
    const row = app.songs.row('Variation 30');
    await app.open();
    await app.connect(USB_PIANO);
    await app.goTo('Catalog', 'Baroque');
    await app.songs.row('Variation 1').hover();
    await page.mouse.wheel(0, 2200);
    await expect(row).toBeInViewport();
    await row.click();
    await app.player.expectSong('Variation 30', 'Playing');

    for (const viewport of [PHONE, TABLET_PORTRAIT]) {
      await page.setViewportSize(viewport);
      await expect(app.player.miniPlayer).toHaveAccessibleName(/Variation 30, Playing/);
      await expect(app.player.pane).toBeHidden();
      await expect(row).toBeInViewport();
    }
    await app.player.miniPlayer.click();
    await app.player.expectSong('Variation 30', 'Playing');
    expect((await app.player.pane.boundingBox()).width).toBeLessThan(TABLET_PORTRAIT.width);
    await page.setViewportSize(TABLET_LANDSCAPE);
    await expect(row).toBeInViewport();
    await app.player.expectSong('Variation 30', 'Playing');

    const struck = await piano.struck();
    expect(struck).toEqual(struck.map((_, index) => ['C3', 'E3', 'G3', 'E3'][index % 4]));
    await expect.poll(piano.struck).not.toEqual(struck);
  });
});
