import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabasePorts } from '../../../storage/database';
import { sqliteStorage } from '../../../storage/sqlite-storage';
import { hexOf } from '../../hex';
import { forNative } from '../native-bytes';

export function phoneStorage(): DatabasePorts {
  return {
    // Without a new connection, Try Again on Android would share that of the failed launch, and
    // lose it to the garbage collector.
    storage: sqliteStorage(() => openDatabaseAsync('library.db', { useNewConnection: true })),
    sha256: async (bytes) =>
      hexOf(
        await digest(CryptoDigestAlgorithm.SHA256, forNative(bytes) as Uint8Array<ArrayBuffer>),
      ),
  };
}
