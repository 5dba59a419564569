import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Choice } from '../components/controls/Choice';
import { SwitchRow } from '../components/controls/SwitchRow';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { ExpressionChoice } from '../player/adjust/ExpressionChoice';
import { PianoVolume } from '../player/controls/PianoVolume';
import type { ScreenProps } from '../routes';
import { space } from '../theme';
import { AnalyticsSwitch } from './AnalyticsSwitch';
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
        <ExpressionChoice
          label="Default Expression"
          hint="How much of a pianist’s dynamics, timing and pedal the app adds to pieces that lack them."
          value={settings.defaultExpression}
          onChange={(defaultExpression) => update({ defaultExpression })}
        />
      </View>
      <SwitchRow
        title="Add expression to My MIDI"
        detail="Use it for your own files too. Recorded performances are never changed."
        value={settings.performImports}
        onChange={(performImports) => update({ performImports })}
      />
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
      <AnalyticsSwitch />
      <Row
        opens
        title="Privacy"
        detail="What stays on this device, and what is sent"
        onPress={() => navigation.navigate('Privacy')}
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
