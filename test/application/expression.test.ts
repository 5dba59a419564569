import { expect, test } from 'vitest';
import { wordsOf } from '../../src/music/words/words';
import { said, sung } from '../music/sung';
import { flatMusic } from '../support/flat-music';
import { melody, midiFile, track } from '../support/midi-file';
import { TestDevice } from '../support/test-app';

async function deviceWith(fields, music = flatMusic(8)) {
  const device = new TestDevice();
  device.backend.addPiece('air', midiFile(music), fields);
  await device.launch();
  await device.connectPiano();
  return device;
}

/** Plays the song from its start, and says whether its strikes differ in strength. */
async function isShaped(device, songIds = device.catalogIds()) {
  device.app.player.stop();
  await device.wait(500);
  device.instrument.log.length = 0;
  device.app.player.playList(songIds, { startIndex: 0 });
  await device.wait(3000);
  const hasDynamics = new Set(device.piano.strikes().map(({ velocity }) => velocity)).size > 1;
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', isPerformed: hasDynamics });
  return hasDynamics;
}

test.each([
  ['romantic', {}, true],
  ['romantic', { defaultExpression: 'as-written' }, false],
  [undefined, { performImports: true }, false],
])(
  'a catalog piece of period %s, with settings %j, is performed: %s',
  async (period, settings, is) => {
    const device = await deviceWith({ period });
    device.app.settings.update(settings);
    expect(await isShaped(device)).toBe(is);
  },
);

test.each([
  ['for that song', ({ player }) => player.adjust({ expression: 'light' })],
  ['for all imports', ({ settings }) => settings.update({ performImports: true })],
])('an import plays as written until its owner asks %s', async (_, ask) => {
  const device = await deviceWith({});
  await device.share('Mine.mid', midiFile(flatMusic(9)));
  const songIds = device.app.library.myMidiWithin('title', '');
  expect(await isShaped(device, songIds)).toBe(false);
  ask(device.app);
  await device.wait(200);
  expect(device.nowPlaying().isPerformed).toBe(true);
  expect(await isShaped(device, songIds)).toBe(true);
});

test("a song's own expression outlasts a relaunch, and Reset All returns it to the default", async () => {
  const device = await deviceWith({ period: 'romantic' });
  await isShaped(device);
  device.app.player.adjust({ expression: 'as-written' });
  await device.wait(100);
  await device.launch();
  expect(await isShaped(device)).toBe(false);
  device.app.player.resetAdjustments();
  expect(await isShaped(device)).toBe(true);
});

test('verses change as a hymn plays, with no note lost and its words still in step', async () => {
  const hymn = [
    said('marker', 'Introduction'),
    said('marker', 'Verse 1', 2000),
    track(
      melody('G4 C5'),
      melody('C4 D4 E4 F4', { atMs: 2000 }),
      sung('One |two |three |four\r', { atMs: 2000 }),
    ),
  ];
  const verses = { count: 1, withWords: 1, verseMs: 2000, breathMs: 1000, introductionMs: 2000 };
  const device = await deviceWith({ period: 'hymn', durationMs: 4000, verses }, hymn);
  const { player, library } = device.app;
  player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(2700);
  player.adjust({ verses: 2, introduction: false });
  while (device.piano.struck().length < 7) await device.wait(10);
  const { score, songId, durationMs } = device.nowPlaying();
  expect(Math.abs(player.positionMs() - wordsOf(score)[1].atMs)).toBeLessThan(50);
  expect(library.adjustments.heardMs(songId)).toBeCloseTo(durationMs, 0);
  await device.wait(10_000);
  expect(device.piano.struck().join(' ')).toBe('G4 C5 C4 D4 E4 F4 C4 D4 E4 F4');
});
