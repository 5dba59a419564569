import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';

/** The screens in the tabs' stacks. */
export type Routes = {
  Library: undefined;
  MyMidi: { folder?: string } | undefined;
  Favorites: undefined;
  Playlists: undefined;
  Playlist: { playlistId: string };
  RecentlyPlayed: undefined;
  RecentlyAdded: undefined;
  Downloaded: undefined;
  Catalog: undefined;
  Genre: { genre: string };
  Composers: undefined;
  /** An address typed by hand may lack the name. */
  Composer: { name: string } | undefined;
  NeverPlay: undefined;
  Search: undefined;
  Output: undefined;
  Instrument: { deviceId: string };
  /** `on` is set for the set-up that an instrument's first connection opens. */
  Setup: { deviceId: string; only?: 'softest'; on?: 'connect' };
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type Section = 'Library' | 'Catalog' | 'Search' | 'Output' | 'Settings';

export type TabRoutes = Record<`${Section}Tab`, NavigatorScreenParams<Routes> | undefined>;

export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  NowPlaying: undefined;
  Room: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Moves between the screens of the current tab. */
export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Opens and closes the player, and moves between tabs. */
export function useRootStack(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

/** Returns a function that goes to the top of a tab from anywhere, closing the player if it is open. */
export function useOpenSection(section: Section): () => void {
  const root = useRootStack();
  return useCallback(
    () =>
      root.navigate(
        'Home',
        { screen: `${section}Tab`, params: { screen: section, pop: true } },
        { pop: true },
      ),
    [root, section],
  );
}

/** Returns a function that opens a composer's page from anywhere, closing the player if it is open. */
export function useOpenComposer(): (name: string) => void {
  const root = useRootStack();
  return (name) => {
    // With `initial` false, Back has the Catalog to go to even if its tab has not been opened yet.
    const params = { screen: 'Composer', params: { name }, initial: false } as const;
    root.navigate('Home', { screen: 'CatalogTab', params }, { pop: true });
  };
}
