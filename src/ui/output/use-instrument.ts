import type { InstrumentProfile } from '../../music/profile';
import { useApp } from '../app-context';
import { useOutputs } from '../player/use-player';

/** `device` is undefined unless it is remembered; `status` is `none` unless the link is its own. */
export function useInstrument(deviceId: string) {
  const { outputs } = useApp();
  const device = useOutputs((now) => now.remembered.find(({ id }) => id === deviceId));
  const status = useOutputs(({ link }) =>
    link.status !== 'none' && link.instrument.id === deviceId ? link.status : 'none',
  );
  function change(settings: Partial<InstrumentProfile>): void {
    if (device) outputs.setProfile(deviceId, { ...device.profile, ...settings });
  }
  return { device, status, change };
}
