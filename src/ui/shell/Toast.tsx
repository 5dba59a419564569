import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notice } from '../../application/app';
import { Button } from '../components/controls/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/controls/IconButton';
import { useMeasuredToast } from '../components/layout/toast-clearance';
import { Text } from '../components/Text';
import { DarkPalette, palettes, radius, size, space } from '../theme';

/**
 * At the top of the screen sonner-native spaces its toasts by one another's heights in the wrong
 * order, so a tall one hides the next. A stack at the top is therefore a bottom one turned upside
 * down, in which each toast turns itself upright again.
 */
export const UpsideDownContext = createContext(false);
export const UPSIDE_DOWN = { transform: [{ scaleY: -1 }] };

interface Props {
  notice: Notice;
  onAction(): void;
  onDismiss(): void;
}

export function Toast({ notice: { tone, text, action }, onAction, onDismiss }: Props) {
  const upsideDown = use(UpsideDownContext);
  const onLayout = useMeasuredToast();
  return (
    <DarkPalette>
      <View testID="toast" onLayout={onLayout} style={[styles.toast, upsideDown && UPSIDE_DOWN]}>
        {tone === 'error' && <Icon icon={CircleAlert} color="danger" size={size.smallIcon} />}
        <Text variant="detail" numberOfLines={6} style={styles.text}>
          {text}
        </Text>
        {action ? (
          <Button kind="quiet" label={action.label} onPress={onAction} />
        ) : (
          <IconButton
            icon={X}
            label="Dismiss"
            color="textSoft"
            iconSize={size.smallIcon}
            onPress={onDismiss}
          />
        )}
      </View>
    </DarkPalette>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.m,
    padding: space.xs,
    paddingLeft: space.l,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palettes.dark.outline,
    backgroundColor: palettes.dark.selected,
  },
  // Without a least width, a browser keeps a long word whole and pushes the button out.
  text: { flex: 1, minWidth: 0, paddingVertical: space.s },
});
