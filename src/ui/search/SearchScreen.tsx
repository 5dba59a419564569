import { memo, useState } from 'react';
import type { SearchResults } from '../../library/library';
import { useLibraryLoaded } from '../app-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SectionHeading } from '../components/SectionHeading';
import { SongList, type Insert } from '../components/SongList';
import { Text } from '../components/Text';
import { useDeferred } from '../components/use-deferred';
import { formatCount, formatNumber, formatTitle } from '../format';
import { useImportedSongItems } from '../library/use-imported-song-items';
import { useSearch } from './use-search';

/** While both groups have results, the first shows only so many, lest it bury the second. */
const CATALOG_PREVIEW = 3;

export function SearchScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Search">
      <SearchField query={query} onChange={setQuery} />
      <Outcome query={useDeferred(query)} />
    </Screen>
  );
}

const Outcome = memo(function Outcome({ query }: { query: string }) {
  const loaded = useLibraryLoaded();
  const results = useSearch(query);
  if (!results) {
    return (
      <EmptyState
        underField
        text="Search the catalog and My MIDI"
        hint={formatTitle('Type at least 2 characters, such as “Chopin” or “BWV 772”.')}
      />
    );
  }
  if (results.catalog.length + results.myMidi.length > 0)
    return <Groups query={query} {...results} />;
  if (!loaded) return <EmptyState underField text="Loading…" />;
  return (
    <EmptyState
      underField
      text={`Nothing matches “${query.trim()}”`}
      hint="Try fewer or shorter words."
    />
  );
});

function Groups({ query, catalog, myMidi }: SearchResults & { query: string }) {
  const extraItems = useImportedSongItems();
  const [unfoldedFor, setUnfoldedFor] = useState<string>();
  const folded = unfoldedFor !== query && myMidi.length > 0 && catalog.length > CATALOG_PREVIEW + 1;
  const pieces = folded ? catalog.slice(0, CATALOG_PREVIEW) : catalog;

  const inserts: Insert[] = [];
  if (catalog.length > 0) inserts.push(heading('Catalog', 0, catalog.length));
  if (folded) {
    const label = `Show All ${formatNumber(catalog.length)}`;
    const element = (
      <Button key="all" kind="quiet" label={label} onPress={() => setUnfoldedFor(query)} />
    );
    inserts.push({ before: pieces.length, element });
  }
  if (myMidi.length > 0) inserts.push(heading('My MIDI', pieces.length, myMidi.length));

  return (
    <>
      {catalog.length > 0 && <OfflineBanner />}
      <SongList
        dataKey={query}
        songIds={pieces.concat(myMidi)}
        inserts={inserts}
        extraItems={extraItems}
      />
    </>
  );
}

function heading(title: string, before: number, count: number): Insert {
  const counted = (
    <Text variant="detail" color="textSoft" aria-live="polite">
      {formatCount(count, 'result')}
    </Text>
  );
  const element = <SectionHeading key={title} sticky title={title} action={counted} />;
  return { before, sticky: true, element };
}
