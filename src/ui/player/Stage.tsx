import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Artwork } from '../components/Artwork';
import { paperOf, radius } from '../theme';
import { Roll } from './roll/Roll';
import { useCurrentSong } from './use-player';
import { useSeen } from './use-seen';

/** Below the least it is left out. It takes the queue's room to be snug, but no more. */
export const STAGE_HEIGHT = { least: 88, snug: 132, most: 380 } as const;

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

/** The roll, or under Reduce Motion the artwork, in whatever room the controls leave. */
export function Stage() {
  const song = useCurrentSong();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const still = useReduceMotion() && song;
  const seen = useSeen(room.height);
  const { width, height } = room;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {height >= STAGE_HEIGHT.least && (
        <View style={StyleSheet.absoluteFill}>
          {still ? (
            <View
              accessible
              role="img"
              aria-label="Artwork"
              style={[styles.sheet, { backgroundColor: paperOf(song) }]}
            >
              <Artwork song={song} size={Math.min(width, height)} />
            </View>
          ) : (
            <Roll paperColor={paperOf(song)} width={width} height={height} seen={seen} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, maxHeight: STAGE_HEIGHT.most },
  sheet: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.artwork },
});
