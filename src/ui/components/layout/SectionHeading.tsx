import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../layout';
import { space, themedStyles } from '../../theme';
import { Text } from '../Text';

interface Props {
  title: string;
  /** A quiet button or a count, at the end of the line. */
  action?: ReactNode;
  /** Covers the rows that pass under it. */
  sticky?: boolean;
  /** It comes right under the screen's title. */
  first?: boolean;
}

export function SectionHeading({ title, action, sticky, first }: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View style={[styles.heading, first && styles.first, sticky && styles.sticky]}>
      <View style={styles.ruled}>
        <Text
          variant={largeText ? 'label' : 'heading'}
          color={largeText ? 'textSoft' : 'text'}
          level={2}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: space.margin, paddingTop: space.xl, paddingBottom: space.xs },
  first: { paddingTop: space.m },
  sticky: { paddingTop: space.m, paddingBottom: 0, backgroundColor: colors.page },
  ruled: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: { flexShrink: 1 },
}));
