import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import { addServiceWorker } from '../../publish/service-worker';
import { BUILT_IN } from './support/app-page';
import { PRELUDE } from './support/music';
import { appDir } from './support/site';
import { expect, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const NEW_HASH = 'f'.repeat(32);
const NEW_DIR = `${appDir('web')}-next`;
const isNewVersion = (page) =>
  page
    .locator('meta[name=next]')
    .count()
    .then(Boolean, () => false);

test.use({ serviceWorkers: 'allow' });
test.describe.configure({ mode: 'default' });

// The next version is this one with another page and another name for its piano sound.
test.beforeAll(async () => {
  await rm(NEW_DIR, { recursive: true, force: true });
  const filter = (file) => !path.basename(file).startsWith('sw');
  await cp(appDir('web'), NEW_DIR, { recursive: true, filter });
  const files = await readdir(NEW_DIR, { recursive: true });
  const [page, bundle, pack] = ['.html', '.js', '.pack'].map((extension) =>
    path.join(
      NEW_DIR,
      files.find((file) => file.endsWith(extension)),
    ),
  );
  const edit = async (file, from, to) =>
    writeFile(file, (await readFile(file, 'utf8')).replaceAll(from, to));
  for (const [file, user] of [
    [pack, bundle],
    [bundle, page],
  ]) {
    const [hash] = /[0-9a-f]{32}/.exec(path.basename(file));
    await edit(user, hash, NEW_HASH);
    await rename(file, file.replace(hash, NEW_HASH));
  }
  await edit(page, '</head>', '<meta name="next"></head>');
  await addServiceWorker(NEW_DIR);
});

async function publishNextVersion(page, site) {
  await page.waitForFunction(() => globalThis.navigator.serviceWorker.controller);
  const next = sirv(NEW_DIR, { maxAge: 0 });
  site.intercept = (request, response, pass) =>
    /^\/(catalog|sounds)\//.test(request.url) ? pass() : next(request, response);
}

test('one reload brings a new version', async ({ app, page, site }) => {
  await app.open();
  await publishNextVersion(page, site);
  await page.reload({ waitUntil: 'commit' });
  await expect.poll(() => isNewVersion(page)).toBe(true);
  await expect(app.title).toHaveText('Catalog');
});

test('a version that arrives in mid-piece waits for the next launch', async ({
  app,
  context,
  page,
  site,
  setAirplaneMode,
}) => {
  await plugInPiano(context);
  await app.open();
  await app.connect(USB_PIANO);
  await page.waitForFunction(() => globalThis.navigator.serviceWorker.controller);
  await app.open('/browse/Baroque');
  await app.songs.row(PRELUDE).click();
  await expect(app.player.miniPlayer).toContainText(`Playing on ${USB_PIANO}`);

  await publishNextVersion(page, site);
  await page.evaluate(async () => {
    const { serviceWorker } = globalThis.navigator;
    const takenOver = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await (await serviceWorker.ready).update();
    await takenOver;
  });
  await setAirplaneMode(true);
  // The running version still finds its own piano sound, which the site no longer has.
  await app.goTo('Output');
  await app.radio(/Built-in/).click();
  await expect(app.player.miniPlayer).toContainText(`Playing on ${BUILT_IN}`);
  expect(await isNewVersion(page)).toBe(false);

  await app.open();
  expect(await isNewVersion(page)).toBe(true);
});
