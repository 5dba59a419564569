import type { MediaControls, RemoteCommand } from '../../application/ports';

const COMMANDS = {
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  nexttrack: 'next',
  previoustrack: 'previous',
} as const satisfies Partial<Record<MediaSessionAction, RemoteCommand['kind']>>;

/** The header of a WAV file that holds 80,000 bytes of 8-bit mono at 8 kHz: ten seconds. */
const WAV_HEADER = 'UklGRqQ4AQBXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YYA4AQA=';

/**
 * Browsers give the media keys only to a page whose media element is playing something over five
 * seconds long, and neither Web Audio nor Web MIDI counts. So a silent one loops beside the music.
 */
function silentLoop(): HTMLAudioElement {
  const header = Uint8Array.from(atob(WAV_HEADER), (character) => character.charCodeAt(0));
  const silence = new Blob([header, new Uint8Array(80_000).fill(128)], { type: 'audio/wav' });
  return Object.assign(new Audio(URL.createObjectURL(silence)), { loop: true });
}

export function mediaSessionControls(session: MediaSession): MediaControls {
  const loop = silentLoop();
  return {
    show(info) {
      const active = info !== undefined && info.activity !== 'paused';
      // If the browser will not play it, only the media keys are lost.
      if (active) loop.play().catch(() => undefined);
      else loop.pause();
      session.playbackState = active ? 'playing' : info ? 'paused' : 'none';
      session.metadata = info
        ? new MediaMetadata({ title: info.title, artist: info.composer })
        : null;
      session.setPositionState(
        info && {
          duration: info.durationMs / 1000,
          position: Math.min(info.positionMs, info.durationMs) / 1000,
          playbackRate: info.rate,
        },
      );
    },

    onCommand(listener) {
      const actions = Object.keys(COMMANDS) as (keyof typeof COMMANDS)[];
      for (const action of actions) {
        session.setActionHandler(action, () => listener({ kind: COMMANDS[action] }));
      }
      session.setActionHandler('seekto', ({ seekTime = 0 }) =>
        listener({ kind: 'seek', positionMs: seekTime * 1000 }),
      );
      return () => {
        for (const action of [...actions, 'seekto' as const])
          session.setActionHandler(action, null);
      };
    },
  };
}
