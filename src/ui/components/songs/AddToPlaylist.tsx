import { formatCount } from '../../../runtime/counting';
import type { Playlist } from '../../../storage/records';
import { useApp, useLibrary, useSong } from '../../app-context';
import { formatTitle } from '../../format';
import { useDialogs } from '../sheets/DialogHost';
import { Sheet } from '../sheets/Sheet';
import { NewPlaylistRow } from './NewPlaylist';
import { PlaylistRow } from './PlaylistRow';

interface Props {
  songIds: readonly string[];
  onDone?(): void;
}

export function AddToPlaylist({ songIds, onDone }: Props) {
  const { bulk, library, notices } = useApp();
  const dialogs = useDialogs();
  const playlists = useLibrary(() => library.playlists.all());
  const only = useSong(songIds.length === 1 ? songIds[0] : undefined);
  const subject = only?.title ?? formatCount(songIds.length, 'song');

  function onCreated({ name }: Playlist) {
    notices.tell(`Added ${subject} to ${name}`);
    onDone?.();
  }

  function addTo(playlist: Playlist) {
    dialogs.close();
    bulk.addToPlaylist(playlist.id, songIds);
    onDone?.();
  }

  return (
    <Sheet title="Add to Playlist" subtitle={formatTitle(subject)}>
      <NewPlaylistRow songIds={songIds} onCreated={onCreated} />
      {playlists.map((playlist) => (
        <PlaylistRow
          key={playlist.id}
          playlist={playlist}
          note={only && playlist.songIds.includes(only.id) ? 'already has this one' : undefined}
          onPress={() => addTo(playlist)}
        />
      ))}
    </Sheet>
  );
}
