import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { songTitle } from '../../library/names';
import type { Song } from '../../storage/records';
import { useApp } from '../app-context';
import { Confirm } from '../components/Confirm';
import { useDialogs } from '../components/DialogHost';
import type { MenuItem } from '../components/Menu';
import { NamePrompt } from '../components/NamePrompt';

/** What the menu of one of the listener's own files adds. */
export function useImportedSongItems(): (song: Song) => MenuItem[] {
  const { files, library, notices } = useApp();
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
          onSave={(title) => library.renameSong(song.id, title)}
        />
      );
      const confirmDelete = (
        <Confirm
          title="Delete this song?"
          text={`“${song.title}” and its file will be removed from this device, and from your playlists, favorites, queue and history.`}
          confirmLabel="Delete"
          onConfirm={() => notices.report(library.deleteSong(song.id))}
        />
      );
      return [
        { label: 'Rename', icon: Pencil, onPress: () => dialogs.open(rename) },
        {
          label: 'Share',
          icon: Share,
          opensSystemSheet: true,
          onPress: () => files.shareSong(song.id),
        },
        { label: 'Delete', icon: Trash, danger: true, onPress: () => dialogs.open(confirmDelete) },
      ];
    },
    [dialogs, files, library, notices],
  );
}
