import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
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

// In a browser the list hands its styles straight to the DOM, so they are plain CSS as well.
const FILL = { flex: 1, minHeight: 0 };
const CONTENT = { paddingBottom: size.toastRoom };

/** A list of any length. Its rows are recycled, so they must keep no state of their own. */
export function List<T>({ header, empty, ...props }: Props<T>) {
  return (
    <LegendList
      recycleItems
      estimatedItemSize={size.row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={FILL}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      {...props}
    />
  );
}
