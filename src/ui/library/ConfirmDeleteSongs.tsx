import { formatCount } from '../../runtime/counting';
import { useApp } from '../app-context';
import { Confirm } from '../components/sheets/Confirm';
import { useImportsAmong } from './use-imports-among';

interface Props {
  songIds: readonly string[];
  /** Takes the place of the usual question. */
  title?: string;
  onDone?(): void;
}

export function ConfirmDeleteSongs({ songIds, title, onDone }: Props) {
  const { bulk } = useApp();
  const imports = useImportsAmong(songIds);
  const only = imports.length === 1 && imports[0]!;
  const counted = formatCount(imports.length, 'song');
  const subject = only ? `“${only.title}” and its file` : `${counted} and their files`;
  const others =
    new Set(songIds).size > imports.length ? ' Catalog pieces are left as they are.' : '';
  return (
    <Confirm
      title={title ?? `Delete ${only ? 'this song' : counted}?`}
      text={`${subject} will be removed from this device, and from your playlists, favorites, queue and history.${others}`}
      confirmLabel="Delete"
      onConfirm={() => {
        bulk.deleteSongs(songIds);
        onDone?.();
      }}
    />
  );
}
