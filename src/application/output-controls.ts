import { createStore } from 'zustand/vanilla';
import type { InstrumentLink } from '../instruments/instrument-link';
import type { MidiPort, WirelessTransport } from '../instruments/midi-port';
import type { Remembered } from '../instruments/remembered';
import { keepRouted } from '../instruments/routing';
import { testNotes } from '../instruments/test-notes';
import { PIANO_VOLUME_LIMITS } from '../music/profile';
import { clamp } from '../runtime/clamp';
import type { Clock } from '../runtime/clock';
import { derive } from '../runtime/state';
import type { DeviceSound } from '../sampler/device-sound';
import type { DeviceSoundId } from '../storage/records';
import type { Track } from './analytics';
import type { App, Notices, OutputControls, OutputsState } from './app';
import type { Conductor } from './conductor';

const SEARCH_FOR_MS = 20_000;

export const DEVICE_SOUND_NAMES: Record<DeviceSoundId, string> = {
  builtin: 'This device (Built-in)',
  grand: 'This device (Concert Grand)',
};

export interface OutputParts {
  readonly midi: MidiPort;
  readonly clock: Clock;
  readonly conductor: Conductor;
  readonly link: InstrumentLink;
  readonly remembered: Remembered;
  readonly deviceSound: DeviceSound;
  readonly settings: App['settings'];
  readonly notices: Notices;
  readonly track: Track;
}

export function createOutputControls(parts: OutputParts): OutputControls {
  const { midi, clock, conductor, link, remembered, deviceSound, settings, notices, track } = parts;
  const { player } = conductor;
  const grand = deviceSound.grand.state;
  const searches = createStore<{ searching: readonly WirelessTransport[] }>(() => ({
    searching: [],
  }));

  const sources = [midi.discovery, searches, remembered.state, link.state, settings.state, grand];
  const state = derive<OutputsState>(sources, () => {
    const now = link.state.getState();
    const sound =
      grand.getState().state === 'installed' ? settings.state.getState().deviceSound : 'builtin';
    return {
      ...midi.discovery.getState(),
      ...searches.getState(),
      remembered: remembered.all(),
      link: now,
      deviceSound: sound,
      outputName: now.status === 'none' ? DEVICE_SOUND_NAMES[sound] : now.instrument.name,
    };
  });
  state.subscribe(
    keepRouted(player, link, remembered, () => deviceSound.output(state.getState().deviceSound)),
  );
  link.state.subscribe(({ status }) => status === 'connected' && track('output_connected'));

  return {
    state,
    searchable: midi.searchable,
    discover: () => void midi.open(),
    search(transport) {
      const { searching } = searches.getState();
      if (searching.includes(transport)) return;
      searches.setState({ searching: [...searching, transport] });
      const stop = midi.search(transport);
      clock.after(SEARCH_FOR_MS, () => {
        stop();
        searches.setState((now) => ({ searching: now.searching.filter((t) => t !== transport) }));
      });
    },
    async connect(destination) {
      const outcome = remembered.get(destination.id) ? 'known' : 'new';
      const connecting = link.connect(destination);
      notices.report(connecting);
      return (await connecting.catch(() => false)) ? outcome : 'failed';
    },
    selectDeviceSound(sound) {
      settings.update({ deviceSound: sound });
      link.disconnect();
    },
    continueOnDevice() {
      link.stopWaiting();
      if (conductor.state.getState().status !== 'stopped') conductor.play();
    },
    forget: (deviceId) => link.forget(deviceId),
    setPianoVolume(deviceId, pct) {
      const { min, max } = PIANO_VOLUME_LIMITS;
      remembered.update(deviceId, { pianoVolumePct: clamp(Math.round(pct), min, max) });
    },
    setProfile: (deviceId, profile) => remembered.update(deviceId, { profile }),
    playTestNotes(velocity) {
      const now = link.state.getState();
      const device = now.status === 'connected' && remembered.get(now.instrument.id);
      if (device) player.audition(testNotes(device.profile.channel, velocity));
    },
  };
}
