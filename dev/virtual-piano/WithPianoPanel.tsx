import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../src/ui/components/controls/IconButton';
import { Text } from '../../src/ui/components/Text';
import { DarkPalette, palettes, size, space } from '../../src/ui/theme';
import { Monitor } from './Monitor';
import { Keys, Pedals } from './MovingParts';
import { Speakers } from './Speakers';
import type { VirtualPiano } from './virtual-piano';

type Dock = 'side' | 'wide' | 'compact';

const SIDE_WIDTH = 320;
/** In a narrower window, a panel at the side would leave the lists no wider than a phone's. */
const LEAST_SIDE_DOCK_WIDTH = 1500;
const LEAST_WIDE_DOCK_WIDTH = 720;
/** In a lower window, a panel underneath would push the tablet's queue out of sight. */
const AMPLE_HEIGHT = 860;

function dockIn({ width, height }: { width: number; height: number }): Dock {
  if (width >= LEAST_SIDE_DOCK_WIDTH && height < AMPLE_HEIGHT) return 'side';
  return width >= LEAST_WIDE_DOCK_WIDTH ? 'wide' : 'compact';
}

/** Docks the virtual piano under or beside the app, which gets the rest of the window. */
export function WithPianoPanel({ piano, children }: { piano: VirtualPiano; children: ReactNode }) {
  const fitting = dockIn(useWindowDimensions());
  const powered = useStore(piano.state, (now) => now.powered);
  const hasReceived = useStore(piano.state, (now) => now.receivedCount > 0);
  const [openWanted, setOpen] = useState<boolean>();
  // Until the piano is first connected there is nothing to watch, and the panel is only a bar.
  const open = openWanted ?? hasReceived;
  const [monitorWanted, setMonitorWanted] = useState<boolean>();
  const dock = open ? fitting : 'compact';
  const monitoring = open && (monitorWanted ?? dock !== 'compact');
  const showsHint = !hasReceived && !open && fitting !== 'compact';
  const name = showsHint
    ? 'Virtual piano. Choose it under Output to watch it play.'
    : 'Virtual piano';

  return (
    <View style={[styles.fill, dock === 'side' && styles.row]}>
      <View style={styles.app}>{children}</View>
      <DarkPalette>
        <View
          role="complementary"
          aria-label="Virtual piano"
          style={[styles.panel, panelStyles[dock]]}
        >
          <View style={dock === 'wide' && styles.pianoBeside}>
            <View style={styles.bar}>
              <Pedals piano={piano} />
              <Text
                variant="tab"
                color={powered ? 'text' : 'danger'}
                numberOfLines={1}
                style={styles.name}
              >
                {powered ? name : 'Switched off'}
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

            {open && <Speakers piano={piano} />}
            {open && (
              <View style={[dock !== 'compact' && styles.keysInset, !powered && styles.off]}>
                <Keys piano={piano} />
              </View>
            )}
          </View>
          {monitoring && (
            <View style={dock === 'compact' ? styles.shortMonitor : styles.fill}>
              <Monitor piano={piano} />
            </View>
          )}
        </View>
      </DarkPalette>
    </View>
  );
}

const panelStyles = StyleSheet.create({
  side: { width: SIDE_WIDTH, borderLeftWidth: 2 },
  wide: { flexDirection: 'row', borderTopWidth: 2 },
  compact: { borderTopWidth: 2 },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  app: { flex: 1, overflow: 'hidden' },
  panel: { borderColor: palettes.dark.outline, backgroundColor: palettes.dark.surface },
  pianoBeside: { flex: 1.25, maxWidth: 640 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.m },
  name: { flex: 1, marginLeft: space.m },
  keysInset: { marginHorizontal: space.m, marginBottom: space.s },
  off: { opacity: 0.35 },
  shortMonitor: { height: 116 },
});
