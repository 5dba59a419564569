import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabasePorts } from '../../storage/database';
import { sqliteStorage } from '../../storage/sqlite-storage';
import { hexOf } from '../hex';
import { forNative } from './native-bytes';

export function phoneStorage(): DatabasePorts {
  return {
    // Or on Android, Try Again would share the failed launch's connection, and lose it to the GC.
    storage: sqliteStorage(() => openDatabaseAsync('library.db', { useNewConnection: true })),
    sha256: async (bytes) =>
      hexOf(
        await digest(CryptoDigestAlgorithm.SHA256, forNative(bytes) as Uint8Array<ArrayBuffer>),
      ),
  };
}
