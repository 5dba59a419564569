import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../src/ui/components/IconButton';
import { Text } from '../../src/ui/components/Text';
import { DarkPalette, palettes, size, space } from '../../src/ui/theme';
import { Monitor } from './Monitor';
import { Keys, Pedals } from './MovingParts';
import type { VirtualPiano } from './virtual-piano';

/** From this width on, the monitor fits beside the keys and starts open. */
const WIDE = 720;

/** Docks the virtual piano under the app, which gets the rest of the window. */
export function WithPianoPanel({ piano, children }: { piano: VirtualPiano; children: ReactNode }) {
  return (
    <View style={styles.fill}>
      <View style={styles.app}>{children}</View>
      <DarkPalette>
        <Panel piano={piano} />
      </DarkPalette>
    </View>
  );
}

function Panel({ piano }: { piano: VirtualPiano }) {
  const wide = useWindowDimensions().width >= WIDE;
  const powered = useStore(piano.state, (now) => now.powered);
  const [open, setOpen] = useState(true);
  const [monitorWanted, setMonitorWanted] = useState<boolean>();
  const monitoring = open && (monitorWanted ?? wide);

  return (
    <View
      role="complementary"
      aria-label="Virtual piano"
      style={[styles.panel, wide && styles.wide]}
    >
      <View style={wide && styles.pianoBeside}>
        <View style={styles.bar}>
          <Pedals piano={piano} />
          <Text
            variant="tab"
            color={powered ? 'text' : 'danger'}
            numberOfLines={1}
            style={styles.name}
          >
            {powered ? 'Virtual piano' : 'Switched off'}
          </Text>
          <IconButton
            role="switch"
            label="Power"
            aria-checked={powered}
            icon={powered ? Power : PowerOff}
            iconSize={size.smallIcon}
            color={powered ? 'connected' : 'danger'}
            onPress={() => piano.setPower(!powered)}
          />
          <IconButton
            label={monitoring ? 'Hide MIDI monitor' : 'Show MIDI monitor'}
            icon={ScrollText}
            iconSize={size.smallIcon}
            color={monitoring ? 'accent' : 'textSoft'}
            onPress={() => {
              setMonitorWanted(!monitoring);
              setOpen(true);
            }}
          />
          <IconButton
            label={open ? 'Collapse panel' : 'Expand panel'}
            icon={open ? ChevronDown : ChevronUp}
            iconSize={size.smallIcon}
            color="textSoft"
            onPress={() => setOpen(!open)}
          />
        </View>
        {open && (
          <View style={[wide && styles.keysInset, !powered && styles.off]}>
            <Keys piano={piano} />
          </View>
        )}
      </View>
      {monitoring && (
        <View style={wide ? styles.monitorBeside : styles.monitorBelow}>
          <Monitor piano={piano} />
          <IconButton
            label="Erase MIDI monitor"
            icon={Eraser}
            iconSize={size.smallIcon}
            color="textSoft"
            onPress={() => piano.clearMonitor()}
            style={styles.erase}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  app: { flex: 1, overflow: 'hidden' },
  panel: {
    borderTopWidth: 2,
    borderColor: palettes.dark.outline,
    backgroundColor: palettes.dark.surface,
  },
  wide: { flexDirection: 'row', justifyContent: 'center' },
  pianoBeside: { flex: 1, maxWidth: 640 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.m },
  name: { flex: 1, marginLeft: space.m },
  keysInset: { marginHorizontal: space.m, marginBottom: space.s },
  off: { opacity: 0.35 },
  monitorBeside: { width: 380, margin: space.s },
  monitorBelow: { height: 116 },
  erase: { position: 'absolute', top: 0, right: space.m },
});
