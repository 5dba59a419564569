import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibraryLoaded } from '../app-context';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { SongList, type Insert } from '../components/SongList';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { formatCount } from '../format';
import { useImportedSongItems } from '../library/use-imported-song-items';
import { size, space } from '../theme';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const inputRef = useRef<TextInput>(null);

  function clear() {
    setQuery('');
    inputRef.current?.focus();
  }

  return (
    <Screen title="Search">
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          role="searchbox"
          label="Search by title or composer"
          placeholder="Title or composer"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon icon={Search} color="textSoft" size={size.smallIcon} />}
          trailing={
            query !== '' && (
              <IconButton
                icon={X}
                label="Clear search"
                color="textSoft"
                iconSize={size.smallIcon}
                onPress={clear}
              />
            )
          }
        />
      </View>
      <Results query={deferredQuery} />
    </Screen>
  );
}

const Results = memo(function Results({ query }: { query: string }) {
  const { library } = useApp();
  const loaded = useLibraryLoaded();
  const focused = useIsFocused();
  const extraItems = useImportedSongItems();
  // Searches again when the library changes, but not while another tab is open.
  useStore(library.changes, ({ revision }) => focused && revision);

  const results = library.search(query);
  if (!results) {
    return (
      <EmptyState
        text="Search the catalog and My MIDI"
        hint="Type at least 2 characters, such as “Chopin” or “BWV 772”."
      />
    );
  }
  const { catalog, myMidi } = results;
  if (catalog.length + myMidi.length === 0) {
    return loaded ? (
      <EmptyState text={`Nothing matches “${query.trim()}”`} hint="Try fewer or shorter words." />
    ) : (
      <EmptyState text="Loading…" />
    );
  }
  return (
    <>
      {catalog.length > 0 && <OfflineBanner />}
      <SongList
        dataKey={query}
        songIds={catalog.concat(myMidi)}
        inserts={[...heading('Catalog', 0, catalog), ...heading('My MIDI', catalog.length, myMidi)]}
        extraItems={extraItems}
      />
    </>
  );
});

function heading(title: string, before: number, songIds: readonly string[]): Insert[] {
  if (songIds.length === 0) return [];
  const count = (
    <Text variant="detail" color="textSoft" aria-live="polite">
      {formatCount(songIds.length, 'result')}
    </Text>
  );
  const element = <SectionHeading key={title} sticky title={title} action={count} />;
  return [{ before, sticky: true, element }];
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.margin, paddingBottom: space.m },
});
