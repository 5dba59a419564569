import type { InstrumentLink } from '../instruments/instrument-link';
import type { Library } from '../library/library';
import { AS_WRITTEN, speedOf, type Part } from '../music/arrangement';
import type { Playback } from '../playback/player';
import { derive, type State } from '../runtime/state';
import type { OutputsState, PlayerControls, PlayerState } from './app';
import type { Conductor, Cue } from './conductor';

/** Later into a piece than this, Previous restarts it. */
const RESTART_AFTER_MS = 3000;
const NO_PARTS: readonly Part[] = [];

/** The listener picks a piece: `move` makes it current, and it plays on what is there to play on. */
export function startPiece(conductor: Conductor, link: InstrumentLink, move: () => void): void {
  conductor.change(move);
  link.takeUp();
  play(conductor, link);
}

function play(conductor: Conductor, link: InstrumentLink): void {
  if (link.state.getState().status === 'lost') link.stopWaiting();
  conductor.play();
}

export function createPlayerControls(
  conductor: Conductor,
  link: InstrumentLink,
  outputs: State<OutputsState>,
  library: Library,
): PlayerControls {
  const { player, queue } = conductor;
  const sources = [player.state, conductor.state, queue.state, outputs, library.changes];
  const state = derive<PlayerState>(sources, () => {
    const playback = player.state.getState();
    const { piece } = playback;
    const songId = queue.current()?.songId;
    const song = songId === undefined ? undefined : library.song(songId);
    const adjustments = piece?.adjustments ?? (song ? library.adjustments.of(song.id) : AS_WRITTEN);
    const speed = speedOf(adjustments);
    return {
      ...statusOf(playback, songId ? conductor.state.getState() : undefined, outputs.getState()),
      wantsToPlay: playback.wanted,
      songId,
      durationMs: (piece?.arrangement.durationMs ?? song?.durationMs ?? 0) / speed,
      positionMs: playback.positionMs / speed,
      arrangement: piece?.arrangement,
      parts: piece?.score.parts ?? NO_PARTS,
      adjustments,
    };
  });
  const speedNow = (): number => speedOf(state.getState().adjustments);

  return {
    state,
    positionMs: () => player.positionMs() / speedNow(),
    // A queue that is asked the time commits whatever has fallen due.
    keepTime: () => void player.positionMs(),
    play: () => play(conductor, link),
    pause: () => player.pause(),
    toggle: () => (player.state.getState().wanted ? player.pause() : play(conductor, link)),
    stop: () => conductor.stop(),
    seek: (positionMs) => conductor.seek(positionMs * speedNow()),
    next() {
      conductor.next();
      link.takeUp();
    },
    previous() {
      if (player.playedMs() / speedNow() > RESTART_AFTER_MS) conductor.seek(0);
      else conductor.previous();
      link.takeUp();
    },
    playList(songIds, how) {
      if (songIds.length === 0) return;
      startPiece(conductor, link, () => {
        if ('startIndex' in how) {
          return queue.replace(songIds, queue.state.getState().shuffle, how.startIndex);
        }
        queue.replace(songIds, how.shuffle);
        conductor.passOverMissing();
      });
    },
    adjust: (change) => conductor.adjust(change),
  };
}

/** `cue` is undefined while the queue is empty. */
function statusOf(
  { sounding, wanted }: Playback,
  cue: Cue | undefined,
  { link, outputName }: OutputsState,
): Pick<PlayerState, 'status' | 'statusLine'> {
  const is = (status: PlayerState['status'], statusLine: string) => ({ status, statusLine });
  if (link.status === 'reconnecting') return is('reconnecting', 'Reconnecting…');
  if (link.status === 'lost') return is(cue ? 'paused' : 'idle', `${outputName} is not connected`);
  if (!cue) return is('idle', outputName);
  if (sounding) return is('playing', `Playing on ${outputName}`);
  if (cue.status === 'failed') return is('error', cue.message);
  if (cue.status === 'stopped') return is('stopped', `Stopped on ${outputName}`);
  if (!wanted) return is('paused', `Paused on ${outputName}`);
  if (cue.status === 'downloading') return is('loading', `Downloading ${cue.pct}%`);
  if (cue.status === 'between-pieces') return is('loading', 'Pausing between pieces');
  if (link.status === 'connecting') return is('loading', `Connecting to ${outputName}…`);
  return is('loading', `Starting on ${outputName}`);
}
