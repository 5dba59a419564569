import { useStore } from 'zustand';
import type { Song } from '../../../library/songs/song';
import { expressionOf } from '../../../music/expression';
import { useApp, useLibrary } from '../../app-context';
import { usePlayer } from '../use-player';

/** For a song's details, this says that the expression is the app's. Otherwise it is undefined. */
export function useExpressionNote(song: Song): string | undefined {
  const chosen = useLibrary((library) => library.adjustments.of(song.id).expression);
  const expression = useStore(useApp().settings.state, (now) => expressionOf(song, chosen, now));
  // Only once a song is loaded is it known whether its file lacked anything.
  const isPerformed = usePlayer((now) =>
    now.songId === song.id && now.score ? now.isPerformed : expression !== 'as-written',
  );
  return isPerformed
    ? 'The app’s own. It adds the dynamics, timing and pedal that the file lacks.'
    : undefined;
}
