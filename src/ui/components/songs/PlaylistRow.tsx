import { formatCount } from '../../../runtime/counting';
import type { Playlist } from '../../../storage/records';
import { useLargeText } from '../../layout';
import { Row, type RowProps } from '../layout/Row';
import { Mosaic } from './Artwork';

interface Props extends Pick<RowProps, 'onPress' | 'action'> {
  playlist: Playlist;
  note?: string;
}

export function PlaylistRow({ playlist, note, ...row }: Props) {
  const largeText = useLargeText();
  const facts = [formatCount(playlist.songIds.length, 'song'), note].filter(Boolean);
  return (
    <Row
      {...row}
      title={playlist.name}
      detail={facts.join(' · ')}
      aria-label={[playlist.name, ...facts].join(', ')}
      leading={!largeText && <Mosaic songIds={playlist.songIds} />}
    />
  );
}
