import { CABLE_MS_PER_MESSAGE } from '../music/cable';
import { everyKeyUp, everyPedalUp, releaseOf } from '../playback/note-ledger';
import type { Output, TimedQueue } from '../playback/output';
import { sleep, type Clock } from '../runtime/clock';
import { Failure } from '../runtime/failure';
import type { Connection, Destination, MidiPort } from './midi-port';

const ATTEMPT_LIMIT_MS = 15_000;
const PROMPT_LIMIT_MS = 60_000;
/** By this long after a release, a cable has carried it and a radio has sent it. */
const DRAIN_MS = 1000;
/** The time that it takes to hand the first notes to the system. */
const LEAD_MS = 10;

/** One use of the port, from connecting to closing. */
interface Attempt {
  readonly controller: AbortController;
  connection?: Connection;
  onDrop?: (silentForMs: number) => void;
  dropped?: boolean;
}

/**
 * The port's one connection. It lifts every key when it opens, and closes only once the last
 * release has been sent.
 */
export class MidiConnection {
  private attempt?: Attempt;
  /** Settles when the port is free for the next step. */
  private free: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly midi: MidiPort,
    private readonly clock: Clock,
  ) {}

  /** Ends any other connection first. Rejects if it fails, or is closed or replaced meanwhile. */
  open(
    destination: Destination,
    channels: readonly number[],
    onDrop: (silentForMs: number) => void,
  ): Promise<Output> {
    this.close();
    const attempt: Attempt = { controller: new AbortController() };
    this.attempt = attempt;
    const ensureAlive = (): void => {
      if (this.attempt !== attempt || attempt.dropped) throw new Failure('instrument-unreachable');
    };
    const opened = this.free.then(async () => {
      ensureAlive();
      const { queue } = await this.connect(attempt, destination);
      // A drop is noticed late and a crash forgets everything, so any key may be down. One channel
      // goes at a time, as a Bluetooth adapter can be sent more than its cable carries.
      const pedalsUp = releaseOf(channels.flatMap(everyPedalUp));
      for (const messages of [...channels.map(everyKeyUp), pedalsUp]) {
        ensureAlive();
        queue.release(messages);
        await sleep(this.clock, messages.length * CABLE_MS_PER_MESSAGE);
      }
      ensureAlive();
      attempt.onDrop = onDrop;
      return outputOf(queue);
    });
    this.free = Promise.allSettled([opened]);
    return opened;
  }

  close(): void {
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = undefined;
    attempt.onDrop = undefined;
    if (!attempt.connection) attempt.controller.abort();
    const closed = this.free.then(async () => {
      if (attempt.connection && !attempt.dropped) await sleep(this.clock, DRAIN_MS);
      attempt.connection?.close();
    });
    this.free = Promise.allSettled([closed]);
  }

  private async connect(attempt: Attempt, destination: Destination): Promise<Connection> {
    const giveUp = (): void => attempt.controller.abort();
    let cancelLimit = this.clock.after(ATTEMPT_LIMIT_MS, giveUp);
    const onPrompt = (): void => {
      cancelLimit();
      cancelLimit = this.clock.after(PROMPT_LIMIT_MS, giveUp);
    };
    const onDrop = (silentForMs: number): void => {
      attempt.dropped = true;
      // A port may notice the drop while the player is sending, which must finish first.
      queueMicrotask(() => attempt.onDrop?.(silentForMs));
    };
    attempt.connection = await this.midi
      .connect(destination, { signal: attempt.controller.signal, onDrop, onPrompt })
      .finally(() => cancelLimit());
    return attempt.connection;
  }
}

export const outputOf = (queue: TimedQueue): Output =>
  Object.assign(queue, { leadMs: LEAD_MS, prepare: () => Promise.resolve() });
