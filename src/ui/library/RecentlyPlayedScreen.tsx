import { useFocusEffect } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState } from 'react';
import { formatCount } from '../../runtime/counting';
import type { Play } from '../../storage/records';
import { useApp, useLibrary } from '../app-context';
import { useBrowseCatalog } from '../catalog/use-browse-catalog';
import { Button } from '../components/controls/Button';
import { List, type ListFrame } from '../components/layout/List';
import { rowsOfEntries } from '../components/selection/selection';
import { useSelectableRows } from '../components/selection/SelectionScope';
import { Confirm } from '../components/sheets/Confirm';
import { useDialogs } from '../components/sheets/DialogHost';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { SongRow } from '../components/songs/SongRow';
import { usePlayFrom } from '../components/songs/use-play-from';
import { formatPlayedAt } from '../format';

const keyOf = (play: Play) => play.id;

export function RecentlyPlayedScreen() {
  const { library, notices } = useApp();
  const dialogs = useDialogs();
  const browse = useBrowseCatalog();
  const plays = useLibrary(() => library.history.plays());
  const songIds = useMemo(() => plays.map((play) => play.songId), [plays]);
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
      {(frame) => <Plays {...frame} plays={plays} songIds={songIds} />}
    </CollectionScreen>
  );
}

interface PlaysProps extends ListFrame {
  plays: readonly Play[];
  songIds: readonly string[];
}

function Plays({ plays, songIds, ...frame }: PlaysProps) {
  const nowMs = useNowMs();
  const playFrom = usePlayFrom(songIds);
  useSelectableRows(
    useMemo(() => rowsOfEntries(plays.map(({ id, songId }) => ({ key: id, songId }))), [plays]),
  );
  const renderPlay = useCallback(
    ({ item: { id, songId, playedAt }, index }: { item: Play; index: number }) => (
      <SongRow
        songId={songId}
        rowKey={id}
        index={index}
        note={formatPlayedAt(playedAt, nowMs)}
        onPlay={playFrom}
      />
    ),
    [nowMs, playFrom],
  );
  return (
    <List
      {...frame}
      data={plays}
      extraData={renderPlay}
      keyExtractor={keyOf}
      renderItem={renderPlay}
    />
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
