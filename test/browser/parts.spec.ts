import { melody, program, track, trackName } from '../support/midi-file';
import { expectNoViolations } from './support/axe';
import { songFile } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

test.use({ viewport: TABLET_LANDSCAPE });

const part = (name, channel, number, key) =>
  track(
    trackName(name),
    program(number, { channel }),
    melody(Array(1000).fill(key), { channel, everyMs: 250 }),
  );
const COMBO = [
  part('Trumpet', 0, 56, 'G5'),
  part('Piano', 3, 0, 'C4'),
  part('Upright bass', 4, 32, 'C2'),
  part('Drums', 9, 0, 'D2'),
];

test('"Piano parts only" keeps the listener’s own switches, across a relaunch too', async ({
  app,
  context,
}) => {
  const piano = await plugInPiano(context);
  const switchOf = (name) => app.dialog.getByRole('switch', { name: new RegExp(`^${name}`) });
  const expectKeys = (keys) =>
    expect.poll(async () => [...new Set((await piano.struck()).slice(-6))].sort()).toEqual(keys);
  await app.open();
  await app.drop(songFile('Take Six', COMBO));
  await app.connect(USB_PIANO);
  await app.goTo('Library', 'My MIDI');
  await app.songs.row('Take Six').click();
  await expectKeys(['C2', 'C4', 'G5']);

  await app.player.press(/^Adjust/);
  await expect(switchOf('Drums')).toBeDisabled();
  await switchOf('Trumpet').click();
  await expectKeys(['C2', 'C4']);
  await switchOf('Piano parts only').click();
  await expectKeys(['C4']);
  await expect(switchOf('Upright bass')).not.toBeChecked();

  await app.page.reload();
  await app.player.press('Play');
  await app.player.press(/^Adjusted/);
  await switchOf('Piano parts only').click();
  await expectKeys(['C2', 'C4']);
  await app.answer('Reset All');
  await expectKeys(['C2', 'C4', 'G5']);
});

test.describe('with the band on the speakers', () => {
  test.use({ entry: 'dev' });

  test('a part moves between the speakers and the keys as the music plays', async ({
    app,
    piano,
  }) => {
    const trumpet = app.dialog.getByRole('radiogroup', { name: 'Where Trumpet plays' });
    const expectTrumpetOn = (channel) =>
      expect
        .poll(async () => (await piano.strikes()).findLast((strike) => strike.includes('G5')))
        .toBe(`Note on G5 velocity 64 · ch ${channel}`);
    await app.open();
    await app.drop(songFile('Take Six', COMBO));
    await app.connect('Virtual Piano');
    await app.button(/^Piano Settings/).click();
    await app.button(/^Test the speakers/).click();
    for (const answer of ['Play Test Notes', 'No Key Moved', 'I Heard All'])
      await app.answer(answer);
    await app.goTo('Library', 'My MIDI');
    await app.songs.row('Take Six').click();
    await expectTrumpetOn(16);

    for (const [place, channel] of [
      ['Keys', 1],
      ['Speakers', 16],
    ]) {
      await app.player.press(/^Adjust/);
      await trumpet.getByRole('radio', { name: place }).click();
      await expectNoViolations(app.page);
      await app.answer('Close');
      await expectTrumpetOn(channel);
    }
    // Back in its usual place, the part follows the instrument's setting again.
    await expect(app.player.pane.getByRole('button', { name: /^Adjusted/ })).toBeHidden();
  });
});
