import { melody } from '../support/midi-file';
import { Finger } from './support/finger';
import { NOCTURNE, PRELUDE, SARABANDE, songFile } from './support/music';
import { buttonIn } from './support/song-list';
import { expect, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

test.use({ hasTouch: true });

test('a double tap on Delete leaves the question open, and the keyboard is not held up', async ({
  app,
  page,
  hasTouch,
}) => {
  const finger = await Finger.on(page, { hasTouch });
  await app.open('/library/my-midi');
  await app.drop(songFile('Waltz'));
  await app.songs.openMenu('Waltz');
  await finger.tap(buttonIn(app.dialog, 'Delete'));
  await buttonIn(app.dialog, 'Cancel').hover({ trial: true });
  await finger.tapAgain();
  await buttonIn(app.dialog, 'Cancel').press('Enter');
  await app.songs.expectTitles('Waltz');
});

test('a toggle acts once on a double tap, and Next and a stepper act twice', async ({
  app,
  context,
  page,
  hasTouch,
}) => {
  const { player } = app;
  const finger = await Finger.on(page, { hasTouch });
  const quickly = { afterMs: 100, asidePx: 0 };
  await plugInPiano(context);
  await app.open();
  await app.connect(USB_PIANO);
  await app.search('in');
  for (const title of [PRELUDE, SARABANDE, NOCTURNE]) await app.songs.choose(title, 'Add to Queue');
  await player.miniPlayer.click();

  await finger.doubleTap(buttonIn(player.pane, 'Next'), 0.5, quickly);
  await player.expectSong(NOCTURNE, 'Paused');
  const louder = buttonIn(player.pane, 'Increase Piano Volume');
  await finger.doubleTap(louder, 0.5, quickly);
  await expect(player.volume).toHaveAttribute('aria-valuenow', '110');
  await finger.doubleTap(buttonIn(player.pane, 'Play'), 0.5);
  await player.expectSong(NOCTURNE, 'Playing');

  await test.step('a second tap that slips from the stepper onto its slider is ignored', async () => {
    await finger.doubleTap(louder, 0.2, { asidePx: -30 });
    await finger.doubleTap(player.shuffle, 0.4);
    await expect(player.shuffle).toBeChecked();
    await expect(player.volume).toHaveAttribute('aria-valuenow', '115');
  });

  await test.step('a quick tap on the neighbouring control is not lost', async () => {
    const [pause, previous] = ['Pause', 'Previous'].map((name) => buttonIn(player.pane, name));
    const [shuffleBox, previousBox] = [
      await player.shuffle.boundingBox(),
      await previous.boundingBox(),
    ];
    await finger.doubleTap(pause, 0.5);
    await finger.tap(previous, 0.5);
    await finger.tapAgain({ afterMs: 100, asidePx: shuffleBox.x - previousBox.x });
    await expect(player.shuffle).not.toBeChecked();
    await expect(player.status).toContainText('Paused');
  });
});

async function selectingAmongMany(app) {
  await app.open('/library/my-midi');
  await app.drop(Array.from({ length: 40 }, (_, at) => songFile(`Waltz ${at + 10}`, melody('C4'))));
  await app.answer('Done');
  await app.button('Select').click();
}

test('a swipe that begins where the finger has just tapped still scrolls', async ({
  app,
  page,
  hasTouch,
}) => {
  await selectingAmongMany(app);
  const finger = await Finger.on(page, { hasTouch });
  const row = app.screen.getByRole('checkbox', { name: 'Select Waltz 14' });
  await row.hover();
  await finger.tap(row);
  await expect(row).toBeChecked();
  const { x, y } = finger.last;
  const before = await row.boundingBox();
  for (const [step, type] of ['touchStart', 'touchMove', 'touchMove', 'touchMove'].entries()) {
    const touchPoints = [{ x, y: y - 30 * step }];
    await finger.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect.poll(async () => (await row.boundingBox()).y).toBeLessThan(before.y - 30);
});

test('a second tap leaves the focus in the field that the first one opened', async ({
  app,
  page,
  hasTouch,
}) => {
  await app.open('/library/playlists');
  const finger = await Finger.on(page, { hasTouch });
  await finger.tap(app.button('New Playlist').last());
  await expect(app.dialog.getByRole('textbox')).toBeFocused();
  await finger.tapAgain();
  await page.keyboard.type('Evening');
  await expect(app.dialog.getByRole('textbox')).toHaveValue('Evening');
});
