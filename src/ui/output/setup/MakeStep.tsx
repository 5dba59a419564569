import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { chosenMakeOf } from '../../../instruments/setup-rules';
import { DEFAULT_PROFILE, type InstrumentKind } from '../../../music/profile';
import type { OutputDevice } from '../../../storage/records';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { MakeChoice } from '../instrument/MakeChoice';
import { useChooseMake } from '../instrument/use-choose-make';

interface Props {
  device: OutputDevice;
  onChosen(kind: InstrumentKind): void;
}

export function MakeStep({ device, onChosen }: Props) {
  const chooseMake = useChooseMake();
  const chosen = chosenMakeOf(device);

  function choose(kind: InstrumentKind) {
    const losesNothing = kind === device.profile.kind || shallow(device.profile, DEFAULT_PROFILE);
    chooseMake(device, kind, { quietly: losesNothing });
    onChosen(kind);
  }

  return (
    <>
      <Text variant="heading" level={2}>
        What make is your piano?
      </Text>
      <View style={styles.edgeToEdge}>
        <MakeChoice label="Make" device={device} onChange={choose} />
      </View>
      {chosen && <Button kind="primary" label="Continue" onPress={() => choose(chosen)} />}
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.margin, marginVertical: -space.s },
});
