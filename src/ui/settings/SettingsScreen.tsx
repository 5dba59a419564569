import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Choice } from '../components/Choice';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { PianoVolume } from '../player/PianoVolume';
import type { ScreenProps } from '../routes';
import { space } from '../theme';
import { BackupSettings } from './BackupSettings';
import { StorageSettings } from './StorageSettings';

const PAUSES = [0, 2, 5, 10, 30].map((seconds) => ({
  value: seconds * 1000,
  label: seconds === 0 ? 'None' : `${seconds} s`,
}));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { state, update } = useApp().settings;
  const settings = useStore(state);
  return (
    <Screen title="Settings" scroll>
      <SectionHeading first title="Piano" />
      <View style={styles.setting}>
        <PianoVolume
          label="Default Piano Volume"
          hint="How hard a new instrument strikes its keys. Each then keeps its own setting."
          pct={settings.defaultPianoVolumePct}
          onChange={(defaultPianoVolumePct) => update({ defaultPianoVolumePct })}
        />
      </View>
      <SwitchRow
        title="Auto-reconnect"
        detail="If your piano drops out, keep trying for 2 minutes."
        value={settings.autoReconnect}
        onChange={(autoReconnect) => update({ autoReconnect })}
      />

      <SectionHeading title="Listening" />
      <View style={styles.setting}>
        <Text variant="label">Pause between pieces</Text>
        <Choice
          chips
          label="Pause between pieces"
          options={PAUSES}
          value={settings.pauseBetweenMs}
          onChange={(pauseBetweenMs) => update({ pauseBetweenMs })}
        />
      </View>
      <SwitchRow
        title="Even out loudness"
        detail="Bring loud and quiet files closer together. Each keeps its own dynamics."
        value={settings.evenOutLoudness}
        onChange={(evenOutLoudness) => update({ evenOutLoudness })}
      />

      <StorageSettings />
      <BackupSettings />

      <SectionHeading title="About" />
      <SwitchRow
        title="Share anonymous analytics"
        detail="Sends a random install id and the name of an event when you play, import or connect. Never a title or a file name."
        value={settings.analytics}
        onChange={(analytics) => update({ analytics })}
      />
      <Row
        opens
        title="Licenses"
        detail="Music, sound, fonts and icons"
        onPress={() => navigation.navigate('Licenses')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.s, paddingHorizontal: space.margin, paddingVertical: space.m },
});
