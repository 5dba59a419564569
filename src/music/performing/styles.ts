import type { Period } from './period';

/** How one period is played. A gain multiplies what a fitted model suggests. */
export interface Style {
  /** Whose playing the models imitate: 0 is Bach, 1 classical, 2 romantic and 3 impressionist. */
  readonly era: number;
  /** This is added to every velocity. */
  readonly loudness: number;
  /** The gain on loud and soft passages. */
  readonly dynamics: number;
  /** From 0 to 1: how far a melody in octaves is doubled for its colour, and not to be loud. */
  readonly quietOctaves: number;
  /** The gain on the balance between the notes of a pulse. */
  readonly voicing: number;
  /** From 0 to 1: how far the accents of the beat give way to a smooth line. */
  readonly evenness: number;
  /** The gain on changes of pace. At 0 the piece keeps strict time. */
  readonly rubato: number;
  /** How much longer the last beat of a clear phrase takes, as a share of its length. */
  readonly breath: number;
  /** The share of the tempo that is left at the end of the closing ritardando. */
  readonly finalTempo: number;
  /** The most by which the softer notes of a chord follow its melody note. */
  readonly spreadMs: number;
  /** The pedal is used where the model gives it at least this chance. */
  readonly pedalFrom: number;
  /** How many clashing notes one pedal may gather before it is changed. */
  readonly blur: number;
  /** From 0 to 1: how firmly walking and leaping notes are detached in quick music. */
  readonly detachment: number;
  /** The most that is taken off quick chords and repeated notes, as a share of their length. */
  readonly lightness: number;
  /** Its voices are equals: each follows its own rise and fall, and a subject is brought out. */
  readonly isContrapuntal: boolean;
}

const CLASSICAL: Style = {
  era: 1,
  loudness: 0,
  dynamics: 2,
  quietOctaves: 0,
  voicing: 1.5,
  evenness: 0.8,
  rubato: 2,
  breath: 0.06,
  finalTempo: 0.75,
  spreadMs: 16,
  pedalFrom: 0.67,
  blur: 1.5,
  detachment: 0.6,
  lightness: 0.45,
  isContrapuntal: false,
};

const ROMANTIC: Style = {
  era: 2,
  loudness: -3,
  dynamics: 1.9,
  quietOctaves: 0,
  voicing: 1.45,
  evenness: 0.3,
  rubato: 3.1,
  breath: 0.1,
  finalTempo: 0.68,
  spreadMs: 24,
  pedalFrom: 0.62,
  blur: 3,
  detachment: 0.45,
  lightness: 0.35,
  isContrapuntal: false,
};

const STRICT_TIME = { rubato: 0, breath: 0, finalTempo: 1, spreadMs: 8, evenness: 0 };

export const STYLES: Record<Period, Style> = {
  baroque: {
    era: 0,
    loudness: 3,
    dynamics: 1.4,
    quietOctaves: 0,
    voicing: 1.2,
    evenness: 1,
    rubato: 0.9,
    breath: 0.04,
    finalTempo: 0.55,
    spreadMs: 12,
    pedalFrom: 0.8,
    blur: 0.4,
    detachment: 1,
    lightness: 0.1,
    isContrapuntal: true,
  },
  classical: CLASSICAL,
  romantic: ROMANTIC,
  impressionist: {
    ...ROMANTIC,
    era: 3,
    loudness: -5,
    dynamics: 1.6,
    quietOctaves: 0.9,
    voicing: 1.25,
    rubato: 2,
    pedalFrom: 0.5,
    blur: 4,
    detachment: 0.3,
  },
  ragtime: {
    ...CLASSICAL,
    ...STRICT_TIME,
    loudness: 5,
    dynamics: 1.2,
    voicing: 1.2,
    pedalFrom: 0.85,
    blur: 0.5,
  },
  march: {
    ...CLASSICAL,
    ...STRICT_TIME,
    loudness: 6,
    dynamics: 1.4,
    voicing: 1.1,
    pedalFrom: 0.8,
    blur: 0.5,
  },
  hymn: {
    ...ROMANTIC,
    loudness: 12,
    dynamics: 1,
    voicing: 1,
    rubato: 0.3,
    breath: 0.05,
    finalTempo: 0.75,
    spreadMs: 8,
    pedalFrom: 0.3,
    blur: 0.3,
    detachment: 0,
    lightness: 0,
  },
  folk: {
    ...CLASSICAL,
    loudness: 7,
    dynamics: 1.3,
    voicing: 1.25,
    rubato: 0.8,
    blur: 0.7,
    detachment: 0.4,
    lightness: 0.3,
  },
};
