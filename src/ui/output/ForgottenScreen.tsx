import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useStack } from '../routes';

/** In place of an instrument's screen, reached by an old address or by Back. */
export function ForgottenScreen() {
  const stack = useStack();
  return (
    <Screen back title="Instrument">
      <EmptyState
        text="This instrument is no longer remembered"
        action={{ label: 'Choose Output', onPress: () => stack.popTo('Output') }}
      />
    </Screen>
  );
}
