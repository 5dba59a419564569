import { openCatalog } from '../../src/catalog/open-catalog';
import { openLibrary } from '../../src/library/open-library';
import { Failure } from '../../src/runtime/failure';
import { openDatabase } from '../../src/storage/open-database';

const NO_BACKEND = { getIndex: () => Promise.reject(new Failure('offline')) };

/** The library without the rest of the app, in Node or in a page. */
export async function launchLibrary({ catalogClient = NO_BACKEND, ...ports }) {
  const database = await openDatabase(ports);
  const catalog = await openCatalog({ ...ports, catalogClient });
  let devices = await database.devices.all();
  const instruments = {
    all: () => devices,
    defaultVolumePct: () => 100,
    async merge(others) {
      await database.devices.put(others);
      devices = [...new Map([...devices, ...others].map((each) => [each.id, each])).values()];
    },
  };
  const opened = await openLibrary({ ...ports, database, catalog, instruments });
  const { changes } = opened.library;
  const loaded =
    changes.getState().loaded ||
    new Promise((done) => changes.subscribe((state) => state.loaded && done()));
  return {
    ...opened,
    database,
    catalog,
    instruments,
    settled: Promise.all([loaded, catalog.refresh()]),
  };
}

export const incoming = (name, bytes, fields = {}) => ({
  name,
  sizeBytes: bytes.length,
  read: async (start, end) => bytes.slice(start, end),
  ...fields,
});

export async function bytesOf(outgoing) {
  const pieces = [];
  await outgoing.writeTo((bytes) => pieces.push(bytes));
  return new Uint8Array(await new Blob(pieces).arrayBuffer());
}
