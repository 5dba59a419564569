import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../../publish/command';
import { examineFile } from '../../src/library/examine-file';
import { bytesOf } from '../../src/music/message';
import { parseOptions } from './options';
import { trace } from './trace';

runCommand(async () => {
  const { file, ...options } = parseOptions(process.argv.slice(2));
  // npm runs a script in the project's root, and names the folder it was called from.
  const location = path.resolve(process.env.INIT_CWD ?? '.', file);
  const { score } = await examineFile({
    name: path.basename(location),
    sizeBytes: (await stat(location)).size,
    read: () => readFile(location),
  });
  const lines = (await trace(score, options)).map(({ atMs, message }) =>
    JSON.stringify({ atMs: Number(atMs.toFixed(3)), bytes: bytesOf(message) }),
  );
  if (lines.length > 0) console.log(lines.join('\n'));
});
