import { StyleSheet, View } from 'react-native';
import { ADJUSTMENT_LIMITS, AS_WRITTEN, type SongAdjustments } from '../../music/arrangement';
import { useApp, useSong } from '../app-context';
import { Button } from '../components/Button';
import { Sheet, SheetBody } from '../components/Sheet';
import { Stepper } from '../components/Stepper';
import { Text } from '../components/Text';
import { formatCount, formatTitle } from '../format';
import { space } from '../theme';
import { Parts } from './Parts';
import { usePlayer } from './use-player';

export const isAdjusted = ({ tempoPct, transpose, mutedParts }: SongAdjustments): boolean =>
  tempoPct !== AS_WRITTEN.tempoPct || transpose !== AS_WRITTEN.transpose || mutedParts.length > 0;

function transpositionText(semitones: number): string {
  if (semitones === 0) return 'As written';
  return `${semitones > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(semitones), 'semitone')}`;
}

export function AdjustSheet() {
  const song = useSong(usePlayer((now) => now.songId));
  const loaded = usePlayer((now) => now.arrangement !== undefined);
  return (
    <Sheet
      title="Tempo, Key and Parts"
      subtitle={song && `Remembered for ${formatTitle(song.title)}`}
    >
      {loaded ? (
        <Adjustments />
      ) : (
        <SheetBody>
          <Text>These can be changed once the piece has started.</Text>
        </SheetBody>
      )}
    </Sheet>
  );
}

function Adjustments() {
  const { player } = useApp();
  const { tempoPct, transpose } = usePlayer((now) => now.adjustments);
  return (
    <View style={styles.adjustments}>
      <SheetBody>
        <Stepper
          label="Tempo"
          {...ADJUSTMENT_LIMITS.tempoPct}
          value={tempoPct}
          valueText={(pct) => `${pct}%`}
          onChange={(pct) => player.adjust({ tempoPct: pct })}
        />
        <Stepper
          label="Transpose"
          {...ADJUSTMENT_LIMITS.transpose}
          value={transpose}
          valueText={transpositionText}
          onChange={(semitones) => player.adjust({ transpose: semitones })}
        />
      </SheetBody>
      <Parts />
      <Button label="Reset All" onPress={() => player.adjust(AS_WRITTEN)} style={styles.reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  adjustments: { marginTop: space.m },
  reset: { marginHorizontal: space.margin, marginVertical: space.s },
});
