import { centsFrom, differenceOf, levelOf, msOf, peakOf, span } from '../support/measure-sound';
import { keyNumber, melody } from '../support/midi-file';
import { BUILT_IN } from './support/app-page';
import { hidePage } from './support/hidden-page';
import { noteMediaHandlers } from './support/media-keys';
import { placeMicrophone } from './support/microphone';
import { piece } from './support/music';
import { expect, test } from './support/test';

const GRAND = 'This device (Concert Grand)';

/** One key over and over, with silence between. Only the Grand has a recording this loud. */
const repeated = (key) =>
  melody(Array(400).fill(key), { everyMs: 1500, forMs: 300, velocity: 124 });

test.use({
  catalog: {
    pieces: [
      piece('first', 'First Study', 'C. Czerny', 'Classical', repeated('C5')),
      piece('second', 'Second Study', 'C. Czerny', 'Classical', repeated('D5')),
    ],
  },
});

const expectPitch = (sound, key) =>
  expect(Math.abs(centsFrom(span(sound, 0, 300), keyNumber(key)))).toBeLessThan(20);

/** What is left when one note is taken from another, in decibels against the first. */
function contrastOf(...notes) {
  const [one, other] = notes.map((sound) => {
    const half = peakOf(sound) / 2;
    const onsetMs = msOf(sound.left.findIndex((value) => Math.abs(value) >= half));
    return span(sound, onsetMs, onsetMs + 200);
  });
  return levelOf(differenceOf(one, other)) - levelOf(one);
}

test('Acceptance 9: Lock screen @essential', async ({ app, page }) => {
  const microphone = await placeMicrophone(page);
  await page.addInitScript(`globalThis.mediaHandlers = (${noteMediaHandlers})()`);
  const press = (action, details) =>
    page.evaluate(([name, given]) => globalThis.mediaHandlers[name](given), [action, details]);
  const lockScreen = () =>
    page.evaluate(() => {
      const { metadata, playbackState } = globalThis.navigator.mediaSession;
      return `${metadata?.title} by ${metadata?.artist}, ${playbackState}`;
    });
  await app.open('/browse/Classical');
  await app.button('Play All').click();
  await expect.poll(lockScreen).toBe('First Study by C. Czerny, playing');

  const showPage = await hidePage(page);
  await microphone.nextSound();
  expectPitch(await microphone.nextSound(), 'C5');
  await press('nexttrack');
  await expect.poll(lockScreen).toBe('Second Study by C. Czerny, playing');
  await microphone.nextSound();
  expectPitch(await microphone.nextSound(), 'D5');
  await press('pause');
  await expect.poll(lockScreen).toBe('Second Study by C. Czerny, paused');
  await press('seekto', { seekTime: 120 });

  await showPage();
  await app.player.miniPlayer.click();
  await app.player.expectSong('Second Study', 'Paused');
  await expect.poll(() => app.player.positionS()).toBe(120);
});

test('the music pauses when the system takes the sound away, and Play brings it back', async ({
  app,
  page,
}) => {
  const microphone = await placeMicrophone(page);
  await page.addInitScript(() => {
    globalThis.AudioContext = new Proxy(globalThis.AudioContext, {
      construct: (Real, options) => (globalThis.speaker = new Real(...options)),
    });
  });
  await app.open('/browse/Classical');
  await app.button('Play All').click();
  await microphone.nextSound();
  await page.evaluate(() => globalThis.speaker.suspend());
  await expect(app.player.miniPlayer).toContainText('Paused');

  await app.player.miniPlayer.click();
  await app.player.press('Play');
  await microphone.nextSound();
  expectPitch(await microphone.nextSound(), 'C5');
});

test('Acceptance 12: Concert Grand @essential', async ({ app, page }) => {
  const microphone = await placeMicrophone(page);
  async function noteOn(output) {
    await expect(app.radio(output)).toBeChecked();
    await expect(app.player.miniPlayer).toContainText(`Playing on ${output}`);
    // The first may be one that the change of output cut short.
    await microphone.nextSound();
    const sound = await microphone.nextSound();
    expectPitch(sound, 'C5');
    return sound;
  }
  await app.open('/browse/Classical');
  await app.button('Play All').click();
  await app.goTo('Output');
  await expect(app.radio(GRAND)).toBeDisabled();
  const builtIn = await noteOn(BUILT_IN);

  await app.button(/^Download \([\d.]+ MB\), Concert Grand/).click();
  await app.radio(GRAND).click();
  const grand = await noteOn(GRAND);

  await app.button(/^Delete .*Concert Grand/).click();
  await app.answer('Delete');
  const fallback = await noteOn(BUILT_IN);
  await expect(app.radio(GRAND)).toBeDisabled();

  expect(contrastOf(builtIn, grand)).toBeGreaterThan(-10);
  expect(contrastOf(builtIn, fallback)).toBeLessThan(-30);
});
