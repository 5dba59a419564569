import pLimit, { type LimitFunction } from 'p-limit';
import {
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  RXDB_VERSION,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb';
import { Subject } from 'rxjs';

/** The part of expo-sqlite's `SQLiteDatabase` that the storage needs. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: string[]): Promise<Row[]>;
}

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS documents (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );`;
const READ = 'SELECT json FROM documents WHERE collection = ?';
// Many rows go as one JSON array, so a write is one statement: all or nothing, in one native call.
const PUT = `
  INSERT OR REPLACE INTO documents (collection, id, json)
  SELECT ?, json_extract(value, '$[0]'), json_extract(value, '$[1]') FROM json_each(?)`;
const PURGE = `
  DELETE FROM documents WHERE collection = ? AND id IN (SELECT value FROM json_each(?))`;
const DROP = 'DELETE FROM documents WHERE collection = ?';

/** Answers from a copy in memory, which changes only after SQLite has committed the write. */
async function openCollection<Doc>(
  sql: SqlDatabase,
  inTurn: LimitFunction,
  params: RxStorageInstanceCreationParams<Doc, unknown>,
): Promise<RxStorageInstance<Doc, unknown, unknown>> {
  ensureRxStorageInstanceParamsAreCorrect(params);
  const { databaseName, collectionName, schema } = params;
  const collection = `${databaseName}/${collectionName}/${schema.version}`;
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as StringKeys<Doc>;
  const idOf = (doc: RxDocumentData<Doc>): string => doc[primaryKey] as string;
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();

  const docs = new Map<string, RxDocumentData<Doc>>();
  for (const { json } of await inTurn(() =>
    sql.getAllAsync<{ json: string }>(READ, [collection]),
  )) {
    const doc = JSON.parse(json) as RxDocumentData<Doc>;
    docs.set(idOf(doc), doc);
  }

  let closed = false;
  const write = <Result>(work: () => Promise<Result>): Promise<Result> =>
    closed ? Promise.reject(new Error(`${collection} is closed`)) : inTurn(work);

  function find({ query }: PreparedQuery<Doc>): RxDocumentData<Doc>[] {
    return [...docs.values()]
      .filter(getQueryMatcher(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  const instance: RxStorageInstance<Doc, unknown, unknown> = {
    databaseName,
    collectionName,
    schema,
    internals: {},
    options: {},
    bulkWrite: (rows, context) =>
      write(async () => {
        const { bulkInsertDocs, bulkUpdateDocs, newestRow, errors, eventBulk } =
          categorizeBulkWriteRows(instance, primaryKey, docs, rows, context);
        if (!newestRow) return { error: errors };
        const written = [...bulkInsertDocs, ...bulkUpdateDocs].map(
          ({ document }) => [idOf(document), document] as const,
        );
        await sql.runAsync(PUT, [collection, JSON.stringify(written)]);
        for (const [id, doc] of written) docs.set(id, doc);
        const checkpoint = { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
        if (eventBulk.events.length > 0) changes.next({ ...eventBulk, checkpoint });
        return { error: errors };
      }),
    findDocumentsById: async (ids, withDeleted) =>
      ids.flatMap((id) => {
        const doc = docs.get(id);
        return doc && (withDeleted || !doc._deleted) ? [doc] : [];
      }),
    query: async (query) => ({ documents: find(query) }),
    count: async (query) => ({ count: find(query).length, mode: 'fast' }),
    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments')),
    changeStream: () => changes.asObservable(),
    cleanup: (minimumDeletedMs) =>
      write(async () => {
        const beforeMs = now() - minimumDeletedMs;
        const ids = [...docs.values()]
          .filter((doc) => doc._deleted && doc._meta.lwt < beforeMs)
          .map(idOf);
        await sql.runAsync(PURGE, [collection, JSON.stringify(ids)]);
        for (const id of ids) docs.delete(id);
        return true;
      }),
    async remove() {
      await write(() => sql.runAsync(DROP, [collection]));
      await instance.close();
    },
    close() {
      closed = true;
      return inTurn(() => changes.complete());
    },
  };
  return instance;
}

/** RxDB on SQLite, with no cap on documents. `open` is called again only if it failed. */
export function sqliteStorage(open: () => Promise<SqlDatabase>): RxStorage<unknown, unknown> {
  const inTurn = pLimit(1);
  let ready: SqlDatabase | undefined;

  async function connect(): Promise<SqlDatabase> {
    if (ready) return ready;
    const sql = await open();
    await sql.execAsync(SET_UP);
    return (ready = sql);
  }

  return {
    name: 'sqlite-json',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: async (params) => openCollection(await inTurn(connect), inTurn, params),
  };
}
