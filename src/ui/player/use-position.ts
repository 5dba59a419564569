import { useLayoutEffect, useState } from 'react';
import { useApp } from '../app-context';
import { followPosition } from './follow-position';

/** The position, brought up to date every `periodMs` for as long as it is `seen`. */
export function usePositionMs(periodMs: number, seen: boolean): number {
  const { player } = useApp();
  const [, redrawAt] = useState(() => player.positionMs());
  useLayoutEffect(() => {
    if (!seen) return;
    function wait(task: () => void) {
      const timer = setTimeout(task, periodMs);
      return () => clearTimeout(timer);
    }
    return followPosition(player, wait, (nowMs) => redrawAt(nowMs));
  }, [player, periodMs, seen]);
  // Not the one last reported: a seek is told of only once its first notes are out.
  return player.positionMs();
}
