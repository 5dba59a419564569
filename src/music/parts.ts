import type { Part } from './arrangement';
import { DRUM_CHANNEL } from './message';
import { PROGRAM_NAMES } from './program-names';
import { isCleanText, isPlaceholder, namesDrums, pieceNameAmong } from './track-names';

/** What the reader learns of a part. */
export interface PartTally {
  /** 16 × track + channel. */
  readonly id: Part['id'];
  readonly track: number;
  readonly channel: number;
  // Those in force at its first note.
  readonly bank: number;
  readonly program: number;
  readonly noteCount: number;
}

/** General MIDI's first family: the pianos, with harpsichord and clavinet. */
const PIANO_PROGRAMS = 8;
const GENERAL_MIDI_2_KITS = 120;
/** Only on Yamaha's instruments: on Roland's, these hold pitched voices. */
const XG_KITS_FROM = 126;

export function describeParts(
  tallies: PartTally[],
  trackNames: readonly string[],
  isForXg: boolean,
): Part[] {
  tallies.sort((a, b) => a.id - b.id);
  const hasOneTrack = tallies[0]?.track === tallies[tallies.length - 1]?.track;
  const pieceName = pieceNameAmong(trackNames);
  const isNamedAfterDrums = namesDrums(pieceName, false);

  const parts = tallies.map(({ id, track, channel, bank, program, noteCount }, index): Part => {
    const trackName = trackNames[track] ?? '';
    const sharesTrack = tallies[index - 1]?.track === track || tallies[index + 1]?.track === track;
    const mayBeTitle =
      hasOneTrack || sharesTrack || (isNamedAfterDrums && trackName.includes(pieceName));
    const isKit = bank === GENERAL_MIDI_2_KITS || (isForXg && bank >= XG_KITS_FROM);
    const isDrums = channel === DRUM_CHANNEL || isKit || namesDrums(trackName, mayBeTitle);

    const label = sharesTrack ? '' : labelOf(trackName);
    return {
      id,
      name: label || (isDrums ? 'Drums' : PROGRAM_NAMES[program]!),
      kind: isDrums ? 'drums' : program < PIANO_PROGRAMS ? 'piano' : 'other',
      noteCount,
    };
  });
  return numberNamesakes(parts);
}

/** Empty if the name tells a listener nothing. LilyPond's names for staves are spelled out. */
function labelOf(trackName: string): string {
  if (!isCleanText(trackName) || isPlaceholder(trackName)) return '';
  const label = trackName.replace(/^(\\new)?:|:(\\new)?$/g, '');
  if (/^(rh|right|upper[a-d]?|up)$/i.test(label)) return 'Right hand';
  return /^(lh|left|lower[a-d]?|down)$/i.test(label) ? 'Left hand' : label;
}

function numberNamesakes(parts: Part[]): Part[] {
  const counts = new Map<string, number>();
  const numbers = parts.map(({ name }) => {
    const number = (counts.get(name) ?? 0) + 1;
    counts.set(name, number);
    return number;
  });
  return parts.map((part, index) =>
    counts.get(part.name) === 1 ? part : { ...part, name: `${part.name} (${numbers[index]})` },
  );
}

/** The parts to mute for "Piano parts only". Where no part is for a piano, that is just the drums. */
export function pianoPartsOnly(parts: readonly Part[]): Part['id'][] {
  const kept = (['piano', 'other'] as const).find((kind) => parts.some((p) => p.kind === kind));
  return kept ? parts.filter((part) => part.kind !== kept).map((part) => part.id) : [];
}
