import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { ensureBuiltinPack, ensureGrandPack } from './packs';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { out: { type: 'string' } },
    allowPositionals: true,
  });
  const sound = positionals.join(' ');
  if (sound !== 'builtin' && sound !== 'grand') {
    throw new Error('Usage: npm run sounds -- builtin|grand [--out DIR]');
  }
  const file = await (sound === 'grand' ? ensureGrandPack : ensureBuiltinPack)(values.out);
  console.log(JSON.stringify({ sound, file, sizeBytes: statSync(file).size }));
});
