import { useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Arrangement, Note } from '../../../music/arrangement';
import { useApp } from '../../app-context';
import { followPosition, nextFrame } from '../follow-position';
import { slotsIn, soundingAt, segmentAt } from './segments';

const SILENT: readonly Note[] = [];

/**
 * Follows the music for as long as the roll is visible. A frame only sets `positionMs`, which moves
 * the paper without React; the rest changes when a key does, or another segment reaches the bar.
 */
export function useRoll(arrangement: Arrangement | undefined, speed: number, isVisible: boolean) {
  const { player } = useApp();
  const positionMs = useSharedValue(0);
  const [atBar, setAtBar] = useState({ segment: 0, sounding: SILENT });

  useLayoutEffect(() => {
    if (!arrangement || !isVisible) return;
    let shown = { segment: NaN, sounding: SILENT };
    let slots = SILENT;
    let justDrawn = false;
    return followPosition(player, nextFrame, (nowMs, playing) => {
      positionMs.set(nowMs);
      // With keys to redraw in every frame, a slow machine would never start a deferred render.
      const resting = justDrawn && playing;
      justDrawn = false;
      if (resting) return;
      const segment = segmentAt(nowMs);
      if (segment !== shown.segment) slots = slotsIn(arrangement, segment, speed);
      const sounding = soundingAt(playing ? slots : SILENT, nowMs, shown.sounding);
      if (segment === shown.segment && sounding === shown.sounding) return;
      shown = { segment, sounding };
      justDrawn = true;
      setAtBar(shown);
    });
  }, [player, arrangement, speed, isVisible, positionMs]);

  // This is not the segment last shown, or a new piece would first be drawn at the old one's
  // position.
  const segment = segmentAt(player.positionMs());
  return { positionMs, segment, sounding: arrangement ? atBar.sounding : SILENT };
}
