import { shallow } from 'zustand/vanilla/shallow';
import type { Library } from '../library/library';
import type { Cancel } from '../runtime/clock';
import type { PlayerControls } from './app';
import type { MediaControls, NowPlayingInfo } from './ports';

/** Ties the player to the lock screen, headphones and media keys. */
export function connectRemoteControl(
  controls: MediaControls,
  player: PlayerControls,
  library: Library,
): Cancel {
  let shown: NowPlayingInfo | undefined;

  function currentInfo(): NowPlayingInfo | undefined {
    const { songId, status, playWhenReady, durationMs, positionMs } = player.state.getState();
    const song = songId === undefined ? undefined : library.song(songId);
    // A queue restored at launch must not take the controls from whatever else is playing.
    if (!song || (!shown && !playWhenReady)) return undefined;
    const { title, composer } = song;
    const activity = status === 'playing' ? 'playing' : playWhenReady ? 'waiting' : 'paused';
    return { title, composer, durationMs, positionMs, activity };
  }

  function update(): void {
    const info = currentInfo();
    if (shallow(info, shown)) return;
    shown = info;
    controls.show(info && { ...info, positionMs: player.positionMs() });
  }

  player.state.subscribe(update);
  library.changes.subscribe(update);
  const stopListening = controls.onCommand((command) =>
    command.kind === 'seek' ? player.seek(command.positionMs) : player[command.kind](),
  );
  return () => {
    stopListening();
    controls.show(undefined);
  };
}
