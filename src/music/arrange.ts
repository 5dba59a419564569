import { atOnce, type Steps } from '../runtime/steps';
import { speedOf, type Arrangement, type SongAdjustments } from './arrangement';
import { asWritten } from './arranging/as-written';
import { castParts } from './arranging/cast';
import { indexControls } from './arranging/control-index';
import { interleave } from './arranging/interleave';
import { keyEvents } from './arranging/key-events';
import { fitToRange } from './arranging/key-range';
import { limitKeysAtOnce } from './arranging/keys-at-once';
import { limitHolds } from './arranging/longest-hold';
import { indexNotes } from './arranging/note-index';
import { meanVelocityOf, type Draft } from './arranging/notes';
import { pairNotes } from './arranging/pair-notes';
import { mergePedals } from './arranging/pedal-lanes';
import { dropPedalTwins } from './arranging/pedal-twins';
import { leaveRepeatGaps } from './arranging/repeat-gap';
import { shareKeys } from './arranging/shared-keys';
import { thinPedals } from './arranging/thin-pedals';
import { hasMechanism, type InstrumentProfile } from './profile';
import type { Score } from './score';

/** A key that is let go sooner than this has not thrown its hammer. */
const SHORTEST_NOTE_MS = 30;

export function arrange(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Arrangement {
  return atOnce(arrangeInSteps(score, profile, adjustments));
}

export function* arrangeInSteps(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Steps<Arrangement> {
  const { events, notes, channels, controlsAt } =
    profile.kind === 'general-midi'
      ? yield* asWritten(score, castParts(score, adjustments.mutedParts), adjustments.transpose)
      : yield* forPiano(score, profile, adjustments);
  const durationMs = Math.max(score.durationMs, events.timesMs[events.timesMs.length - 1] ?? 0);
  return {
    ...events,
    durationMs,
    firstStrikeMs: notes.count > 0 ? notes.startsMs[0]! : durationMs,
    meanVelocity: yield* meanVelocityOf(notes),
    channels,
    controlsAt,
    notesBetween: yield* indexNotes(notes),
  };
}

function* forPiano(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Steps<Draft> {
  // An instrument's limits are in real time, and an arrangement is in the file's.
  const speed = speedOf(adjustments);
  const channel = profile.channel - 1;
  const cast = castParts(score, adjustments.mutedParts);

  const { notes, pedalMoves } = yield* pairNotes(score, cast);
  yield* fitToRange(notes, adjustments.transpose, profile);
  yield* shareKeys(notes, SHORTEST_NOTE_MS * speed);
  if (hasMechanism(profile.kind)) {
    yield* limitHolds(notes, profile.longestHoldMs * speed);
    yield* leaveRepeatGaps(notes, profile.repeatGapMs * speed);
    yield* limitKeysAtOnce(notes, profile.keysAtOnce, SHORTEST_NOTE_MS * speed);
  }
  const keys = yield* keyEvents(notes, channel);

  const lanes = yield* dropPedalTwins(pedalMoves, cast, score.durationMs);
  const pedals = yield* mergePedals(lanes, {
    channel,
    kind: profile.pedal,
    endMs: score.durationMs,
  });
  const thinned = yield* thinPedals(pedals, keys.timesMs, speed);
  const events = yield* interleave(keys, thinned);
  return { events, notes, channels: [channel], controlsAt: yield* indexControls(events.messages) };
}
