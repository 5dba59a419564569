import { memo, use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { QueueState } from '../../../application/app';
import { formatNumber } from '../../../runtime/counting';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { useKeepToastsAbove } from '../../components/layout/toast-clearance';
import { useDeferred } from '../../components/layout/use-deferred';
import { SelectButton } from '../../components/selection/SelectButton';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { SelectionScope } from '../../components/selection/SelectionScope';
import { ReorderableSongList } from '../../components/songs/ReorderableSongList';
import { Text } from '../../components/Text';
import { useLargeText } from '../../layout';
import { size, space, themedStyles } from '../../theme';
import { ScrollContext } from '../scroll';
import { foldAt, isNewQueue, refold, unfolded } from './queue-fold';
import { QueueSummary } from './QueueSummary';

function useFold(currentIndex: number, currentKey: number | undefined) {
  const atTop = useStore(use(ScrollContext), ({ offset }) => offset <= 0);
  const [kept, setFold] = useState(() => foldAt(currentIndex, currentKey));
  const fold = refold(kept, currentIndex, currentKey, atTop);
  if (fold !== kept) setFold(fold);
  return { folded: fold.hidden, unfold: () => setFold(unfolded(fold)) };
}

/** Returns a number that changes whenever the list should go back to its top. */
function useReturnCount(): number {
  const { queue } = useApp();
  const scroll = use(ScrollContext);
  useEffect(
    () =>
      queue.state.subscribe(
        (now, before) => isNewQueue(now, before) && scroll.getState().returnToTop(),
      ),
    [queue, scroll],
  );
  return useDeferred(useStore(scroll, ({ returnCount }) => returnCount));
}

interface Props {
  viewHeight: number;
  children: ReactNode;
}

/** The queue, which scrolls as one with the player above it. A piece starts before it is redrawn. */
export function Queue({ footer, ...props }: Props & { footer: ReactNode }) {
  const keepToastsAbove = useKeepToastsAbove();
  const { entries, currentIndex } = useDeferred(useStore(useApp().queue.state));
  const topKey = useReturnCount();
  return (
    <SelectionScope>
      <QueueList {...props} entries={entries} currentIndex={currentIndex} topKey={topKey} />
      <View onLayout={keepToastsAbove}>
        <SelectionBar />
        {footer}
      </View>
    </SelectionScope>
  );
}

const QueueList = memo(function QueueList(
  props: Props & Pick<QueueState, 'entries' | 'currentIndex'> & { topKey: number },
) {
  const { entries, currentIndex, topKey, viewHeight, children } = props;
  const { queue } = useApp();
  const styles = useStyles();
  const largeText = useLargeText();
  const scroll = use(ScrollContext);
  const { folded, unfold } = useFold(currentIndex, entries[currentIndex]?.key);
  const empty = entries.length === 0;

  const header = (
    <View>
      {children}
      <View style={styles.heading}>
        <View style={[styles.words, largeText && styles.ownLine]}>
          <Text variant="heading" level={2}>
            Queue
          </Text>
          <Text variant="detail" color="textSoft">
            {empty
              ? 'Empty'
              : `${formatNumber(currentIndex + 1)} of ${formatNumber(entries.length)}`}
          </Text>
        </View>
        {folded > 0 && (
          <Button kind="quiet" label="Earlier" aria-label="Show Earlier Pieces" onPress={unfold} />
        )}
        <SelectButton compact={folded > 0} />
        {!empty && (
          <Button
            kind="quiet"
            label="Clear"
            aria-label="Clear Queue"
            onPress={() => queue.clear()}
          />
        )}
      </View>
      {!empty && <QueueSummary entries={entries} currentIndex={currentIndex} />}
    </View>
  );
  // Without the estimate, opening the player would draw a screenful of rows that are out of sight.
  const top = { header, topKey, estimatedHeaderSize: viewHeight - size.row };

  return (
    <ReorderableSongList
      {...top}
      empty={
        <Text variant="detail" color="textSoft" style={styles.hint}>
          What you play or add lines up here.
        </Text>
      }
      entries={useMemo(() => entries.slice(folded), [entries, folded])}
      currentIndex={currentIndex - folded}
      placeOf={useCallback(
        (key) => queue.state.getState().entries.findIndex((entry) => entry.key === key),
        [queue],
      )}
      onPlay={queue.playAt}
      onMove={queue.move}
      removeLabel="Remove from Queue"
      onRemove={queue.remove}
      onMoveNext={queue.moveNext}
      onScroll={({ nativeEvent }) => scroll.setState({ offset: nativeEvent.contentOffset.y })}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  heading: {
    minHeight: size.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.margin,
    paddingRight: space.s,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
  },
  hint: { paddingHorizontal: space.margin },
  ownLine: { minWidth: '100%' },
}));
