import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../layout';
import { InstrumentVolume } from '../player/controls/InstrumentVolume';
import { PlayButton } from '../player/controls/PlayButton';
import { SkipButton } from '../player/controls/SkipButton';
import { ProgressLine } from '../player/ProgressLine';
import { UpNext } from '../player/queue/UpNext';
import { size, space } from '../theme';
import type { RoomScale } from './room-scale';
import { RoomStatus } from './RoomStatus';

const UPRIGHT_BUTTON_SCALE = 1.2;

/** The foot of the room view. */
export function RoomControls({ scale }: { scale: RoomScale }) {
  const largeText = useLargeText();
  const buttonScale = scale.controls * (scale.isUpright ? UPRIGHT_BUTTON_SCALE : 1);
  const gap = space.m * scale.controls;
  const progress = <ProgressLine height={Math.round(space.xs * scale.controls)} />;
  const upNext = (
    <UpNext textSize={22 * scale.text} titleLines={scale.isLow && largeText ? 1 : 2} />
  );
  const transport = (
    <View style={[styles.row, { gap: scale.isUpright ? gap : gap / 2 }]}>
      <SkipButton to="previous" diameter={size.skip * buttonScale} />
      <PlayButton diameter={size.play * buttonScale} />
      <SkipButton to="next" diameter={size.skip * buttonScale} />
    </View>
  );
  if (scale.isUpright) {
    return (
      <>
        {progress}
        {upNext}
        {transport}
        {!largeText && <InstrumentVolume />}
      </>
    );
  }
  return (
    <>
      {progress}
      <View style={[styles.row, { gap }]}>
        <View style={styles.side}>
          <RoomStatus scale={scale} />
          {!scale.isLow && !largeText && <InstrumentVolume />}
        </View>
        {transport}
        <View style={styles.side}>{upNext}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  side: { flex: 1, gap: space.s },
});
