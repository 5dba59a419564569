import { runCommand } from '../../../publish/command';
import { bytesOf } from '../../../src/music/message';
import { examinePath } from '../examine-path';
import { parseOptions } from './options';
import { trace } from './trace';

runCommand(async () => {
  const { file, ...options } = parseOptions(process.argv.slice(2));
  const { score } = await examinePath(file);
  const lines = (await trace(score, options)).map(({ atMs, message }) =>
    JSON.stringify({ atMs: Number(atMs.toFixed(3)), bytes: bytesOf(message) }),
  );
  if (lines.length > 0) console.log(lines.join('\n'));
});
