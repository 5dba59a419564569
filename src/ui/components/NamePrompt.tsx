import { useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type TextInput } from 'react-native';
import { checkedName, problemWith, type NameRule } from '../../library/names';
import { asFailure } from '../../runtime/failure';
import { space } from '../theme';
import { Button, ButtonRow } from './Button';
import { useDialogs } from './DialogHost';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  title: string;
  fieldLabel: string;
  initialName?: string;
  rules: NameRule;
  saveLabel: string;
  /** If it rejects, the prompt stays open with the reason and all that was typed. */
  onSave(name: string): Promise<unknown>;
}

export function NamePrompt({
  title,
  fieldLabel,
  initialName = '',
  rules,
  saveLabel,
  onSave,
}: Props) {
  const { close } = useDialogs();
  const inputRef = useRef<TextInput>(null);
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<string>();
  const [step, setStep] = useState<'typing' | 'saving' | 'leaving'>('typing');

  function refuse(reason: string) {
    setProblem(reason);
    setStep('typing');
    AccessibilityInfo.announceForAccessibility(reason);
    inputRef.current?.focus();
  }

  function save() {
    if (step === 'saving') return;
    const fault = problemWith(rules, name);
    if (fault) return refuse(fault);
    setStep('saving');
    onSave(checkedName(rules, name)).then(close, (error) =>
      refuse(asFailure(error, 'save-failed').message),
    );
  }

  function keepEditing() {
    setStep('typing');
    inputRef.current?.focus();
  }

  return (
    <Sheet
      title={title}
      initialFocusRef={inputRef}
      onDismiss={name === initialName ? close : () => setStep('leaving')}
    >
      <SheetBody>
        <View style={styles.field}>
          <Text variant="detail" color="textSoft" aria-hidden>
            {fieldLabel}
          </Text>
          <TextField
            ref={inputRef}
            label={fieldLabel}
            value={name}
            invalid={!!problem}
            selectTextOnFocus={name === initialName}
            enterKeyHint="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={save}
            onChangeText={(typed) => {
              setName(typed);
              setProblem(undefined);
            }}
          />
          {!!problem && (
            <Text role="alert" variant="detail" color="danger">
              {problem}
            </Text>
          )}
        </View>
        {step === 'leaving' ? (
          <>
            <Text role="alert">Discard what you typed?</Text>
            <ButtonRow>
              <Button label="Keep Editing" onPress={keepEditing} />
              <Button kind="danger" label="Discard" onPress={close} />
            </ButtonRow>
          </>
        ) : (
          <ButtonRow>
            <Button label="Cancel" onPress={close} />
            <Button kind="primary" label={saveLabel} onPress={save} />
          </ButtonRow>
        )}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
