import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CatalogScreen } from '../catalog/CatalogScreen';
import { ComposerScreen } from '../catalog/ComposerScreen';
import { ComposersScreen } from '../catalog/ComposersScreen';
import { GenreScreen } from '../catalog/GenreScreen';
import { NeverPlayScreen } from '../catalog/NeverPlayScreen';
import { DownloadedScreen } from '../library/DownloadedScreen';
import { FavoritesScreen } from '../library/FavoritesScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { MyMidiScreen } from '../library/MyMidiScreen';
import { PlaylistScreen } from '../library/PlaylistScreen';
import { PlaylistsScreen } from '../library/PlaylistsScreen';
import { RecentlyAddedScreen } from '../library/RecentlyAddedScreen';
import { RecentlyPlayedScreen } from '../library/RecentlyPlayedScreen';
import { InstrumentScreen } from '../output/instrument/InstrumentScreen';
import { OutputScreen } from '../output/OutputScreen';
import { SetupScreen } from '../output/setup/SetupScreen';
import type { Routes } from '../routes';
import { SearchScreen } from '../search/SearchScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

/** `Screen` draws the header, since a native one cannot wrap a title. */
const NO_HEADER = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back, which would compete with a slider's drag. */
const BACK_FROM_EDGE_ONLY = { fullScreenGestureEnabled: false };

export function LibraryStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="MyMidi" component={MyMidiScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Playlists" component={PlaylistsScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="RecentlyPlayed" component={RecentlyPlayedScreen} />
      <Stack.Screen name="RecentlyAdded" component={RecentlyAddedScreen} />
      <Stack.Screen name="Downloaded" component={DownloadedScreen} />
    </Stack.Navigator>
  );
}

export function CatalogStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="Genre" component={GenreScreen} />
      <Stack.Screen name="Composers" component={ComposersScreen} />
      <Stack.Screen name="Composer" component={ComposerScreen} />
      <Stack.Screen name="NeverPlay" component={NeverPlayScreen} />
    </Stack.Navigator>
  );
}

export function SearchStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Navigator>
  );
}

export function OutputStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Output" component={OutputScreen} />
      <Stack.Screen name="Instrument" component={InstrumentScreen} options={BACK_FROM_EDGE_ONLY} />
      <Stack.Screen name="Setup" component={SetupScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
