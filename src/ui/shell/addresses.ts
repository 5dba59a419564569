import type { DocumentTitleOptions, LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from '../routes';

export const APP_NAME = 'Midi Piano Player';

export const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) => [options?.title ?? route?.name, APP_NAME].join(' · '),
};

/**
 * Each `initialRouteName` gives Back somewhere to go after a reload. No address may begin with
 * `/catalog/` or `/sounds/`, which are the backend's.
 */
export const linking: LinkingOptions<RootRoutes> = {
  // A URL that reaches the phone app is a file to import, never a screen.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      NowPlaying: 'now-playing',
      Home: {
        screens: {
          LibraryTab: {
            initialRouteName: 'Library',
            screens: {
              Library: 'library',
              MyMidi: 'library/my-midi',
              Favorites: 'library/favorites',
              Playlists: 'library/playlists',
              Playlist: 'library/playlists/:playlistId',
              RecentlyPlayed: 'library/recently-played',
              Downloaded: 'library/downloaded',
            },
          },
          CatalogTab: {
            initialRouteName: 'Catalog',
            screens: { Catalog: 'browse', Genre: 'browse/:genre' },
          },
          SearchTab: { screens: { Search: 'search' } },
          OutputTab: {
            initialRouteName: 'Output',
            // The system names devices, with any characters, so their ids go in the query.
            screens: { Output: 'output', Instrument: 'output/instrument', Setup: 'output/setup' },
          },
          SettingsTab: {
            initialRouteName: 'Settings',
            screens: { Settings: 'settings', Licenses: 'settings/licenses' },
          },
        },
      },
    },
  },
};
