import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Expand from 'lucide-react-native/icons/expand';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLargeText, useLayout } from '../../layout';
import { useOutputs } from '../../output/use-outputs';
import { useRootStack } from '../../routes';
import { radius, size, space, themedStyles } from '../../theme';
import { CaptionedButton } from '../controls/CaptionedButton';
import { useStatus } from './use-status';

export interface StatusLineProps {
  /** This is left out where the player is always on show. */
  onClose?(): void;
  onOpenOutput(): void;
}

/** A longer status breaks before the output's name, and not inside it. */
const LETTERS_A_LINE = 22;

/** Says what the player is doing and where, and leads to Output and to the room view. */
export function StatusLine({ onClose, onOpenOutput }: StatusLineProps) {
  const styles = useStyles();
  const root = useRootStack();
  const { words, isReconnecting, color, icon } = useStatus();
  const outputName = useOutputs((now) => now.outputName);
  const largeText = useLargeText();
  const onPhone = useLayout() === 'phone';
  const where = words.includes(outputName) ? undefined : outputName;
  const centred = onClose && styles.centred;

  return (
    <View style={[styles.line, isReconnecting && styles.band]}>
      {onClose && (
        <IconButton
          icon={onPhone ? ChevronDown : X}
          label="Close Now Playing"
          filled={isReconnecting}
          onPress={onClose}
          style={isReconnecting && styles.onBand}
        />
      )}
      <Tappable
        aria-label={[words, where, 'change output'].filter(Boolean).join(', ')}
        filled={isReconnecting}
        onPress={onOpenOutput}
        style={[styles.status, onClose && styles.besideClose, isReconnecting && styles.onBand]}
      >
        {!largeText && !onClose && <Icon icon={icon} color={color} size={size.smallIcon} />}
        <View style={styles.words}>
          <Text variant={largeText ? 'tab' : 'label'} color={color} style={centred}>
            {words.length > LETTERS_A_LINE ? words.replace(' on ', ' on\n') : words}
          </Text>
          {!!where && (
            <Text variant="tab" color={isReconnecting ? color : 'textSoft'} style={centred}>
              {where}
            </Text>
          )}
        </View>
        <Icon
          icon={ChevronRight}
          color={isReconnecting ? color : 'outline'}
          size={size.smallIcon}
        />
      </Tappable>
      <CaptionedButton
        icon={Expand}
        label="Room View"
        color={isReconnecting ? color : 'text'}
        filled={isReconnecting}
        onPress={() => root.navigate('Room')}
        style={isReconnecting && styles.onBand}
      />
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
    paddingLeft: space.m,
    borderRadius: radius.sheet,
  },
  besideClose: { gap: 0, paddingLeft: 0 },
  centred: { textAlign: 'center' },
  words: { flex: 1 },
}));
