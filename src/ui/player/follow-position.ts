import type { PlayerControls } from '../../application/app';
import type { Cancel } from '../../runtime/clock';

/**
 * Reports the position now, on each change of the player's state and, only while music plays,
 * each time that `wait` calls back.
 */
export function followPosition(
  player: Pick<PlayerControls, 'state' | 'positionMs'>,
  wait: (task: () => void) => Cancel,
  report: (positionMs: number, playing: boolean) => void,
): Cancel {
  let cancelWait: Cancel | undefined;
  function update(): void {
    cancelWait?.();
    const playing = player.state.getState().status === 'playing';
    cancelWait = playing ? wait(update) : undefined;
    report(player.positionMs(), playing);
  }
  const unsubscribe = player.state.subscribe(update);
  update();
  return () => {
    unsubscribe();
    cancelWait?.();
  };
}
