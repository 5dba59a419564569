import { PianoSampler } from '../../../../modules/sampler';
import type { MediaControls, RemoteCommand } from '../../../application/ports';
import type { PhoneEngine } from './mixer-engine';

export function phoneMediaControls(engine: PhoneEngine): MediaControls {
  const listeners = new Set<(command: RemoteCommand) => void>();
  const send = (command: RemoteCommand): void => listeners.forEach((listener) => listener(command));

  /** Without the engine, the app could be suspended with keys down. */
  function onRefused(refusal: unknown): void {
    console.warn('The audio engine did not start', refusal);
    send({ kind: 'pause' });
  }

  PianoSampler.addListener('samplerCommand', ({ kind, positionMs }) => {
    if (kind === 'dismiss') {
      send({ kind: 'pause' });
      engine.dismiss();
    } else {
      send(kind === 'seek' ? { kind, positionMs } : { kind });
    }
  });

  return {
    show(info) {
      if (!info) {
        void engine.inTurn(() => PianoSampler.clearNowPlaying());
        engine.dismiss();
        return;
      }
      const { title, composer = '', durationMs, positionMs, activity } = info;
      const rate = activity === 'playing' ? 1 : 0;
      const paused = activity === 'paused';
      // This comes before the engine starts, as Android's service must open with its notification.
      void engine.inTurn(() =>
        PianoSampler.showNowPlaying({ title, composer, durationMs, positionMs, rate, paused }),
      );
      if (paused) engine.stopWhenIdle();
      else engine.hold().catch(onRefused);
    },
    onCommand(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
