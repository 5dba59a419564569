import { useState } from 'react';
import type { SleepChoice } from '../../../application/sleep-timer';
import { clamp } from '../../../runtime/clamp';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Choice } from '../../components/controls/Choice';
import { Stepper } from '../../components/controls/Stepper';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Sheet, SheetBody } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import {
  comingQuarterHours,
  formatTimeLeft,
  formatTimeOfDay,
  QUARTER_HOUR_MS,
} from './sleep-times';
import { useSleepChoice, useSleepWording } from './use-sleep';

const OPTIONS: { value: SleepChoice | undefined; label: string }[] = [
  { value: undefined, label: 'Off' },
  ...[15, 30, 45, 60, 90, 120, 180, 240].map((minutes) => ({
    value: { kind: 'length', minutes } as const,
    label: minutes < 120 ? `${minutes} min` : `${minutes / 60} hours`,
  })),
  { value: { kind: 'end-of-piece' }, label: 'End of This Piece' },
];

export function SleepSheet() {
  const { sleepTimer } = useApp();
  const { close } = useDialogs();
  const choice = useSleepChoice();
  const wording = useSleepWording();
  function choose(chosen: SleepChoice | undefined) {
    sleepTimer.set(chosen);
    close();
  }
  return (
    <Sheet title="Sleep Timer">
      <SheetBody>
        <Text color={wording ? 'text' : 'textSoft'}>
          {wording
            ? `The music stops ${wording.when}.`
            : 'When the time is up, the music fades away and every key is released.'}
        </Text>
        <Choice
          chips
          label="Sleep timer length"
          options={OPTIONS}
          value={choice}
          onChange={choose}
        />
        <TimeOfDay
          chosenMs={choice?.kind === 'time-of-day' ? choice.atMs : undefined}
          onChoose={(atMs) => choose({ kind: 'time-of-day', atMs })}
        />
      </SheetBody>
    </Sheet>
  );
}

function TimeOfDay({ chosenMs, onChoose }: { chosenMs?: number; onChoose(atMs: number): void }) {
  const [openedMs] = useState(Date.now);
  const { min, max, suggested } = comingQuarterHours(openedMs);
  const [quarter, setQuarter] = useState(
    chosenMs ? clamp(chosenMs / QUARTER_HOUR_MS, min, max) : suggested,
  );
  const atMs = quarter * QUARTER_HOUR_MS;
  return (
    <>
      <Stepper
        live
        label="Time of day"
        hint={`${formatTimeLeft(atMs - openedMs)} from now`}
        min={min}
        max={max}
        value={quarter}
        valueText={(at) => formatTimeOfDay(at * QUARTER_HOUR_MS)}
        onChange={setQuarter}
      />
      <Button label={`Stop at ${formatTimeOfDay(atMs)}`} onPress={() => onChoose(atMs)} />
    </>
  );
}
