import { memo, useMemo, useState } from 'react';
import {
  bestKnownComposers,
  byRenown,
  composersMatching,
  initialOf,
  type Composer,
} from '../../library/browse/composers';
import { bestKnown } from '../../library/browse/fame';
import { groupBy } from '../../runtime/grouping';
import { useLibrary, useSong } from '../app-context';
import { SearchField } from '../components/controls/SearchField';
import { List } from '../components/layout/List';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Artwork } from '../components/songs/Artwork';
import { EmptyState } from '../components/status/EmptyState';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useLargeText } from '../layout';
import { useStack } from '../routes';
import { useNoCatalog } from './use-no-catalog';
import { usePieceCounts } from './use-piece-counts';

const BEST_KNOWN_COUNT = 6;
/** Up to this many names need no headings to be found. */
const SHORT_LIST = 20;

type Item = { readonly key: string } & ({ heading: string } | { composer: Composer });

const rowsOf = (composers: readonly Composer[], section = ''): Item[] =>
  composers.map((composer) => ({ key: `${section}\n${composer.name}`, composer }));

const sectionOf = (heading: string, composers: readonly Composer[]): Item[] =>
  composers.length > 0 ? [{ key: heading, heading }, ...rowsOf(composers, heading)] : [];

function itemsOf(composers: readonly Composer[], query: string): Item[] {
  if (query.trim()) return rowsOf(composersMatching(composers, query).sort(byRenown));
  if (composers.length <= SHORT_LIST) return rowsOf(composers);
  return [
    ...sectionOf('Best Known', bestKnownComposers(composers, BEST_KNOWN_COUNT)),
    ...[...groupBy(composers, initialOf)].flatMap(([letter, some]) => sectionOf(letter, some)),
  ];
}

const keyOf = (item: Item) => item.key;
const typeOf = (item: Item) => ('heading' in item ? 'heading' : 'composer');
const renderItem = ({ item }: { item: Item }) =>
  'heading' in item ? (
    <SectionHeading sticky title={item.heading} />
  ) : (
    <ComposerRow composer={item.composer} />
  );

export function ComposersScreen() {
  const [query, setQuery] = useState('');
  const noCatalog = useNoCatalog();
  const composers = useLibrary((library) => library.browse().composers());
  const items = useMemo(() => itemsOf(composers, query), [composers, query]);
  const headings = useMemo(
    () => items.flatMap((item, index) => ('heading' in item ? index : [])),
    [items],
  );
  if (composers.length === 0) {
    return (
      <Screen back title="Composers">
        {noCatalog && <EmptyState {...noCatalog} />}
      </Screen>
    );
  }
  return (
    <Screen back title="Composers">
      <OfflineBanner />
      <SearchField query={query} onChange={setQuery} subject="Composer's name" />
      {items.length === 0 ? (
        <EmptyState underField text={`No composer is called “${query.trim()}”`} />
      ) : (
        <List
          data={items}
          dataKey={query}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderItem}
          stickyHeaderIndices={headings}
        />
      )}
    </Screen>
  );
}

const ComposerRow = memo(function ComposerRow({ composer }: { composer: Composer }) {
  const { name, fullName, years, pieces } = composer;
  const stack = useStack();
  const largeText = useLargeText();
  const song = useSong(useMemo(() => (bestKnown(pieces, 1)[0] ?? pieces[0])?.id, [pieces]));
  const facts = [years, ...usePieceCounts(pieces)].filter(Boolean);
  return (
    <Row
      opens
      title={fullName}
      detail={facts.join(' · ')}
      aria-label={[fullName, ...facts].join(', ')}
      leading={!largeText && <Artwork song={song} />}
      onPress={() => stack.navigate('Composer', { name })}
    />
  );
});
