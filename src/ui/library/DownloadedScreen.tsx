import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { Button } from '../components/controls/Button';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { SongList } from '../components/songs/SongList';
import { useDownloads } from './use-downloads';

export function DownloadedScreen() {
  const { songIds, summary, clear } = useDownloads();
  const browse = useBrowseCatalog();
  return (
    <CollectionScreen
      title="Downloaded"
      summary={summary}
      songIds={songIds}
      extra={<Button kind="quiet" {...clear} />}
      empty={{
        text: 'Catalog pieces that you play stay here, ready to play offline',
        action: browse,
      }}
    >
      {(frame) => <SongList {...frame} songIds={songIds} />}
    </CollectionScreen>
  );
}
