import { asFailure } from '../runtime/failure';
import type { Notice, Notices } from './app';

/** Android drops the screens while the music plays on, so few of the missed notices still matter. */
const MOST_WAITING = 3;

export function createNotices(): Notices {
  const listeners = new Set<(notice: Notice) => void>();
  const waiting: Notice[] = [];

  function post(notice: Notice): void {
    if (listeners.size === 0) waiting.push(notice);
    if (waiting.length > MOST_WAITING) waiting.shift()?.onGone?.();
    for (const listener of listeners) listener(notice);
  }

  return {
    post,
    tell: (text, undo) =>
      post({ tone: 'info', text, action: undo && { label: 'Undo', run: undo } }),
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
