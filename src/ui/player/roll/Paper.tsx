import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Arrangement, Note } from '../../../music/arrangement';
import { materials, palettes, radius } from '../../theme';
import { LANE_WIDTH, laneLeft } from './key-layout';
import { slotsIn, SEGMENT_MS, SEGMENTS_IN_VIEW } from './segments';

/** One segment of the paper, and its size on the screen. */
interface Segment {
  segment: number;
  width: number;
  length: number;
}

interface Props {
  arrangement: Arrangement;
  speed: number;
  positionMs: SharedValue<number>;
  /** The segment that is passing over the bar, and its slots that are sounding. */
  segment: number;
  sounding: readonly Note[];
  width: number;
  height: number;
}

const SLOT_WIDTH = LANE_WIDTH * 0.92;
/** Paper left between two strikes of one key. */
const BRIDGE = 1.5;
/** Segments overlap by this much, or a seam would flicker across the slots that span two. */
const OVERLAP = 2;
/** A sounding slot swells by this much on every side, so that it does not differ by colour alone. */
const SWELL = 0.75;

/**
 * A slot's box, measured from the top of the segment, where time is latest. A long slot is cut off
 * out of sight.
 */
function boxOf(slot: Note, { segment, width, length }: Segment) {
  const yAt = (timeMs: number) => (segment + 1 - timeMs / SEGMENT_MS) * length;
  const across = SLOT_WIDTH * width;
  const bottom = Math.min(yAt(slot.startMs), 2 * length);
  const top = Math.max(yAt(slot.endMs) + BRIDGE, -(SEGMENTS_IN_VIEW + 1) * length);
  const centre = (laneLeft(slot.key) + LANE_WIDTH / 2) * width;
  return { centre, across, top: Math.min(top, bottom - across), bottom };
}

/** The punched slots, which run down to the bottom edge of their container. */
export function Paper({ arrangement, speed, positionMs, segment, sounding, width, height }: Props) {
  const size = { width, length: Math.ceil(height / SEGMENTS_IN_VIEW) };
  return (
    <>
      {Array.from({ length: SEGMENTS_IN_VIEW + 1 }, (_, ahead) => (
        <PunchedSegment
          key={segment + ahead}
          segment={segment + ahead}
          arrangement={arrangement}
          speed={speed}
          positionMs={positionMs}
          {...size}
        />
      ))}
      <Moving key={segment} segment={segment} positionMs={positionMs} {...size}>
        {sounding.map((slot) => (
          <SoundingSlot key={slot.key} slot={slot} segment={segment} {...size} />
        ))}
      </Moving>
    </>
  );
}

type MovingProps = Segment & Pick<Props, 'positionMs'>;

function Moving(props: MovingProps & { children: ReactNode }) {
  const { segment, width, length, positionMs, children } = props;
  const travel = useAnimatedStyle(() => ({
    transform: [{ translateY: (positionMs.get() / SEGMENT_MS - segment) * length }],
  }));
  return (
    <Animated.View style={[styles.moving, { width, height: length + OVERLAP }, travel]}>
      {children}
    </Animated.View>
  );
}

const PunchedSegment = memo(function PunchedSegment({
  arrangement,
  speed,
  ...moving
}: MovingProps & Pick<Props, 'arrangement' | 'speed'>) {
  const tenths = (value: number) => Math.round(value * 10) / 10;
  const lines = slotsIn(arrangement, moving.segment, speed).map((slot) => {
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

const SoundingSlot = memo(function SoundingSlot({ slot, ...segment }: Segment & { slot: Note }) {
  const { centre, across, top, bottom } = boxOf(slot, segment);
  const width = across + 2 * SWELL;
  const height = bottom - top + 2 * SWELL;
  return (
    <View
      style={[styles.sounding, { left: centre - width / 2, top: top - SWELL, width, height }]}
    />
  );
});

const styles = StyleSheet.create({
  // In a browser, a hidden back face gives the view a layer of its own, which moves without a
  // repaint.
  moving: { position: 'absolute', left: 0, bottom: -OVERLAP, backfaceVisibility: 'hidden' },
  sounding: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: palettes.dark.accent,
  },
});
