import path from 'node:path';
import type { Description } from './piece-list';

// What a concert programme would say and no rule can work out from the archive.

export const MISSPELLINGS = [
  [/\bBourr[eè]e\b/g, 'Bourrée'],
  [/\b(Etüde|Etude)/g, 'Étude'],
  [/^Fuge\b/, 'Fugue'],
  [/^Praeludium(?= Nr| \d| \S+-Dur)/, 'Prelude'],
  [/^(Walzer|Valse)(?= Op| \S+-(dur|moll))/i, 'Waltz'],
  [/^Keyboard (?=Sonata)/, ''],
  [/^Sonate I+(?=, I)/, 'Sonata'],
  [/\bNetteton\b/g, 'Nettleton'],
  [/\bSonate\b/g, 'Sonata'],
  [/\bTraümerei\b/g, 'Träumerei'],
  [/\bVon Himmel Hoch\b/g, 'Vom Himmel hoch'],
  [/\bVille de Havre\b/g, 'Ville du Havre'],
  [/\bschoen\b/g, 'schön'],
  [/\bJanas et\b/g, 'Jonas et'],
  [/\bAir Air\b/g, 'Air'],
  [/\bfound a Friend\b/, 'Found a Friend'],
  [/\bThe Body Of\b/, 'the Body of'],
  [/\bPossum And\b/, 'Possum and'],
  [/\bBreeze From\b/, 'Breeze from'],
  [/^Prélude(?= \d+$)/, 'Prelude'],
  [/^Préludes opus \d+ - \d+\.$/, 'Prelude'],
  [/^9 Little Preludes - (\d) - (\S+ \S+)/, 'Little Prelude No. $1 in $2'],
  [/(?<=Variations - )(?=\d+$)/, 'Variation '],
  [/(?<=Folk-Dansar), (\d)\w\w part, /, ', Part $1: '],
] as const;

/** The titles by which English speakers know some works. */
export const ENGLISH_TITLES = [
  [/\bAlbum pour la jeunesse\b/i, 'Album for the Young'],
  [/\bDie Kunst der Fuge\b/, 'The Art of Fugue'],
  [/\bKinders[cz]enen\b/, 'Scenes from Childhood'],
  [/\bLied(er)? ohne Worte\b/i, 'Songs Without Words'],
  [/\bMelodische Übungsstücke/i, 'Melodious Exercises'],
  [/\bMusi[ck]alisches Opfer\b/, 'The Musical Offering'],
  [/^Chanson de la Folle au Bord de la Mer/, 'Song of the Madwoman on the Seashore'],
  [/^Traditioner af Swenska Folk-Dansar/, 'Swedish Folk Dances'],
  [/^Six sonates faciles pour le Piano Forte.*/, 'Easy Sonata'],
] as const;

/** English names for the pieces of a set, by the set's title and the piece's number. */
// prettier-ignore
export const PIECE_NAMES: Readonly<Record<string, Readonly<Record<number, string>>>> = {
  'Album for the Young': {
    1: 'Melody', 2: 'Soldiers’ March', 3: 'Humming Song', 4: 'Chorale', 5: 'Little Piece', 6: 'The Poor Orphan', 7: 'Hunting Song',
    8: 'The Wild Horseman', 9: 'Folk Song', 10: 'The Happy Farmer', 11: 'Sicilienne', 12: 'Knecht Ruprecht', 13: 'May, Sweet May',
    14: 'Little Study', 16: 'First Loss', 18: 'Reaper’s Song', 25: 'Echoes from the Theater', 32: 'Scheherazade', 36: 'Italian Sailors’ Song',
  },
  'La Traviata': {
    1: 'Violetta’s Party', 2: 'Drinking Song “Brindisi”', 3: 'Waltz and Duet “Un dì, felice”', 4: 'The Guests Depart', 5: 'Aria “Sempre libera”',
    6: 'Aria “De’ miei bollenti spiriti”', 7: 'Duet “Pura siccome un angelo”', 8: 'Duet “Amami, Alfredo”', 9: 'Aria “Di Provenza il mar”',
    10: 'Flora’s Party', 11: 'Gypsy Chorus', 12: 'Matadors’ Chorus', 13: 'The Card Game', 14: 'Finale of Act II',
    15: 'Aria “Addio del passato”', 16: 'Carnival Chorus', 17: 'Duet “Parigi, o cara”', 18: 'Final Scene',
  },
  'Scenes from Childhood': {
    1: 'Of Foreign Lands and Peoples', 2: 'A Curious Story', 3: 'Catch Me', 4: 'Pleading Child', 5: 'Happy Enough', 6: 'An Important Event',
  },
};

