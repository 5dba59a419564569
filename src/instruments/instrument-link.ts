import { createStore } from 'zustand/vanilla';
import { DEFAULT_PROFILE } from '../music/profile';
import type { Output } from '../playback/output';
import type { Player } from '../playback/player';
import { every, type Cancel, type Clock } from '../runtime/clock';
import { asFailure } from '../runtime/failure';
import { derive, type State } from '../runtime/state';
import { Line } from './line';
import type { Destination, MidiPort, Sight } from './midi-port';
import type { Remembered } from './remembered';

const RETRY_EVERY_MS = 5000;
const RETRY_FOR_MS = 120_000;
/** How often a piano that is out of range is looked for, once the music no longer waits for it. */
const LOOK_EVERY_MS = { inSight: 30_000, playing: 120_000 };
/** How long Play waits for a piano that has not been looked for, before it uses the device sound. */
const FIRST_TRY_MS = 4000;
/** Within the five seconds that iOS lets the app run on once it is idle and out of sight. */
const REST_AFTER_MS = 3000;

export type Link =
  /** The music plays on the device's own sound. */
  | { readonly status: 'none' }
  | { readonly status: 'connecting' | 'reconnecting'; readonly instrument: Destination }
  | { readonly status: 'connected'; readonly instrument: Destination; readonly output: Output }
  /** Reconnecting is over, or off: the listener is offered the built-in sound. */
  | { readonly status: 'lost'; readonly instrument: Destination };

export interface LinkPorts {
  readonly midi: MidiPort;
  readonly clock: Clock;
  readonly player: Player;
  readonly remembered: Remembered;
  autoReconnect(): boolean;
}

/** The instrument that the listener wants, whether or not it is there. */
interface Target {
  readonly instrument: Destination;
  dialling?: boolean;
  /** Hung up by us, until the listener is back. */
  resting?: boolean;
  /** Set while connected, which it may be before the music has moved to it. */
  output?: Output;
}

const isAway = ({ dialling, resting, output }: Target): boolean => !dialling && !resting && !output;

/** Connecting to the listener's instrument, and every rule about getting it back. */
export class InstrumentLink {
  private readonly store = createStore<Link>(() => ({ status: 'none' }));
  readonly state: State<Link> = this.store;
  private readonly line: Line;
  private readonly sight: Sight;
  /** Whether the app is in sight or playing. */
  private readonly use: State<{ readonly inUse: boolean }>;
  private target?: Target;
  private timers: Cancel[] = [];
  private cancelRest?: Cancel;

  constructor(private readonly ports: LinkPorts) {
    const { midi, clock, player } = ports;
    this.line = new Line(midi, clock, () => player.drainedAtMs);
    midi.discovery.subscribe((now, before) => {
      const isTarget = ({ id }: Destination): boolean => id === this.target?.instrument.id;
      if (now.destinations.some(isTarget) && !before.destinations.some(isTarget)) this.retry();
    });
    player.state.subscribe(() => this.takeUpIfIdle());
    this.sight = midi.sight ?? createStore(() => ({ inSight: true }));
    this.use = derive([this.sight, player.state], () => ({
      inUse: this.sight.getState().inSight || player.state.getState().wanted,
    }));
    this.use.subscribe(({ inUse }) => (inUse ? this.wake() : this.restIfUnused()));
  }

  /** Connects to the most recently used instrument if it is present. */
  async launch(): Promise<void> {
    const [instrument] = this.ports.remembered.all();
    if (instrument) await this.tryFirst({ instrument });
  }

  /** The listener's choice. False if another choice overtook it; rejects with a `Failure`. */
  async connect(instrument: Destination): Promise<boolean> {
    if (this.target?.instrument.id === instrument.id && this.target.output) {
      this.takeUp();
      return true;
    }
    const target: Target = { instrument };
    this.target = target;
    this.enter({ status: 'connecting', instrument });
    try {
      await this.dial(target);
    } catch (error) {
      if (this.target !== target) return false;
      this.ports.player.pause();
      if (this.ports.remembered.get(instrument.id)) this.enter({ status: 'none' });
      else this.disconnect();
      throw asFailure(error, 'instrument-unreachable');
    }
    return this.target === target;
  }

  /** Goes over to the device sound for good. */
  disconnect(): void {
    this.target = undefined;
    this.enter({ status: 'none' });
    this.line.close();
  }

  /** Goes over to the device sound until the instrument is back. */
  stopWaiting(): void {
    const mayBeBack = this.isIn('lost') && !this.use.getState().inUse && this.ports.autoReconnect();
    if (mayBeBack) void this.tryFirst(this.target!);
    else if (this.isIn('reconnecting') || this.isIn('lost')) this.enter({ status: 'none' });
  }

