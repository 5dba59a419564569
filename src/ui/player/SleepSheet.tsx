import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Choice } from '../components/Choice';
import { useDialogs } from '../components/DialogHost';
import { Sheet, SheetBody } from '../components/Sheet';
import { Text } from '../components/Text';
import { formatCount } from '../format';

const LENGTHS = [
  { value: undefined, label: 'Off' },
  ...[15, 30, 45, 60, 90].map((minutes) => ({ value: minutes, label: `${minutes} min` })),
];
const CHECK_EVERY_MS = 5000;

/** Rounded up, and undefined while the timer is off. */
export function useSleepMinutesLeft(): number | undefined {
  const { sleepTimer } = useApp();
  const running = useStore(sleepTimer.state).minutes !== undefined;
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = running ? setInterval(check, CHECK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    },
    [running],
  );
  return useSyncExternalStore(subscribe, () =>
    running ? Math.max(1, Math.ceil(sleepTimer.remainingMs() / 60_000)) : undefined,
  );
}

export function SleepSheet() {
  const { sleepTimer } = useApp();
  const { close } = useDialogs();
  const { minutes } = useStore(sleepTimer.state);
  const minutesLeft = useSleepMinutesLeft();
  return (
    <Sheet title="Sleep Timer">
      <SheetBody>
        <Text color="textSoft">
          {minutesLeft === undefined
            ? 'When the time is up, the music fades away and every key is released.'
            : `The music will have faded away in ${formatCount(minutesLeft, 'minute')}.`}
        </Text>
        <Choice
          chips
          label="Sleep timer length"
          options={LENGTHS}
          value={minutes}
          onChange={(chosen) => {
            sleepTimer.set(chosen);
            close();
          }}
        />
      </SheetBody>
    </Sheet>
  );
}
