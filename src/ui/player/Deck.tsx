import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { useApp } from '../app-context';
import { chosenInstrument, useOutputs } from '../output/use-outputs';
import { size, space } from '../theme';
import { Invitation } from './Invitation';
import { ListeningTools } from './ListeningTools';
import { LostLinkOffer } from './LostLinkOffer';
import { Names } from './Names';
import { PianoVolume } from './PianoVolume';
import { SeekBar } from './SeekBar';
import { Stage, STAGE_HEIGHT } from './Stage';
import { Transport } from './Transport';
import { usePlayer } from './use-player';
import { useSeen } from './use-seen';

export interface DeckProps {
  /** The height in view before any scrolling. */
  viewHeight: number;
  /** Of the title, as a heading. */
  level: 1 | 2;
}

/** The queue's heading and its first row. */
const QUEUE_GLIMPSE = 72 + size.row;

function heightOfDeck(viewHeight: number, controlsHeight: number): number {
  const { least, snug, most } = STAGE_HEIGHT;
  const spare = viewHeight - controlsHeight;
  if (spare < least) return controlsHeight;
  return controlsHeight + clamp(spare - QUEUE_GLIMPSE, Math.min(spare, snug), most);
}

/** The current piece and its controls, under a roll as tall as they leave room for. */
export const Deck = memo(function Deck({ viewHeight, level }: DeckProps) {
  const [controlsHeight, setControlsHeight] = useState(viewHeight / 2);
  const height = heightOfDeck(viewHeight, controlsHeight);
  const seen = useSeen(height);
  // The offer of another sound then takes the roll's place.
  const lost = useOutputs(({ link }) => link.status === 'lost');
  return (
    <View style={!lost && { minHeight: height }}>
      <LostLinkOffer />
      <View style={styles.deck}>
        <Stage />
        <View onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
          <Controls level={level} seen={seen} />
        </View>
      </View>
    </View>
  );
});

const Controls = memo(function Controls({
  level,
  seen,
}: Pick<DeckProps, 'level'> & { seen: boolean }) {
  const hasSong = usePlayer((now) => now.songId !== undefined);
  if (!hasSong) return <Invitation level={level} />;
  return (
    <>
      <Names level={level} />
      <SeekBar seen={seen} />
      <Transport />
      <InstrumentVolume />
      <ListeningTools />
    </>
  );
});

function InstrumentVolume() {
  const { outputs } = useApp();
  const instrument = useOutputs(chosenInstrument);
  if (!instrument) return null;
  return (
    <View style={styles.volume}>
      <PianoVolume
        label="Piano Volume"
        pct={instrument.pianoVolumePct}
        onChange={(pct) => outputs.setPianoVolume(instrument.id, pct)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, paddingHorizontal: space.margin },
  volume: { marginTop: space.s },
});
