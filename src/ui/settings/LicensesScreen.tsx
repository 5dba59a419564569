import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, useState } from 'react';
import { formatCount } from '../../runtime/counting';
import { useLibrary, useSong } from '../app-context';
import { IconButton } from '../components/controls/IconButton';
import { SearchField } from '../components/controls/SearchField';
import { List } from '../components/layout/List';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
import { useSearch } from '../search/use-search';
import { size } from '../theme';
import { useOpenPage } from '../use-open-page';

interface Credit {
  title: string;
  composer?: string;
  license?: string;
  attribution?: string;
  sourceUrl?: string;
}

const APP_CREDITS: readonly Credit[] = [
  {
    title: 'Salamander Grand Piano',
    license: 'CC BY 3.0',
    attribution:
      'Samples by Alexander Holm, selected and shortened for both piano sounds. creativecommons.org/licenses/by/3.0',
    sourceUrl: 'https://archive.org/details/SalamanderGrandPianoV3',
  },
  {
    title: 'Classical Piano MIDI Page',
    license: 'CC BY-SA 3.0 DE',
    attribution:
      'The app’s expression was fitted to performances by Bernd Krueger. creativecommons.org/licenses/by-sa/3.0/de',
    sourceUrl: 'http://www.piano-midi.de',
  },
  {
    title: 'Vienna 4x22 Piano Corpus',
    license: 'CC BY 4.0',
    attribution:
      'The app’s expression was also fitted to recordings collected by Werner Goebl. creativecommons.org/licenses/by/4.0',
    sourceUrl: 'https://github.com/CPJKU/vienna4x22',
  },
  {
    title: 'Literata',
    license: 'SIL Open Font License 1.1',
    attribution: 'Typeface by the Literata Project Authors',
    sourceUrl: 'https://github.com/googlefonts/literata',
  },
  {
    title: 'Source Sans 3',
    license: 'SIL Open Font License 1.1',
    attribution: 'Typeface by Adobe',
    sourceUrl: 'https://github.com/adobe-fonts/source-sans',
  },
  {
    title: 'Lucide',
    license: 'ISC License',
    attribution: 'Icons by the Lucide contributors, some from Feather by Cole Bemis (MIT License)',
    sourceUrl: 'https://lucide.dev/license',
  },
];

const keyOf = (songId: string) => songId;
const renderPiece = ({ item }: { item: string }) => <PieceCredit songId={item} />;

export function LicensesScreen() {
  const [query, setQuery] = useState('');
  const { pieces, versions } = useLibrary((library) => library.browse());
  const found = useSearch()(query)?.catalog;
  // Each version of a piece has a license of its own.
  const songIds = useMemo(
    () =>
      found ? [...new Set(found.flatMap((id) => versions.of(id)))] : pieces.map(({ id }) => id),
    [found, pieces, versions],
  );
  const header = (
    <>
      {!found && <AppCredits />}
      <SectionHeading title={formatCount(songIds.length, 'catalog piece')} />
    </>
  );
  return (
    <Screen back title="Licenses">
      <SearchField query={query} onChange={setQuery} />
      <List
        header={header}
        data={songIds}
        dataKey={query}
        keyExtractor={keyOf}
        renderItem={renderPiece}
      />
    </Screen>
  );
}

function AppCredits() {
  return (
    <>
      <SectionHeading title="Sound, Fonts and Icons" />
      {APP_CREDITS.map((credit) => (
        <CreditRow key={credit.title} credit={credit} />
      ))}
    </>
  );
}

function PieceCredit({ songId }: { songId: string }) {
  const song = useSong(songId);
  return song && <CreditRow credit={song} />;
}

function CreditRow({ credit }: { credit: Credit }) {
  const { title, composer, license, attribution, sourceUrl } = credit;
  const openPage = useOpenPage();
  return (
    <Row
      title={formatTitle(title)}
      detail={
        <>
          <Text variant="detail">{[composer, license].filter(Boolean).join(' · ')}</Text>
          {!!attribution && (
            <Text variant="detail" color="textSoft">
              {attribution}
            </Text>
          )}
        </>
      }
      action={
        !!sourceUrl && (
          <IconButton
            icon={ExternalLink}
            label={`Open the source of ${title}`}
            color="accent"
            iconSize={size.smallIcon}
            onPress={() => openPage(sourceUrl)}
          />
        )
      }
    />
  );
}
