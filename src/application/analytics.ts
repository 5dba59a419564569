import type { State } from '../runtime/state';
import type { Settings } from '../storage/records';

export type Track = (event: 'play_started' | 'import_done' | 'output_connected') => void;

/** Sends the install id and an event's name, and nothing else. Nothing is queued or sent again. */
export function createAnalytics(
  url: string | undefined,
  installId: string,
  settings: State<Settings>,
): Track {
  return (event) => {
    const { analytics, analyticsNoticeSeen } = settings.getState();
    if (!url || !analytics || !analyticsNoticeSeen) return;
    fetch(`${url}?${new URLSearchParams({ install: installId, event })}`, {
      method: 'POST',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    }).catch(() => undefined);
  };
}
