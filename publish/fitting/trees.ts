/** A leaf's value, or a split with the trees for values below its threshold and for the rest. */
export type Tree = number | [feature: number, threshold: number, Tree, Tree];

/** A fitted model, which is a sum of decision trees. */
export interface Trees {
  readonly base: number;
  /** Leaves are whole numbers of this unit, as fewer different numbers make smaller, faster code. */
  readonly unit: number;
  readonly trees: readonly Tree[];
}

/** The model's answer, which is the same as that of the code that `functionOf` writes. */
export function answerOf({ base, unit, trees }: Trees, features: readonly number[]): number {
  const leafOf = (tree: Tree): number =>
    typeof tree === 'number' ? tree : leafOf(features[tree[0]]! < tree[1] ? tree[2] : tree[3]);
  return base + unit * trees.reduce((sum: number, tree) => sum + leafOf(tree), 0);
}

/**
 * The model as a TypeScript function of the app's type `Model`, which gets its first `listed`
 * features in a list. Comparisons that are written out run faster on a phone than a loop
 * that walks the trees as data.
 */
export function functionOf(name: string, { base, unit, trees }: Trees, listed: number): string {
  const used = new Set<number>();
  const expressionOf = (tree: Tree): string => {
    if (typeof tree === 'number') return String(tree);
    const [feature, threshold, below, above] = tree;
    used.add(feature);
    return `f${feature}<${threshold}?${expressionOf(below)}:${expressionOf(above)}`;
  };
  const additions = trees.map((tree) => `sum += ${expressionOf(tree)};`);
  const features = Array.from({ length: Math.max(...used) + 1 }, (_, feature) => feature);
  const parameters = features
    .slice(listed)
    .map((feature) => `, ${used.has(feature) ? 'f' : '_'}${feature}: number`);
  const reads = features
    .filter((feature) => feature < listed && used.has(feature))
    .map((feature) => `f${feature} = listed[${feature}]!`);
  return [
    `export function ${name}(listed: readonly number[]${parameters.join('')}): number {`,
    `const ${reads.join(', ')};`,
    'let sum = 0;',
    ...additions,
    `return ${base} + ${unit} * sum;`,
    '}\n',
  ].join('\n');
}
