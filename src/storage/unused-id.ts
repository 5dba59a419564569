/**
 * The first numbered id that is not in use. RxDB keeps a trace of every row that is removed, so rows
 * that come and go must reuse their ids, or their table would grow for ever.
 */
export function unusedId<Prefix extends string>(
  prefix: Prefix,
  inUse: Iterable<{ readonly id: string }>,
): `${Prefix}-${number}` {
  const taken = new Set(Array.from(inUse, ({ id }) => id));
  let number = 0;
  while (taken.has(`${prefix}-${number}`)) number++;
  return `${prefix}-${number}`;
}
