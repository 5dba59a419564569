import dayjs from 'dayjs';
import { useMemo } from 'react';
import type { Library } from '../../library/library';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary } from '../app-context';
import { SectionHeading } from '../components/layout/SectionHeading';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { SongList, type Insert } from '../components/songs/SongList';
import { formatDate } from '../format';
import { useImportAction } from './ImportButton';
import { useImportedSongItems } from './use-imported-song-items';

/** A heading above the first song of each day. */
function headingsOf(library: Library, songIds: readonly string[]): Insert[] {
  const firstOfDay = new Map<string, number>();
  let lastAt: string | undefined;
  songIds.forEach((id, index) => {
    const importedAt = library.song(id)?.importedAt;
    if (!importedAt || importedAt === lastAt) return;
    lastAt = importedAt;
    const day = dayjs().isSame(importedAt, 'day') ? 'Today' : formatDate(importedAt);
    if (!firstOfDay.has(day)) firstOfDay.set(day, index);
  });
  return Array.from(firstOfDay, ([day, before]) => ({
    before,
    sticky: true,
    element: <SectionHeading key={day} sticky title={day} />,
  }));
}

export function RecentlyAddedScreen() {
  const { library } = useApp();
  const importAction = useImportAction();
  const extraItems = useImportedSongItems();
  const songIds = useLibrary(() => library.recentlyAdded());
  const headings = useMemo(() => headingsOf(library, songIds), [library, songIds]);
  return (
    <CollectionScreen
      title="Recently Added"
      summary={formatCount(songIds.length, 'song')}
      songIds={songIds}
      empty={{ text: 'The files that you imported last will be listed here', action: importAction }}
    >
      {(frame) => (
        <SongList {...frame} songIds={songIds} inserts={headings} extraItems={extraItems} />
      )}
    </CollectionScreen>
  );
}
