import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useFavorite } from '../components/use-favorite';
import { formatTitle, isLongTitle } from '../format';
import { useLargeText } from '../layout';
import { space } from '../theme';
import { SolidHeart } from './solid-icons';
import { useCurrentSong } from './use-player';

/** The current piece's title and composer, and the heart that keeps it. */
export function Names({ level }: { level: 1 | 2 }) {
  const largeText = useLargeText();
  const song = useCurrentSong();
  if (!song) return null;
  const face = isLongTitle(song.title) ? 'longTitle' : 'heading';
  return (
    <View style={styles.names}>
      <View style={styles.words}>
        <Text variant={largeText ? 'label' : face} level={level}>
          {formatTitle(song.title)}
        </Text>
        {!!song.composer && (
          <Text variant={largeText ? 'detail' : 'body'} color="textSoft">
            {song.composer}
          </Text>
        )}
      </View>
      <FavoriteButton songId={song.id} />
    </View>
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
  names: { flexDirection: 'row', alignItems: 'center', marginTop: space.m },
  words: { flex: 1 },
  heart: { marginRight: -space.s },
});
