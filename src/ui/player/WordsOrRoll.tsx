import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeferred } from '../components/layout/use-deferred';
import { Artwork } from '../components/songs/Artwork';
import { paperOf, radius } from '../theme';
import { Roll } from './roll/Roll';
import { useCurrentSong } from './use-player';
import { useWords } from './words/use-words';
import { Words } from './words/Words';

/** With less room than this, the roll is left out. */
const LEAST_ROLL_HEIGHT = 56;

interface Area {
  width: number;
  height: number;
  isVisible: boolean;
}

/** Reanimated knows the setting at once, but only as it was at launch. */
function useReduceMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** The words or the roll, in whatever room is left over. */
export function WordsOrRoll({ isVisible }: Pick<Area, 'isVisible'>) {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const { lines, areShown: areWanted } = useWords();
  const areShown = useDeferred(areWanted);
  const area = { width, height, isVisible };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={StyleSheet.absoluteFill}>
        {areShown && lines.length > 0 && height > 0 && <Words lines={lines} {...area} />}
        {!areShown && <RollOrArtwork {...area} />}
      </View>
    </View>
  );
}

function RollOrArtwork({ width, height, isVisible }: Area) {
  const song = useCurrentSong();
  const still = useReduceMotion() && song;
  if (height < LEAST_ROLL_HEIGHT) return null;
  if (!still)
    return <Roll paperColor={paperOf(song)} width={width} height={height} isVisible={isVisible} />;
  return (
    <View
      accessible
      role="img"
      aria-label="Artwork"
      style={[styles.sheet, { backgroundColor: paperOf(song) }]}
    >
      <Artwork song={song} size={Math.min(width, height)} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  sheet: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.artwork },
});
