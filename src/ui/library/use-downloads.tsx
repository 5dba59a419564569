import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary } from '../app-context';
import { Confirm } from '../components/sheets/Confirm';
import { useDialogs } from '../components/sheets/DialogHost';
import { formatSize } from '../format';

/** The downloaded pieces, as both the Library and Settings show and clear them. */
export function useDownloads() {
  const { library, notices } = useApp();
  const dialogs = useDialogs();
  const { songIds, sizeBytes } = useLibrary(() => library.downloaded());
  const pieces = formatCount(songIds.length, 'piece');
  const confirm = (
    <Confirm
      title="Clear downloads?"
      text={`This frees ${formatSize(sizeBytes)}, and ${pieces} will need a connection to play again. My MIDI, playlists and favorites are kept.`}
      confirmLabel="Clear"
      onConfirm={() => notices.report(library.clearDownloads())}
    />
  );
  return {
    songIds,
    summary: `${pieces} · ${formatSize(sizeBytes)}`,
    clear: { label: 'Clear Downloads', icon: Trash, onPress: () => dialogs.open(confirm) },
  };
}
