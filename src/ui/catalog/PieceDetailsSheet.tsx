import ExternalLink from 'lucide-react-native/icons/external-link';
import Feather from 'lucide-react-native/icons/feather';
import { StyleSheet, View } from 'react-native';
import { movementTitleOf } from '../../library/browse/works';
import type { Song } from '../../library/songs/song';
import { useApp, useLibrary, useOffline, useSong } from '../app-context';
import { Button } from '../components/controls/Button';
import { Facts } from '../components/layout/Facts';
import { Row } from '../components/layout/Row';
import { Tile } from '../components/layout/Tile';
import { useDialogs } from '../components/sheets/DialogHost';
import { Sheet } from '../components/sheets/Sheet';
import { Artwork } from '../components/songs/Artwork';
import { Text } from '../components/Text';
import { formatDuration, formatTitle, spokenDuration } from '../format';
import { useLargeText } from '../layout';
import { ImportedSongDetails } from '../library/ImportedSongDetails';
import { needsDownload } from '../needs-download';
import { useExpressionNote } from '../player/adjust/use-expression-note';
import { useOpenComposer } from '../routes';
import { space, usePalette } from '../theme';
import { useOpenPage } from '../use-open-page';
import { describeMissing, describeMovements } from './work-wording';

export function PieceDetailsSheet({ songId }: { songId: string }) {
  const song = useSong(songId);
  if (!song) return <Sheet title="This song is no longer there">{null}</Sheet>;
  return (
    <Sheet title={formatTitle(song.title)} leading={<Artwork song={song} />}>
      {song.source === 'imported' ? (
        <ImportedSongDetails song={song} />
      ) : (
        <>
          <ComposerLink song={song} />
          <MusicFacts song={song} />
          <OtherVersions song={song} />
          <Edition song={song} />
          <Movements song={song} />
        </>
      )}
    </Sheet>
  );
}

function ComposerLink({ song }: { song: Song }) {
  const { close } = useDialogs();
  const openComposer = useOpenComposer();
  const composer = useLibrary((library) => library.browse().composer(song.composer ?? ''));
  if (!composer) return <Facts facts={{ Composer: song.composerName ?? song.composer }} />;
  return (
    <Row
      opens
      title={composer.fullName}
      detail={composer.years}
      leading={<Tile icon={Feather} />}
      onPress={() => {
        close();
        openComposer(composer.name);
      }}
    />
  );
}

function MusicFacts({ song }: { song: Song }) {
  const work = useLibrary((library) => library.browse().workOf(song));
  const heardMs = useLibrary((library) => library.adjustments.heardMs(song.id));
  // An index from 1.1.0 has no count, and numbers only the movements that it has.
  const place = work && song.movement && song.movementCount;
  return (
    <Facts
      facts={{
        Work: work?.title ?? song.workTitle,
        Movement: place ? `${song.movement} of ${song.movementCount}` : undefined,
        Composed: song.year,
        Key: song.key,
        Genre: song.genre,
        Length: formatDuration(heardMs),
      }}
    />
  );
}

function OtherVersions({ song }: { song: Song }) {
  const { versions } = useLibrary((library) => library.browse());
  const others = versions.of(song.id).filter((id) => id !== song.id);
  if (others.length === 0) return null;
  return (
    <>
      <Subheading title="Other Versions" />
      {others.map((id) => (
        <PlayRow key={id} songId={id} among={[id]} titleOf={({ title }) => title} />
      ))}
    </>
  );
}

function Movements({ song }: { song: Song }) {
  const work = useLibrary((library) => library.browse().workOf(song));
  if (!work) return null;
  const detail = [describeMovements(work), describeMissing(work)].filter(Boolean).join('. ');
  return (
    <>
      <Subheading title="In This Work" detail={detail} />
      {work.songIds.map((id) => (
        <PlayRow key={id} songId={id} among={work.songIds} titleOf={movementTitleOf} />
      ))}
    </>
  );
}

function Edition({ song }: { song: Song }) {
  const { license, attribution, sourceUrl } = song;
  const expression = useExpressionNote(song);
  const openPage = useOpenPage();
  return (
    <>
      <Subheading title="This Version" />
      <Facts
        facts={{
          Expression: expression,
          Source: attribution,
          License: license,
        }}
      />
      {!!sourceUrl && (
        <Button
          kind="quiet"
          icon={ExternalLink}
          label="Open the Source"
          onPress={() => openPage(sourceUrl)}
          style={styles.link}
        />
      )}
    </>
  );
}

function Subheading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={[styles.subheading, { borderColor: usePalette().hairline }]}>
      <Text variant="longTitle" level={3}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" color="textSoft">
          {detail}
        </Text>
      )}
    </View>
  );
}

interface PlayRowProps {
  songId: string;
  /** The list that a tap queues. */
  among: readonly string[];
  titleOf(song: Song): string;
}

function PlayRow({ songId, among, titleOf }: PlayRowProps) {
  const { player } = useApp();
  const { close } = useDialogs();
  const offline = useOffline();
  const largeText = useLargeText();
  const song = useSong(songId);
  const heardMs = useLibrary((library) => library.adjustments.heardMs(songId));
  if (!song) return null;
  const outOfReach = offline && needsDownload(song);
  return (
    <Row
      title={formatTitle(titleOf(song))}
      detail={outOfReach ? 'Not downloaded' : formatDuration(heardMs)}
      aria-label={`Play ${song.title}, ${spokenDuration(heardMs)}`}
      leading={!largeText && <Artwork song={song} />}
      disabled={outOfReach}
      onPress={() => {
        close();
        player.playList(among, { startIndex: among.indexOf(songId) });
      }}
    />
  );
}

const styles = StyleSheet.create({
  subheading: {
    marginHorizontal: space.margin,
    marginTop: space.s,
    paddingTop: space.m,
    borderTopWidth: 1,
  },
  link: { alignSelf: 'flex-start', marginHorizontal: space.s },
});
