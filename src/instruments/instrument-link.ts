import { createStore } from 'zustand/vanilla';
import type { Output } from '../playback/output';
import { every, type Cancel, type Clock } from '../runtime/clock';
import { asFailure } from '../runtime/failure';
import { derive, type State } from '../runtime/state';
import { MidiConnection } from './midi-connection';
import type { AppState, Destination, MidiPort } from './midi-port';
import type { Remembered } from './remembered';

const RETRY_EVERY_MS = 5000;
const RETRY_FOR_MS = 120_000;
/** How often a piano that is out of range is looked for, once the music no longer waits for it. */
const LOOK_EVERY_MS = { foreground: 30_000, playing: 120_000 };
const BRIEF_TRY_MS = 4000;
/** This is within the five seconds for which iOS lets an idle app run on in the background. */
const SUSPEND_AFTER_MS = 3000;

export type Link =
  | { readonly status: 'none' }
  | { readonly status: 'connecting'; readonly instrument: Destination }
  | { readonly status: 'connected'; readonly instrument: Destination; readonly output: Output }
  | {
      /** An instrument is `lost` when reconnecting is over or turned off, or it did not answer. */
      readonly status: 'reconnecting' | 'lost';
      readonly instrument: Destination;
      /** How long the link had been dead when that was noticed. */
      readonly silentForMs: number;
    };

export interface LinkPorts {
  readonly midi: MidiPort;
  readonly clock: Clock;
  readonly remembered: Remembered;
  autoReconnect(): boolean;
}

/** The instrument to stay connected to, whether or not it is there. */
interface Target {
  readonly instrument: Destination;
  /** A `suspended` connection was closed by the app, until the app is in use again. */
  connection: 'absent' | 'opening' | 'open' | 'suspended';
}

/** Keeps one instrument connected, and reports how that goes. It plays and pauses nothing. */
export class InstrumentLink {
  private readonly store = createStore<Link>(() => ({ status: 'none' }));
  readonly state: State<Link> = this.store;
  private readonly connection: MidiConnection;
  private readonly appState: AppState;
  private readonly playWhenReady = createStore(() => false);
  /** The app is in use while it is in the foreground or playing. */
  private readonly usage: State<{ readonly inUse: boolean }>;
  private target?: Target;
  private timers: Cancel[] = [];
  private cancelSuspend?: Cancel;

  constructor(private readonly ports: LinkPorts) {
    const { midi, clock } = ports;
    this.connection = new MidiConnection(midi, clock);
    midi.discovery.subscribe((now, before) => {
      const isTarget = ({ id }: Destination): boolean => id === this.target?.instrument.id;
      if (now.destinations.some(isTarget) && !before.destinations.some(isTarget)) this.retry();
    });
    this.appState = midi.appState ?? createStore(() => ({ inForeground: true }));
    this.usage = derive([this.appState, this.playWhenReady], () => ({
      inUse: this.appState.getState().inForeground || this.playWhenReady.getState(),
    }));
    this.usage.subscribe(({ inUse }) => (inUse ? this.resume() : this.suspendIfUnused()));
  }

  setPlayWhenReady(playWhenReady: boolean): void {
    this.playWhenReady.setState(playWhenReady);
  }

  /** A wired instrument is always listed while it is there. A wireless one may not be. */
  isUnplugged({ id, transport }: Destination): boolean {
    const { searchable, discovery } = this.ports.midi;
    const isListed = discovery.getState().destinations.some((listed) => listed.id === id);
    return !isListed && !searchable.some((wireless) => wireless === transport);
  }

  /** Resolves to false if another instrument became the target first. Rejects with a `Failure`. */
  async connect(instrument: Destination): Promise<boolean> {
    if (this.target?.instrument.id === instrument.id && this.isIn('connected')) return true;
    const target: Target = { instrument, connection: 'absent' };
    this.target = target;
    this.enter({ status: 'connecting', instrument });
    try {
      await this.open(target);
    } catch (error) {
      if (this.target !== target) return false;
      this.enter({ status: 'lost', instrument, silentForMs: 0 });
      throw asFailure(error, 'instrument-unreachable');
    }
    return this.target === target;
  }

