import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { playlistName } from '../../library/names';
import { formatCount } from '../../runtime/counting';
import type { Playlist } from '../../storage/records';
import { useApp } from '../app-context';
import { MenuButton } from '../components/controls/MenuButton';
import { Confirm } from '../components/sheets/Confirm';
import { useDialogs } from '../components/sheets/DialogHost';
import { Menu } from '../components/sheets/Menu';
import { NamePrompt } from '../components/sheets/NamePrompt';
import { Mosaic } from '../components/songs/Artwork';

interface Props {
  playlist: Playlist;
  onDeleted?(): void;
}

export function PlaylistMenuButton(props: Props) {
  const dialogs = useDialogs();
  return (
    <MenuButton
      label={`Actions for ${props.playlist.name}`}
      onPress={() => dialogs.open(<PlaylistMenu {...props} />)}
    />
  );
}

function PlaylistMenu({ playlist: { id, name, songIds }, onDeleted }: Props) {
  const { bulk, library } = useApp();
  const dialogs = useDialogs();
  const rename = (
    <NamePrompt
      title="Rename Playlist"
      fieldLabel="Playlist name"
      initialName={name}
      rules={playlistName}
      saveLabel="Save"
      onSave={(newName) => library.playlists.rename(id, newName)}
    />
  );
  const confirmDelete = (
    <Confirm
      title="Delete this playlist?"
      text={`“${name}” will be deleted. The songs in it are kept.`}
      confirmLabel="Delete"
      onConfirm={() => {
        bulk.deletePlaylist(id);
        onDeleted?.();
      }}
    />
  );
  const items = [
    { label: 'Rename', icon: Pencil, onPress: () => dialogs.open(rename) },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => dialogs.open(confirmDelete) },
  ];
  return (
    <Menu
      title={name}
      subtitle={formatCount(songIds.length, 'song')}
      leading={<Mosaic songIds={songIds} />}
      groups={[items]}
    />
  );
}
