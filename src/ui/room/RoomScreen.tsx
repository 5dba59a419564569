import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../app-context';
import { useDeferred } from '../components/layout/use-deferred';
import { FocusScope } from '../components/sheets/FocusScope';
import { useEscape } from '../components/sheets/use-escape';
import { useLargeText } from '../layout';
import { useRootStack } from '../routes';
import { DarkPalette, palettes } from '../theme';
import { roomScaleOf } from './room-scale';
import { RoomView } from './RoomView';

/** Takes over the whole screen, and keeps it on while music plays. */
export function RoomScreen() {
  const { screen } = useApp();
  const root = useRootStack();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const largeText = useLargeText();
  const [measured, setMeasured] = useState<LayoutRectangle>();
  const room = useDeferred(measured);

  // One press of Escape can arrive twice: as a key, and as the end of the browser's full screen.
  const close = () => root.isFocused() && root.goBack();
  const onFullScreenLeft = useEffectEvent(close);
  useEscape(close);
  useEffect(() => screen.enterFullScreen?.(() => onFullScreenLeft()), [screen]);
  useEffect(() => screen.stayAwakeWhilePlaying(), [screen]);

  return (
    <FocusScope
      role="main"
      aria-label="Room View"
      onAccessibilityEscape={close}
      style={styles.screen}
    >
      <StatusBar hidden style="light" />
      <View
        style={[styles.safeArea, { top, right, bottom, left }]}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
      >
        <DarkPalette>
          {room && (
            <RoomView scale={roomScaleOf(room.width, room.height, largeText)} onClose={close} />
          )}
        </DarkPalette>
      </View>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palettes.dark.page },
  safeArea: { position: 'absolute' },
});
