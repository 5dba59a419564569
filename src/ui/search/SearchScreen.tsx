import { memo, useState } from 'react';
import type { SearchResults } from '../../library/search/search';
import { formatCount, formatNumber } from '../../runtime/counting';
import { useNoCatalog } from '../catalog/use-no-catalog';
import { Button } from '../components/controls/Button';
import { SearchField } from '../components/controls/SearchField';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { useDeferred } from '../components/layout/use-deferred';
import { SongList, type Insert } from '../components/songs/SongList';
import { EmptyState } from '../components/status/EmptyState';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { Text } from '../components/Text';
import { useImportedSongItems } from '../library/use-imported-song-items';
import { Suggestions } from './Suggestions';
import { useRememberSearch, useSearch } from './use-search';

/**
 * While both groups have results, the first shows only this many, so that the second stays in
 * sight.
 */
const CATALOG_PREVIEW = 3;

export function SearchScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Search">
      <SearchField query={query} onChange={setQuery} />
      <Outcome query={useDeferred(query)} onChoose={setQuery} />
    </Screen>
  );
}

const Outcome = memo(function Outcome({
  query,
  onChoose,
}: {
  query: string;
  onChoose(query: string): void;
}) {
  const noCatalog = useNoCatalog();
  const results = useSearch()(query);
  if (!results) return <Suggestions onChoose={onChoose} />;
  if (results.catalog.length + results.myMidi.length > 0) {
    return <Groups query={query} {...results} />;
  }
  if (noCatalog) return <EmptyState underField {...noCatalog} />;
  if (results.isIndexing) return <EmptyState underField text="Searching…" />;
  return (
    <EmptyState
      underField
      text={`Nothing matches “${query.trim()}”`}
      hint="Try the composer, or one word of the title."
    />
  );
});

function Groups({ query, catalog, myMidi, isExact }: SearchResults & { query: string }) {
  const extraItems = useImportedSongItems();
  const [unfoldedFor, setUnfoldedFor] = useState<string>();
  const folded = unfoldedFor !== query && myMidi.length > 0 && catalog.length > CATALOG_PREVIEW + 1;
  const pieces = folded ? catalog.slice(0, CATALOG_PREVIEW) : catalog;
  const songIds = pieces.concat(myMidi);
  const noun = isExact ? 'result' : 'close result';
  useRememberSearch(query, songIds);

  const inserts: Insert[] = [];
  if (catalog.length > 0) inserts.push(heading('Catalog', 0, formatCount(catalog.length, noun)));
  if (folded) {
    const label = `Show All ${formatNumber(catalog.length)}`;
    const element = (
      <Button key="all" kind="quiet" label={label} onPress={() => setUnfoldedFor(query)} />
    );
    inserts.push({ before: pieces.length, element });
  }
  if (myMidi.length > 0)
    inserts.push(heading('My MIDI', pieces.length, formatCount(myMidi.length, noun)));

  return (
    <>
      {catalog.length > 0 && <OfflineBanner />}
      <SongList dataKey={query} songIds={songIds} inserts={inserts} extraItems={extraItems} />
    </>
  );
}

function heading(title: string, before: number, count: string): Insert {
  const counted = (
    <Text variant="detail" color="textSoft" aria-live="polite">
      {count}
    </Text>
  );
  const element = <SectionHeading key={title} sticky title={title} action={counted} />;
  return { before, sticky: true, element };
}
