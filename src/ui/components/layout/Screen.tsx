import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText, useLayout, useLowWindow } from '../../layout';
import { useStack } from '../../routes';
import { size, space, themedStyles } from '../../theme';
import { FocusScope } from '../sheets/FocusScope';
import { IconButton } from '../controls/IconButton';
import { SelectButton } from '../selection/SelectButton';
import { SelectionBar } from '../selection/SelectionBar';
import { SelectionScope } from '../selection/SelectionScope';
import { Text } from '../Text';
import { useDeferredMount } from './use-deferred';

interface Props {
  title: string;
  /** The content is showing the title, so the bar leaves it out. */
  titleInContent?: boolean;
  /** Draws the bar's edge, as content has scrolled under it. */
  ruled?: boolean;
  back?: boolean;
  /** What the Back button does, if not leave the screen. */
  onBack?(): void;
  actions?: ReactNode;
  /** Scrolls the content. Leave it out when the content is a list. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  titleInContent,
  ruled,
  back,
  onBack,
  actions,
  scroll,
  children,
}: Props) {
  const styles = useStyles();
  const stack = useStack();
  const layout = useLayout();
  const largeText = useLargeText();
  const lowWindow = useLowWindow();
  const insets = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const mounted = useDeferredMount();
  const content = mounted && children;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: layout === 'phone' ? insets.left : 0,
    paddingRight: layout === 'tablet-landscape' ? 0 : insets.right,
  };
  const [large, small] = largeText
    ? (['heading', 'label'] as const)
    : (['title', 'heading'] as const);

  useEffect(() => {
    if (mounted) stack.setOptions({ title });
  }, [mounted, stack, title]);

  return (
    <FocusScope role="main" style={[styles.screen, safeArea]}>
      <SelectionScope>
        <View
          style={[
            styles.bar,
            back && styles.barWithBack,
            lowWindow && styles.lowBar,
            (ruled ?? scrolled) && styles.ruled,
          ]}
        >
          {back && (
            <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? (() => stack.goBack())} />
          )}
          <View style={styles.fill}>
            {!titleInContent && (
              <Text variant={back || lowWindow ? small : large} level={1} numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          <SelectButton />
          {actions}
        </View>
        {scroll ? (
          <ScrollView
            scrollEventThrottle={100}
            onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{content}</View>
        )}
        <SelectionBar />
      </SelectionScope>
    </FocusScope>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    width: '100%',
    maxWidth: size.widestScreen,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.margin,
    paddingRight: space.s,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.page,
  },
  ruled: { borderColor: colors.hairline },
  barWithBack: { minHeight: size.skip, paddingLeft: space.s, paddingVertical: 0 },
  lowBar: { minHeight: size.button, paddingVertical: space.xs },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: size.toastRoom },
}));
