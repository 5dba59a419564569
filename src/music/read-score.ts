import { Failure } from '../runtime/failure';
import { atOnce, ITEMS_PER_STEP, type Steps } from '../runtime/steps';
import { describeParts } from './parts';
import { readLayout } from './reading/chunks';
import { Survey } from './reading/survey';
import { TrackReader } from './reading/track-reader';
import type { Score } from './score';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Throws a `Failure`: `not-midi`, `format-2`, `no-notes` or `file-too-large`. */
export function readScore(bytes: Uint8Array): Score {
  return atOnce(readScoreInSteps(bytes));
}

export function* readScoreInSteps(bytes: Uint8Array): Steps<Score> {
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('file-too-large');
  const layout = readLayout(bytes);
  const reader = new TrackReader(bytes, layout);
  const survey = new Survey(reader.events, layout.spans.length);
  for (;;) {
    const done = reader.read(ITEMS_PER_STEP);
    survey.advanceTo(reader.count);
    if (done) break;
    yield;
  }
  if (survey.lastStrike < 0) throw new Failure('no-notes');

  const { count, events, trackNames } = reader;
  const parts = describeParts(survey.parts(), trackNames, reader.isForXg);
  return {
    format: layout.format,
    timesMs: events.timesMs.subarray(0, count),
    messages: events.messages.subarray(0, count),
    tracks: events.tracks.subarray(0, count),
    trackNames,
    parts,
    noteOns: parts.reduce((sum, part) => sum + part.noteCount, 0),
    firstNoteMs: events.timesMs[survey.firstStrike]!,
    lastNoteOnMs: events.timesMs[survey.lastStrike]!,
    durationMs: survey.durationMs(),
  };
}
