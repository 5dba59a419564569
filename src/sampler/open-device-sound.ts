import type { Clock } from '../runtime/clock';
import { openConcertGrand, type GrandPorts } from './concert-grand';
import type { DeviceSound } from './device-sound';
import type { Mixer } from './mixer';
import { createSampler } from './sampler';

/** The sound warms up after the first screen has drawn, and before anyone has picked a piece. */
const WARM_UP_AFTER_MS = 500;

export interface DeviceSoundPorts extends GrandPorts {
  readonly mixer: Mixer;
  readonly clock: Clock;
}

/** Waits only for one small file, which says whether the Concert Grand is installed. */
export async function openDeviceSound(ports: DeviceSoundPorts): Promise<DeviceSound> {
  const sampler = createSampler(ports.mixer);
  const grand = await openConcertGrand(ports);
  grand.state.subscribe((_, before) => {
    if (before.state === 'installed') sampler.forget('grand');
  });
  // If this fails, the first Play tries again and reports it.
  ports.clock.after(WARM_UP_AFTER_MS, () => void sampler.warmUp().catch(() => {}));
  return { output: sampler.output, grand };
}
