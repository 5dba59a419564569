import { AppPage, BUILT_IN } from './support/app-page';
import { NOCTURNE, PIECES, PRELUDE, SARABANDE, songFile } from './support/music';
import { expect, test } from './support/test';

const BANNER = 'Offline — showing downloaded pieces';

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance 4: Online, not downloaded @essential', async ({
    app,
    page,
    site,
    setAirplaneMode,
  }) => {
    const finishDownload = site.holdDownload(PIECES[0], 0.45);
    await app.open();
    await app.enter('Baroque');
    await app.songs.row(PRELUDE).click();
    await app.player.miniPlayer.click();
    await app.player.expectSong(PRELUDE, 'Downloading 45%');
    expect(await app.player.positionS()).toBe(0);
    finishDownload();
    await app.player.expectSong(PRELUDE, `Playing on ${BUILT_IN}`);
    await app.player.press('Stop');
    await app.player.press('Close Now Playing');
    await expect(page).toHaveURL('/browse/Baroque');

    await page.waitForFunction(() => globalThis.navigator.serviceWorker.controller);
    await setAirplaneMode(true);
    await page.reload();
    await expect(app.screen).toContainText(BANNER);
    await app.songs.row(PRELUDE).click();
    await app.player.miniPlayer.click();
    await app.player.expectSong(PRELUDE, `Playing on ${BUILT_IN}`);
    await expect.poll(() => app.player.positionS()).toBeGreaterThan(0);
  });
});

test('Acceptance 5: Offline @essential', async ({ app, setAirplaneMode }) => {
  await app.open('/browse/Baroque');
  await app.songs.row(SARABANDE).click();
  await expect(app.player.miniPlayer).toContainText('Playing on');
  await app.goTo('Library');

  await setAirplaneMode(true);
  await app.goTo('Catalog');
  await expect(app.screen).toContainText(BANNER);
  await app.button('Baroque, 2 pieces, 1 downloaded').click();
  await expect(app.songs.row(SARABANDE)).toBeEnabled();
  await expect(app.songs.row(PRELUDE)).toBeDisabled();
  await expect(app.screen).toContainText(BANNER);

  await setAirplaneMode(false);
  await expect(app.songs.row(PRELUDE)).toBeEnabled();
  await expect(app.screen).not.toContainText(BANNER);
});

test('an unreachable catalog and a withdrawn piece each say so', async ({ app, site }) => {
  const refuse = (path, status) => (request, response, pass) =>
    request.url.startsWith(path) ? response.writeHead(status).end() : pass();
  site.intercept = refuse('/catalog/', 503);
  await app.open();
  await expect(app.screen).toContainText('Connect once to load the catalog');

  site.intercept = refuse('/catalog/midi/prelude.mid', 404);
  await app.goTo('Library');
  await app.goTo('Catalog', 'Baroque');
  await app.button('Play All').click();
  await app.expectToast(`${PRELUDE}: Piece unavailable`);
  await expect(app.songs.row(PRELUDE)).toContainText('Piece unavailable');
  await expect(app.player.miniPlayer).toHaveAccessibleName(/Sarabande in D minor, Playing/);
});

test('Clear Downloads spares imports, playlists and favorites', async ({ app }) => {
  await app.open('/browse/Romantic');
  await app.drop(songFile('My Waltz'));
  await app.button('Download All').click();
  await expect(app.songs.row(NOCTURNE)).toHaveAccessibleName(/downloaded/);
  await app.goTo('Library', 'Downloaded');
  await app.songs.choose(NOCTURNE, 'Favorite');
  await app.songs.choose(NOCTURNE, 'Add to Playlist', 'New Playlist');
  await app.giveName('Evening');

  await app.goTo('Settings');
  await expect(app.screen).toContainText(`1 piece · ${Math.ceil(PIECES[2].midi.length / 1e3)} KB`);
  await app.button('Clear Downloads').click();
  await app.answer('Clear');
  await expect(app.screen).toContainText('0 pieces · 0 KB');

  await app.open('/library');
  for (const section of ['My MIDI, 1 song', 'Favorites, 1 song', 'Downloaded, None yet']) {
    await expect(app.button(section)).toBeVisible();
  }
  await app.goTo('Library', 'Playlists', 'Evening');
  await app.songs.row(NOCTURNE).click();
  await expect(app.songs.row(NOCTURNE)).toHaveAccessibleName(/downloaded, favorite/);
});

test('Chromium finds the app installable', async ({ launchOptions, playwright, site }) => {
  // Playwright's usual profiles are private windows, which install nothing.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const [page] = profile.pages();
  const devTools = await profile.newCDPSession(page);
  const faults = async () =>
    (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors;
  // Some builds of Chromium find fault with no page, and would prove nothing.
  await page.goto(`${site.url}/catalog/index.json`);
  expect(await faults()).not.toEqual([]);
  await new AppPage(page).open(site.url);
  expect(await faults()).toEqual([]);
  await profile.close();
});
