import type { Arrangement } from '../music/arrangement';
import { isNoteOff, isPedal, isStrike, valueOf, withValue, type Message } from '../music/message';
import { liftOf, type NoteLedger } from './note-ledger';

export type Music = Pick<
  Arrangement,
  'timesMs' | 'messages' | 'durationMs' | 'unfinishedFromMs' | 'controlsAt'
>;

/** A key that these do not mention is lifted now, rather than hours of music searched for it. */
const EVENTS_SEARCHED = 10_000;

export interface Place {
  readonly music: Music;
  /** The next event to play. */
  readonly index: number;
}

/**
 * What to send so that an instrument can go on from one arrangement with another. A key that the
 * new one will lift stays down, so the change is not heard as a break.
 */
export function splice(down: NoteLedger, from: Place, to: Place): Message[] {
  const inForce = new Set(from.music.controlsAt(from.index));
  const wanted = to.music.controlsAt(to.index);
  const pedalsKept = new Set(wanted.map((control) => withValue(control, 0)));
  return [
    ...neverLifted(down.noteOffs(), to),
    ...down.pedalsUp().filter((pedalUp) => !pedalsKept.has(pedalUp)),
    ...wanted.filter((control) =>
      isPedal(control) ? down.depthOf(control) !== valueOf(control) : !inForce.has(control),
    ),
  ];
}

function neverLifted(noteOffs: Message[], { music: { messages }, index }: Place): Message[] {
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
