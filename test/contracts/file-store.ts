import { expect } from 'chai';

const bytes = (...values) => Uint8Array.from(values);
const read = async (files, path) => Array.from(await files.read(path));

/** Each case is handed an empty `FileStore`. */
export const fileStoreContract = [
  {
    name: 'reads back what was written last, even if that is nothing',
    async run(files) {
      await files.write('imports/a.mid', bytes(1, 2, 3));
      await files.write('imports/a.mid', bytes(0, 255));
      await files.write('imports/empty.mid', bytes());
      expect(await read(files, 'imports/a.mid')).to.eql([0, 255]);
      expect(await read(files, 'imports/empty.mid')).to.eql([]);
    },
  },
  {
    name: 'has no trouble with files and folders that are not there',
    async run(files) {
      await files.remove('imports/a.mid');
      expect(await files.read('imports/a.mid')).to.equal(undefined);
      expect(await files.list('imports')).to.eql([]);
    },
  },
  {
    name: 'stores only the bytes in view, and keeps them to itself',
    async run(files) {
      const buffer = bytes(1, 2, 3, 4);
      await files.write('imports/a.mid', buffer.subarray(1, 3));
      buffer.fill(0);
      (await files.read('imports/a.mid')).fill(0);
      expect(await read(files, 'imports/a.mid')).to.eql([2, 3]);
    },
  },
  {
    name: 'lists the files of one folder, without those removed',
    async run(files) {
      const paths = ['imports/a.mid', 'imports/b.mid', 'imports/c.mid', 'imports2/d.mid'];
      await Promise.all(paths.map((path, at) => files.write(path, bytes(at))));
      await files.remove('imports/b.mid');
      expect((await files.list('imports')).sort()).to.eql(['imports/a.mid', 'imports/c.mid']);
      expect(await files.read('imports/b.mid')).to.equal(undefined);
      expect(await read(files, 'imports/c.mid')).to.eql([2]);
    },
  },
  {
    name: 'keeps a file of several megabytes whole, and a shorter one in its place',
    async run(files) {
      for (const length of [3_200_000, 1_100_000]) {
        const large = new Uint8Array(length);
        for (let at = 0; at < length; at += 997) large[at] = at + length / 100_000;
        await files.write('sounds/large.pack', large);
        const stored = await files.read('sounds/large.pack');
        expect(stored.length).to.equal(length);
        expect(stored.findIndex((byte, at) => byte !== large[at])).to.equal(-1);
      }
      expect(await files.list('sounds')).to.eql(['sounds/large.pack']);
    },
  },
  {
    name: 'tells how much room is left',
    async run(files) {
      expect(await files.freeBytes()).to.be.above(0);
    },
  },
];
