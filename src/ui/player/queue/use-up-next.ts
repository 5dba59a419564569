import { useStore } from 'zustand';
import type { Song } from '../../../library/songs/song';
import { useApp, useLibrary, useOffline } from '../../app-context';
import { useSleepChoice } from '../sleep/use-sleep';

/** What happens when the current piece ends. Usually that is another piece. */
export function useUpNext(): Pick<Song, 'title' | 'composer'> {
  const { queue } = useApp();
  const { repeat } = useStore(queue.state);
  const sleep = useSleepChoice();
  // Going offline can change which entry is next.
  useOffline();
  const song = useLibrary((library) => {
    const entry = queue.nextEntry();
    return entry && library.song(entry.songId);
  });
  if (sleep?.kind === 'end-of-piece') return { title: 'The sleep timer stops the music' };
  if (repeat === 'one') return { title: 'This piece again' };
  return song ?? { title: 'The end of the queue' };
}
