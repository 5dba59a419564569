import { parseArgs } from 'node:util';
import { runCommand } from '../../publish/command';
import { readCatalog } from './read-catalog';
import { searchOver } from './search-over';

const USAGE = 'Usage: npm run -s search -- --catalog DIR QUERY…';
const MOST_RESULTS = 10;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { catalog: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.catalog || positionals.length === 0) throw new Error(USAGE);
  const search = searchOver(await readCatalog(values.catalog));
  for (const query of positionals) {
    const results = search(query)
      .slice(0, MOST_RESULTS)
      .map(({ catalogId, title, composer }) => ({ catalogId, title, composer }));
    console.log(JSON.stringify({ query, results }));
  }
});
