import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROFILE_LIMITS } from '../../music/profile';
import type { OutputDevice } from '../../storage/records';
import { useApp } from '../app-context';
import { Button, ButtonRow } from '../components/Button';
import { Text } from '../components/Text';
import { space } from '../theme';
import { TestKeys } from './TestKeys';
import { useInstrument } from './use-instrument';

interface Props {
  device: OutputDevice;
  connected: boolean;
  onMoved(): void;
  onDigital(): void;
}

/** Firm enough for any mechanism, and no shock to the room. */
const TEST_VELOCITY = 64;

const CHECKS = [
  'Switch the player system on, and turn off any quiet or headphone mode.',
  "In the piano's own menu, set the MIDI input to the socket in use: USB or MIDI.",
  'With round MIDI plugs, try swapping the two. A Bluetooth adapter needs both plugged in.',
  'A piano listens on one channel. Set it to the one shown here, or try each in turn.',
];

/** A channel that is only being tried goes back to what it was, unless it is kept. */
function useChannelTrial(device: OutputDevice) {
  const { change } = useInstrument(device.id);
  const beforeRef = useRef<number>(undefined);
  const giveUp = useEffectEvent(() => {
    if (beforeRef.current !== undefined) change({ channel: beforeRef.current });
  });
  useEffect(() => () => giveUp(), []);
  return {
    attempt(channel: number) {
      beforeRef.current ??= device.profile.channel;
      change({ channel });
    },
    keep() {
      beforeRef.current = undefined;
    },
  };
}

export function KeysStep({ device, connected, onMoved, onDigital }: Props) {
  const { outputs } = useApp();
  const [stage, setStage] = useState<'untried' | 'asking' | 'helping'>('untried');
  const trial = useChannelTrial(device);
  const { channel, loudest } = device.profile;
  const nextChannel = (channel % PROFILE_LIMITS.channel.max) + 1;

  function play() {
    outputs.playTestNotes(Math.min(TEST_VELOCITY, loudest));
    if (stage === 'untried') setStage('asking');
  }
  function playOnNextChannel() {
    trial.attempt(nextChannel);
    play();
  }
  const keeping = (then: () => void) => () => {
    trial.keep();
    then();
  };

  if (stage === 'helping') {
    return (
      <>
        <Text variant="heading" level={2} aria-live="polite">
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
          onPress={play}
        />
        <Button
          icon={Play}
          label={`Try Channel ${nextChannel}`}
          disabled={!connected}
          onPress={playOnNextChannel}
        />
        <Button kind="primary" label="The Keys Moved" onPress={keeping(onMoved)} />
        <Button kind="quiet" label="It's a Digital Piano" onPress={keeping(onDigital)} />
      </>
    );
  }

  const asking = stage === 'asking';
  return (
    <>
      <Text variant="heading" level={2} aria-live="polite">
        {asking ? 'Did the keys move?' : 'First, try the keys'}
      </Text>
      <TestKeys />
      <Text color="textSoft">
        Watch the middle of the keyboard as the piano plays these five notes.
      </Text>
      <Button
        kind={asking ? 'secondary' : 'primary'}
        icon={Play}
        label={asking ? 'Play Again' : 'Play Test Notes'}
        disabled={!connected}
        onPress={play}
      />
      {asking && (
        <ButtonRow>
          <Button label="No" onPress={() => setStage('helping')} />
          <Button kind="primary" label="Yes" onPress={onMoved} />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'baseline', gap: space.m },
  words: { flex: 1 },
});
