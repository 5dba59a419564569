import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, View } from 'react-native';
import type { Destination, WirelessTransport } from '../../instruments/midi-port';
import type { Transport } from '../../storage/records';
import { useApp } from '../app-context';
import { Button } from '../components/controls/Button';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { space } from '../theme';
import { InstrumentRow } from './InstrumentRow';
import { useOutputs } from './use-outputs';

const GROUPS: readonly { transport: Transport; title: string; whenEmpty: string }[] = [
  {
    transport: 'bluetooth',
    title: 'Bluetooth',
    whenEmpty: 'Turn on the piano or its adapter, then scan.',
  },
  { transport: 'usb', title: 'USB', whenEmpty: 'Plug in a piano and it appears here.' },
  { transport: 'network', title: 'Network', whenEmpty: 'For a piano on the same Wi-Fi network.' },
  { transport: 'midi', title: 'MIDI', whenEmpty: 'Plug in a piano and it appears here.' },
];

const SEARCHES = {
  bluetooth: { icon: BluetoothSearching, start: 'Scan Bluetooth', running: 'Scanning…' },
  network: { icon: Wifi, start: 'Search Network', running: 'Searching…' },
};

/** The instruments that are present or remembered, by how they are attached. */
export function Instruments() {
  const { searchable } = useApp().outputs;
  const present = useOutputs((now) => now.destinations);
  const remembered = useOutputs((now) => now.remembered);
  const byId = new Map<string, Destination>(
    [...remembered, ...present].map((one) => [one.id, one]),
  );
  // The rows are sorted by name, so that none moves from under a finger when it is connected.
  const all = [...byId.values()].sort(
    (a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id),
  );
  const tellsTransports = searchable.length > 0;

  const groups = GROUPS.filter(
    ({ transport }) =>
      tellsTransports === (transport !== 'midi') || all.some((one) => one.transport === transport),
  );

  return groups.map(({ transport, title, whenEmpty }, index) => {
    const instruments = all.filter((instrument) => instrument.transport === transport);
    const wireless = searchable.find((one) => one === transport);
    return (
      <View key={transport}>
        <SectionHeading title={title} first={index === 0} />
        {instruments.map((instrument) => (
          <InstrumentRow key={instrument.id} instrument={instrument} />
        ))}
        {instruments.length === 0 && (
          <Text variant="detail" color="textSoft" style={styles.item}>
            {whenEmpty}
          </Text>
        )}
        {wireless && <SearchButton transport={wireless} />}
      </View>
    );
  });
}

function SearchButton({ transport }: { transport: WirelessTransport }) {
  const { outputs } = useApp();
  const searching = useOutputs((now) => now.searching.includes(transport));
  const { icon, start, running } = SEARCHES[transport];
  return (
    <Button
      icon={icon}
      label={searching ? running : start}
      aria-busy={searching}
      onPress={() => outputs.search(transport)}
      style={styles.item}
    />
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: space.margin, marginTop: space.s },
});
