import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { FocusScope } from '../components/sheets/FocusScope';
import { useLayout } from '../layout';
import { useSoftestOffer } from '../output/setup/use-softest-offer';
import type { TabRoutes } from '../routes';
import { BottomBar, useBottomBarHeight } from './BottomBar';
import { PlayerPane } from './PlayerScreen';
import { CatalogStack, LibraryStack, OutputStack, SearchStack, SettingsStack } from './Stacks';
import { BottomTabs, Sidebar } from './Tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

const sidebar = (props: BottomTabBarProps) => <Sidebar {...props} />;
const bottomTabs = (props: BottomTabBarProps) => (
  <BottomBar>
    <BottomTabs {...props} />
  </BottomBar>
);

/**
 * The tabs come before the screens in every layout, and on a phone are pinned to the bottom from
 * there. If the two changed places on rotating, every list would lose its scroll position.
 */
export function Home() {
  const layout = useLayout();
  const phone = layout === 'phone';
  const barHeight = useBottomBarHeight((height) => (phone ? height : 0));
  useSoftestOffer();
  return (
    <FocusScope style={styles.columns}>
      <View style={styles.lists}>
        <Tab.Navigator
          initialRouteName="CatalogTab"
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
          tabBar={phone ? bottomTabs : sidebar}
          screenOptions={{
            headerShown: false,
            tabBarPosition: phone ? 'top' : 'left',
            sceneStyle: { marginBottom: barHeight },
          }}
        >
          <Tab.Screen name="LibraryTab" component={LibraryStack} />
          <Tab.Screen name="CatalogTab" component={CatalogStack} />
          <Tab.Screen name="SearchTab" component={SearchStack} />
          <Tab.Screen name="OutputTab" component={OutputStack} />
          <Tab.Screen name="SettingsTab" component={SettingsStack} />
        </Tab.Navigator>
        {!phone && <BottomBar />}
      </View>
      {layout === 'tablet-landscape' && <PlayerPane />}
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  lists: { flex: 1 },
});
