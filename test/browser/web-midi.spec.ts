import { AppPage, BUILT_IN } from './support/app-page';
import { placeMicrophone } from './support/microphone';
import { HELD_CHORD, NOCTURNE, PRELUDE, SARABANDE, songFile } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

test.use({ viewport: TABLET_LANDSCAPE });

const KEYS = ['C4', 'E4', 'G4'];

test('one tab plays at a time, and taking over or closing releases the keys', async ({
  app: first,
  context,
}) => {
  const piano = await plugInPiano(context);
  async function holdChord(app) {
    await app.songs.row('Chord').click();
    await expect.poll(piano.held).toEqual([...KEYS, 'sustain']);
  }
  async function expectLockedOut(app) {
    await expect(app.screen).toContainText('The player is open in another tab');
    await expect(app.page.getByRole('button')).toHaveText(['Use It Here']);
    await expect(app.page.getByRole('tab')).toHaveCount(0);
  }
  await first.open();
  await first.drop(songFile('Chord', HELD_CHORD));
  await first.connect(USB_PIANO);
  await first.goTo('Library', 'My MIDI');
  const second = new AppPage(await context.newPage());
  await second.page.goto('/library/my-midi');
  await expectLockedOut(second);
  await holdChord(first);

  await second.button('Use It Here').click();
  await expectLockedOut(first);
  await second.player.expectSong('Chord', `Paused on ${USB_PIANO}`);
  await expect.poll(piano.held).toEqual([]);
  expect(await piano.struck()).toEqual(KEYS);

  // No other copy of the app is left, whose own connecting would lift the keys.
  await first.page.goto('/manifest.json');
  await holdChord(second);
  await second.page.close({ runBeforeUnload: true });
  await expect.poll(() => second.page.isClosed()).toBe(true);
  await expect.poll(piano.struck).toEqual([...KEYS, ...KEYS]);
  await expect.poll(piano.held).toEqual([]);
});

test('queue, position, piano and settings survive a reload, paused', async ({ app, context }) => {
  const { player } = app;
  const piano = await plugInPiano(context);
  await app.open('/settings');
  await app.switch('Auto-reconnect').click();
  await app.button('Decrease Default Piano Volume').click();
  await app.connect(USB_PIANO);
  await app.goTo('Catalog', 'Baroque');
  await app.songs.row(SARABANDE).click();
  await expect.poll(piano.struck).toContain('D4');
  await player.press('Decrease Piano Volume');
  await player.press('Repeat off');
  await player.position.press('PageUp');
  await player.press('Pause');
  await app.goTo('Catalog', 'Romantic');
  await app.songs.choose(NOCTURNE, 'Add to Queue');
  await app.goTo('Settings');
  const [positionS, struck] = [await player.positionS(), await piano.struck()];
  expect(positionS).toBeGreaterThanOrEqual(50);

  await app.page.reload();
  await player.expectSong(SARABANDE, `Paused on ${USB_PIANO}`);
  await expect.poll(() => player.positionS()).toBe(positionS);
  await expect(player.volume).toHaveAttribute('aria-valuetext', '90%');
  await expect(player.pane.getByRole('button', { name: 'Repeat all' })).toBeVisible();
  await expect(app.switch('Auto-reconnect')).not.toBeChecked();
  await expect(app.screen.getByRole('slider')).toHaveAttribute('aria-valuetext', '95%');
  await player.press('Show Earlier Pieces');
  await player.queue.expectTitles(PRELUDE, SARABANDE, NOCTURNE);
  await app.goTo('Output');
  await expect(app.radio(USB_PIANO)).toContainText('Connected');
  expect(await piano.struck()).toEqual(struck);

  await test.step('with Auto-reconnect off, a pulled cable offers the built-in sound', async () => {
    await player.press('Play');
    await expect.poll(piano.struck).not.toEqual(struck);
    await piano.setPlugged(false);
    await expect(player.status).toContainText(`${USB_PIANO} is not connected`);
    await player.press(/Built-in/i);
    await player.expectSong(SARABANDE, `Playing on ${BUILT_IN}`);
    await app.button(`Forget ${USB_PIANO}`).click();
    await app.answer('Forget');
    await expect(app.radio(USB_PIANO)).toHaveCount(0);
  });
});

const WITHOUT_MIDI = [
  {
    kind: 'has no Web MIDI',
    prepare: () => delete globalThis.Navigator.prototype.requestMIDIAccess,
    message: "MIDI instruments can't be reached from here",
  },
  {
    kind: 'refuses Web MIDI',
    prepare: () => {
      globalThis.navigator.requestMIDIAccess = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    },
    message: 'This browser has not allowed MIDI access',
  },
];

for (const { kind, prepare, message } of WITHOUT_MIDI) {
  test(`a browser that ${kind} says so, and plays the device sound`, async ({ app, page }) => {
    await page.addInitScript(prepare);
    const microphone = await placeMicrophone(page);
    await app.open('/output');
    await expect(app.screen.getByRole('status')).toContainText(message);
    await app.goTo('Catalog', 'Romantic');
    await app.songs.row(NOCTURNE).click();
    await app.player.expectSong(NOCTURNE, `Playing on ${BUILT_IN}`);
    await expect.poll(microphone.hearsSound).toBe(true);
    await app.player.press('Pause');
    await expect.poll(microphone.hearsSound).toBe(false);
  });
}
