import path from 'node:path';
import { chromium } from '@playwright/test';
import { ensureBuiltinPack, ensureGrandPack } from '../../publish/sounds/packs';
import { BLANK_ORIGIN, loadInPage } from '../browser/support/in-page';
import { chromiumLaunchOptions } from './system-tool';

/** Gives the page the exports of render-in-page.ts as `subject`. `pack` replaces the built-in one. */
export async function loadRenderer(page, pack?) {
  await page.route(`${BLANK_ORIGIN}/builtin.pack`, async (route) =>
    route.fulfill(pack ? { body: Buffer.from(pack) } : { path: await ensureBuiltinPack() }),
  );
  await page.route(`${BLANK_ORIGIN}/grand.pack`, async (route) =>
    route.fulfill({ path: await ensureGrandPack() }),
  );
  await loadInPage(page, path.join(__dirname, 'render-in-page.ts'));
}

/** For tests outside Playwright's own runner: hands `use` a page with the renderer loaded. */
export async function withRenderer(use, pack?) {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await loadRenderer(page, pack);
    return await use(page);
  } finally {
    await browser.close();
  }
}

/** What the browser's mixer makes of these voice commands, as `{ left, right }` from frame 0. */
export const renderCommands = (page, commands, durationMs) =>
  page.evaluate((job) => globalThis.subject.renderCommands(job), { commands, durationMs });

/**
 * Plays a MIDI file through the real player, sampler and mixer. `options` are `durationMs`, `sound`,
 * `fromMs` and `actions`: `[atMs, the player's method, its argument]`, at multiples of 50 ms.
 */
export const renderFile = (page, midi, options) =>
  page.evaluate((job) => globalThis.subject.renderFile(job), { midi, ...options });
