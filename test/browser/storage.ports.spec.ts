import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { fileStoreContract } from '../contracts/file-store';
import { storedLibraries } from '../storage/fixtures';
import { sha256 } from '../support/memory-file-store';
import { BLANK_ORIGIN, loadInPage } from './support/in-page';

const load = (page) => loadInPage(page, 'test/browser/storage-in-page.ts');

test.beforeEach(({ page }) => load(page));

test('the file store keeps its contract', async ({ page }) => {
  const runCase = async (index) => {
    await new Promise((resolve) => (indexedDB.deleteDatabase('files').onsuccess = resolve));
    await subject.fileStoreContract[index].run(subject.ports.files);
  };
  for (const [index, { name }] of fileStoreContract.entries()) {
    await test.step(name, () => page.evaluate(runCase, index));
  }
});

test('hashes are right, for a sound pack as for a song', async ({ page }) => {
  const pattern = (length) => new Uint8Array(length).map((_, at) => at % 251);
  for (const length of [100, 12e6]) {
    const hash = await page.evaluate(`subject.ports.sha256((${pattern})(${length}))`);
    expect(hash).toBe(await sha256(pattern(length)));
  }
});

test('a write past the quota is named, and leaves the old file whole', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: BLANK_ORIGIN, quotaSize: 3e6 });
  const outcome = await page.evaluate(async () => {
    const { files } = subject.ports;
    await files.write('sounds/a.pack', Uint8Array.of(7));
    const noise = new Uint8Array(6e6).map(() => Math.random() * 256);
    const reason = await files.write('sounds/a.pack', noise).catch((error) => error.reason);
    return { reason, length: (await files.read('sounds/a.pack')).length };
  });
  expect(outcome).toEqual({ reason: 'not-enough-storage', length: 1 });
});

test('a page that the browser holds to be insecure says what it needs', async ({ page }) => {
  const script = await page.locator('script').textContent();
  await page.goto('data:text/html,');
  await page.addScriptTag({ content: script });
  const launching = page.evaluate(() => subject.browserSystem(subject.ports.clock).runAlone());
  await expect(launching).rejects.toThrow('begins with https://');
});

test('persistent storage is asked for once, when there is first music to lose', async ({
  page,
}) => {
  const timesAsked = await page.evaluate(async () => {
    let asked = 0;
    navigator.storage.persist = async () => ++asked > 0;
    const counts = [];
    for (const path of ['catalog/index', 'imports/a.mid', 'downloads/b.mid']) {
      await subject.ports.files.write(path, Uint8Array.of(1));
      counts.push(asked);
    }
    return counts;
  });
  expect(timesAsked).toEqual([0, 1, 1]);
});

test('files and whole folders can be dropped on the page', async ({ page, context }, info) => {
  const names = ['Loose.mid', ...Array.from({ length: 120 }, (_, at) => `Rags/Slow/${at}.mid`)];
  for (const name of names) {
    mkdirSync(path.dirname(info.outputPath(name)), { recursive: true });
    writeFileSync(info.outputPath(name), name);
  }
  await page.evaluate(() => {
    globalThis.dropped = new Promise((resolve) => subject.browserDocuments().onIncoming(resolve));
  });
  const devTools = await context.newCDPSession(page);
  const data = {
    items: [],
    files: [info.outputPath('Loose.mid'), info.outputPath('Rags')],
    dragOperationsMask: 1,
  };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await devTools.send('Input.dispatchDragEvent', { type, x: 50, y: 50, data });
  }
  const found = await page.evaluate(async () => {
    const describe = async ({ folder, name, sizeBytes, read }) => [
      folder ? `${folder}/${name}` : name,
      new TextDecoder().decode(await read(0, sizeBytes)),
    ];
    return Promise.all((await globalThis.dropped).map(describe));
  });
  expect(found.sort()).toEqual(names.map((name) => [name, name]).sort());
});

for (const { name, file, expected } of storedLibraries()) {
  test(`a phone's backup of ${name} is picked, restored and downloaded again`, async ({ page }) => {
    page.once('filechooser', (chooser) => chooser.setFiles(file('backup.zip')));
    // Playwright starts to catch the picker some time after `once`; a load gives it that time.
    await load(page);
    await page.mouse.click(5, 5);
    await page.evaluate(async () => {
      const picked = await subject.browserDocuments().pick();
      await (await subject.launchLibrary(subject.ports)).importer.importFiles(picked);
    });

    await load(page);
    const downloading = page.waitForEvent('download');
    const { portable } = await page.evaluate(async () => {
      const launched = await subject.launchLibrary(subject.ports);
      await subject.browserDocuments().share(launched.exports.backup());
      return subject.describeLibrary(launched);
    });
    expect(portable).toMatchObject(expected.phone.portable);
    const download = await downloading;
    expect(download.suggestedFilename()).toMatch(/^Midi Piano Player backup [\d-]+\.zip$/);
    expect(Object.keys(unzipSync(readFileSync(await download.path())))).toContain(
      'Rags/Lent/Étude 🎹 月.mid',
    );
  });

  test.describe(() => {
    test.use({ storageState: file('browser.json') });

    test(`a browser's database of ${name} opens with everything in it @essential`, async ({
      page,
    }) => {
      const description = await page.evaluate(() =>
        subject.launchLibrary(subject.ports).then(subject.describeLibrary),
      );
      expect(description).toMatchObject(expected.browser);
    });
  });
}
