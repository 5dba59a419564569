import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useLargeText, useLayout } from '../layout';
import { useOutputs } from '../output/use-outputs';
import { radius, size, space, themedStyles } from '../theme';
import { useStatus } from './use-status';

export interface StatusLineProps {
  /** Left out where the player is always on show. */
  onClose?(): void;
  onOpenOutput(): void;
}

/** Beside the close button. A longer status breaks before the output's name, and not inside it. */
const LETTERS_A_LINE = 28;

/** Says what the player is doing and where, and opens Output. */
export function StatusLine({ onClose, onOpenOutput }: StatusLineProps) {
  const styles = useStyles();
  const { words, brass, color, icon } = useStatus();
  const outputName = useOutputs((now) => now.outputName);
  const largeText = useLargeText();
  const onPhone = useLayout() === 'phone';
  const where = words.includes(outputName) ? undefined : outputName;
  const centred = onClose && styles.centred;

  return (
    <View style={[styles.line, brass && styles.band]}>
      {onClose && (
        <IconButton
          icon={onPhone ? ChevronDown : X}
          label="Close Now Playing"
          filled={brass}
          onPress={onClose}
          style={brass && styles.onBand}
        />
      )}
      <Tappable
        aria-label={[words, where, 'change output'].filter(Boolean).join(', ')}
        filled={brass}
        onPress={onOpenOutput}
        style={[styles.status, onClose && styles.besideClose, brass && styles.onBand]}
      >
        {!largeText && !onClose && <Icon icon={icon} color={color} size={size.smallIcon} />}
        <View style={styles.words}>
          <Text variant={largeText ? 'tab' : 'label'} color={color} style={centred}>
            {centred && words.length > LETTERS_A_LINE ? words.replace(' on ', ' on\n') : words}
          </Text>
          {!!where && (
            <Text variant="tab" color={brass ? color : 'textSoft'} style={centred}>
              {where}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} color={brass ? color : 'outline'} size={size.smallIcon} />
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingTop: space.xs,
    marginBottom: space.s,
  },
  band: { paddingTop: space.xs / 2, paddingBottom: space.xs / 2, backgroundColor: colors.accent },
  onBand: { outlineColor: colors.onAccent, outlineOffset: -3 },
  status: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.sheet,
  },
  besideClose: { gap: 0, paddingLeft: 0 },
  centred: { textAlign: 'center' },
  words: { flex: 1 },
}));
