import type { Launch } from '../../application/app';
import { AS_WRITTEN } from '../../music/adjustments';
import { NOTE_ON } from '../../music/message';
import { type Piece, prepareInSteps } from '../../music/piece';
import { DEFAULT_PROFILE } from '../../music/profile';
import { readScoreInSteps } from '../../music/read-score';
import { type Clock, sleep } from '../../runtime/clock';
import { pacer } from '../../runtime/pacer';
import type { State } from '../../runtime/state';
import { atPace, type Steps } from '../../runtime/steps';

/** The first screen is drawn within this time, and nobody has chosen a piece yet. */
const AFTER_LAUNCH_MS = 500;
const BARS = 100;
const BASS_KEYS = [48, 41, 43, 48];
/** The keys that are struck on each eighth note of a bar, in semitones above its bass. */
const FIGURE = [[0, 24, 28], [7], [12, 26], [16, 28], [7, 24, 31], [12], [16, 29], [12, 28]];
const TICKS_PER_EIGHTH = 49;

/**
 * A browser runs code several times more slowly the first time. So a made-up exercise is performed
 * after launch and thrown away, and the first piece that is tapped starts sooner.
 */
export function warmUpWhenReady(launch: State<Launch>, clock: Clock): void {
  const stop = launch.subscribe(() => {
    if (launch.getState().status !== 'ready') return;
    stop();
    void sleep(clock, AFTER_LAUNCH_MS).then(() => atPace(prepareExercise(), pacer(clock)));
  });
}

export function* prepareExercise(): Steps<Piece> {
  return yield* prepareInSteps(yield* readScoreInSteps(exerciseFile()), {
    profile: DEFAULT_PROFILE,
    adjustments: AS_WRITTEN,
    expression: 'full',
    period: 'romantic',
  });
}

function exerciseFile(): Uint8Array {
  const track: number[] = [];
  for (let bar = 0; bar < BARS; bar++) {
    for (const intervals of FIGURE) {
      const keys = intervals.map((interval) => BASS_KEYS[bar % BASS_KEYS.length]! + interval);
      for (const key of keys) track.push(0, NOTE_ON, key, 64);
      for (const key of keys) track.push(key === keys[0] ? TICKS_PER_EIGHTH : 0, NOTE_ON, key, 0);
    }
  }
  const endOfTrack = [0, 0xff, 0x2f, 0];
  const oneTrackAt96TicksPerQuarter = [0, 0, 0, 1, 0, 96];
  return Uint8Array.from(
    chunk('MThd', oneTrackAt96TicksPerQuarter).concat(chunk('MTrk', track.concat(endOfTrack))),
  );
}

const chunk = (name: string, bytes: number[]): number[] =>
  [...new TextEncoder().encode(name), 0, 0, bytes.length >> 8, bytes.length & 0xff].concat(bytes);
