import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { IconButton } from './IconButton';

/** The three dots that open the menu of a song, a playlist or a folder. */
export function MenuButton(props: { label: string; onPress(): void }) {
  return <IconButton icon={EllipsisVertical} color="textSoft" {...props} />;
}
