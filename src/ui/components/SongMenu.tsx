import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import type { Song } from '../../storage/records';
import { useApp } from '../app-context';
import { formatTitle } from '../format';
import { AddToPlaylist } from './AddToPlaylist';
import { Artwork } from './Artwork';
import { useDialogs } from './DialogHost';
import { Menu, type MenuItem } from './Menu';
import { useFavorite } from './use-favorite';

interface Props {
  song: Song;
  /** It would have to be downloaded, and the backend cannot be reached. */
  outOfReach: boolean;
  onPlay(): void;
  extraItems?: readonly MenuItem[];
}

/** The five things that can be done with a song wherever it appears, then those of its list. */
export function SongMenu({ song, outOfReach: disabled, onPlay, extraItems = [] }: Props) {
  const { queue } = useApp();
  const dialogs = useDialogs();
  const { favorite, toggle } = useFavorite(song.id);
  const items: MenuItem[] = [
    { label: 'Play', icon: Play, disabled, onPress: onPlay },
    { label: 'Play Next', icon: ListStart, disabled, onPress: () => queue.playNext(song.id) },
    { label: 'Add to Queue', icon: ListEnd, disabled, onPress: () => queue.add(song.id) },
    {
      label: favorite ? 'Remove from Favorites' : 'Favorite',
      icon: favorite ? HeartOff : Heart,
      onPress: toggle,
    },
    {
      label: 'Add to Playlist',
      icon: ListPlus,
      onPress: () => dialogs.open(<AddToPlaylist song={song} />),
    },
  ];

  return (
    <Menu
      title={formatTitle(song.title)}
      subtitle={song.composer}
      leading={<Artwork song={song} />}
      groups={[items, extraItems]}
    />
  );
}
