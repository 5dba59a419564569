import FolderIcon from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { folderName } from '../../library/names';
import { childOf, folderLabel, parentOf } from '../../library/songs/folder-path';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary, useSetting } from '../app-context';
import { MenuButton } from '../components/controls/MenuButton';
import { Tile } from '../components/layout/Tile';
import { useDialogs } from '../components/sheets/DialogHost';
import { Menu } from '../components/sheets/Menu';
import { NamePrompt } from '../components/sheets/NamePrompt';
import { useSongsItems } from '../components/songs/use-songs-items';
import { ConfirmDeleteSongs } from './ConfirmDeleteSongs';
import { FolderChooser } from './MoveToFolder';

export function FolderMenuButton({ path }: { path: string }) {
  const dialogs = useDialogs();
  return (
    <MenuButton
      label={`Folder actions for ${folderLabel(path)}`}
      onPress={() => dialogs.open(<FolderMenu path={path} />)}
    />
  );
}

function FolderMenu({ path }: { path: string }) {
  const { bulk } = useApp();
  const dialogs = useDialogs();
  const order = useSetting('myMidiOrder');
  const songIds = useLibrary((library) => library.myMidiWithin(order, path));
  const [forItsSongs = []] = useSongsItems()(songIds);
  const name = folderLabel(path);
  const rename = (
    <NamePrompt
      title="Rename Folder"
      fieldLabel="Folder name"
      initialName={name}
      rules={folderName}
      saveLabel="Save"
      onSave={async (newName) => bulk.moveFolder(path, childOf(parentOf(path), newName))}
    />
  );
  const move = (
    <FolderChooser
      subject={name}
      except={path}
      onChoose={(parent) => bulk.moveFolder(path, childOf(parent, name))}
    />
  );
  const confirmDelete = (
    <ConfirmDeleteSongs title={`Delete the folder “${name}”?`} songIds={songIds} />
  );
  const forItself = [
    { label: 'Rename', icon: Pencil, onPress: () => dialogs.open(rename) },
    { label: 'Move to Folder', icon: FolderInput, onPress: () => dialogs.open(move) },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => dialogs.open(confirmDelete) },
  ];
  return (
    <Menu
      title={name}
      subtitle={formatCount(songIds.length, 'song')}
      leading={<Tile icon={FolderIcon} />}
      groups={[forItsSongs, forItself]}
    />
  );
}
