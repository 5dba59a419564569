import { copyFile, mkdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { asTyped, runCommand } from '../../publish/command';
import { writeScore } from '../../publish/midi/write-score';
import { perform } from '../../src/music/performing/perform';
import { type Period, PERIODS } from '../../src/music/performing/period';
import { asFailure } from '../../src/runtime/failure';
import { examinePath } from './examine-path';

const USAGE = 'Usage: npm run -s perform -- --out DIR [--period P] FILE…';
/** This resolution is fine enough to keep the few milliseconds between the notes of a chord. */
const LEAST_TICKS_PER_QUARTER = 3840;

async function performFile(
  file: string,
  out: string,
  period: Period | undefined,
): Promise<boolean> {
  const { score } = await examinePath(file).catch((error: unknown) => {
    throw asFailure(error, 'file-unreadable');
  });
  if ((await realpath(asTyped(file))) === out) throw new Error('It would be written over itself.');
  const performed = perform(score, { period, expression: 'full', speed: 1 });
  if (performed === score) {
    await copyFile(asTyped(file), out);
    return false;
  }
  const finer = Math.ceil(LEAST_TICKS_PER_QUARTER / score.ticksPerQuarter);
  await writeFile(
    out,
    writeScore({ ...performed, ticksPerQuarter: finer * score.ticksPerQuarter }),
  );
  return true;
}

runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    options: { out: { type: 'string' }, period: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.out || files.length === 0) throw new Error(USAGE);
  const period = PERIODS.find((name) => name === values.period);
  if (values.period !== undefined && !period) {
    throw new Error(`There is no period "${values.period}". Try ${PERIODS.join(', ')}.`);
  }

  await mkdir(asTyped(values.out), { recursive: true });
  const folder = await realpath(asTyped(values.out));
  const taken = new Set<string>();
  for (const file of new Set(files)) {
    const out = path.join(folder, path.basename(file));
    try {
      if (taken.has(out)) throw new Error('An earlier file has the same name.');
      const changed = await performFile(file, out, period);
      taken.add(out);
      console.log(JSON.stringify({ file, ok: true, out, changed }));
    } catch (error) {
      console.log(JSON.stringify({ file, ok: false, reason: (error as Error).message }));
      process.exitCode = 1;
    }
  }
});
