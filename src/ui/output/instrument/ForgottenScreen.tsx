import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/status/EmptyState';
import { useStack } from '../../routes';

/** This is shown when an old address, or Back, leads to an instrument that has been forgotten. */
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
