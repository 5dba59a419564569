import X from 'lucide-react-native/icons/x';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText, useLayout } from '../../layout';
import { noFocusRing, radius, size, space, themedStyles } from '../../theme';
import { DialogReadyContext, useDialogHost, useDialogs } from './DialogHost';
import { IconButton } from '../controls/IconButton';
import { useToastsHeight } from '../layout/toast-clearance';
import { Overlay } from './Overlay';
import { Text } from '../Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A picture beside the title. */
  leading?: ReactNode;
  /** Takes the place of closing, for Close, Escape, Back and a tap outside. */
  onDismiss?(): void;
  initialFocusRef?: RefObject<{ focus(): void } | null>;
  children: ReactNode;
}

/**
 * Shown through `useDialogs().open`. It rises from the bottom of a phone, and sits in the middle of
 * a tablet. The content runs from edge to edge, as rows need; anything else goes in a `SheetBody`.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onDismiss,
  initialFocusRef,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { titleId, dismissRef } = useDialogHost();
  const { close } = useDialogs();
  const ready = use(DialogReadyContext);
  const docked = useLayout() === 'phone';
  const largeText = useLargeText();
  const insets = useSafeAreaInsets();
  const headerRef = useRef<View>(null);
  // A tall sheet starts below the toasts. This is fixed as it opens, so that no row moves afterwards.
  const [toastRoom] = useState(Math.min(useToastsHeight(), useWindowDimensions().height / 3));
  const dismiss = onDismiss ?? close;

  useImperativeHandle(dismissRef, () => dismiss);
  useEffect(() => {
    if (!ready) return;
    // The focus moves a frame later, so that the modal has noted where to give it back.
    const frame = requestAnimationFrame(() => (initialFocusRef ?? headerRef).current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [initialFocusRef, ready]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        docked && styles.containerDocked,
        { paddingTop: insets.top + toastRoom + space.xl },
      ]}
    >
      <Overlay
        from="below"
        onDismiss={dismiss}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, docked ? styles.docked : styles.floating]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: space.m + (docked ? insets.bottom : 0) }}
        >
          <View ref={headerRef} tabIndex={-1} style={styles.header}>
            {!largeText && leading}
            <View style={styles.words}>
              <Text id={titleId} variant={leading || largeText ? 'label' : 'heading'} level={2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="detail" color="textSoft">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon={X} label="Close" color="textSoft" onPress={dismiss} />
          </View>
          {children}
        </ScrollView>
      </Overlay>
    </KeyboardAvoidingView>
  );
}

export function SheetBody({ children }: { children: ReactNode }) {
  return <View style={useStyles().body}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  containerDocked: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
  },
  docked: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  floating: { maxWidth: 480, marginBottom: space.xl, borderRadius: radius.sheet, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    gap: space.m,
    paddingLeft: space.margin,
    paddingRight: space.s,
    paddingTop: space.l,
    paddingBottom: space.s,
    ...noFocusRing,
  },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  body: { gap: space.l, paddingHorizontal: space.margin, paddingBottom: space.s },
}));
