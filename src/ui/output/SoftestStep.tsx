import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { Button, ButtonRow } from '../components/Button';
import { Text } from '../components/Text';
import { radius, space, themedStyles } from '../theme';
import type { StepProps } from './setup-step';

interface Props extends StepProps {
  onFound(velocity: number): void;
}

const VELOCITIES = [1, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];
/** Just above where player pianos are reported to fall silent. */
const FIRST_TRY = VELOCITIES.indexOf(30);

export function SoftestStep({ connected, onPlay, onFound }: Props) {
  const styles = useStyles();
  const [heard, setHeard] = useState<number>();
  const rung = heard ?? FIRST_TRY;

  const playing = (rungs: number) => ({
    disabled: !connected,
    onPress() {
      const next = clamp(rung + rungs, 0, VELOCITIES.length - 1);
      setHeard(next);
      onPlay(VELOCITIES[next]!);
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
          {VELOCITIES.map((velocity, at) => (
            <View
              key={velocity}
              style={[styles.slot, { height: 10 + at * 3 }, at <= rung && styles.reached]}
            />
          ))}
        </View>
        <Text variant="label" color="accent" aria-live="polite">
          {`Strike ${VELOCITIES[rung]}`}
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
          <Button
            kind="primary"
            label="Use This as the Softest"
            onPress={() => onFound(VELOCITIES[rung]!)}
          />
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
