import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { App } from '../application/app';
import type { Library } from '../library/library';
import type { Song } from '../library/songs/song';
import type { Settings } from '../storage/records';

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('Screens must be rendered inside AppContext');
  return app;
}

/** `read` must return the same value until what it describes changes, as the library's readers do. */
export function useLibrary<T>(read: (library: Library) => T): T {
  const { library } = useApp();
  return useStore(library.changes, () => read(library));
}

export function useLibraryLoaded(): boolean {
  return useStore(useApp().library.changes, (changes) => changes.loaded);
}

export function useSong(songId: string | undefined): Song | undefined {
  return useLibrary((library) => (songId === undefined ? undefined : library.song(songId)));
}

export function useOffline(): boolean {
  return useStore(useApp().catalog.state, (catalog) => catalog.backend === 'offline');
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useApp().settings.state, (settings) => settings[name]);
}
