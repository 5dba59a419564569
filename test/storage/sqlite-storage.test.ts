import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { queryObjects } from 'node:v8';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, now, prepareQuery } from 'rxdb';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { groupBy } from '../../src/runtime/grouping';
import { openDatabase } from '../../src/storage/open-database';
import { sqliteStorage } from '../../src/storage/sqlite-storage';
import { memoryDatabase } from '../support/memory-database';
import { sha256 } from '../support/memory-file-store';
import { seeded } from '../support/seeded';
import { sqliteDatabase } from '../support/sqlite-database';

const folder = mkdtempSync(path.join(tmpdir(), 'sqlite-storage-'));
afterAll(() => rmSync(folder, { recursive: true }));

const databaseOn = (sql) => openDatabase({ storage: sqliteStorage(async () => sql), sha256 });

const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 20 },
    n: { type: 'number' },
    text: { type: 'string' },
  },
});
const PARAMS = { databaseName: 'test', collectionName: 'things', schema, options: {} };

const id = fc.constantFrom('a', 'A', '1', '01', 'é', `"'\\`, '🎹');
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud83c'));
const row = fc.record({
  id,
  text,
  n: fc.nat(5),
  _deleted: fc.boolean(),
  based: fc.constantFrom('latest', 'latest', 'stale', 'nothing'),
});
const query = fc.record({
  selector: fc.oneof(
    fc.constant({}),
    fc.record({ _deleted: fc.record({ $eq: fc.boolean() }), n: fc.record({ $gte: fc.nat(5) }) }),
  ),
  sort: fc.constantFrom([{ id: 'asc' }], [{ n: 'desc' }]),
  skip: fc.nat(2),
  limit: fc.option(fc.integer({ min: 1, max: 4 }), { nil: undefined }),
});
const operation = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ write: fc.uniqueArray(row, { selector: (it) => it.id, minLength: 1 }) }),
  },
  fc.record({ find: fc.uniqueArray(id), withDeleted: fc.boolean() }),
  fc.record({ query }),
  fc.constantFrom({ cleanUp: true }, { reopen: true }),
);

/** Everything that the storage answers and announces. */
async function answersOf(newStorage, operations, startMs) {
  const answers = [];
  let instance, listening;
  async function open() {
    listening?.unsubscribe();
    await instance?.close();
    instance = await newStorage().createStorageInstance(PARAMS);
    listening = instance
      .changeStream()
      .subscribe(({ events, checkpoint }) => answers.push(events, checkpoint));
  }
  await open();
  for (const [step, { write, find, withDeleted, query, cleanUp }] of operations.entries()) {
    if (write) {
      const rows = [];
      for (const { based, ...fields } of write) {
        const [latest] = await instance.findDocumentsById([fields.id], true);
        const previous = latest && { latest, stale: { ...latest, _rev: '1-other' } }[based];
        const meta = { _rev: `${step + 1}-own`, _meta: { lwt: startMs + step }, _attachments: {} };
        rows.push({ previous, document: { ...fields, ...meta } });
      }
      answers.push(await instance.bulkWrite(rows, 'test'));
    } else if (find) answers.push(await instance.findDocumentsById(find, withDeleted));
    else if (query) {
      const prepared = (mango) =>
        prepareQuery(schema, normalizeMangoQuery(schema, structuredClone(mango)));
      answers.push(await instance.query(prepared(query)));
      answers.push((await instance.count(prepared({ selector: query.selector }))).count);
    } else if (cleanUp) while (!(await instance.cleanup(0)));
    else await open();
  }
  await instance.close();
  return answers;
}

test("it answers as RxDB's memory storage does", async () => {
  const property = fc.asyncProperty(
    fc.array(operation, { size: 'medium', maxLength: 25 }),
    async (some) => {
      const operations = [
        ...some,
        { reopen: true },
        { query: { selector: {}, sort: [{ n: 'desc' }] } },
      ];
      const [sql, memory, startMs] = [sqliteDatabase(), memoryDatabase().storage, now() - 60_000];
      const ours = await answersOf(() => sqliteStorage(async () => sql), operations, startMs);
      await sql.closeAsync();
      expect(ours).toEqual(await answersOf(() => memory, operations, startMs));
    },
  );
  await fc.assert(property, seeded(20));
});

