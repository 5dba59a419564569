import path from 'node:path';
import { test } from '@playwright/test';
import { clockContract } from '../contracts/clock';
import { mediaControlsContract } from '../contracts/media-controls';
import { loadInPage } from './support/in-page';

test.beforeEach(({ page }) =>
  loadInPage(page, path.join(__dirname, 'support/clock-and-controls.ts')),
);

for (const [index, { name }] of clockContract.entries()) {
  test(`clock: ${name}`, ({ page }) =>
    page.evaluate((at) => globalThis.subject.checkClock(at), index));
}

for (const [index, { name }] of mediaControlsContract.entries()) {
  test(`Media Session: ${name}`, ({ page }) =>
    page.evaluate((at) => globalThis.subject.checkControls(at), index));
}
