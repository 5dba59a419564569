import path from 'node:path';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { groupBy } from '../../src/runtime/grouping';
import { asTyped, runCommand } from '../command';
import { buildCatalog, type Build } from './build-catalog';
import { MUTOPIA_SITE } from './mutopia';
import { REASONS } from './read-piece';

const BUILD_DIR = path.resolve(__dirname, '../../build');
const USAGE = `Usage: npm run catalog -- [--from DIR_OR_URL] [--out DIR]
  --from  the root of the Mutopia site or of a copy of it (${MUTOPIA_SITE})
  --out   the folder that gets catalog/ (build/backend)`;

function report({ entries, leftOut, added, changed, removed }: Build, out: string): void {
  const byGenre = [...groupBy(entries, (entry) => entry.genre)];
  const genres = Object.fromEntries(byGenre.map(([genre, { length }]) => [genre, length]));
  for (const line of leftOut) console.log(JSON.stringify(line));
  console.log(JSON.stringify({ entries: entries.length, added, changed, removed, genres }));
  console.error(`Published ${entries.length} entries in ${path.join(out, 'catalog')}`);
  console.error(
    `${added} added, ${changed} changed, ${removed} removed, ${leftOut.length} left out`,
  );
  for (const [reason, { length }] of groupBy(leftOut, (line) => REASONS[line.reason])) {
    console.error(`${String(length).padStart(6)}  ${reason}`);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      from: { type: 'string', default: MUTOPIA_SITE },
      out: { type: 'string', default: path.join(BUILD_DIR, 'backend') },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.error(USAGE);
  const out = asTyped(values.out);
  const bar = new SingleBar({
    format: 'Reading the archive {bar} {value}/{total} pieces',
    noTTYOutput: true,
  });
  const build = await buildCatalog({
    from: values.from.includes('://') ? values.from : asTyped(values.from),
    out,
    cacheDir: path.join(BUILD_DIR, 'archive-cache'),
    onProgress: (read, count) => (read === 1 ? bar.start(count, read) : bar.update(read)),
  }).finally(() => bar.stop());
  report(build, out);
}

runCommand(main);
