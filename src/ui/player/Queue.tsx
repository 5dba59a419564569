import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { ReorderableSongList } from '../components/ReorderableSongList';
import { Text } from '../components/Text';
import { formatNumber } from '../format';
import { space, themedStyles } from '../theme';
import { ScrollContext } from './use-seen';

/** So few played entries take hardly more room than the button that would show them. */
const TOO_FEW_TO_FOLD = 2;
const FIRST_UNFOLDING = 10;

/**
 * Played entries are folded away, so that the current one is right under the player even when it is
 * thousands down. The fold stays put while the listener is down in the list, or rows would jump.
 */
function useFold(currentIndex: number) {
  const atTop = useStore(use(ScrollContext), ({ offset }) => offset <= 0);
  const [fold, setFold] = useState({ at: currentIndex, unfolded: 0 });
  const behindFold = currentIndex < fold.at - fold.unfolded;
  if (behindFold || (atTop && fold.at !== currentIndex)) setFold({ at: currentIndex, unfolded: 0 });

  const played = fold.at - fold.unfolded;
  const folded = played > TOO_FEW_TO_FOLD ? played : 0;
  // Each press shows more than the last, so a few of them reach the top of any queue.
  const next = Math.min(folded, Math.max(FIRST_UNFOLDING, fold.unfolded * 9));
  return { folded, next, unfold: () => setFold({ ...fold, unfolded: fold.unfolded + next }) };
}

/** The queue, which scrolls as one with the player above it. */
export function Queue({ children }: { children: ReactNode }) {
  const { queue } = useApp();
  const styles = useStyles();
  const scroll = use(ScrollContext);
  const entries = useStore(queue.state, (now) => now.entries);
  const currentIndex = useStore(queue.state, (now) => now.currentIndex);
  const { folded, next, unfold } = useFold(currentIndex);

  const header = (
    <View>
      {children}
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="heading" level={2}>
            Queue
          </Text>
          <Text variant="detail" color="textSoft">
            {`${formatNumber(currentIndex + 1)} of ${formatNumber(entries.length)}`}
          </Text>
        </View>
        <Button kind="quiet" label="Clear" aria-label="Clear Queue" onPress={() => queue.clear()} />
      </View>
      {folded > 0 && (
        <Button
          kind="quiet"
          icon={ChevronUp}
          label={`Show ${formatNumber(next)} Earlier`}
          onPress={unfold}
          style={styles.earlier}
        />
      )}
    </View>
  );

  return (
    <ReorderableSongList
      header={header}
      entries={useMemo(() => entries.slice(folded), [entries, folded])}
      currentIndex={currentIndex - folded}
      onPlay={useCallback((index: number) => queue.playAt(folded + index), [queue, folded])}
      onMove={useCallback(
        (from: number, to: number) => queue.move(folded + from, folded + to),
        [queue, folded],
      )}
      removeLabel="Remove from Queue"
      onRemove={useCallback((index: number) => queue.removeAt(folded + index), [queue, folded])}
      onScroll={({ nativeEvent }) => scroll.setState({ offset: nativeEvent.contentOffset.y })}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.l,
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
  earlier: { borderRadius: 0 },
}));
