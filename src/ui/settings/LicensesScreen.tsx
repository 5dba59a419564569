import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useApp, useLibrary, useSong } from '../app-context';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { formatCount, formatTitle } from '../format';
import { useSearch } from '../search/use-search';
import { size } from '../theme';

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
  const genres = useLibrary((library) => library.genres());
  const found = useSearch(query)?.catalog;
  const songIds = useMemo(() => found ?? genres.flatMap((genre) => genre.songIds), [found, genres]);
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
  const { notices } = useApp();
  const open = (url: string) =>
    Linking.openURL(url).catch(() =>
      notices.post({ tone: 'error', text: "That page couldn't be opened" }),
    );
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
            onPress={() => void open(sourceUrl)}
          />
        )
      }
    />
  );
}
