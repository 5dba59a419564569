import path from 'node:path';
import { outsideData } from '../support/outside-data';
import { BUILT_IN } from './support/app-page';
import { placeMicrophone } from './support/microphone';
import { expect, TABLET_LANDSCAPE, test } from './support/test';

test.use({ entry: 'dev', viewport: TABLET_LANDSCAPE });

const FILES = {
  'a concert recording': 'asap/Chopin-Etudes_op_10-1-MorozovS02.mid',
  'a piano roll': 'supra/nf274ng7905_exp.mid',
  'a band file': 'openmsx/tttheme2.mid',
};

const NOT_OURS = [
  // An advertisement for the paid edition.
  'RxDB Open Core RxStorage',
  // sonner-native's own choice, when a toast moves.
  '[Reanimated] Selected easing is not currently supported on web',
];

for (const [kind, file] of Object.entries(FILES)) {
  test(`${kind} plays on the built-in sound and on a piano, with a clean console`, async ({
    app,
    page,
    piano,
  }) => {
    const complaints = [];
    page.on('console', (message) => {
      const text = `${message.text()} (${message.location().url})`;
      const ours = !NOT_OURS.some((words) => text.includes(words));
      if (ours && ['error', 'warning'].includes(message.type())) complaints.push(text);
    });
    async function listenOn(output) {
      await expect(app.player.status).toContainText(`Playing on ${output}`);
      const fromS = await app.player.positionS();
      await expect.poll(microphone.hearsSound).toBe(true);
      await expect.poll(() => app.player.positionS()).toBeGreaterThan(fromS + 4);
    }
    const microphone = await placeMicrophone(page);
    await app.open('/library/my-midi');
    await app.pick('Import', path.join(outsideData('midi-corpus'), file));
    await app.songs.rows.click();
    await listenOn(BUILT_IN);

    await app.connect('Virtual Piano');
    await app.player.position.click();
    await listenOn('Virtual Piano');
    await expect.poll(() => piano.strikes()).not.toEqual([]);
    expect((await piano.strikes()).filter((line) => !line.endsWith('ch 1'))).toEqual([]);
    await app.player.press('Pause');
    await piano.expectNothingDown();
    await expect.poll(microphone.hearsSound).toBe(false);
    expect(complaints).toEqual([]);
  });
}
