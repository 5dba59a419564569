import { useCallback, useMemo } from 'react';
import { formatCount } from '../../runtime/counting';
import type { Playlist } from '../../storage/records';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import type { ListFrame } from '../components/layout/List';
import { Screen } from '../components/layout/Screen';
import type { SongEntry } from '../components/selection/selection';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { DownloadAllButton } from '../components/songs/DownloadAllButton';
import { ReorderableSongList } from '../components/songs/ReorderableSongList';
import { EmptyState } from '../components/status/EmptyState';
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
  const { id, songIds } = playlist;
  const { bulk, library, player, notices } = useApp();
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
    (keys: readonly SongEntry['key'][]) => {
      const leaving = new Set(keys);
      const places = entriesOf(songIdsNow()).flatMap(({ key }, at) => (leaving.has(key) ? at : []));
      if (places.length > 0) bulk.removeFromPlaylist(id, places);
    },
    [bulk, id, songIdsNow],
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

/**
 * Entries are keyed by song and occurrence, so a row keeps its key, and the focus, when it moves.
 */
function entriesOf(songIds: readonly string[]): SongEntry[] {
  const seen = new Map<string, number>();
  return songIds.map((songId) => {
    const occurrence = (seen.get(songId) ?? 0) + 1;
    seen.set(songId, occurrence);
    return { key: `${occurrence} ${songId}`, songId };
  });
}
