import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../runtime/coalesce';
import type { Database } from '../storage/database';
import type { SavedSettings, Settings } from '../storage/records';
import type { App, Notices } from './app';

export const DEFAULT_SETTINGS: Settings = {
  defaultPianoVolumePct: 100,
  autoReconnect: true,
  analytics: true,
  analyticsNoticeSeen: false,
  deviceSound: 'builtin',
  prefersDeviceSound: false,
  pauseBetweenMs: 0,
  evenOutLoudness: false,
  defaultExpression: 'full',
  performImports: false,
  myMidiOrder: 'title',
  recentSearches: [],
  showWords: true,
  pianoInvitationDismissed: false,
};

export async function openSettings(
  database: Database,
  notices: Notices,
): Promise<App['settings'] & { readonly installId: string }> {
  const saved = await database.settings.get('settings');
  // Settings that an earlier version saved take the defaults for the fields that they lack.
  const store = createStore<SavedSettings>(() => ({
    id: 'settings',
    installId: nanoid(),
    ...DEFAULT_SETTINGS,
    ...saved,
  }));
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
