import type { PianoMidiModule } from '../../../../modules/midi';
import type { AppState, WirelessTransport } from '../../../instruments/midi-port';
import type { Clock } from '../../../runtime/clock';

/** All that the MIDI port needs from a phone. */
export interface MidiPhone {
  readonly os: 'ios' | 'android';
  readonly native: PianoMidiModule;
  readonly clock: Clock;
  readonly appState: AppState;
  /** True also where the system does its own asking, and tells of a refusal through the search. */
  isAllowed(transport: WirelessTransport, options: { ask: boolean }): Promise<boolean>;
}
