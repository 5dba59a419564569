import { test as base, expect } from '@playwright/test';
import { melody, midiFile } from '../../support/midi-file';
import { startSite } from './site';

/** A minute of one bar, over and over, so that a test can tell from any key which piece plays. */
const piece = (catalogId, title, composer, genre, bar) => ({
  ...{ catalogId, title, composer, genre, license: 'Public Domain' },
  midi: midiFile(melody(Array(30).fill(bar).join(' '))),
});

export const PIECES = [
  piece('prelude', 'Prelude in C', 'J. S. Bach', 'Baroque', 'C3 E3 G3 E3'),
  piece('sarabande', 'Sarabande in D minor', 'G. F. Handel', 'Baroque', 'D4 F4 A4 F4'),
  piece('nocturne', 'Nocturne in E minor', 'F. Chopin', 'Romantic', 'E5 G5 B5 G5'),
];

/**
 * Each test gets a site of its own, and fails if the page throws. `test.use({ entry: 'dev' })`
 * swaps the production app for the one with the virtual piano.
 */
export const test = base.extend({
  entry: ['web', { option: true }],
  site: async ({ entry }, provide) => {
    const site = await startSite(entry, PIECES);
    await provide(site);
    await site.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
