import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { useApp, useLibrary, useSong } from '../app-context';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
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
  const genres = useLibrary((library) => library.genres());
  const songIds = useMemo(() => genres.flatMap((genre) => genre.songIds), [genres]);
  const header = (
    <>
      <SectionHeading title="Sound, fonts and icons" />
      {APP_CREDITS.map((credit) => (
        <CreditRow key={credit.title} credit={credit} />
      ))}
      {songIds.length > 0 && <SectionHeading title="Catalog pieces" />}
    </>
  );
  return (
    <Screen back title="Licenses">
      <List
        header={header}
        data={songIds}
        estimatedItemSize={150}
        keyExtractor={keyOf}
        renderItem={renderPiece}
      />
    </Screen>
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
