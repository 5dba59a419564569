import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useLargeText, useLowWindow } from '../../layout';
import { space, usePalette } from '../../theme';
import { Button, type Action } from '../controls/Button';
import { Text } from '../Text';

export interface EmptyStateProps {
  text: string;
  hint?: string;
  action?: Action;
  /** Keeps it up under a text field, clear of the on-screen keyboard. */
  underField?: boolean;
}

/** Shows a picture of a blank piano roll, one sentence and one button. */
export function EmptyState({ text, hint, action, underField }: EmptyStateProps) {
  const largeText = useLargeText();
  const lowWindow = useLowWindow();
  return (
    <ScrollView
      // With no button in it, the keyboard could not otherwise scroll it.
      tabIndex={action ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, underField && styles.raised]}
    >
      {!largeText && !lowWindow && <BlankRoll />}
      <Text variant="label" style={styles.words}>
        {text}
      </Text>
      {!!hint && (
        <Text variant="detail" color="textSoft" style={styles.words}>
          {hint}
        </Text>
      )}
      {action && <Button kind="primary" {...action} style={styles.action} />}
    </ScrollView>
  );
}

/** A roll on its spool, with the leader hanging down to its ring. */
function BlankRoll() {
  const { accent, hairline, outline, selected, surface } = usePalette();
  const edge = { stroke: outline, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={136} height={148} viewBox="0 0 136 148" aria-hidden>
      <Path d="M20 24h96v68l-41 30h-14l-41-30z" fill={surface} {...edge} />
      <Path
        d="M36 44v46M52 44v56M68 44v62M84 44v56M100 44v46"
        stroke={hairline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Rect x={4} y={17} width={128} height={6} rx={3} fill={accent} />
      <Rect x={18} y={7} width={100} height={26} fill={selected} {...edge} />
      <Rect x={12} width={7} height={40} rx={3.5} fill={accent} />
      <Rect x={117} width={7} height={40} rx={3.5} fill={accent} />
      <Circle cx={68} cy={127} r={7} fill="none" stroke={accent} strokeWidth={3} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.margin,
    paddingTop: space.l,
    paddingBottom: space.xxxl,
  },
  raised: { justifyContent: 'flex-start' },
  words: { width: '100%', maxWidth: 400, textAlign: 'center' },
  action: { marginTop: space.l, minWidth: 180 },
});
