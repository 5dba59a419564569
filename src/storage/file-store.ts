export const IMPORTS_FOLDER = 'imports';
export const DOWNLOADS_FOLDER = 'downloads';

/** Storage that the system does not purge. Paths are relative: `folder/name`. */
export interface FileStore {
  /** Resolves to undefined if there is no such file. */
  read(path: string): Promise<Uint8Array | undefined>;
  /** The file appears whole or not at all. A full disk rejects with `not-enough-storage`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** This does nothing if there is no such file. */
  remove(path: string): Promise<void>;
  /** The paths of the files in `folder`. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}
