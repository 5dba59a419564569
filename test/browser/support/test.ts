import { test as base, expect } from '@playwright/test';
import { AppPage } from './app-page';
import { PIECES } from './music';
import { startSite } from './site';
import { VirtualPianoPanel } from './virtual-piano-panel';

export const PHONE = { width: 412, height: 915 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1366, height: 1024 };

/**
 * Each test gets a site of its own, and fails if a page throws. `test.use({ entry: 'dev' })` swaps
 * the production app for the one with the virtual piano.
 */
export const test = base.extend({
  entry: ['web', { option: true }],
  catalog: [{ pieces: PIECES }, { option: true }],
  site: async ({ entry, catalog }, provide) => {
    const site = await startSite(entry, catalog.pieces);
    await provide(site);
    await site.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  context: async ({ context }, provide) => {
    const errors = [];
    context.on('weberror', (thrown) => errors.push(thrown.error()));
    await provide(context);
    expect(errors).toEqual([]);
  },
  app: ({ page }, provide) => provide(new AppPage(page)),
  piano: ({ page }, provide) => provide(new VirtualPianoPanel(page)),
  /** The server hangs up as well, as `setOffline` need not reach a service worker. */
  setAirplaneMode: ({ context, site }, provide) =>
    provide((on) => {
      site.intercept = on ? (request) => request.socket.destroy() : undefined;
      return context.setOffline(on);
    }),
});

export { expect };
