import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import FileMusic from 'lucide-react-native/icons/file-music';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { usePlayFrom } from '../components/SongList';
import { SongRow } from '../components/SongRow';
import { Tile } from '../components/Tile';
import { formatCount } from '../format';
import type { ScreenProps } from '../routes';
import { ImportButton } from './ImportButton';

const PLAY_AGAIN_COUNT = 4;

const SECTIONS = [
  { route: 'MyMidi', title: 'My MIDI', icon: FileMusic, noun: 'song' },
  { route: 'Favorites', title: 'Favorites', icon: Heart, noun: 'song' },
  { route: 'Playlists', title: 'Playlists', icon: ListMusic, noun: 'playlist' },
  { route: 'RecentlyPlayed', title: 'Recently Played', icon: Clock, noun: 'play' },
  { route: 'Downloaded', title: 'Downloaded', icon: CircleArrowDown, noun: 'piece' },
] as const;

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const none = useLibraryLoaded() ? 'None yet' : 'Loading…';
  const order = useStore(useApp().settings.state, (settings) => settings.myMidiOrder);
  const counts = {
    MyMidi: useLibrary((library) => library.myMidiWithin(order, '').length),
    Favorites: useLibrary((library) => library.favorites.songIds().length),
    Playlists: useLibrary((library) => library.playlists.all().length),
    RecentlyPlayed: useLibrary((library) => library.history.plays().length),
    Downloaded: useLibrary((library) => library.downloaded().songIds.length),
  };

  return (
    <Screen title="Library" scroll actions={<ImportButton />}>
      {SECTIONS.map(({ route, title, icon, noun }) => {
        const detail = counts[route] > 0 ? formatCount(counts[route], noun) : none;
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
      <PlayAgain />
    </Screen>
  );
}

function PlayAgain() {
  const plays = useLibrary((library) => library.history.plays());
  const songIds = useMemo(
    () => [...new Set(plays.map((play) => play.songId))].slice(0, PLAY_AGAIN_COUNT),
    [plays],
  );
  const playFrom = usePlayFrom(songIds);
  if (songIds.length === 0) return null;
  return (
    <>
      <SectionHeading title="Play Again" />
      {songIds.map((songId, index) => (
        <SongRow key={songId} songId={songId} index={index} onPlay={playFrom} />
      ))}
    </>
  );
}
