import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLayout } from '../layout';
import { MiniPlayer } from '../player/MiniPlayer';
import { usePlayer } from '../player/use-player';
import { useRootStack } from '../routes';
import { DarkPalette, palettes } from '../theme';
import { Transfers } from './Transfers';

/** Lists and toasts stay above the dock. */
export const useDockHeight = create<number>(() => 0);

/** What stays at the foot of every list: work in progress, the mini-player and a phone's tabs. */
export function Dock({ children: tabs }: { children?: ReactNode }) {
  const root = useRootStack();
  const layout = useLayout();
  const hasSong = usePlayer((now) => now.songId !== undefined);
  const miniPlayer = hasSong && layout !== 'tablet-landscape';
  return (
    <View
      style={!!tabs && styles.pinned}
      onLayout={(event) => useDockHeight.setState(event.nativeEvent.layout.height)}
    >
      <Transfers lowest={!tabs && !miniPlayer} />
      {miniPlayer && (
        <SafeAreaView
          role="region"
          aria-label="Mini-player"
          edges={tabs ? ['left', 'right'] : ['left', 'right', 'bottom']}
          style={styles.miniPlayer}
        >
          <DarkPalette>
            <MiniPlayer onOpen={() => root.navigate('NowPlaying')} />
          </DarkPalette>
        </SafeAreaView>
      )}
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 1 },
  miniPlayer: { backgroundColor: palettes.dark.surface },
});
