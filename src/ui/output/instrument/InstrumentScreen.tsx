import ListChecks from 'lucide-react-native/icons/list-checks';
import Piano from 'lucide-react-native/icons/piano';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { chosenMakeOf } from '../../../instruments/setup-rules';
import { hasMechanism, PROFILE_LIMITS } from '../../../music/profile';
import { STARTING_POINTS } from '../../../music/starting-points';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Stepper } from '../../components/controls/Stepper';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import { useDialogs } from '../../components/sheets/DialogHost';
import { PianoVolume } from '../../player/controls/PianoVolume';
import type { ScreenProps } from '../../routes';
import { space } from '../../theme';
import { useInstrument } from '../use-instrument';
import { BandSettings } from './BandSettings';
import { ForgottenScreen } from './ForgottenScreen';
import { NotConnectedBanner } from './NotConnectedBanner';
import { NUMBER_SETTINGS } from './profile-wording';
import { StartingPointSheet } from './StartingPointSheet';

export function InstrumentScreen({ route, navigation }: ScreenProps<'Instrument'>) {
  // A typed address may name no instrument at all.
  const deviceId = route.params?.deviceId;
  const { outputs } = useApp();
  const dialogs = useDialogs();
  const { device, status, change } = useInstrument(deviceId);
  if (!device) return <ForgottenScreen />;
  const { profile } = device;
  // General MIDI gets a file's channels, keys and pedals as they are written.
  const isPiano = profile.kind !== 'general-midi';

  const setting = (name: keyof typeof NUMBER_SETTINGS, limit = (value: number) => value) => (
    <View style={styles.setting}>
      <Stepper
        {...NUMBER_SETTINGS[name]}
        {...PROFILE_LIMITS[name]}
        value={profile[name]}
        onChange={(value) => change({ [name]: limit(value) })}
      />
    </View>
  );
  const trial = (label: string, velocity: number) => (
    <Button
      kind="quiet"
      icon={Play}
      label={label}
      disabled={status !== 'connected'}
      onPress={() => outputs.playTestNotes(velocity)}
      style={styles.trial}
    />
  );

  return (
    <Screen back scroll title={device.name}>
      <NotConnectedBanner deviceId={deviceId} />
      <Row
        opens
        title="Starting point"
        detail={
          chosenMakeOf(device)
            ? STARTING_POINTS[profile.kind].label
            : 'Choose the make of your piano'
        }
        leading={<Tile icon={Piano} />}
        onPress={() => dialogs.open(<StartingPointSheet deviceId={deviceId} />)}
      />
      <Row
        opens
        title="Guided set-up"
        detail="Check the keys and find the softest note"
        leading={<Tile icon={ListChecks} />}
        onPress={() => navigation.navigate('Setup', { deviceId })}
      />

      <SectionHeading title="Touch" />
      <View style={styles.setting}>
        <PianoVolume
          label="Piano Volume"
          hint="How hard the keys are struck, within the two limits below."
          pct={device.pianoVolumePct}
          onChange={(pct) => outputs.setPianoVolume(deviceId, pct)}
        />
      </View>
      {setting('softest', (velocity) => Math.min(velocity, profile.loudest))}
      {trial('Play Softest', profile.softest)}
      {setting('loudest', (velocity) => Math.max(velocity, profile.softest))}
      {trial('Play Loudest', profile.loudest)}

      {hasMechanism(profile.kind) && (
        <>
          <SectionHeading title="Mechanism" />
          {setting('repeatGapMs')}
          {setting('keysAtOnce')}
          {setting('longestHoldMs')}
        </>
      )}

      {isPiano && (
        <>
          <SectionHeading title="Keys and Pedals" />
          {setting('lowestKey')}
          {setting('highestKey')}
          <SwitchRow
            title="Half-pedal"
            detail="Turn it off if the pedal thumps or blurs the music. It is then either up or down."
            value={profile.pedal === 'half'}
            onChange={(half) => change({ pedal: half ? 'half' : 'on-off' })}
          />
        </>
      )}

      {isPiano && <BandSettings device={device} />}

      <SectionHeading title="Connection" />
      {isPiano && setting('channel')}
      <SwitchRow
        title="Half-second delay"
        detail="Turn it on if the piano plays behind the roll on the screen. The roll then waits 500 ms."
        value={profile.delayMs > 0}
        onChange={(late) => change({ delayMs: late ? PROFILE_LIMITS.delayMs.max : 0 })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  setting: { paddingHorizontal: space.margin, paddingVertical: space.m },
  trial: { alignSelf: 'flex-start', marginHorizontal: space.margin, marginTop: -space.s },
});
