import { useFocusEffect } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState } from 'react';
import type { Play } from '../../storage/records';
import { useApp, useLibrary } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { Button } from '../components/Button';
import { CollectionScreen } from '../components/CollectionScreen';
import { Confirm } from '../components/Confirm';
import { useDialogs } from '../components/DialogHost';
import { List } from '../components/List';
import { SongRow } from '../components/SongRow';
import { usePlayFrom } from '../components/use-play-from';
import { formatCount, formatPlayedAt } from '../format';

const keyOf = (play: Play) => play.id;

export function RecentlyPlayedScreen() {
  const { library, notices } = useApp();
  const dialogs = useDialogs();
  const browse = useBrowseCatalog();
  const nowMs = useNowMs();
  const plays = useLibrary(() => library.history.plays());
  const songIds = useMemo(() => plays.map((play) => play.songId), [plays]);
  const playFrom = usePlayFrom(songIds);
  const renderPlay = useCallback(
    ({ item: { songId, playedAt }, index }: { item: Play; index: number }) => (
      <SongRow
        songId={songId}
        index={index}
        note={formatPlayedAt(playedAt, nowMs)}
        onPlay={playFrom}
      />
    ),
    [nowMs, playFrom],
  );
  const confirmClear = (
    <Confirm
      title="Clear Recently Played?"
      text="The list will be emptied. The songs themselves are kept."
      confirmLabel="Clear"
      onConfirm={() => notices.report(library.history.clear())}
    />
  );

  return (
    <CollectionScreen
      title="Recently Played"
      summary={formatCount(plays.length, 'play')}
      songIds={songIds}
      extra={
        <Button
          kind="quiet"
          icon={Trash}
          label="Clear"
          onPress={() => dialogs.open(confirmClear)}
        />
      }
      empty={{ text: 'The last 100 songs that you play will be listed here', action: browse }}
    >
      {(frame) => (
        <List
          {...frame}
          data={plays}
          extraData={renderPlay}
          keyExtractor={keyOf}
          renderItem={renderPlay}
        />
      )}
    </CollectionScreen>
  );
}

/** The time of day, kept within half a minute while the screen is in view. */
function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const update = () => setNowMs(Date.now());
      const timer = setInterval(update, 30_000);
      update();
      return () => clearInterval(timer);
    }, []),
  );
  return nowMs;
}
