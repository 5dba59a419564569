import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { speedOf } from '../../../music/adjustments';
import { materials, palettes, radius } from '../../theme';
import { usePlayer } from '../use-player';
import { laneLeft, PIANO_KEYS } from './key-layout';
import { Keyboard, keyboardHeight } from './Keyboard';
import { Paper } from './Paper';
import { useRoll } from './use-roll';

interface Props {
  paperColor: string;
  width: number;
  height: number;
  /** While false, it stands still and does no work. */
  isVisible: boolean;
}

const BAR_HEIGHT = 5;
const GAP_UNDER_BAR = 2;
/** On a wide, low roll the keys are shortened, so that most of the room goes to the paper. */
const MOST_SHARE_FOR_KEYS = 0.28;
const OCTAVE_STARTS = PIANO_KEYS.filter((key) => key % 12 === 0);

/** What the instrument really plays: six seconds of paper running down to a brass bar and the keys. */
export const Roll = memo(function Roll({ paperColor, width, height, isVisible }: Props) {
  const arrangement = usePlayer((now) => now.arrangement);
  const speed = usePlayer((now) => speedOf(now.adjustments));
  const roll = useRoll(arrangement, speed, isVisible);
  const keysHeight = Math.min(keyboardHeight(width), Math.round(height * MOST_SHARE_FOR_KEYS));
  const paperHeight = height - BAR_HEIGHT - GAP_UNDER_BAR - keysHeight;
  return (
    <View accessible role="img" aria-label="Piano roll and keyboard" style={styles.roll}>
      <View style={[styles.paper, { height: paperHeight, backgroundColor: paperColor }]}>
        <OctaveRules width={width} />
        {arrangement && (
          <Paper
            arrangement={arrangement}
            speed={speed}
            width={width}
            height={paperHeight}
            {...roll}
          />
        )}
      </View>
      <View style={styles.bar} />
      <Keyboard width={width} height={keysHeight} keysDown={roll.sounding.map(({ key }) => key)} />
    </View>
  );
});

const OctaveRules = memo(function OctaveRules({ width }: { width: number }) {
  return OCTAVE_STARTS.map((key) => (
    <View key={key} style={[styles.rule, { left: Math.floor(laneLeft(key) * width - 0.5) }]} />
  ));
});

const styles = StyleSheet.create({
  roll: {
    overflow: 'hidden',
    borderRadius: radius.artwork,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  paper: { overflow: 'hidden' },
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    opacity: 0.1,
    backgroundColor: materials.ivory,
  },
  bar: { height: BAR_HEIGHT, marginBottom: GAP_UNDER_BAR, backgroundColor: palettes.dark.accent },
});
