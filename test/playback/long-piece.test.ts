import { expect, test, vi } from 'vitest';
import { keyName } from '../../src/music/names/key-names';
import { sleep } from '../../src/runtime/clock';
import { melody, pedalDown } from '../support/midi-file';
import { playing } from '../support/playing';

const PREPARING_MS = 1000;

// No time passes on a simulated clock while work is done, so here each job pauses once instead.
vi.mock('../../src/runtime/pacer', async (original) => ({
  ...(await original()),
  pacer(clock) {
    let pause;
    return () => (pause ??= sleep(clock, PREPARING_MS));
  },
}));

const KEYS = Array.from({ length: 80 }, (_, at) => 40 + (at % 47));
const ON_C = melody(Array(40).fill('C4'));

/** At the first note of music that was slow to read and then slow to prepare. */
async function started(...music) {
  const rig = await playing(...music);
  await rig.clock.advance(2 * PREPARING_MS);
  return rig;
}

test('a start counts as slow after 150 ms, and a seek meanwhile is kept', async () => {
  const { session, clock, piano } = await playing(melody(KEYS));
  await clock.advance(139);
  expect(session.phase).toEqual({ status: 'starting' });
  await clock.advance(1);
  expect(session.phase).toEqual({ status: 'starting', isSlow: true });
  session.seek(5000);
  await clock.advance(1900);
  expect(piano.struck()).toEqual([keyName(KEYS[10])]);
});

test('a change of setting holds up no note, and the last change wins', async () => {
  const { session, clock, piano } = await started(ON_C);
  session.adjust({ transpose: 2 });
  await clock.advance(200);
  session.adjust({ transpose: 4 });
  expect(session.current.adjustments().transpose).toBe(4);
  await clock.advance(1900);
  const strikes = piano.strikes();
  expect(strikes.map(({ atMs }) => atMs - strikes[0].atMs)).toEqual([0, 500, 1000, 1500, 2000]);
  expect([piano.struck().join(' '), piano.held()]).toEqual(['C4 C4 C4 E4 E4', ['E4']]);
});

test('a drag of the volume is heard at once, and does not put off a change of setting', async () => {
  const { session, clock, piano, setVolume } = await started(ON_C);
  session.adjust({ transpose: 2 });
  for (let step = 0; step < 16; step++) {
    setVolume(50 + (step % 2) / 10);
    await clock.advance(100);
  }
  const heard = piano.strikes().map(({ key, velocity }) => `${key}:${velocity}`);
  expect(heard).toEqual(['C4:64', 'C4:32', 'C4:32', 'D4:32']);
});

test('a piece that is stopped while it is being prepared does not come back', async () => {
  const { session, clock, piano } = await started(ON_C);
  session.adjust({ transpose: 2 });
  session.stop();
  await clock.advance(5000);
  expect([piano.struck(), piano.held()]).toEqual([['C4'], []]);
});

test('Play waits for a change that was made while paused', async () => {
  const { session, clock, piano } = await started(ON_C);
  session.adjust({ transpose: 2 });
  session.pause();
  session.adjust({ transpose: 4 });
  session.play();
  await clock.advance(1700);
  expect(piano.struck()).toEqual(['C4', 'E4']);
});

test('a piece that finds no memory stops in its place, and Play loads it afresh', async () => {
  const { session, clock, piano } = await started(pedalDown(), melody(KEYS));
  const { score } = session.state.getState().piece;
  const { noteOns } = score;
  score.noteOns = Number.MAX_SAFE_INTEGER;
  session.adjust({ tempoPct: 200 });
  await clock.advance(4000);
  expect([session.phase.failure.cause, piano.held()]).toEqual([expect.any(RangeError), []]);
  score.noteOns = noteOns;
  session.play();
  await clock.advance(30_000);
  expect(piano.struck()).toEqual(KEYS.map(keyName));
});
