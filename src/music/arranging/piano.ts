import type { Steps } from '../../runtime/steps';
import { type SongAdjustments, speedOf } from '../adjustments';
import type { Events } from '../events';
import { hasMechanism, type InstrumentProfile } from '../profile';
import type { Part, Score } from '../score';
import { interleave, pedalGoesFirst } from './interleave';
import { keyEvents } from './key-events';
import { fitToRange } from './key-range';
import { limitKeysAtOnce } from './keys-at-once';
import { limitHolds } from './longest-hold';
import type { Notes } from './notes';
import { pairNotes } from './pair-notes';
import { partRolesOf } from './part-roles';
import { letDampersFall } from './pedal-changes';
import { mergePedals } from './pedal-lanes';
import { dropPedalTwins } from './pedal-twins';
import { leaveRepeatGaps } from './repeat-gap';
import { shareKeys } from './shared-keys';
import { keepSoundingNotes } from './sounding-notes';
import { thinPedals } from './thin-pedals';

/** A key that is let go sooner than this has not thrown its hammer. */
const SHORTEST_NOTE_MS = 30;

/**
 * Arranges all pitched parts but `leftOut` for a piano: on one channel, as notes and pedals alone.
 * It returns the music twice, as the instrument receives it and as the roll draws it.
 */
export function* forPiano(
  score: Score,
  leftOut: readonly Part[],
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Steps<{ events: Events; notes: Notes }> {
  // An instrument's limits are in real time, and an arrangement is in the file's.
  const speed = speedOf(adjustments);
  const shortestMs = SHORTEST_NOTE_MS * speed;
  const channel = profile.channel - 1;
  const endMs = score.durationMs;
  const partRoles = partRolesOf(
    score,
    leftOut.map(({ id }) => id),
  );

  const { notes, pedalMoves } = yield* pairNotes(score, partRoles);
  yield* keepSoundingNotes(notes, score, partRoles);
  const lanes = yield* dropPedalTwins(pedalMoves, partRoles, endMs);
  const merged = yield* mergePedals(lanes, { channel, kind: profile.pedal, endMs });
  const pedals = yield* letDampersFall(merged, notes, speed);

  yield* fitToRange(notes, adjustments.transpose, profile);
  yield* shareKeys(notes, shortestMs);
  if (hasMechanism(profile.kind)) {
    yield* limitHolds(notes, profile.longestHoldMs * speed);
    yield* leaveRepeatGaps(notes, profile.repeatGapMs * speed, shortestMs);
    yield* limitKeysAtOnce(notes, profile.keysAtOnce, shortestMs);
  }
  const keys = yield* keyEvents(notes, channel);
  const thinned = yield* thinPedals(pedals, keys.timesMs, speed);
  return { events: yield* interleave(keys, thinned, pedalGoesFirst), notes };
}
