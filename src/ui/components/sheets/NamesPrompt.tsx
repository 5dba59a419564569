import { createRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type TextInput } from 'react-native';
import { checkedName, problemWith, type NameRule } from '../../../library/names';
import { asFailure } from '../../../runtime/failure';
import { space } from '../../theme';
import { Button, ButtonRow } from '../controls/Button';
import { useDialogs } from './DialogHost';
import { Sheet, SheetBody } from './Sheet';
import { Text } from '../Text';
import { TextField } from '../controls/TextField';

interface Props {
  title: string;
  fields: readonly { label: string; initial: string; rules: NameRule }[];
  saveLabel: string;
  /** It gets a name for each field. If it rejects, the prompt stays open with all that was typed. */
  onSave(names: string[]): Promise<unknown>;
}

export function NamesPrompt({ title, fields, saveLabel, onSave }: Props) {
  const { close } = useDialogs();
  const [inputs] = useState(() => fields.map(() => createRef<TextInput>()));
  const [names, setNames] = useState(() => fields.map(({ initial }) => initial));
  const [problem, setProblem] = useState<{ at: number; reason: string }>();
  const [step, setStep] = useState<'typing' | 'saving' | 'leaving'>('typing');
  const isUnchanged = fields.every(({ initial }, at) => names[at] === initial);

  function refuse(at: number, reason: string) {
    setProblem({ at, reason });
    setStep('typing');
    AccessibilityInfo.announceForAccessibility(reason);
    inputs[at]!.current?.focus();
  }

  function save() {
    if (step === 'saving') return;
    for (const [at, { rules }] of fields.entries()) {
      const fault = problemWith(rules, names[at]!);
      if (fault) return refuse(at, fault);
    }
    setStep('saving');
    onSave(fields.map(({ rules }, at) => checkedName(rules, names[at]!))).then(close, (error) =>
      refuse(fields.length - 1, asFailure(error, 'save-failed').message),
    );
  }

  function keepEditing() {
    setStep('typing');
    inputs[0]!.current?.focus();
  }

  return (
    <Sheet
      title={title}
      initialFocusRef={inputs[0]}
      onDismiss={isUnchanged ? close : () => setStep('leaving')}
    >
      <SheetBody>
        {fields.map(({ label, initial }, at) => (
          <View key={label} style={styles.field}>
            <Text variant="detail" color="textSoft" aria-hidden>
              {label}
            </Text>
            <TextField
              ref={inputs[at]}
              label={label}
              value={names[at]}
              invalid={problem?.at === at}
              selectTextOnFocus={names[at] === initial}
              enterKeyHint="done"
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={save}
              onChangeText={(typed) => {
                setNames((before) => before.map((name, other) => (other === at ? typed : name)));
                setProblem(undefined);
              }}
            />
            {problem?.at === at && (
              <Text role="alert" variant="detail" color="danger">
                {problem.reason}
              </Text>
            )}
          </View>
        ))}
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
