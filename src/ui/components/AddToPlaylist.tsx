import type { Playlist, Song } from '../../storage/records';
import { useApp, useLibrary } from '../app-context';
import { formatTitle } from '../format';
import { useDialogs } from './DialogHost';
import { NewPlaylistRow } from './NewPlaylist';
import { PlaylistRow } from './PlaylistRow';
import { Sheet } from './Sheet';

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
