import { StyleSheet, View } from 'react-native';
import { ADJUSTMENT_LIMITS, AS_WRITTEN, startingAdjustments } from '../../music/arrangement';
import { clamp } from '../../runtime/clamp';
import type { Song } from '../../storage/records';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { Choice } from '../components/Choice';
import { Sheet, SheetBody } from '../components/Sheet';
import { Stepper } from '../components/Stepper';
import { Text } from '../components/Text';
import { formatCount, formatTitle } from '../format';
import { space } from '../theme';
import { Parts } from './Parts';
import { useCurrentSong, usePlayer } from './use-player';

/** A slider over every tempo that some song needs would be too coarse for the rest. */
const ROOM_TO_SPEED_UP_PCT = 100;

function transpositionText(semitones: number): string {
  if (semitones === 0) return 'As written';
  return `${semitones > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(semitones), 'semitone')}`;
}

export function AdjustSheet() {
  const song = useCurrentSong();
  const loaded = usePlayer((now) => now.arrangement !== undefined);
  return (
    <Sheet
      title="Tempo, Key and Parts"
      subtitle={song && `Remembered for ${formatTitle(song.title)}`}
    >
      {loaded ? (
        <Adjustments song={song} />
      ) : (
        <SheetBody>
          <Text>These can be changed once the piece has started.</Text>
        </SheetBody>
      )}
    </Sheet>
  );
}

function Tempo({ startingPct }: { startingPct: number }) {
  const { player } = useApp();
  const value = usePlayer((now) => now.adjustments.tempoPct);
  const onChange = (tempoPct: number) => player.adjust({ tempoPct });
  const filePct = AS_WRITTEN.tempoPct;
  const limits = ADJUSTMENT_LIMITS.tempoPct;
  return (
    <>
      <Stepper
        label="Tempo"
        {...limits}
        max={clamp(Math.max(startingPct, filePct) + ROOM_TO_SPEED_UP_PCT, value, limits.max)}
        value={value}
        valueText={(pct) => `${pct}%`}
        onChange={onChange}
      />
      {startingPct !== filePct && (
        <Choice
          chips
          label="Tempo to use"
          options={[
            { value: startingPct, label: 'Suggested' },
            { value: filePct, label: 'File’s Own' },
          ]}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

function Adjustments({ song }: { song: Song | undefined }) {
  const { player } = useApp();
  const transpose = usePlayer((now) => now.adjustments.transpose);
  const starting = startingAdjustments(song);
  return (
    <View style={styles.adjustments}>
      <SheetBody>
        <Tempo startingPct={starting.tempoPct} />
        <Stepper
          label="Transpose"
          {...ADJUSTMENT_LIMITS.transpose}
          value={transpose}
          valueText={transpositionText}
          onChange={(semitones) => player.adjust({ transpose: semitones })}
        />
      </SheetBody>
      <Parts />
      <Button label="Reset All" onPress={() => player.adjust(starting)} style={styles.reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  adjustments: { marginTop: space.m },
  reset: { marginHorizontal: space.margin, marginVertical: space.s },
});
