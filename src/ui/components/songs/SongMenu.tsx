import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Radio from 'lucide-react-native/icons/radio';
import type { Song } from '../../../library/songs/song';
import { useApp, useLibrary } from '../../app-context';
import { PieceDetailsSheet } from '../../catalog/PieceDetailsSheet';
import { formatTitle } from '../../format';
import { useDialogs } from '../sheets/DialogHost';
import { Menu, type MenuItem } from '../sheets/Menu';
import { Artwork } from './Artwork';
import { useFavorite } from './use-favorite';
import { useSongsItems } from './use-songs-items';

interface Props {
  song: Song;
  onPlay(): void;
  /** What Play Next does, if not queue the song anew. */
  onPlayNext?(): void;
  /** Begins a selection with this song. */
  onSelect?(): void;
  extraItems?: readonly MenuItem[];
}

/** The five things that can be done with a song wherever it appears, then those of its list. */
export function SongMenu({ song, onPlay, onPlayNext, onSelect, extraItems = [] }: Props) {
  const onFavorite = useFavorite(song.id).toggle;
  const aboutItems = useAboutItems(song);
  const [items = []] = useSongsItems()([song.id], { onPlay, onPlayNext, onFavorite });
  if (onSelect) items.push({ label: 'Select', icon: ListChecks, onPress: onSelect });

  return (
    <Menu
      title={formatTitle(song.title)}
      subtitle={song.composer}
      leading={<Artwork song={song} />}
      groups={[items, aboutItems, extraItems]}
    />
  );
}

function useAboutItems({ id, source }: Song): MenuItem[] {
  const { stations } = useApp();
  const dialogs = useDialogs();
  const hasVersions = useLibrary((library) => library.browse().versions.of(id).length > 1);
  const isExcluded = useLibrary((library) => library.neverPlay.has(id));
  const details = {
    label: hasVersions ? 'Details and Other Versions' : 'Details',
    icon: Info,
    onPress: () => dialogs.open(<PieceDetailsSheet songId={id} />),
  };
  if (source === 'imported') return [details];
  return [
    details,
    isExcluded
      ? { label: 'Allow on Stations', icon: Radio, onPress: () => stations.allow(id) }
      : { label: 'Never Play on Stations', icon: Ban, onPress: () => stations.neverPlay(id) },
  ];
}
