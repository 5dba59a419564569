import fs from 'node:fs';
import { openDatabase } from '../../src/storage/open-database';
import { sqliteStorage } from '../../src/storage/sqlite-storage';
import { sha256 } from '../support/memory-file-store';
import { sqliteDatabase } from '../support/sqlite-database';

// Saves batches of 20 playlists and prints the name of each once it is acknowledged. It kills
// itself half-way through one of SQLite's writes to the disk.

const [file, fatalWrite] = process.argv.slice(2);
const { writeSync } = fs;

async function main() {
  const storage = sqliteStorage(async () => sqliteDatabase(file));
  const { playlists } = await openDatabase({ storage, sha256 });
  let writes = 0;
  fs.writeSync = (descriptor, buffer, offset, length, position) => {
    if (++writes < Number(fatalWrite))
      return writeSync(descriptor, buffer, offset, length, position);
    writeSync(descriptor, buffer, offset, length >> 1, position);
    process.kill(process.pid, 'SIGKILL');
  };
  const songIds = Array(100).fill('a song with a fairly long id');
  for (let batch = 0; batch < 1000; batch++) {
    const name = `${fatalWrite}/${batch}`;
    await playlists.put(
      Array.from({ length: 20 }, (_, at) => ({ id: `${name}/${at}`, name, songIds })),
    );
    writeSync(1, `${name}\n`);
  }
}

void main();
