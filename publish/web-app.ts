import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expo';
import { addServiceWorker } from './service-worker';
import { ensureBuiltinPack } from './sounds/packs';

const ROOT = path.join(__dirname, '..');

/** These overrule the environment's. */
interface Addresses {
  /** An empty address means the site's own. */
  readonly EXPO_PUBLIC_BACKEND_URL: string;
  /** An empty address turns analytics off. */
  readonly EXPO_PUBLIC_ANALYTICS_URL: string;
}

interface Options {
  readonly addresses?: Addresses;
  /** Further arguments for `expo export`. */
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
