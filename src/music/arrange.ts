import { atOnce, type Steps } from '../runtime/steps';
import { type SongAdjustments, speedOf } from './adjustments';
import type { Arrangement } from './arrangement';
import { outrunsCable, thinToCableRate } from './arranging/cable-rate';
import { withDefaults } from './arranging/channel-defaults';
import { bandChannelMap, writtenChannels } from './arranging/channel-map';
import { indexControls } from './arranging/control-index';
import { forGeneralMidi } from './arranging/general-midi';
import { interleave } from './arranging/interleave';
import { leadPartsOf } from './arranging/lead-parts';
import { indexNotes } from './arranging/note-index';
import { meanVelocityOf, type Notes } from './arranging/notes';
import { moveSetupToFront } from './arranging/opening-setup';
import { forPiano } from './arranging/piano';
import { channelsIn, firstStrikeIn, notesIn } from './arranging/sent-notes';
import { bandChannels, bandOf, placesOf } from './band';
import type { Events } from './events';
import { foldVolume } from './fold-volume';
import { DEVICE_SOUND_PROFILE, type InstrumentProfile } from './profile';
import type { Part, Score } from './score';

/** What an instrument is to play, before the cable's rate is considered. */
interface Routed {
  readonly events: Events;
  /** What goes to a piano's keys. General MIDI has none. */
  readonly keys?: { readonly channel: number; readonly notes: Notes };
  /** Some of the events are General MIDI. */
  readonly hasBand: boolean;
  readonly leadParts: readonly Part['id'][];
}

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
  const route = profile.kind === 'general-midi' ? toGeneralMidi : toPiano;
  const { events: routed, keys, hasBand, leadParts } = yield* route(score, profile, adjustments);
  const firstStrikeMs = yield* firstStrikeIn(routed);

  const speed = speedOf(adjustments);
  const isTooDense = profile !== DEVICE_SOUND_PROFILE && (yield* outrunsCable(routed, speed));
  const { events, controlsAt } = isTooDense
    ? yield* fitToCable(routed, firstStrikeMs ?? 0, speed, keys?.channel)
    : { events: routed, controlsAt: yield* indexControls(routed.messages) };
  const notes =
    keys && !isTooDense ? keys.notes : yield* notesIn(events, score.noteOns, keys?.channel);

  const durationMs = Math.max(score.durationMs, events.timesMs[events.timesMs.length - 1] ?? 0);
  return {
    ...events,
    durationMs,
    firstStrikeMs: firstStrikeMs ?? durationMs,
    meanVelocity: yield* meanVelocityOf(notes),
    leadParts,
    channels: keys && !hasBand ? [keys.channel] : yield* channelsIn(routed),
    controlsAt: hasBand
      ? yield* withDefaults(controlsAt, events.messages, keys?.channel)
      : controlsAt,
    notesBetween: yield* indexNotes(notes),
  };
}

function* toGeneralMidi(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Steps<Routed> {
  const placeOf = placesOf(score.parts, [], profile, adjustments);
  const muted = score.parts.filter((part) => placeOf(part) === 'off');
  const events = yield* forGeneralMidi(score, writtenChannels(score, muted), adjustments.transpose);
  return { events, hasBand: true, leadParts: [] };
}

function* toPiano(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Steps<Routed> {
  const folded = yield* foldVolume(score);
  const leadParts = yield* leadPartsOf(folded, bandOf(profile));
  const placeOf = placesOf(score.parts, leadParts, profile, adjustments);
  const offKeys = score.parts.filter((part) => placeOf(part) !== 'keys');
  const { events, notes } = yield* forPiano(folded, offKeys, profile, adjustments);
  const keys = { channel: profile.channel - 1, notes };

  const band = offKeys.filter((part) => placeOf(part) === 'speakers');
  if (band.length === 0) return { events, keys, hasBand: false, leadParts };
  const map = bandChannelMap(score, band, bandChannels(profile));
  const bandEvents = yield* forGeneralMidi(score, map, adjustments.transpose);
  // Keys are slower to sound than a tone generator, so they go first.
  const together = yield* interleave(events, bandEvents, () => false);
  return { events: together, keys, hasBand: true, leadParts };
}

function* fitToCable(
  dense: Events,
  firstStrikeMs: number,
  speed: number,
  keysChannel: number | undefined,
): Steps<{ events: Events; controlsAt: Arrangement['controlsAt'] }> {
  const setupCount = yield* moveSetupToFront(dense, firstStrikeMs);
  const music = {
    timesMs: dense.timesMs.subarray(setupCount),
    messages: dense.messages.subarray(setupCount),
  };
  const events = yield* thinToCableRate(music, speed, keysChannel);

  // The set-up lies before the first event, so it is restored at the start as it is after a seek.
  const withSetup = new Uint32Array(setupCount + events.messages.length);
  withSetup.set(dense.messages.subarray(0, setupCount));
  withSetup.set(events.messages, setupCount);
  const controlsAt = yield* indexControls(withSetup);
  return { events, controlsAt: (index) => controlsAt(setupCount + index) };
}
