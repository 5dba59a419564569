import { createStore } from 'zustand/vanilla';
import type { InstrumentLink, Link } from '../../instruments/instrument-link';
import type { Destination } from '../../instruments/midi-port';
import type { Remembered } from '../../instruments/remembered';
import type { Arrangement } from '../../music/arrangement';
import { DEVICE_SOUND_PROFILE, type InstrumentProfile } from '../../music/profile';
import type { Output } from '../../playback/output';
import { Failure } from '../../runtime/failure';
import { derive, type State } from '../../runtime/state';
import type { DeviceSound, GrandState } from '../../sampler/device-sound';
import type { DeviceSoundId } from '../../storage/records';
import type { App } from '../app';

const NO_LINK: Link = { status: 'none' };

/** Where the music is meant to go, and how that instrument needs it. */
export interface Route {
  /** It is `none` while the music is meant for the device, even if an instrument is connected. */
  readonly link: Link;
  readonly deviceSound: DeviceSoundId;
  /** It is undefined while the instrument is not connected. */
  readonly output?: Output;
  readonly profile: InstrumentProfile;
  readonly volumePct: number;
  /** The instrument has never been connected, so nobody knows yet what it can take. */
  readonly needsSetup: boolean;
}

export interface RouterPorts {
  readonly link: InstrumentLink;
  readonly remembered: Remembered;
  readonly deviceSound: Pick<DeviceSound, 'output'> & { grand: { state: State<GrandState> } };
  readonly settings: App['settings'];
}

/** The part of the playback session that chooses between the instrument and the device sound. */
export class OutputRouter {
  readonly state: State<Route>;
  /** True while the device sound stands in for an instrument that was absent. */
  private readonly fallback = createStore(() => true);
  /** How things stood before the listener tapped the instrument that is now being tried. */
  private beforeAttempt?: { readonly workingId?: string; readonly prefersDeviceSound: boolean };

  constructor(private readonly ports: RouterPorts) {
    const { link, remembered, deviceSound, settings } = ports;
    link.state.subscribe(({ status }) => status === 'none' && this.fallback.setState(true));
    const sources = [link.state, remembered.state, deviceSound.grand.state, settings.state];
    this.state = derive([this.fallback, ...sources], () => this.currentRoute());
  }

  get route(): Route {
    return this.state.getState();
  }

  async prepare(arrangement: Arrangement, fromMs: number): Promise<void> {
    const { link, output } = this.route;
    if (link.status === 'connected') {
      this.ports.remembered.addChannelsUsed(link.instrument.id, arrangement.channels);
    }
    await output?.prepare(arrangement, fromMs);
  }

  retryLostInstrument(): void {
    const { link } = this.route;
    if (link.status === 'lost') void this.ports.link.tryBriefly(link.instrument);
  }

  /** The music waits a few seconds for the most recently used instrument, and then falls back. */
  tryLastInstrument(): void {
    const [instrument] = this.ports.remembered.all();
    if (!instrument) return this.ports.link.disconnect();
    void this.ports.link.tryBriefly(instrument);
    this.fallback.setState(false);
  }

  /** Resolves to false if another choice overtook this one. Rejects with a `Failure`. */
  async chooseInstrument(instrument: Destination): Promise<boolean> {
    const { link, remembered, settings } = this.ports;
    const now = link.state.getState();
    const workingId = now.status === 'connected' ? now.instrument.id : undefined;
    // There is only one connection at a time, so a hopeless attempt would cost the working one.
    if (workingId && link.isUnplugged(instrument)) throw new Failure('instrument-unreachable');
    const { prefersDeviceSound } = settings.state.getState();
    const before = (now.status === 'connecting' && this.beforeAttempt) || {
      workingId,
      prefersDeviceSound,
    };
    this.beforeAttempt = before;

    const connecting = link.connect(instrument);
    this.fallback.setState(false);
    if (prefersDeviceSound) settings.update({ prefersDeviceSound: false });
    try {
      const isConnected = await connecting;
      if (isConnected) this.beforeAttempt = undefined;
      return isConnected;
    } catch (error) {
      this.beforeAttempt = undefined;
      // A remembered instrument stays chosen, to be switched on, unless another one was working.
      if (before.workingId || !remembered.get(instrument.id)) {
        if (before.prefersDeviceSound) settings.update({ prefersDeviceSound: true });
        this.tryLastInstrument();
      }
      throw error;
    }
  }

  chooseDeviceSound(deviceSound: DeviceSoundId): void {
    this.ports.settings.update({ deviceSound, prefersDeviceSound: true });
  }

  /** Uses the device sound while the instrument is absent, and the instrument once it is back. */
  useWhatIsPresent(): void {
    const isConnected = this.ports.link.state.getState().status === 'connected';
    this.fallback.setState(!isConnected);
  }

  returnToInstrumentIfBack(): void {
    if (this.fallback.getState()) this.useWhatIsPresent();
  }

  private currentRoute(): Route {
    const { remembered, deviceSound: sounds } = this.ports;
    const settings = this.ports.settings.state.getState();
    const hasGrand = sounds.grand.state.getState().state === 'installed';
    const deviceSound = hasGrand ? settings.deviceSound : 'builtin';
    const onDevice = settings.prefersDeviceSound || this.fallback.getState();
    const link = onDevice ? NO_LINK : this.ports.link.state.getState();
    const device = link.status === 'none' ? undefined : remembered.get(link.instrument.id);
    const instrumentOutput = link.status === 'connected' ? link.output : undefined;
    return {
      link,
      deviceSound,
      output: link.status === 'none' ? sounds.output(deviceSound) : instrumentOutput,
      profile: device?.profile ?? DEVICE_SOUND_PROFILE,
      volumePct: device?.pianoVolumePct ?? 100,
      needsSetup: link.status === 'connecting' && !device,
    };
  }
}
