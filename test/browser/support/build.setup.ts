import { availableParallelism } from 'node:os';
import { test } from '@playwright/test';
import { ensureGrandPack } from '../../../publish/sounds/packs';
import { appDir, buildApp } from './site';

const EXPORT_FLAGS = [
  // Other tests run meanwhile, and each further worker has to warm Babel up all over again.
  `--max-workers=${Math.ceil(availableParallelism() / 2)}`,
  // Minifying is two fifths of an export, so it is left to CI, which tests the very bytes that ship.
  ...(process.env.CI ? [] : ['--no-minify']),
];

async function buildEntries() {
  // One after the other, so that the second finds nearly every module in Metro's cache.
  for (const entry of ['web', 'dev'] as const) await buildApp(entry, appDir(entry), EXPORT_FLAGS);
}

test('build the browser app, its dev entry and the Concert Grand', async () => {
  test.setTimeout(900_000);
  await Promise.all([buildEntries(), ensureGrandPack()]);
});
