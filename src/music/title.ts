import type { Score } from './score';
import { isCleanText, onlyNamesTrack } from './track-names';

/** The first track's name or the file's only track name, unless it is no title; else the file's. */
export function titleOf(score: Pick<Score, 'trackNames'>, fileName: string): string {
  const [first = '', ...rest] = score.trackNames;
  const others = rest.filter((name) => name !== '');
  const name = first === '' && others.length === 1 ? others[0]! : first;
  const title = isCleanText(name) && !onlyNamesTrack(name) ? name : stemOf(fileName);
  // macOS hands over names with their accents as separate characters.
  return title.normalize('NFC') || 'Untitled';
}

function stemOf(fileName: string): string {
  return fileName.replace(/\.(midi?|kar|rmi)$/i, '').trim();
}
