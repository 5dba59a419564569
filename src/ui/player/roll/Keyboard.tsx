import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { materials, palettes } from '../../theme';
import {
  isBlack,
  LANE_WIDTH,
  laneLeft,
  PIANO_KEYS,
  WHITE_KEY_WIDTH,
  whiteKeyLeft,
} from './key-layout';

interface Props {
  width: number;
  keysDown: readonly number[];
}

const BLACK_KEYS = PIANO_KEYS.filter(isBlack);
const WHITE_KEYS = PIANO_KEYS.filter((key) => !isBlack(key));
const WHITE_KEY_LENGTH_IN_WIDTHS = 6;
const BLACK_KEY_SHARE_OF_LENGTH = 0.62;

export const keyboardHeight = (width: number): number =>
  Math.round(width * WHITE_KEY_WIDTH * WHITE_KEY_LENGTH_IN_WIDTHS);

/** On whole pixels, or keys a few pixels wide would blur. */
function boxOf(key: number, keyboardWidth: number) {
  const at = (fraction: number) => PixelRatio.roundToNearestPixel(fraction * keyboardWidth);
  const length = keyboardHeight(keyboardWidth);
  if (isBlack(key)) {
    const height = Math.round(length * BLACK_KEY_SHARE_OF_LENGTH);
    return { left: at(laneLeft(key)), width: at(LANE_WIDTH), height };
  }
  const left = at(whiteKeyLeft(key));
  const gap = PixelRatio.roundToNearestPixel(0.6);
  return { left, width: at(whiteKeyLeft(key) + WHITE_KEY_WIDTH) - left - gap, height: length };
}

/** The 88 keys are drawn once. Only those that are down are views of their own. */
export function Keyboard({ width, keysDown }: Props) {
  const felt = (key: number) => <KeyDown key={key} pianoKey={key} width={width} />;
  return (
    <View style={[styles.bed, { width, height: keyboardHeight(width) }]}>
      <Keys keys={WHITE_KEYS} color={materials.ivory} width={width} />
      {keysDown.filter((key) => !isBlack(key)).map(felt)}
      <Keys keys={BLACK_KEYS} color={materials.ebony} width={width} />
      {keysDown.filter(isBlack).map(felt)}
    </View>
  );
}

const Keys = memo(function Keys(props: { keys: number[]; color: string; width: number }) {
  const outlines = props.keys.map((key) => {
    const { left, width, height } = boxOf(key, props.width);
    return `M${left} 0v${height - 1}q0 1 1 1h${width - 2}q1 0 1 -1V0z`;
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={props.width} height={keyboardHeight(props.width)}>
        <Path d={outlines.join('')} fill={props.color} />
      </Svg>
    </View>
  );
});

const KeyDown = memo(function KeyDown({ pianoKey, width }: { pianoKey: number; width: number }) {
  return <View style={[styles.down, boxOf(pianoKey, width)]} />;
});

const styles = StyleSheet.create({
  bed: { backgroundColor: palettes.dark.outline },
  down: { position: 'absolute', top: 0, backgroundColor: materials.felt },
});
