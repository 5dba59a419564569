import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { PianoSampler } from '../../../../modules/sampler';
import type { FileStore } from '../../../storage/file-store';
import { discard, diskFailure, scratchFile, writeNew } from './scratch';

export function phoneFiles(): FileStore {
  const root = Paths.document;
  return {
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : undefined;
    },
    async write(path, bytes) {
      try {
        const target = new File(root, path);
        target.parentDirectory.create({ intermediates: true, idempotent: true });
        const draft = scratchFile();
        await writeNew(draft, async (append) => append(bytes));
        await PianoSampler.syncFile(draft.uri);
        // The old file is removed first, and no read may come in between.
        draft.moveSync(target, { overwrite: true });
        // Its new name must outlast a power cut too, since a record is about to rely on it.
        await PianoSampler.syncFile(target.uri);
      } catch (error) {
        throw diskFailure(error, 'save-failed');
      }
    },
    remove: async (path) => discard(new File(root, path)),
    async list(folder) {
      const { exists, uri } = new Directory(root, folder);
      // `Directory.list` would hold the thread while it made a native object for each file.
      return exists ? (await readDirectoryAsync(uri)).map((name) => `${folder}/${name}`) : [];
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
