import { indexAt } from '../runtime/index-at';
import { inSteps, type Steps } from '../runtime/steps';
import { withEvents } from './edit-score';
import {
  CHANNEL_COUNT,
  CHANNEL_VOLUME,
  DEFAULT_EXPRESSION,
  DEFAULT_VOLUME,
  EXPRESSION,
  KEY_COUNT,
  LOWEST_MUSICAL_KEY,
  RESET_CONTROLLERS,
} from './message';
import { portChannelOf, type Score } from './score';
import { SILENT_VELOCITY } from './velocity-curve';

/** A controller that follows a strike as closely as this was meant for it. */
const ATTACK_MS = 10;
/** A piano's note dies away, so only a level that rises this many times over is a swell of it. */
const PIANO_SWELL = 3;

/** One channel's volume times its expression, through the piece. */
class Levels {
  volume = DEFAULT_VOLUME;
  expression = DEFAULT_EXPRESSION;
  private readonly timesMs = [0];
  private readonly levels = [DEFAULT_VOLUME * DEFAULT_EXPRESSION];
  /** The integral of the level up to each change, which gives any span's mean without a loop. */
  private readonly integrals = [0];

  changeAt(timeMs: number): void {
    const level = this.volume * this.expression;
    const last = this.levels.length - 1;
    if (this.timesMs[last] === timeMs) {
      this.levels[last] = level;
    } else if (this.levels[last] !== level) {
      this.integrals.push(this.integralTo(timeMs, last));
      this.timesMs.push(timeMs);
      this.levels.push(level);
    }
  }

  /** The level, if it never changes. */
  steady(): number | undefined {
    return this.levels.length === 1 ? this.levels[0] : undefined;
  }

  /** The level at a note's strike or, if the note swells, its mean level. */
  under(startMs: number, endMs: number, swellFactor: number): number {
    if (this.levels.length === 1) return this.levels[0]!;
    const fromMs = startMs + ATTACK_MS;
    const first = indexAt(this.timesMs, fromMs) - 1;
    const level = this.levels[first]!;
    if (!(this.timesMs[first + 1]! < endMs)) return level;
    const last = indexAt(this.timesMs, endMs) - 1;
    const mean = (this.integralTo(endMs, last) - this.integralTo(fromMs, first)) / (endMs - fromMs);
    return mean > level * swellFactor ? mean : level;
  }

  private integralTo(timeMs: number, change: number): number {
    return this.integrals[change]! + (timeMs - this.timesMs[change]!) * this.levels[change]!;
  }
}

const UNCHANGED = new Levels();

/**
 * A piano has no channel volume, so this scales each strike by its channel's volume and expression,
 * relative to the loudest level at which the file plays a pitched note. General MIDI gives velocity
 * and both controllers the same curve, so their product keeps the balance that was meant.
 *
 * The result has neither controller, nor any strike that would be silent throughout, and is as long
 * as before. A score that plays at one steady level is returned as it is.
 */
export function* foldVolume(score: Score): Steps<Score> {
  const channels = yield* levelsByChannel(score);
  const pitchedChannels = score.parts
    .filter(({ kind }) => kind !== 'drums')
    .map(({ track, channel }) => portChannelOf(score, track, channel));
  const steadyLevels = pitchedChannels.map((channel) => (channels[channel] ?? UNCHANGED).steady());
  if (steadyLevels.every((level) => level !== undefined && level === steadyLevels[0])) return score;

  const { levels, softest, loudest } = yield* levelsOfStrikes(score, channels);
  if (softest >= loudest) return score;

  // The pedal of a part that is never heard would blur the others.
  const silenced = new Set(pitchedChannels.filter((_, index) => steadyLevels[index] === 0));
  const timesMs = score.timesMs.slice();
  const messages = score.messages.slice();
  const tracks = score.tracks.slice();
  let count = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      let message = messages[index]!;
      const velocity = message & 0x7f;
      if (message >> 20 === 0x9 && velocity > 0) {
        const share = levels[index]! / loudest;
        if (share === 0) continue;
        if (share < 1) message += (Math.round(velocity * share) || 1) - velocity;
      } else if (message >> 20 === 0xb) {
        const controller = (message >> 8) & 0x7f;
        if (controller === CHANNEL_VOLUME || controller === EXPRESSION) continue;
        if (silenced.has(portChannelOf(score, tracks[index]!, (message >> 16) & 0x0f))) continue;
      }
      timesMs[count] = timesMs[index]!;
      tracks[count] = tracks[index]!;
      messages[count++] = message;
    }
  });
  const folded = yield* withEvents(score, {
    timesMs: timesMs.subarray(0, count),
    messages: messages.subarray(0, count),
    tracks: tracks.subarray(0, count),
  });
  return { ...folded, durationMs: score.durationMs };
}

/** The levels are indexed by port and channel. A channel that the file never sets has no entry. */
function* levelsByChannel(score: Score): Steps<(Levels | undefined)[]> {
  const { timesMs, messages, tracks } = score;
  const channels: (Levels | undefined)[] = [];
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      if (message >> 20 !== 0xb) continue;
      const controller = (message >> 8) & 0x7f;
      const isReset = controller === RESET_CONTROLLERS;
      if (controller !== CHANNEL_VOLUME && controller !== EXPRESSION && !isReset) continue;

      const channel = portChannelOf(score, tracks[index]!, (message >> 16) & 0x0f);
      const levels = (channels[channel] ??= new Levels());
      if (controller === CHANNEL_VOLUME) levels.volume = message & 0x7f;
      else levels.expression = isReset ? DEFAULT_EXPRESSION : message & 0x7f;
      levels.changeAt(timesMs[index]!);
    }
  });
  return channels;
}

/** Each strike's level, by its index, and the range of levels among the notes that a piano sounds. */
function* levelsOfStrikes(
  score: Score,
  channels: readonly (Levels | undefined)[],
): Steps<{ levels: Uint16Array; softest: number; loudest: number }> {
  const { timesMs, messages, tracks } = score;
  const kinds = new Map(score.parts.map(({ id, kind }) => [id, kind]));
  const count = messages.length;
  const levels = new Uint16Array(count);
  let softest = Infinity;
  let loudest = 0;

  // This goes backwards, so that each note's end is known by the time its strike is met.
  const endsMs = new Float64Array(CHANNEL_COUNT * KEY_COUNT).fill(score.durationMs);
  yield* inSteps(count, (from, to) => {
    for (let index = count - 1 - from, first = count - to; index >= first; index--) {
      const message = messages[index]!;
      if (message >= 0xa00000) continue;
      const channel = (message >> 16) & 0x0f;
      const key = (message >> 8) & 0x7f;
      const velocity = message < 0x900000 ? 0 : message & 0x7f;
      if (velocity === 0) {
        endsMs[(channel << 7) | key] = timesMs[index]!;
        continue;
      }

      const track = tracks[index]!;
      const kind = kinds.get((track << 4) | channel);
      levels[index] = (channels[portChannelOf(score, track, channel)] ?? UNCHANGED).under(
        timesMs[index]!,
        endsMs[(channel << 7) | key]!,
        kind === 'piano' ? PIANO_SWELL : 1,
      );
      if (kind === 'drums' || key < LOWEST_MUSICAL_KEY || velocity === SILENT_VELOCITY) continue;
      const level = levels[index]!;
      if (level < softest) softest = level;
      if (level > loudest) loudest = level;
    }
  });
  return { levels, softest, loudest };
}
