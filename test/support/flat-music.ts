import { chord, melody, track } from './midi-file';

const BAR_MS = 2000;
const BARS = [
  ['E5 D5 C5 D5 E5 G5 F5 E5', 'C3 G3 E4'],
  ['F5 A5 G5 F5 C6 A5 G5 F5', 'F2 A3 C4'],
  ['D5 G5 B5 A5 G5 F5 E5 D5', 'G2 B3 F4'],
];

/** A tune over chords as a notation program writes it: one velocity, strict time and no pedal. */
export function flatMusic(barCount) {
  const bars = Array.from({ length: barCount }, (_, bar) => [bar * BAR_MS, ...BARS[bar % 3]]);
  return [
    track(bars.map(([atMs, tune]) => melody(tune, { atMs, everyMs: 250 }))),
    track(
      bars.map(([barMs, , keys]) =>
        [0, 500, 1000, 1500].map((beatMs) => chord(keys, { atMs: barMs + beatMs, channel: 1 })),
      ),
    ),
  ];
}
