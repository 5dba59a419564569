import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { DialogHost } from '../components/DialogHost';
import { ImportSummarySheet } from '../library/ImportSummarySheet';
import { usePlaybackKeys } from '../player/use-playback-keys';
import type { RootRoutes } from '../routes';
import { palettes, TRANSITION_MS, usePalette } from '../theme';
import { documentTitle, linking } from './addresses';
import { Home } from './Home';
import { PlayerScreen } from './PlayerScreen';
import { Toasts, useNoticeToasts } from './Toasts';

// Off by default in browsers, where the keyboard could then reach the tabs that are out of sight.
enableScreens();

const Stack = createNativeStackNavigator<RootRoutes>();

export function Shell() {
  const colors = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === palettes.dark,
      colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
    }),
    [colors],
  );
  usePlaybackKeys();
  useNoticeToasts();

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WithDialogs>{children}</WithDialogs>}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen
          name="NowPlaying"
          component={PlayerScreen}
          options={{
            title: 'Now Playing',
            presentation: 'transparentModal',
            animation: 'fade',
            animationDuration: TRANSITION_MS,
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each of the two screens hosts its own dialogs, as iOS shows a modal only from the topmost. */
function WithDialogs({ children }: { children: ReactNode }) {
  const summary = useStore(useApp().files.state, (files) => files.summary);
  const focused = useIsFocused();
  return (
    <DialogHost
      waiting={focused && summary && <ImportSummarySheet summary={summary} />}
      overlay={Toasts}
    >
      {children}
    </DialogHost>
  );
}
