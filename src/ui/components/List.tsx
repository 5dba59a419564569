import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import { size } from '../theme';

/** What a screen puts around the rows of a list. */
export interface ListFrame {
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown below the header when there are no rows. */
  empty?: ReactElement;
  onScroll?: LegendListProps<unknown>['onScroll'];
}

type Props<T> = LegendListProps<T> & ListFrame & { ref?: Ref<LegendListRef> };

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

/** A list of any length. Its rows are recycled, so they must keep no state of their own. */
export function List<T>({ header, empty, ...props }: Props<T>) {
  return (
    <LegendList
      recycleItems
      drawDistance={2 * size.row}
      estimatedItemSize={size.row}
      {...ON_SCREEN_KEYBOARD}
      style={FILL}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      {...props}
    />
  );
}
