import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import type { Notice } from '../../application/app';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useLayout } from '../layout';
import { DarkPalette, palettes, radius, size, space, TRANSITION_MS } from '../theme';
import { useDockHeight } from './Dock';

const SHOWN_MS = 6000;
/** Reaching a button takes longer than reading. */
const SHOWN_WITH_ACTION_MS = 10_000;
const FADE = { enter: FadeIn.duration(TRANSITION_MS), exit: FadeOut.duration(TRANSITION_MS) };
const BELOW_STATUS_LINE = 72;

/** Shows notices clear of the controls: above the dock, or over the roll while the player is open. */
export function Toasts({ playerOpen }: { playerOpen: boolean }) {
  const { notices } = useApp();
  const dockHeight = useDockHeight();
  const layout = useLayout();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // A mere confirmation makes way for the next notice. An error or an Undo stays its time.
    let confirmationId: string | number | undefined;
    return notices.onNotice((notice) => {
      if (confirmationId !== undefined) toast.dismiss(confirmationId);
      const id = show(notice);
      confirmationId = notice.tone === 'info' && !notice.action ? id : undefined;
    });
  }, [notices]);

  const column = playerOpen
    ? { right: 0, width: size.paneMax }
    : { left: insets.left + size.sidebar, width: size.paneMin };
  return (
    <View role="log" aria-label="Notices" style={styles.layer}>
      <Toaster
        position={playerOpen ? 'top-center' : 'bottom-center'}
        offset={
          playerOpen
            ? insets.top + BELOW_STATUS_LINE
            : Math.max(dockHeight, insets.bottom) + space.m
        }
        positionerStyle={layout === 'phone' ? undefined : column}
        swipeToDismissDirection="left"
        visibleToasts={2}
        gap={space.s}
        animation={FADE}
        ToasterOverlayWrapper={Platform.OS === 'ios' ? AboveModals : undefined}
      />
    </View>
  );
}

/** The toaster's own overlay keeps VoiceOver from the rest of the app for as long as a toast shows. */
function AboveModals({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

function show(notice: Notice): string | number {
  AccessibilityInfo.announceForAccessibility(notice.text);
  const id = toast.custom(<Toast notice={notice} onDone={() => toast.dismiss(id)} />, {
    duration: notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
  return id;
}

function Toast({ notice: { tone, text, action }, onDone }: { notice: Notice; onDone(): void }) {
  return (
    <DarkPalette>
      <View style={styles.toast}>
        {tone === 'error' && <Icon icon={CircleAlert} color="danger" size={size.smallIcon} />}
        <Text variant="detail" numberOfLines={6} style={styles.text}>
          {text}
        </Text>
        {action ? (
          <Button
            kind="quiet"
            label={action.label}
            onPress={() => {
              onDone();
              action.run();
            }}
          />
        ) : (
          <IconButton
            icon={X}
            label="Dismiss"
            color="textSoft"
            iconSize={size.smallIcon}
            onPress={onDone}
          />
        )}
      </View>
    </DarkPalette>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.m,
    padding: space.xs,
    paddingLeft: space.l,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palettes.dark.outline,
    backgroundColor: palettes.dark.selected,
  },
  text: { flex: 1, paddingVertical: space.s },
});
