import { useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Arrangement, Note } from '../../../music/arrangement';
import { useApp } from '../../app-context';
import { followPosition } from '../follow-position';
import { slotsIn, soundingAt, stretchAt } from './stretches';

const SILENT: readonly Note[] = [];

function nextFrame(task: () => void) {
  const frame = requestAnimationFrame(task);
  return () => cancelAnimationFrame(frame);
}

/**
 * Follows the music for as long as the roll is `seen`. A frame only sets `positionMs`, which moves
 * the paper without React; the rest changes when a key does, or another stretch reaches the bar.
 */
export function useRoll(arrangement: Arrangement | undefined, speed: number, seen: boolean) {
  const { player } = useApp();
  const positionMs = useSharedValue(0);
  const [atBar, setAtBar] = useState({ stretch: 0, sounding: SILENT });

  useLayoutEffect(() => {
    if (!arrangement || !seen) return;
    let shown = { stretch: NaN, sounding: SILENT };
    let slots = SILENT;
    let justDrawn = false;
    return followPosition(player, nextFrame, (nowMs, playing) => {
      positionMs.set(nowMs);
      // With keys to redraw in every frame, a slow machine would never start a deferred render.
      const resting = justDrawn && playing;
      justDrawn = false;
      if (resting) return;
      const stretch = stretchAt(nowMs);
      if (stretch !== shown.stretch) slots = slotsIn(arrangement, stretch, speed);
      const sounding = soundingAt(playing ? slots : SILENT, nowMs, shown.sounding);
      if (stretch === shown.stretch && sounding === shown.sounding) return;
      shown = { stretch, sounding };
      justDrawn = true;
      setAtBar(shown);
    });
  }, [player, arrangement, speed, seen, positionMs]);

  // Not the stretch last shown, or a new piece's paper would first be punched at the old one's place.
  const stretch = stretchAt(player.positionMs());
  return { positionMs, stretch, sounding: arrangement ? atBar.sounding : SILENT };
}
