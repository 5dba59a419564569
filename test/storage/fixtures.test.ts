import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sqliteStorage } from '../../src/storage/sqlite-storage';
import { incoming, Install, launched } from '../library/install';
import { sqliteDatabase } from '../support/sqlite-database';
import { storedLibraries } from './fixtures';
import { describeLibrary } from './stored-library';

describe.each(storedLibraries())('$name', ({ file, expected }) => {
  test("a phone's database opens with everything in it", async () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'stored-library-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    copyFileSync(file('phone.db'), path.join(folder, 'phone.db'));
    const install = new Install();
    install.backend.offline = true;
    install.storage = sqliteStorage(async () => sqliteDatabase(path.join(folder, 'phone.db')));
    for (const kind of readdirSync(file('phone-files'))) {
      for (const name of readdirSync(file('phone-files', kind))) {
        await install.files.write(`${kind}/${name}`, readFileSync(file('phone-files', kind, name)));
      }
    }
    expect(await describeLibrary(await install.launch())).toMatchObject(expected.phone);
    await install.database.close();
  });

  test('its backup restores', async () => {
    const install = await launched();
    const summary = await install.import(incoming('backup.zip', readFileSync(file('backup.zip'))));
    expect(summary.refused).toEqual([]);
    expect((await describeLibrary(install)).portable).toMatchObject(expected.phone.portable);
    await install.database.close();
  });
});
