import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { songTitle } from '../../library/names';
import type { Song } from '../../library/songs/song';
import { useApp } from '../app-context';
import { useDialogs } from '../components/sheets/DialogHost';
import type { MenuItem } from '../components/sheets/Menu';
import { NamePrompt } from '../components/sheets/NamePrompt';
import { ConfirmDeleteSongs } from './ConfirmDeleteSongs';
import { MoveToFolder } from './MoveToFolder';

/** What the menu of one of the listener's own files adds. */
export function useImportedSongItems(): (song: Song) => MenuItem[] {
  const { files, library } = useApp();
  const dialogs = useDialogs();
  return useCallback(
    (song) => {
      if (song.source !== 'imported') return [];
      const rename = (
        <NamePrompt
          title="Rename Song"
          fieldLabel="Title"
          initialName={song.title}
          rules={songTitle}
          saveLabel="Save"
          onSave={(title) => library.editSong(song.id, { title })}
        />
      );
      const confirmDelete = <ConfirmDeleteSongs songIds={[song.id]} />;
      return [
        { label: 'Rename', icon: Pencil, onPress: () => dialogs.open(rename) },
        {
          label: 'Move to Folder',
          icon: FolderInput,
          onPress: () => dialogs.open(<MoveToFolder songIds={[song.id]} />),
        },
        {
          label: 'Share',
          icon: Share,
          opensSystemSheet: true,
          onPress: () => files.shareSong(song.id),
        },
        { label: 'Delete', icon: Trash, danger: true, onPress: () => dialogs.open(confirmDelete) },
      ];
    },
    [dialogs, files, library],
  );
}
