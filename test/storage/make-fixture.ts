import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { version } from '../../package.json';
import { sqliteStorage } from '../../src/storage/sqlite-storage';
import { loadInPage } from '../browser/support/in-page';
import { bytesOf } from '../support/launch-library';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { sqliteDatabase } from '../support/sqlite-database';
import { chromiumLaunchOptions } from '../support/system-tool';
import { FIXTURES_FOLDER } from './fixtures';
import { describeLibrary, fillLibrary } from './stored-library';

// Stores a library with the present version: npx tsx test/storage/make-fixture.ts

const folder = path.join(FIXTURES_FOLDER, `library-${version}`);

function save(name, content) {
  mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
  writeFileSync(path.join(folder, name), content);
}

async function storeAsPhone() {
  const sql = sqliteDatabase(path.join(folder, 'phone.db'));
  const files = new MemoryFileStore();
  const storage = sqliteStorage(async () => sql);
  const launched = await fillLibrary({ storage, sha256, files, clock: new ManualClock() });
  const description = await describeLibrary(launched);
  save('backup.zip', await bytesOf(launched.exports.backup()));
  await launched.database.close();
  await sql.closeAsync();
  for (const [name, bytes] of files.contents) save(`phone-files/${name}`, bytes);
  return description;
}

async function storeAsBrowser() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await loadInPage(page, 'test/browser/storage-in-page.ts');
    const description = await page.evaluate(
      'subject.fillLibrary(subject.ports).then(subject.describeLibrary)',
    );
    save('browser.json', JSON.stringify(await page.context().storageState({ indexedDB: true })));
    return description;
  } finally {
    await browser.close();
  }
}

async function main() {
  // Fails if this version has one already.
  mkdirSync(folder);
  const expected = { phone: await storeAsPhone(), browser: await storeAsBrowser() };
  save('expected.json', `${JSON.stringify(expected, null, 2)}\n`);
}

void main();
