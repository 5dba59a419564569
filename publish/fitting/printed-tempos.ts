import type { Example } from './example';
import { median } from './statistics';

/** A new tempo must explain as much as a change of about a third that lasts for half a minute. */
const CHANGE_COST = 2.2;
const SMOOTHING_QUARTERS = 6;

/**
 * Reduces a performance's tempo map to the few tempos that its score would give, such as a slow
 * introduction and an allegro. What remains is the rubato. The cuts are those with the least
 * squared error, found by dynamic programming.
 */
export function printedTempos(
  playedMsAt: Example['playedMsAt'],
  quarters: number,
): Example['tempos'] {
  const lengthsMs = Array.from(
    { length: Math.ceil(quarters) },
    (_, at) => playedMsAt(at + 1) - playedMsAt(at),
  );
  const totals = [{ seconds: 0, sum: 0, squares: 0 }];
  lengthsMs.forEach((_, at) => {
    const usualMs = median(
      lengthsMs.slice(Math.max(0, at - SMOOTHING_QUARTERS), at + SMOOTHING_QUARTERS + 1),
    );
    const [weight, value] = [usualMs / 1000, Math.log(usualMs)];
    const { seconds, sum, squares } = totals[at]!;
    totals.push({
      seconds: seconds + weight,
      sum: sum + weight * value,
      squares: squares + weight * value ** 2,
    });
  });

  const best = [{ cost: 0, from: 0 }];
  for (let to = 1; to < totals.length; to++) {
    best[to] = { cost: Infinity, from: 0 };
    for (let from = 0; from < to; from++) {
      const start = totals[from]!;
      const end = totals[to]!;
      const error =
        end.squares - start.squares - (end.sum - start.sum) ** 2 / (end.seconds - start.seconds);
      const cost = best[from]!.cost + error + CHANGE_COST;
      if (cost < best[to]!.cost) best[to] = { cost, from };
    }
  }

  const tempos = [];
  for (let to = lengthsMs.length; to > 0; to = best[to]!.from) {
    const { from } = best[to]!;
    tempos.unshift({ atQuarters: from, quarterMs: median(lengthsMs.slice(from, to)) });
  }
  return tempos;
}
