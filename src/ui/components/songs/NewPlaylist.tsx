import Plus from 'lucide-react-native/icons/plus';
import { playlistName } from '../../../library/names';
import type { Playlist } from '../../../storage/records';
import { useApp } from '../../app-context';
import { useDialogs } from '../sheets/DialogHost';
import { NamePrompt } from '../sheets/NamePrompt';
import { Row } from '../layout/Row';
import { Tile } from '../layout/Tile';

interface NewPlaylistProps {
  songIds?: readonly string[];
  onCreated?(playlist: Playlist): void;
}

export function NewPlaylist({ songIds, onCreated }: NewPlaylistProps) {
  const { playlists } = useApp().library;
  return (
    <NamePrompt
      title="New Playlist"
      fieldLabel="Playlist name"
      rules={playlistName}
      saveLabel="Create"
      onSave={(name) => playlists.create(name, songIds).then(onCreated)}
    />
  );
}

export function NewPlaylistRow(props: NewPlaylistProps) {
  const dialogs = useDialogs();
  return (
    <Row
      title="New Playlist"
      titleColor="accent"
      leading={<Tile icon={Plus} />}
      onPress={() => dialogs.open(<NewPlaylist {...props} />)}
    />
  );
}
