import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { QueueState } from '../../../application/app';
import { useApp } from '../../app-context';
import { StationBar } from '../../catalog/StationBar';
import { useTotalTime } from '../../components/songs/use-total-time';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { SaveQueueButton } from './SaveQueueButton';

/** How long the queue lasts, and the station that is filling it if there is one. */
export function QueueSummary({
  entries,
  currentIndex,
}: Pick<QueueState, 'entries' | 'currentIndex'>) {
  const station = useStore(useApp().stations.state, ({ name }) => name);
  const songIds = useMemo(() => entries.map(({ songId }) => songId), [entries]);
  const total = useTotalTime(songIds);
  const left = useTotalTime(useMemo(() => songIds.slice(currentIndex), [songIds, currentIndex]));
  const times = left === total ? `${total} in all` : `${total} in all\n${left} from here`;
  return (
    <>
      {!!station && <StationBar name={station} />}
      <View style={styles.line}>
        <Text variant="detail" color="textSoft">
          {station ? `${left} queued` : times}
        </Text>
        <SaveQueueButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.margin,
    paddingBottom: space.xs,
  },
});
