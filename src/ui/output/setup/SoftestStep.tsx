import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { softestToStartFrom, strikesToTry } from '../../../instruments/setup-rules';
import { Button, ButtonRow } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../theme';
import type { StepProps } from './setup-step';

interface Props extends StepProps {
  onFound(velocity: number): void;
}

/** The gauge's bars grow evenly from the first to the last. */
const BAR_HEIGHT = { least: 10, growth: 36 };

export function SoftestStep({ device, connected, onPlay, onFound }: Props) {
  const styles = useStyles();
  const strikes = strikesToTry(device);
  const [heard, setHeard] = useState<number>();
  const strike = heard ?? softestToStartFrom(device);

  const playing = (steps: number) => ({
    disabled: !connected,
    onPress() {
      const next = strikes[strikes.indexOf(strike) + steps] ?? strike;
      setHeard(next);
      onPlay(next);
    },
  });

  return (
    <>
      <Text variant="heading" level={2}>
        Find the softest note
      </Text>
      <Text color="textSoft">
        Go softer until one of the five notes goes missing, then one step firmer.
      </Text>
      <View style={styles.gauge}>
        <View style={styles.wedge}>
          {strikes.map((velocity, at) => (
            <View
              key={velocity}
              style={[
                styles.slot,
                { height: BAR_HEIGHT.least + (BAR_HEIGHT.growth * at) / strikes.length },
                velocity <= strike && styles.reached,
              ]}
            />
          ))}
        </View>
        <Text variant="label" color="accent" aria-live="polite">
          {`Strike ${strike}`}
        </Text>
      </View>
      <Button
        kind={heard === undefined ? 'primary' : 'secondary'}
        icon={Play}
        label={heard === undefined ? 'Play Test Notes' : 'Play Again'}
        {...playing(0)}
      />
      {heard !== undefined && (
        <>
          <ButtonRow>
            <Button label="Play Softer" {...playing(-1)} />
            <Button label="Play Firmer" {...playing(1)} />
          </ButtonRow>
          <Button kind="primary" label="Use This as the Softest" onPress={() => onFound(strike)} />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  gauge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: radius.artwork,
    backgroundColor: colors.selected,
  },
  wedge: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  slot: { width: 10, borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
