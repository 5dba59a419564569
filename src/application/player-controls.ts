import type { Library } from '../library/library';
import { speedOf } from '../music/adjustments';
import type { Part } from '../music/score';
import { lengthWithVersesMs } from '../music/verses/verse-choice';
import { derive } from '../runtime/state';
import type { Link, PlayerControls, PlayerState } from './app';
import type { PlaybackSession } from './session/playback-session';
import type { Phase } from './session/session-state';

const NO_PARTS: readonly Part[] = [];

/** Shows the session to the screens, whose times are as heard and not those of the file. */
export function createPlayerControls(
  session: PlaybackSession,
  library: Library,
  playList: PlayerControls['playList'],
): PlayerControls {
  const sources = [session.state, session.router.state, library.changes];
  const state = derive<PlayerState>(sources, () => {
    const now = session.state.getState();
    const { phase, entry, piece, positionMs, downloadPct } = now;
    const song = entry && library.song(entry.songId);
    const adjustments = now.adjustments ?? piece?.adjustments ?? session.current.adjustments();
    const speed = speedOf(adjustments);
    const listedMs = song ? lengthWithVersesMs(song, adjustments) : 0;
    return {
      status: statusOf(phase, session.router.route.link),
      phase,
      downloadPct,
      playWhenReady: session.playWhenReady,
      songId: entry?.songId,
      durationMs: (piece?.arrangement.durationMs ?? listedMs) / speed,
      positionMs: positionMs / speed,
      arrangement: piece?.arrangement,
      score: piece?.performed,
      expression: piece?.expression ?? 'as-written',
      isPerformed: piece !== undefined && piece.performed !== piece.written,
      parts: piece?.score.parts ?? NO_PARTS,
      adjustments,
    };
  });
  const speedNow = (): number => speedOf(state.getState().adjustments);

  return {
    state,
    positionMs: () => session.positionMs() / speedNow(),
    sendDueNotes: () => session.router.route.output?.sendDue?.(),
    play: () => session.play(),
    pause: () => session.pause(),
    toggle: () => (session.playWhenReady ? session.pause() : session.play()),
    stop: () => session.stop(),
    seek: (positionMs) => session.seek(positionMs * speedNow()),
    next: () => session.next(),
    previous: () => session.previous(),
    playList,
    adjust: (change) => session.adjust(change),
    resetAdjustments: () => session.adjust(),
  };
}

function statusOf({ status }: Phase, link: Link): PlayerState['status'] {
  if (link.status === 'reconnecting') return 'reconnecting';
  if (link.status === 'lost' && status !== 'idle') return 'paused';
  if (status === 'starting' || status === 'between-pieces') return 'loading';
  return status === 'failed' ? 'error' : status;
}
