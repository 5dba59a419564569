import { useCallback } from 'react';
import type { Link, OutputsState } from '../../application/app';
import type { InstrumentProfile } from '../../music/profile';
import { useApp } from '../app-context';
import { useOutputs } from './use-outputs';

export const rememberedIn = ({ remembered }: OutputsState, deviceId: string) =>
  remembered.find(({ id }) => id === deviceId);

/** `device` is undefined unless it is remembered; `status` is `none` unless the link is its own. */
export function useInstrument(deviceId: string) {
  const { outputs } = useApp();
  const device = useOutputs((now) => rememberedIn(now, deviceId));
  const status = useOutputs<Link['status']>(({ link }) =>
    link.status !== 'none' && link.instrument.id === deviceId ? link.status : 'none',
  );
  const change = useCallback(
    (settings: Partial<InstrumentProfile>) => {
      const latest = rememberedIn(outputs.state.getState(), deviceId);
      if (latest) outputs.setProfile(deviceId, { ...latest.profile, ...settings });
    },
    [outputs, deviceId],
  );
  return { device, status, change };
}
