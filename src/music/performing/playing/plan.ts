import type { Piece } from '../analysis/piece';
import type { Predictions } from '../models/predict';
import type { Style } from '../styles';

/** The inputs that every step of the playing shares. */
export interface Plan {
  readonly piece: Piece;
  readonly predictions: Predictions;
  readonly style: Style;
  /** How much expression is wanted: 1 for Full, and less for Light. */
  readonly amount: number;
}

/** 0 up to `from`, 1 from `to` on, and a straight line between. `to` may be the smaller. */
export function ramp(value: number, from: number, to: number): number {
  const share = (value - from) / (to - from);
  return share > 0 ? (share < 1 ? share : 1) : 0;
}
