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

interface Size {
  width: number;
  height: number;
}

interface Props {
  width: number;
  height?: number;
  keysDown: readonly number[];
}

const BLACK_KEYS = PIANO_KEYS.filter(isBlack);
const WHITE_KEYS = PIANO_KEYS.filter((key) => !isBlack(key));
const WHITE_KEY_LENGTH_IN_WIDTHS = 6;
const BLACK_KEY_SHARE_OF_LENGTH = 0.62;

export const keyboardHeight = (width: number): number =>
  Math.round(width * WHITE_KEY_WIDTH * WHITE_KEY_LENGTH_IN_WIDTHS);

/** Keys are placed on whole pixels, or those that are a few pixels wide would blur. */
function boxOf(key: number, { width: keyboardWidth, height: length }: Size) {
  const at = (fraction: number) => PixelRatio.roundToNearestPixel(fraction * keyboardWidth);
  if (isBlack(key)) {
    const height = Math.round(length * BLACK_KEY_SHARE_OF_LENGTH);
    return { left: at(laneLeft(key)), width: at(LANE_WIDTH), height };
  }
  const left = at(whiteKeyLeft(key));
  const gap = PixelRatio.roundToNearestPixel(0.6);
  return { left, width: at(whiteKeyLeft(key) + WHITE_KEY_WIDTH) - left - gap, height: length };
}

/** The 88 keys are drawn once. Only those that are down are views of their own. */
export function Keyboard({ width, height = keyboardHeight(width), keysDown }: Props) {
  const size = { width, height };
  const felt = (key: number) => <KeyDown key={key} pianoKey={key} {...size} />;
  return (
    <View style={[styles.bed, size]}>
      <Keys keys={WHITE_KEYS} color={materials.ivory} {...size} />
      {keysDown.filter((key) => !isBlack(key)).map(felt)}
      <Keys keys={BLACK_KEYS} color={materials.ebony} {...size} />
      {keysDown.filter(isBlack).map(felt)}
    </View>
  );
}

const Keys = memo(function Keys(props: Size & { keys: number[]; color: string }) {
  const outlines = props.keys.map((key) => {
    const { left, width, height } = boxOf(key, props);
    return `M${left} 0v${height - 1}q0 1 1 1h${width - 2}q1 0 1 -1V0z`;
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={props.width} height={props.height}>
        <Path d={outlines.join('')} fill={props.color} />
      </Svg>
    </View>
  );
});

const KeyDown = memo(function KeyDown({ pianoKey, ...size }: Size & { pianoKey: number }) {
  return <View style={[styles.down, boxOf(pianoKey, size)]} />;
});

const styles = StyleSheet.create({
  bed: { backgroundColor: palettes.dark.outline },
  down: { position: 'absolute', top: 0, backgroundColor: materials.felt },
});
