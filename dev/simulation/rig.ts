import type { Destination } from '../../src/instruments/midi-port';
import type { InstrumentProfile } from '../../src/music/profile';
import { ManualClock } from './manual-clock';
import { RecordingInstrument } from './recording-instrument';
import { scoreSession } from './score-session';
import { StallingClock } from './stalling-clock';

export const PIANO: Destination = { id: 'piano', name: 'Piano', transport: 'usb' };

export type Rig = Awaited<ReturnType<typeof connectedRig>>;

/** The real playback session, connected to a recording instrument on a simulated clock. */
export async function connectedRig(profile: InstrumentProfile, pianoVolumePct: number) {
  const clock = new ManualClock();
  // The instrument's timed queue runs on through a stall of the player, as a phone's does.
  const playerClock = new StallingClock(clock);
  const instrument = new RecordingInstrument(PIANO, clock);
  const rig = { clock, playerClock, instrument, ...scoreSession(instrument, playerClock) };
  const lastConnectedAt = new Date(0).toISOString();
  rig.remembered.merge([{ ...PIANO, lastConnectedAt, profile, pianoVolumePct, channelsUsed: [] }]);
  rig.session.router.tryLastInstrument();
  await clock.advance(1000);
  return rig;
}
