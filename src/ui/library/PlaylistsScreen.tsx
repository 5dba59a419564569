import Plus from 'lucide-react-native/icons/plus';
import type { Playlist } from '../../storage/records';
import { useLibrary } from '../app-context';
import { useDialogs } from '../components/sheets/DialogHost';
import { EmptyState } from '../components/status/EmptyState';
import { List } from '../components/layout/List';
import { NewPlaylist, NewPlaylistRow } from '../components/songs/NewPlaylist';
import { PlaylistRow } from '../components/songs/PlaylistRow';
import { Screen } from '../components/layout/Screen';
import type { ScreenProps } from '../routes';
import { PlaylistMenuButton } from './PlaylistMenuButton';

const keyOf = (playlist: Playlist) => playlist.id;

export function PlaylistsScreen({ navigation }: ScreenProps<'Playlists'>) {
  const dialogs = useDialogs();
  const playlists = useLibrary((library) => library.playlists.all());
  return (
    <Screen back title="Playlists">
      {playlists.length === 0 ? (
        <EmptyState
          text="Put catalog pieces and your own files together for an evening"
          action={{
            label: 'New Playlist',
            icon: Plus,
            onPress: () => dialogs.open(<NewPlaylist />),
          }}
        />
      ) : (
        <List
          data={playlists}
          keyExtractor={keyOf}
          header={<NewPlaylistRow />}
          renderItem={({ item: playlist }) => (
            <PlaylistRow
              playlist={playlist}
              action={<PlaylistMenuButton playlist={playlist} />}
              onPress={() => navigation.navigate('Playlist', { playlistId: playlist.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
