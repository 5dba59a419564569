import type { Cancel } from '../runtime/clock';
import { derive, follow } from '../runtime/state';
import type { App } from './app';
import type { System } from './ports';

/** An idle phone locks itself within a minute, and then stops any app that is not playing. */
export function stayAwakeWhileBusy(
  system: System,
  { grand, downloadAll, files }: Pick<App, 'grand' | 'downloadAll' | 'files'>,
): void {
  const work = derive([grand.state, downloadAll.state, files.state], () => ({
    isBusy:
      grand.state.getState().state === 'downloading' ||
      downloadAll.state.getState().progress !== undefined ||
      files.state.getState().progress !== undefined,
  }));
  let letSleep: Cancel | undefined;
  follow(work, 'isBusy', (isBusy) => {
    letSleep?.();
    letSleep = isBusy ? system.stayAwake?.() : undefined;
  });
}
