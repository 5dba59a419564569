import { Failure } from '../runtime/failure';
import { describeParts } from './parts';
import { readLayout } from './reading/chunks';
import { Survey } from './reading/survey';
import { TrackReader } from './reading/track-reader';
import type { Score } from './score';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** About 100 KB of a file, so that an ordinary piece is read in one step. */
const EVENTS_PER_STEP = 32_768;

/** Throws a `Failure`: `not-midi`, `format-2`, `no-notes` or `file-too-large`. */
export function readScore(bytes: Uint8Array): Score {
  const step = startReading(bytes);
  for (;;) {
    const score = step();
    if (score) return score;
  }
}

/** As `readScore`, but awaits `pause` between the steps of a long file, so that music plays on. */
export async function readScoreInSteps(
  bytes: Uint8Array,
  pause: () => Promise<void> | void,
): Promise<Score> {
  const step = startReading(bytes);
  for (;;) {
    const score = step();
    if (score) return score;
    await pause();
  }
}

/** Each call of the result reads on, and the last returns the score. */
function startReading(bytes: Uint8Array): () => Score | undefined {
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('file-too-large');
  const layout = readLayout(bytes);
  const reader = new TrackReader(bytes, layout);
  const survey = new Survey(reader.events, layout.spans.length);

  return () => {
    const done = reader.read(EVENTS_PER_STEP);
    survey.advanceTo(reader.count);
    if (!done) return undefined;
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
  };
}
