import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../../publish/command';
import { bytesOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { parseOptions } from './options';
import { trace } from './trace';

runCommand(async () => {
  const { file, ...options } = parseOptions(process.argv.slice(2));
  // npm runs a script in the project's root, and names the folder it was called from.
  const score = readScore(await readFile(path.resolve(process.env.INIT_CWD ?? '.', file)));
  const lines = (await trace(score, options)).map(({ atMs, message }) =>
    JSON.stringify({ atMs: Number(atMs.toFixed(3)), bytes: bytesOf(message) }),
  );
  console.log(lines.join('\n'));
});
