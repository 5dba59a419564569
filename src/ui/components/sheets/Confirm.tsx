import { Button, ButtonRow } from '../controls/Button';
import { useDialogs } from './DialogHost';
import { Sheet, SheetBody } from './Sheet';
import { Text } from '../Text';

interface Props {
  title: string;
  /** What will be lost, and what will not. */
  text: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before something is destroyed. */
export function Confirm({ title, text, confirmLabel, onConfirm }: Props) {
  const { close } = useDialogs();
  return (
    <Sheet title={title}>
      <SheetBody>
        <Text color="textSoft">{text}</Text>
        <ButtonRow>
          <Button label="Cancel" onPress={close} />
          <Button
            kind="danger"
            label={confirmLabel}
            onPress={() => {
              close();
              onConfirm();
            }}
          />
        </ButtonRow>
      </SheetBody>
    </Sheet>
  );
}
