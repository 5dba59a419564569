import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Button, ButtonRow } from '../components/Button';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { space } from '../theme';

export function BackupSettings() {
  const { files } = useApp();
  const exporting = useStore(files.state, (state) => state.exporting);
  return (
    <>
      <SectionHeading title="Back Up and Restore" />
      <View style={styles.backup}>
        <Text variant="detail" color="textSoft">
          Your library lives only on this device. A backup is one zip of My MIDI, playlists,
          favorites and piano settings. Restoring it adds to what is here.
        </Text>
        <ButtonRow>
          <Button
            label={exporting ? 'Backing Up…' : 'Back Up'}
            disabled={exporting}
            onPress={files.exportBackup}
          />
          <Button label="Restore" onPress={files.pickAndImport} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backup: { gap: space.l, paddingHorizontal: space.margin, paddingVertical: space.m },
});
