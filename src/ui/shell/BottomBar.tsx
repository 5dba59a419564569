import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLayout } from '../layout';
import { MiniPlayer } from '../player/MiniPlayer';
import { SleepBar } from '../player/sleep/SleepBar';
import { useSleepChoice } from '../player/sleep/use-sleep';
import { usePlayer } from '../player/use-player';
import { useRootStack } from '../routes';
import { DarkPalette, palettes, space } from '../theme';
import { Transfers } from './Transfers';

/** Lists and toasts stay above the bottom bar. */
export const useBottomBarHeight = create<number>(() => 0);

/** What stays at the foot of every list: work in progress, the mini-player and a phone's tabs. */
export function BottomBar({ children: tabs }: { children?: ReactNode }) {
  const root = useRootStack();
  const layout = useLayout();
  const hasSong = usePlayer((now) => now.songId !== undefined);
  const isSleepSet = useSleepChoice() !== undefined;
  const miniPlayer = (hasSong || isSleepSet) && layout !== 'tablet-landscape';
  return (
    <View
      style={!!tabs && styles.pinned}
      onLayout={(event) => useBottomBarHeight.setState(event.nativeEvent.layout.height)}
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
            {hasSong ? (
              <MiniPlayer
                action="Open Now Playing"
                onPress={() => root.navigate('NowPlaying')}
                hasPrevious={layout !== 'phone'}
              />
            ) : (
              <SleepBar style={styles.sleep} />
            )}
          </DarkPalette>
        </SafeAreaView>
      )}
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 1 },
  sleep: { paddingLeft: space.margin, paddingRight: space.s },
  miniPlayer: { backgroundColor: palettes.dark.surface },
});
