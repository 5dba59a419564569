import { AppPage } from './support/app-page';
import { NOCTURNE, PIECES, songFile } from './support/music';
import { expect, test } from './support/test';

const WARNING = 'This browser may erase your songs';
const NO_BACKUP = 'No backup has been made here yet.';
const offerIn = (app) => app.screen.getByRole('group', { name: 'Keep Your Library Safe' });

async function importSong(app) {
  await app.open('/library');
  await expect(app.button('My MIDI, None yet')).toBeVisible();
  await expect(offerIn(app)).toBeHidden();
  await app.drop(songFile('My Waltz'));
  await expect(app.button('My MIDI, 1 song')).toBeVisible();
}

test('own work in storage that may be cleared brings an offer to back up', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-03-05T12:00');
  await importSong(app);
  await expect(offerIn(app)).toContainText(NO_BACKUP);
  await app.button('Install App').click();
  await expect(app.dialog).toContainText('Add to Home Screen');
  await app.answer('Close');
  await Promise.all([page.waitForEvent('download'), app.button('Back Up').click()]);
  await expect(offerIn(app)).toContainText('Last backup: March 5, 2027');

  await app.button('Remind me in a month').click();
  await expect(offerIn(app)).toBeHidden();
  await app.goTo('Settings');
  await expect(app.screen).toContainText(WARNING);
  await expect(app.screen).toContainText('Last backup: March 5, 2027');

  await page.clock.setSystemTime('2027-04-05T12:00');
  await app.open('/library');
  await expect(offerIn(app)).toContainText('Last backup: March 5, 2027');
});

test("installing through the browser's own prompt ends the offer", async ({ app, page }) => {
  await importSong(app);
  await expect(offerIn(app)).toBeVisible();
  await page.evaluate(() => {
    async function prompt() {
      globalThis.navigator.storage.persist = async () => true;
      globalThis.dispatchEvent(new Event('appinstalled'));
    }
    globalThis.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await app.button('Install App').click();
  await expect(offerIn(app)).toBeHidden();
  await app.goTo('Settings');
  await expect(app.screen).toContainText(NO_BACKUP);
  await expect(app.screen).not.toContainText(WARNING);
});

test('the screen is kept awake during a download and an import', async ({ app, page, site }) => {
  await page.addInitScript(() => {
    globalThis.wakeLocks = 0;
    globalThis.navigator.wakeLock.request = async () => {
      globalThis.wakeLocks++;
      return { release: async () => globalThis.wakeLocks-- };
    };
  });
  const expectLocks = (count) => expect.poll(() => page.evaluate('wakeLocks')).toBe(count);
  await app.open('/browse/Romantic');
  const finishDownload = site.holdDownload(PIECES[2], 0.5);
  await app.button('Download All').click();
  await expectLocks(1);
  await expect(finishDownload).toPass();
  await expect(app.songs.row(NOCTURNE)).toHaveAccessibleName(/downloaded/);
  await expectLocks(0);

  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const slowDisk = new Promise((resolve) => (globalThis.finishReading = resolve));
    Blob.prototype.arrayBuffer = function () {
      return slowDisk.then(() => arrayBuffer.call(this));
    };
  });
  await app.drop(songFile('My Waltz'));
  await expectLocks(1);
  await page.evaluate('finishReading()');
  await app.expectToast('Imported My Waltz');
  await expectLocks(0);
});

test('Use It Here takes over from a frozen tab, which makes way when it wakes', async ({
  app: first,
  context,
  site,
}) => {
  await importSong(first);
  const second = new AppPage(await context.newPage());
  await second.page.goto('/library');
  // A synchronous request stops the first tab, at no cost, until the site answers it.
  const frozen = new Promise((resolve) => {
    site.intercept = (request, response, pass) =>
      request.url === '/freeze' ? resolve(response) : pass();
  });
  await first.page.evaluate(() => {
    const request = new globalThis.XMLHttpRequest();
    request.open('GET', '/freeze', false);
    setTimeout(() => request.send());
  });
  const response = await frozen;

  await second.button('Use It Here').click();
  await expect(second.button('My MIDI, 1 song')).toBeVisible();
  response.end();
  await expect(first.screen).toContainText('The player is open in another tab');
  await expect(second.button('My MIDI, 1 song')).toBeVisible();
});
