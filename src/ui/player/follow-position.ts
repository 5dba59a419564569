import type { PlayerControls } from '../../application/app';
import type { Cancel } from '../../runtime/clock';

export type Wait = (task: () => void) => Cancel;

export const nextFrame: Wait = (task) => {
  const frame = requestAnimationFrame(task);
  return () => cancelAnimationFrame(frame);
};

export function afterMs(delayMs: number): Wait {
  return (task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  };
}

/**
 * Reports the position now, on each change of the player's state and, only while music plays,
 * each time that `wait` calls back.
 */
export function followPosition(
  player: Pick<PlayerControls, 'state' | 'positionMs' | 'sendDueNotes'>,
  wait: Wait,
  report: (positionMs: number, playing: boolean) => void,
): Cancel {
  let cancelWait: Cancel | undefined;
  function update(): void {
    cancelWait?.();
    const playing = player.state.getState().status === 'playing';
    cancelWait = playing ? wait(update) : undefined;
    // A browser that is behind with its frames draws them before it delivers Web MIDI's wake-ups.
    if (playing) player.sendDueNotes();
    report(player.positionMs(), playing);
  }
  const unsubscribe = player.state.subscribe(update);
  update();
  return () => {
    unsubscribe();
    cancelWait?.();
  };
}
