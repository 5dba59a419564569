import { useLayoutEffect, useState } from 'react';
import { useApp } from '../app-context';
import { afterMs, followPosition } from './follow-position';

/** The position, brought up to date every `periodMs` for as long as it is visible. */
export function usePositionMs(periodMs: number, isVisible: boolean): number {
  const { player } = useApp();
  const [, redrawAt] = useState(() => player.positionMs());
  useLayoutEffect(() => {
    if (!isVisible) return;
    return followPosition(player, afterMs(periodMs), (nowMs) => redrawAt(nowMs));
  }, [player, periodMs, isVisible]);
  // The position is read afresh, because a seek is reported only once its first notes have been
  // sent.
  return player.positionMs();
}
