import { expectNoViolations } from './support/axe';
import { piece } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';
import { melody } from '../support/midi-file';

const tenMinutes = melody(Array(300).fill('C3 E3 G3 E3').join(' '));
const romantic = (catalogId, title, composer, fields) => ({
  ...piece(catalogId, title, composer, 'Romantic', tenMinutes),
  ...{ notesPerSecond: 2, ...fields },
});
const chopin = (catalogId, title, fields) =>
  romantic(catalogId, title, 'F. Chopin', {
    ...{ composerName: 'Frédéric Chopin', composerYears: '1810–1849' },
    ...fields,
  });
const movement = (number, name) =>
  chopin(`sonata-${number}`, `Sonata No. 2: ${name}`, {
    ...{ workId: 'op35', workTitle: 'Sonata No. 2', movement: number, movementCount: 3 },
  });

const NOCTURNE = 'Nocturne in E-flat';
const EASY = 'Nocturne in E-flat (easy)';
const pieces = [
  chopin('nocturne', NOCTURNE, { fame: 3, year: '1832', key: 'E-flat major', period: 'romantic' }),
  chopin('easy', EASY, { versionOf: 'nocturne' }),
  movement(1, 'I. Grave'),
  movement(3, 'III. Lento'),
  ...Array.from({ length: 80 }, (_, at) => romantic(`g${at}`, `Lyric Piece ${at}`, 'E. Grieg')),
  romantic('june', 'June', 'P. I. Tchaikovsky'),
];

test.use({ catalog: { pieces } });

test('dinner music is one tap, and the station outlasts a reload', async ({ app, page }) => {
  await app.open();
  await app.button('Play Station: Dinner').dblclick();
  await expect(app.player.miniPlayer).toContainText('Playing on');
  await expect(app.button(/Christmas/)).toHaveCount(0);
  await app.button('Dinner station, playing').click();
  await app.player.expectSong(NOCTURNE, 'Playing on');
  await expect(app.player.pane).toContainText(/1 of 5.*Dinner station is on.*50\smin queued/);

  await app.player.press('Next');
  await expect(app.player.pane).toContainText('2 of 6');
  await expect.poll(() => app.player.positionS()).toBeGreaterThan(0);
  await page.reload();
  await expect(app.player.status).toContainText('Paused');
  await app.player.press('Next');
  await expect(app.player.pane).toContainText(/3 of 7.*Dinner station/);
  await app.player.press('End Station');
  await expect(app.player.pane).toContainText(/1\sh\s10\smin in all\s50\smin from here/);
});

test('Never Play skips a piece, and the Catalog lets it be taken back', async ({ app, page }) => {
  await page.setViewportSize(TABLET_LANDSCAPE);
  await app.open();
  await app.button('Play Station: Dinner').click();
  await app.player.expectSong(NOCTURNE, 'Playing on');
  await app.player.press('Never Play This');
  await app.expectToast(`Stations will never play ${NOCTURNE}`);
  await expect(app.player.pane).not.toContainText(NOCTURNE);
  await expect(app.screen).toContainText('FamiliarAll on Never Play');
  await app.enter('Never Play');
  await expect(page).toHaveURL('/never-play');
  await app.button(`Allow ${NOCTURNE}`).click();
  await expect(app.screen).toContainText('Stations may play any piece');
});

test("a composer's station is three taps, on a page of best-known pieces and works", async ({
  app,
  page,
}) => {
  await app.open();
  await app.enter('Composers');
  await app.button('Frédéric Chopin, 1810–1849, 3 pieces').click();
  await app.button('Play Station: Frédéric Chopin').click();
  await expect(app.player.miniPlayer).toContainText('Playing on');
  await page.reload();
  await expect(app.title).toHaveText('Frédéric Chopin');
  await expect(app.screen).toContainText(/3 pieces · 30\smin/);
  await app.songs.expectTitles(NOCTURNE, 'I. Grave', 'III. Lento');
  await expect(app.screen).toContainText(/2 of 3 movements · 20\sminMovement 2 is missing/);
});

test('a genre opens with its best-known pieces, and jumps to a composer', async ({ app }) => {
  await app.open('/browse/Romantic');
  await expect(app.screen.getByRole('heading', { name: 'Best Known' })).toBeVisible();
  for (const [composer, title] of [
    ['Tchaikovsky', 'June'],
    ['Chopin', 'I. Grave'],
    ['Tchaikovsky', 'June'],
  ]) {
    await app.button('Jump to a Composer').click();
    await app.answer(composer);
    await expect(app.songs.row(title)).toBeInViewport();
  }
});

test('Now Playing leads to the details, another version and the composer', async ({ app }) => {
  await app.open('/search');
  await app.search('nocturne');
  await app.songs.row(NOCTURNE).click();
  await app.player.miniPlayer.click();
  await app.player.press(NOCTURNE);
  await expect(app.dialog).toContainText(/Composed1832KeyE-flat major.*The app.*Public Domain/);
  await app.answer(/^Play .*\(easy\)/);
  await app.player.expectSong(EASY, 'Playing on');
  await app.player.press('Open the page of F. Chopin');
  await expect(app.title).toHaveText('Frédéric Chopin');
  await app.button('Back').click();
  await expect(app.title).toHaveText('Catalog');
});

test('offline, a downloaded lesser version is listed and played by stations', async ({
  app,
  setAirplaneMode,
}) => {
  await app.open('/composer?name=F.%20Chopin');
  await app.songs.choose(NOCTURNE, 'Details and Other Versions', /^Play .*\(easy\)/);
  await expect(app.player.miniPlayer).toContainText('Playing on');
  await setAirplaneMode(true);
  await app.goTo('Catalog', 'Composers', 'E. Grieg');
  await expect(app.button('E. Grieg station, None downloaded')).toBeDisabled();
  await app.goTo('Catalog', 'Romantic');
  await expect(app.songs.row(EASY)).toBeEnabled();
  await app.goTo('Catalog');
  await app.button('Play Station: Dinner').click();
  await app.button('Dinner station, playing').click();
  await app.player.expectSong(EASY, 'Playing on');
});

for (const address of ['/browse', '/browse/Romantic', '/composers', '/composer?name=E.%20Grieg']) {
  test(`${address} waits for the index, and says if it cannot be had`, async ({ app, site }) => {
    let refuse;
    const refused = new Promise((resolve) => (refuse = resolve));
    site.intercept = (request, response, pass) =>
      request.url.startsWith('/catalog/') ? refused.then(() => response.destroy()) : pass();
    await app.open(address);
    await expect(app.screen).toContainText('Loading');
    refuse();
    await expect(app.screen).toContainText('Connect once to load the catalog');
    site.intercept = undefined;
    await expect(app.screen).toContainText(/8\d pieces/);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation while choosing music, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize(TABLET_LANDSCAPE);
    await app.open();
    const steps = {
      Station: () => app.button('Play Station: Quiet').click(),
      Composers: () => app.enter('Composers'),
      Composer: () => app.enter('Frédéric Chopin'),
      Details: () => app.songs.choose('Sonata No. 2: I. Grave', 'Details'),
      async 'Never Play'() {
        await app.answer('Close');
        await app.player.press('Never Play This');
        await app.goTo('Catalog', 'Never Play');
      },
      async Jump() {
        await app.goTo('Catalog', 'Romantic');
        await app.button('Jump to a Composer').click();
      },
    };
    for (const [name, step] of Object.entries(steps)) {
      await step();
      await expectNoViolations(page, name);
    }
  });
}
