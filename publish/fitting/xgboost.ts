import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Row } from './rows';
import { mean } from './statistics';
import type { Tree, Trees } from './trees';

export interface Shape {
  readonly trees: number;
  readonly depth: number;
  readonly learningRate: number;
  /** The values of leaves are rounded to whole multiples of this. */
  readonly unit: number;
}

export type WeightedRow = Row & { readonly weight: number };

type DumpedTree =
  { leaf: number } | { split: string; split_condition: number; children: [DumpedTree, DumpedTree] };

/** Fits boosted trees to the rows by least squares, with the `xgboost` command. */
export async function fitTrees(rows: readonly WeightedRow[], shape: Shape): Promise<Trees> {
  const base = Number(mean(rows.map(({ target }) => target)).toFixed(4));
  const folder = await mkdtemp(path.join(tmpdir(), 'fitting-'));
  const xgboost = async (settings: Record<string, string | number>): Promise<void> => {
    const lines = Object.entries(settings).map(([name, value]) => `${name} = "${value}"\n`);
    await writeFile(path.join(folder, 'settings'), lines);
    await promisify(execFile)('xgboost', ['settings'], { cwd: folder });
  };
  try {
    await writeFile(path.join(folder, 'rows.csv'), csvOf(rows));
    await xgboost({
      data: 'rows.csv?format=csv&label_column=0&weight_column=1',
      model_out: 'model.json',
      base_score: base,
      num_round: shape.trees,
      max_depth: shape.depth,
      eta: shape.learningRate,
      tree_method: 'hist',
      max_bin: 64,
      min_child_weight: 100,
      colsample_bynode: 0.5,
      nthread: 1,
    });
    await xgboost({
      task: 'dump',
      model_in: 'model.json',
      name_dump: 'trees',
      dump_format: 'json',
    });
    const trees: DumpedTree[] = JSON.parse(await readFile(path.join(folder, 'trees'), 'utf8'));
    return {
      base,
      unit: shape.unit,
      trees: trees.map((tree) => stored(tree, shape.unit)),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}

function* csvOf(rows: readonly WeightedRow[]): Generator<string> {
  const short = (value: number): number => Math.round(value * 1e4) / 1e4;
  for (let from = 0; from < rows.length; from += 1000) {
    yield rows
      .slice(from, from + 1000)
      .map(({ target, weight, features }) => `${[target, weight, ...features].map(short).join()}\n`)
      .join('');
  }
}

function stored(tree: DumpedTree, unit: number): Tree {
  if ('leaf' in tree) return Math.round(tree.leaf / unit);
  const [below, above] = tree.children;
  return [
    Number(tree.split),
    justBelow(tree.split_condition),
    stored(below, unit),
    stored(above, unit),
  ];
}

/**
 * A threshold is often a value that many rows have exactly. It is rounded down to a few digits, so
 * that those rows stay above it whatever the rounding errors in the app.
 */
function justBelow(threshold: number): number {
  const lowered = threshold - 1e-4 * (1 + Math.abs(threshold));
  const step = Math.max(0.01, 10 ** (Math.floor(Math.log10(Math.abs(lowered))) - 2));
  return Number((Math.floor(lowered / step) * step).toFixed(2));
}
