import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { FocusScope } from '../components/FocusScope';
import { useLayout } from '../layout';
import type { TabRoutes } from '../routes';
import { Dock, useDockHeight } from './Dock';
import { PlayerPane } from './PlayerScreen';
import { CatalogStack, LibraryStack, OutputStack, SearchStack, SettingsStack } from './Stacks';
import { BottomTabs, Sidebar } from './Tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

const sidebar = (props: BottomTabBarProps) => <Sidebar {...props} />;
const dockedTabs = (props: BottomTabBarProps) => (
  <Dock>
    <BottomTabs {...props} />
  </Dock>
);

/**
 * The tabs come before the screens in every layout, and on a phone are pinned to the bottom from
 * there. If the two changed places on rotating, every list would lose its scroll position.
 */
export function Home() {
  const layout = useLayout();
  const phone = layout === 'phone';
  const underDock = useDockHeight((height) => (phone ? height : 0));
  return (
    <FocusScope style={styles.columns}>
      <View style={styles.lists}>
        <Tab.Navigator
          initialRouteName="CatalogTab"
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
          tabBar={phone ? dockedTabs : sidebar}
          screenOptions={{
            headerShown: false,
            tabBarPosition: phone ? 'top' : 'left',
            sceneStyle: { marginBottom: underDock },
          }}
        >
          <Tab.Screen name="LibraryTab" component={LibraryStack} />
          <Tab.Screen name="CatalogTab" component={CatalogStack} />
          <Tab.Screen name="SearchTab" component={SearchStack} />
          <Tab.Screen name="OutputTab" component={OutputStack} />
          <Tab.Screen name="SettingsTab" component={SettingsStack} />
        </Tab.Navigator>
        {!phone && <Dock />}
      </View>
      {layout === 'tablet-landscape' && <PlayerPane />}
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  lists: { flex: 1 },
});
