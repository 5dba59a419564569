import type { Note, Reduction } from './reduce';

const inPart =
  (...parts: number[]) =>
  ({ part }: Note): boolean =>
    parts.includes(part);
const SOLO = { isMelody: inPart(0) };

/**
 * The well-known pieces that are taken although they are not for a keyboard, by their number in the
 * archive. Each has a line for every movement, in playing order. The lines are model-labelled.
 */
// prettier-ignore
export const OTHER_SCORINGS: Readonly<Record<number, readonly Reduction[]>> = {
  // Bach: the Air, the first cello suite, "Sleepers, Wake", the Siciliano, the Bourrée, the Toccata
  // and Fugue, "Sheep May Safely Graze" and the Arioso.
  242: [{ ...SOLO, tempo: 34, form: '0-24 0-20 24-76' }],
  517: [{ tempo: 68 }, { tempo: 60 }, { tempo: 100 }, { tempo: 44 }, {}, {}, { tempo: 138 }],
  601: [{ isMelody: inPart(0, 1), tempo: 66 }],
  1535: [{ ...SOLO, octaves: { 1: -1 }, tempo: 48 }],
  1743: [{ form: '0-32 0-32 32-96 32-96' }],
  1780: [{ tempo: [[0, 22], [11.5, 72], [36, 30], [45.5, 56], [84, 76], [104, 40], [116, 88], [506, 54], [516, 36], [528, 66], [560, 40]] }],
  1794: [{ isMelody: inPart(0, 2), tempo: 56, form: '0-160 0-80.25' }],
  1902: [{ ...SOLO, octaves: { 0: 1 }, tempo: 34 }],
  // Vivaldi: Spring, Summer, Autumn and Winter.
  301: [{ ...SOLO, tempo: 104 }, { ...SOLO, tempo: 56 }, { ...SOLO, tempo: 132 }],
  336: [
    { ...SOLO, tempo: [[0, 50], [45, 126], [129, 56], [168, 72], [225, 54], [283.5, 76]] },
    { ...SOLO, tempo: [[0, 40], [10, 104], [14, 40], [30, 104], [34, 40], [60, 104], [64, 40], [76, 104], [80, 40]] },
    { ...SOLO, tempo: 138 },
  ],
  350: [{ ...SOLO, tempo: 108 }, { tempo: 80 }, SOLO],
  351: [{ ...SOLO, tempo: 74 }, { ...SOLO, tempo: 38 }, SOLO],
  // Mozart's "Eine kleine Nachtmusik".
  2230: [SOLO, SOLO, { ...SOLO, tempo: 132, form: '0-24 0-48 24-72 48-108 0-48' }, { ...SOLO, tempo: 216 }],
  247: [SOLO], // Åse's Death
  434: [{ ...SOLO, form: '0-48 0-72' }], // The Last Rose of Summer
  435: [{ ...SOLO, form: '0-96 0-96' }], // Home, Sweet Home
  459: [{ tempo: 108, withoutPart: 3 }], // The Hallelujah Chorus, without its timpani
  502: [{ ...SOLO, octaves: { 0: 1 } }], // The Trout
  574: [{ form: '0-56 0-56' }], // Rule, Britannia!
  // The Spanish Romance has its tune on the beat, and Recuerdos de la Alhambra between the eighths.
  795: [{ isMelody: ({ start, key }) => start % 1 === 0 && key > 61, form: '0-48 0-96 48-96 0-48' }],
  810: [{ isMelody: ({ start }) => start % 0.5 !== 0, form: '0-105 111-174' }],
  905: [{}], // Good King Wenceslas
  941: [{}], // Beethoven's Fifth Symphony
  1037: [{ ...SOLO, tempo: 72, form: '0-53.5 5.5-53.5' }], // Brahms's Lullaby
  1054: [{ ...SOLO, tempo: 30, form: '0-61 113-173' }], // Schubert's Ave Maria
  1536: [{ ...SOLO, tempo: 76 }], // Fauré's Berceuse
  1891: [SOLO], // La Marseillaise
  2047: [{ tempo: 48 }], // Pachelbel's Canon
  2167: [SOLO], // Gounod's Ave Maria
  2196: [{ ...SOLO, tempo: 76 }], // Fauré's Pavane
  2198: [{ tempo: 144 }], // Mendelssohn's Wedding March
};
