import { createStore } from 'zustand/vanilla';
import { DEFAULT_PROFILE } from '../music/profile';
import type { State } from '../runtime/state';
import type { OutputDevice } from '../storage/records';
import type { Destination } from './midi-port';

/** The instruments that have been connected before, with the settings of each. */
export class Remembered {
  private readonly store = createStore<{ devices: readonly OutputDevice[] }>(() => ({
    devices: [],
  }));
  /** Most recently used first. */
  readonly state: State<{ readonly devices: readonly OutputDevice[] }> = this.store;

  constructor(private readonly defaultVolumePct: () => number) {}

  all(): readonly OutputDevice[] {
    return this.store.getState().devices;
  }

  get(deviceId: string): OutputDevice | undefined {
    return this.all().find(({ id }) => id === deviceId);
  }

  /** Adds those that are not known yet, and returns how many that is. */
  merge(devices: readonly OutputDevice[]): number {
    const added = devices
      .filter(({ id }) => !this.get(id))
      .sort((a, b) => Date.parse(b.lastConnectedAt) - Date.parse(a.lastConnectedAt));
    this.store.setState({ devices: [...this.all(), ...added] });
    return added.length;
  }

  /** To be called once a connection has lifted every key that may have been down. */
  markConnected({ id, name, transport }: Destination): void {
    const known = this.get(id);
    const device: OutputDevice = {
      id,
      name,
      transport,
      lastConnectedAt: new Date().toISOString(),
      pianoVolumePct: known?.pianoVolumePct ?? this.defaultVolumePct(),
      profile: known?.profile ?? DEFAULT_PROFILE,
      channelsUsed: [],
    };
    this.store.setState({ devices: [device, ...this.all().filter((other) => other !== known)] });
  }

  update(deviceId: string, change: Partial<OutputDevice>): void {
    const updated = (device: OutputDevice): OutputDevice =>
      device.id === deviceId ? { ...device, ...change } : device;
    this.store.setState({ devices: this.all().map(updated) });
  }

  forget(deviceId: string): void {
    this.store.setState({ devices: this.all().filter(({ id }) => id !== deviceId) });
  }
}
