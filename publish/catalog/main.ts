import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { SingleBar } from 'cli-progress';
import { groupBy } from '../../src/runtime/grouping';
import { asTyped, runCommand } from '../command';
import { buildCatalog, type Build } from './build-catalog';
import { SOURCES } from './sources';

const BUILD_DIR = path.resolve(__dirname, '../../build');
const SITES = SOURCES.flatMap(({ option, name, home }) => (option ? { option, name, home } : []));
const USAGE = [
  `Usage: npm run catalog -- ${SITES.map(({ option }) => `[--${option} DIR_OR_URL]`).join(' ')} [--out DIR]`,
  ...SITES.map(
    ({ option, name, home }) => `  --${option.padEnd(12)}${name} (${home}), or a copy of it`,
  ),
  `  --${'out'.padEnd(12)}The folder that gets catalog/ (build/backend)`,
  'With no source named, every site is read. Otherwise a source that is not named keeps its entries.',
].join('\n');

function report({ entries, leftOut, notRead, added, changed, removed }: Build, out: string): void {
  const byGenre = [...groupBy(entries, (entry) => entry.genre)];
  const genres = Object.fromEntries(byGenre.map(([genre, { length }]) => [genre, length]));
  for (const line of [...leftOut, ...notRead]) console.log(JSON.stringify(line));
  console.log(JSON.stringify({ entries: entries.length, added, changed, removed, genres }));
  console.error(`Published ${entries.length} entries in ${path.join(out, 'catalog')}`);
  console.error(
    `${added} added, ${changed} changed, ${removed} removed, ${leftOut.length} left out`,
  );
  for (const [reason, { length }] of groupBy(leftOut, (line) => line.reason)) {
    console.error(`${String(length).padStart(6)}  ${reason.replaceAll('-', ' ')}`);
  }
  for (const { notRead: name, failure, kept } of notRead) {
    const why = failure ? `could not be read. ${failure}` : 'was not named.';
    console.error(`${name} ${why} The catalog keeps the ${kept} entries that it had from there.`);
  }
}

async function main(): Promise<void> {
  const options: ParseArgsConfig['options'] = {
    ...Object.fromEntries(SITES.map(({ option }) => [option, { type: 'string' }])),
    out: { type: 'string', default: path.join(BUILD_DIR, 'backend') },
    help: { type: 'boolean', short: 'h' },
  };
  const { values } = parseArgs({ options });
  if (values.help) return console.error(USAGE);
  const named = SITES.flatMap(({ option }): [string, string][] => {
    const typed = values[option];
    if (typeof typed !== 'string') return [];
    return [[option, typed.includes('://') ? typed : asTyped(typed)]];
  });
  const homes = SITES.map(({ option, home }): [string, string] => [option, home]);
  const out = asTyped(String(values.out));
  const bar = new SingleBar({
    format: '{name} {bar} {value}/{total} pieces',
    noTTYOutput: true,
    stopOnComplete: true,
  });
  const build = await buildCatalog({
    locations: Object.fromEntries(named.length > 0 ? named : homes),
    out,
    cacheDir: path.join(BUILD_DIR, 'archive-cache'),
    onProgress: ({ name }, read, count) =>
      read === 1 ? bar.start(count, read, { name }) : bar.update(read),
  }).finally(() => bar.stop());
  report(build, out);
  // The catalog is whole, but a job that runs unattended must not hide that a source has failed.
  if (build.notRead.some(({ failure }) => failure)) process.exitCode = 1;
}

runCommand(main);
