import {
  getStateFromPath,
  type DocumentTitleOptions,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from '../routes';
import { FOLDER_IN_ADDRESS, withParentFolders } from './folder-addresses';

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
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state && withParentFolders(state);
  },
  config: {
    initialRouteName: 'Home',
    screens: {
      NowPlaying: 'now-playing',
      Room: 'room',
      Home: {
        screens: {
          LibraryTab: {
            initialRouteName: 'Library',
            screens: {
              Library: 'library',
              MyMidi: { path: 'library/my-midi', ...FOLDER_IN_ADDRESS },
              Favorites: 'library/favorites',
              Playlists: 'library/playlists',
              Playlist: 'library/playlists/:playlistId',
              RecentlyPlayed: 'library/recently-played',
              RecentlyAdded: 'library/recently-added',
              Downloaded: 'library/downloaded',
            },
          },
          CatalogTab: {
            initialRouteName: 'Catalog',
            screens: {
              Catalog: 'browse',
              Genre: 'browse/:genre',
              Composers: 'composers',
              // A server may take a path with a dot in it for a file, so the name goes in the query.
              Composer: 'composer',
              NeverPlay: 'never-play',
            },
          },
          SearchTab: { screens: { Search: 'search' } },
          OutputTab: {
            initialRouteName: 'Output',
            // The system names devices, with any characters, so their ids go in the query.
            screens: { Output: 'output', Instrument: 'output/instrument', Setup: 'output/setup' },
          },
          SettingsTab: {
            initialRouteName: 'Settings',
            screens: {
              Settings: 'settings',
              Privacy: 'settings/privacy',
              Licenses: 'settings/licenses',
            },
          },
        },
      },
    },
  },
};
