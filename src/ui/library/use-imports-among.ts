import { useMemo } from 'react';
import type { Song } from '../../library/songs/song';
import { useApp } from '../app-context';

/** The listener's own files among these songs, each once. Only they can be moved or deleted. */
export function useImportsAmong(songIds: readonly string[]): readonly Song[] {
  const { library } = useApp();
  return useMemo(() => library.importsAmong(songIds), [library, songIds]);
}
