import { createStore } from 'zustand/vanilla';
import type { StorageRisk } from '../../../application/ports';

/** Only Chromium has this event. */
type InstallPrompt = Event & { prompt(): Promise<unknown> };

/** Follows whether the browser has promised to keep what the app stores. */
export function browserPersistence() {
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  const risk = createStore<StorageRisk>(() => ({ mayBeCleared: false, isInstalled }));

  async function ask(question: 'persist' | 'persisted'): Promise<void> {
    // A page with no secure address has no `storage`.
    const isKept = await navigator.storage?.[question]().catch(() => false);
    risk.setState({ mayBeCleared: !isKept });
  }
  // Chromium and Safari make that promise to an installed app, and do not ask the listener.
  void ask(isInstalled ? 'persist' : 'persisted');

  addEventListener('beforeinstallprompt', (event) => {
    risk.setState({
      install() {
        // An event's prompt can be shown only once.
        risk.setState({ install: undefined });
        void Promise.allSettled([(event as InstallPrompt).prompt()]);
      },
    });
  });
  addEventListener('appinstalled', () => {
    risk.setState({ isInstalled: true, install: undefined });
    void ask('persist');
  });

  return { risk, askToPersist: () => void ask('persist') };
}
