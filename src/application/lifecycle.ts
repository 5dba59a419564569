import type { Catalog } from '../catalog/catalog';
import type { Cancel } from '../runtime/clock';
import { follow } from '../runtime/state';
import type { PlayerControls } from './app';
import type { System } from './ports';

/** Pauses when the app ends or the computer has slept, and keeps the catalog fresh. */
export function followLifecycle(system: System, player: PlayerControls, catalog: Catalog): Cancel {
  let stopWatching: Cancel | undefined;
  follow(player.state, 'playWhenReady', (playWhenReady) => {
    stopWatching?.();
    stopWatching = playWhenReady ? system.watchForSleep?.(() => player.pause()) : undefined;
  });
  return system.onLifecycle((event) => {
    if (event === 'terminating') player.pause();
    else void catalog.refresh();
  });
}
