import { createHash } from 'node:crypto';
import { Failure } from '../../src/runtime/failure';

export const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A `FileStore` in memory. Set `capacityBytes` to make the disk fill up. */
export class MemoryFileStore {
  contents = new Map();
  capacityBytes = 2 ** 40;

  async read(path) {
    return this.contents.get(path)?.slice();
  }

  async write(path, bytes) {
    if (this.capacityBytes < 2 ** 40 && bytes.length > (await this.freeBytes())) {
      throw new Failure('not-enough-storage');
    }
    this.contents.set(path, Uint8Array.from(bytes));
  }

  async remove(path) {
    this.contents.delete(path);
  }

  async list(folder) {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  async freeBytes() {
    let freeBytes = this.capacityBytes;
    for (const bytes of this.contents.values()) freeBytes -= bytes.length;
    return freeBytes;
  }
}
