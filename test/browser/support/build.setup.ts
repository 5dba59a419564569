import { availableParallelism } from 'node:os';
import { test } from '@playwright/test';
import { ensureBuiltinPack, ensureGrandPack } from '../../../publish/sounds/packs';
import { appDir, buildApp } from './site';

/** Other tests run meanwhile, and each further worker has to warm Babel up all over again. */
const METRO_WORKERS = Math.ceil(availableParallelism() / 2);

async function buildEntries() {
  // One after the other, so that the second finds nearly every module in Metro's cache.
  for (const entry of ['web', 'dev'] as const) await buildApp(entry, appDir(entry), METRO_WORKERS);
}

test('build the browser app, its dev entry and the sounds', async () => {
  test.setTimeout(900_000);
  await ensureBuiltinPack();
  await Promise.all([buildEntries(), ensureGrandPack()]);
});
