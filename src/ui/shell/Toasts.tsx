import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import type { Notice } from '../../application/app';
import { useApp } from '../app-context';
import type { Level } from '../components/DialogHost';
import { useLayout } from '../layout';
import { size, space, TRANSITION_MS } from '../theme';
import { useDockHeight } from './Dock';
import { Toast } from './Toast';

const SHOWN_MS = 6000;
/** Reaching a button takes longer than reading. */
const SHOWN_WITH_ACTION_MS = 10_000;
const FADE = { enter: FadeIn.duration(TRANSITION_MS), exit: FadeOut.duration(TRANSITION_MS) };
const BELOW_STATUS_LINE = 72;

/** Makes a toast of each notice. */
export function useNoticeToasts(): void {
  const { notices } = useApp();
  useEffect(() => {
    // A mere confirmation makes way for the next notice. An error or an Undo stays its time.
    let confirmationId: string | number | undefined;
    return notices.onNotice((notice) => {
      if (confirmationId !== undefined) toast.dismiss(confirmationId);
      const id = show(notice);
      confirmationId = notice.tone === 'info' && !notice.action ? id : undefined;
    });
  }, [notices]);
}

function show(notice: Notice): string | number {
  AccessibilityInfo.announceForAccessibility(notice.text);
  const id = toast.custom(<Toast notice={notice} onDone={() => toast.dismiss(id)} />, {
    duration: notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
  return id;
}

/**
 * Each screen and each dialog has one, and the topmost shows the toasts: nothing outside a modal can
 * be seen over it, tapped, tabbed to or read out.
 */
export function Toasts({ level }: { level: Level }) {
  const onTop = useIsFocused() && level !== 'under-dialog';
  const { column, ...place } = usePlace(level);
  const phone = useLayout() === 'phone';
  // The log stays while it is empty, since a screen reader tells only of changes to one that it knows.
  return (
    <View role="log" aria-label="Notices" style={styles.layer}>
      {onTop && (
        <Toaster
          {...place}
          positionerStyle={phone ? undefined : column}
          swipeToDismissDirection="left"
          visibleToasts={2}
          gap={space.s}
          animation={FADE}
          fullWindowOverlay={false}
        />
      )}
    </View>
  );
}

/** Clear of the controls: above a sheet, over the player's roll, or else above the dock. */
function usePlace(level: Level) {
  const inPlayer = useRoute().name === 'NowPlaying';
  const dockHeight = useDockHeight();
  const { top, bottom, left } = useSafeAreaInsets();
  if (level === 'in-dialog') {
    const column = { alignSelf: 'center', width: size.paneMax } as const;
    return { position: 'top-center', offset: top + space.m, column } as const;
  }
  if (inPlayer) {
    const column = { right: 0, width: size.paneMax };
    return { position: 'top-center', offset: top + BELOW_STATUS_LINE, column } as const;
  }
  const column = { left: left + size.sidebar, width: size.paneMin };
  return {
    position: 'bottom-center',
    offset: Math.max(dockHeight, bottom) + space.m,
    column,
  } as const;
}

const styles = StyleSheet.create({
  // Above a sheet's panel and the dock, which are raised themselves.
  layer: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'box-none' },
});
