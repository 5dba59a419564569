// What a concert programme would say and no rule can work out from the archive.

export const MISSPELLINGS = [
  [/\bBourr[eè]e\b/g, 'Bourrée'],
  [/\b(Etüde|Etude)/g, 'Étude'],
  [/^Fuge\b/, 'Fugue'],
  [/^Praeludium(?= Nr| \d| \S+-Dur)/, 'Prelude'],
  [/^(Walzer|Valse)(?= Op| \S+-(dur|moll))/i, 'Waltz'],
  [/^Keyboard (?=Sonata)/, ''],
  [/^Sonate I+(?=, I)/, 'Sonata'],
  [/\bKinderscenen\b/g, 'Kinderszenen'],
  [/\bLied(er)? ohne Worte\b/gi, 'Lieder ohne Worte'],
  [/\bMusicalisches\b/g, 'Musikalisches'],
  [/\bNetteton\b/g, 'Nettleton'],
  [/\bSonate\b/g, 'Sonata'],
  [/\bStreta\b/g, 'Stretta'],
  [/\bTraümerei\b/g, 'Träumerei'],
  [/\bVon Himmel Hoch\b/g, 'Vom Himmel hoch'],
  [/\bVille de Havre\b/g, 'Ville du Havre'],
  [/\bschoen\b/g, 'schön'],
  [/\bAses Tod\b/g, 'Åses Tod'],
  [/\bJanas et\b/g, 'Jonas et'],
  [/\bRondo A Capriccio\b/g, 'Rondo a capriccio'],
  [/\bAir Air\b/g, 'Air'],
  [/^Prélude(?= \d+$)/, 'Prelude'],
  [/^Préludes opus \d+ - \d+\.$/, 'Prelude'],
  [/^9 Little Preludes - (\d) - (\S+ \S+)/, 'Little Prelude No. $1 in $2'],
  [/(?<=Variations - )(?=\d+$)/, 'Variation '],
  [/(?<=Folk-Dansar), (\d)\w\w part, /, ', Part $1: '],
] as const;

/** As found in the names of files. */
export const ABBREVIATIONS = new Map([
  ['adag', 'Adagio'],
  ['alleg', 'Allegro'],
  ['alleman', 'Allemanda'],
  ['cpebach', 'C. P. E. Bach'],
  ['lrghetto', 'Larghetto'],
  ['minuett', 'Minuet'],
  ['moder', 'Moderato'],
  ['ornam', '(ornamented)'],
  ['prel', 'Prelude'],
  ['sarab', 'Sarabanda'],
]);

/** By the archive's code. */
export const COMPOSER_NAMES = new Map([
  ['AlbenizIMF', 'I. Albéniz'],
  ['BeethovenLv', 'L. van Beethoven'],
  ['ChopinFF', 'F. Chopin'],
  ['CrugerJ', 'J. Crüger'],
  ['GiardiniFd', 'F. de Giardini'],
  ['GlaserCG', 'C. G. Gläser'],
  ['InallsJ', 'J. Ingalls'],
  ['Kruetzer', 'Kreutzer'],
  ['Mendelssohn-BartholdyF', 'F. Mendelssohn'],
]);

/** Sets that only a folder shows. The folder of each piece within holds its number. */
export const SETS = new Map([
  ['BurgmullerJFF/O100', '25 Études faciles'],
  ['HandelGF/Aylesford', 'Aylesford Pieces'],
]);

export interface Correction {
  /** In place of the archive's, and read by the same rules. */
  readonly title?: string;
  readonly opus?: string;
  /** Used only while the zip holds just as many. */
  readonly movements?: string;
}

const K331 = 'Sonata No. 11 in A major';
const K545 = 'Sonata No. 16 in C major “Sonata facile”';

const numbered = (count: number, entry: (number: number) => [string, Correction]) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => entry(index + 1)));

