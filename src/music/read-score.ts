import { Failure } from '../runtime/failure';
import { atOnce, ITEMS_PER_STEP, type Steps } from '../runtime/steps';
import { type Layout, readLayout } from './reading/chunks';
import { describeParts } from './reading/parts';
import { ScoreStats } from './reading/score-stats';
import { readTexts } from './reading/texts';
import { TrackReader } from './reading/track-reader';
import type { Score, TimedText } from './score';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Throws a `Failure`: `not-midi`, `format-2`, `no-notes` or `file-too-large`. */
export function readScore(bytes: Uint8Array): Score {
  return atOnce(readScoreInSteps(bytes));
}

export function* readScoreInSteps(bytes: Uint8Array): Steps<Score> {
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('file-too-large');
  const layout = readLayout(bytes);
  const { spans, declaredTracks } = layout;
  // A file that was saved over a longer one keeps that one's last tracks behind its own. So tracks
  // beyond the header's count are played only where there would be no music without them.
  const hasLeftovers = declaredTracks > 0 && declaredTracks < spans.length;
  const score =
    (hasLeftovers &&
      (yield* readTracks(bytes, { ...layout, spans: spans.slice(0, declaredTracks) }))) ||
    (yield* readTracks(bytes, layout));
  if (!score) throw new Failure('no-notes');
  return score;
}

/** Gives no score if the tracks have no notes. */
function* readTracks(bytes: Uint8Array, layout: Layout): Steps<Score | undefined> {
  const reader = new TrackReader(bytes, layout);
  const stats = new ScoreStats(reader.events, reader.meta);
  for (;;) {
    const done = reader.read(ITEMS_PER_STEP);
    stats.advanceTo(reader.count);
    if (done) break;
    yield;
  }
  if (stats.lastStrike < 0) return undefined;

  const { count, meta } = reader;
  const events = {
    timesMs: reader.events.timesMs.subarray(0, count),
    messages: reader.events.messages.subarray(0, count),
    tracks: reader.events.tracks.subarray(0, count),
  };
  let texts: TimedText[] | undefined;
  const score = {
    format: layout.format,
    ticksPerQuarter: meta.ticksPerQuarter,
    tempos: meta.tempos,
    metres: meta.metres,
    keySignatures: meta.keySignatures,
    // Decoding a song's syllables is slow on phones, and its notes can be played without them.
    get texts() {
      return (texts ??= readTexts(bytes, meta.textPlaces));
    },
    trackNames: meta.trackNames,
    trackPorts: meta.trackPorts,
    parts: describeParts(stats.parts(), events, meta, reader.sysex),
  };
  return Object.assign(score, events, stats.totals());
}
