import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useLibrary, useOffline } from '../../app-context';
import { needsDownload } from '../../needs-download';
import { Banner } from './Banner';

/** Given `songIds`, it shows only if being offline keeps one of them from playing. */
export function OfflineBanner({ songIds }: { songIds?: readonly string[] }) {
  const offline = useOffline();
  const matters = useLibrary(
    (library) => offline && (songIds?.some((id) => needsDownload(library.song(id))) ?? true),
  );
  return matters && <Banner icon={CloudOff} text="Offline — showing downloaded pieces" />;
}
