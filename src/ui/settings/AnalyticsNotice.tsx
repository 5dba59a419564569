import { View } from 'react-native';
import { useApp, useSetting } from '../app-context';
import { Button } from '../components/controls/Button';
import { SwitchRow } from '../components/controls/SwitchRow';
import { useRootStack } from '../routes';
import { radius, space, themedStyles } from '../theme';
import { ANALYTICS_TITLE } from './AnalyticsSwitch';

/** A build that has an analytics address sends nothing until the listener has answered this. */
export function AnalyticsNotice() {
  const { settings, analyticsId } = useApp();
  const styles = useStyles();
  const root = useRootStack();
  const isSharing = useSetting('analytics');
  const isSeen = useSetting('analyticsNoticeSeen');
  if (isSeen || !analyticsId) return null;

  function openPrivacy() {
    // With `initial` false, Back has Settings to go to even if its tab has not been opened yet.
    const params = { screen: 'Privacy', initial: false } as const;
    root.navigate('Home', { screen: 'SettingsTab', params });
  }

  return (
    <View role="region" aria-label="Analytics" style={styles.card}>
      <SwitchRow
        title={ANALYTICS_TITLE}
        detail="Counts plays, imports and connections under a random id. Never a title."
        value={isSharing}
        onChange={(analytics) => settings.update({ analytics })}
      />
      <View style={styles.buttons}>
        <Button kind="quiet" label="About Privacy" onPress={openPrivacy} />
        <Button
          kind="quiet"
          label="Got It"
          onPress={() => settings.update({ analyticsNoticeSeen: true })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.artwork,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.s,
    paddingBottom: space.xs,
  },
}));
