import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useStore } from 'zustand';
import { useApp, useLibrary, useOffline } from '../../app-context';
import { needsDownload } from '../../needs-download';
import { Button } from '../controls/Button';
import { downloadNotice } from './download-notice';

/** Shown only while some of the songs are not on the device. */
export function DownloadAllButton({ songIds }: { songIds: readonly string[] }) {
  const {
    library: { downloadAll },
    notices,
  } = useApp();
  const offline = useOffline();
  const busy = useStore(downloadAll.state, (state) => state.progress !== undefined);
  const wanted = useLibrary((library) =>
    songIds.some((songId) => needsDownload(library.song(songId))),
  );
  if (!wanted) return null;
  return (
    <Button
      kind="quiet"
      icon={CircleArrowDown}
      label="Download All"
      disabled={offline || busy}
      onPress={() => downloadAll.start(songIds, (outcome) => notices.post(downloadNotice(outcome)))}
    />
  );
}
