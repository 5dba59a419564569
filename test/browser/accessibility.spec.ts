import { expectNoViolations } from './support/axe';
import { PRELUDE, songFile } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any main screen, ${colorScheme}`, async ({
    app,
    context,
    page,
  }) => {
    const check = (name) => expectNoViolations(page, name);
    async function visit(...path) {
      await app.goTo(...path);
      await check(path.join(' > '));
    }
    // Text that is fading in or out has no contrast to measure.
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await plugInPiano(context);
    await app.open();
    await visit('Library', 'My MIDI');
    await app.pick('Import', [songFile('Waltz in F'), songFile('Polka in F')]);
    await expect(app.dialog).toBeVisible();
    await check('Import summary');
    await app.answer('Done');
    await check('My MIDI, with songs');

    await app.goTo('Output');
    await app.radio(USB_PIANO).click();
    await expect(app.title).toHaveText('Set-up');
    await check('Set-up');
    await visit('Output');
    await app.button(`Piano Settings for ${USB_PIANO}`).click();
    await expect(page).toHaveURL(/output\/instrument/);
    await check('Piano Settings');

    await visit('Catalog');
    await app.enter('Baroque');
    await app.songs.row(PRELUDE).click();
    await app.player.miniPlayer.click();
    await app.player.expectSong(PRELUDE, 'Playing');
    await check('Now Playing');
    await app.player.press('Pause');
    await app.player.press('Close Now Playing');
    await expect(app.title).toHaveText('Baroque');
    await check('A genre');
    await app.songs.openMenu(PRELUDE);
    await expect(app.dialog).toBeVisible();
    await check("A song's menu");
    await app.answer('Favorite');
    await app.songs.choose(PRELUDE, 'Add to Playlist', 'New Playlist');
    await app.giveName('');
    await check('A refused name');
    await app.giveName('Evening');

    await visit('Library');
    for (const section of ['Favorites', 'Recently Played', 'Downloaded', 'Playlists']) {
      await visit('Library', section);
    }
    await app.enter('Evening');
    await check('A playlist');
    await app.search('in');
    await expect(app.songs.rows).toHaveCount(5);
    await check('Search');
    await visit('Settings');
    await visit('Settings', 'Privacy');
    await visit('Settings', 'Licenses');
    await page.setViewportSize(TABLET_LANDSCAPE);
    await app.player.expectSong(PRELUDE, 'Paused');
    await visit('Catalog');
  });
}
