import { createHash, randomFillSync } from 'node:crypto';
import { sleep } from '../../../src/runtime/clock';

/** Those of the phone under test. The file system and the rest are jest-expo's own stand-ins. */
export const nativeModules = {
  PianoMidi: undefined,
  PianoSampler: undefined,
  ExpoDocumentPicker: undefined,
  ExpoKeepAwake: undefined,
  ExpoSharing: undefined,
  ExpoSQLite: undefined,
  ExpoFetchModule: undefined,
  ExpoCrypto: {
    getRandomValues: (array) => randomFillSync(array),
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  },
};

/** expo-sqlite's native side, over a `sqliteDatabase`. */
export const sqliteModule = (database, openedPaths = new Set()) => ({
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase: class {
    constructor(path, { useNewConnection }) {
      // Android shares a path's connection, and closes it when the earlier handle is collected.
      this.isClosed = openedPaths.has(path) && !useNewConnection;
      openedPaths.add(path);
    }
    initAsync = async () => undefined;
    execAsync = database.execAsync;
    async prepareAsync(statement, source) {
      if (this.isClosed) throw new Error('java.lang.NullPointerException');
      Object.assign(statement, { source });
    }
  },
  NativeStatement: class {
    async runAsync(_database, params) {
      this.rows = await database.getAllAsync(this.source, Object.values(params));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    finalizeAsync = async () => undefined;
  },
});

/** expo-keep-awake's native side as on Android, where each `window` of the app has its own flag. */
export const keepAwakeModule = (phone, tags = new Set()) => ({
  async activate(tag) {
    phone.window.staysOn ||= tags.size === 0;
    tags.add(tag);
  },
  async deactivate(tag) {
    phone.window.staysOn &&= !(tags.size === 1 && tags.has(tag));
    tags.delete(tag);
  },
});

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.bodyBytes ? 200 : 404;
  }
  get _rawHeaders() {
    return [];
  }
}

/** The native side of Expo's `fetch`. It serves what a `FakeCatalogClient` has published. */
export const fetchModule = (backend, clock) => ({
  NativeResponse,
  NativeRequest: class {
    constructor(response) {
      this.response = response;
    }
    async start(url) {
      const path = new URL(url).pathname.slice(1);
      backend.requests.push(path);
      const index = new TextEncoder().encode(JSON.stringify([...backend.records.values()]));
      const isIndex = path === 'catalog/index.json';
      const bodyBytes = isIndex ? index : backend.files.get(path);
      const startStreaming = () =>
        sleep(clock, isIndex ? 0 : backend.downloadMs).then(() => bodyBytes);
      Object.assign(this.response, { bodyBytes, startStreaming });
    }
    cancel = () => undefined;
  },
});
