import { useCallback } from 'react';
import { useApp } from '../../app-context';

/** Playing a row queues the whole of its list. */
export function usePlayFrom(songIds: readonly string[]): (startIndex: number) => void {
  const { player } = useApp();
  return useCallback((startIndex) => player.playList(songIds, { startIndex }), [player, songIds]);
}
