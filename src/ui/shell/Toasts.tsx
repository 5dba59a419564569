import { useIsFocused, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useToastClearance } from '../components/layout/toast-clearance';
import type { Level } from '../components/sheets/DialogHost';
import { useLayout } from '../layout';
import { size, space, TRANSITION_MS } from '../theme';
import { useBottomBarHeight } from './BottomBar';
import { MOST_TOASTS } from './notice-toasts';
import { UPSIDE_DOWN, UpsideDownContext } from './Toast';

const FADE = { enter: FadeIn.duration(TRANSITION_MS), exit: FadeOut.duration(TRANSITION_MS) };

/**
 * Each screen and each dialog has one, and the topmost shows the toasts: nothing outside a modal can
 * be seen over it, tapped, tabbed to or read out.
 */
export function Toasts({ level }: { level: Level }) {
  const onTop = useIsFocused() && level !== 'under-dialog';
  const { edge, offset, column } = usePlace(level);
  const phone = useLayout() === 'phone';
  const fromTop = edge === 'top';
  // The log stays while it is empty, since a screen reader tells only of changes to one that it knows.
  return (
    <View role="log" aria-label="Notices" style={styles.layer}>
      {onTop && (
        <UpsideDownContext value={fromTop}>
          <Toaster
            position="bottom-center"
            offset={offset}
            positionerStyle={{
              ...(!phone && column),
              ...(fromTop && { top: offset, bottom: 'auto', ...UPSIDE_DOWN }),
            }}
            swipeToDismissDirection="left"
            visibleToasts={MOST_TOASTS}
            gap={space.s}
            animation={FADE}
            fullWindowOverlay={false}
          />
        </UpsideDownContext>
      )}
    </View>
  );
}

/**
 * Toasts keep clear of the controls. They are at the top over a sheet or the room view, and
 * otherwise at the foot.
 */
function usePlace(level: Level) {
  const screen = useRoute().name;
  const inPlayer = screen === 'NowPlaying';
  const barHeight = useBottomBarHeight();
  const clearance = useToastClearance();
  const { top, bottom, left } = useSafeAreaInsets();
  if (level === 'in-dialog' || screen === 'Room') {
    const column = { alignSelf: 'center', width: size.paneMax } as const;
    return { edge: 'top', offset: top + space.m, column } as const;
  }
  const column = inPlayer
    ? { right: 0, width: size.paneMax }
    : { left: left + size.sidebar, width: size.paneMin };
  return {
    edge: 'bottom',
    offset: Math.max(inPlayer ? 0 : barHeight, bottom) + clearance + space.m,
    column,
  } as const;
}

const styles = StyleSheet.create({
  // The layer lies above a sheet's panel and the bottom bar, which are raised themselves.
  layer: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'box-none' },
});
