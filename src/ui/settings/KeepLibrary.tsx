import dayjs from 'dayjs';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { StorageRisk } from '../../application/ports';
import { useApp, useLibrary, useSetting } from '../app-context';
import { Button, ButtonRow } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { useDialogs } from '../components/sheets/DialogHost';
import { Text } from '../components/Text';
import { formatDate } from '../format';
import { useOutputs } from '../output/use-outputs';
import { radius, space, themedStyles } from '../theme';
import { InstallSheet } from './InstallSheet';

const REMIND_AFTER_DAYS = 30;
/** A phone app's storage is never cleared. */
const NO_RISK = createStore<StorageRisk>(() => ({ mayBeCleared: false, isInstalled: true }));

const useStorageRisk = () => useStore(useApp().storageRisk ?? NO_RISK);

/** There is a warning only if the browser may clear something that the listener made. */
export function useStorageWarning(): string | undefined {
  const { mayBeCleared, isInstalled } = useStorageRisk();
  const order = useSetting('myMidiOrder');
  const hasInstrument = useOutputs(({ remembered }) => remembered.length > 0);
  const hasOwnMusic = useLibrary(
    (library) =>
      mayBeCleared &&
      (library.playlists.all().length > 0 ||
        library.favorites.songIds().length > 0 ||
        library.myMidiWithin(order, '').length > 0),
  );
  if (!mayBeCleared || !(hasOwnMusic || hasInstrument)) return undefined;
  const remedy = isInstalled ? 'Keep a backup.' : 'Install the app, or keep a backup.';
  return `This browser may erase your songs, playlists and piano settings. Safari does after a week unused. ${remedy}`;
}

export function LastBackup() {
  const madeAt = useSetting('lastBackupAt');
  return (
    <Text variant="detail" role="status">
      {madeAt ? `Last backup: ${formatDate(madeAt)}` : 'No backup has been made here yet.'}
    </Text>
  );
}

export function BackUpButton() {
  const { files } = useApp();
  const exporting = useStore(files.state, (state) => state.exporting);
  return (
    <Button
      label={exporting ? 'Backing Up…' : 'Back Up'}
      disabled={exporting}
      onPress={files.exportBackup}
    />
  );
}

export function InstallButton() {
  const { isInstalled, install } = useStorageRisk();
  const dialogs = useDialogs();
  if (isInstalled) return null;
  return <Button label="Install App" onPress={install ?? (() => dialogs.open(<InstallSheet />))} />;
}

/** The Library's offer. Once dismissed, it stays away for a month, and Settings still has it. */
export function KeepLibraryOffer() {
  const { settings } = useApp();
  const styles = useStyles();
  const warning = useStorageWarning();
  const { isInstalled } = useStorageRisk();
  const dismissedAt = useSetting('storageWarningDismissedAt');
  const isDismissed = dismissedAt && dayjs().diff(dismissedAt, 'day') < REMIND_AFTER_DAYS;
  if (!warning || isDismissed) return null;
  return (
    <View role="group" aria-label="Keep Your Library Safe" style={styles.card}>
      <View style={styles.top}>
        <Text variant="label" color="accent" style={styles.title}>
          Keep Your Library Safe
        </Text>
        <IconButton
          icon={X}
          label="Remind me in a month"
          color="textSoft"
          onPress={() => settings.update({ storageWarningDismissedAt: dayjs().toISOString() })}
        />
      </View>
      <Text variant="detail" color="textSoft">
        {warning}
      </Text>
      <LastBackup />
      <ButtonRow>
        {!isInstalled && <InstallButton />}
        <BackUpButton />
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.s,
    marginHorizontal: space.margin,
    marginVertical: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.l,
    borderRadius: radius.artwork,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.m,
    marginBottom: -space.s,
  },
  title: { flex: 1 },
}));
