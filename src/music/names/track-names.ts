import { PROGRAM_NAMES } from './program-names';

/** Anything longer is a comment or a lyric filed as a name. */
const LONGEST_NAME = 512;
const UNDECODABLE = '\ufffd';

export function tidyName(text: string): string {
  if (text.length > LONGEST_NAME) return UNDECODABLE;
  // Writers in C leave a name's closing zeros in.
  let length = text.length;
  while (length > 0 && text.charCodeAt(length - 1) <= 0x20) length--;
  return text.slice(0, length).replace(/\s+/g, ' ').trim();
}

/** Text in another encoding decodes to replacement marks or control characters. */
export function isCleanText(name: string): boolean {
  return name !== '' && !/[^ -~\u00a0-\ufffc]/.test(name);
}

/** The name that may be the piece's: the first track's, or else the only one. Empty if none. */
export function pieceNameAmong(trackNames: readonly string[]): string {
  const given = trackNames.filter((name) => name !== '');
  return trackNames[0] || (given.length === 1 ? given[0]! : '');
}

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

const DRUM_WORDS = wordSet(`
  drum drums drumset drumkit drumtrack percussion percussions perc percs snare hihat hihats cymbal
  cymbals schlagzeug slagverk slagwerk batterie batteria bateria batería percusion percusión
  percussioni ドラム`);

/** Drums whose names are also dances, songs or everyday words. */
const KIT_WORDS = wordSet(`
  kit kick hat hats toms crash ride conga congas bongo bongos tambourine shaker cowbell maracas
  claves clap claps`);

/** Words that may stand beside a drum's name, but alone could be anything. */
const DRUM_QUALIFIERS = wordSet(`
  set hi high low open closed standard room power rock jazz latin brush electronic`);

/** What sequencers call a track that nobody has named. */
const PLACEHOLDER_WORDS = wordSet(`
  track trk spur piste pista traccia 音轨 トラック channel chan ch staff stave staves system part
  instrument inst instr midi gm gs xg smf out export sequence seq untitled unnamed unbenannt noname
  unknown default new template 無題 未命名 дорожка musicxml smartmusic softsynth`);

const ROLE_WORDS = wordSet(`
  control conductor tempo master meta setup marker markers words lyrics karaoke chords dynamics
  right left hand hands rh lh r l h upper lower up down treble main droite gauche rechts links rechte
  linke mano destra sinistra derecha izquierda primo secondo solo melody accompaniment accomp lead
  rhythm pedal pedals i ii iii iv and
  piano pianoforte pno pf klavier flügel keyboard keys grand acoustic electric bright upright stereo sampler
  elec classic fortepiano fortepian klavír zongora piyano фортепиано пианино 피아노 鋼琴
  steinway bösendorfer boesendorfer yamaha disklavier pianoteq kontakt garritan
  cembalo clavier clavecin organ orgel guitar bass string ensemble synth pad brass sax saxophone
  horn violino violoncello voice vocal vocals choir soprano alto tenor baritone basso ピアノ 钢琴`);

/** These names are matched whole, as their words are too ordinary to be matched one by one. */
// prettier-ignore
const TRACK_PHRASES: ReadonlySet<string> = new Set(
  [
    ...PROGRAM_NAMES, 'A. Piano', 'E. Piano', 'Concert Grand', 'Concert Grand Piano', 'FL Keys',
    'ARIA Player', 'Microsoft GS Wavetable Synth', 'General MIDI', 'Soft Karaoke', 'WinJammer Demo',
    'New Song', 'NewSong', 'Untitled Score', 'No Name', 'No Title', 'Sans titre', 'Sin título',
    'Senza titolo', 'Ohne Titel', 'Без названия',
  ].map((name) => wordsOf(name).join(' ')),
);

export function wordsOf(name: string): string[] {
  return name.toLowerCase().match(/[a-z\u00c0-\uffff]+/g) ?? [];
}

export const isTrackWord = (word: string): boolean =>
  PLACEHOLDER_WORDS.has(word) || ROLE_WORDS.has(word);

/** True of "Track 1" and "MIDI 04", which say less of a part than its instrument does. */
export function isPlaceholder(name: string): boolean {
  return wordsOf(name).every((word) => PLACEHOLDER_WORDS.has(word));
}

/** True of "Piano", "Track 1" and "control track", and not of "Piano Sonata No. 8". */
export function onlyNamesTrack(name: string): boolean {
  const words = wordsOf(name);
  // A number is a track's, unless it is long enough for a year, as in "1812".
  if (words.length === 0) return !/\d{3}/.test(name);
  return (
    /^[a-z]$/i.test(name) ||
    isStaffName(name) ||
    namesDrums(name, true) ||
    TRACK_PHRASES.has(words.join(' ').replace(/ (i+|iv)$/, '')) ||
    words.every(isTrackWord)
  );
}

/** LilyPond names a track "staff:voice", and either may be missing. */
export function isStaffName(name: string): boolean {
  return /^[\w\\-]*:[\w\\-]*$/.test(name);
}

/**
 * If the name may be the piece's title, it must name drums and nothing else. "The Drums of War" is
 * played on the keys.
 */
export function namesDrums(name: string, mayBeTitle: boolean): boolean {
  const words = wordsOf(name);
  const hasDrumWord = words.some((word) => DRUM_WORDS.has(word));
  if (!hasDrumWord && (mayBeTitle || !words.some((word) => KIT_WORDS.has(word)))) return false;
  if (/steel|chromatic|\b(tuned|pitched)|organ|piano/i.test(name)) return false;
  if (hasDrumWord && (!mayBeTitle || /\bon (drums|percussion)$/i.test(name))) return true;
  const known = [DRUM_WORDS, KIT_WORDS, DRUM_QUALIFIERS, PLACEHOLDER_WORDS, ROLE_WORDS];
  return words.every((word) => known.some((set) => set.has(word)));
}
