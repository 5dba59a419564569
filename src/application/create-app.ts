import { createStore } from 'zustand/vanilla';
import type { State } from '../runtime/state';
import type { Launch } from './app';
import { openApp } from './open-app';
import type { Ports } from './ports';

/** Starts the app. It lives outside React, since Android drops the screens and plays on. */
export function createApp(ports: Ports): State<Launch> {
  const store = createStore<Launch>(() => ({ status: 'opening' }));
  const enter = (launch: Launch): void => store.setState(launch, true);
  const alone = ports.system.runAlone((askToMakeWay) => {
    function takeOver(): void {
      enter({ status: 'opening' });
      askToMakeWay();
    }
    enter({ status: 'open-elsewhere', takeOver });
  });

  async function open(): Promise<void> {
    try {
      await alone;
      enter({ status: 'opening' });
      enter({ status: 'ready', app: await openApp(ports) });
    } catch (error) {
      enter({ status: 'failed', detail: detailOf(error), retry });
    }
  }

  function retry(): void {
    if (store.getState().status !== 'failed') return;
    enter({ status: 'opening' });
    if (ports.system.restart) ports.system.restart();
    else void open();
  }

  void open();
  return store;
}

/** Dexie repeats the browser's error on a second line. */
function detailOf(error: unknown): string {
  return [...new Set(String(error).split(/\s*\n\s*/))].join('\n');
}
