import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../runtime/counting';
import { useLibrary } from '../app-context';
import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { SectionHeading } from '../components/layout/SectionHeading';
import { useDialogs } from '../components/sheets/DialogHost';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { DownloadAllButton } from '../components/songs/DownloadAllButton';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useLargeText } from '../layout';
import { useOpenComposer, type ScreenProps } from '../routes';
import { size, space } from '../theme';
import { JumpSheet } from './JumpSheet';
import { OutlineList } from './OutlineList';
import { useBrowseCatalog } from './use-browse-catalog';
import { useNoCatalog } from './use-no-catalog';
import { useOutline } from './use-outline';

export function GenreScreen({ route }: ScreenProps<'Genre'>) {
  const { genre } = route.params;
  const dialogs = useDialogs();
  const browse = useBrowseCatalog();
  const noCatalog = useNoCatalog();
  const [jump, setJump] = useState<{ key: string }>();
  const outline = useOutline(
    useLibrary((library) => library.genres().find(({ name }) => name === genre)?.pieces),
  );
  const { songIds, headings } = outline;
  const composers = headings.flatMap((it) => (it.kind === 'composer' ? it.composer : []));
  const chooseComposer = () =>
    dialogs.open(<JumpSheet composers={composers} onChoose={(key) => setJump({ key })} />);
  return (
    <CollectionScreen
      title={genre}
      summary={formatCount(songIds.length, 'piece')}
      songIds={songIds}
      banner={<OfflineBanner />}
      actions={composers.length > 1 && <JumpButton onPress={chooseComposer} />}
      extra={<DownloadAllButton songIds={songIds} />}
      empty={noCatalog ?? { text: 'The catalog has no pieces in this genre', action: browse }}
    >
      {(frame) => (
        <OutlineList {...frame} outline={outline} composerHeading={composerHeading} jump={jump} />
      )}
    </CollectionScreen>
  );
}

/** In a narrower window, the button's word would leave the bar no room for "Romantic". */
const WORDED_FROM_WIDTH = 385;

function JumpButton({ onPress }: { onPress(): void }) {
  const props = { icon: ArrowDownAZ, onPress };
  const isNarrow = useWindowDimensions().width < WORDED_FROM_WIDTH;
  return useLargeText() || isNarrow ? (
    <IconButton {...props} label="Jump to a Composer" color="accent" />
  ) : (
    <Button {...props} kind="quiet" label="Jump" aria-label="Jump to a Composer" />
  );
}

const composerHeading = (name: string) => <ComposerHeading key={name} name={name} />;

function ComposerHeading({ name }: { name: string }) {
  const openComposer = useOpenComposer();
  return (
    <SectionHeading
      sticky
      title={name}
      action={
        <IconButton
          icon={ChevronRight}
          label={`Open the page of ${name}`}
          color="accent"
          iconSize={size.smallIcon}
          onPress={() => openComposer(name)}
          style={styles.opener}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The button's target hangs outside the heading, which keeps its height.
  opener: { marginVertical: -space.s, marginRight: -space.m },
});
