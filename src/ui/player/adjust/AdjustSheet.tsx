import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Song } from '../../../library/songs/song';
import { ADJUSTMENT_LIMITS, AS_WRITTEN, startingAdjustments } from '../../../music/adjustments';
import { isPerformance } from '../../../music/performing/perform';
import { clamp } from '../../../runtime/clamp';
import { formatCount } from '../../../runtime/counting';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Choice } from '../../components/controls/Choice';
import { Stepper } from '../../components/controls/Stepper';
import { Sheet, SheetBody } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { formatTitle } from '../../format';
import { space } from '../../theme';
import { useCurrentSong, usePlayer } from '../use-player';
import { ExpressionChoice } from './ExpressionChoice';
import { Parts } from './Parts';
import { Verses } from './Verses';

/**
 * The slider reaches only this far above the starting tempo. One that covered every tempo that some
 * song needs would be too coarse for the rest.
 */
const ROOM_TO_SPEED_UP_PCT = 100;

function transpositionText(semitones: number): string {
  if (semitones === 0) return 'As written';
  return `${semitones > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(semitones), 'semitone')}`;
}

export function AdjustSheet() {
  const song = useCurrentSong();
  const loaded = usePlayer((now) => now.arrangement !== undefined);
  return (
    <Sheet title="Adjust" subtitle={song && `Remembered for ${formatTitle(song.title)}`}>
      {loaded ? (
        // Each song gets controls of its own, so a drag that outlasts it does not change the next.
        <Adjustments key={song?.id} song={song} />
      ) : (
        <SheetBody>
          <Text>These can be changed once the piece has started.</Text>
        </SheetBody>
      )}
    </Sheet>
  );
}

function SongExpression() {
  const { player } = useApp();
  const value = usePlayer((now) => now.adjustments.expression ?? now.expression);
  const untouched = usePlayer((now) => (now.isPerformed ? undefined : now.score));
  const hasItsOwn = useMemo(() => untouched && isPerformance(untouched), [untouched]);
  return (
    <ExpressionChoice
      label="Expression"
      hint={
        hasItsOwn
          ? 'This file is already a performance, so the app adds nothing.'
          : 'The app can add a pianist’s dynamics, timing and pedal.'
      }
      value={value}
      onChange={hasItsOwn ? undefined : (expression) => player.adjust({ expression })}
    />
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
      {song?.verses && <Verses details={song.verses} />}
      <SheetBody>
        <SongExpression />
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
      <Button label="Reset All" onPress={() => player.resetAdjustments()} style={styles.reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  adjustments: { marginTop: space.m },
  reset: { marginHorizontal: space.margin, marginVertical: space.s },
});
