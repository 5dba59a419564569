import { createStore } from 'zustand/vanilla';
import { createNotices } from '../../src/application/notices';
import { PlaybackSession } from '../../src/application/session/playback-session';
import { DEFAULT_SETTINGS } from '../../src/application/settings';
import { InstrumentLink } from '../../src/instruments/instrument-link';
import { outputOf } from '../../src/instruments/midi-connection';
import type { MidiPort } from '../../src/instruments/midi-port';
import { Remembered } from '../../src/instruments/remembered';
import type { Song } from '../../src/library/songs/song';
import { AS_WRITTEN, type SongAdjustments } from '../../src/music/adjustments';
import type { Period } from '../../src/music/performing/period';
import type { Score } from '../../src/music/score';
import { Queue } from '../../src/playback/queue';
import { createTimedQueue } from '../../src/playback/timed-queue';
import type { Clock } from '../../src/runtime/clock';
import type { Steps } from '../../src/runtime/steps';
import type { GrandState } from '../../src/sampler/device-sound';

/** It counts as an import, so it is performed only if its adjustments ask for that. */
const SONG: Song = {
  id: 'song',
  source: 'imported',
  title: 'Song',
  durationMs: 0,
  fileSizeBytes: 0,
  sha256: '',
  downloadState: 'downloaded',
};

function* alreadyRead(score: Score): Steps<Score> {
  yield;
  return score;
}

/** The real playback session without a library. It is handed scores, and its device sound is mute. */
export function scoreSession(midi: MidiPort, clock: Clock) {
  const settings = createStore(() => DEFAULT_SETTINGS);
  const remembered = new Remembered(() => 100);
  const autoReconnect = (): boolean => settings.getState().autoReconnect;
  const link = new InstrumentLink({ midi, clock, remembered, autoReconnect });
  const queue = new Queue(() => undefined);
  const muteOutput = outputOf(createTimedQueue(clock, () => undefined));
  const grand = { state: createStore<GrandState>(() => ({ state: 'absent' })) };
  let song: { score: Score; adjustments: SongAdjustments; period?: Period };

  const session = new PlaybackSession({
    clock,
    queue,
    link,
    remembered,
    settings: { state: settings, update: settings.setState },
    deviceSound: { output: () => muteOutput, grand },
    library: {
      song: () => ({ ...SONG, period: song.period }),
      adjustments: { of: () => song.adjustments, set: () => Promise.resolve() },
    },
    openScore: () => Promise.resolve(alreadyRead(song.score)),
    notices: createNotices(),
    onStart: () => undefined,
  });

  function play(score: Score, adjustments = AS_WRITTEN, period?: Period): void {
    song = { score, adjustments, period };
    queue.replace([SONG.id], false);
    session.playCurrent('chosen');
  }
  return { session, link, remembered, settings, play };
}
