import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROFILE_LIMITS } from '../../../music/profile';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { SURE_VELOCITY, type StepProps } from './setup-step';

interface Props extends StepProps {
  onMoved(channel: number): void;
  onDigital(): void;
}

const CHECKS = [
  'Switch the player system on, and turn off any quiet or headphone mode.',
  "In the piano's own menu, set the MIDI input to the socket in use: USB or MIDI.",
  'With round MIDI plugs, try swapping the two. A Bluetooth adapter needs both plugged in.',
  'A piano listens on one channel. Set it to the one shown here, or try each in turn.',
];

/** This step is shown when the keys did not move. */
export function HelpStep({ device, connected, onPlay, onMoved, onDigital }: Props) {
  // A channel is only tried here. It is stored once the keys have moved on it.
  const [channel, setChannel] = useState(device.profile.channel);
  const nextChannel = (channel % PROFILE_LIMITS.channel.max) + 1;

  function playOn(tried: number) {
    setChannel(tried);
    onPlay(SURE_VELOCITY, tried);
  }

  return (
    <>
      <Text variant="heading" level={2}>
        Things to try
      </Text>
      {CHECKS.map((check, index) => (
        <View key={check} style={styles.check}>
          <Text variant="label" color="accent">
            {index + 1}
          </Text>
          <Text variant="detail" style={styles.words}>
            {check}
          </Text>
        </View>
      ))}
      <Button
        icon={Play}
        label={`Play Again on Channel ${channel}`}
        disabled={!connected}
        onPress={() => playOn(channel)}
      />
      <Button
        icon={Play}
        label={`Try Channel ${nextChannel}`}
        disabled={!connected}
        onPress={() => playOn(nextChannel)}
      />
      <Button kind="primary" label="The Keys Moved" onPress={() => onMoved(channel)} />
      <Button kind="quiet" label="It's a Digital Piano" onPress={onDigital} />
    </>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'baseline', gap: space.m },
  words: { flex: 1 },
});
