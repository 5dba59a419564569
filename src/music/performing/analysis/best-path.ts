/** A run of steps in one state, from step `from` up to but not including `to`. */
export interface Run {
  readonly state: number;
  readonly from: number;
  readonly to: number;
}

/**
 * Viterbi's algorithm for the case in which a change costs the same between any two states. It
 * finds the sequence of harmonies, keys or bar lines that fits best with few changes.
 */
export class BestPath {
  private readonly totals: number[];
  /** For each state, the step at which the best path that ends in it entered it. */
  private readonly entered: number[];
  private readonly bestRuns: Run[] = [];
  private best: number;

  /** `headStarts` has a score for each state to begin with. */
  constructor(headStarts: readonly number[]) {
    this.totals = [...headStarts];
    this.entered = headStarts.map(() => 0);
    this.best = Math.max(...headStarts);
  }

  /** Adds a step, with how well each state fits it and what a change just before it costs. */
  add(fits: readonly number[], changeCost: number): void {
    const { totals, entered } = this;
    const step = this.bestRuns.length;
    const afterChange = this.best - changeCost;
    let best = -Infinity;
    let bestState = 0;
    for (let state = 0, count = totals.length; state < count; state++) {
      let total = totals[state]!;
      if (total < afterChange) {
        total = afterChange;
        entered[state] = step;
      }
      totals[state] = total += fits[state]!;
      if (total > best) {
        best = total;
        bestState = state;
      }
    }
    this.best = best;
    this.bestRuns.push({ state: bestState, from: entered[bestState]!, to: step + 1 });
  }

  runs(): Run[] {
    const runs: Run[] = [];
    for (let to = this.bestRuns.length; to > 0; to = runs[runs.length - 1]!.from) {
      runs.push(this.bestRuns[to - 1]!);
    }
    return runs.reverse();
  }
}
