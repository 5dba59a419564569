import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import FileMusic from 'lucide-react-native/icons/file-music';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useStore } from 'zustand';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Tile } from '../components/Tile';
import { formatCount } from '../format';
import type { ScreenProps } from '../routes';
import { useImportAction } from './use-import-action';

const SECTIONS = [
  { route: 'MyMidi', title: 'My MIDI', icon: FileMusic, noun: 'song' },
  { route: 'Favorites', title: 'Favorites', icon: Heart, noun: 'song' },
  { route: 'Playlists', title: 'Playlists', icon: ListMusic, noun: 'playlist' },
  { route: 'RecentlyPlayed', title: 'Recently Played', icon: Clock, noun: 'play' },
  { route: 'Downloaded', title: 'Downloaded', icon: CircleArrowDown, noun: 'piece' },
] as const;

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const loaded = useLibraryLoaded();
  const importAction = useImportAction();
  const order = useStore(useApp().settings.state, (settings) => settings.myMidiOrder);
  const counts = {
    MyMidi: useLibrary((library) => library.myMidiWithin(order, '').length),
    Favorites: useLibrary((library) => library.favorites.songIds().length),
    Playlists: useLibrary((library) => library.playlists.all().length),
    RecentlyPlayed: useLibrary((library) => library.history.plays().length),
    Downloaded: useLibrary((library) => library.downloaded().songIds.length),
  };

  return (
    <Screen title="Library" scroll actions={<Button kind="quiet" {...importAction} />}>
      {SECTIONS.map(({ route, title, icon, noun }) => {
        const counted = counts[route] === 0 ? 'None yet' : formatCount(counts[route], noun);
        const detail = loaded ? counted : 'Loading…';
        return (
          <Row
            key={route}
            opens
            title={title}
            detail={detail}
            aria-label={`${title}, ${detail}`}
            leading={<Tile icon={icon} />}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
    </Screen>
  );
}
