import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DatabasePorts } from '../../storage/database';
import { sha256 } from './storage-hash';

export function browserStorage(): DatabasePorts {
  // By default Chromium reports a write as done before it is on the disk.
  const storage = getRxStorageDexie({ chromeTransactionDurability: 'strict' });
  return { storage, sha256 };
}