test('killed in mid-write, it loses nothing acknowledged and keeps no half of a write', async () => {
  const file = path.join(folder, 'killed.db');
  const writer = path.join(folder, 'writer.cjs');
  const entryPoints = [path.join(import.meta.dirname, 'endless-writer.ts')];
  buildSync({
    entryPoints,
    outfile: writer,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });

  const acknowledged = [];
  for (const fatalWrite of [2, 151, 2100]) {
    const env = { ...process.env, NODE_PATH: path.resolve('node_modules') };
    const run = spawnSync(process.execPath, [writer, file, String(fatalWrite)], {
      env,
      encoding: 'utf8',
    });
    expect(run).toMatchObject({ signal: 'SIGKILL', stderr: '' });
    acknowledged.push(...run.stdout.split('\n').slice(0, -1));
    // This build locks with a folder, which outlives its process as a real lock does not.
    rmSync(`${file}.lock`, { recursive: true });
  }

  const sql = sqliteDatabase(file);
  const batches = groupBy(await (await databaseOn(sql)).playlists.all(), ({ name }) => name);
  expect(acknowledged.length).toBeGreaterThan(30);
  expect([...batches.keys()]).toEqual(expect.arrayContaining(acknowledged));
  for (const batch of batches.values()) expect(batch.length).toBe(20);
  expect(await sql.getAllAsync('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  await sql.closeAsync();
});

test('a full disk is named, changes nothing, and does not stop later writes', async () => {
  const sql = sqliteDatabase();
  const { playlists } = await databaseOn(sql);
  await playlists.put([{ id: 'a', name: 'Before' }]);
  await sql.execAsync('PRAGMA max_page_count = 20');
  await expect(playlists.put([{ id: 'a', name: 'x'.repeat(200_000) }])).rejects.toMatchObject({
    reason: 'not-enough-storage',
  });
  await playlists.put([{ id: 'b', name: 'After' }]);
  expect(await playlists.all()).toMatchObject([{ name: 'Before' }, { name: 'After' }]);
});

test('calls take effect in their order, replace whole rows, and land before it closes', async () => {
  const sql = sqliteDatabase();
  const database = await databaseOn(sql);
  void database.cursor.put([{ id: 'cursor', positionMs: 1 }]);
  void database.cursor.remove(['cursor']);
  const between = database.cursor.get('cursor');
  void database.cursor.put([{ id: 'cursor', positionMs: 2, currentKey: 7 }]);
  void database.cursor.put([{ id: 'cursor', positionMs: 3 }]);
  const last = database.cursor.get('cursor');
  await database.close();
  expect([await between, await last]).toEqual([undefined, { id: 'cursor', positionMs: 3 }]);
  expect(await (await databaseOn(sql)).cursor.all()).toEqual([await last]);
});

test('rows that have been replaced are not kept in memory', async () => {
  class SongIds extends Array {}
  const { queue } = await databaseOn(sqliteDatabase());
  for (const songId of 'abcdefgh') await queue.put([{ id: 'queue', songIds: SongIds.of(songId) }]);
  expect([...(await queue.get('queue')).songIds]).toEqual(['h']);
  await expect.poll(() => queryObjects(SongIds)).toBe(1);
});

test('a file that is no database is refused and left as it is', async () => {
  const file = path.join(folder, 'broken.db');
  const content = 'This was a database once. '.repeat(500);
  writeFileSync(file, content);
  await expect(databaseOn(sqliteDatabase(file))).rejects.toThrow('not a database');
  expect(readFileSync(file, 'utf8')).toBe(content);
});

test('a database that failed to open is all there on the next try', async () => {
  const sql = sqliteDatabase();
  await (await databaseOn(sql)).favorites.put([{ id: 'a' }]);
  const getAllAsync = (source, params) =>
    params[0].includes('favorites')
      ? Promise.reject(new Error('disk I/O error'))
      : sql.getAllAsync(source, params);
  await expect(databaseOn({ ...sql, getAllAsync })).rejects.toThrow('disk I/O error');
  expect(await (await databaseOn(sql)).favorites.all()).toEqual([{ id: 'a' }]);
});

test(
  'tables need no timers, which stand still on a locked Android phone',
  { timeout: 5000 },
  async () => {
    const { adjustments } = await databaseOn(sqliteDatabase());
    vi.useFakeTimers();
    onTestFinished(() => vi.runOnlyPendingTimers().useRealTimers());
    for (const tempoPct of [80, 90]) {
      await adjustments.put([{ id: 'a', tempoPct }]);
      expect(await adjustments.get('a')).toEqual({ id: 'a', tempoPct });
      expect(await adjustments.get('b')).toBeUndefined();
    }
    await adjustments.remove(['a', 'c']);
    expect(await adjustments.all()).toEqual([]);
  },
);
