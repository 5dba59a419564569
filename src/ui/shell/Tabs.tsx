import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ComponentType } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/controls/Tappable';
import { Text } from '../components/Text';
import { useLargeText, useLowWindow } from '../layout';
import type { Section, TabRoutes } from '../routes';
import { radius, size, space, TAB_TEXT, themedStyles } from '../theme';
import { APP_NAME } from './addresses';
import { SkipToPlayer } from './SkipToPlayer';

const SECTIONS: Record<keyof TabRoutes, { name: Section; icon: LucideIcon }> = {
  LibraryTab: { name: 'Library', icon: Library },
  CatalogTab: { name: 'Catalog', icon: BookOpen },
  SearchTab: { name: 'Search', icon: Search },
  OutputTab: { name: 'Output', icon: Piano },
  SettingsTab: { name: 'Settings', icon: Settings },
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeName: keyof TabRoutes;
  routeKey: string;
  selected: boolean;
}

function tabsOf({ state, navigation }: BottomTabBarProps, Tab: ComponentType<TabProps>) {
  return state.routes.map(({ key, name }, index) => (
    <Tab
      key={key}
      routeName={name as keyof TabRoutes}
      routeKey={key}
      selected={index === state.index}
      navigation={navigation}
    />
  ));
}

function controlOf({ routeName, routeKey, selected, navigation }: TabProps) {
  return {
    // iOS has no trait for a tab, and VoiceOver would not say that it can be pressed.
    role: Platform.OS === 'ios' ? 'button' : 'tab',
    'aria-label': SECTIONS[routeName].name,
    'aria-selected': selected,
    onPress() {
      // On this event, the stack of a tab that is already open goes back to its top.
      navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
      if (!selected) navigation.navigate(routeName);
    },
  } as const;
}

export function BottomTabs(props: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: props.insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabsOf(props, BottomTab)}
      </View>
    </View>
  );
}

/** Five labels share the width, so like the system's own they keep their size. */
const BottomTab = memo(function BottomTab(props: TabProps) {
  const styles = useStyles();
  const { routeName, selected } = props;
  const { name, icon } = SECTIONS[routeName];
  return (
    <Tappable
      {...controlOf(props)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon icon={icon} color={selected ? 'onAccent' : 'textSoft'} size={24} />
      </View>
      <Text
        variant="tab"
        color={selected ? 'text' : 'textSoft'}
        allowFontScaling={false}
        style={TAB_TEXT}
      >
        {name}
      </Text>
    </Tappable>
  );
});

export function Sidebar(props: BottomTabBarProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const lowWindow = useLowWindow();
  const { top, left } = props.insets;
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { width: size.sidebar + left, paddingTop: top, paddingLeft: left }]}
    >
      <ScrollView alwaysBounceVertical={false}>
        {!lowWindow && !largeText && (
          <Text variant="heading" style={styles.appName}>
            {APP_NAME}
          </Text>
        )}
        <View role="tablist" style={styles.sections}>
          {tabsOf(props, SidebarTab)}
        </View>
        <SkipToPlayer />
      </ScrollView>
    </View>
  );
}

const SidebarTab = memo(function SidebarTab(props: TabProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const lowWindow = useLowWindow();
  const { routeName, selected } = props;
  const { name, icon } = SECTIONS[routeName];
  return (
    <Tappable
      {...controlOf(props)}
      filled={selected}
      style={[styles.section, lowWindow && styles.low, selected && styles.selected]}
    >
      {!largeText && <Icon icon={icon} color={selected ? 'onAccent' : 'textSoft'} />}
      <Text variant="label" color={selected ? 'onAccent' : 'text'}>
        {name}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.hairline },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.sheet },
  pill: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.sheet },
  selected: { backgroundColor: colors.accent },
  sidebar: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.hairline },
  appName: {
    paddingLeft: space.m + space.l,
    paddingRight: space.xxxl,
    paddingTop: space.xl,
    paddingBottom: space.m,
  },
  sections: { gap: space.xs, padding: space.m },
  low: { minHeight: size.target },
  section: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderRadius: size.button / 2,
  },
}));
