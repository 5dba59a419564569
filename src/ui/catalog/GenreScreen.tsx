import { useMemo } from 'react';
import type { Library } from '../../library/library';
import { useApp, useLibrary } from '../app-context';
import { CollectionScreen, DownloadAllButton } from '../components/CollectionScreen';
import { OfflineBanner } from '../components/OfflineBanner';
import { SectionHeading } from '../components/SectionHeading';
import { SongList, type Insert } from '../components/SongList';
import { formatCount } from '../format';
import type { ScreenProps } from '../routes';
import { useBrowseCatalog } from './use-browse-catalog';

const NONE: readonly string[] = [];

export function GenreScreen({ route }: ScreenProps<'Genre'>) {
  const { genre } = route.params;
  const { library } = useApp();
  const browse = useBrowseCatalog();
  const songIds = useLibrary(
    () => library.genres().find(({ name }) => name === genre)?.songIds ?? NONE,
  );
  const headings = useMemo(() => composerHeadings(library, songIds), [library, songIds]);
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

function composerHeadings(library: Library, songIds: readonly string[]): Insert[] {
  const composers = songIds.map((songId) => library.song(songId)?.composer ?? 'Anonymous');
  return composers.flatMap((composer, index) => {
    if (composer === composers[index - 1]) return [];
    const element = <SectionHeading key={songIds[index]} sticky title={composer} />;
    return { before: index, sticky: true, element };
  });
}
