import {
  ALL_NOTES_OFF,
  CHANNEL_COUNT,
  controlChange,
  isNoteOff,
  isPedal,
  isStrike,
  KEY_COUNT,
  keyOf,
  liftOf,
  type Message,
  noteOff,
  PEDALS,
  SUSTAIN_PEDAL,
  valueOf,
  withValue,
} from '../music/message';

const onEveryChannel = (controller: number): Message[] =>
  Array.from({ length: CHANNEL_COUNT }, (_, channel) => controlChange(channel, controller, 0));

const SUSTAIN_OFF = onEveryChannel(SUSTAIN_PEDAL);
const NOTES_OFF = onEveryChannel(ALL_NOTES_OFF);

export const everyKeyUp = (channel: number): Message[] =>
  Array.from({ length: KEY_COUNT }, (_, key) => noteOff(channel, key));

export const everyPedalUp = (channel: number): Message[] =>
  PEDALS.map((pedal) => controlChange(channel, pedal, 0));

/** `lifts` are note-offs and pedal-ups. Each key is named, as many pianos ignore All Notes Off. */
export function releaseOf(lifts: readonly Message[]): Message[] {
  const otherPedalsUp = lifts.filter((lift) => isPedal(lift) && keyOf(lift) !== SUSTAIN_PEDAL);
  return [...lifts.filter(isNoteOff), ...SUSTAIN_OFF, ...otherPedalsUp, ...NOTES_OFF];
}

/** Which keys and pedals a run of messages has left down. */
export class NoteLedger {
  /**
   * How many strikes hold each key, keyed by the note-off that lifts it. There may be several, as
   * General MIDI files strike keys that are already down.
   */
  private strikes = new Map<Message, number>();
  /** How far down each pedal is, keyed by the message that lifts it. */
  private depths = new Map<Message, number>();

  record(message: Message): void {
    if (isPedal(message)) {
      setOrDelete(this.depths, withValue(message, 0), valueOf(message));
    } else if (isStrike(message) || isNoteOff(message)) {
      const lift = liftOf(message);
      setOrDelete(this.strikes, lift, (this.strikes.get(lift) ?? 0) + (isStrike(message) ? 1 : -1));
    }
  }

  holds(note: Message): boolean {
    return this.strikes.has(liftOf(note));
  }

  depthOf(pedal: Message): number {
    return this.depths.get(withValue(pedal, 0)) ?? 0;
  }

  noteOffs(): Message[] {
    return [...this.strikes.keys()];
  }

  pedalsUp(): Message[] {
    return [...this.depths.keys()];
  }

  release(): Message[] {
    return releaseOf([...this.noteOffs(), ...this.pedalsUp()]);
  }

  copy(): NoteLedger {
    const copy = new NoteLedger();
    copy.strikes = new Map(this.strikes);
    copy.depths = new Map(this.depths);
    return copy;
  }
}

function setOrDelete(amounts: Map<Message, number>, key: Message, amount: number): void {
  if (amount > 0) amounts.set(key, amount);
  else amounts.delete(key);
}
