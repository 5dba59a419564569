import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { materials, space, TRANSITION_MS } from '../../theme';
import { useTapGuard } from '../controls/tap-guard';

interface Props extends ViewProps {
  from: 'below' | 'right';
  onDismiss(): void;
  children: ReactNode;
}

/** A panel that slides in while all else dims. A tap outside it dismisses it. */
export function Overlay({ from, onDismiss, style, ...props }: Props) {
  const guard = useTapGuard();
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    const slide = Animated.timing(progress, {
      toValue: 1,
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [progress]);
  const offset = progress.interpolate({ inputRange: [0, 1], outputRange: [space.xxxl, 0] });
  const transform = [from === 'below' ? { translateY: offset } : { translateX: offset }];

  // The panel comes first, as a modal gives the focus to the first thing in it.
  return (
    <>
      <Animated.View {...props} style={[styles.panel, style, { transform }]} />
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          {...guard.props}
          onPress={(event) => guard.admitsPress(event) && onDismiss()}
          style={styles.scrim}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { zIndex: 1 },
  scrim: { flex: 1, backgroundColor: materials.scrim, cursor: 'auto' },
});
