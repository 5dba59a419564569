// Runs in Chromium: the subjects of clock-and-controls.ports.spec.ts.
import { browserClock } from '../../../src/platform/browser/clock';
import { mediaSessionControls } from '../../../src/platform/browser/sound/media-session';
import { clockContract } from '../../contracts/clock';
import { mediaControlsContract } from '../../contracts/media-controls';
import { noteMediaHandlers } from './media-keys';

const ACTIONS = { next: 'nexttrack', previous: 'previoustrack', seek: 'seekto' };

export const checkClock = (index) =>
  clockContract[index].run({ clock: browserClock(), finish: (work) => work });

export function checkControls(index) {
  const session = globalThis.navigator.mediaSession;
  const handlers = noteMediaHandlers();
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
