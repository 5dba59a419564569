import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { PieceDetailsSheet } from '../catalog/PieceDetailsSheet';
import { IconButton } from '../components/controls/IconButton';
import { Tappable } from '../components/controls/Tappable';
import { Icon } from '../components/Icon';
import { useDialogs } from '../components/sheets/DialogHost';
import { useFavorite } from '../components/songs/use-favorite';
import { Text } from '../components/Text';
import { formatTitle, isLongTitle } from '../format';
import { useLargeText } from '../layout';
import { useOpenComposer } from '../routes';
import { radius, size, space } from '../theme';
import { SolidHeart } from './controls/solid-icons';
import { useCurrentSong } from './use-player';

const MARK_SIZE = 18;

/** The current piece's title and composer, which lead to its details and to the composer's page. */
export function TitleAndComposer({ level }: { level: 1 | 2 }) {
  const dialogs = useDialogs();
  const largeText = useLargeText();
  const song = useCurrentSong();
  if (!song) return null;
  const face = isLongTitle(song.title) ? 'longTitle' : 'heading';
  return (
    <View>
      <View style={styles.titleLine}>
        <View role="heading" aria-level={level} style={styles.words}>
          <Tappable
            accessibilityHint="Shows the details of the piece"
            onPress={() => dialogs.open(<PieceDetailsSheet songId={song.id} />)}
            style={[styles.link, styles.title]}
          >
            <Text variant={largeText ? 'label' : face} style={styles.text}>
              {formatTitle(song.title)}
            </Text>
            <Icon icon={Info} color="textSoft" size={MARK_SIZE} />
          </Tappable>
        </View>
        <FavoriteButton songId={song.id} />
      </View>
      {!!song.composer && <ComposerName name={song.composer} hasPage={song.source === 'catalog'} />}
    </View>
  );
}

function ComposerName({ name, hasPage }: { name: string; hasPage: boolean }) {
  const openComposer = useOpenComposer();
  const variant = useLargeText() ? 'detail' : 'body';
  const text = (
    <Text variant={variant} color={hasPage ? 'accent' : 'textSoft'} style={styles.text}>
      {name}
    </Text>
  );
  if (!hasPage) return text;
  return (
    <Tappable
      aria-label={`Open the page of ${name}`}
      onPress={() => openComposer(name)}
      style={[styles.link, styles.composer]}
    >
      {text}
      <Icon icon={ChevronRight} color="accent" size={MARK_SIZE} />
    </Tappable>
  );
}

function FavoriteButton({ songId }: { songId: string }) {
  const { favorite, toggle } = useFavorite(songId);
  return (
    <IconButton
      role="switch"
      aria-checked={favorite}
      label="Favorite"
      icon={favorite ? SolidHeart : Heart}
      color={favorite ? 'accent' : 'textSoft'}
      onPress={toggle}
      style={styles.heart}
    />
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  link: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginLeft: -space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.artwork,
  },
  // Each target reaches away from the other, so that the two lines still read as one block.
  title: { paddingTop: space.l },
  composer: { alignSelf: 'flex-start', gap: space.xs, paddingBottom: space.l },
  text: { flexShrink: 1 },
  heart: { marginRight: -space.s, marginTop: space.s, marginBottom: -space.s },
});
