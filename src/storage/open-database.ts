import pLimit from 'p-limit';
import { createRxDatabase, type RxCollection, type RxJsonSchema } from 'rxdb';
import { slicesOf } from '../runtime/slices';
import { type Database, type DatabasePorts, ROWS_AT_ONCE, type Table } from './database';
import { withoutOldVersions } from './without-old-versions';
import { writeFailure } from './write-failure';

type TableName = Exclude<keyof Database, 'close'>;

interface Row {
  readonly id: string;
}

interface StoredRow {
  id: string;
  row: Row;
}

/**
 * RxDB refuses to open a collection whose schema differs at all from the one it was made with. So
 * the schema leaves the record's fields open, and a new optional field needs no migration.
 */
const schemaAt = (version: number): RxJsonSchema<StoredRow> => ({
  version,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 256 }, row: { type: 'object' } },
  required: ['id', 'row'],
});

const COLLECTIONS = {
  queue: { schema: schemaAt(0) },
  cursor: { schema: schemaAt(0) },
  devices: { schema: schemaAt(0) },
  settings: { schema: schemaAt(0) },
  adjustments: { schema: schemaAt(0) },
  songs: { schema: schemaAt(0) },
  arrivals: { schema: schemaAt(0) },
  playlists: { schema: schemaAt(0) },
  favorites: { schema: schemaAt(0) },
  history: { schema: schemaAt(0) },
} satisfies Record<TableName, unknown>;

function tableOf(collection: RxCollection<StoredRow>): Table<Row> & { drain(): Promise<void> } {
  const inTurn = pLimit(1);
  const write = <Item>(
    items: readonly Item[],
    writeSome: (some: Item[]) => Promise<{ error: unknown[] }>,
  ): Promise<void> =>
    inTurn(async () => {
      for (const some of slicesOf(items, ROWS_AT_ONCE)) {
        const { error } = await writeSome(some);
        if (error.length > 0) throw error[0];
      }
    }).catch((error: unknown) => {
      throw writeFailure(error);
    });

  return {
    all: () => inTurn(async () => (await collection.find().exec()).map((doc) => doc.toJSON().row)),
    get: <Id extends string>(id: Id) =>
      inTurn(
        async () => (await collection.findOne(id).exec())?.toJSON().row as { id: Id } | undefined,
      ),
    put: (rows) =>
      write(rows, (some) => collection.bulkUpsert(some.map((row) => ({ id: row.id, row })))),
    remove: (ids) => write(ids, (some) => collection.bulkRemove(some)),
    drain: () => inTurn(() => undefined),
  };
}

/** Rejects if the database will not open, and leaves it as it is. */
export async function openDatabase({ storage, sha256 }: DatabasePorts): Promise<Database> {
  const database = await createRxDatabase({
    name: 'library',
    storage: withoutOldVersions(storage),
    multiInstance: false,
    eventReduce: false,
    // A launch that failed half-way may still hold the database when it is tried again.
    closeDuplicates: true,
    // With no attachments, RxDB hashes nothing but the text of schemas.
    hashFunction: (text) => sha256(new TextEncoder().encode(text as string)),
  });
  const collections = await database.addCollections(COLLECTIONS).catch(async (error: unknown) => {
    await Promise.allSettled([database.close()]);
    throw error;
  });
  const tables = Object.values(collections).map((each) => [each.name, tableOf(each)] as const);
  return {
    ...(Object.fromEntries(tables) as unknown as Pick<Database, TableName>),
    async close() {
      await Promise.all(tables.map(([, table]) => table.drain()));
      await database.close();
    },
  };
}
