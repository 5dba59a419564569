import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import FileMusic from 'lucide-react-native/icons/file-music';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo } from 'react';
import type { Library } from '../../library/library';
import { formatCount } from '../../runtime/counting';
import type { Settings } from '../../storage/records';
import { useLibrary, useLibraryLoaded, useSetting } from '../app-context';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Tile } from '../components/layout/Tile';
import { SongRow } from '../components/songs/SongRow';
import { usePlayFrom } from '../components/songs/use-play-from';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useStack } from '../routes';
import { KeepLibraryOffer } from '../settings/KeepLibrary';
import { ImportButton } from './ImportButton';

const PLAY_AGAIN_COUNT = 4;

const SECTIONS = [
  { route: 'MyMidi', title: 'My MIDI', icon: FileMusic, noun: 'song' },
  { route: 'Favorites', title: 'Favorites', icon: Heart, noun: 'song' },
  { route: 'Playlists', title: 'Playlists', icon: ListMusic, noun: 'playlist' },
  { route: 'RecentlyPlayed', title: 'Recently Played', icon: Clock, noun: 'play' },
  { route: 'RecentlyAdded', title: 'Recently Added', icon: CalendarPlus, noun: 'song' },
  { route: 'Downloaded', title: 'Downloaded', icon: CircleArrowDown, noun: 'piece' },
] as const;

const COUNTS = {
  MyMidi: (library, order) => library.myMidiWithin(order, '').length,
  Favorites: (library) => library.favorites.songIds().length,
  Playlists: (library) => library.playlists.all().length,
  RecentlyPlayed: (library) => library.history.plays().length,
  RecentlyAdded: (library) => library.recentlyAdded().length,
  Downloaded: (library) => library.downloaded().songIds.length,
} satisfies Record<string, (library: Library, order: Settings['myMidiOrder']) => number>;

export function LibraryScreen() {
  return (
    <Screen title="Library" scroll actions={<ImportButton />}>
      <KeepLibraryOffer />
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
  const order = useSetting('myMidiOrder');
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
      <OfflineBanner songIds={songIds} />
      {songIds.map((songId, index) => (
        <SongRow key={songId} songId={songId} index={index} onPlay={playFrom} />
      ))}
    </>
  );
}
