import { isStrike } from '../../src/music/message';
import { sung } from '../music/sung';
import { melody, midiFile } from '../support/midi-file';
import { ownArrangements } from '../support/own-arrangements';
import { expectNoViolations } from './support/axe';
import { fileOf, PIECES, PRELUDE, SARABANDE } from './support/music';
import { expect, TABLET_LANDSCAPE, TABLET_PORTRAIT, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const CAROL = 'Deck the Halls';

test.use({
  viewport: TABLET_LANDSCAPE,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  catalog: async ({}, provide) =>
    provide({ pieces: [...PIECES, ...(await ownArrangements('deck-the-halls'))] }),
});

const roomOn = (page) => page.getByRole('main', { name: 'Room View' });
const isFullScreen = (page) => page.evaluate(() => document.fullscreenElement !== null);

/** Like a browser's own, these locks are dropped when the tab is hidden. */
function fakeWakeLock() {
  const held = (globalThis.wakeLocks = new Set());
  navigator.wakeLock.request = async () => {
    const lock = { release: async () => held.delete(lock) };
    held.add(lock);
    return lock;
  };
  globalThis.setHidden = (value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    if (value) held.clear();
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

test('a carol shows its verse and its words, or the roll, in the player and the room', async ({
  app,
  page,
}) => {
  const { pane, position } = app.player;
  const room = roomOn(page);
  await app.open();
  await app.search('deck');
  await app.songs.row(CAROL).click();
  await app.player.expectSong(CAROL, 'Playing');
  await app.player.press('Stop');
  await expect(pane).toContainText('Introduction');
  await expect(pane.getByTestId('line')).toContainText(/^Deck the hall/);
  await expect(pane.getByTestId('syllable')).toBeEmpty();
  for (let nudge = 0; nudge < 9; nudge++) await position.press('ArrowRight');
  await expect(pane).toContainText('Verse 2 of 3');

  await app.player.press('Room View');
  await expect(room.getByRole('heading')).toHaveText(CAROL);
  await expect(room).toContainText('Verse 2 of 3');
  await expect(room.getByTestId('syllable')).not.toBeEmpty();
  await expectNoViolations(page, 'Room View');
  await app.button('Show Roll').click();
  await expect(room.getByRole('img', { name: /^Piano roll/ })).toBeVisible();
  await app.button('Close Room View').click();
  await app.player.press('Show Words');
  await expect(pane.getByRole('group', { name: 'Words' })).toBeVisible();
});

test('a syllable is marked when its note is heard, at another tempo on a piano with a delay', async ({
  app,
  context,
  page,
}) => {
  const syllables = '\\Do| re| mi|/fa| sol| la|/ti| doh';
  const words = sung(syllables, { type: 'text', everyMs: 1600 });
  const tune = melody('C4 D4 E4 F4 G4 A4 B4 C5', { everyMs: 1600, forMs: 1500 });
  await plugInPiano(context);
  await app.open();
  await app.drop(fileOf('Scale.kar', midiFile(tune, words)));
  await app.connect(USB_PIANO);
  await app.button(/^Piano Settings/).click();
  await app.switch('Half-second delay').click();
  await app.goTo('Library', 'My MIDI');
  await app.songs.choose('Scale', 'Add to Queue');
  await expect(app.player.pane.getByTestId('line')).toHaveText('Do re mi');
  await app.player.press(/^Adjust/);
  await app.dialog.getByRole('slider', { name: 'Tempo' }).press('End');
  await app.answer('Close');
  await page.evaluate(() => {
    const span = document.querySelector('[data-testid=syllable]');
    globalThis.markedAtMs = {};
    const note = () =>
      (globalThis.markedAtMs[span.textContent] ??= performance.timeOrigin + performance.now());
    new MutationObserver(note).observe(span, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await app.player.press('Play');
  await expect(app.player.status).toContainText('Stopped');

  const { markedAtMs, stored } = await page.evaluate(() => ({
    markedAtMs: globalThis.markedAtMs,
    stored: Object.entries(localStorage),
  }));
  const struckAtMs = stored
    .filter(([key]) => key.startsWith('sent '))
    .map(([, sent]) => JSON.parse(sent))
    .filter(({ message }) => isStrike(message))
    .map(({ atMs }) => atMs)
    .sort((one, other) => one - other);
  const lagsMs = syllables.match(/\w+/g).map((text, at) => markedAtMs[text] - struckAtMs[at]);
  // A busy machine can only make a mark later, so the earliest one is judged.
  const leastLagMs = Math.min(...lagsMs.slice(1).filter(Number.isFinite));
  expect(leastLagMs).toBeGreaterThan(480);
  expect(leastLagMs).toBeLessThan(800);
});

test('the room view fills the screen, and Escape, Back and the end of full screen leave it', async ({
  app,
  page,
}) => {
  await app.open('/browse/Baroque');
  await app.songs.row(PRELUDE).click();
  for (const leave of [
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
    () => page.evaluate(() => document.exitFullscreen()),
  ]) {
    await app.player.press('Room View');
    await expect(roomOn(page).getByRole('group', { name: /^Up next/ })).toContainText(SARABANDE);
    await expect.poll(() => isFullScreen(page)).toBe(true);
    await leave();
    await expect(app.title).toHaveText('Baroque');
    await expect.poll(() => isFullScreen(page)).toBe(false);
  }
  await app.player.expectSong(PRELUDE, 'Playing');
  await page.goto('/room');
  await expect(app.title).toHaveText(PRELUDE);
  await app.button('Close Room View').click();
  await expect(app.title).toHaveText('Catalog');
});

test('it stays open when a tablet is turned, and shows a dropped link', async ({
  app,
  context,
  page,
}) => {
  const piano = await plugInPiano(context);
  // This is an iPhone's browser, which has no full screen. Chromium's cannot be resized.
  await page.addInitScript(() => delete Element.prototype.requestFullscreen);
  await page.setViewportSize(TABLET_PORTRAIT);
  await app.open();
  await app.connect(USB_PIANO);
  await app.goTo('Catalog', 'Baroque');
  await app.songs.row(PRELUDE).click();
  await app.player.miniPlayer.click();
  await app.player.press('Room View');
  await page.setViewportSize(TABLET_LANDSCAPE);
  await piano.setPlugged(false);
  await expect(roomOn(page).getByRole('alert')).toHaveText('Reconnecting…');
  await expectNoViolations(page, 'Reconnecting');
  await piano.setPlugged(true);
  await expect(roomOn(page)).toContainText('Playing');
  await page.keyboard.press('Escape');
  await expect(app.title).toHaveText('Baroque');
});

test('the screen is kept awake only while the room view shows music playing', async ({
  app,
  page,
}) => {
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => globalThis.wakeLocks.size)).toBe(count);
  await page.addInitScript(fakeWakeLock);
  await app.open('/browse/Baroque');
  await app.songs.row(PRELUDE).click();
  await app.player.expectSong(PRELUDE, 'Playing');
  await expectLocks(0);
  for (const [act, count] of [
    [() => app.player.press('Room View'), 1],
    [() => page.evaluate(() => globalThis.setHidden(true)), 0],
    [() => page.evaluate(() => globalThis.setHidden(false)), 1],
    [() => app.button('Pause').click(), 0],
    [() => app.button('Play').click(), 1],
    [() => app.button('Close Room View').click(), 0],
  ]) {
    await act();
    await expectLocks(count);
  }
});
