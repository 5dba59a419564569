import { StyleSheet, View } from 'react-native';
import { EXPRESSIONS, type Expression } from '../../../music/expression';
import { Choice } from '../../components/controls/Choice';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const NAMES: Record<Expression, string> = {
  'as-written': 'As Written',
  light: 'Light',
  full: 'Full',
};
const OPTIONS = EXPRESSIONS.map((value) => ({ value, label: NAMES[value] }));

interface Props {
  label: string;
  hint: string;
  value: Expression;
  /** Without this there is nothing to choose, and the hint says why. */
  onChange?(expression: Expression): void;
}

export function ExpressionChoice({ label, hint, value, onChange }: Props) {
  return (
    <View style={styles.setting}>
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="detail" color="textSoft">
          {hint}
        </Text>
      </View>
      {onChange && (
        <Choice chips label={label} options={OPTIONS} value={value} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: space.s } });
