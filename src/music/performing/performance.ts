import { clamp } from '../../runtime/clamp';
import { inSteps, type Steps } from '../../runtime/steps';
import type { Score } from '../score';
import { SILENT_VELOCITY } from '../velocity-curve';
import type { Note, Piece } from './analysis/piece';
import { forEach } from './for-each';
import type { PedalPress } from './playing/pedal';
import { intoRange, LOUDEST, SOFTEST } from './playing/velocity-range';
import type { Strikes } from './strikes';
import { TimeMap } from './time-map';

/**
 * How a whole score is played, in the file's milliseconds. It begins as the score is written, and
 * each section's playing, which is worked out in time as heard, is recorded over that.
 */
export class Performance {
  readonly score: Score;
  readonly strikes: Strikes;
  readonly speed: number;
  readonly presses: PedalPress[] = [];
  readonly times = new TimeMap();

  constructor(score: Score, strikes: Strikes, speed: number) {
    this.score = score;
    this.strikes = strikes;
    this.speed = speed;
  }

  recordVelocities(notes: readonly Note[]): Steps {
    const { velocities } = this.strikes;
    return forEach(notes, ({ written, velocity }) => {
      const added = velocity - written[0]!.velocity;
      for (const own of written) velocities[own.strike] = intoRange(own.velocity + added);
    });
  }

  *recordTimes({ chords, endMs }: Piece): Steps {
    const { times, speed } = this;
    yield* forEach(chords, ({ atMs, playedMs }) => times.add(atMs * speed, playedMs * speed));
    times.add(endMs * speed, endMs * speed);
  }

  recordKeys(notes: readonly Note[]): Steps {
    const { speed } = this;
    const { startsMs, endsMs } = this.strikes;
    const { durationMs } = this.score;
    return forEach(notes, ({ written, chord, delayMs, releaseMs }) => {
      const shiftMs = (chord.playedMs + delayMs - chord.atMs) * speed;
      for (const { strike } of written) {
        const startMs = (startsMs[strike] = Math.min(startsMs[strike]! + shiftMs, durationMs));
        // The notes that end the piece still do, so that it keeps its length.
        if (endsMs[strike]! >= durationMs) continue;
        endsMs[strike] = clamp(releaseMs * speed, startMs, durationMs);
      }
    });
  }

  recordPedal(presses: readonly PedalPress[]): Steps {
    const { speed } = this;
    return forEach(presses, ({ downMs, upMs }) => {
      this.presses.push({ downMs: downMs * speed, upMs: upMs * speed });
    });
  }

  /** Drums and silent notes get no expression, and only stay in step with the rest. */
  moveUnplayed(): Steps {
    const { count, startsMs, endsMs, velocities, isPlayed } = this.strikes;
    return inSteps(count, (from, to) => {
      for (let strike = from; strike < to; strike++) {
        if (isPlayed[strike]) continue;
        startsMs[strike] = this.times.at(startsMs[strike]!);
        endsMs[strike] = this.times.at(endsMs[strike]!);
        if (velocities[strike] === SILENT_VELOCITY) continue;
        velocities[strike] = clamp(velocities[strike]!, SOFTEST, LOUDEST);
      }
    });
  }
}
