import type { Arrangement } from '../music/arrangement';
import { dependsOnOrder } from '../music/arranging/parameters';
import {
  channelOf,
  isNoteOff,
  isPedal,
  isStrike,
  liftOf,
  type Message,
  valueOf,
  withValue,
} from '../music/message';
import type { NoteLedger } from './note-ledger';

export type Music = Pick<Arrangement, 'timesMs' | 'messages' | 'durationMs' | 'controlsAt'>;

/**
 * Only this many events are searched for a held key's note-off, as a piece may last for hours. A
 * key that they do not mention is lifted at once.
 */
const EVENTS_SEARCHED = 10_000;

interface Cursor {
  readonly music: Music;
  /** The next event to play. */
  readonly index: number;
}

/**
 * What to send so that an instrument can go on from one arrangement with another. A key that the
 * new one will lift stays down, so the change is not heard as a break.
 */
export function splice(down: NoteLedger, from: Cursor, to: Cursor): Message[] {
  const inForce = new Set(from.music.controlsAt(from.index));
  const needed = to.music.controlsAt(to.index);
  const pedalsKept = new Set(needed.map((control) => withValue(control, 0)));
  const isNew = (control: Message): boolean =>
    isPedal(control) ? down.depthOf(control) !== valueOf(control) : !inForce.has(control);
  const setUpAnew = new Set(
    needed.filter((one) => dependsOnOrder(one) && isNew(one)).map(channelOf),
  );
  return [
    ...neverLifted(down.noteOffs(), to),
    ...down.pedalsUp().filter((pedalUp) => !pedalsKept.has(pedalUp)),
    ...needed.filter((control) => isNew(control) || setUpAnew.has(channelOf(control))),
  ];
}

function neverLifted(noteOffs: Message[], { music: { messages }, index }: Cursor): Message[] {
  const unseen = new Set(noteOffs);
  const struckFirst: Message[] = [];
  const end = Math.min(messages.length, index + EVENTS_SEARCHED);
  for (let at = index; at < end && unseen.size > 0; at++) {
    const message = messages[at]!;
    if (isNoteOff(message)) unseen.delete(liftOf(message));
    else if (isStrike(message) && unseen.delete(liftOf(message))) struckFirst.push(liftOf(message));
  }
  return [...struckFirst, ...unseen];
}
