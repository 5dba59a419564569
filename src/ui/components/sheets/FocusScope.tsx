import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { noFocusRing } from '../../theme';
import { useDeferred } from '../layout/use-deferred';

/**
 * The outermost view of a screen. In a browser it keeps the keyboard out while another screen is on
 * top, and picks up the focus which that one drops: where it last was, or else at its own start.
 */
export function FocusScope({ style, ...props }: ViewProps) {
  const onTop = useIsFocused();
  // A browser restyles all of a screen to make it inert, which need not hold up the tap.
  const inert = useDeferred(!onTop) && !onTop;
  const screenRef = useRef<View>(null);
  const placeRef = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || !screenRef.current) return;
      const screen = screenRef.current as unknown as HTMLElement;
      const remember = (event: FocusEvent) => (placeRef.current = event.target as HTMLElement);
      const frame = requestAnimationFrame(() => {
        const dropped = document.activeElement?.matches('body, [aria-hidden=true] *');
        if (dropped)
          (placeRef.current?.isConnected ? placeRef.current : screen).focus({
            preventScroll: true,
          });
      });
      screen.addEventListener('focusin', remember);
      return () => {
        cancelAnimationFrame(frame);
        screen.removeEventListener('focusin', remember);
      };
    }, []),
  );
  const keyboard = Platform.select({ web: { tabIndex: -1, inert } as const });
  return <View ref={screenRef} {...keyboard} {...props} style={[styles.scope, style]} />;
}

const styles = StyleSheet.create({ scope: { flex: 1, ...noFocusRing } });
