import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Launch } from '../application/app';
import type { State } from '../runtime/state';
import { AppContext } from './app-context';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { Frame } from './shell/Frame';
import { LaunchScreen } from './shell/LaunchScreen';
import { Shell } from './shell/Shell';
import { fonts, SystemPalette } from './theme';

const FACES = {
  [fonts.serif]: Literata_600SemiBold,
  [fonts.regular]: SourceSans3_400Regular,
  [fonts.semibold]: SourceSans3_600SemiBold,
};

void SplashScreen.preventAutoHideAsync();

export function Root({ launch: launchState }: { launch: State<Launch> }) {
  const launch = useStore(launchState);
  const [fontsLoaded, fontError] = useFonts(FACES);
  // If its own fonts fail to load, the app still works with the system's.
  const fontsSettled = fontsLoaded || !!fontError;
  const settled = fontsSettled && launch.status !== 'opening';

  useEffect(() => {
    if (settled) void SplashScreen.hideAsync();
  }, [settled]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemPalette>
          <StatusBar style="auto" />
          <Frame>{fontsSettled && <Launched launch={launch} />}</Frame>
        </SystemPalette>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launched({ launch }: { launch: Launch }) {
  if (launch.status !== 'ready') return <LaunchScreen launch={launch} />;
  // A piano must not play on while there are no controls to stop it.
  return (
    <ErrorBoundary onError={() => launch.app.player.pause()}>
      <AppContext value={launch.app}>
        <Shell />
      </AppContext>
    </ErrorBoundary>
  );
}
