import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabasePorts } from '../../storage/database';
import { sqliteStorage } from '../../storage/sqlite-storage';
import { hexOf } from '../hex';

export function phoneStorage(): DatabasePorts {
  return {
    storage: sqliteStorage(() => openDatabaseAsync('library.db')),
    sha256: async (bytes) =>
      hexOf(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}
