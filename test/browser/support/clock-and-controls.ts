// Runs in Chromium: the subjects of clock-and-controls.ports.spec.ts.
import { browserClock } from '../../../src/platform/browser/clock';
import { mediaSessionControls } from '../../../src/platform/browser/media-session';
import { clockContract } from '../../contracts/clock';
import { mediaControlsContract } from '../../contracts/media-controls';

const ACTIONS = { next: 'nexttrack', previous: 'previoustrack', seek: 'seekto' };

export const checkClock = (index) =>
  clockContract[index].run({ clock: browserClock(), finish: (work) => work });

export function checkControls(index) {
  const session = globalThis.navigator.mediaSession;
  // A page cannot press a media key, so the handlers are noted on their way to the real session.
  const handlers = {};
  const setActionHandler = session.setActionHandler.bind(session);
  session.setActionHandler = (action, handler) => {
    handlers[action] = handler;
    setActionHandler(action, handler);
  };
  return mediaControlsContract[index].run({
    controls: mediaSessionControls(session),
    press: ({ kind, positionMs }) =>
      handlers[ACTIONS[kind] ?? kind]?.({ seekTime: positionMs / 1000 }),
    async shown() {
      const { metadata, playbackState } = session;
      if (!metadata) return undefined;
      return {
        title: metadata.title,
        composer: metadata.artist,
        paused: playbackState === 'paused',
      };
    },
  });
}
