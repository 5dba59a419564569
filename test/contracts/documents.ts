import { expect } from 'chai';
import { Failure } from '../../src/runtime/failure';

const fileOf = (name, length) => ({
  name,
  mimeType: 'audio/midi',
  bytes: Uint8Array.from({ length }, (_, at) => at % 251),
});
const AWKWARD_NAME = "Étude #2 [100% live] 月 & 'more'.mid";

async function contentsOf(files) {
  const read = async (file) => [file.name, Array.from(await file.read(0, file.sizeBytes))];
  return (await Promise.all(files.map(read))).sort();
}
const expected = (files) => files.map(({ name, bytes }) => [name, Array.from(bytes)]).sort();

/**
 * Each case is handed `documents`, and the other side, whose files are `{ name, mimeType, bytes }`:
 * `choose(files)` answers the next picker, `send(files)` shares or drops and waits until that has
 * been dealt with, and `received()` gives the file that was shared out.
 */
export const documentsContract = [
  {
    name: 'picks several files, with their names as they are',
    async run({ documents, choose }) {
      const files = [fileOf(AWKWARD_NAME, 300), fileOf('empty.mid', 0)];
      await choose(files);
      expect(await contentsOf(await documents.pick())).to.eql(expected(files));
    },
  },
  {
    name: 'picks nothing when the listener backs out',
    async run({ documents, choose }) {
      await choose([]);
      expect(await documents.pick()).to.eql([]);
    },
  },
  {
    name: 'reads any part of a file, in any order, and stops at its end',
    async run({ documents, choose }) {
      await choose([fileOf('a.mid', 200)]);
      const [file] = await documents.pick();
      const parts = await Promise.all([file.read(198, 500), file.read(3, 6), file.read(7, 7)]);
      expect(parts.map((part) => Array.from(part))).to.eql([[198, 199], [3, 4, 5], []]);
    },
  },
  {
    name: 'hands over files that are sent together once, and together, until told to stop',
    async run({ documents, send }) {
      const arrivals = [];
      const stop = documents.onIncoming((files) => arrivals.push(files));
      const files = [fileOf(AWKWARD_NAME, 30), fileOf('b.mid', 40)];
      await send(files);
      await send([fileOf('c.mid', 5)]);
      stop();
      await send([fileOf('unheard.mid', 5)]);
      expect(arrivals.map(({ length }) => length)).to.eql([2, 1]);
      expect(await contentsOf(arrivals[0])).to.eql(expected(files));
    },
  },
  {
    name: 'shares a file that is written piece by piece',
    async run({ documents, received }) {
      const { name, mimeType, bytes } = fileOf(AWKWARD_NAME, 5000);
      async function writeTo(append) {
        append(bytes.subarray(0, 1234));
        await Promise.resolve();
        append(bytes.subarray(1234));
      }
      await documents.share({ name, mimeType, writeTo });
      expect(expected([await received()])).to.eql(expected([{ name, bytes }]));
    },
  },
  {
    name: 'says why a file could not be shared',
    async run({ documents }) {
      const writeTo = () => Promise.reject(new Failure('file-missing'));
      const sharing = documents.share({ name: 'a.mid', mimeType: 'audio/midi', writeTo });
      expect(await sharing.catch(({ reason }) => reason)).to.equal('file-missing');
    },
  },
];