/** These abbreviations are found in the names of files. */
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

/** Sets that only a folder shows. The folder of each piece within holds its number. */
export const SETS = new Map([
  ['BurgmullerJFF/O100', '25 Easy Studies'],
  ['HandelGF/Aylesford', 'Aylesford Pieces'],
]);

export interface Correction {
  /** This replaces the archive's title, and is read by the same rules. */
  readonly title?: string;
  readonly opus?: string;
  readonly composer?: string;
  readonly genre?: string;
  /** Dynamic marks before this position are ignored, as where one loud note's mark is never taken back. */
  readonly marksFromQuarters?: number;
  /** They are used only while the zip holds just as many. One that follows a gap gives its number. */
  readonly movements?: string;
}

const K331 = 'Sonata No. 11 in A major';
const RACHMANINOFF_KEYS =
  'F-sharp minor; B-flat major; D minor; D major; G minor; E-flat major; C minor; A-flat major; E-flat minor; G-flat major'.split(
    '; ',
  );
const K545 = 'Sonata No. 16 in C major “Sonata facile”';

const numbered = (count: number, entry: (number: number) => [string, Correction]) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => entry(index + 1)));

/** The corrections are keyed by the composer's code and the piece's own folder. */
// prettier-ignore
const CORRECTIONS: Readonly<Record<string, Correction>> = {
  'AdamA/giselle': { title: 'Giselle: Pas de deux from Act I' },
  'BachJS/BWV-691': { opus: 'BWV 691' },
  'Anonymous/GoodKingWenceslas': { genre: 'Hymns' },
  'BachJS/1-Partita': { title: 'Partita No. 1 in B-flat major', movements: 'Praeludium; Allemande; Corrente; Sarabande; Menuets; Gigue' },
  'BachJS/2-Partita': { title: 'Partita No. 2 in C minor', movements: 'Sinfonia; Allemande' },
  'BachJS/BWV-827': { title: 'Partita No. 3 in A minor', movements: 'Fantasia; Allemande; Corrente; Sarabande; Burlesca; 7. Gigue' },
  'BachJS/4-Partita': { title: 'Partita No. 4 in D major', movements: 'Ouverture; Allemande; Courante; Aria; Sarabande; Menuet; Gigue' },
  'BachJS/5-Partita': { title: 'Partita No. 5 in G major', movements: 'Praeambulum; Allemande; Corrente; Sarabande; Tempo di Minuetta; Passepied; Gigue' },
  'BachJS/BWV-830': { title: 'Partita No. 6 in E minor', movements: 'Toccata; Allemande; Corrente; 5. Sarabande; 6. Tempo di Gavotta; 7. Gigue' },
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
  'BachJS/bach-english-suite-1-bourree-1': { title: 'English Suite No. 1: 8. Bourrée I' },
  'BachJS/bach-english-suite-1-bourree-2': { title: 'English Suite No. 1: 9. Bourrée II' },
  'BachJS/bach-english-suite-2-bourree-1': { title: 'English Suite No. 2: 5. Bourrée I' },
  'BachJS/bach-english-suite-2-bourree-2': { title: 'English Suite No. 2: 6. Bourrée II' },
  'BachJS/bach-english-suite-2-prelude': { title: 'English Suite No. 2: 7. Gigue' },
  'BachJS/duetto': { title: 'Duetto No. 2' },
  'BachJS/bwv_269': { title: 'Aus meines Herzens Grunde' },
  'BachJS/anna-magdalena-22': { title: 'Musette in D major' },
  'BachJS/bwv924a_prelude_c_major_mutopia': { title: 'Little Prelude in C major' },
  'BachJS/bwv924_prelude_c_major_mutopia': { title: 'Little Prelude in C major' },
  'BachJS/bwv-943': { title: 'Little Prelude in C major' },
  'BachJS/bwv933': { title: 'Little Prelude in C major' },
  'BachJS/bwv-939': { title: 'Little Prelude in C major' },
  'BachJS/bach-praeludium-02': { title: 'Little Prelude in D minor' },
  'BachJS/bwv-934': { title: 'Little Prelude in C minor' },
  'BachJS/bwv-940': { title: 'Little Prelude in D minor' },
  'BachJS/bwv-935': { title: 'Little Prelude in D minor' },
  'BachJS/bwv-941': { title: 'Little Prelude in E minor' },
  'BachJS/bwv-936': { title: 'Little Prelude in D major' },
  'BachJS/bwv-942': { title: 'Little Prelude in A minor' },
  'BachJS/bwv-937': { title: 'Little Prelude in E major' },
  'BachJS/bwv-938': { title: 'Little Prelude in E minor' },
  'BachJS/bach-praeludium-10': { title: 'Little Prelude in F major' },
  'BachJS/Sheep': { title: 'Sheep May Safely Graze', opus: 'BWV 208' },
  'BachJS/bwv645': { title: 'Sleepers, Wake' },
  'BachJS/bwv1007': { title: 'Cello Suite No. 1 in G major', opus: 'BWV 1007', movements: 'Prelude; Allemande; Courante; Sarabande; Menuet I; Menuet II; Gigue' },
  'BachJS/bach-air': { title: 'Air on the G String', opus: 'BWV 1068' },
  'BeethovenLv/beethoven_fifth_op67': { title: 'Symphony No. 5 in C minor: I. Allegro con brio' },
  'BeethovenLv/LVB_Sonate_31no2_1': { title: 'Sonata No. 17 “Tempest”: I. Largo - Allegro' },
  'BeethovenLv/LVB_Sonate_31no2_2': { title: 'Sonata No. 17 “Tempest”: II. Adagio' },
  'BeethovenLv/moonlight': { movements: 'Adagio sostenuto; Allegretto; Presto agitato' },
  'BeethovenLv/menuett_WoO82': { title: 'Minuet in E-flat major' },
  'BeethovenLv/beethoven_rondo_op129': { title: 'Rondo a capriccio “Rage over a Lost Penny”', opus: 'Op. 129' },
  'BeethovenLv/seven_variations_opuswoo78': { title: 'Seven Variations on “God Save the King”', opus: 'WoO 78' },
  'BeethovenLv/Six_Variations_Opus76': { title: 'Six Variations on the Turkish March', opus: 'Op. 76' },
  'BeethovenLv/lvb_sonate_111_1': { title: 'Sonata No. 32: I. Maestoso - Allegro con brio', opus: 'Op. 111' },
  'BeethovenLv/Symphony5_1': { title: 'Symphony No. 5 in C minor: I. Allegro con brio' },
  'BishopHR/homeshome': { genre: 'Folk' },
  'BizetG/actii': { title: 'Carmen: Entr’acte' },
  'BrahmsJ/intermezzo': { title: 'Intermezzo in A major', opus: 'Op. 118 No. 2' },
  'BrahmsJ/waltz-op39-10': { title: 'Waltz', opus: 'Op. 39 No. 10' },
  'BrahmsJ/waltz-op39-15': { title: 'Waltz', opus: 'Op. 39 No. 15' },
  'BrahmsJ/Wiegenlied': { title: 'Lullaby' },
  'ChopinFF/chp-10-05': { title: 'Étude in G-flat major “Black Keys”' },
  'ChopinFF/op-10-12-wfi': { title: 'Étude in C minor “Revolutionary”' },
  'ChopinFF/chopin-op-25-01': { title: 'Étude in A-flat major “Aeolian Harp”' },
  'ChopinFF/Chop-28-15': { title: 'Prelude “Raindrop”', opus: 'Op. 28 No. 15' },
  'ChopinFF/chopin_nocturne_op9_n2': { title: 'Nocturne in E-flat major', marksFromQuarters: 24.5 },
  'ChopinFF/chopin_nocturne_op9_n3': { title: 'Nocturne in B major' },
  'ChopinFF/chopin-nocturne-8': { title: 'Nocturne in D-flat major', opus: 'Op. 27 No. 2' },
  'ChopinFF/nocturne_in_e_minor': { title: 'Nocturne in E minor' },
  'ChopinFF/chopin-op23-ballade-1': { title: 'Ballade No. 1 in G minor' },
  'ChopinFF/chp-op-35-4-scholz-fi': { title: 'Sonata No. 2 in B-flat minor: IV. Finale' },
  'ChopinFF/ballade-4': { title: 'Ballade No. 4 in F minor', opus: 'Op. 52' },
  'ChopinFF/chopin_prelude_op45': { title: 'Prelude in C-sharp minor', opus: 'Op. 45' },
  'ChopinFF/Mazurka-Op6-No1': { title: 'Mazurka in F-sharp minor', opus: 'Op. 6 No. 1' },
  'ChopinFF/Mazurka-Op33-No1': { title: 'Mazurka in G-sharp minor', opus: 'Op. 33 No. 1' },
  'ClementiM/clementi-op42': { title: 'The Art of Playing on the Piano Forte' },
  'ClementiM/sonatina-1': { title: 'Sonatina in C major', opus: 'Op. 36 No. 1', movements: 'Allegro; Andante; Vivace' },
  'CouperinF/ArtDeToucherLeClavecin': { movements: 'Allemande; Premier prélude; Second prélude; Troisième prélude; Quatrième prélude; Cinquième prélude; Sixième prélude; Septième prélude; Huitième prélude' },
  'DebussyC/L117-prel-4': { title: 'Préludes, Book I: No. 4 Les sons et les parfums tournent dans l’air du soir', opus: 'L. 117' },
  'DebussyC/debussy_Arabesque_1': { title: 'Arabesque No. 1', opus: 'L. 66' },
  'DebussyC/debussy_Arabesque_2': { title: 'Arabesque No. 2', opus: 'L. 66' },
  'DebussyC/debussy_Ste_Bergamesq_Clair': { title: 'Suite bergamasque: III. Clair de lune' },
  ...numbered(4, (n) => [`DiabelliA/diabeli.op163.s1-${n}`, { title: `Sonatina “Jugendfreuden”: ${n}` }]),
  ...numbered(4, (n) => [`DiabelliA/diabeli.op163.s2-${n}`, { title: `Sonatina “Jugendfreuden”: ${n}` }]),
  'FaureG/faure_dolly_berceuse': { title: 'Berceuse from “Dolly”' },
  'FieldJ/Field_Nocturne_5': { title: 'Nocturne No. 5 in B-flat major' },
  'FosterSC/oldfolks': { title: 'Old Folks at Home (Swanee River)' },
  'FrobergerJJ/Suite7': { movements: 'Allemande; Gigue; Courante; Sarabande' },
  'GounodC/AveMaria-PianoViolin': { title: 'Ave Maria, after Bach' },
  'GriegE/troldhaugen': { title: 'Lyric Pieces: No. 6 Wedding Day at Troldhaugen', opus: 'Op. 65' },
  'GriegE/No03_Albumblatt': { title: 'Lyric Pieces: No. 7 Album Leaf', opus: 'Op. 12' },
  'GriegE/Troldtog': { title: 'Lyric Pieces: No. 3 March of the Dwarfs', opus: 'Op. 54' },
  'GriegE/02-lamortdase': { title: 'Peer Gynt Suite No. 1: II. Åse’s Death', opus: 'Op. 46' },
  'GriegE/02-lamortdase-strings': { title: 'Peer Gynt Suite No. 1: II. Åse’s Death', opus: 'Op. 46' },
  'GriegE/Dans_l_antre_du_roi_de_la_montagne': { title: 'Peer Gynt Suite No. 1: IV. In the Hall of the Mountain King', opus: 'Op. 46' },
  'GriegE/7-MountaineersSong': { title: 'The Mountaineer’s Song' },
  'HandelGF/hallelujah': { title: 'Hallelujah Chorus from “Messiah”' },
  'KuhlauF/sonatine-1-allegro': { title: 'Sonatina: I. Allegro', opus: 'Op. 20 No. 1' },
  'KuhlauF/sonatine-1-andante': { title: 'Sonatina: II. Andante', opus: 'Op. 20 No. 1' },
  'KuhlauF/sonatine-1-rondo': { title: 'Sonatina: III. Rondo', opus: 'Op. 20 No. 1' },
  'LisztF/liszt-consolation-no1': { title: 'Consolation No. 1 in E major' },
  'LisztF/liszt-consolation-no3': { title: 'Consolation No. 3 in D-flat major' },
  'LisztF/liszt-consolation-no4': { title: 'Consolation No. 4 in D-flat major' },
  'LisztF/ballade': { title: 'Ballade No. 2 in B minor', opus: 'S. 171' },
  'Mendelssohn-BartholdyF/5.Inquietude': { title: 'Songs Without Words: No. 5 Restlessness', opus: 'Op. 19' },
  'Mendelssohn-BartholdyF/Lieder-ohne-Worte-Venetianisches-Gondellied-Op19-No6': { title: 'Songs Without Words: No. 6 Venetian Gondola Song', opus: 'Op. 19' },
  'Mendelssohn-BartholdyF/LiederOhneWorte_-_Op30_No6': { title: 'Songs Without Words: No. 6 Venetian Gondola Song', opus: 'Op. 30' },
  'Mendelssohn-BartholdyF/SongWW_opus53no5': { title: 'Songs Without Words: No. 5 Folk Song', opus: 'Op. 53' },
  'Mendelssohn-BartholdyF/LiederOhneWorte_-_Op85_No1': { title: 'Songs Without Words: No. 1 Reverie', opus: 'Op. 85' },
  'Mendelssohn-BartholdyF/SongWW_opus102no3': { title: 'Songs Without Words: No. 3 Tarantella', opus: 'Op. 102' },
  'Mendelssohn-BartholdyF/Sommernachtstraum-wedding-march': { title: 'Wedding March' },
  'MinkusLA/bayadere-acteII': { title: 'La Bayadère: Dance from Act II' },
  'MooreT/lrose': { title: 'The Last Rose of Summer', genre: 'Folk' },
  'MozartWA/menuet_k2': { title: 'Minuet in F major' },
  'MozartWA/KV309_1': { title: 'Sonata No. 7 in C major: I. Allegro con spirito' },
  'MozartWA/KV331_1_1_tema': { title: `${K331}: I. Theme` },
  ...numbered(6, (n) => [`MozartWA/KV331_1_${n + 1}_var${n}`, { title: `${K331}: I. Variation ${n}` }]),
  'MozartWA/KV331_2_1_menuetto': { title: `${K331}: II. Menuetto` },
  'MozartWA/KV331_3_RondoAllaTurca': { title: `${K331}: III. Rondo alla Turca “Turkish March”` },
  ...numbered(3, (n) => [`MozartWA/sonata${n}`, { title: `Sonata No. 14 in C minor: ${n}. ${['Molto allegro', 'Adagio', 'Allegro assai'][n - 1]}` }]),
  ...numbered(3, (n) => [`MozartWA/K545-${n}`, { title: `${K545}: ${n}. ${['Allegro', 'Andante', 'Rondo'][n - 1]}` }]),
  'MozartWA/k453a': { title: 'Funeral March in C minor', opus: 'K. 453a' },
  'MozartWA/MozartWA-KV525': { title: 'Eine kleine Nachtmusik', movements: 'Allegro; Romance; Menuetto; Rondo' },
  'MussorgskyM/pictures-at-an-exhibition': { movements: 'Promenade; The Gnome; Promenade; The Old Castle; Promenade; Tuileries; Bydło; Promenade; Ballet of the Unhatched Chicks; Samuel Goldenberg and Schmuÿle; Promenade; The Market at Limoges; Catacombs; Cum mortuis in lingua mortua; Baba Yaga; The Great Gate of Kiev' },
  'NeithardtA/04-RuleBritannia': { title: 'Rule, Britannia!', opus: '', composer: 'T. Arne', genre: 'Folk' },
  'PachelbelJ/fugue-3-7': { title: 'Fugue on the Magnificat' },
  'PachelbelJ/Canon_per_3_Violini_e_Basso': { title: 'Canon in D major' },
  ...numbered(10, (n) => [`RachmaninoffS/rach-prelude23-${String(n).padStart(2, '0')}`, { title: `Prelude in ${RACHMANINOFF_KEYS[n - 1]}`, opus: `Op. 23 No. ${n}` }]),
  'RougetdeLisleCJ/Marseillaise1792': { title: 'La Marseillaise', genre: 'Marches and Dances' },
  'ScarlattiD/sonatensatz': { title: 'Sonata in C minor' },
  'SchubertF/MomentsNo3': { title: 'Moment musical in F minor', opus: 'Op. 94 No. 3, D. 780' },
  'SchubertF/SchubertF-D733-1-TroisMarches': { title: 'Marche militaire in D major', opus: 'Op. 51 No. 1, D. 733' },
  'SchubertF/SchubertF-D733-2-TroisMarches': { title: 'Marche militaire in G major', opus: 'Op. 51 No. 2, D. 733' },
  'SchubertF/SchubertF-D733-3-TroisMarches': { title: 'Marche militaire in E-flat major', opus: 'Op. 51 No. 3, D. 733' },
  'SchubertF/Ungarische': { title: 'Hungarian Melody' },
  'SchubertF/forelle': { title: 'The Trout', opus: 'D. 550' },
  'SchubertF/SchubertF-D839_AveMaria': { title: 'Ave Maria', opus: 'D. 839' },
  'SchumannR/16-berceuse': { title: 'Slumber Song', opus: 'Op. 124 No. 16' },
  'SchumannR/romanze-op28-2': { title: 'Romance in F-sharp major', opus: 'Op. 28 No. 2' },
  'ScriabinA/Scriabin_prelude_op11no1': { opus: 'Op. 11 No. 1' },
  'ScriabinA/scriabin_etude_2_1': { title: 'Étude in C-sharp minor' },
  'StraussJJ/blue_danube': { title: 'The Blue Danube Waltz (main theme)' },
  'StraussJJ/blitz': { title: 'Thunder and Lightning Polka' },
  'TchaikovskyPI/dumka': { title: 'Dumka' },
  'TchaikovskyPI/01MorningPrayer': { title: 'Children’s Album: No. 1 Morning Prayer', opus: 'Op. 39' },
  'TchaikovskyPI/05MarchOfTheWoodenSoldiers': { title: 'Children’s Album: No. 5 March of the Wooden Soldiers', opus: 'Op. 39', genre: 'Romantic' },
  'TchaikovskyPI/16OldFrenchSong': { title: 'Children’s Album: No. 16 Old French Song', opus: 'Op. 39' },
  'Traditional/its_me_oh_Lord': { title: 'Standing in the Need of Prayer' },
  'VerdiG/Traviata_Preludio': { title: 'La Traviata: Act I, Prelude' },
  'VivaldiA/spring': { title: 'The Four Seasons – Spring', movements: 'Allegro; Largo; Allegro' },
  'VivaldiA/summer': { title: 'The Four Seasons – Summer', movements: 'Allegro non molto; Adagio; Presto' },
  'VivaldiA/autumn': { title: 'The Four Seasons – Autumn', movements: 'Allegro; Adagio molto; Allegro' },
  'VivaldiA/winter': { title: 'The Four Seasons – Winter', movements: 'Allegro non molto; Largo; Allegro' },
};

export const correctionOf = ({ composerCode, folder }: Description): Correction | undefined =>
  CORRECTIONS[`${composerCode}/${path.posix.basename(folder)}`];
