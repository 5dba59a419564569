import Plus from 'lucide-react-native/icons/plus';
import { playlistName } from '../../library/names';
import type { Playlist, Song } from '../../storage/records';
import { useApp, useLibrary } from '../app-context';
import { formatTitle } from '../format';
import { useDialogs } from './DialogHost';
import { NamePrompt } from './NamePrompt';
import { PlaylistRow } from './PlaylistRow';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tile } from './Tile';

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

export function AddToPlaylist({ song }: { song: Song }) {
  const { library, notices } = useApp();
  const dialogs = useDialogs();
  const playlists = useLibrary(() => library.playlists.all());

  function announce({ name }: Playlist) {
    notices.post({ tone: 'info', text: `Added to ${name}` });
  }

  function addTo(playlist: Playlist) {
    dialogs.close();
    notices.report(library.playlists.add(playlist.id, song.id).then(() => announce(playlist)));
  }

  return (
    <Sheet title="Add to Playlist" subtitle={formatTitle(song.title)}>
      <NewPlaylistRow songIds={[song.id]} onCreated={announce} />
      {playlists.map((playlist) => (
        <PlaylistRow
          key={playlist.id}
          playlist={playlist}
          note={playlist.songIds.includes(song.id) ? 'already has this one' : undefined}
          onPress={() => addTo(playlist)}
        />
      ))}
    </Sheet>
  );
}
