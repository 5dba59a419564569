// What concert pianists bring out, and keep back, by more than the fitting data does. The results
// are velocities, and are multiplied by the style's gains along with those of the models.
import type { Chord, Note } from '../analysis/piece';
import { isOctave } from '../analysis/texture';
import type { Style } from '../styles';
import { type Plan, ramp } from './plan';

const PER_BEAT_STRENGTH = 0.25;
const IN_MINOR = 1;
/**
 * The velocity that is added for each unit of slowing that the model expects over the next few
 * pulses.
 */
const TOWARDS_CADENCE = 4;
const PULSES_AHEAD = 8;

export function emphasisOfNote(note: Note, style: Style): number {
  const byVoice = style.isContrapuntal ? inCounterpoint(note) : inMelodyAndAccompaniment(note);
  return byVoice - style.evenness * PER_BEAT_STRENGTH * (note.chord.beatStrength - 1);
}

function inCounterpoint({ key, above, lead }: Note): number {
  return (lead ? 4.5 : 0) + (above === 0 ? 0 : -1) + 0.07 * (key - 64);
}

function inMelodyAndAccompaniment({ key, above, below, lead, chord, handChord }: Note): number {
  if (lead === 'solo') return above === 0 ? 3 : 12;
  if (below > 0 && chord.sounding.some(isSolo)) return -2;
  if (above === 0) return 1;
  const asOctave = handChord.highest - key === 12 ? 1 : 0;
  return asOctave + (below === 0 ? 3 * ramp(key, 50, 30) : -2);
}

const isSolo = ({ lead }: Note): boolean => lead === 'solo';

const hasMelodyInOctaves = ({ sounding }: Chord): boolean =>
  isOctave(sounding[sounding.length - 1]!.handChord);

/** Counterpoint builds towards its cadences. Later music grows more intense where it turns minor. */
export function emphasisOfPulse(index: number, { piece, predictions, style }: Plan): number {
  if (!style.isContrapuntal) {
    const { chords } = piece.pulses[index]!;
    const inOctaves = chords.filter(hasMelodyInOctaves).length / chords.length;
    const keptBack = style.quietOctaves * inOctaves * Math.max(0, predictions.level[index]!);
    return (chords[0]!.tonality.isMinor ? IN_MINOR : 0) - keptBack;
  }
  let slowing = 0;
  for (let ahead = 2; ahead <= PULSES_AHEAD; ahead++)
    slowing += predictions.tempo[index + ahead] ?? 0;
  return TOWARDS_CADENCE * slowing;
}
