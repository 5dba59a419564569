import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DatabasePorts } from '../../../storage/database';
import { closeWhenTakenOver } from '../one-tab';
import { sha256 } from './storage-hash';

export function browserStorage(): DatabasePorts {
  const storage = getRxStorageDexie({
    // By default Chromium reports a write as done before it is on the disk.
    chromeTransactionDurability: 'strict',
    onCreate: closeWhenTakenOver,
  });
  return { storage, sha256 };
}
