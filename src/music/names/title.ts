import type { Score } from '../score';
import { namesPreset } from './preset-names';
import { isCleanText, onlyNamesTrack, pieceNameAmong, tidyName } from './track-names';

/** What people and programs file as a track's name instead of a title. */
const NOT_TITLES = [
  // A copyright or an address.
  /^(copyright\b|©|\(c\) ?\d|https?:|www\.|[a-z]:\\|@KMIDI)|^\S+\.(com|net|org)$/i,
  // A credit.
  /^\W*((this|midi|file|song|track|was|auto|automatically)[ -])*(sequenced|arranged|generated|created|converted|conversion|export(ed)?|transcribed|recorded|ripped|extracted|dumped|rendered|produced) (by|with|from|using|to)\b/i,
  // A converter signs its work with its own name, as in "XYZ2MID.EXE v1.3".
  /\.exe\b|\w ?(2|-to-)midi?\b|\bto ?midi\b|(?<!^the) convert[eo]r\b|^\W*unregistered\b/i,
  /\bv(er(sion)?)?\.? ?\d+\.\d.*(\(c\)|©|copyright|\bby\b)|\b(by|with|using) .* v?\d+\.\d/i,
  /^(\S*([a-z][A-Z]|MID|[Mm]idi)\S*) ([Vv](er(sion)?)?\.? ?)?\d+\.\d/,
  /^([Mm]ade|[Ss]aved|[Ww]ritten|[Pp]owered) (by|with|using|in) \S*([a-z]{3}[A-Z]|MIDI|[Mm]idi)/,
  /^((made|saved) (with|by|in) )?(anvil studio|band.in.a.box|cakewalk (pro|sonar)|cubase|fl studio|guitar pro|lilypond|musescore|noteworthy composer|openmpt|modplug)\b/i,
];
/** A field of a piano roll's scan, such as "@TRACKER_HOLES:". */
const ROLL_FIELD = /^@[A-Z_]+:/;

type Named = Pick<Score, 'trackNames' | 'texts' | 'parts'>;

/**
 * The first track's name or the file's only track name, unless it is no title. Then comes the title
 * of a karaoke file or a piano roll, and failing those the file's own name.
 */
export function titleOf(score: Named, fileName: string): string {
  return (
    titleInTrackNames(score) ||
    asTitle(rollField(score, 'TITLE') || karaokeTitle(score)) ||
    stemOf(fileName) ||
    'Untitled'
  );
}

function titleInTrackNames({ trackNames, parts }: Named): string {
  const name = pieceNameAmong(trackNames);
  const track = trackNames.indexOf(name);
  // A track with no notes has no preset, so "Launch Pad" on such a track is a title.
  const isPreset = parts.some((part) => part.track === track) && namesPreset(name);
  return isPreset ? '' : asTitle(name);
}

/** A karaoke file's first "@T" text is its title. Later ones name the singer and the sequencer. */
function karaokeTitle({ texts }: Named): string {
  const isKaraoke = texts.some(({ text }) => text.startsWith('@K'));
  const field = texts.find(
    ({ text }) => text.startsWith('@T') && (isKaraoke || !ROLL_FIELD.test(text)),
  );
  return tidyName(field?.text.slice(2) ?? '');
}

/** A field of a piano roll's scan, such as TITLE or COMPOSER. It is empty if the file has none. */
export function rollField({ texts }: Pick<Score, 'texts'>, name: string): string {
  const head = new RegExp(`^@${name}[:=\\s]+`, 'i');
  const value = texts.find(({ text }) => head.test(text))?.text.replace(head, '') ?? '';
  // Scans write each accented letter as its number, as in "&#xE9;".
  return tidyName(
    value.replace(/&#(x[\da-f]{1,4}|\d{1,4});/gi, (_, code: string) =>
      String.fromCharCode(Number(`0${code}`)),
    ),
  );
}

/** The result is empty if the text is not a title. */
export function asTitle(text: string): string {
  const name = stemOf(text);
  const isTitle = isCleanText(name) && !onlyNamesTrack(name);
  return isTitle && !NOT_TITLES.some((pattern) => pattern.test(name)) ? name : '';
}

/** A file's name as it is shown. macOS hands over accents as separate characters. */
export function stemOf(fileName: string): string {
  return fileName
    .trim()
    .replace(/(\.(midi?|kar|rmi|smf)){1,3}$/i, '')
    .trim()
    .normalize('NFC');
}
