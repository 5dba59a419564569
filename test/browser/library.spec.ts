import { NOCTURNE, PRELUDE, SARABANDE, songFile } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const WALTZ = 'My Waltz';

test.describe(() => {
  test.use({ viewport: TABLET_LANDSCAPE });

  test('Acceptance 10: Playlist with imported song @essential', async ({ app }) => {
    await app.open('/library/my-midi');
    await app.pick('Import', songFile(WALTZ));
    await app.songs.choose(WALTZ, 'Favorite');
    await app.songs.choose(WALTZ, 'Add to Playlist', 'New Playlist');
    await app.giveName('Evening');
    await app.goTo('Catalog', 'Romantic');
    await app.songs.choose(NOCTURNE, 'Add to Playlist', /^Evening/);
    await app.goTo('Library', 'Playlists', 'Evening');
    await app.songs.expectTitles(WALTZ, NOCTURNE);
    await app.button('Play All').click();
    await app.player.expectSong(WALTZ, 'Playing');
    await app.player.queue.expectTitles(WALTZ, NOCTURNE);

    await app.goTo('Library', 'My MIDI');
    await app.songs.choose(WALTZ, 'Delete', 'Delete');
    await app.player.expectSong(NOCTURNE, 'Playing');
    await expect(app.player.pane).toContainText('1 of 1');
    await app.player.queue.expectTitles(NOCTURNE);
    await app.player.press('Pause');
    await app.goTo('Library');
    for (const section of ['My MIDI, None yet', 'Favorites, None yet', 'Recently Played, 1 play']) {
      await expect(app.button(section)).toBeVisible();
    }
    await app.goTo('Library', 'Playlists', 'Evening');
    await app.songs.expectTitles(NOCTURNE);
  });
});

test('a playlist is made, renamed, reordered, thinned out and deleted', async ({ app }) => {
  await app.open('/library/playlists');
  await app.button('New Playlist').click();
  await app.giveName(' ');
  await expect(app.dialog.getByRole('alert')).toHaveText('Enter a name');
  await app.giveName('x'.repeat(61));
  await expect(app.dialog.getByRole('alert')).toHaveText('Use at most 60 characters');
  await app.giveName('Evening');
  await app.search('in');
  for (const title of [PRELUDE, SARABANDE, NOCTURNE]) {
    await app.songs.choose(title, 'Add to Playlist', /^Evening/);
  }

  await app.goTo('Library', 'Playlists', 'Evening');
  await app.songs.expectTitles(PRELUDE, SARABANDE, NOCTURNE);
  await app.songs.drag(PRELUDE, NOCTURNE);
  await app.songs.expectTitles(SARABANDE, NOCTURNE, PRELUDE);
  await app.songs.choose(NOCTURNE, 'Move Up');
  await app.songs.expectTitles(NOCTURNE, SARABANDE, PRELUDE);
  await app.songs.choose(SARABANDE, 'Remove from Playlist');
  await app.songs.expectTitles(NOCTURNE, PRELUDE);
  await app.undo('Removed');
  await app.songs.expectTitles(NOCTURNE, SARABANDE, PRELUDE);
  await app.songs.choose('Evening', 'Rename');
  await app.giveName('Sunday');
  await expect(app.dialog).toBeHidden();

  await app.page.reload();
  await expect(app.title).toHaveText('Sunday');
  await app.songs.expectTitles(NOCTURNE, SARABANDE, PRELUDE);
  await app.songs.choose('Sunday', 'Delete', 'Delete');
  await expect(app.title).toHaveText('Playlists');
  await expect(app.screen).not.toContainText('Sunday');
});

test('songs are found, renamed, made favorites and listed once played', async ({ app }) => {
  const etude = 'Étude after Chopin';
  await app.open('/library/my-midi');
  await app.drop(songFile(WALTZ));
  await app.songs.choose(WALTZ, 'Rename');
  await app.giveName(etude);
  await app.songs.expectTitles(etude);

  await app.search('c');
  await expect(app.screen).toContainText('Type at least 2 characters');
  await app.search('waltz');
  await expect(app.screen).toContainText('Nothing matches “waltz”');
  await app.search('CHOPIN etude');
  await app.songs.expectTitles(etude);
  await app.search('');
  await app.button('Chopin').click();
  await app.songs.expectTitles(NOCTURNE, etude);
  for (const name of ['Catalog', 'My MIDI']) {
    await expect(app.screen.getByRole('heading', { name })).toBeVisible();
  }

  await app.songs.choose(NOCTURNE, 'Favorite');
  for (const title of [NOCTURNE, etude]) {
    await app.songs.choose(title, 'Play');
    await expect(app.player.miniPlayer).toHaveAccessibleName(new RegExp(`${title}, Playing`));
  }
  await app.search('noktern');
  await expect(app.screen).toContainText('1 close result');
  await app.search('');
  await app.button('Search again for Chopin').click();
  await app.songs.expectTitles(NOCTURNE, etude);

  await app.goTo('Library', 'Favorites');
  await app.songs.choose(NOCTURNE, 'Remove from Favorites');
  await expect(app.songs.rows).toHaveCount(0);
  await app.undo();
  await app.songs.expectTitles(NOCTURNE);

  await app.goTo('Library', 'Recently Played');
  await app.songs.expectTitles(etude, NOCTURNE);
  await expect(app.songs.row(etude)).toContainText(/played .+ ago/);
  await app.button('Clear').click();
  await app.answer('Clear');
  await expect(app.screen).toContainText('The last 100 songs that you play will be listed here');
});

test('analytics wait for their notice, are an id and an event, and can be stopped', async ({
  app,
  context,
  site,
}) => {
  const sent = [];
  context.on('request', (request) => {
    const isOwn = new URL(request.url()).origin === site.url;
    if (!isOwn || request.method() !== 'GET') sent.push([request.url(), request.postData()]);
  });
  async function importAndPlay(title) {
    await app.drop(songFile(title));
    await app.goTo('Library', 'My MIDI');
    await app.songs.row(title).click();
    await expect(app.player.miniPlayer).toHaveAccessibleName(new RegExp(`${title}, Playing`));
  }
  async function setSharing(on) {
    await app.goTo('Settings');
    await app.switch('Share anonymous analytics').click();
    await expect(app.switch('Share anonymous analytics')).toBeChecked({ checked: on });
  }
  await plugInPiano(context);
  await app.open();
  await importAndPlay('My March');
  await app.goTo('Catalog');
  await expect(app.switch('Share anonymous analytics')).toBeChecked();
  await app.button('Got It').click();
  await expect(app.button('Got It')).toBeHidden();
  await importAndPlay(WALTZ);
  await setSharing(false);
  await importAndPlay('My Polka');
  await setSharing(true);
  await app.connect(USB_PIANO);

  const events = ['import_done', 'play_started', 'output_connected'];
  await expect.poll(() => site.analytics.map(({ event }) => event)).toEqual(events);
  const address = `${site.url}/analytics?install=${site.analytics[0].install}`;
  await expect.poll(() => sent).toEqual(events.map((event) => [`${address}&event=${event}`, null]));
});
