import { PIANO, Rig } from '../../dev/simulation/rig';
import { AS_WRITTEN } from '../../src/music/arrangement';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { midiFile } from './midi-file';
import { pianoOf } from './piano';

/**
 * The music, at its very start, on a connected piano that has heard nothing else. Arranging the
 * whole of a long piece takes `arrangingMs`.
 */
export async function playingOn({ arrangingMs = 0, ...profile }, ...music) {
  const rig = await Rig.connected({ ...DEFAULT_PROFILE, ...profile }, 100);
  rig.instrument.log.length = 0;
  const after = rig.playerClock.after.bind(rig.playerClock);
  rig.playerClock.after = (delayMs, task) => after(delayMs || arrangingMs, task);
  rig.player.load(readScore(midiFile(...music)), AS_WRITTEN);
  rig.player.play();
  await rig.clock.advance(rig.link.state.getState().output.leadMs);
  return Object.assign(rig, {
    piano: pianoOf(rig.instrument.log, rig.clock),
    startMs: rig.clock.nowMs(),
    setVolume: (pianoVolumePct) => rig.remembered.update(PIANO.id, { pianoVolumePct }),
    setProfile: (change) =>
      rig.remembered.update(PIANO.id, {
        profile: { ...rig.remembered.get(PIANO.id).profile, ...change },
      }),
  });
}

export const playing = (...music) => playingOn({}, ...music);
