import { inSteps, type Steps } from '../../../runtime/steps';
import { SILENT_VELOCITY } from '../../velocity-curve';
import type { Strikes } from '../strikes';

/** Below this a solenoid may not throw its hammer, and owners spare their pianos anything above. */
export const SOFTEST = 25;
export const LOUDEST = 100;
const KNEE = 9;

/** Bends velocities near either end into the range, so that they keep their order. */
export function intoRange(velocity: number): number {
  const [low, high] = [SOFTEST + KNEE, LOUDEST - KNEE];
  if (velocity < low) return Math.round(low - KNEE * Math.tanh((low - velocity) / KNEE / 1.5));
  if (velocity > high) return Math.round(high + KNEE * Math.tanh((velocity - high) / KNEE / 1.5));
  return Math.round(velocity);
}

/** Scales a file's own velocities into the range. If they lie within it, they stay as they are. */
export function* squeezeIntoRange({ count, velocities }: Strikes): Steps {
  let softest = SOFTEST;
  let loudest = LOUDEST;
  yield* inSteps(count, (from, to) => {
    for (const velocity of velocities.subarray(from, to)) {
      if (velocity < softest && velocity !== SILENT_VELOCITY) softest = velocity;
      if (velocity > loudest) loudest = velocity;
    }
  });
  const scale = (LOUDEST - SOFTEST) / (loudest - softest);
  yield* inSteps(count, (from, to) => {
    for (let strike = from; strike < to; strike++) {
      if (velocities[strike] === SILENT_VELOCITY) continue;
      velocities[strike] = Math.round(SOFTEST + scale * (velocities[strike]! - softest));
    }
  });
}
