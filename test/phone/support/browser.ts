import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { loadInPage } from '../../browser/support/in-page';
import { chromiumLaunchOptions } from '../../support/system-tool';

// Runs browser-in-page.ts in Chromium on the backup in standard input, and prints the result. It is a
// program of its own, since Playwright cannot run among a phone's globals and timers.

async function main() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await loadInPage(page, 'test/phone/support/browser-in-page.ts');
    const result = await page.evaluate(`subject.restoreAndBackUp([${readFileSync(0).join()}])`);
    console.log(JSON.stringify(result));
  } finally {
    await browser.close();
  }
}

void main();
