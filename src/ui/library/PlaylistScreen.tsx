import { useCallback, useMemo } from 'react';
import type { Playlist } from '../../storage/records';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { CollectionScreen } from '../components/CollectionScreen';
import { DownloadAllButton } from '../components/DownloadAllButton';
import { EmptyState } from '../components/EmptyState';
import type { ListFrame } from '../components/List';
import { ReorderableSongList, type SongEntry } from '../components/ReorderableSongList';
import { Screen } from '../components/Screen';
import { formatCount } from '../format';
import type { ScreenProps } from '../routes';
import { PlaylistMenuButton } from './PlaylistMenuButton';

export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>) {
  const browse = useBrowseCatalog();
  const loaded = useLibraryLoaded();
  const playlist = useLibrary((library) =>
    library.playlists.all().find(({ id }) => id === route.params.playlistId),
  );
  const toPlaylists = () => navigation.popTo('Playlists');

  if (!playlist) {
    return (
      <Screen back title="Playlist">
        <EmptyState
          text={loaded ? 'This playlist is not on this device' : 'Loading…'}
          action={{ label: 'See Playlists', onPress: toPlaylists }}
        />
      </Screen>
    );
  }
  return (
    <CollectionScreen
      title={playlist.name}
      summary={formatCount(playlist.songIds.length, 'song')}
      songIds={playlist.songIds}
      actions={<PlaylistMenuButton playlist={playlist} onDeleted={toPlaylists} />}
      extra={<DownloadAllButton songIds={playlist.songIds} />}
      empty={{ text: 'Choose Add to Playlist in the menu of any song', action: browse }}
    >
      {(frame) => <PlaylistSongs {...frame} playlist={playlist} />}
    </CollectionScreen>
  );
}

function PlaylistSongs({ playlist, ...frame }: ListFrame & { playlist: Playlist }) {
  const { id, name, songIds } = playlist;
  const { library, player, notices } = useApp();
  const entries = useMemo(() => entriesOf(songIds), [songIds]);
  const songIdsNow = useCallback(
    () => library.playlists.all().find((other) => other.id === id)?.songIds ?? [],
    [id, library],
  );
  const placeOf = useCallback(
    (key: SongEntry['key']) => entriesOf(songIdsNow()).findIndex((entry) => entry.key === key),
    [songIdsNow],
  );
  const playFrom = useCallback(
    (startIndex: number) => player.playList(songIdsNow(), { startIndex }),
    [player, songIdsNow],
  );
  const move = useCallback(
    (from: number, to: number) => notices.report(library.playlists.move(id, from, to)),
    [id, library, notices],
  );
  const remove = useCallback(
    (index: number) =>
      notices.report(
        library.playlists.removeAt(id, index).then((undo) => {
          const action = { label: 'Undo', run: () => notices.report(undo()) };
          notices.post({ tone: 'info', text: `Removed from ${name}`, action });
        }),
      ),
    [id, library, name, notices],
  );
  return (
    <ReorderableSongList
      {...frame}
      entries={entries}
      placeOf={placeOf}
      onPlay={playFrom}
      onMove={move}
      removeLabel="Remove from Playlist"
      onRemove={remove}
    />
  );
}

/** Keyed by song and occurrence, so that a row keeps its key, and the focus, when it moves. */
function entriesOf(songIds: readonly string[]): SongEntry[] {
  const seen = new Map<string, number>();
  return songIds.map((songId) => {
    const occurrence = (seen.get(songId) ?? 0) + 1;
    seen.set(songId, occurrence);
    return { key: `${occurrence} ${songId}`, songId };
  });
}
