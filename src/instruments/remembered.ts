import { createStore } from 'zustand/vanilla';
import { DEFAULT_PROFILE, type InstrumentProfile } from '../music/profile';
import type { State } from '../runtime/state';
import type { OutputDevice } from '../storage/records';
import type { Destination } from './midi-port';

/** The instruments that have been connected before, with the settings of each. */
export class Remembered {
  private readonly store = createStore<{ devices: readonly OutputDevice[] }>(() => ({
    devices: [],
  }));
  /** The instruments, most recently used first. */
  readonly state: State<{ readonly devices: readonly OutputDevice[] }> = this.store;

  constructor(private readonly defaultVolumePct: () => number) {}

  all(): readonly OutputDevice[] {
    return this.store.getState().devices;
  }

  get(deviceId: string): OutputDevice | undefined {
    return this.all().find(({ id }) => id === deviceId);
  }

  profileOf(deviceId: string): InstrumentProfile {
    return this.get(deviceId)?.profile ?? DEFAULT_PROFILE;
  }

  /** Adds those of `devices` that are not known yet. */
  merge(devices: readonly OutputDevice[]): void {
    const added = devices
      .filter(({ id }) => !this.get(id))
      .sort((a, b) => Date.parse(b.lastConnectedAt) - Date.parse(a.lastConnectedAt));
    this.store.setState({ devices: [...this.all(), ...added] });
  }

  /**
   * Each phone or browser gives the same instrument an id of its own. So an instrument that is new
   * here takes over the record from a backup that has its name, if there is exactly one.
   */
  matchWithBackup({ id, name, transport }: Destination): void {
    const [only, another] = this.all().filter((each) => each.isFromBackup && each.name === name);
    if (only && !another && !this.get(id)) this.update(only.id, { id, transport });
  }

  /** To be called once a connection has lifted every key that may have been down. */
  markConnected({ id, name, transport }: Destination): void {
    const known = this.get(id);
    const device: OutputDevice = {
      ...known,
      id,
      name,
      transport,
      lastConnectedAt: new Date().toISOString(),
      pianoVolumePct: known?.pianoVolumePct ?? this.defaultVolumePct(),
      profile: this.profileOf(id),
      isFromBackup: undefined,
      channelsUsed: [],
    };
    this.store.setState({ devices: [device, ...this.all().filter((other) => other !== known)] });
  }

  update(deviceId: string, change: Partial<OutputDevice>): void {
    const updated = (device: OutputDevice): OutputDevice =>
      device.id === deviceId ? { ...device, ...change } : device;
    this.store.setState({ devices: this.all().map(updated) });
  }

  /** The next connection lifts the keys of these channels, even after a crash. */
  addChannelsUsed(deviceId: string, channels: readonly number[]): void {
    const known = this.get(deviceId)?.channelsUsed ?? [];
    const channelsUsed = [...new Set([...known, ...channels])];
    if (channelsUsed.length > known.length) this.update(deviceId, { channelsUsed });
  }

  forget(deviceId: string): void {
    this.store.setState({ devices: this.all().filter(({ id }) => id !== deviceId) });
  }
}
