import { expect, test } from 'vitest';
import { prepareExercise } from '../../src/platform/browser/warm-up';
import { atOnce } from '../../src/runtime/steps';
import { playingOf } from './listening';

test('the browser warms up on a score that gets dynamics, rubato and pedal', () => {
  const { performed } = atOnce(prepareExercise());
  const { notes, presses } = playingOf(performed);
  expect(notes).toHaveLength(1600);
  expect(new Set(notes.map(({ velocity }) => velocity)).size).toBeGreaterThan(10);
  expect(performed.tempos.length).toBeGreaterThan(10);
  expect(presses.length).toBeGreaterThan(10);
});
