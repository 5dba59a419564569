import { asFailure } from '../runtime/failure';
import type { Notice, Notices } from './app';

/** Android drops the screens while the music plays on, so few of the missed notices still matter. */
const MOST_WAITING = 3;

export function createNotices(): Notices {
  const listeners = new Set<(notice: Notice) => void>();
  let waiting: Notice[] = [];

  function post(notice: Notice): void {
    if (listeners.size === 0) waiting = [...waiting, notice].slice(-MOST_WAITING);
    for (const listener of listeners) listener(notice);
  }

  return {
    post,
    report(work) {
      work.catch((error: unknown) =>
        post({ tone: 'error', text: asFailure(error, 'save-failed').message }),
      );
    },
    onNotice(listener) {
      listeners.add(listener);
      for (const notice of waiting.splice(0)) listener(notice);
      return () => listeners.delete(listener);
    },
  };
}