  forget(deviceId: string): void {
    if (this.target?.instrument.id === deviceId) {
      if (!this.isIn('none')) this.ports.player.pause();
      this.disconnect();
    }
    this.ports.remembered.forget(deviceId);
  }

  /**
   * Moves the music to an instrument that has come back. For when the listener starts a piece: a
   * queue that merely runs on stays where it is, since a piano never starts by itself.
   */
  takeUp(): void {
    if (!this.target?.output || this.isIn('connected')) return;
    const { instrument, output } = this.target;
    this.ports.remembered.markConnected(instrument);
    this.enter({ status: 'connected', instrument, output });
  }

  /** Keeps the music waiting for a moment, in case the instrument is there. */
  private async tryFirst(target: Target): Promise<void> {
    const carryOn = (): void => {
      if (this.target === target && this.isIn('connecting')) this.enter({ status: 'none' });
    };
    this.target = target;
    this.enter({ status: 'connecting', instrument: target.instrument });
    this.timers.push(this.ports.clock.after(FIRST_TRY_MS, carryOn));
    await this.ports.midi.open();
    if (this.target === target && isAway(target)) await this.dial(target).catch(carryOn);
  }

  private takeUpIfIdle(): void {
    const { wanted, underway } = this.ports.player.state.getState();
    if (!this.isIn('none') || (!wanted && !underway)) this.takeUp();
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
        clock.after(RETRY_FOR_MS, () => this.giveUp(link.instrument)),
      );
    } else if (this.target && (link.status === 'none' || link.status === 'lost')) {
      // Looking runs a radio, which a phone in a pocket must be spared.
      this.timers.push(
        every(clock, LOOK_EVERY_MS.inSight, () => this.sight.getState().inSight && this.retry()),
        every(clock, LOOK_EVERY_MS.playing, () => this.use.getState().inUse && this.retry()),
      );
    }
    this.store.setState(link, true);
  }

  private async dial(target: Target): Promise<void> {
    const device = this.ports.remembered.get(target.instrument.id);
    const ownChannel = (device?.profile ?? DEFAULT_PROFILE).channel - 1;
    const channels = [...new Set([ownChannel, ...(device?.channelsUsed ?? [])])];
    target.dialling = true;
    try {
      target.output = await this.line.open(target.instrument, channels, (silentForMs) =>
        this.dropped(target, silentForMs),
      );
    } finally {
      target.dialling = false;
    }
    this.takeUpIfIdle();
    this.restIfUnused();
  }

  /**
   * The app itself keeps a network session alive, which it cannot do asleep. So it says goodbye,
   * rather than leave the instrument waiting and later play into a session that is dead.
   */
  private restIfUnused(): void {
    const { target } = this;
    if (this.use.getState().inUse || target?.instrument.transport !== 'network') return;
    this.cancelRest?.();
    this.cancelRest = this.ports.clock.after(REST_AFTER_MS, () => {
      if (this.target !== target || !target.output) return;
      target.output = undefined;
      target.resting = true;
      if (this.isIn('connected'))
        this.enter({ status: 'connecting', instrument: target.instrument });
      this.line.close();
    });
  }

  private wake(): void {
    const { target } = this;
    this.cancelRest?.();
    if (!target?.resting) return this.retry();
    target.resting = false;
    // Our own hanging up was no drop, so this does not ask whether auto-reconnect is on.
    this.dial(target).catch(() => {
      if (this.target === target && this.isIn('connecting')) this.waitFor(target.instrument);
    });
  }

  private retry(): void {
    const { target } = this;
    if (!target || !isAway(target)) return;
    if (this.ports.autoReconnect()) {
      // A failed try is nothing to report: the status says that the instrument is away.
      this.dial(target).catch(() => undefined);
    } else if (this.isIn('reconnecting')) {
      this.giveUp(target.instrument);
    }
  }

  private dropped(target: Target, silentForMs: number): void {
    target.output = undefined;
    if (this.isIn('connected')) {
      this.ports.player.loseRoute(silentForMs);
      this.waitFor(target.instrument);
    }
    this.line.close();
  }

  private waitFor(instrument: Destination): void {
    if (this.ports.autoReconnect()) this.enter({ status: 'reconnecting', instrument });
    else this.giveUp(instrument);
  }

  private giveUp(instrument: Destination): void {
    this.ports.player.pause();
    this.enter({ status: 'lost', instrument });
  }
}
