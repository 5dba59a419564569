import type { TimedQueue } from '../playback/output';
import type { Cancel } from '../runtime/clock';
import type { State } from '../runtime/state';
import type { Transport } from '../storage/records';

export interface Destination {
  /** The id stays the same after a replug and after a relaunch. */
  readonly id: string;
  readonly name: string;
  readonly transport: Transport;
}

export type WirelessTransport = 'bluetooth' | 'network';

export type MidiProblem =
  | 'midi-unsupported'
  | 'midi-denied'
  | 'midi-not-asked'
  | 'bluetooth-denied'
  | 'bluetooth-off'
  | 'location-off'
  | 'network-denied';

export interface Discovery {
  readonly destinations: readonly Destination[];
  /** What keeps destinations from being found. A problem goes once its cause does. */
  readonly problems: readonly MidiProblem[];
}

export type AppState = State<{ readonly inForeground: boolean }>;

export interface Connection {
  readonly queue: TimedQueue;
  /** Ends the link at once, so the caller lets a release drain first. Safe after a drop. */
  close(): void;
}

export interface ConnectOptions {
  /** Gives up an attempt that is still pending, which then rejects. */
  readonly signal: AbortSignal;
  /** Called at most once, and never after `close`, with how long ago the link was last alive. */
  onDrop(silentForMs: number): void;
  /** The system has asked the listener to pick or pair, so the attempt needs more time. */
  onPrompt?(): void;
}

/** The system's MIDI. It has at most one connection, or attempt at one, at a time. */
export interface MidiPort {
  /** The transports whose destinations are listed only while `search` runs. None in a browser. */
  readonly searchable: readonly WirelessTransport[];
  readonly discovery: State<Discovery>;
  /** Only a phone has this. It must save its battery, and it suspends an idle background app. */
  readonly appState?: AppState;
  /** Starts listing what is plugged in. May ask for permission. Safe to repeat; never rejects. */
  open(): Promise<void>;
  /** Asks for permission, then adds what it finds to `discovery` until cancelled. */
  search(transport: WirelessTransport): Cancel;
  /** Also finds a wireless destination that is not listed now. Rejects with a `Failure`. */
  connect(destination: Destination, options: ConnectOptions): Promise<Connection>;
}
