import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import FileMusic from 'lucide-react-native/icons/file-music';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Library } from '../../library/library';
import type { Settings } from '../../storage/records';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { SongRow } from '../components/SongRow';
import { Tile } from '../components/Tile';
import { usePlayFrom } from '../components/use-play-from';
import { formatCount } from '../format';
import { useStack } from '../routes';
import { ImportButton } from './ImportButton';

const PLAY_AGAIN_COUNT = 4;

const SECTIONS = [
  { route: 'MyMidi', title: 'My MIDI', icon: FileMusic, noun: 'song' },
  { route: 'Favorites', title: 'Favorites', icon: Heart, noun: 'song' },
  { route: 'Playlists', title: 'Playlists', icon: ListMusic, noun: 'playlist' },
  { route: 'RecentlyPlayed', title: 'Recently Played', icon: Clock, noun: 'play' },
  { route: 'Downloaded', title: 'Downloaded', icon: CircleArrowDown, noun: 'piece' },
] as const;

const COUNTS = {
  MyMidi: (library, order) => library.myMidiWithin(order, '').length,
  Favorites: (library) => library.favorites.songIds().length,
  Playlists: (library) => library.playlists.all().length,
  RecentlyPlayed: (library) => library.history.plays().length,
  Downloaded: (library) => library.downloaded().songIds.length,
} satisfies Record<string, (library: Library, order: Settings['myMidiOrder']) => number>;

export function LibraryScreen() {
  return (
    <Screen title="Library" scroll actions={<ImportButton />}>
      {SECTIONS.map((section) => (
        <SectionRow key={section.route} {...section} />
      ))}
      <PlayAgain />
    </Screen>
  );
}

function SectionRow({ route, title, icon, noun }: (typeof SECTIONS)[number]) {
  const stack = useStack();
  const none = useLibraryLoaded() ? 'None yet' : 'Loading…';
  const order = useStore(useApp().settings.state, (settings) => settings.myMidiOrder);
  const count = useLibrary((library) => COUNTS[route](library, order));
  const detail = count > 0 ? formatCount(count, noun) : none;
  return (
    <Row
      opens
      title={title}
      detail={detail}
      aria-label={`${title}, ${detail}`}
      leading={<Tile icon={icon} />}
      onPress={() => stack.navigate(route)}
    />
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
