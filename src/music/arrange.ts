import type { Arrangement, SongAdjustments } from './arrangement';
import { asWritten } from './arranging/as-written';
import { castParts } from './arranging/cast';
import { indexControls } from './arranging/control-index';
import { interleave } from './arranging/interleave';
import { keyEvents } from './arranging/key-events';
import { fitToRange } from './arranging/key-range';
import { limitKeysAtOnce } from './arranging/keys-at-once';
import { limitHolds } from './arranging/longest-hold';
import { indexNotes } from './arranging/note-index';
import { meanVelocityOf, type Rendition } from './arranging/notes';
import { pairNotes } from './arranging/pair-notes';
import { mergePedals } from './arranging/pedal-lanes';
import { dropPedalTwins } from './arranging/pedal-twins';
import { leaveRepeatGaps } from './arranging/repeat-gap';
import { shareKeys } from './arranging/shared-keys';
import type { Steps } from './arranging/steps';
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
  const steps = arrangeInSteps(score, profile, adjustments);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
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
  yield;
  const durationMs = Math.max(score.durationMs, events.timesMs[events.timesMs.length - 1] ?? 0);
  return {
    ...events,
    durationMs,
    firstStrikeMs: notes.count > 0 ? notes.startsMs[0]! : durationMs,
    meanVelocity: meanVelocityOf(notes),
    channels,
    controlsAt,
    notesBetween: indexNotes(notes),
  };
}

function* forPiano(
  score: Score,
  profile: InstrumentProfile,
  { tempoPct, transpose, mutedParts }: SongAdjustments,
): Steps<Rendition> {
  // An instrument's limits are in real time, and an arrangement is in the file's.
  const pace = tempoPct / 100;
  const channel = profile.channel - 1;
  const cast = castParts(score, mutedParts);

  const { notes, pedalMoves } = yield* pairNotes(score, cast);
  fitToRange(notes, transpose, profile);
  yield;
  shareKeys(notes, SHORTEST_NOTE_MS * pace);
  yield;
  if (hasMechanism(profile.kind)) {
    limitHolds(notes, profile.longestHoldMs * pace);
    leaveRepeatGaps(notes, profile.repeatGapMs * pace);
    yield;
    limitKeysAtOnce(notes, profile.keysAtOnce, SHORTEST_NOTE_MS * pace);
  }
  yield;
  const keys = yield* keyEvents(notes, channel);

  const lanes = dropPedalTwins(pedalMoves, cast, score.durationMs);
  const pedals = yield* mergePedals(lanes, {
    channel,
    kind: profile.pedal,
    endMs: score.durationMs,
  });
  const thinned = yield* thinPedals(pedals, keys.timesMs, pace);
  const events = yield* interleave(keys, thinned);
  yield;
  return { events, notes, channels: [channel], controlsAt: indexControls(events.messages) };
}
