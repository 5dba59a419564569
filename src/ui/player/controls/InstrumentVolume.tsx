import { View, type ViewProps } from 'react-native';
import { useApp } from '../../app-context';
import { chosenInstrument, useOutputs } from '../../output/use-outputs';
import { PianoVolume } from './PianoVolume';

/** The Piano Volume of the instrument that is playing. The device's own sound has none. */
export function InstrumentVolume({ style }: Pick<ViewProps, 'style'>) {
  const { outputs } = useApp();
  const instrument = useOutputs(chosenInstrument);
  if (!instrument) return null;
  return (
    <View style={style}>
      <PianoVolume
        label="Piano Volume"
        pct={instrument.pianoVolumePct}
        onChange={(pct) => outputs.setPianoVolume(instrument.id, pct)}
      />
    </View>
  );
}
