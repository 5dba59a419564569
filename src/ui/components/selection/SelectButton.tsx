import ListChecks from 'lucide-react-native/icons/list-checks';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useLargeText } from '../../layout';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useSelecting, useSelection } from './SelectionScope';

/**
 * The visible way into selecting and out again. It shows nothing where no list has rows.
 * A `compact` one is an icon.
 */
export function SelectButton({ compact }: { compact?: boolean }) {
  const selection = useSelection();
  const hasRows = useStore(selection.state, ({ rows }) => rows !== undefined);
  const selecting = useSelecting();
  const largeText = useLargeText();
  if (!hasRows) return null;

  function start() {
    // A search's keyboard would cover the bar.
    Keyboard.dismiss();
    selection.selectNone();
  }
  const action = selecting
    ? { label: 'Done', onPress: selection.finish }
    : { label: 'Select', onPress: start };
  return compact || largeText ? (
    <IconButton icon={ListChecks} color="accent" filled={selecting} {...action} />
  ) : (
    <Button kind="quiet" {...action} />
  );
}
