import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Library } from '../../library/library';
import { withRecentSearch } from '../../library/search/recent-searches';
import { useApp } from '../app-context';

/** Draws its caller again whenever the library changes, but not while the screen is out of sight. */
export function useSearch(): Library['search'] {
  const { library } = useApp();
  const focused = useIsFocused();
  useStore(library.changes, ({ revision }) => focused && revision);
  return library.search;
}

/** A search is kept once it has led to music, which is when something is played or queued from it. */
export function useRememberSearch(query: string, songIds: readonly string[]): void {
  const { queue, settings } = useApp();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    return queue.state.subscribe(({ entries }, before) => {
      if (entries === before.entries) return;
      const [known, results] = [new Set(before.entries), new Set(songIds)];
      if (!entries.some((entry) => !known.has(entry) && results.has(entry.songId))) return;
      const recentSearches = withRecentSearch(settings.state.getState().recentSearches, query);
      settings.update({ recentSearches });
    });
  }, [focused, query, queue, settings, songIds]);
}
