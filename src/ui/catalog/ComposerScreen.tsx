import AudioLines from 'lucide-react-native/icons/audio-lines';
import Radio from 'lucide-react-native/icons/radio';
import type { Station } from '../../library/browse/station';
import { formatCount } from '../../runtime/counting';
import { useLibrary } from '../app-context';
import { Button } from '../components/controls/Button';
import { SectionHeading } from '../components/layout/SectionHeading';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { DownloadAllButton } from '../components/songs/DownloadAllButton';
import { OfflineBanner } from '../components/status/OfflineBanner';
import type { ScreenProps } from '../routes';
import { OutlineList } from './OutlineList';
import { useBrowseCatalog } from './use-browse-catalog';
import { useNoCatalog } from './use-no-catalog';
import { useOutline } from './use-outline';
import { useStation } from './use-station';

const worksHeading = (name: string) => <SectionHeading key={name} sticky title="Works" />;

export function ComposerScreen({ route }: ScreenProps<'Composer'>) {
  const name = route.params?.name ?? 'Composer';
  const browse = useBrowseCatalog();
  const noCatalog = useNoCatalog();
  const composer = useLibrary((library) => library.browse().composer(name));
  const station = useLibrary((library) => library.browse().station(name));
  const outline = useOutline(composer?.pieces);
  const { songIds } = outline;
  return (
    <CollectionScreen
      // Another composer's page starts at its top.
      key={name}
      title={composer?.fullName ?? name}
      subtitle={composer?.years}
      summary={formatCount(songIds.length, 'piece')}
      songIds={songIds}
      banner={<OfflineBanner />}
      mainAction={station?.example && <StationButton station={station} />}
      extra={<DownloadAllButton songIds={songIds} />}
      empty={noCatalog ?? { text: 'The catalog has no pieces by this composer', action: browse }}
    >
      {(frame) => <OutlineList {...frame} outline={outline} composerHeading={worksHeading} />}
    </CollectionScreen>
  );
}

function StationButton({ station }: { station: Station }) {
  const { playing, whyNot, button } = useStation(station);
  const idle = whyNot ? `Station: ${whyNot}` : 'Play Station';
  return (
    <Button
      kind="primary"
      icon={playing ? AudioLines : Radio}
      label={playing ? 'Station Playing' : idle}
      {...button}
    />
  );
}
