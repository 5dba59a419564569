import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, type Action } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { Sheet, SheetBody } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { size, space, type ColorName } from '../../theme';

const NAMES_AT_FIRST = 3;
const NAMES_PER_STEP = 100;

interface Props {
  title: string;
  /** A button beside Done. */
  action?: Action;
  onDone(): void;
  children: ReactNode;
}

export function ReportSheet({ title, action, onDone, children }: Props) {
  return (
    <Sheet title={title} onDismiss={onDone}>
      <SheetBody>
        {children}
        <View style={styles.buttons}>
          <ButtonRow>
            {action && <Button {...action} />}
            <Button kind="primary" label="Done" onPress={onDone} />
          </ButtonRow>
        </View>
      </SheetBody>
    </Sheet>
  );
}

export function Outcome(props: { icon: LucideIcon; color: ColorName; children: ReactNode }) {
  return (
    <View style={styles.outcome}>
      <Icon icon={props.icon} color={props.color} />
      <Text variant="label" style={styles.words}>
        {props.children}
      </Text>
    </View>
  );
}

interface NamesProps {
  /** What is the matter with them. */
  text: string;
  color?: ColorName;
  names: readonly string[];
}

/** A list under an `Outcome`. It draws nothing if there are no names. */
export function Names({ text, color, names }: NamesProps) {
  const [shown, setShown] = useState(NAMES_AT_FIRST);
  const hidden = names.length - shown;
  if (names.length === 0) return null;
  return (
    <View style={styles.names}>
      <Text variant="detail" color={color}>
        {text}
      </Text>
      <Text variant="detail" color="textSoft" selectable>
        {names
          .slice(0, shown)
          .map((name) => name || 'A file with no name')
          .join('\n')}
      </Text>
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(hidden, NAMES_PER_STEP)} More`}
          onPress={() => setShown(shown + NAMES_PER_STEP)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  names: { marginLeft: size.icon + space.m, marginTop: -space.s },
  more: { alignSelf: 'flex-start', marginLeft: -space.m },
  buttons: { marginTop: space.s },
});
