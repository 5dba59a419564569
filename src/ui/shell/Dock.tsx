import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { useLayout } from '../layout';
import { MiniPlayer } from '../player/MiniPlayer';
import { useRootStack } from '../routes';
import { palettes } from '../theme';
import { Transfers } from './Transfers';

/** Is told the dock's height, so that toasts can stay above it. */
export const DockHeightListener = createContext<(height: number) => void>(() => undefined);

/** What stays at the foot of every list: work in progress, the mini-player and a phone's tabs. */
export function Dock({ children: tabs }: { children?: ReactNode }) {
  const onHeight = use(DockHeightListener);
  const root = useRootStack();
  const layout = useLayout();
  const hasSong = useStore(useApp().player.state, (player) => player.songId !== undefined);
  const miniPlayer = hasSong && layout !== 'tablet-landscape';
  return (
    <View onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
      <Transfers lowest={!tabs && !miniPlayer} />
      {miniPlayer && (
        <SafeAreaView
          edges={tabs ? ['left', 'right'] : ['left', 'right', 'bottom']}
          style={styles.miniPlayer}
        >
          <MiniPlayer onOpen={() => root.navigate('NowPlaying')} />
        </SafeAreaView>
      )}
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({ miniPlayer: { backgroundColor: palettes.dark.surface } });
