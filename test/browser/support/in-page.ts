import type { Page } from '@playwright/test';
import { build, type BuildOptions } from 'esbuild';

/** No server listens here: Playwright answers. Browsers count localhost as a secure origin. */
export const BLANK_ORIGIN = 'http://localhost:4599';

const bundles = new Map<string, Promise<string>>();

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'subject',
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    ...options,
  });
  return outputFiles![0]!.text;
}

/**
 * Opens a blank page and loads the TypeScript module at `entry` in it. Its exports are then
 * `globalThis.subject` in `page.evaluate`. `options` go to esbuild.
 */
export async function loadInPage(page: Page, entry: string, options: BuildOptions = {}) {
  const key = JSON.stringify([entry, options]);
  if (!bundles.has(key)) bundles.set(key, bundle(entry, options));
  await page.route(`${BLANK_ORIGIN}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<!doctype html><title>Blank</title><body>' }),
  );
  await page.goto(BLANK_ORIGIN);
  await page.addScriptTag({ content: await bundles.get(key) });
}
