import { View } from 'react-native';
import type { Work } from '../../library/browse/works';
import { useTotalTime } from '../components/songs/use-total-time';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
import { space, themedStyles } from '../theme';
import { describeMovements, describeMissing } from './work-wording';

export function WorkHeading({ work }: { work: Work }) {
  const styles = useWorkStyles();
  const totalTime = useTotalTime(work.songIds);
  const missing = describeMissing(work);
  return (
    <View style={styles.heading}>
      <View style={[styles.inWork, styles.words]}>
        <Text variant="longTitle" level={2}>
          {formatTitle(work.title)}
        </Text>
        <Text variant="detail" color="textSoft">
          {describeMovements(work)} · {totalTime}
        </Text>
        {!!missing && (
          <Text variant="detail" color="textSoft">
            {missing}
          </Text>
        )}
      </View>
    </View>
  );
}

export const useWorkStyles = themedStyles((colors) => ({
  heading: { paddingTop: space.l },
  words: { paddingRight: space.margin, paddingBottom: space.xs },
  /** One rule runs down beside a work's title and its movements, to show where the work ends. */
  inWork: {
    marginLeft: space.margin,
    paddingLeft: space.m,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
}));