/** By composer's code and the piece's own folder. */
// prettier-ignore
export const CORRECTIONS: Readonly<Record<string, Correction>> = {
  'BachJS/1-Partita': { title: 'Partita No. 1 in B-flat major', movements: 'Praeludium; Allemande; Corrente; Sarabande; Menuets; Gigue' },
  'BachJS/2-Partita': { title: 'Partita No. 2 in C minor', movements: 'Sinfonia; Allemande' },
  'BachJS/BWV-827': { title: 'Partita No. 3 in A minor', movements: 'Fantasia; Allemande; Corrente; Sarabande; Menuet; Gigue' },
  'BachJS/4-Partita': { title: 'Partita No. 4 in D major', movements: 'Ouverture; Allemande; Courante; Aria; Sarabande; Menuet; Gigue' },
  'BachJS/5-Partita': { title: 'Partita No. 5 in G major', movements: 'Praeambulum; Allemande; Corrente; Sarabande; Tempo di Minuetta; Passepied; Gigue' },
  'BachJS/BWV-830': { title: 'Partita No. 6 in E minor', movements: 'Toccata; Allemande; Corrente; Sarabande; Tempo di Gavotta; Gigue' },
  'BachJS/anna-magdalena-03': { title: 'Minuet in F major' },
  'BachJS/anna-magdalena-04': { title: 'Minuet in G major' },
  'BachJS/anna-magdalena-05': { title: 'Minuet in G minor' },
  'BachJS/anna-magdalena-07': { title: 'Minuet in G major' },
  'BachJS/bwv_454': { opus: 'BWV 454' },
  'BachJS/bwv_462': { opus: 'BWV 462' },
  'BachJS/bwv895': { title: 'Prelude and Fugue in A minor', movements: 'Prelude; Fugue' },
  'BachJS/bwv903fan': { title: 'Chromatic Fantasy and Fugue: I. Fantasy' },
  'BachJS/bwv903fug': { title: 'Chromatic Fantasy and Fugue: II. Fugue' },
  'BachJS/bwv-944-1': { title: 'Fantasia and Fugue in A minor: I. Fantasia' },
  'BachJS/bwv-944-2': { title: 'Fantasia and Fugue in A minor: II. Fugue' },
  'BachJS/contrapunctusXVII': { title: 'Die Kunst der Fuge: Contrapunctus XVII' },
  'BachJS/piano': { movements: 'Allegro; Andante; Presto' },
  ...numbered(7, (n) => [`BachJS/bwv-1006a_${n}`, { title: `Suite in E major: ${n}. ${['Prélude', 'Loure', 'Gavotte en Rondeau', 'Menuet I', 'Menuet II', 'Bourrée', 'Gigue'][n - 1]}` }]),
  'BeethovenLv/beethoven_fifth_op67': { title: 'Symphony No. 5 in C minor: I. Allegro con brio' },
  'BeethovenLv/LVB_Sonate_31no2_1': { title: 'Sonata No. 17 “Tempest”: I. Largo - Allegro' },
  'BeethovenLv/LVB_Sonate_31no2_2': { title: 'Sonata No. 17 “Tempest”: II. Adagio' },
  'BeethovenLv/moonlight': { movements: 'Adagio sostenuto; Allegretto; Presto agitato' },
  'BizetG/actii': { title: 'Carmen: Entr’acte' },
  'ChopinFF/chp-10-05': { title: 'Étude in G-flat major “Black Keys”' },
  'ChopinFF/op-10-12-wfi': { title: 'Étude in C minor “Revolutionary”' },
  'ChopinFF/chopin-op-25-01': { title: 'Étude in A-flat major “Aeolian Harp”' },
  'ChopinFF/Chop-28-15': { title: 'Prelude “Raindrop”', opus: 'Op. 28 No. 15' },
  'ChopinFF/chopin_nocturne_op9_n2': { title: 'Nocturne in E-flat major' },
  'ChopinFF/chopin_nocturne_op9_n3': { title: 'Nocturne in B major' },
  'ChopinFF/chopin-nocturne-8': { title: 'Nocturne in D-flat major', opus: 'Op. 27 No. 2' },
  'ChopinFF/nocturne_in_e_minor': { title: 'Nocturne in E minor' },
  'ChopinFF/chopin-op23-ballade-1': { title: 'Ballade No. 1' },
  'ChopinFF/chp-op-35-4-scholz-fi': { title: 'Sonata No. 2 in B-flat minor: IV. Finale' },
  'ClementiM/clementi-op42': { title: 'The Art of Playing on the Piano Forte' },
  'ClementiM/sonatina-1': { opus: 'Op. 36 No. 1', movements: 'Allegro; Andante; Vivace' },
  'CouperinF/ArtDeToucherLeClavecin': { movements: 'Allemande; Premier prélude; Second prélude; Troisième prélude; Quatrième prélude; Cinquième prélude; Sixième prélude; Septième prélude; Huitième prélude' },
  'DebussyC/L117-prel-4': { title: 'Préludes, Book I: No. 4 Les sons et les parfums tournent dans l’air du soir', opus: 'L. 117' },
  'DebussyC/debussy_Arabesque_1': { title: 'Arabesque No. 1', opus: 'L. 66' },
  'DebussyC/debussy_Arabesque_2': { title: 'Arabesque No. 2', opus: 'L. 66' },
  ...numbered(4, (n) => [`DiabelliA/diabeli.op163.s1-${n}`, { title: `Sonatina “Jugendfreuden”: ${n}` }]),
  ...numbered(4, (n) => [`DiabelliA/diabeli.op163.s2-${n}`, { title: `Sonatina “Jugendfreuden”: ${n}` }]),
  'FieldJ/Field_Nocturne_5': { title: 'Nocturne No. 5 in B-flat major' },
  'FrobergerJJ/Suite7': { movements: 'Allemande; Gigue; Courante; Sarabande' },
  'GriegE/troldhaugen': { title: 'Wedding Day at Troldhaugen', opus: 'Op. 65 No. 6' },
  'KuhlauF/sonatine-1-allegro': { title: 'Sonatina: I. Allegro', opus: 'Op. 20 No. 1' },
  'KuhlauF/sonatine-1-andante': { title: 'Sonatina: II. Andante', opus: 'Op. 20 No. 1' },
  'KuhlauF/sonatine-1-rondo': { title: 'Sonatina: III. Rondo', opus: 'Op. 20 No. 1' },
  'MozartWA/menuet_k2': { title: 'Minuet in F major' },
  'MozartWA/KV309_1': { title: 'Sonata No. 7 in C major: I. Allegro con spirito' },
  'MozartWA/KV331_1_1_tema': { title: `${K331}: I. Theme` },
  ...numbered(6, (n) => [`MozartWA/KV331_1_${n + 1}_var${n}`, { title: `${K331}: I. Variation ${n}` }]),
  'MozartWA/KV331_2_1_menuetto': { title: `${K331}: II. Menuetto` },
  'MozartWA/KV331_3_RondoAllaTurca': { title: `${K331}: III. Rondo alla Turca “Turkish March”` },
  ...numbered(3, (n) => [`MozartWA/sonata${n}`, { title: `Sonata No. 14 in C minor: ${n}. ${['Molto allegro', 'Adagio', 'Allegro assai'][n - 1]}` }]),
  ...numbered(3, (n) => [`MozartWA/K545-${n}`, { title: `${K545}: ${n}. ${['Allegro', 'Andante', 'Rondo'][n - 1]}` }]),
  'MussorgskyM/pictures-at-an-exhibition': { movements: 'Promenade; Gnomus; Promenade; The Old Castle; Promenade; Tuileries; Bydło; Promenade; Ballet of the Unhatched Chicks; Samuel Goldenberg and Schmuÿle; Promenade; The Market at Limoges; Catacombs; Cum mortuis in lingua mortua; The Hut on Fowl’s Legs (Baba Yaga); The Great Gate of Kiev' },
  'SchumannR/16-berceuse': { title: 'Albumblätter: No. 16 Schlummerlied' },
  'ScriabinA/Scriabin_prelude_op11no1': { opus: 'Op. 11 No. 1' },
  'VerdiG/Traviata_Preludio': { title: 'La Traviata: Act I, Preludio' },
};
