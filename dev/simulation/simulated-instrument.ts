import { createStore } from 'zustand/vanilla';
import type {
  Connection,
  ConnectOptions,
  Destination,
  Discovery,
  MidiPort,
} from '../../src/instruments/midi-port';
import type { Message } from '../../src/music/message';
import { createTimedQueue } from '../../src/playback/timed-queue';
import type { Cancel, Clock } from '../../src/runtime/clock';
import { Failure } from '../../src/runtime/failure';

/**
 * A MIDI port with one destination and a power switch. `receive` gets each message when it is
 * committed, up to 100 ms before its time. At a power-off, whoever supplied `receive` must drop the
 * messages that are not yet due.
 */
export class SimulatedInstrument implements MidiPort {
  readonly searchable = [];
  readonly discovery = createStore<Discovery>(() => ({ destinations: [], problems: [] }));
  private link?: ConnectOptions;

  constructor(
    readonly destination: Destination,
    protected readonly clock: Clock,
    private readonly receive: (message: Message, atMs: number) => void,
  ) {
    this.setPower(true);
  }

  get powered(): boolean {
    return this.discovery.getState().destinations.length > 0;
  }

  setPower(powered: boolean): void {
    if (powered === this.powered) return;
    const { link } = this;
    this.link = undefined;
    this.discovery.setState({ destinations: powered ? [this.destination] : [] });
    link?.onDrop(0);
  }

  open(): Promise<void> {
    return Promise.resolve();
  }

  search(): Cancel {
    return () => undefined;
  }

  async connect({ id }: Destination, link: ConnectOptions): Promise<Connection> {
    if (!this.powered || id !== this.destination.id) throw new Failure('instrument-unreachable');
    this.link = link;
    return {
      queue: createTimedQueue(this.clock, (message, atMs) => {
        if (this.link === link) this.receive(message, atMs);
      }),
      close: () => {
        if (this.link === link) this.link = undefined;
      },
    };
  }
}
