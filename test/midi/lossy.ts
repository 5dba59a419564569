import fc from 'fast-check';
import { pianoOf } from '../support/piano';

/** A function that says, for each packet in turn, whether it is one of the tenth that are lost. */
export function losingATenth(seed) {
  const dice = fc.sample(fc.nat(9), { seed, numRuns: 10_007, unbiased: true });
  let count = 0;
  return () => dice[count++ % dice.length] === 0;
}

/** For each key and pedal, the spans of time for which a list of `{ atMs, message }` holds it down. */
function spansDown(log) {
  const spans = new Map();
  for (const { atMs, kind, channel, key, value } of pianoOf(log).heard()) {
    const part = `${kind === 0xb0 ? 'pedal' : 'key'} ${key}@${channel}`;
    if (!spans.has(part)) spans.set(part, []);
    const last = spans.get(part).at(-1);
    const [wasDown, isDown] = [last?.toMs === Infinity, kind !== 0x80 && value > 0];
    if (isDown && !wasDown) spans.get(part).push({ fromMs: atMs, toMs: Infinity });
    if (wasDown && !isDown) last.toMs = atMs;
  }
  return spans;
}

/** How long each key or pedal in `heard` stayed down where `meant` has it up, longest first. */
export function overstaysMs(meant, heard) {
  const heardSpans = spansDown(heard);
  const overstays = [...spansDown(meant)].flatMap(([part, spans]) =>
    spans.map(({ toMs: upMs }, index) => {
      const held = heardSpans.get(part)?.find(({ fromMs, toMs }) => fromMs < upMs && upMs < toMs);
      return held ? Math.min(held.toMs, spans[index + 1]?.fromMs ?? Infinity) - upMs : 0;
    }),
  );
  return overstays.sort((a, b) => b - a);
}
