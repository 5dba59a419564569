import { StyleSheet, View } from 'react-native';
import { useApp } from '../app-context';
import { Button, ButtonRow } from '../components/controls/Button';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { space } from '../theme';
import { BackUpButton, InstallButton, LastBackup, useStorageWarning } from './KeepLibrary';

export function BackupSettings() {
  const { files } = useApp();
  const warning = useStorageWarning();
  return (
    <>
      <SectionHeading title="Back Up and Restore" />
      <View style={styles.backup}>
        <Text variant="detail" color="textSoft">
          Your library lives only on this device. A backup is one zip of My MIDI, playlists,
          favorites and piano settings. Restoring it adds to what is here.
        </Text>
        <LastBackup />
        <ButtonRow>
          <BackUpButton />
          <Button label="Restore" onPress={files.pickAndImport} />
        </ButtonRow>
        {warning !== undefined && (
          <>
            <Text variant="detail" color="textSoft">
              {warning}
            </Text>
            <InstallButton />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backup: { gap: space.l, paddingHorizontal: space.margin, paddingVertical: space.m },
});
