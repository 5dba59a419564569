import type { Song } from '../library/songs/song';

export function needsDownload(song: Song | undefined): boolean {
  return song?.source === 'catalog' && song.downloadState !== 'downloaded';
}
