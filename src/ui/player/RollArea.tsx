import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { useLargeText } from '../layout';
import { radius, space, themedStyles } from '../theme';
import { useIsVisible } from './use-is-visible';
import { useVerse } from './words/use-verse';
import { useWords } from './words/use-words';
import { WordsOrRollButton } from './words/WordsOrRollButton';
import { WordsOrRoll } from './WordsOrRoll';

/** The top of Now Playing: the words or the roll, under the verse and the button that swaps them. */
export const RollArea = memo(function RollArea({ height }: { height: number }) {
  const styles = useStyles();
  const isVisible = useIsVisible(height);
  const verse = useVerse(isVisible);
  const largeText = useLargeText();
  const { areShown } = useWords();
  return (
    <View style={[{ height }, areShown && styles.card]}>
      <View style={[styles.heading, !areShown && styles.overRoll]}>
        {!!verse && (
          <Text variant={largeText ? 'tab' : 'label'} color="textSoft" style={styles.verse}>
            {verse}
          </Text>
        )}
        <WordsOrRollButton />
      </View>
      <WordsOrRoll isVisible={isVisible} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.m,
    paddingBottom: space.s,
    borderRadius: radius.artwork,
    backgroundColor: colors.surface,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -space.s,
  },
  // The button stays in its place when it is pressed.
  overRoll: { paddingHorizontal: space.m },
  verse: { flex: 1 },
}));
