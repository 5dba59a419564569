import type { RxDocumentData, RxStorage, RxStorageChangeEvent, RxStorageInstance } from 'rxdb';
import { map } from 'rxjs';

type Storage = RxStorage<unknown, unknown>;

function announceLatest<Doc>(instance: RxStorageInstance<Doc, unknown, unknown>) {
  const latest = new Map<string, RxDocumentData<Doc>>();
  function lighten(event: RxStorageChangeEvent<Doc>): RxStorageChangeEvent<Doc> {
    const { operation, documentId } = event;
    latest.set(documentId, event.documentData);
    return {
      operation,
      documentId,
      previousDocumentData: undefined,
      get documentData() {
        return latest.get(documentId)!;
      },
    };
  }
  const changes = instance
    .changeStream()
    .pipe(map((bulk) => ({ ...bulk, events: bulk.events.map(lighten) })));
  return Object.assign(instance, { changeStream: () => changes });
}

/**
 * RxDB keeps each collection's last 100 changes, with the document before and after: 200 copies of
 * a queue of 10,000 songs. This storage's changes only point to the document as it is now, which
 * is enough for a database that uses neither `eventReduce` nor `count()`.
 */
export const withoutOldVersions = (storage: Storage): Storage => ({
  ...storage,
  createStorageInstance: (params) => storage.createStorageInstance(params).then(announceLatest),
});
