import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useApp } from '../../app-context';
import { ConfirmDeleteSongs } from '../../library/ConfirmDeleteSongs';
import { MoveToFolder } from '../../library/MoveToFolder';
import { needsDownload } from '../../needs-download';
import { useDialogs } from '../sheets/DialogHost';
import type { MenuItem } from '../sheets/Menu';
import { AddToPlaylist } from './AddToPlaylist';

interface Options {
  /** Called when an action is carried out, and not when a further sheet of it is cancelled. */
  onDone?(): void;
  /** Takes the place of playing just these songs, as a row plays the rest of its list too. */
  onPlay?(): void;
  /** Takes the place of adding the songs to Favorites, or removing them. */
  onFavorite?(): void;
  /** Takes the place of queueing the songs anew, where they are in the queue already. */
  onPlayNext?(): void;
  /** The folder of My MIDI that the songs were selected in. */
  folder?: string;
  /** Takes the songs out of the list that they were selected in. */
  removeItem?: MenuItem;
}

/** Returns a function that gives the groups of a `Menu` for any number of songs. */
export function useSongsItems(): (songIds: readonly string[], options?: Options) => MenuItem[][] {
  const { bulk, catalog, library, player, queue } = useApp();
  const dialogs = useDialogs();

  return (songIds, { onDone, onPlay, onFavorite, onPlayNext, folder, removeItem } = {}) => {
    const doing = (act: () => void) => () => {
      act();
      onDone?.();
    };
    const disabled =
      catalog.state.getState().backend === 'offline' &&
      songIds.every((id) => needsDownload(library.song(id)));
    const favorites = songIds.every((id) => library.favorites.has(id));
    const hasImports = songIds.some((id) => library.song(id)?.source === 'imported');

    const forAnySong: MenuItem[] = [
      {
        label: 'Play',
        icon: Play,
        disabled,
        onPress: doing(onPlay ?? (() => player.playList(songIds, { shuffle: false }))),
      },
      {
        label: 'Play Next',
        icon: ListStart,
        disabled,
        onPress: doing(onPlayNext ?? (() => queue.playNext(songIds))),
      },
      { label: 'Add to Queue', icon: ListEnd, disabled, onPress: doing(() => queue.add(songIds)) },
      {
        label: favorites ? 'Remove from Favorites' : 'Favorite',
        icon: favorites ? HeartOff : Heart,
        onPress: doing(onFavorite ?? (() => bulk.setFavorite(songIds, !favorites))),
      },
      {
        label: 'Add to Playlist',
        icon: ListPlus,
        onPress: () => dialogs.open(<AddToPlaylist songIds={songIds} onDone={onDone} />),
      },
    ];
    const move: MenuItem = {
      label: 'Move to Folder',
      icon: FolderInput,
      onPress: () => dialogs.open(<MoveToFolder songIds={songIds} from={folder} onDone={onDone} />),
    };
    const remove: MenuItem = {
      label: removeItem ? 'Delete from My MIDI' : 'Delete',
      icon: Trash,
      danger: true,
      onPress: () => dialogs.open(<ConfirmDeleteSongs songIds={songIds} onDone={onDone} />),
    };
    return [
      forAnySong,
      [hasImports && move, removeItem, hasImports && remove].filter((item) => !!item),
    ];
  };
}
