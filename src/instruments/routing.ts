import { shallow } from 'zustand/vanilla/shallow';
import { DEVICE_SOUND_PROFILE } from '../music/profile';
import type { Output } from '../playback/output';
import type { Player } from '../playback/player';
import type { Route } from '../playback/rendition';
import type { InstrumentLink } from './instrument-link';
import type { Remembered } from './remembered';

/**
 * Keeps the player pointed at the linked instrument with its settings, or else at the device sound.
 * Returns the function to call when `deviceSound` would give another answer.
 */
export function keepRouted(
  player: Player,
  link: InstrumentLink,
  remembered: Remembered,
  deviceSound: () => Output | undefined,
): () => void {
  let route: Route | undefined;

  function connected() {
    const state = link.state.getState();
    if (state.status !== 'connected') return undefined;
    const device = remembered.get(state.instrument.id);
    return device && { device, output: state.output };
  }

  function currentRoute(): Route | undefined {
    const instrument = connected();
    if (instrument) {
      const { profile, pianoVolumePct } = instrument.device;
      return { output: instrument.output, profile, volumePct: pianoVolumePct };
    }
    const output = link.state.getState().status === 'none' ? deviceSound() : undefined;
    return output && { output, profile: DEVICE_SOUND_PROFILE, volumePct: 100 };
  }

  /** So that the next connection lifts the keys of these channels, even after a crash. */
  function noteChannels(): void {
    const { wanted, piece } = player.state.getState();
    const device = connected()?.device;
    if (!device || !wanted || !piece) return;
    const channelsUsed = [...new Set([...device.channelsUsed, ...piece.arrangement.channels])];
    if (channelsUsed.length > device.channelsUsed.length) {
      remembered.update(device.id, { channelsUsed });
    }
  }

  function reroute(): void {
    const next = currentRoute();
    if (shallow(next, route)) return;
    route = next;
    player.setRoute(route);
  }

  link.state.subscribe(reroute);
  remembered.state.subscribe(reroute);
  player.state.subscribe(noteChannels);
  reroute();
  return reroute;
}
