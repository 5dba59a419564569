import ListX from 'lucide-react-native/icons/list-x';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount, formatNumber } from '../../../runtime/counting';
import { useLargeText } from '../../layout';
import { size, space, themedStyles } from '../../theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useKeepToastsAbove } from '../layout/toast-clearance';
import { useDialogs } from '../sheets/DialogHost';
import { Menu } from '../sheets/Menu';
import { useEscape } from '../sheets/use-escape';
import { Mosaic } from '../songs/Artwork';
import { useSongsItems } from '../songs/use-songs-items';
import { Text } from '../Text';
import { selectedKeysOf } from './selection';
import { useSelecting, useSelection } from './SelectionScope';

/** Goes under a list while the listener is selecting. It counts the songs and opens their menu. */
export function SelectionBar() {
  return useSelecting() && <Bar />;
}

function Bar() {
  const styles = useStyles();
  const largeText = useLargeText();
  const dialogs = useDialogs();
  const itemsFor = useSongsItems();
  const onLayout = useKeepToastsAbove();
  const selection = useSelection();
  const state = useStore(selection.state);
  const { rows } = state;
  const keys = useMemo(() => selectedKeysOf(state), [state]);
  const songIds = useMemo(() => rows?.songIdsOf(keys) ?? [], [rows, keys]);
  useEscape(selection.finish);

  function openMenu() {
    const { removal, moveNext, folder } = rows ?? {};
    const onPlayNext = moveNext && (() => moveNext(keys));
    const removeItem = removal && {
      label: removal.label,
      icon: ListX,
      danger: true,
      onPress() {
        selection.finish();
        removal.run(keys);
      },
    };
    dialogs.open(
      <Menu
        title={formatCount(songIds.length, 'song')}
        leading={<Mosaic songIds={songIds} />}
        groups={itemsFor(songIds, { onDone: selection.finish, onPlayNext, folder, removeItem })}
      />,
    );
  }

  return (
    <View role="toolbar" aria-label="Selection" onLayout={onLayout} style={styles.bar}>
      <View style={[styles.count, largeText && styles.ownLine]}>
        <IconButton icon={X} label="Stop Selecting" color="textSoft" onPress={selection.finish} />
        <Text variant="detail" aria-live="polite" style={styles.words}>
          {`${formatNumber(songIds.length)} selected`}
        </Text>
      </View>
      {keys.length === rows?.keys.length ? (
        <Button
          kind="quiet"
          label="Deselect"
          aria-label="Deselect All"
          onPress={selection.selectNone}
        />
      ) : (
        <Button kind="quiet" label="Select All" onPress={selection.selectAll} />
      )}
      <Button
        kind="primary"
        label="Actions"
        disabled={songIds.length === 0}
        onPress={openMenu}
        style={styles.actions}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.s,
    paddingLeft: space.xs,
    paddingRight: space.m,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  count: { flex: 1, minWidth: 112, flexDirection: 'row', alignItems: 'center' },
  ownLine: { minWidth: '100%' },
  words: { flex: 1 },
  actions: { minHeight: size.target, paddingHorizontal: space.l },
}));
