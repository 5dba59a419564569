import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { backendHandler } from '../../../dev/backend';
import { writeCatalog } from '../../../publish/catalog/write-catalog';
import { buildWebApp } from '../../../publish/web-app';

const ROOT = path.join(__dirname, '../../..');
/** Expo exports only into a folder inside the entry's own. */
const appDir = (entry) => path.join(ROOT, entry, '.expo/test-build');

export const buildApp = (entry) =>
  buildWebApp(entry, appDir(entry), {
    EXPO_PUBLIC_BACKEND_URL: '',
    EXPO_PUBLIC_ANALYTICS_URL: '/analytics',
  });

/**
 * A built entry ('web' or 'dev') and a backend that has `pieces`, on one loopback address.
 * `site.intercept`, if set, sees each request first, and calls its third argument to let it pass.
 */
export async function startSite(entry, pieces) {
  const catalogDir = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  await writeCatalog(catalogDir, pieces);
  const analytics = [];
  const backend = backendHandler({
    dirs: [catalogDir, path.join(ROOT, 'build/backend')],
    onAnalytics: (event) => analytics.push(event),
  });
  const app = sirv(appDir(entry), { single: true });
  const server = createServer((request, response) => {
    const pass = () => backend(request, response, () => app(request, response));
    if (site.intercept) site.intercept(request, response, pass);
    else pass();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const site = {
    url: `http://127.0.0.1:${server.address().port}`,
    analytics,
    intercept: undefined,
    async close() {
      server.close().closeAllConnections();
      await rm(catalogDir, { recursive: true, force: true });
    },
  };
  return site;
}
