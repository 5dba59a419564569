import { groupBy } from '../../runtime/grouping';
import type { Score, TimedText } from '../score';
import { isChordName, isRemark } from './remarks';
import { hasKaraokeMark, hasLineMark, isPhrase, shareOf } from './syllables';

/** A karaoke file's headers begin with @, and some keyboards begin a chord's name with %. */
const DIRECTIVE = /^\s*[@%]/;
/** A track with less than this share of the fullest track's syllables is an echo or a refrain. */
const LEAST_SHARE_OF_FULLEST = 0.6;
/** A longer event is a comment, or a whole text that is not timed. */
const LONGEST_EVENT = 300;
/** Hours of singing have fewer. Any beyond these are not read, so that the work stays brief. */
const MOST_EVENTS = 20_000;
/** One or two such names, as "A" and "Am", may be words. */
const FEWEST_CHORD_NAMES = 3;

const hasContent = ({ text }: TimedText): boolean => /[^\s/\\_-]/.test(text);

/** Text events also hold comments, so they count only where they are laid out as karaoke. */
function isKaraoke(track: readonly TimedText[], isKaraokeFile: boolean): boolean {
  const marks = track.filter(hasKaraokeMark).length;
  const isBySyllable = shareOf(track, isPhrase) < 0.5;
  if (isKaraokeFile) return marks > 0 || isBySyllable;
  return marks > 1 || (hasKaraokeMark(track[0]!) && isBySyllable);
}

/** Leaves out the names of chords that are written among the words, each at a syllable's time. */
function withoutChordNames(track: readonly TimedText[]): readonly TimedText[] {
  const sungTimes = new Set(
    track.filter((it) => hasContent(it) && !isChordName(it.text)).map(({ atMs }) => atMs),
  );
  const chords = track.filter(({ atMs, text }) => sungTimes.has(atMs) && isChordName(text));
  const names = new Set(chords.map(({ text }) => text));
  return names.size < FEWEST_CHORD_NAMES ? track : track.filter(({ text }) => !names.has(text));
}

/** Leaves out a track's remarks, and keeps the line breaks that they carried. */
function withoutRemarks(track: readonly TimedText[], firstNoteMs: number): TimedText[] {
  // Among single syllables, a whole phrase at the very start of the file is a title or a credit.
  const isBySyllable = shareOf(track.filter(hasContent), isPhrase) < 0.5;
  const isTitle = (event: TimedText): boolean =>
    isBySyllable && isPhrase(event) && (event.atMs < firstNoteMs || event.atMs === 0);
  // A credit may be written word by word. Its first word is kept here, so that its whole line goes.
  const hasLines = track.some(hasLineMark);
  const isWholeRemark = ({ text }: TimedText): boolean =>
    isRemark(text) && !(hasLines && /^\W*\w*:? ?$/.test(text));
  return track.map((event) =>
    isTitle(event) || isWholeRemark(event)
      ? { ...event, text: hasLineMark(event) ? '\n' : '' }
      : event,
  );
}

function isSung(track: readonly TimedText[]): boolean {
  const events = track.filter(hasContent);
  const isSpreadOut = events.some(({ atMs }) => atMs !== events[0]!.atMs);
  return isSpreadOut && shareOf(events, ({ text }) => isChordName(text)) < 0.8;
}

/**
 * The events of the one track that has the words. Choral files give each voice its own, and karaoke
 * files often have the words twice, as lyrics and as text.
 */
export function sungTexts(score: Pick<Score, 'texts' | 'firstNoteMs'>): TimedText[] {
  const texts = score.texts.slice(0, MOST_EVENTS);
  const isKaraokeFile = texts.some(({ text }) => /^@[KLT]/.test(text));
  const events = texts
    .filter(({ kind }) => kind === 'lyric' || kind === 'text')
    .filter(({ text }) => text.length <= LONGEST_EVENT && !DIRECTIVE.test(text))
    // Some programs end every text with a zero byte, as C does.
    .map((it) => (it.text.includes('\0') ? { ...it, text: it.text.replaceAll('\0', '') } : it));
  const tracks = [...groupBy(events, ({ kind, track }) => `${kind} ${track}`).values()]
    .filter((track) => track[0]!.kind === 'lyric' || isKaraoke(track, isKaraokeFile))
    .map((track) => withoutRemarks(withoutChordNames(track), score.firstNoteMs))
    .filter(isSung)
    .sort((a, b) => a[0]!.track - b[0]!.track);

  const counts = tracks.map((track) => track.filter(hasContent).length);
  const least = LEAST_SHARE_OF_FULLEST * counts.reduce((a, b) => Math.max(a, b), 0);
  const full = tracks.filter((_, index) => counts[index]! >= least);
  return full.find((track) => track.some(hasLineMark)) ?? full[0] ?? [];
}