  /** Reports `connecting` for a few seconds at most, and from then on looks for it quietly. */
  async tryBriefly(instrument: Destination): Promise<void> {
    if (this.target?.instrument.id !== instrument.id) {
      this.target = { instrument, connection: 'absent' };
    }
    const { target } = this;
    const stopWaiting = (): void => {
      if (this.target === target && this.isIn('connecting')) this.enter({ status: 'none' });
    };
    this.enter({ status: 'connecting', instrument });
    this.timers.push(this.ports.clock.after(BRIEF_TRY_MS, stopWaiting));
    await this.ports.midi.open();
    if (this.target !== target || target.connection !== 'absent') return;
    await this.open(target).catch(stopWaiting);
  }

  disconnect(): void {
    this.target = undefined;
    this.enter({ status: 'none' });
    this.connection.close();
  }

  forget(deviceId: string): void {
    if (this.target?.instrument.id === deviceId) this.disconnect();
    this.ports.remembered.forget(deviceId);
  }

  private isIn(status: Link['status']): boolean {
    return this.store.getState().status === status;
  }

  private enter(link: Link): void {
    const { clock } = this.ports;
    for (const cancel of this.timers.splice(0)) cancel();
    if (link.status === 'reconnecting') {
      this.timers.push(
        every(clock, RETRY_EVERY_MS, () => this.retry()),
        clock.after(RETRY_FOR_MS, () => this.enter({ ...link, status: 'lost' })),
      );
    } else if (this.target && (link.status === 'none' || link.status === 'lost')) {
      // Looking uses the radio, so a phone that lies idle in a pocket does not look at all.
      const { foreground, playing } = LOOK_EVERY_MS;
      this.timers.push(
        every(clock, foreground, () => this.appState.getState().inForeground && this.retry()),
        every(clock, playing, () => this.usage.getState().inUse && this.retry()),
      );
    }
    this.store.setState(link, true);
  }

  private async open(target: Target): Promise<void> {
    const { instrument } = target;
    const { remembered } = this.ports;
    const used = remembered.get(instrument.id)?.channelsUsed ?? [];
    const channels = [...new Set([remembered.profileOf(instrument.id).channel - 1, ...used])];
    target.connection = 'opening';
    const output = await this.connection
      .open(instrument, channels, (silentForMs) => this.onDrop(target, silentForMs))
      .finally(() => (target.connection = 'absent'));
    if (this.target !== target) return;
    target.connection = 'open';
    remembered.markConnected(instrument);
    this.enter({ status: 'connected', instrument, output });
    this.suspendIfUnused();
  }

  /**
   * The app itself keeps a network session alive, which it cannot do once the system suspends it.
   * So it ends the session first, rather than play into a dead one later.
   */
  private suspendIfUnused(): void {
    const { target } = this;
    if (this.usage.getState().inUse || target?.instrument.transport !== 'network') return;
    this.cancelSuspend?.();
    this.cancelSuspend = this.ports.clock.after(SUSPEND_AFTER_MS, () => {
      if (this.target !== target || target.connection !== 'open') return;
      target.connection = 'suspended';
      this.enter({ status: 'connecting', instrument: target.instrument });
      this.connection.close();
    });
  }

  private resume(): void {
    const { target } = this;
    this.cancelSuspend?.();
    // A suspended app is not told of an instrument that came or went, so it lists them again.
    void this.ports.midi.open();
    if (target?.connection !== 'suspended') return this.retry();
    // The app closed this connection itself, so it reopens it even with auto-reconnect off.
    this.open(target).catch(() => this.target === target && this.onDrop(target, 0));
  }

  private retry(): void {
    const link = this.store.getState();
    if (this.target?.connection !== 'absent' || link.status === 'connecting') return;
    // A failed try needs no report, as the status already says that the instrument is absent.
    if (this.ports.autoReconnect()) this.open(this.target).catch(() => undefined);
    else if (link.status === 'reconnecting') this.enter({ ...link, status: 'lost' });
  }

  private onDrop(target: Target, silentForMs: number): void {
    target.connection = 'absent';
    this.connection.close();
    const status = this.ports.autoReconnect() ? 'reconnecting' : 'lost';
    this.enter({ status, instrument: target.instrument, silentForMs });
  }
}
