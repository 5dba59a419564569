import { profileForMake, withChangeUndone } from '../../../instruments/setup-rules';
import type { InstrumentKind } from '../../../music/profile';
import { STARTING_POINTS } from '../../../music/starting-points';
import type { OutputDevice } from '../../../storage/records';
import { useApp } from '../../app-context';
import { rememberedIn } from '../use-instrument';

/** Returns a function that applies a make's starting point, and offers Undo unless told not to. */
export function useChooseMake() {
  const { outputs, notices } = useApp();
  return (device: OutputDevice, kind: InstrumentKind, { quietly = false } = {}): void => {
    const change = { before: device.profile, after: profileForMake(device, kind) };
    outputs.setProfile(device.id, change.after);
    if (quietly) return;

    function undo() {
      const now = rememberedIn(outputs.state.getState(), device.id)?.profile;
      // Once yet another make has been chosen, nothing of this change is left to take back.
      if (now?.kind === kind) outputs.setProfile(device.id, withChangeUndone(now, change));
    }
    notices.post({
      tone: 'info',
      text: `${STARTING_POINTS[kind].label} settings applied`,
      action: { label: 'Undo', run: undo },
    });
  };
}
