// Model-labelled, toward the slow end of what performers take, and not checked against recordings.
// Where the catalog also has a performance of the piece, its number of notes a second was the guide.
// Tempos are in quarter notes a minute, whatever the metre, as in a MIDI file.

/** By the composer's surname, and then by any whole words of the published title. */
export type ByPiece<Value> = Readonly<Record<string, Readonly<Record<string, Value>>>>;

/** A player piano's key repeats in about 120 ms, so a faster tempo would lose notes. */
const FASTEST_REPEATED_SIXTEENTHS = 123;

/**
 * These tempos are for files that have none of their own. A piece that changes tempo gets one
 * between its extremes.
 */
// prettier-ignore
export const MISSING_TEMPOS: ByPiece<number> = {
  Albéniz: { 'Rumores de la Caleta': 72 },
  Alkan: { 'Op. 31 No. 8': 42 },
  Anonymous: { 'New Britain': 84, 'Vom Himmel hoch': 81 },
  Bach: {
    'BWV 804': 81, 'BWV 827: V': 102, 'BWV 816: VI': 90, 'BWV 846: I': 69, 'BWV 944: I': 90,
    'BWV 825: II': 93, 'BWV 827: I': 87, 'BWV 830: II': 51, 'BWV 830: V': 39,
    'BWV 830: VII': 72, 'BWV 850: I': 108, 'BWV 869: II': 48, 'BWV 870: II': 93, 'BWV 910': 69,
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
  Beethoven: {
    'Op. 27 No. 2: I': 48, 'Op. 27 No. 2: II': 204, 'Op. 27 No. 2: III': FASTEST_REPEATED_SIXTEENTHS,
    'Op. 57: II': 45,
  },
  Behr: { 'In May': 96 },
  Benda: { 'Sonata in G major': 96 },
  Bizet: { 'Entr’acte': 96 },
  Burgmüller: { Ploërmel: 132 },
  Czerny: {
    'Op. 821 No. 7': 108, 'Op. 821 No. 9': 96, 'Op. 821 No. 11': 96, 'Op. 821 No. 12': 96,
    'Op. 821 No. 17': 108,
  },
  Debussy: { 'Clair de lune': 69 },
  Field: { 'Nocturne No. 5': 84 },
  Foster: { 'Swanee River': 84 },
  Froberger: { Allemande: 60 },
  Gruber: { 'for guitar': 84, 'Silent Night': 60 },
  Handel: { Antioch: 84, 'Aylesford Pieces: No. 15': 90 },
  Johnson: { 'The Wise Thief': 72 },
  Liszt: { 'Ballade No. 2': 90 },
  Mendelssohn: {
    'Op. 16 No. 2': FASTEST_REPEATED_SIXTEENTHS, 'Op. 19 No. 5': 228, 'Op. 85 No. 1': 45,
  },
  Mozart: { 'Rondo alla Turca': 126 },
  Peace: { 'St. Margaret': 72 },
  Pejačević: { Gondellied: 108 },
  'Rimsky-Korsakov': { 'Op. 11 No. 1': 111, 'Op. 11 No. 2': 96, 'Op. 11 No. 4': 144 },
  Satie: {
    'Gnossienne No. 2': 96, 'Gymnopédie No. 1': 72, 'Gymnopédie No. 2': 72, 'Gymnopédie No. 3': 72,
  },
  Schop: { 'Ermuntre Dich': 72 },
  Schumann: { 'Op. 15: No. 4': 45, 'Op. 68: No. 1': 96, 'Op. 68: No. 3': 96 },
  Scriabin: { 'Op. 2 No. 1': 51 },
  Tchaikovsky: { Dumka: 69 },
  Traditional: { 'Amazing Grace': 72, Halling: 90 },
  Verdi: {
    'Traviata: No. 1': FASTEST_REPEATED_SIXTEENTHS, 'Traviata: No. 2': 96, 'Traviata: No. 3': 102,
    'Traviata: No. 4': FASTEST_REPEATED_SIXTEENTHS, 'Traviata: No. 5': 72, 'Traviata: No. 10': 120,
    'Traviata: No. 11': 108, 'Traviata: No. 12': 114, 'Traviata: No. 13': 120,
    'Traviata: No. 16': 144, 'Traviata: No. 17': 84, 'Traviata: No. 9': 72,
  },
};

/** For files whose tempo is well outside what performers take. A line holds while the file opens at that tempo. */
// prettier-ignore
export const WRONG_TEMPOS: ByPiece<readonly [written: number, better: number]> = {
  Adam: { 'O Holy Night': [112, 73] },
  Anonymous: { 'Easter Hymn': [120, 108], Leoni: [120, 102], 'Old 100th': [240, 180], 'Winchester New': [100, 90] },
  Arne: { Uxbridge: [180, 135] },
  Bach: {
    'BWV 510': [240, 144], 'BWV 777': [40, 48], 'BWV 779': [90, 108], 'BWV 796': [70, 88], 'BWV 802': [30, 42],
    'BWV 807: VII': [285, 200], 'BWV 814: II': [100, 145], 'BWV 814: III': [72, 54], 'BWV 814: IV': [100, 140],
    'BWV 814: V': [100, 130], 'BWV 814: VI': [144, 173], 'BWV 816: II': [132, 119], 'BWV 816: III': [84, 59],
    'BWV 817: IV': [100, 140], 'BWV 825: I': [40, 46], 'BWV 825: IV': [107, 54], 'BWV 825: VI': [107, 140],
    'BWV 826: I': [107, 75], 'BWV 827: II': [40, 48], 'BWV 828: II': [64, 48], 'BWV 829: II': [37, 54],
    'BWV 829: V': [120, 150], 'BWV 829: VI': [55, 77], 'BWV 860: I': [66, 83], 'BWV 860: II': [68, 96],
    'BWV 861: I': [27, 38], 'BWV 869: I': [90, 72], 'BWV Anh. 120': [80, 108], 'BWV Anh. 127': [96, 135],
  },
  Beethoven: {
    'Op. 2 No. 1: I': [190, 209], 'Op. 13: II': [36, 31], 'Op. 49 No. 1: I': [98, 64],
    'Op. 49 No. 1: II': [124, 149], 'Op. 67': [216, 195],
  },
  Bourgeois: { 'Old 100th': [240, 180] },
  Brahms: { 'Op. 39 No. 15': [116, 105], 'Op. 118 No. 2': [80, 68] },
  Chopin: {
    'Op. 9 No. 1': [116, 99], 'Op. 9 No. 2': [66, 53], 'Op. 9 No. 3': [99, 85], 'Op. 23': [65, 75],
    'Op. 27 No. 2': [52, 45], 'Op. 28 No. 2': [72, 51], 'Op. 28 No. 3': [120, 144], 'Op. 28 No. 7': [120, 72],
    'Op. 28 No. 20': [42, 34], 'Op. 28 No. 21': [66, 93], 'Op. 28 No. 22': [150, 180], 'Op. 45': [120, 90],
    'Op. 69 No. 2': [152, 137], 'Op. 72 No. 1': [70, 60], 'B. 130': [100, 130],
  },
  Clementi: { 'C major: I': [156, 195], 'C major: II': [92, 74], 'C major: III': [80, 108] },
  Czerny: { 'Op. 821 No. 10': [110, 77], 'Op. 821 No. 15': [110, 77] },
  Debussy: { 'Arabesque No. 1': [144, 101], 'Les sons': [84, 55] },
  Grieg: { Dwarfs: [120, 138] },
  Gruber: { 'for voices and guitar': [90, 54] },
  Handel: { 'Pieces: No. 10': [72, 101], 'Pieces: No. 12': [84, 105], 'Pieces: No. 19': [80, 104] },
  Hastings: { Toplady: [100, 70] },
  Hatton: { 'Duke Street': [200, 140] },
  Haydn: { 'XVI:27: II': [92, 115] },
  Holst: { Thaxted: [100, 75] },
  Hughes: { 'Cwm Rhondda': [120, 96] },
  Jarman: { Lyngham: [100, 85] },
  Joplin: {
    Bethena: [150, 128], 'Maple Leaf': [120, 90], Pineapple: [100, 85], 'Search-Light': [66, 76],
    Solace: [72, 62], 'Sugar Cane': [100, 85],
  },
  Luther: { Luther: [120, 96] },
  Mendelssohn: { 'Op. 102': [168, 194] },
  Mozart: {
    'I. Variation 1': [92, 65], 'I. Variation 3': [82, 66], 'I. Variation 4': [76, 65], 'K. 457: III': [132, 192],
  },
  Rachmaninoff: { 'Op. 3 No. 2': [60, 42] },
  Rameau: { 'Les Sauvages': [120, 162], Tambourin: [80, 180] },
  Satie: { 'Gnossienne No. 3': [40, 64] },
  Schubert: {
    'Op. 51 No. 2': [80, 108], 'Op. 90 No. 1': [88, 106], 'Op. 90 No. 2': [160, 184], 'Op. 142 No. 4': [95, 133],
  },
  Sousa: {
    Gladiator: [200, 230], 'Hands across': [200, 230], 'King Cotton': [200, 180], 'Liberty Bell': [200, 180],
    'Spirit of Liberty': [200, 230],
  },
  Strauss: { 'Blue Danube': [150, 173] },
  Tallis: { Ordinal: [42, 84] },
  Tchaikovsky: { February: [72, 123], August: [108, 173] },
  Towner: { 'Trust and Obey': [120, 102] },
  Traditional: { Foundation: [160, 128], 'The Water of Tyne': [42, 63] },
  Turpin: { Harlem: [72, 87] },
};
