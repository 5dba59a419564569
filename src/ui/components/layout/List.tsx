import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import {
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, View } from 'react-native';
import { size } from '../../theme';
import { ToastRoom } from './ToastRoom';
import { useEndKey } from './use-end-key';
import { useRowsInReach } from './use-rows-in-reach';

/** What a screen puts around the rows of a list. */
export interface ListFrame {
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown below the header when there are no rows. */
  empty?: ReactElement;
  onScroll?: LegendListProps<unknown>['onScroll'];
  /** The list goes back to its top each time that this changes. */
  topKey?: number;
}

type Props<T> = LegendListProps<T> &
  ListFrame & {
    data: readonly T[];
    ref?: Ref<LegendListRef>;
    /** Each new object scrolls the row that has this key to the top. */
    jump?: { readonly key: string };
  };

// In a browser the list hands its styles, and props that it does not know, straight to the DOM.
const FILL = {
  flex: 1,
  minHeight: 0,
  // Keeps the row that the keyboard moves to from under a sticky heading.
  ...Platform.select({ web: { scrollPaddingBlock: size.row } }),
};
const ON_SCREEN_KEYBOARD = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

/**
 * A browser gives the rows of a hidden screen no height, so a list that changed there would draw row
 * after row to fill itself. It takes up its changes when it is shown again.
 */
const StillWhileHidden = memo(
  ({ children }: { hidden: boolean; children: ReactElement }) => children,
  (_, next) => next.hidden,
);

/** A list of any length. Its rows are recycled, so they must keep no state of their own. */
export function List<T>({
  data,
  header,
  empty,
  stickyHeaderIndices,
  ref,
  jump,
  topKey,
  ...props
}: Props<T>) {
  const focused = useIsFocused();
  const reach = useRowsInReach(props.estimatedHeaderSize);
  const pinned = props.alwaysRender?.indices ?? [];
  const count = Math.min(data.length, Math.max(reach.count, ...pinned.map((at) => at + 1)));
  const listRef = useRef<LegendListRef>(null);
  const [landing, setLanding] = useState({ jump, index: -1 });
  function goTo(index: number): void {
    reach.extendTo(index);
    setLanding({ jump, index });
  }
  if (jump !== landing.jump) {
    goTo(data.findIndex((item, at) => props.keyExtractor?.(item, at) === jump?.key));
  }
  useEndKey(listRef, () => goTo(data.length - 1));
  useEffect(() => {
    const { index } = landing;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [landing]);
  useImperativeHandle(ref, () => listRef.current!, []);
  // Left to itself, it would show other data from as far down as the last was scrolled.
  useEffect(() => {
    const list = listRef.current;
    if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
  }, [props.dataKey, topKey]);
  return (
    <StillWhileHidden hidden={Platform.OS === 'web' && !focused}>
      <LegendList
        ref={listRef}
        recycleItems
        // The first rows are then part of the screen's own render, which React can pause.
        showImmediately
        data={useMemo(() => data.slice(0, count), [data, count])}
        stickyHeaderIndices={useMemo(
          () => stickyHeaderIndices?.filter((at) => at < count),
          [stickyHeaderIndices, count],
        )}
        drawDistance={2 * size.row}
        estimatedItemSize={size.row}
        {...ON_SCREEN_KEYBOARD}
        style={FILL}
        ListHeaderComponent={header}
        ListEmptyComponent={empty && <View>{empty}</View>}
        ListFooterComponent={
          <View>
            <View style={{ height: (data.length - count) * reach.roomForRow }} />
            <ToastRoom />
          </View>
        }
        {...props}
        onItemSizeChanged={(row) => reach.measureRow(row.size)}
        onMetricsChange={(metrics) => {
          reach.measureHeader(metrics.headerSize);
          props.onMetricsChange?.(metrics);
        }}
        onScroll={(event) => {
          reach.scrollTo(event.nativeEvent.contentOffset.y);
          props.onScroll?.(event);
        }}
      />
    </StillWhileHidden>
  );
}
