import { createStore } from 'zustand/vanilla';
import type { Cancel } from '../runtime/clock';
import { derive, follow } from '../runtime/state';
import type { App } from './app';
import type { System } from './ports';

type Areas = Pick<App, 'grand' | 'files' | 'library' | 'player'>;

/**
 * Keeps the screen on during long work, since an idle phone locks itself within a minute and then
 * stops any app that is not playing. Returns the function with which a view asks for the same.
 */
export function stayAwakeWhileBusy(
  system: System,
  { grand, files, library, player }: Areas,
): App['screen']['stayAwakeWhilePlaying'] {
  const view = createStore(() => ({ showsMusic: false }));
  const jobs = [library.downloadAll.state, library.jobs, files.state];
  const work = derive([...jobs, grand.state, player.state, view], () => ({
    isBusy:
      jobs.some((job) => job.getState().progress) ||
      grand.state.getState().state === 'downloading' ||
      (view.getState().showsMusic && player.state.getState().playWhenReady),
  }));
  let letSleep: Cancel | undefined;
  follow(work, 'isBusy', (isBusy) => {
    letSleep?.();
    letSleep = isBusy ? system.stayAwake?.() : undefined;
  });
  return () => {
    view.setState({ showsMusic: true });
    return () => view.setState({ showsMusic: false });
  };
}
