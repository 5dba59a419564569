import { connectedRig, PIANO } from '../../dev/simulation/rig';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { midiFile } from './midi-file';
import { pianoOf } from './piano';

/** The music, at its very start, on a connected piano that has heard nothing else. */
export async function playingOn(profile, ...music) {
  const rig = await connectedRig({ ...DEFAULT_PROFILE, ...profile }, 100);
  rig.instrument.log.length = 0;
  rig.play(readScore(midiFile(...music)));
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
