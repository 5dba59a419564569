import type { MediaControls, RemoteCommand } from '../../../application/ports';

// `seekforward` and `seekbackward` are left out, as iOS would show them in place of Next and
// Previous.
const COMMANDS = {
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  nexttrack: 'next',
  previoustrack: 'previous',
} as const satisfies Partial<Record<MediaSessionAction, RemoteCommand['kind']>>;

/** The header of a WAV file that holds 80,000 samples of 16-bit mono at 8 kHz: ten seconds. */
const WAV_HEADER = 'UklGRiRxAgBXQVZFZm10IBAAAAABAAEAQB8AAIA+AAACABAAZGF0YQBxAgA=';
/**
 * A level that never changes makes no sound. Yet at -66 dB it is above the -72 dB under which
 * Chromium calls a tab silent, and may then freeze it when hidden, in mid-piece.
 */
const STEADY_LEVEL = 16;
/** The position stands still while the music waits, but a rate of 0 is refused. */
const STANDSTILL_RATE = 1e-6;

/**
 * Browsers give the media keys only to a page whose media element is playing something over five
 * seconds long, and neither Web Audio nor Web MIDI counts. So a silent one loops beside the music.
 */
function silentLoop(): HTMLAudioElement {
  const header = Uint8Array.from(atob(WAV_HEADER), (character) => character.charCodeAt(0));
  const wav = new Blob([header, new Int16Array(80_000).fill(STEADY_LEVEL)], { type: 'audio/wav' });
  return Object.assign(new Audio(URL.createObjectURL(wav)), { loop: true });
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
          playbackRate: info.activity === 'waiting' ? STANDSTILL_RATE : 1,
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
