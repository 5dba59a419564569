import { onTestFinished, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { writePack } from '../../publish/sounds/write-pack';
import { phoneClock } from '../../src/platform/phone/time/clock';
import { phoneMediaControls } from '../../src/platform/phone/sound/media-controls';
import { phoneMixer } from '../../src/platform/phone/sound/mixer';
import { phoneEngine } from '../../src/platform/phone/sound/mixer-engine';
import { FakeSamplerModule, installSampler } from '../support/fake-sampler-module';
import { MemoryFileStore } from '../support/memory-file-store';

const CUT = { frameCount: 88_200, fadeFrames: 100, markLevel: 500, markFrame: 10 };
const TONE = { velocity: 64, cents: 0, loudness: 0.1, decayPerS: 1 };

/** A true table, with nothing in its MP3s. */
export const packOf = (keys) =>
  new Uint8Array(writePack(keys.map((key) => ({ ...CUT, ...TONE, key, mp3: new Uint8Array(8) }))));

/**
 * The phone's real audio ports over the fake module, with JavaScript's timers frozen as on a locked
 * Android phone. `time` is the phone's own, which goes on.
 */
export function lockedPhone({ time = new ManualClock(), files = new MemoryFileStore() } = {}) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  const now = vi.spyOn(performance, 'now').mockImplementation(() => time.nowMs());
  onTestFinished(() => {
    now.mockRestore();
    vi.useRealTimers();
  });

  const readUri = (uri) => (uri === 'asset' ? packOf([48, 60, 72]) : files.read(uri));
  const native = installSampler(new FakeSamplerModule({ clock: time, readUri }));
  const clock = phoneClock();
  const engine = phoneEngine(clock);
  const mixerOf = (builtinVersion) =>
    phoneMixer(engine, files, { builtinVersion, builtinUri: async () => 'asset', uriOf: String });
  return {
    native,
    clock,
    files,
    mixerOf,
    mixer: mixerOf('1'),
    controls: phoneMediaControls(engine),
    wait: (ms) => time.advance(ms),
  };
}
