import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Launch } from '../../application/app';
import { EmptyState, type EmptyStateProps } from '../components/status/EmptyState';
import { Text } from '../components/Text';
import { space } from '../theme';
import { APP_NAME } from './addresses';

export function LaunchScreen({ launch }: { launch: Exclude<Launch, { status: 'ready' }> }) {
  switch (launch.status) {
    case 'opening':
      return <WholeScreenMessage text="Opening your library…" />;
    case 'open-elsewhere':
      return (
        <WholeScreenMessage
          text="The player is open in another tab"
          hint="Only one tab at a time can use your library and your piano."
          action={{ label: 'Use It Here', onPress: launch.takeOver }}
        />
      );
    case 'failed':
      return (
        <WholeScreenMessage
          text="Your library couldn't be opened. Nothing has been removed"
          hint={launch.detail}
          action={{ label: 'Try Again', onPress: launch.retry }}
        />
      );
  }
}

export function WholeScreenMessage(message: EmptyStateProps) {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <Text variant="heading" level={1} style={styles.name}>
        {APP_NAME}
      </Text>
      <EmptyState {...message} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  name: { paddingTop: space.xxxl, paddingHorizontal: space.margin, textAlign: 'center' },
});
