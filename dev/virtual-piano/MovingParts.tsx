import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SOFT_PEDAL, SOSTENUTO_PEDAL, SUSTAIN_PEDAL } from '../../src/music/message';
import { Keyboard } from '../../src/ui/player/roll/Keyboard';
import { materials, palettes, space } from '../../src/ui/theme';
import { describeHeld } from './describe';
import type { VirtualPiano } from './virtual-piano';

const PEDALS_FROM_LEFT = [SOFT_PEDAL, SOSTENUTO_PEDAL, SUSTAIN_PEDAL];
const PEDAL_TRAVEL = 8;

export function Keys({ piano }: { piano: VirtualPiano }) {
  const [width, setWidth] = useState(0);
  const keysDown = useStore(
    piano.state,
    useShallow((now) => now.keysDown),
  );
  return (
    <View style={styles.keys} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Keyboard width={width} keysDown={keysDown} />
    </View>
  );
}

/** The pedals stay visible when the keys are folded away, so their label describes both. */
export function Pedals({ piano }: { piano: VirtualPiano }) {
  const held = useStore(piano.state, describeHeld);
  const pedals = useStore(
    piano.state,
    useShallow((now) => now.pedals),
  );
  return (
    <View role="img" aria-label={held} style={styles.lyre}>
      {PEDALS_FROM_LEFT.map((pedal) => {
        const depth = (pedals[pedal] ?? 0) / 127;
        const transform = [{ translateY: (depth - 1) * PEDAL_TRAVEL }];
        return <View key={pedal} style={[styles.pedal, depth > 0 && styles.down, { transform }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { overflow: 'hidden' },
  lyre: {
    flexDirection: 'row',
    gap: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderTopWidth: 3,
    borderColor: palettes.dark.outline,
  },
  pedal: {
    width: 10,
    height: 26,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: palettes.dark.accent,
  },
  down: { backgroundColor: materials.felt },
});
