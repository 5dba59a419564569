import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApp, useSetting } from '../app-context';
import { Button } from '../components/controls/Button';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout/Row';
import { SectionHeading } from '../components/layout/SectionHeading';
import { EmptyState } from '../components/status/EmptyState';
import { Text } from '../components/Text';
import { size, space } from '../theme';
import { useSearch } from './use-search';

/** Only those that find something are offered. Together they show what kinds of words work. */
// prettier-ignore
const IDEAS = [
  'Chopin', 'Clair de lune', 'Moonlight Sonata', 'Für Elise', 'Scott Joplin', 'Christmas', 'Waltz',
  'Wedding', 'Lullaby', 'Happy Birthday', 'Amazing Grace', 'Mozart',
];

const HINT = 'Type at least 2 characters. Close is good enough.';

/** What Search shows before there is a query: the recent ones, and some to try. */
export function Suggestions({ onChoose }: { onChoose(query: string): void }) {
  const { settings } = useApp();
  const recent = useSetting('recentSearches');
  const search = useSearch();
  const ideas = IDEAS.filter((idea) => search(idea)?.isExact);
  if (recent.length + ideas.length === 0) {
    return <EmptyState underField text="Search the catalog and My MIDI" hint={HINT} />;
  }

  const clear = (
    <Button
      kind="quiet"
      label="Clear"
      aria-label="Clear recent searches"
      onPress={() => settings.update({ recentSearches: [] })}
    />
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Text variant="detail" color="textSoft" style={styles.hint}>
        {HINT}
      </Text>
      {recent.length > 0 && <SectionHeading first title="Recent" action={clear} />}
      {recent.map((query) => (
        <Row
          key={query}
          title={query}
          aria-label={`Search again for ${query}`}
          leading={<Icon icon={History} color="textSoft" size={size.smallIcon} />}
          style={styles.recent}
          onPress={() => onChoose(query)}
        />
      ))}
      {ideas.length > 0 && <SectionHeading first={recent.length === 0} title="Suggestions" />}
      <View style={styles.ideas}>
        {ideas.map((idea) => (
          <Button key={idea} label={idea} onPress={() => onChoose(idea)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: size.toastRoom },
  hint: { paddingHorizontal: space.margin },
  recent: { minHeight: size.button },
  ideas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.margin,
    paddingTop: space.m,
  },
});
