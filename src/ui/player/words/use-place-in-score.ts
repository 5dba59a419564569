import { useLayoutEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { PlayerControls } from '../../../application/app';
import { speedOf } from '../../../music/adjustments';
import { useApp } from '../../app-context';
import { followPosition, type Wait } from '../follow-position';

const scoreMsOf = (player: PlayerControls): number =>
  player.positionMs() * speedOf(player.state.getState().adjustments);

/** What `placeAt` makes of the position that is heard. It redraws only when that answer changes. */
export function usePlaceInScore<Place>(
  placeAt: (scoreMs: number) => Place,
  wait: Wait,
  isVisible: boolean,
): Place {
  const { player } = useApp();
  const [, redraw] = useState({});
  // A place that was found earlier may belong to the words of another song or version.
  const place = placeAt(scoreMsOf(player));
  useLayoutEffect(() => {
    if (!isVisible) return;
    return followPosition(player, wait, () => {
      if (!shallow(placeAt(scoreMsOf(player)), place)) redraw({});
    });
  }, [player, placeAt, place, wait, isVisible]);
  return place;
}
