import type { Score } from './score';
import { isCleanText, onlyNamesTrack, pieceNameAmong } from './track-names';

/** What people and programs file as a track's name instead of a title: a credit or an address. */
const REMARK =
  /^(copyright\b|©|\(c\) ?\d|(sequenced|arranged|generated|created) (by|with)\b|https?:|www\.|[a-z]:\\|@KMIDI)/i;

/** The first track's name or the file's only track name, unless it is no title; else the file's. */
export function titleOf(score: Pick<Score, 'trackNames'>, fileName: string): string {
  const name = stemOf(pieceNameAmong(score.trackNames));
  const isTitle = isCleanText(name) && !onlyNamesTrack(name) && !REMARK.test(name);
  return (isTitle ? name : stemOf(fileName)) || 'Untitled';
}

/** A file's name as it is shown. macOS hands over accents as separate characters. */
export function stemOf(fileName: string): string {
  return fileName
    .trim()
    .replace(/(\.(midi?|kar|rmi)){1,3}$/i, '')
    .trim()
    .normalize('NFC');
}
