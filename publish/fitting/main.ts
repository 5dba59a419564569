import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { str as crc32 } from 'crc-32';
import which from 'which';
import type { ModelName } from '../../src/music/performing/models/predict';
import { asTyped, runCommand } from '../command';
import type { Example } from './example';
import { pianoMidiExamples } from './piano-midi';
import { type Row, rowsOf } from './rows';
import { correlation, mean } from './statistics';
import { answerOf, functionOf, type Trees } from './trees';
import { viennaExamples } from './vienna';
import { fitTrees, type Shape, type WeightedRow } from './xgboost';

const USAGE = 'Usage: npm run fit -- --piano-midi DIR --pianists DIR [--cross-validate]';
const WEIGHTS_FILE = path.join(__dirname, '../../src/music/performing/models/weights.ts');
const WEIGHTS_HEADER = `// This file is written by "npm run fit". Do not edit it.
// These weights are licensed under CC BY-SA 3.0 DE, and README.md gives the credits.
`;
const MOST_BYTES = 300_000;
const FOLDS = 4;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Each model is as large as it can be while cross-validation still improves and a phone has time to
 * run it.
 */
const MODELS: Record<ModelName, Shape & { rowsPerPiece: number }> = {
  level: { trees: 140, depth: 4, learningRate: 0.1, unit: 0.04, rowsPerPiece: 900 },
  tempo: { trees: 64, depth: 4, learningRate: 0.15, unit: 0.0004, rowsPerPiece: 900 },
  pedal: { trees: 32, depth: 5, learningRate: 0.2, unit: 0.004, rowsPerPiece: 600 },
  voicing: { trees: 30, depth: 8, learningRate: 0.22, unit: 0.1, rowsPerPiece: 2500 },
};
const NAMES = Object.keys(MODELS) as ModelName[];

interface PieceRows {
  readonly fold: number;
  readonly rows: Map<ModelName, WeightedRow[]>;
}

function pieceRowsOf(example: Example): PieceRows {
  const all = rowsOf(example);
  return {
    fold: (crc32(example.group) >>> 0) % FOLDS,
    rows: new Map(
      NAMES.map((name) => [name, sample(all[name], example.weight * MODELS[name].rowsPerPiece)]),
    ),
  };
}

/** Keeps a long piece from outweighing many short ones. */
function sample(rows: readonly Row[], wanted: number): WeightedRow[] {
  const share = wanted / rows.length;
  const weight = Math.sqrt(Math.max(1, share));
  return rows
    .filter((_, index) => (index * GOLDEN_RATIO) % 1 < share)
    .map((row) => ({ ...row, weight }));
}

const fitModel = (name: ModelName, pieces: readonly PieceRows[]) =>
  fitTrees(
    pieces.flatMap(({ rows }) => rows.get(name)!),
    MODELS[name],
  );

/** For each piece, Pearson's r between its performance and what the app makes of the model. */
function agreements(name: ModelName, model: Trees, pieces: readonly PieceRows[]): number[] {
  return pieces.map((piece) => {
    const rows = piece.rows.get(name)!;
    return correlation(
      rows.map(({ features }) => answerOf(model, features)),
      rows.map(({ target }) => target),
    );
  });
}

/** Judges each piece by a model that has not seen it. */
async function crossValidate(name: ModelName, pieces: readonly PieceRows[]): Promise<number[]> {
  const results: number[] = [];
  for (let heldOut = 0; heldOut < FOLDS; heldOut++) {
    const model = await fitModel(
      name,
      pieces.filter(({ fold }) => fold !== heldOut),
    );
    results.push(
      ...agreements(
        name,
        model,
        pieces.filter(({ fold }) => fold === heldOut),
      ),
    );
  }
  return results;
}

function report(model: ModelName, judgedOn: string, results: readonly number[]): void {
  const r = Number(mean(results).toFixed(3));
  console.log(JSON.stringify({ model, judgedOn, pieces: results.length, r }));
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'piano-midi': { type: 'string' },
      pianists: { type: 'string' },
      'cross-validate': { type: 'boolean' },
    },
  });
  if (!values['piano-midi'] || !values.pianists) throw new Error(USAGE);
  if (!(await which('xgboost', { nothrow: true }))) {
    throw new Error(
      'Fitting needs the xgboost command, which Debian has in the package "xgboost".',
    );
  }

  console.error('Reading the pieces…');
  const pieces = [
    ...viennaExamples(asTyped(values.pianists)).map(pieceRowsOf),
    ...Array.from(pianoMidiExamples(asTyped(values['piano-midi'])), pieceRowsOf),
  ];
  if (values['cross-validate']) {
    for (const name of NAMES) report(name, 'unseen pieces', await crossValidate(name, pieces));
    return;
  }

  let text = WEIGHTS_HEADER;
  for (const name of NAMES) {
    const model = await fitModel(name, pieces);
    report(name, 'fitted pieces', agreements(name, model, pieces));
    text += `\n${functionOf(name, model, pieces[0]!.rows.get(name)![0]!.listed)}`;
  }
  if (text.length > MOST_BYTES)
    throw new Error(`The weights take ${text.length} bytes, and ${MOST_BYTES} are allowed.`);
  await writeFile(WEIGHTS_FILE, text);
  console.error(`Wrote ${text.length} bytes to ${path.relative('.', WEIGHTS_FILE)}.`);
});
