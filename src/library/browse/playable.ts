import type { Library } from '../library';
import type { Candidate } from './station';

/**
 * Returns a function that gives the song to play for a candidate. It gives none if the listener has
 * excluded the piece. Offline it gives the best version that is downloaded, if there is one.
 */
export function playableVersions(
  library: Pick<Library, 'browse' | 'neverPlay' | 'isDownloaded'>,
  offline: boolean,
): (candidate: Candidate) => string | undefined {
  const { versions } = library.browse();
  const excluded = new Set(library.neverPlay.songIds().map((id) => versions.bestOf(id)));
  return ({ piece: { id } }) => {
    if (excluded.has(id)) return undefined;
    return offline ? versions.bestThat(id, library.isDownloaded) : id;
  };
}
