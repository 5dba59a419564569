import { formatCount } from '../../runtime/counting';
import { useLibrary } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { DownloadAllButton } from '../components/songs/DownloadAllButton';
import { SongList } from '../components/songs/SongList';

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
