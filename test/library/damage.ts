import fc from 'fast-check';

/** The bytes with a few of them changed, and sometimes a stretch cut out. */
export function damage(bytes) {
  const place = fc.nat(bytes.length - 1);
  const change = fc.tuple(
    place,
    fc.oneof(fc.nat(255), fc.constantFrom(0, 255)),
    fc.constantFrom(1, 1, 4),
  );
  const cut = fc.option(fc.tuple(place, place), { freq: 2, nil: [0, 0] });
  return fc.tuple(fc.array(change, { maxLength: 4 }), cut).map(([changes, [cutAt, cutBytes]]) => {
    const copy = bytes.slice();
    for (const [at, value, length] of changes) copy.fill(value, at, at + length);
    return copy.filter((_, at) => at < cutAt || at >= cutAt + cutBytes);
  });
}
