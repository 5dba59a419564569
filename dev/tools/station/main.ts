import { parseArgs } from 'node:util';
import { runCommand } from '../../../publish/command';
import { CatalogBrowser } from '../../../src/library/browse/catalog-browser';
import { byRenown, composersMatching } from '../../../src/library/browse/composers';
import type { Station } from '../../../src/library/browse/station';
import { THEME_NAMES } from '../../../src/library/browse/themes';
import { readCatalog } from '../read-catalog';
import { simulateStation } from './simulate';

const USAGE = 'Usage: npm run -s station -- NAME --catalog DIR [--minutes N] [--seed N]';
const MOST_MINUTES = 100_000;

/** Where several composers have the name, it means the best known, as "Bach" does in speech. */
function stationNamed(browser: CatalogBrowser, typed: string): Station {
  const exact = browser.station(typed.toLowerCase()) ?? browser.station(typed);
  if (exact) return exact;
  const [composer, ...others] = composersMatching(browser.composers(), typed).sort(byRenown);
  if (!composer) {
    throw new Error(`There is no station "${typed}". Try ${THEME_NAMES.join(', ')} or a composer.`);
  }
  if (others.length > 0) {
    console.error(`Playing ${composer.name}, not ${others.map(({ name }) => name).join(' or ')}.`);
  }
  return browser.station(composer.name)!;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      catalog: { type: 'string' },
      minutes: { type: 'string', default: '60' },
      seed: { type: 'string', default: '1' },
    },
    allowPositionals: true,
  });
  const name = positionals.join(' ').trim();
  if (!name || !values.catalog) throw new Error(USAGE);
  const minutes = Number(values.minutes);
  if (!(minutes > 0 && minutes <= MOST_MINUTES)) {
    throw new Error(`--minutes must be a number above 0 and up to ${MOST_MINUTES}.`);
  }
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) throw new Error('--seed must be a whole number.');

  const station = stationNamed(new CatalogBrowser(await readCatalog(values.catalog)), name);
  if (!station.example) {
    throw new Error(`This catalog has nothing for the ${station.title} station to play.`);
  }
  for (const { catalogId, title, composer } of simulateStation(station, minutes, seed)) {
    console.log(JSON.stringify({ catalogId, title, composer }));
  }
});
