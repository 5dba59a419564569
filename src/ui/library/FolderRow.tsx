import FolderIcon from 'lucide-react-native/icons/folder';
import type { Subfolder } from '../../library/library';
import { formatCount } from '../../runtime/counting';
import { Row, type RowProps } from '../components/layout/Row';
import { Tile } from '../components/layout/Tile';

interface Props extends Partial<RowProps> {
  folder: Subfolder;
}

export function FolderRow({ folder: { name, songCount }, ...props }: Props) {
  const detail = formatCount(songCount, 'song');
  return (
    <Row
      {...props}
      title={name}
      detail={detail}
      aria-label={`${name}, folder, ${detail}`}
      leading={<Tile icon={FolderIcon} />}
    />
  );
}
