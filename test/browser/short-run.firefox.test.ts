import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { firefoxPath, launchFirefox } from '../support/firefox';
import { systemTool } from '../support/system-tool';
import { PIECES, PRELUDE } from './support/music';
import { appDir, buildApp, startSite } from './support/site';

const APP_DIR = `${appDir('web')}-firefox`;
/** With these, Firefox's own Web MIDI lists test ports in place of the system's, and asks nobody. */
const TEST_PORTS = {
  'midi.testing': true,
  'midi.prompt.testing': true,
  'media.navigator.permission.disabled': true,
};
const TEST_PORT = 'Test Control MIDI Device Output Port';

let site;
beforeAll(async () => {
  // A missing tool is named now, and not after the export.
  firefoxPath();
  systemTool('pulseaudio');
  await buildApp('web', APP_DIR, process.env.CI ? [] : ['--no-minify']);
  site = await startSite('web', PIECES, APP_DIR);
});
afterAll(() => site?.close());

async function open(address, options) {
  const firefox = await launchFirefox(options);
  const errors = [];
  onTestFinished(async () => {
    await firefox.close();
    expect(errors).toEqual([]);
  });
  const page = await firefox.browser.newPage();
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto(`${site.url}${address}`);
  const shownText = async () =>
    (await page.evaluate('document.body.innerText')).replace(/\s+/g, ' ');
  return {
    page,
    press: (label) => page.locator(`[aria-label^="${label}"]`).click(),
    expectText: (text) =>
      expect.poll(shownText, { timeout: 30_000, interval: 250 }).toContain(text),
    expectPositionS: (seconds) =>
      page.waitForFunction(
        `document.querySelector('[aria-label=Position]')?.ariaValueNow >= ${seconds}`,
      ),
  };
}

// Whether Firefox freezes as its audio starts is a matter of timing, so each try is a new launch.
test.each([1, 2, 3, 4])('a piece plays on the device sound, launch %i', async () => {
  const app = await open('/browse/Baroque');
  await app.press(PRELUDE);
  await app.expectText('Playing on This device');
  await app.expectPositionS(2);
});

test('with no audio device, Play ends in a message', async () => {
  const app = await open('/browse/Baroque', { hasAudioDevice: false });
  await app.press(PRELUDE);
  await app.expectText('No speakers or headphones were found');
});

test('a piece plays through Web MIDI, and is still there after a reload', async () => {
  const app = await open('/output', { hasAudioDevice: false, preferences: TEST_PORTS });
  await app.page.locator(`::-p-text(${TEST_PORT})`).click();
  await app.page.locator('::-p-aria(Skip[role="button"])').click();
  await app.expectText('Connected');
  await app.page.goto(`${site.url}/browse/Baroque`);
  await app.press(PRELUDE);
  await app.expectText(`Playing on ${TEST_PORT}`);
  await app.expectPositionS(2);
  await app.page.reload();
  await app.expectText(`Paused on ${TEST_PORT}`);
});
