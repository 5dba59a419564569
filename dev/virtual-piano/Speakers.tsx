import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../src/ui/components/Text';
import { palettes, space } from '../../src/ui/theme';
import { soundingChannels, SPEAKER_CHANNELS, type VirtualPiano } from './virtual-piano';

/** A lamp for each channel that goes to the speakers, lit while a note sounds on it. */
export function Speakers({ piano }: { piano: VirtualPiano }) {
  const sounding = useStore(piano.state, useShallow(soundingChannels));
  const inUse = useStore(piano.state, (now) => now.hasUsedSpeakers);
  if (!inUse) return null;
  const spoken = sounding.map((channel) => channel + 1).join(', ') || 'none';
  return (
    <View role="img" aria-label={`Channels on the speakers: ${spoken}.`} style={styles.speakers}>
      <Text variant="tab" color="textSoft">
        Speakers
      </Text>
      <View style={styles.lamps}>
        {SPEAKER_CHANNELS.map((channel) => {
          const lit = sounding.includes(channel);
          return (
            <Text
              key={channel}
              variant="tab"
              color={lit ? 'onAccent' : 'textSoft'}
              style={[styles.lamp, lit && styles.lit]}
            >
              {channel + 1}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  speakers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    rowGap: space.xs,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
  },
  lamps: { flexGrow: 1, flexDirection: 'row', gap: 2 },
  lamp: {
    width: 17,
    flexGrow: 1,
    textAlign: 'center',
    borderRadius: space.xs,
    backgroundColor: palettes.dark.selected,
  },
  lit: { backgroundColor: palettes.dark.connected },
});
