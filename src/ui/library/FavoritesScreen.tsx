import { useLibrary } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { CollectionScreen } from '../components/CollectionScreen';
import { DownloadAllButton } from '../components/DownloadAllButton';
import { SongList } from '../components/SongList';
import { formatCount } from '../format';

export function FavoritesScreen() {
  const songIds = useLibrary((library) => library.favorites.songIds());
  const browse = useBrowseCatalog();
  return (
    <CollectionScreen
      title="Favorites"
      summary={formatCount(songIds.length, 'song')}
      songIds={songIds}
      extra={<DownloadAllButton songIds={songIds} />}
      empty={{ text: 'Choose Favorite in the menu of any song to keep it here', action: browse }}
    >
      {(frame) => <SongList {...frame} songIds={songIds} />}
    </CollectionScreen>
  );
}
