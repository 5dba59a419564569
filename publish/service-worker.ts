import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const PREVIOUS_ASSETS = 'previous-assets';

/**
 * A new worker takes over at once, so that the next launch is the new version whichever version
 * is running now. A page that is playing is left running, and may yet need its own piano sound or
 * fonts. So the assets that the new version lacks are set aside before Workbox deletes them.
 */
const keepPreviousAssets = (currentAssets: string[]): string => `
self.addEventListener('install', (event) => event.waitUntil((async () => {
  const current = ${JSON.stringify(currentAssets)}.map((url) => new URL(url, location).pathname);
  const name = (await caches.keys()).find((each) => each.includes('-precache-'));
  if (!name) return;
  const precache = await caches.open(name);
  const outdated = (await precache.keys()).filter(({ url }) => {
    const { pathname } = new URL(url);
    return pathname.startsWith('/assets/') && !current.includes(pathname);
  });
  if (outdated.length === 0) return;
  await caches.delete('${PREVIOUS_ASSETS}');
  const kept = await caches.open('${PREVIOUS_ASSETS}');
  for (const request of outdated) await kept.put(request, await precache.match(request));
})()));
`;

/** Adds `sw.js`, which stores every file of the app in `outDir` so that it opens with no network. */
export async function addServiceWorker(outDir: string): Promise<void> {
  // It takes seconds to load, which each process that only serves a built app is spared.
  const { generateSW, getManifest } = await import('workbox-build');
  const files = {
    globDirectory: outDir,
    // The default would leave out the fonts, because they lie under `node_modules`.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  };
  const swDest = path.join(outDir, 'sw.js');
  const { warnings } = await generateSW({
    ...files,
    swDest,
    globPatterns: ['**/*'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(catalog|sounds|\.well-known)\//],
    runtimeCaching: [
      { urlPattern: /\/assets\//, handler: 'CacheFirst', options: { cacheName: PREVIOUS_ASSETS } },
    ],
    importScripts: ['sw-previous.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const { manifestEntries } = await getManifest({ ...files, globPatterns: ['assets/**/*'] });
  const script = keepPreviousAssets(manifestEntries.map(({ url }) => url));
  await writeFile(path.join(outDir, 'sw-previous.js'), script);
}
