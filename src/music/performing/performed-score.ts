import { inSteps, type Steps } from '../../runtime/steps';
import { quartersAt } from '../beats';
import { withEvents } from '../edit-score';
import {
  CHANNEL_COUNT,
  channelOf,
  controlChange,
  isPedal,
  isStrike,
  kindOf,
  type Message,
  NOTE_ON,
  noteOff,
  SUSTAIN_PEDAL,
  withValue,
} from '../message';
import {
  type Part,
  PORT_COUNT,
  portChannelOf,
  roomForEvents,
  type Score,
  type Tempo,
  type TimedText,
  type TrackEvents,
} from '../score';
import { forEach } from './for-each';
import type { Performance } from './performance';
import { WrittenPedals } from './playing/written-pedal';
import { orderByTime } from './sort-by-time';
import type { TimeMap } from './time-map';
import { isPitched } from './written';

/** The score with the performance's notes and pedal, and all else in it moved along with them. */
export function* performedScore(performance: Performance): Steps<Score> {
  const { score, times } = performance;
  const texts: TimedText[] = [];
  yield* forEach(score.texts, (text) => texts.push({ ...text, atMs: times.at(text.atMs) }));
  const tempos = yield* performedTempos(score, times);
  const events = yield* inOrder(yield* performedEvents(performance));
  const performed = yield* withEvents({ ...score, texts, tempos }, events);
  return { ...performed, durationMs: score.durationMs };
}

function* performedTempos(score: Score, times: TimeMap): Steps<Tempo[]> {
  const changesMs: number[] = [];
  const addChange = (timeMs: number): void => {
    if (timeMs > (changesMs[changesMs.length - 1] ?? -1) + 0.01) changesMs.push(timeMs);
  };
  let written = 0;
  yield* forEach([...times.writtenMs, Infinity], (timeMs) => {
    while ((score.tempos[written]?.atMs ?? Infinity) < timeMs)
      addChange(score.tempos[written++]!.atMs);
    if (timeMs < Infinity) addChange(timeMs);
  });

  const tempos: Tempo[] = [];
  yield* forEach(changesMs, (fromMs, index) => {
    const toMs = changesMs[index + 1] ?? fromMs + 1000;
    const [atMs, atQuarters] = [times.at(fromMs), quartersAt(score, fromMs)];
    const quarterMs = (times.at(toMs) - atMs) / (quartersAt(score, toMs) - atQuarters);
    const isSame = Math.abs(quarterMs - (tempos[tempos.length - 1]?.quarterMs ?? 0)) < 1e-6;
    if (!isSame) tempos.push({ atMs, atQuarters, quarterMs });
  });
  return tempos;
}

/** Events that fall on the same time are added in the order in which they must be sent. */
function* performedEvents({
  score,
  strikes,
  presses,
  times,
  speed,
}: Performance): Steps<TrackEvents> {
  const { startsMs, endsMs, keys, velocities } = strikes;
  const pedalled = pedalledParts(score);
  const capacity =
    score.messages.length +
    strikes.count +
    2 * pedalled.length * presses.length +
    PORT_COUNT * CHANNEL_COUNT;
  const { timesMs, messages, tracks } = roomForEvents(capacity);
  let count = 0;
  const add = (timeMs: number, message: Message, track: number): void => {
    timesMs[count] = timeMs;
    messages[count] = message;
    tracks[count++] = track;
  };

  const pedals = new WrittenPedals(speed);
  let strike = 0;
  yield* inSteps(
    score.messages.length,
    (from, to) => {
      for (let index = from; index < to; index++) {
        const message = score.messages[index]!;
        const track = score.tracks[index]!;
        const channel = channelOf(message);
        if (isStrike(message)) {
          add(startsMs[strike]!, withValue(message, velocities[strike]!), track);
          add(endsMs[strike]!, noteOff(channel, keys[strike]!), track);
          strike++;
        } else if (isPedal(message)) {
          const dueMs = times.at(score.timesMs[index]!);
          const timeMs = pedals.timeOf(message, track, portChannelOf(score, track, channel), dueMs);
          add(Math.min(timeMs, score.durationMs), message, track);
        } else if (kindOf(message) > NOTE_ON) {
          add(times.at(score.timesMs[index]!), message, track);
        }
      }
    },
    2 * score.messages.length,
  );

  pedals.lifts.forEach(({ message, track }) => add(score.durationMs, message, track));
  yield* forEach(presses, ({ downMs, upMs }) => {
    for (const { track, channel } of pedalled) {
      add(downMs, controlChange(channel, SUSTAIN_PEDAL, 127), track);
      add(upMs, controlChange(channel, SUSTAIN_PEDAL, 0), track);
    }
  });
  return { timesMs: timesMs.subarray(0, count), messages, tracks };
}

/** One part for each of the piano's channels. A hymn may be written for choir or organ alone. */
function pedalledParts(score: Score): Part[] {
  const pianos = score.parts.filter(({ kind }) => kind === 'piano');
  const parts = pianos.length > 0 ? pianos : score.parts.filter(isPitched);
  return [
    ...new Map(
      parts.map((part) => [portChannelOf(score, part.track, part.channel), part]),
    ).values(),
  ];
}

function* inOrder(events: TrackEvents): Steps<TrackEvents> {
  const order = yield* orderByTime(events.timesMs);
  const sorted = roomForEvents(order.length);
  yield* inSteps(order.length, (from, to) => {
    for (let place = from; place < to; place++) {
      const index = order[place]!;
      sorted.timesMs[place] = events.timesMs[index]!;
      sorted.messages[place] = events.messages[index]!;
      sorted.tracks[place] = events.tracks[index]!;
    }
  });
  return sorted;
}
