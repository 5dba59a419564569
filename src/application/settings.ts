import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../runtime/coalesce';
import type { Database } from '../storage/database';
import type { SavedSettings, Settings } from '../storage/records';
import type { App, Notices } from './app';

const DEFAULTS: Settings = {
  defaultPianoVolumePct: 100,
  autoReconnect: true,
  analytics: true,
  deviceSound: 'builtin',
  pauseBetweenMs: 0,
  evenOutLoudness: false,
  myMidiOrder: 'title',
};

export async function openSettings(
  database: Database,
  notices: Notices,
): Promise<App['settings'] & { readonly installId: string }> {
  const saved = await database.settings.get('settings');
  const store = createStore<SavedSettings>(
    () => saved ?? { id: 'settings', installId: nanoid(), ...DEFAULTS },
  );
  const save = coalesce(() => database.settings.put([store.getState()]));
  if (!saved) notices.report(save());
  return {
    state: store,
    installId: store.getState().installId,
    update(change) {
      store.setState(change);
      notices.report(save());
    },
  };
}
