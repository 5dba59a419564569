import { useState, type KeyboardEvent } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../../runtime/clamp';
import { noFocusRing, radius, size, space, themedStyles } from '../../theme';
import { useTapGuard } from './tap-guard';

export interface SliderProps {
  /** What a screen reader calls it. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Values are multiples of this, or one of the two ends. */
  step?: number;
  /** How far an arrow key or a screen reader's swipe moves it. One step by default. */
  nudge?: number;
  valueText(value: number): string;
  onChange(value: number): void;
  /** With this, a drag reports here (undefined once it is over) and calls `onChange` on release. */
  onPreview?(value: number | undefined): void;
}

const THUMB = 28;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const NUDGES_OF_KEY: Readonly<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export function snap(value: number, range: Pick<SliderProps, 'min' | 'max' | 'step'>): number {
  const { min, max, step = 1 } = range;
  return value <= min ? min : clamp(Math.round(value / step) * step, min, max);
}

export function Slider(props: SliderProps) {
  const { label, value, min, max, nudge = props.step ?? 1, valueText, onChange, onPreview } = props;
  const styles = useStyles();
  const guard = useTapGuard(true);
  const [width, setWidth] = useState(0);
  const [focused, setFocused] = useState(false);
  const [held, setHeld] = useState(false);
  const pct = max > min ? clamp((value - min) / (max - min), 0, 1) * 100 : 0;

  const valueAt = (x: number) =>
    snap(min + ((x - THUMB / 2) / (width - THUMB)) * (max - min), props);
  function change(next: number) {
    if (next !== value) onChange(next);
  }
  const nudgeBy = (nudges: number) => change(snap(value + nudges * nudge, props));

  // It waits for a sideways move, so that scrolling past it never changes how loud a piano plays.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .failOffsetY([-space.s, space.s])
    .onBegin(() => setHeld(true))
    .onFinalize(() => setHeld(false))
    .onUpdate(({ x }) => guard.admitsGesture() && (onPreview ?? change)(valueAt(x)))
    .onEnd(({ x }, released) => {
      // After a preview `value` is the new one already, but nothing has been changed.
      if (released && guard.admitsGesture()) (onPreview ? onChange : change)(valueAt(x));
      onPreview?.(undefined);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.s)
    .onEnd(({ x }, released) => released && guard.admitsGesture() && change(valueAt(x)));

  function onKeyDown(event: KeyboardEvent) {
    const nudges = NUDGES_OF_KEY[event.key];
    if (!nudges || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    nudgeBy(nudges);
  }
  const onAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    nudgeBy(nativeEvent.actionName === 'increment' ? 1 : -1);
  const nudging: object =
    Platform.OS === 'web'
      ? { onKeyDown }
      : { accessibilityActions: ACTIONS, onAccessibilityAction };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        // `role="slider"` does not make it adjustable to VoiceOver. A browser gets that role from this.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText(value)}
        {...nudging}
        {...guard.props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.done, { flexGrow: pct }]} />
          <View style={[styles.thumb, (focused || held) && styles.ringed]} />
          <View style={{ flexGrow: 100 - pct }} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: {
    height: size.target,
    justifyContent: 'center',
    ...noFocusRing,
    cursor: 'pointer',
  },
  track: {
    height: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
  done: {
    width: THUMB / 2,
    height: space.s,
    marginRight: -THUMB / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  ringed: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 3, outlineColor: colors.accent },
}));
