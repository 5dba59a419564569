import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind the methods of expo-sqlite that the storage calls. */
export function sqliteDatabase(file = ':memory:') {
  const database = new sqlite.Database(file);
  // This build has no shared memory, without which a write-ahead log needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async (source, params) => database.all(source, params),
    closeAsync: async () => database.close(),
  };
}
