import type { Score } from '../../../src/music/score';
import type { TimedMessage } from '../../../src/playback/output';
import { connectedRig, PIANO, type Rig } from '../../simulation/rig';
import type { Action, TraceOptions } from './options';

export function runAction(rig: Rig, action: Action): void {
  switch (action.kind) {
    case 'seek':
      return rig.session.seek(action.amount);
    case 'volume':
      return rig.remembered.update(PIANO.id, { pianoVolumePct: action.amount });
    case 'stall':
      return rig.playerClock.stall(action.amount);
    case 'plug':
    case 'unplug':
      return rig.instrument.setPower(action.kind === 'plug');
    default:
      return rig.session[action.kind]();
  }
}

/** Every message that a connected instrument receives from Play on, timed from Play. */
export async function trace(score: Score, options: TraceOptions): Promise<TimedMessage[]> {
  const rig = await connectedRig(options.profile, options.volumePct);
  const { clock, session, instrument } = rig;
  const playedAtMs = clock.nowMs();
  instrument.log.length = 0;

  rig.play(score, options.adjustments, options.period);
  for (const action of options.actions) {
    await clock.advance(playedAtMs + action.atMs - clock.nowMs());
    runAction(rig, action);
  }
  do await clock.advance(10_000);
  while (session.playWhenReady);
  const { phase } = session;
  // A piano rightly receives nothing from a file that has only drums.
  if (phase.status === 'failed' && phase.failure.reason !== 'only-drums') throw phase.failure;

  return instrument.log.map(({ atMs, message }) => ({ atMs: atMs - playedAtMs, message }));
}
