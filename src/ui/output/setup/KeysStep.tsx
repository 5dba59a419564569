import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Button, ButtonRow } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { SURE_VELOCITY, type StepProps } from './setup-step';
import { TestKeys } from './TestKeys';

export function KeysStep({
  connected,
  onPlay,
  onAnswer,
}: StepProps & { onAnswer(moved: boolean): void }) {
  const [played, setPlayed] = useState(false);
  return (
    <>
      <Text variant="heading" level={2} aria-live="polite">
        {played ? 'Did the keys move?' : 'First, try the keys'}
      </Text>
      <TestKeys />
      <Text color="textSoft">Watch the middle of the keyboard as the piano plays five notes.</Text>
      <Button
        kind={played ? 'secondary' : 'primary'}
        icon={Play}
        label={played ? 'Play Again' : 'Play Test Notes'}
        disabled={!connected}
        onPress={() => {
          onPlay(SURE_VELOCITY);
          setPlayed(true);
        }}
      />
      {played && (
        <ButtonRow>
          <Button label="No" onPress={() => onAnswer(false)} />
          <Button kind="primary" label="Yes" onPress={() => onAnswer(true)} />
        </ButtonRow>
      )}
    </>
  );
}
