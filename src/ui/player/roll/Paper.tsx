import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Arrangement, Note } from '../../../music/arrangement';
import { materials, palettes, radius } from '../../theme';
import { LANE_WIDTH, laneLeft } from './key-layout';
import { slotsIn, STRETCH_MS, STRETCHES_IN_VIEW } from './stretches';

/** One stretch of the paper, and its size on the screen. */
interface Stretch {
  stretch: number;
  width: number;
  length: number;
}

interface Props {
  arrangement: Arrangement;
  speed: number;
  positionMs: SharedValue<number>;
  /** The stretch that is passing over the bar, and its slots that are sounding. */
  stretch: number;
  sounding: readonly Note[];
  width: number;
  height: number;
}

const SLOT_WIDTH = LANE_WIDTH * 0.92;
/** Paper left between two strikes of one key. */
const BRIDGE = 1.5;
/** Stretches overlap by this much, or a seam would flicker across the slots that span two. */
const OVERLAP = 2;
/** A sounding slot swells by this much on every side, so that it does not differ by colour alone. */
const SWELL = 0.75;

/** From the top of the stretch, where time is latest. A long slot is cut off out of sight. */
function boxOf(slot: Note, { stretch, width, length }: Stretch) {
  const yAt = (timeMs: number) => (stretch + 1 - timeMs / STRETCH_MS) * length;
  const across = SLOT_WIDTH * width;
  const bottom = Math.min(yAt(slot.startMs), 2 * length);
  const top = Math.max(yAt(slot.endMs) + BRIDGE, -(STRETCHES_IN_VIEW + 1) * length);
  const centre = (laneLeft(slot.key) + LANE_WIDTH / 2) * width;
  return { centre, across, top: Math.min(top, bottom - across), bottom };
}

/** The punched slots, which run down to the bottom edge of their container. */
export function Paper({ arrangement, speed, positionMs, stretch, sounding, width, height }: Props) {
  const size = { width, length: Math.ceil(height / STRETCHES_IN_VIEW) };
  return (
    <>
      {Array.from({ length: STRETCHES_IN_VIEW + 1 }, (_, ahead) => (
        <PunchedStretch
          key={stretch + ahead}
          stretch={stretch + ahead}
          arrangement={arrangement}
          speed={speed}
          positionMs={positionMs}
          {...size}
        />
      ))}
      <Moving key={stretch} stretch={stretch} positionMs={positionMs} {...size}>
        {sounding.map((slot) => (
          <SoundingSlot key={slot.key} slot={slot} stretch={stretch} {...size} />
        ))}
      </Moving>
    </>
  );
}

type MovingProps = Stretch & Pick<Props, 'positionMs'>;

function Moving(props: MovingProps & { children: ReactNode }) {
  const { stretch, width, length, positionMs, children } = props;
  const travel = useAnimatedStyle(() => ({
    transform: [{ translateY: (positionMs.get() / STRETCH_MS - stretch) * length }],
  }));
  return (
    <Animated.View style={[styles.moving, { width, height: length + OVERLAP }, travel]}>
      {children}
    </Animated.View>
  );
}

const PunchedStretch = memo(function PunchedStretch({
  arrangement,
  speed,
  ...moving
}: MovingProps & Pick<Props, 'arrangement' | 'speed'>) {
  const tenths = (value: number) => Math.round(value * 10) / 10;
  const lines = slotsIn(arrangement, moving.stretch, speed).map((slot) => {
    const { centre, across, top, bottom } = boxOf(slot, moving);
    // Round caps make up the rest of the length. Not every renderer caps a line of no length.
    const length = Math.max(0.1, bottom - top - across);
    return `M${tenths(centre)} ${tenths(top + across / 2)}v${tenths(length)}`;
  });
  if (lines.length === 0) return null;
  return (
    <Moving {...moving}>
      <Svg width={moving.width} height={moving.length + OVERLAP}>
        <Path
          d={lines.join('')}
          fill="none"
          stroke={materials.ivory}
          strokeWidth={SLOT_WIDTH * moving.width}
          strokeLinecap="round"
        />
      </Svg>
    </Moving>
  );
});

const SoundingSlot = memo(function SoundingSlot({ slot, ...stretch }: Stretch & { slot: Note }) {
  const { centre, across, top, bottom } = boxOf(slot, stretch);
  const width = across + 2 * SWELL;
  const height = bottom - top + 2 * SWELL;
  return (
    <View
      style={[styles.sounding, { left: centre - width / 2, top: top - SWELL, width, height }]}
    />
  );
});

const styles = StyleSheet.create({
  // A hidden back face gets it a layer of its own in a browser, which then moves it unpainted.
  moving: { position: 'absolute', left: 0, bottom: -OVERLAP, backfaceVisibility: 'hidden' },
  sounding: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: palettes.dark.accent,
  },
});
