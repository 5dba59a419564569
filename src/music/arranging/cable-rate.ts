import { inSteps, type Steps } from '../../runtime/steps';
import { CABLE_MS_PER_MESSAGE, LONGEST_BACKLOG_MS } from '../cable';
import { type Events, EventWriter } from '../events';
import { channelOf, DRUM_CHANNEL, keyOf, type Message, valueOf } from '../message';
import { ControlQueue, isUrgent } from './control-queue';

/** Strikes that are this close together compete for the cable as one chord. */
const WINDOW_MS = 20;
/** This bounds the work of one step, in a file that has all its events at one time. */
const MOST_WINDOW_EVENTS = 2048;
/** A chord loses notes if it would put the cable further behind than this. */
const NOTE_BACKLOG_MS = 82;
/** A strike waits for its channel's bend and volume, as long as the cable is less behind than this. */
const CATCH_UP_BACKLOG_MS = 25;
/** Thinning an event is about as much work as passing over this many. */
const WORK_PER_EVENT = 16;
/** A slot stands for one channel and key, which are bits 8 to 19 of a note's message. */
const SLOT_COUNT = 0x1000;

/** Whether a cable would ever fall too far behind. `speed` is 1 at the file's own tempo. */
export function* outrunsCable({ timesMs, messages }: Events, speed: number): Steps<boolean> {
  const messageMs = CABLE_MS_PER_MESSAGE * speed;
  const limitMs = LONGEST_BACKLOG_MS * speed;
  let freeAtMs = 0;
  let outruns = false;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to && !outruns; index++) {
      const timeMs = timesMs[index]!;
      freeAtMs = (freeAtMs > timeMs ? freeAtMs : timeMs) + messageMs;
      outruns = freeAtMs - timeMs > limitMs;
    }
  });
  return outruns;
}

/**
 * Thins music to what a MIDI cable carries. Bends, pressure and controllers give way first, and
 * then the softest inner notes, those of a band before those on `keysChannel`. The release of a
 * note that was struck and the last value of a controller are always sent.
 */
export function* thinToCableRate(
  { timesMs, messages }: Events,
  speed: number,
  keysChannel: number | undefined,
): Steps<Events> {
  const count = messages.length;
  const thinned = new EventWriter(count);
  const queue = new ControlQueue(thinned, speed);
  // How many notes sound in each slot. General MIDI may strike a key that is already sounding.
  const soundingCounts = new Int32Array(SLOT_COUNT);
  const lastNoteOffs = new Int32Array(SLOT_COUNT);
  const isDropped = new Uint8Array(count);
  let lastChordWasThinned = false;
  // These hold for the current window.
  let windowEnd = 0;
  let catchUpMs = 0;
  let mayHurry = true;

  /** Marks the window's strikes that do not fit, and returns the cable time that is left over. */
  function fitStrikes(first: number, end: number, freeMs: number): number {
    const strikes: number[] = [];
    const urgent = new Set<number>();
    let roomMs = freeMs;
    for (let index = first; index < end; index++) {
      const message = messages[index]!;
      if (message >= 0xa00000) {
        if (isUrgent(message)) urgent.add(message >> (message < 0xc00000 ? 8 : 16));
      } else if (message >= 0x900000 && message & 0x7f) {
        strikes.push(index);
      } else {
        const slot = (message >> 8) & 0xfff;
        if (soundingCounts[slot]! > 0 && lastNoteOffs[slot]! <= first)
          roomMs -= CABLE_MS_PER_MESSAGE;
        lastNoteOffs[slot] = index;
      }
    }
    roomMs -= urgent.size * CABLE_MS_PER_MESSAGE;
    if (strikes.length === 0) return roomMs;

    const costMs = (strike: number): number =>
      CABLE_MS_PER_MESSAGE * (lastNoteOffs[(messages[strike]! >> 8) & 0xfff]! > strike ? 2 : 1);
    // A chord that took all the room would leave none for the next, which follows its note-offs.
    if (lastChordWasThinned) roomMs = Math.min(roomMs, NOTE_BACKLOG_MS / 2);
    const neededMs = strikes.reduce((sum, strike) => sum + costMs(strike), 0);
    lastChordWasThinned = neededMs > roomMs;
    if (!lastChordWasThinned) return roomMs - neededMs;

    const weightOf = weightsIn(
      strikes.map((strike) => messages[strike]!),
      keysChannel,
    );
    const ranked = strikes.map((strike) => ({ strike, weight: weightOf(messages[strike]!) }));
    ranked.sort((a, b) => b.weight - a.weight);
    // The tune and the bass are worth being a little late for, unless the cable is full already.
    const sureCount = freeMs > 0 ? 2 : 0;
    ranked.forEach(({ strike }, rank) => {
      roomMs -= costMs(strike);
      if (roomMs < 0 && rank >= sureCount) isDropped[strike] = 1;
    });
    return 0;
  }

  function startWindow(first: number, end: number): void {
    queue.startWindow();
    queue.advanceTo(timesMs[first]!);
    const backlogMs = queue.cable.backlogMs(timesMs[first]! / speed);
    const spareMs = fitStrikes(first, end, NOTE_BACKLOG_MS - backlogMs);
    catchUpMs = Math.min(spareMs, CATCH_UP_BACKLOG_MS - backlogMs);
    mayHurry = backlogMs < NOTE_BACKLOG_MS;
  }

  function thin(from: number, to: number): void {
    for (let index = from; index < to; index++) {
      if (index === windowEnd) {
        const untilMs = timesMs[index]! + WINDOW_MS * speed;
        const limit = Math.min(count, index + MOST_WINDOW_EVENTS);
        while (windowEnd < limit && timesMs[windowEnd]! < untilMs) windowEnd++;
        startWindow(index, windowEnd);
      }
      if (isDropped[index]) continue;

      const message = messages[index]!;
      const slot = (message >> 8) & 0xfff;
      queue.advanceTo(timesMs[index]!);
      if (message >= 0xa00000) {
        queue.add(message, mayHurry);
      } else if (message >= 0x900000 && message & 0x7f) {
        catchUpMs = queue.catchUp(slot >> 8, catchUpMs);
        soundingCounts[slot]! += 1;
        queue.send(message);
      } else if (soundingCounts[slot]! > 0) {
        soundingCounts[slot]! -= 1;
        queue.send(message);
      }
    }
  }
  yield* inSteps(count, thin, WORK_PER_EVENT * count);
  queue.advanceTo(Infinity);
  return thinned.finish();
}

/** How much each strike of a chord would be missed: the tune most, then the bass, then by force. */
function weightsIn(chord: Message[], keysChannel: number | undefined): (strike: Message) => number {
  const isOnKeys = (strike: Message): boolean => channelOf(strike) === keysChannel;
  const isPitched = (strike: Message): boolean =>
    isOnKeys(strike) || channelOf(strike) !== DRUM_CHANNEL;
  let lowestKey = Infinity;
  let highestKey = -1;
  for (const strike of chord.filter(isPitched)) {
    lowestKey = Math.min(lowestKey, keyOf(strike));
    highestKey = Math.max(highestKey, keyOf(strike));
  }
  return (strike) => {
    const key = isPitched(strike) ? keyOf(strike) : NaN;
    const rank = key === highestKey ? 3 : key === lowestKey ? 2 : isOnKeys(strike) ? 1 : 0;
    return rank * 0x80 + valueOf(strike);
  };
}
