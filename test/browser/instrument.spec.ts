import { note } from '../support/midi-file';
import { HELD_CHORD, songFile } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';

test.use({ entry: 'dev', viewport: TABLET_LANDSCAPE });

/** Leaves `music` ready to play on the virtual piano. */
async function cue(app, music) {
  await app.open('/output');
  await app.drop(songFile('Study', music));
  await app.connect('Virtual Piano');
  await app.goTo('Library', 'My MIDI');
  await app.songs.choose('Study', 'Add to Queue');
  await app.player.expectSong('Study', 'Paused on Virtual Piano');
}

test('Acceptance 6: MIDI monitor output @essential', async ({ app, piano }) => {
  await cue(app, note('C4', { velocity: 100 }));
  for (let pct = 95; pct >= 50; pct -= 5) {
    await app.player.volume.press('ArrowLeft');
    await expect(app.player.volume).toHaveAttribute('aria-valuetext', `${pct}%`);
  }
  await app.player.press('Play');
  await expect.poll(() => piano.strikes()).toEqual(['Note on C4 velocity 50 · ch 1']);
  await expect(app.player.status).toContainText('Stopped');
  await piano.expectNothingDown();
});

test('Acceptance 7: Pause on chord @essential', async ({ app, piano }) => {
  await cue(app, HELD_CHORD);
  await app.player.press('Play');
  await piano.expectDown({ keys: 'C4, E4, G4', pedals: 'sustain' });
  await piano.eraseMonitor();
  await app.player.press('Pause');
  await expect(piano.monitor).toContainText('All Notes Off (CC123) 0 · ch 16');
  await piano.expectNothingDown();

  const channels = Array.from({ length: 16 }, (_, index) => `ch ${index + 1}`);
  expect(await piano.received()).toEqual([
    ...['C4', 'E4', 'G4'].map((key) => `Note off ${key} · ch 1`),
    ...channels.map((channel) => `Sustain (CC64) 0 · ${channel}`),
    ...channels.map((channel) => `All Notes Off (CC123) 0 · ${channel}`),
  ]);
});

test('Acceptance 8: Remembered device off @essential', async ({ app, piano }) => {
  // Each note's velocity is one more than the second in which it is struck.
  const notes = Array.from({ length: 127 }, (_, atS) =>
    note('C4', { atMs: atS * 1000, velocity: atS + 1 }),
  );
  const secondsStruck = async () =>
    (await piano.strikes()).map((line) => /velocity (\d+)/.exec(line)[1] - 1);
  await cue(app, notes);
  await app.player.position.press('ArrowRight');
  await app.player.press('Play');
  await expect.poll(secondsStruck).toContain(6);

  await piano.power.click();
  await expect(app.player.status).toContainText('Reconnecting…');
  const lastStruckS = (await secondsStruck()).at(-1);
  await piano.eraseMonitor();
  const pausedAtS = await app.player.positionS();
  await app.goTo('Output');
  await expect(app.radio('Virtual Piano')).toContainText('Waiting for it to come back');
  expect(await app.player.positionS()).toBe(pausedAtS);

  await piano.power.click();
  await expect(app.player.status).toContainText('Playing on Virtual Piano');
  await expect.poll(secondsStruck).not.toEqual([]);
  // A note that fell due just as the power went may count as played, or not.
  const [resumedAtS] = await secondsStruck();
  expect(Math.abs(resumedAtS - (lastStruckS + 1))).toBeLessThanOrEqual(1);
});
