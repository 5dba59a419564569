import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { SearchResults } from '../../library/library';
import { useApp } from '../app-context';

/** Searches again whenever the library changes, but not while the screen is out of sight. */
export function useSearch(query: string): SearchResults | undefined {
  const { library } = useApp();
  const focused = useIsFocused();
  useStore(library.changes, ({ revision }) => focused && revision);
  return library.search(query);
}
