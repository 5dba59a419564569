import { View } from 'react-native';
import { Button } from '../components/controls/Button';
import { Tappable } from '../components/controls/Tappable';
import { Artwork } from '../components/songs/Artwork';
import { Text } from '../components/Text';
import { splitTitle } from '../format';
import { useLargeText } from '../layout';
import { size, space, themedStyles } from '../theme';
import { PlayButton } from './controls/PlayButton';
import { SkipButton } from './controls/SkipButton';
import { ProgressLine } from './ProgressLine';
import { useLostLinkOffer } from './status/LostLinkOffer';
import { useStatus } from './status/use-status';
import { useCurrentSong } from './use-player';

interface Props {
  /** What a tap on the title does, for a screen reader. */
  action: string;
  onPress(): void;
  hasPrevious?: boolean;
}

const PROGRESS_HEIGHT = 3;

/** Takes no room while there is nothing to play. */
export function MiniPlayer({ action, onPress, hasPrevious }: Props) {
  const styles = useStyles();
  const song = useCurrentSong();
  const { words, isReconnecting, color } = useStatus();
  const offer = useLostLinkOffer();
  const largeText = useLargeText();
  if (!song) return null;
  const { work, name } = splitTitle(song.title);
  const onBand = { filled: isReconnecting, style: isReconnecting && styles.onBand };

  return (
    <View style={[styles.bar, isReconnecting && styles.band]}>
      <ProgressLine height={PROGRESS_HEIGHT} />
      <View style={styles.row}>
        <Tappable
          aria-label={`${action}: ${song.title}, ${words}`}
          filled={isReconnecting}
          onPress={onPress}
          style={[styles.song, isReconnecting && styles.onBand]}
        >
          {!largeText && <Artwork song={song} size={size.target} />}
          <View style={styles.words}>
            {!!work && !largeText && (
              <Text variant="tab" color={isReconnecting ? color : 'text'} numberOfLines={1}>
                {work}
              </Text>
            )}
            <Text
              variant={largeText ? 'tab' : 'label'}
              color={isReconnecting ? color : 'text'}
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {name}
            </Text>
            <Text variant={largeText || work ? 'tab' : 'detail'} color={color} numberOfLines={1}>
              {words}
            </Text>
          </View>
        </Tappable>
        {hasPrevious && <SkipButton to="previous" diameter={size.button} {...onBand} />}
        <PlayButton diameter={size.target} style={isReconnecting && styles.onBand} />
        <SkipButton to="next" diameter={hasPrevious ? size.button : size.target} {...onBand} />
      </View>
      {offer && <Button kind="quiet" {...offer.action} style={styles.offer} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  band: { backgroundColor: colors.accent },
  onBand: { outlineColor: colors.onAccent, outlineOffset: -3 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  song: {
    flex: 1,
    minHeight: size.miniPlayer - PROGRESS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  offer: { borderRadius: 0, borderTopWidth: 1, borderColor: colors.hairline },
}));
