import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DatabasePorts } from '../../storage/database';

async function sha256(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function browserStorage(): DatabasePorts {
  // By default Chromium reports a write as done before it is on the disk.
  const storage = getRxStorageDexie({ chromeTransactionDurability: 'strict' });
  return { storage, sha256 };
}
