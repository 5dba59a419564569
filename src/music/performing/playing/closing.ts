import type { Chord, Piece } from '../analysis/piece';
import { type Plan, ramp } from './plan';

const CLOSING_MS = 2800;
/** A written ritardando is found by comparing the last tempo with that so many chords earlier. */
const CHORDS_BACK = 16;

/**
 * Gives for each chord the logarithm of how much the closing ritardando stretches it. The tempo
 * falls as a runner's speed does, a little at first and then steeply.
 */
export function closingOf({ piece, style }: Plan): (chord: Chord) => number {
  const spanMs = Math.min(CLOSING_MS, (piece.endMs - piece.startMs) / 5);
  // A brilliant piece drives on to its last chord.
  const brilliance = style.isContrapuntal ? 0 : ramp(piece.texture.notesPerSecond, 9, 13);
  const gain = (1 - 0.7 * brilliance) * ramp(writtenSlowingOf(piece), 1.5, 1);
  return ({ atMs, gapMs }) => {
    const progress = ramp(piece.finalChordMs - atMs - gapMs / 2, spanMs, 0);
    return progress && (-gain * Math.log(1 + (style.finalTempo ** 3 - 1) * progress)) / 3;
  };
}

/** How many times slower the file itself has become by its last chord. */
function writtenSlowingOf({ chords }: Piece): number {
  if (chords.length < 2) return 1;
  const quarterMsAt = (index: number): number =>
    chords[index]!.gapMs / (chords[index + 1]!.atQuarters - chords[index]!.atQuarters);
  return quarterMsAt(chords.length - 2) / quarterMsAt(Math.max(0, chords.length - CHORDS_BACK));
}
