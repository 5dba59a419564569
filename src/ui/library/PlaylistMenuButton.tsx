import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { playlistName } from '../../library/names';
import type { Playlist } from '../../storage/records';
import { useApp } from '../app-context';
import { Mosaic } from '../components/Artwork';
import { Confirm } from '../components/Confirm';
import { useDialogs } from '../components/DialogHost';
import { IconButton } from '../components/IconButton';
import { Menu } from '../components/Menu';
import { NamePrompt } from '../components/NamePrompt';
import { formatCount } from '../format';

interface Props {
  playlist: Playlist;
  onDeleted?(): void;
}

export function PlaylistMenuButton(props: Props) {
  const dialogs = useDialogs();
  return (
    <IconButton
      icon={EllipsisVertical}
      label={`Actions for ${props.playlist.name}`}
      color="textSoft"
      onPress={() => dialogs.open(<PlaylistMenu {...props} />)}
    />
  );
}

function PlaylistMenu({ playlist: { id, name, songIds }, onDeleted }: Props) {
  const { library, notices } = useApp();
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
      onConfirm={() => notices.report(library.playlists.delete(id).then(onDeleted))}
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
