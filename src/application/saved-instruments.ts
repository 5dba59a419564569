import { Remembered } from '../instruments/remembered';
import type { RememberedInstruments } from '../library/backup/backup';
import { coalesce } from '../runtime/coalesce';
import type { State } from '../runtime/state';
import type { Database } from '../storage/database';
import type { Settings } from '../storage/records';
import type { Notices } from './app';

/**
 * Loads the remembered instruments and saves them on every change. `instruments` is the interface
 * through which a backup reads and restores them.
 */
export async function openRemembered(
  database: Database,
  settings: State<Settings>,
  notices: Notices,
): Promise<{ remembered: Remembered; instruments: RememberedInstruments }> {
  const defaultVolumePct = () => settings.getState().defaultPianoVolumePct;
  const remembered = new Remembered(defaultVolumePct);
  remembered.merge(await database.devices.all());

  let saved = remembered.all();
  const save = coalesce(async () => {
    const devices = remembered.all();
    const forgotten = saved.filter(({ id }) => !remembered.get(id));
    await database.devices.put(devices.filter((device) => !saved.includes(device)));
    await database.devices.remove(forgotten.map(({ id }) => id));
    saved = devices;
  });
  remembered.state.subscribe(() => notices.report(save()));
  const instruments: RememberedInstruments = {
    all: () => remembered.all(),
    defaultVolumePct,
    async merge(devices) {
      remembered.merge(devices);
      for (const device of devices) remembered.update(device.id, device);
      await save();
    },
  };
  return { remembered, instruments };
}
