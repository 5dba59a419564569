import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useSong } from '../app-context';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
import { useLargeText } from '../layout';
import { space } from '../theme';
import { ListeningTools } from './ListeningTools';
import { LostLinkOffer } from './LostLinkOffer';
import { PianoVolume } from './PianoVolume';
import { SeekBar } from './SeekBar';
import { Stage } from './Stage';
import { Transport } from './Transport';
import { chosenInstrument, useOutputs, usePlayer } from './use-player';
import { useSeen } from './use-seen';

export interface DeckProps {
  minHeight: number;
  /** Of the title, as a heading. */
  level: 1 | 2;
}

/** The current piece and its controls. The roll gets what they leave of `minHeight`. */
export const Deck = memo(function Deck({ minHeight, level }: DeckProps) {
  const song = useSong(usePlayer((now) => now.songId));
  const largeText = useLargeText();
  const [height, setHeight] = useState(Infinity);
  const seen = useSeen(height);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <LostLinkOffer />
      <View style={styles.deck}>
        <Stage song={song} />
        <View style={styles.names}>
          {song && (
            <Text variant={largeText ? 'label' : 'heading'} level={level}>
              {formatTitle(song.title)}
            </Text>
          )}
          {!!song?.composer && (
            <Text variant={largeText ? 'detail' : 'body'} color="textSoft">
              {song.composer}
            </Text>
          )}
        </View>
        <SeekBar seen={seen} />
        <Transport />
        <InstrumentVolume />
        <ListeningTools />
      </View>
    </View>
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
  names: { marginTop: space.m },
  volume: { marginTop: space.s },
});
