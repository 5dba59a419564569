import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { DialogHost } from '../components/sheets/DialogHost';
import { FileReportSheet } from '../library/reports/FileReportSheet';
import { usePlaybackKeys } from '../player/controls/use-playback-keys';
import { RoomScreen } from '../room/RoomScreen';
import type { RootRoutes } from '../routes';
import { palettes, TRANSITION_MS, usePalette } from '../theme';
import { documentTitle, linking } from './addresses';
import { Home } from './Home';
import { useNoticeToasts } from './notice-toasts';
import { PlayerScreen } from './PlayerScreen';
import { Toasts } from './Toasts';

// Screens are off by default in browsers, where the keyboard could then reach tabs that are out of
// sight.
enableScreens();

const Stack = createNativeStackNavigator<RootRoutes>();

const OVER_THE_LISTS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: TRANSITION_MS,
} as const;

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
          options={{ ...OVER_THE_LISTS, title: 'Now Playing' }}
        />
        <Stack.Screen
          name="Room"
          component={RoomScreen}
          options={{ ...OVER_THE_LISTS, title: 'Room View', autoHideHomeIndicator: true }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each screen hosts its own dialogs, as iOS shows a modal only from the topmost. */
function WithDialogs({ children }: { children: ReactNode }) {
  const report = useStore(useApp().files.state, (files) => files.report);
  const focused = useIsFocused();
  return (
    <DialogHost waiting={focused && report && <FileReportSheet report={report} />} overlay={Toasts}>
      {children}
    </DialogHost>
  );
}
