import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { Platform, View } from 'react-native';
import { size } from '../theme';
import { useNextTask } from './use-next-task';

/** What a screen puts around the rows of a list. */
export interface ListFrame {
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown below the header when there are no rows. */
  empty?: ReactElement;
  onScroll?: LegendListProps<unknown>['onScroll'];
}

type Props<T> = LegendListProps<T> & ListFrame & { data: readonly T[]; ref?: Ref<LegendListRef> };

// In a browser the list hands its styles, and props that it does not know, straight to the DOM.
const FILL = {
  flex: 1,
  minHeight: 0,
  // Keeps the row that the keyboard moves to from under a sticky heading.
  ...Platform.select({ web: { scrollPaddingBlock: size.row } }),
};
const CONTENT = { paddingBottom: size.toastRoom };
const ON_SCREEN_KEYBOARD = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

const MANY_NEW_ROWS = 1000;
const SCREENFUL = 40;

/** Drawing a screenful of rows and placing thousands more are each about a task's worth of work. */
function useFirstRowsFirst<T>(data: readonly T[]): readonly T[] {
  const placed = useNextTask(data.length, 0);
  const limit = data.length - placed > MANY_NEW_ROWS ? placed + SCREENFUL : undefined;
  return useMemo(() => (limit ? data.slice(0, limit) : data), [data, limit]);
}

/**
 * A browser gives the rows of a hidden screen no height, so a list that changed there would draw row
 * after row to fill itself. It takes up its changes when it is shown again.
 */
const StillWhileHidden = memo(
  ({ children }: { hidden: boolean; children: ReactElement }) => children,
  (_, next) => next.hidden,
);

/** A list of any length. Its rows are recycled, so they must keep no state of their own. */
export function List<T>({ data, header, empty, ...props }: Props<T>) {
  const focused = useIsFocused();
  return (
    <StillWhileHidden hidden={Platform.OS === 'web' && !focused}>
      <LegendList
        recycleItems
        data={useFirstRowsFirst(data)}
        drawDistance={2 * size.row}
        estimatedItemSize={size.row}
        {...ON_SCREEN_KEYBOARD}
        style={FILL}
        contentContainerStyle={CONTENT}
        ListHeaderComponent={header}
        ListEmptyComponent={empty && <View>{empty}</View>}
        {...props}
      />
    </StillWhileHidden>
  );
}
