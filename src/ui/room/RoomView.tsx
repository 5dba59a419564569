import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { splitTitle } from '../format';
import { CaptionedButton } from '../player/controls/CaptionedButton';
import { EmptyPlayer } from '../player/EmptyPlayer';
import { SizedText } from '../player/SizedText';
import { useIsVisible } from '../player/use-is-visible';
import { useCurrentSong } from '../player/use-player';
import { useVerse } from '../player/words/use-verse';
import { WordsOrRollButton } from '../player/words/WordsOrRollButton';
import { WordsOrRoll } from '../player/WordsOrRoll';
import { size, space } from '../theme';
import { Problem, useProblem } from './Problem';
import type { RoomScale } from './room-scale';
import { RoomControls } from './RoomControls';
import { RoomStatus } from './RoomStatus';

interface Props {
  scale: RoomScale;
  onClose(): void;
}

/** The player as it is read from several metres away. */
export function RoomView({ scale, onClose }: Props) {
  const song = useCurrentSong();
  const problem = useProblem();
  const isVisible = useIsVisible();
  const gap = (scale.isLow ? space.s : space.m) * scale.controls;
  const names = <TitleAndComposer scale={scale} isVisible={isVisible} />;
  return (
    <View
      style={[
        styles.fill,
        { gap, paddingVertical: gap, paddingHorizontal: space.margin * scale.controls },
      ]}
    >
      <View style={styles.top}>
        <View style={styles.fill}>{scale.isUpright ? <RoomStatus scale={scale} /> : names}</View>
        <WordsOrRollButton scale={scale.controls} />
        <CaptionedButton
          icon={X}
          label="Close"
          aria-label="Close Room View"
          scale={scale.controls}
          onPress={onClose}
        />
      </View>
      {scale.isUpright && names}
      {problem ? <Problem {...problem} scale={scale} /> : <WordsOrRoll isVisible={isVisible} />}
      {song ? (
        <RoomControls scale={scale} />
      ) : (
        <View style={styles.empty}>
          <EmptyPlayer level={1} />
        </View>
      )}
    </View>
  );
}

/** A name of more letters than this is set smaller. */
const LONG_NAME_LETTERS = 26;

function TitleAndComposer({ scale, isVisible }: { scale: RoomScale; isVisible: boolean }) {
  const song = useCurrentSong();
  const verse = useVerse(isVisible);
  if (!song) return null;
  const { work, name } = splitTitle(song.title);
  const lineCount = scale.isLow ? 1 : 2;
  return (
    <View>
      <SizedText
        variant="title"
        level={1}
        aria-label={song.title}
        size={(name.length > LONG_NAME_LETTERS ? 22 : 30) * scale.title}
        numberOfLines={scale.isUpright ? 3 : lineCount}
      >
        {name}
      </SizedText>
      <View style={[styles.byline, { columnGap: space.xl * scale.text }]}>
        <SizedText
          color="textSoft"
          size={20 * scale.text}
          numberOfLines={lineCount}
          style={styles.composer}
        >
          {[song.composer, work].filter(Boolean).join(' · ')}
        </SizedText>
        {!!verse && (
          <SizedText variant="label" color="accent" size={20 * scale.text}>
            {verse}
          </SizedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  byline: { flexDirection: 'row', flexWrap: 'wrap' },
  composer: { flexShrink: 1 },
  empty: { width: '100%', maxWidth: size.paneMax, alignSelf: 'center' },
});
