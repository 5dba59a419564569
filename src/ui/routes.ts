import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The screens in the tabs' stacks. */
export type Routes = {
  Library: undefined;
  MyMidi: { folder?: string } | undefined;
  Favorites: undefined;
  Playlists: undefined;
  Playlist: { playlistId: string };
  RecentlyPlayed: undefined;
  Downloaded: undefined;
  Catalog: undefined;
  Genre: { genre: string };
  Search: undefined;
  Output: undefined;
  Instrument: { deviceId: string };
  Setup: { deviceId: string };
  Settings: undefined;
  Licenses: undefined;
};

export type Section = 'Library' | 'Catalog' | 'Search' | 'Output' | 'Settings';

export type TabRoutes = Record<`${Section}Tab`, NavigatorScreenParams<Routes> | undefined>;

export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  NowPlaying: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Moves between the screens of the current tab. */
export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
