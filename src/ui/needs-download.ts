import type { Song } from '../storage/records';

export function needsDownload(song: Song | undefined): boolean {
  return song?.source === 'catalog' && song.downloadState !== 'downloaded';
}
