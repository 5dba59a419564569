import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Notice } from '../../application/app';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { DarkPalette, palettes, radius, size, space } from '../theme';

export function Toast({
  notice: { tone, text, action },
  onDone,
}: {
  notice: Notice;
  onDone(): void;
}) {
  return (
    <DarkPalette>
      <View style={styles.toast}>
        {tone === 'error' && <Icon icon={CircleAlert} color="danger" size={size.smallIcon} />}
        <Text variant="detail" numberOfLines={6} style={styles.text}>
          {text}
        </Text>
        {action ? (
          <Button
            kind="quiet"
            label={action.label}
            onPress={() => {
              onDone();
              action.run();
            }}
          />
        ) : (
          <IconButton
            icon={X}
            label="Dismiss"
            color="textSoft"
            iconSize={size.smallIcon}
            onPress={onDone}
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
  text: { flex: 1, paddingVertical: space.s },
});
