import {
  ALL_NOTES_OFF,
  CHANNEL_COUNT,
  channelOf,
  controlChange,
  isNoteOff,
  isPedal,
  isStrike,
  keyOf,
  noteOff,
  SUSTAIN_PEDAL,
  valueOf,
  withValue,
  type Message,
} from '../music/message';

const onEveryChannel = (controller: number): Message[] =>
  Array.from({ length: CHANNEL_COUNT }, (_, channel) => controlChange(channel, controller, 0));

const SUSTAIN_OFF = onEveryChannel(SUSTAIN_PEDAL);
const NOTES_OFF = onEveryChannel(ALL_NOTES_OFF);

/** Each key is named, because many player pianos ignore All Notes Off. */
export function releaseOf(noteOffs: Iterable<Message>, pedalsUp: readonly Message[]): Message[] {
  const otherPedalsUp = pedalsUp.filter((message) => keyOf(message) !== SUSTAIN_PEDAL);
  return [...noteOffs, ...SUSTAIN_OFF, ...otherPedalsUp, ...NOTES_OFF];
}

/** The note-off for a note's key and channel. */
export const liftOf = (note: Message): Message => noteOff(channelOf(note), keyOf(note));

/** Which keys and pedals a run of messages has left down. */
export class NoteLedger {
  /** By the note-off that lifts the key. General MIDI files strike keys that are already down. */
  private strikes = new Map<Message, number>();
  /** By the message that lifts the pedal. */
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
    return releaseOf(this.strikes.keys(), this.pedalsUp());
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
