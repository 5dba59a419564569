import { Remembered } from '../instruments/remembered';
import type { RememberedInstruments } from '../library/backup';
import { coalesce } from '../runtime/coalesce';
import type { State } from '../runtime/state';
import type { Database } from '../storage/database';
import type { Settings } from '../storage/records';
import type { Notices } from './app';

/** The remembered instruments, saved on every change, and a backup's way to them. */
export async function openRemembered(
  database: Database,
  settings: State<Settings>,
  notices: Notices,
): Promise<{ remembered: Remembered; instruments: RememberedInstruments }> {
  const remembered = new Remembered(() => settings.getState().defaultPianoVolumePct);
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
    async merge(devices) {
      const addedCount = remembered.merge(devices);
      await save();
      return addedCount;
    },
  };
  return { remembered, instruments };
}
