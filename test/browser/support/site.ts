import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { backendHandler } from '../../../dev/backend';
import { writeCatalog, type CatalogPiece } from '../../../publish/catalog/write-catalog';
import { buildWebApp } from '../../../publish/web-app';

type Entry = 'web' | 'dev';
type Intercept = (request: IncomingMessage, response: ServerResponse, pass: () => void) => void;

const ROOT = path.join(__dirname, '../../..');
/** Expo exports only into a folder inside the entry's own. */
export const appDir = (entry: Entry) => path.join(ROOT, entry, '.expo/test-build');

export const buildApp = (entry: Entry, dir = appDir(entry), flags?: string[]) =>
  buildWebApp(entry, dir, {
    addresses: { EXPO_PUBLIC_BACKEND_URL: '', EXPO_PUBLIC_ANALYTICS_URL: '/analytics' },
    flags,
  });

/**
 * A built entry ('web' or 'dev') and a backend that has `pieces`, on one loopback address.
 * `site.intercept`, if set, sees each request first, and calls its third argument to let it pass.
 */
export async function startSite(entry: Entry, pieces: CatalogPiece[], dir = appDir(entry)) {
  const catalogDir = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  await writeCatalog(catalogDir, pieces);
  const analytics: unknown[] = [];
  const backend = backendHandler({
    dirs: [catalogDir, path.join(ROOT, 'build/backend')],
    onAnalytics: (event) => analytics.push(event),
  });
  // Nothing stays fresh in the HTTP cache, where it would hide a gap in the service worker's.
  const app = sirv(dir, { single: true, etag: true, maxAge: 0 });
  const server = createServer((request, response) => {
    const pass = () => backend(request, response, () => app(request, response));
    if (site.intercept) site.intercept(request, response, pass);
    else pass();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const site = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    analytics,
    intercept: undefined as Intercept | undefined,
    /** The next download of `piece` stops after `fraction` of it, until the result is called. */
    holdDownload({ catalogId, midi }: CatalogPiece, fraction: number) {
      const cut = Math.ceil(midi.length * fraction);
      let held: ServerResponse;
      site.intercept = (request, response, pass) => {
        if (held || !request.url!.endsWith(`/${catalogId}.mid`)) return pass();
        held = response.writeHead(200, { 'Content-Type': 'audio/midi' });
        held.write(midi.subarray(0, cut));
      };
      return () => held.end(midi.subarray(cut));
    },
    async close() {
      server.close().closeAllConnections();
      await rm(catalogDir, { recursive: true, force: true });
    },
  };
  return site;
}
