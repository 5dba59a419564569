import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListX from 'lucide-react-native/icons/list-x';
import { createContext, memo, use, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { radius, size, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { List, type ListFrame } from '../layout/List';
import { rowsOfEntries, type RowKey, type SongEntry } from '../selection/selection';
import { useSelectableRows } from '../selection/SelectionScope';
import { createRowDrag, type RowDrag } from './row-drag';
import { SongRow, type SongRowProps } from './SongRow';

interface Props<Key extends RowKey = RowKey> extends ListFrame {
  entries: readonly SongEntry<Key>[];
  /** If this is left out, every row of the current song is marked. */
  currentIndex?: number;
  /**
   * Where an entry is at this moment, or -1. `onPlay` and `onMove` get such places, since the list may
   * have changed after a row was drawn or its menu opened.
   */
  placeOf(key: Key): number;
  onPlay(index: number): void;
  onMove(from: number, to: number): void;
  /** The label of the menu item that removes a row, such as "Remove from Queue". */
  removeLabel: string;
  onRemove(keys: readonly Key[]): void;
  /** What Play Next does with these entries, if not queue their songs anew. */
  onMoveNext?(keys: readonly Key[]): void;
}

type Shared = Pick<Props, 'entries' | 'currentIndex' | 'onPlay' | 'onMove'> &
  Pick<SongRowProps, 'extraItems' | 'onPlayNext'> & { drag: RowDrag };

const SharedContext = createContext<Shared | undefined>(undefined);

const keyOf = (entry: SongEntry) => String(entry.key);
const renderEntry = ({ item, index }: { item: SongEntry; index: number }) => (
  <MovableRow songId={item.songId} rowKey={item.key} index={index} />
);

/** Songs that are put in order by a drag handle, or by Move Up and Move Down in their menus. */
export function ReorderableSongList<Key extends RowKey>(props: Props<Key>) {
  const {
    entries,
    currentIndex,
    placeOf,
    onPlay,
    onMove,
    removeLabel,
    onRemove,
    onMoveNext,
    ...frame
  } = props;
  const styles = useStyles();
  const [drag] = useState(createRowDrag);
  const { attach, measure } = drag;
  const shared = useMemo((): Shared => {
    function withPlace(row: number, act: (place: number) => void): void {
      const place = entries[row] ? placeOf(entries[row].key) : -1;
      if (place >= 0) act(place);
    }
    const nudge = (row: number, by: number) => ({
      disabled: !entries[row + by],
      onPress: () => withPlace(row, (from) => onMove(from, from + by)),
    });
    return {
      entries,
      drag,
      currentIndex,
      onPlay: (row) => withPlace(row, onPlay),
      onMove: (row, onto) => withPlace(row, (from) => withPlace(onto, (to) => onMove(from, to))),
      onPlayNext: onMoveNext && ((row) => onMoveNext([entries[row]!.key])),
      extraItems: (_song, row) => [
        { label: 'Move Up', icon: ArrowUp, ...nudge(row, -1) },
        { label: 'Move Down', icon: ArrowDown, ...nudge(row, 1) },
        {
          label: removeLabel,
          icon: ListX,
          danger: true,
          onPress: () => onRemove([entries[row]!.key]),
        },
      ],
    };
  }, [entries, drag, currentIndex, placeOf, onPlay, onMove, removeLabel, onRemove, onMoveNext]);
  useSelectableRows(
    useMemo(
      () => ({
        ...rowsOfEntries(entries),
        removal: { label: removeLabel, run: onRemove },
        moveNext: onMoveNext,
      }),
      [entries, removeLabel, onRemove, onMoveNext],
    ),
  );

  return (
    <SharedContext value={shared}>
      <View style={styles.frame}>
        <List
          {...frame}
          ref={attach}
          onMetricsChange={measure}
          data={entries}
          keyExtractor={keyOf}
          renderItem={renderEntry}
          alwaysRender={useLiftedIndices(drag)}
        />
        <LiftedRow />
      </View>
    </SharedContext>
  );
}

/** The handle under the finger must not be recycled when its row scrolls out of view. */
function useLiftedIndices(drag: RowDrag) {
  const from = useStore(drag.state, ({ move }) => move?.from);
  return useMemo(() => (from === undefined ? undefined : { indices: [from] }), [from]);
}

const MovableRow = memo(function MovableRow({
  songId,
  rowKey,
  index,
}: Pick<SongRowProps, 'songId' | 'rowKey' | 'index'>) {
  const styles = useStyles();
  const { drag, currentIndex, onPlay, onPlayNext, onMove, extraItems } = use(SharedContext)!;
  const lifted = useStore(drag.state, ({ move }) => move?.from === index);
  const landing = useStore(drag.state, ({ move }) => {
    if (move?.to !== index || move.from === index) return undefined;
    return move.from > index ? 'above' : 'below';
  });
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .activeCursor('grabbing')
        .onBegin((event) => drag.lift(index, event.absoluteY))
        .onUpdate((event) => drag.moveTo(event.absoluteY))
        .onFinalize((event, completed) => {
          drag.moveTo(event.absoluteY);
          const move = drag.drop();
          if (move && completed) onMove(move.from, move.to);
        }),
    [drag, index, onMove],
  );

  return (
    <View style={lifted && styles.vacated}>
      <SongRow
        songId={songId}
        rowKey={rowKey}
        index={index}
        current={currentIndex === undefined ? undefined : currentIndex === index}
        onPlay={onPlay}
        onPlayNext={onPlayNext}
        extraItems={extraItems}
        style={styles.besideHandle}
      />
      <GestureDetector gesture={pan}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon icon={GripVertical} color="textSoft" />
        </View>
      </GestureDetector>
      {landing && <View style={[styles.landing, styles[landing]]} />}
    </View>
  );
});

function LiftedRow() {
  const styles = useStyles();
  const { entries, drag, onPlay } = use(SharedContext)!;
  const from = useStore(drag.state, ({ move }) => move?.from ?? -1);
  const entry = entries[from];
  if (!entry) return null;
  return (
    <Animated.View
      aria-hidden
      style={[styles.lifted, { transform: [{ translateY: drag.liftedTop }] }]}
    >
      <View style={styles.fullWidth}>
        <SongRow
          songId={entry.songId}
          index={from}
          current={false}
          onPlay={onPlay}
          style={styles.besideHandle}
        />
      </View>
      <View style={styles.handle}>
        <Icon icon={GripVertical} color="accent" />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  besideHandle: { paddingLeft: size.target - space.xs, gap: space.m },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  vacated: { opacity: 0.25 },
  // It stops short of the menu buttons, so that the line where it will land shows beside it.
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: size.button,
    overflow: 'hidden',
    borderRadius: radius.artwork,
    pointerEvents: 'none',
    backgroundColor: colors.selected,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
  fullWidth: { marginRight: -size.button },
  landing: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  above: { top: 0 },
  below: { bottom: 0 },
}));
