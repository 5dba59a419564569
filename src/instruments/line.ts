import {
  CABLE_MS_PER_MESSAGE,
  controlChange,
  KEY_COUNT,
  noteOff,
  PEDALS,
  type Message,
} from '../music/message';
import { releaseOf } from '../playback/note-ledger';
import type { Output, TimedQueue } from '../playback/output';
import { sleep, type Clock } from '../runtime/clock';
import { Failure } from '../runtime/failure';
import type { Connection, Destination, MidiPort } from './midi-port';

const ATTEMPT_LIMIT_MS = 15_000;
const PROMPT_LIMIT_MS = 60_000;
/** A radio may still hold a release after a cable would have carried it. */
const LINGER_MS = 1000;
/** Time to hand the first notes to the system. */
const LEAD_MS = 10;

/** One use of the line, from dialling to hanging up. */
interface Call {
  readonly attempt: AbortController;
  connection?: Connection;
  onDrop?: (silentForMs: number) => void;
  dropped?: boolean;
}

/** The port's one connection. Each opens by lifting every key, and closes only once drained. */
export class Line {
  private call?: Call;
  /** Settles when the port is free for the next step. */
  private free: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly midi: MidiPort,
    private readonly clock: Clock,
    private readonly drainedAtMs: () => number,
  ) {}

  /** Ends any other connection first. Rejects if it fails, or is closed or replaced meanwhile. */
  open(
    destination: Destination,
    channels: readonly number[],
    onDrop: (silentForMs: number) => void,
  ): Promise<Output> {
    this.close();
    const call: Call = { attempt: new AbortController() };
    this.call = call;
    const ensureAlive = (): void => {
      if (this.call !== call || call.dropped) throw new Failure('instrument-unreachable');
    };
    const opened = this.free.then(async () => {
      ensureAlive();
      const { queue } = await this.dial(call, destination);
      for (const messages of openingRelease(channels)) {
        ensureAlive();
        queue.release(messages);
        await sleep(this.clock, messages.length * CABLE_MS_PER_MESSAGE);
      }
      ensureAlive();
      call.onDrop = onDrop;
      return outputOf(queue);
    });
    this.free = Promise.allSettled([opened]);
    return opened;
  }

  close(): void {
    const { call } = this;
    if (!call) return;
    this.call = undefined;
    call.onDrop = undefined;
    if (!call.connection) call.attempt.abort();
    const closed = this.free.then(async () => {
      const lingerMs = this.drainedAtMs() + LINGER_MS - this.clock.nowMs();
      if (call.connection && !call.dropped && lingerMs > 0) await sleep(this.clock, lingerMs);
      call.connection?.close();
    });
    this.free = Promise.allSettled([closed]);
  }

  private async dial(call: Call, destination: Destination): Promise<Connection> {
    const giveUp = (): void => call.attempt.abort();
    let cancelLimit = this.clock.after(ATTEMPT_LIMIT_MS, giveUp);
    const onPrompt = (): void => {
      cancelLimit();
      cancelLimit = this.clock.after(PROMPT_LIMIT_MS, giveUp);
    };
    const onDrop = (silentForMs: number): void => {
      call.dropped = true;
      // A port may notice the drop while the player is sending, which must finish first.
      queueMicrotask(() => call.onDrop?.(silentForMs));
    };
    call.connection = await this.midi
      .connect(destination, { signal: call.attempt.signal, onDrop, onPrompt })
      .finally(() => cancelLimit());
    return call.connection;
  }
}

/**
 * A drop is noticed late and a crash forgets everything, so any key may be down. One channel goes
 * at a time, as a Bluetooth adapter can be sent more than its cable carries.
 */
function openingRelease(channels: readonly number[]): Message[][] {
  const pedalsUp = channels.flatMap((channel) =>
    PEDALS.map((pedal) => controlChange(channel, pedal, 0)),
  );
  return [
    ...channels.map((channel) =>
      Array.from({ length: KEY_COUNT }, (_, key) => noteOff(channel, key)),
    ),
    releaseOf([], pedalsUp),
  ];
}

export function outputOf(queue: TimedQueue): Output {
  return {
    leadMs: LEAD_MS,
    prepare: () => Promise.resolve(),
    nowMs: () => queue.nowMs(),
    enqueue: (batch) => queue.enqueue(batch),
    cancel: () => queue.cancel(),
    release: (messages) => queue.release(messages),
  };
}
