import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SleepChoice } from '../../../application/sleep-timer';
import { useApp } from '../../app-context';
import { formatTimeLeft, formatTimeOfDay } from './sleep-times';

const CHECK_EVERY_MS = 5000;

export function useSleepChoice(): SleepChoice | undefined {
  return useStore(useApp().sleepTimer.state, ({ choice }) => choice);
}

/**
 * The sleep timer in words, or undefined while it is off. `label` fits on a button, and `when`
 * completes the sentence "The music stops…".
 */
export function useSleepWording(): { label: string; when: string } | undefined {
  const { sleepTimer } = useApp();
  const choice = useSleepChoice();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = choice && setInterval(check, CHECK_EVERY_MS);
      return () => clearInterval(timer);
    },
    [choice],
  );
  const left = useSyncExternalStore(subscribe, () => formatTimeLeft(sleepTimer.remainingMs() ?? 0));
  if (!choice) return undefined;
  if (choice.kind === 'end-of-piece') return { label: 'At End', when: 'at the end of the piece' };
  if (choice.kind === 'length') return { label: left, when: `in ${left}` };
  const time = formatTimeOfDay(choice.atMs);
  return { label: time, when: `at ${time}, in ${left}` };
}
