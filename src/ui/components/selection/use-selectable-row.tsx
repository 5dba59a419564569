import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Checkbox } from '../controls/Checkbox';
import type { RowProps } from '../layout/Row';
import type { RowKey } from './selection';
import { useCanSelect, useSelection } from './SelectionScope';

interface SelectableRow {
  /** A row that cannot be selected has none. */
  select?(): void;
  /** To spread over the `Row`'s own props. */
  readonly rowProps?: Partial<RowProps>;
}

/**
 * A long press, a Shift-click or a Ctrl-click selects the row. While the listener is selecting, so
 * does a tap, and a checkbox takes the place of the row's menu button.
 */
export function useSelectableRow(key: RowKey, title: string): SelectableRow {
  const selection = useSelection();
  const checked = useStore(selection.state, (state) => state.checked?.has(key));
  if (!useCanSelect()) return {};

  const toggle = () => selection.toggle(key);
  const extend = () => selection.extendTo(key);
  const whileSelecting = checked !== undefined && {
    onPress: toggle,
    current: checked,
    [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: checked,
    action: (
      <Checkbox
        label={`Select ${title}`}
        checked={checked}
        onPress={toggle}
        onShiftPress={extend}
      />
    ),
  };
  return {
    select: toggle,
    rowProps: {
      onLongPress: toggle,
      onShiftPress: extend,
      onControlPress: toggle,
      ...whileSelecting,
    },
  };
}
