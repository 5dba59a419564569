import { View } from 'react-native';
import type { Link } from '../../application/app';
import type { Destination } from '../../instruments/midi-port';
import { useApp } from '../app-context';
import { Button } from '../components/controls/Button';
import { RadioMark } from '../components/controls/Choice';
import { Confirm } from '../components/sheets/Confirm';
import { useDialogs } from '../components/sheets/DialogHost';
import { Row } from '../components/layout/Row';
import { Text } from '../components/Text';
import { useStack } from '../routes';
import type { ColorName } from '../theme';
import { underRow } from './under-row';
import { useInstrument } from './use-instrument';
import { useOutputs } from './use-outputs';

const LINKS: Record<Exclude<Link['status'], 'none'>, { words: string; color: ColorName }> = {
  connecting: { words: 'Connecting…', color: 'accent' },
  connected: { words: 'Connected', color: 'connected' },
  reconnecting: { words: 'Waiting for it to come back', color: 'accent' },
  lost: { words: 'Not connected. Tap to try again', color: 'danger' },
};

function unlinked(remembered: boolean, present: boolean): { words: string; color: ColorName } {
  const known = present ? 'Remembered' : 'Remembered, but not found just now';
  return { words: remembered ? known : 'Tap to connect', color: 'textSoft' };
}

export function InstrumentRow({
  instrument: { id, name, transport },
}: {
  instrument: Destination;
}) {
  const { outputs } = useApp();
  const stack = useStack();
  const dialogs = useDialogs();
  const { device, status } = useInstrument(id);
  const present = useOutputs((now) => now.destinations.some((one) => one.id === id));
  const chosen = status !== 'none';
  const { words, color } = chosen ? LINKS[status] : unlinked(!!device, present);

  async function connect() {
    const outcome = await outputs.connect({ id, name, transport });
    // A slow connection must not pull the listener back from wherever they have gone since.
    if (outcome === 'new' && stack.isFocused())
      stack.navigate('Setup', { deviceId: id, on: 'connect' });
  }
  const askToForget = () =>
    dialogs.open(
      <Confirm
        title={`Forget ${name}?`}
        text="It will no longer connect by itself, and its Piano Volume and settings will be lost."
        confirmLabel="Forget"
        onConfirm={() => outputs.forget(id)}
      />,
    );

  return (
    <>
      <Row
        role="radio"
        aria-checked={chosen}
        title={name}
        leading={<RadioMark chosen={chosen} />}
        detail={
          <Text variant="detail" color={color}>
            {words}
          </Text>
        }
        onPress={() => void connect()}
      />
      {device && (
        <View style={underRow.buttons}>
          <Button
            kind="quiet"
            label="Piano Settings"
            aria-label={`Piano Settings for ${name}`}
            onPress={() => stack.navigate('Instrument', { deviceId: id })}
          />
          <Button kind="quiet" label="Forget" aria-label={`Forget ${name}`} onPress={askToForget} />
        </View>
      )}
    </>
  );
}
