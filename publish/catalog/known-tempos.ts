// Model-labelled, toward the slow end of what performers take, and not checked against recordings.
// Tempos are in quarter notes a minute, whatever the metre, as in a MIDI file.

/** By the composer's surname, and then by any whole words of the published title. */
export type ByPiece<Value> = Readonly<Record<string, Readonly<Record<string, Value>>>>;

/** A player piano's key repeats in about 120 ms, so a faster tempo would lose notes. */
const FASTEST_REPEATED_SIXTEENTHS = 123;

/** For files with no tempo of their own. A piece that changes tempo gets one between its extremes. */
// prettier-ignore
export const MISSING_TEMPOS: ByPiece<number> = {
  Albéniz: { 'Rumores de la Caleta': 72 },
  Alkan: { 'Op. 31 No. 8': 42 },
  Anonymous: { 'New Britain': 84 },
  Bach: {
    'BWV 804': 81, 'BWV 825: II': 93, 'BWV 827: I': 87, 'BWV 830: II': 51, 'BWV 830: IV': 39,
    'BWV 830: VI': 72, 'BWV 850: I': 108, 'BWV 869: II': 48, 'BWV 870: II': 93, 'BWV 910': 69,
    'BWV 924': 72, 'BWV 924a': 72, 'BWV 933': 84, 'BWV 934': 120, 'BWV 935': 84, 'BWV 936': 72,
    'BWV 937': 87, 'BWV 938': 84, 'BWV 939': 99, 'BWV 941': 108, 'BWV 942': 108, 'BWV 943': 111,
    'BWV 944: II': 108, 'BWV 952': 78, 'BWV 1006a: I': 105, 'Anh. 117a': 66, 'Anh. 117b': 66,
    'BWV 988: Aria': 48, 'BWV 988: Variation 1': 96, 'BWV 988: Variation 2': 78,
    'BWV 988: Variation 3': 90, 'BWV 988: Variation 4': 90, 'BWV 988: Variation 6': 75,
    'BWV 988: Variation 7': 99, 'BWV 988: Variation 9': 72, 'BWV 988: Variation 10': 156,
    'BWV 988: Variation 13': 42, 'BWV 988: Variation 14': 87, 'BWV 988: Variation 16': 72,
    'BWV 988: Variation 20': 93, 'BWV 988: Variation 24': 96, 'BWV 988: Variation 25': 30,
    'BWV 988: Variation 27': 96, 'BWV 988: Variation 28': 78, 'BWV 988: Variation 30': 75,
  },
  Beethoven: { 'Op. 27 No. 2: III': FASTEST_REPEATED_SIXTEENTHS, 'Op. 57: II': 51 },
  Behr: { 'In May': 96 },
  Benda: { 'Sonata in G major': 96 },
  Bizet: { 'Entr’acte': 96 },
  Burgmüller: { Ploërmel: 132 },
  Czerny: {
    'Op. 821 No. 7': 108, 'Op. 821 No. 9': 96, 'Op. 821 No. 11': 96, 'Op. 821 No. 12': 96,
    'Op. 821 No. 17': 108,
  },
  Field: { 'Nocturne No. 5': 84 },
  Foster: { 'Swanee River': 84 },
  Froberger: { Allemande: 60 },
  Gruber: { 'for guitar': 84, 'for voices': 60 },
  Handel: { Antioch: 84, 'Aylesford Pieces: No. 15': 90 },
  Johnson: { 'The Wise Thief': 72 },
  Liszt: { 'Second Ballade': 90 },
  Mendelssohn: {
    'Op. 16 No. 2': FASTEST_REPEATED_SIXTEENTHS, 'Op. 19 No. 5': 192, 'Op. 85 No. 1': 45,
  },
  Mozart: { 'Rondo alla Turca': 120 },
  Peace: { 'St. Margaret': 72 },
  Pejacsevich: { Gondellied: 108 },
  'Rimsky-Korsakov': { 'Op. 11 No. 1': 111, 'Op. 11 No. 2': 96, 'Op. 11 No. 4': 144 },
  Satie: { 'Gnossienne No. 2': 81 },
  Schumann: { 'Op. 15: No. 4': 45, 'Op. 68: No. 1': 96, 'Op. 68: No. 3': 96 },
  Scriabin: { 'Op. 2 No. 1': 51 },
  Traditional: { 'Amazing Grace': 84, Halling: 90 },
  Verdi: {
    'Traviata: No. 1': FASTEST_REPEATED_SIXTEENTHS, 'Traviata: No. 2': 96, 'Traviata: No. 3': 102,
    'Traviata: No. 4': FASTEST_REPEATED_SIXTEENTHS, 'Traviata: No. 5': 72, 'Traviata: No. 10': 120,
    'Traviata: No. 11': 108, 'Traviata: No. 12': 114, 'Traviata: No. 13': 120,
    'Traviata: No. 16': 144, 'Traviata: No. 17': 84,
  },
};

/** For files whose one tempo is far outside what performers take. Used only while they have it. */
// prettier-ignore
export const WRONG_TEMPOS: ByPiece<readonly [written: number, better: number]> = {
  Bach: {
    'BWV 510': [240, 144], 'BWV 807: Gigue': [285, 200], 'BWV 825: IV': [107, 54],
    'BWV 826: I': [107, 75], 'BWV Anh. 127': [96, 135],
  },
  Beethoven: { 'Op. 49 No. 1: I': [98, 64] },
  Czerny: { 'Op. 821 No. 10': [110, 77], 'Op. 821 No. 15': [110, 77] },
  Debussy: { 'Arabesque No. 1': [144, 108] },
  Gruber: { 'for voices and guitar': [90, 54] },
  Mozart: { 'K. 331: I. Variation 1': [92, 65], 'K. 457: III': [132, 192] },
  Rameau: { 'Les Sauvages': [120, 162], Tambourin: [80, 180] },
  Satie: { 'Gnossienne No. 3': [40, 64] },
  Tallis: { Ordinal: [42, 84] },
  Tchaikovsky: { February: [72, 112], August: [108, 157] },
  Traditional: { 'The Water of Tyne': [42, 63] },
};
