import * as v from 'valibot';
import type { Limits } from '../music/profile';

export const text = v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(1000));
export const whole = v.pipe(v.number(), v.safeInteger());
export const count = v.pipe(whole, v.minValue(0));
export const within = ({ min, max }: Omit<Limits, 'step'>) =>
  v.pipe(whole, v.minValue(min), v.maxValue(max));
