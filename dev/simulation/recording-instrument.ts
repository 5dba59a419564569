import type { Destination } from '../../src/instruments/midi-port';
import type { TimedMessage } from '../../src/playback/output';
import type { Clock } from '../../src/runtime/clock';
import { SimulatedInstrument } from './simulated-instrument';

/** Keeps every message that reaches it. What is on its way at a power-off never arrives. */
export class RecordingInstrument extends SimulatedInstrument {
  /** The messages in order of arrival. The last ones may not be due yet. */
  readonly log: TimedMessage[];

  constructor(destination: Destination, clock: Clock) {
    const log: TimedMessage[] = [];
    super(destination, clock, (message, atMs) =>
      log.push({ message, atMs: Math.max(atMs, clock.nowMs()) }),
    );
    this.log = log;
  }

  override setPower(powered: boolean): void {
    while (!powered && (this.log.at(-1)?.atMs ?? -Infinity) >= this.clock.nowMs()) this.log.pop();
    super.setPower(powered);
  }
}
