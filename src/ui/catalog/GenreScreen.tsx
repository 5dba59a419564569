import { useMemo } from 'react';
import type { Library } from '../../library/library';
import { useApp, useLibrary, useOffline } from '../app-context';
import { CollectionScreen } from '../components/CollectionScreen';
import { DownloadAllButton } from '../components/DownloadAllButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { SectionHeading } from '../components/SectionHeading';
import { SongList, type Insert } from '../components/SongList';
import { formatCount } from '../format';
import { needsDownload } from '../needs-download';
import type { ScreenProps } from '../routes';
import { useBrowseCatalog } from './use-browse-catalog';

const NONE: readonly string[] = [];

export function GenreScreen({ route }: ScreenProps<'Genre'>) {
  const { genre } = route.params;
  const { library } = useApp();
  const browse = useBrowseCatalog();
  const offline = useOffline();
  const pieces = useLibrary(
    () => library.genres().find(({ name }) => name === genre)?.songIds ?? NONE,
  );
  const { songIds, headings } = useMemo(
    () => sectionsOf(library, pieces, offline),
    [library, pieces, offline],
  );
  return (
    <CollectionScreen
      title={genre}
      summary={formatCount(songIds.length, 'piece')}
      songIds={songIds}
      banner={<OfflineBanner />}
      extra={<DownloadAllButton songIds={songIds} />}
      empty={{ text: 'The catalog has no pieces in this genre', action: browse }}
    >
      {(frame) => <SongList {...frame} songIds={songIds} inserts={headings} />}
    </CollectionScreen>
  );
}

/** By composer. Offline, the pieces that can be played come first, under a heading of their own. */
function sectionsOf(library: Library, pieces: readonly string[], offline: boolean) {
  const atHand = new Set(offline ? pieces.filter((id) => !needsDownload(library.song(id))) : []);
  const songIds = [...atHand, ...pieces.filter((id) => !atHand.has(id))];
  const titles = songIds.map((id) =>
    atHand.has(id) ? 'On This Device' : (library.song(id)?.composer ?? 'Anonymous'),
  );
  const headings = titles.flatMap((title, index): Insert[] => {
    if (title === titles[index - 1]) return [];
    const element = <SectionHeading key={`${title} ${songIds[index]}`} sticky title={title} />;
    return [{ before: index, sticky: true, element }];
  });
  return { songIds, headings };
}
