import type { Score } from '../../src/music/score';
import type { TimedMessage } from '../../src/playback/output';
import { PIANO, Rig } from '../simulation/rig';
import type { Action, TraceOptions } from './options';

export function perform(rig: Rig, action: Action): void {
  switch (action.kind) {
    case 'seek':
      return rig.player.seek(action.amount);
    case 'volume':
      return rig.remembered.update(PIANO.id, { pianoVolumePct: action.amount });
    case 'stall':
      return rig.playerClock.stall(action.amount);
    case 'plug':
    case 'unplug':
      return rig.instrument.setPower(action.kind === 'plug');
    default:
      return rig.player[action.kind]();
  }
}

/** Every message that a connected instrument receives from Play on, timed from Play. */
export async function trace(score: Score, options: TraceOptions): Promise<TimedMessage[]> {
  const rig = await Rig.connected(options.profile, options.volumePct);
  const { clock, player, instrument } = rig;
  const playedAtMs = clock.nowMs();
  instrument.log.length = 0;

  player.load(score, options.adjustments);
  player.play();
  for (const action of options.actions) {
    await clock.advance(playedAtMs + action.atMs - clock.nowMs());
    perform(rig, action);
  }
  do await clock.advance(10_000);
  while (player.state.getState().wanted);

  return instrument.log.map(({ atMs, message }) => ({ atMs: atMs - playedAtMs, message }));
}
