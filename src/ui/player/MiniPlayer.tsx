import { View } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { Artwork } from '../components/Artwork';
import { Button } from '../components/Button';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
import { useLargeText, useLayout } from '../layout';
import { size, space, themedStyles } from '../theme';
import { useLostLinkOffer } from './LostLinkOffer';
import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';
import { useCurrentSong, usePlayer } from './use-player';
import { usePositionMs } from './use-position';
import { useSeen } from './use-seen';
import { useStatus } from './use-status';

interface Props {
  onOpen(): void;
}

const PROGRESS_HEIGHT = 3;
const UPDATE_EVERY_MS = 1000;

/** Takes no room while there is nothing to play. */
export function MiniPlayer({ onOpen }: Props) {
  const styles = useStyles();
  const song = useCurrentSong();
  const { words, brass, color } = useStatus();
  const offer = useLostLinkOffer();
  const largeText = useLargeText();
  const skips = useLayout() !== 'phone' && !brass;
  if (!song) return null;

  return (
    <View style={[styles.bar, brass && styles.band]}>
      <Progress />
      <View style={styles.row}>
        <Tappable
          aria-label={`Open Now Playing: ${song.title}, ${words}`}
          filled={brass}
          onPress={onOpen}
          style={[styles.song, brass && styles.onBand]}
        >
          {!largeText && <Artwork song={song} size={size.target} />}
          <View style={styles.words}>
            <Text
              variant={largeText ? 'tab' : 'label'}
              color={brass ? color : 'text'}
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {formatTitle(song.title)}
            </Text>
            <Text variant={largeText ? 'tab' : 'detail'} color={color} numberOfLines={1}>
              {words}
            </Text>
          </View>
        </Tappable>
        {skips && <SkipButton to="previous" diameter={size.button} />}
        <PlayButton diameter={size.target} style={brass && styles.onBand} />
        {skips && <SkipButton to="next" diameter={size.button} />}
      </View>
      {offer && <Button kind="quiet" {...offer.action} style={styles.offer} />}
    </View>
  );
}

function Progress() {
  const styles = useStyles();
  const durationMs = usePlayer((now) => now.durationMs);
  const positionMs = usePositionMs(UPDATE_EVERY_MS, useSeen());
  const fraction = durationMs > 0 ? clamp(positionMs / durationMs, 0, 1) : 0;
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  band: { backgroundColor: colors.accent },
  onBand: { outlineColor: colors.onAccent, outlineOffset: -3 },
  track: { backgroundColor: colors.hairline },
  done: { height: PROGRESS_HEIGHT, backgroundColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.m },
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
