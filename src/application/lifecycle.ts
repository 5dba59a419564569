import type { Catalog } from '../catalog/catalog';
import type { Player } from '../playback/player';
import type { Cancel } from '../runtime/clock';
import { follow } from '../runtime/state';
import type { System } from './ports';

/** Pauses when the app ends or the computer has slept, and keeps the catalog fresh. */
export function followLifecycle(system: System, player: Player, catalog: Catalog): Cancel {
  let stopWatching: Cancel | undefined;
  follow(player.state, 'wanted', (wanted) => {
    stopWatching?.();
    stopWatching = wanted ? system.watchForSleep?.(() => player.pause()) : undefined;
  });
  return system.onLifecycle((event) => {
    if (event === 'terminating') player.pause();
    else void catalog.refresh();
  });
}
