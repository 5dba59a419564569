import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DEVICE_SOUND_NAMES } from '../../application/output-controls';
import type { GrandState } from '../../sampler/device-sound';
import type { DeviceSoundId } from '../../storage/records';
import { useApp } from '../app-context';
import { Button } from '../components/controls/Button';
import { RadioMark } from '../components/controls/Choice';
import { useDialogs } from '../components/sheets/DialogHost';
import { ProgressBar } from '../components/status/ProgressBar';
import { Row } from '../components/layout/Row';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { formatSize } from '../format';
import { ConfirmDeleteGrand } from './ConfirmDeleteGrand';
import { underRow } from './under-row';
import { useOutputs } from './use-outputs';

export function DeviceSounds() {
  const { outputs, grand } = useApp();
  const pack = useStore(grand.state);
  const inUse = useOutputs((now) => (now.link.status === 'none' ? now.deviceSound : undefined));
  const choice = (sound: DeviceSoundId) =>
    ({
      role: 'radio',
      'aria-checked': inUse === sound,
      title: DEVICE_SOUND_NAMES[sound],
      leading: <RadioMark chosen={inUse === sound} />,
      onPress: () => outputs.selectDeviceSound(sound),
    }) as const;

  return (
    <>
      <SectionHeading title="Device Sound" />
      <Row {...choice('builtin')} detail="A recorded piano, always ready" />
      <Row
        {...choice('grand')}
        detail="A fuller tone that rings longer"
        disabled={pack.state !== 'installed'}
      />
      <GrandPack pack={pack} />
    </>
  );
}

function GrandPack({ pack }: { pack: GrandState }) {
  const { grand } = useApp();
  const dialogs = useDialogs();

  function action() {
    if (pack.state === 'downloading') {
      return { label: 'Cancel Download', onPress: () => grand.cancelDownload() };
    }
    if (pack.state !== 'installed') {
      const label = pack.sizeBytes ? `Download (${formatSize(pack.sizeBytes)})` : 'Download';
      return { label, icon: Download, onPress: () => void grand.download() };
    }
    return {
      label: `Delete (${formatSize(pack.storedBytes)})`,
      onPress: () => dialogs.open(<ConfirmDeleteGrand storedBytes={pack.storedBytes} />),
    };
  }
  // One button through every state, so that it keeps the keyboard's focus.
  const button = action();

  return (
    <>
      {pack.state === 'downloading' && (
        <View style={underRow.block}>
          <ProgressBar label="Concert Grand download" fraction={pack.fraction} />
          <Text variant="detail" color="textSoft">
            {progressText(pack)}
          </Text>
        </View>
      )}
      {pack.state === 'failed' && (
        <Text role="alert" variant="detail" color="danger" style={underRow.block}>
          {pack.message}
        </Text>
      )}
      <View style={underRow.buttons}>
        <Button kind="quiet" {...button} aria-label={`${button.label}, Concert Grand`} />
      </View>
    </>
  );
}

function progressText({ fraction, sizeBytes }: { fraction: number; sizeBytes?: number }): string {
  if (fraction >= 1) return 'Checking and unpacking…';
  const pct = `${Math.floor(fraction * 100)}%`;
  return sizeBytes ? `${pct} of ${formatSize(sizeBytes)}` : pct;
}
