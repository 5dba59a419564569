import { expect, test } from 'vitest';
import { sectionAt, sectionsOf } from '../../src/music/verses/sections';
import { ownArrangements } from '../support/own-arrangements';
import { TestDevice } from '../support/test-app';

const [{ midi, period, verses }] = await ownArrangements('deck-the-halls');
const { introductionMs, verseMs, breathMs } = verses;
const durationMs = Math.round(introductionMs + 2 * (verseMs + breathMs) + 1.08 * verseMs);

async function playingCarol(forMs) {
  const device = new TestDevice();
  device.backend.addPiece('carol', midi, { period, verses, durationMs });
  await device.launch();
  await device.connectPiano();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(forMs);
  return device;
}

const verseOf = (device) =>
  sectionAt(sectionsOf(device.nowPlaying().score), device.app.player.positionMs()).verse;

test('adding a verse during the last one loses and repeats no note', async () => {
  const device = await playingCarol(durationMs - 10_000);
  device.app.player.adjust({ verses: 4 });
  await device.wait(1000);
  expect(verseOf(device)).toBe(3);
  await device.wait(2 * verseMs);

  const unchanged = await playingCarol(500);
  unchanged.app.player.adjust({ verses: 4 });
  await unchanged.wait(durationMs + 2 * verseMs);
  expect(device.piano.struck().sort()).toEqual(unchanged.piano.struck().sort());
  expect(device.piano.held()).toEqual([]);
});

test.each([
  ['the verse that is playing', durationMs - 10_000, { verses: 1 }, 11_000],
  ['the introduction as it plays', 2000, { verses: 1, introduction: false }, verseMs + 1000],
])(
  'dropping %s goes on in the first verse, and leaves no key down',
  async (_, atMs, change, leftMs) => {
    const device = await playingCarol(atMs);
    device.app.player.adjust(change);
    await device.wait(500);
    expect(device.nowPlaying().status).toBe('playing');
    expect(verseOf(device)).toBe(1);
    await device.wait(leftMs);
    expect(device.nowPlaying().status).toBe('stopped');
    expect(device.piano.held()).toEqual([]);
  },
);

test('the choice, the length in lists and the place survive a relaunch', async () => {
  const device = await playingCarol(introductionMs + verseMs + 5000);
  device.app.player.adjust({ verses: 2, introduction: false });
  await device.wait(500);
  const { library, player } = await device.launch();
  expect(library.adjustments.heardMs(device.catalogIds()[0])).toBeCloseTo(
    2.08 * verseMs + breathMs,
    -1,
  );
  expect(player.state.getState().durationMs).toBeCloseTo(2.08 * verseMs + breathMs, -2);
  expect(verseOf(device)).toBe(2);
});
