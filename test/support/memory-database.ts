import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { sha256 } from './memory-file-store';

/**
 * `DatabasePorts` for a new, empty database. Open it again with the same ports to relaunch.
 * Opening one closes any other in memory, as RxDB allows too few collections for two.
 */
export function memoryDatabase() {
  return { storage: { ...getRxStorageMemory(), collectionStates: new Map() }, sha256 };
}
