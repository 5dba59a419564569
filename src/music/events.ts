import type { Message } from './message';

/** Messages and their times, side by side, in time order. */
export interface Events {
  readonly timesMs: Float64Array;
  readonly messages: Uint32Array;
}

export class EventWriter {
  private timesMs: Float64Array;
  private messages: Uint32Array;
  private capacity: number;
  private count = 0;

  constructor(expectedCount: number) {
    this.capacity = expectedCount;
    this.timesMs = new Float64Array(expectedCount);
    this.messages = new Uint32Array(expectedCount);
  }

  add(timeMs: number, message: Message): void {
    if (this.count === this.capacity) this.grow();
    this.timesMs[this.count] = timeMs;
    this.messages[this.count++] = message;
  }

  finish(): Events {
    return {
      timesMs: this.timesMs.subarray(0, this.count),
      messages: this.messages.subarray(0, this.count),
    };
  }

  private grow(): void {
    const { timesMs, messages } = this;
    this.capacity = Math.ceil(this.capacity * 1.5) + 256;
    this.timesMs = new Float64Array(this.capacity);
    this.messages = new Uint32Array(this.capacity);
    this.timesMs.set(timesMs);
    this.messages.set(messages);
  }
}
