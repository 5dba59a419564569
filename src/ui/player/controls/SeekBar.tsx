import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../app-context';
import { Slider } from '../../components/controls/Slider';
import { Text } from '../../components/Text';
import { formatDuration, spokenDuration } from '../../format';
import { space } from '../../theme';
import { usePlayer } from '../use-player';
import { usePositionMs } from '../use-position';

/** How far an arrow key moves the music. */
export const SEEK_NUDGE_S = 5;
const UPDATE_EVERY_MS = 250;

/** Each song gets a bar of its own, so a drag that outlasts the song does not move the next one. */
export function SeekBar({ isVisible }: { isVisible: boolean }) {
  return <SongSeekBar key={usePlayer((now) => now.songId)} isVisible={isVisible} />;
}

function SongSeekBar({ isVisible }: { isVisible: boolean }) {
  const { player } = useApp();
  const durationMs = usePlayer((now) => now.durationMs);
  const positionMs = usePositionMs(UPDATE_EVERY_MS, isVisible);
  const [previewS, setPreviewS] = useState<number>();
  const shownS = previewS ?? Math.min(positionMs, durationMs) / 1000;
  return (
    <View testID="seek-bar">
      <Slider
        label="Position"
        value={shownS}
        min={0}
        max={Math.floor(durationMs / 1000)}
        nudge={SEEK_NUDGE_S}
        valueText={(atS) => `${spokenDuration(atS * 1000)} of ${spokenDuration(durationMs)}`}
        onPreview={setPreviewS}
        onChange={(atS) => player.seek(atS * 1000)}
      />
      <View aria-hidden style={styles.times}>
        <Text variant="detail" color={previewS === undefined ? 'textSoft' : 'accent'}>
          {formatDuration(shownS * 1000)}
        </Text>
        <Text variant="detail" color="textSoft">
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.s,
    pointerEvents: 'none',
  },
});
