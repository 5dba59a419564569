import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { testNotes } from '../../../instruments/test-notes';
import { isStrike, keyOf } from '../../../music/message';
import { useLargeText } from '../../layout';
import { laneLeft } from '../../player/roll/key-layout';
import { Keyboard } from '../../player/roll/Keyboard';
import { materials, palettes, radius, space } from '../../theme';

const KEYS = Array.from(testNotes(1, 1).messages).filter(isStrike).map(keyOf);
const MIDDLE = (laneLeft(Math.min(...KEYS)) + laneLeft(Math.max(...KEYS) + 2)) / 2;
const ZOOM = 2.75;

/** The middle of a keyboard, with the keys that the test notes strike. */
export function TestKeys() {
  const [width, setWidth] = useState(0);
  if (useLargeText()) return null;
  return (
    <View aria-hidden style={styles.case}>
      <View
        style={styles.window}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={{ marginLeft: Math.round(width / 2 - MIDDLE * ZOOM * width) }}>
          <Keyboard width={ZOOM * width} keysDown={KEYS} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  case: {
    padding: space.s,
    paddingTop: space.l,
    borderRadius: radius.artwork,
    borderWidth: 1,
    borderColor: palettes.dark.hairline,
    backgroundColor: materials.ebony,
  },
  window: { overflow: 'hidden', borderTopWidth: space.xs, borderColor: palettes.dark.accent },
});
