import { InstrumentLink } from '../../src/instruments/instrument-link';
import type { Destination } from '../../src/instruments/midi-port';
import { Remembered } from '../../src/instruments/remembered';
import { keepRouted } from '../../src/instruments/routing';
import type { InstrumentProfile } from '../../src/music/profile';
import { Player } from '../../src/playback/player';
import { ManualClock } from './manual-clock';
import { RecordingInstrument } from './recording-instrument';
import { StallingClock } from './stalling-clock';

export const PIANO: Destination = { id: 'piano', name: 'Piano', transport: 'usb' };

/** The real player and reconnect logic, wired to a recording instrument on a simulated clock. */
export class Rig {
  readonly clock = new ManualClock();
  /** The player's wake-ups. The instrument's timed queue runs on through a stall, as a phone's does. */
  readonly playerClock = new StallingClock(this.clock);
  readonly instrument = new RecordingInstrument(PIANO, this.clock);
  readonly remembered = new Remembered(() => 100);
  readonly player: Player = new Player(this.playerClock, {
    onEnd: () => this.player.pause(),
    onError(error) {
      throw error;
    },
  });
  autoReconnect = true;
  readonly link = new InstrumentLink({
    midi: this.instrument,
    clock: this.playerClock,
    player: this.player,
    remembered: this.remembered,
    autoReconnect: () => this.autoReconnect,
  });

  static async connected(profile: InstrumentProfile, pianoVolumePct: number): Promise<Rig> {
    const rig = new Rig();
    const lastConnectedAt = new Date(0).toISOString();
    rig.remembered.merge([
      { ...PIANO, lastConnectedAt, profile, pianoVolumePct, channelsUsed: [] },
    ]);
    keepRouted(rig.player, rig.link, rig.remembered, () => undefined);
    await Promise.all([rig.link.launch(), rig.clock.advance(1000)]);
    return rig;
  }
}
