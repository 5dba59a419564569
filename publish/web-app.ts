import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expo';
import { ensureBuiltinPack } from './sounds/packs';

const ROOT = path.join(__dirname, '..');

/** These overrule the environment's. */
interface Addresses {
  /** Empty for the site's own address. */
  readonly EXPO_PUBLIC_BACKEND_URL: string;
  /** Empty for no analytics. */
  readonly EXPO_PUBLIC_ANALYTICS_URL: string;
}

interface Options {
  readonly addresses?: Addresses;
  /** For `expo export`. */
  readonly flags?: readonly string[];
}

/** Bundles one of the two browser entries into static files. */
export async function buildWebApp(
  entry: 'web' | 'dev',
  outDir: string,
  { addresses, flags = [] }: Options = {},
): Promise<void> {
  await ensureBuiltinPack();
  const args = ['export', '-p', 'web', '--output-dir', outDir, ...flags];
  await runExpo(path.join(ROOT, entry), args, { ...addresses });
  for (const icon of ['icon.svg', 'icon.png']) {
    await copyFile(path.join(ROOT, 'assets', icon), path.join(outDir, icon));
  }
  if (entry === 'web') await addServiceWorker(outDir);
}

async function addServiceWorker(outDir: string): Promise<void> {
  // It takes seconds to load, which each process that only serves a built app is spared.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['**/*'],
    // Not the default, which passes over the fonts for lying under `node_modules`.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(catalog|sounds)\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
