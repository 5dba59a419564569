import { asFailure, type Failure } from '../runtime/failure';

/**
 * These are the words in which IndexedDB and SQLite report a full disk. Dexie and expo-sqlite wrap
 * the error, but keep its text.
 */
const DISK_FULL = /QuotaExceeded|disk is full/;

export function writeFailure(error: unknown): Failure {
  return asFailure(error, DISK_FULL.test(String(error)) ? 'not-enough-storage' : 'save-failed');
}
