import { createStore } from 'zustand/vanilla';
import type { InstrumentLink } from '../instruments/instrument-link';
import type { MidiPort, WirelessTransport } from '../instruments/midi-port';
import type { Remembered } from '../instruments/remembered';
import { bandTestNotes, testNotes } from '../instruments/test-notes';
import { PIANO_VOLUME_LIMITS, withSafeBand } from '../music/profile';
import { clamp } from '../runtime/clamp';
import type { Clock } from '../runtime/clock';
import { derive } from '../runtime/state';
import type { DeviceSoundId } from '../storage/records';
import type { Track } from './analytics';
import type { Notices, OutputControls, OutputsState } from './app';
import type { PlaybackSession } from './session/playback-session';

const SEARCH_FOR_MS = 20_000;
const BAND_BACK_ON_KEYS = 'The band is back on the keys until the speakers are tested again';

export const DEVICE_SOUND_NAMES: Record<DeviceSoundId, string> = {
  builtin: 'This device (Built-in)',
  grand: 'This device (Concert Grand)',
};

export interface OutputParts {
  readonly midi: MidiPort;
  readonly clock: Clock;
  readonly session: PlaybackSession;
  readonly link: InstrumentLink;
  readonly remembered: Remembered;
  readonly notices: Notices;
  readonly track: Track;
}

export function createOutputControls(parts: OutputParts): OutputControls {
  const { midi, clock, session, link, remembered, notices, track } = parts;
  const { router } = session;
  const searches = createStore<{ searching: readonly WirelessTransport[] }>(() => ({
    searching: [],
  }));

  const sources = [midi.discovery, searches, remembered.state, router.state];
  const state = derive<OutputsState>(sources, () => {
    const { link: now, deviceSound } = router.route;
    return {
      ...midi.discovery.getState(),
      ...searches.getState(),
      remembered: remembered.all(),
      link: now,
      deviceSound,
      outputName: now.status === 'none' ? DEVICE_SOUND_NAMES[deviceSound] : now.instrument.name,
    };
  });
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
      remembered.matchWithBackup(destination);
      const outcome = remembered.get(destination.id) ? 'known' : 'new';
      const connecting = router.chooseInstrument(destination);
      notices.report(connecting);
      return (await connecting.catch(() => false)) ? outcome : 'failed';
    },
    finishSetup: () => session.resumeAfter('instrument-setup'),
    selectDeviceSound: (sound) => router.chooseDeviceSound(sound),
    continueOnDevice() {
      router.useWhatIsPresent();
      session.resumeAfter('instrument-lost');
    },
    forget: (deviceId) => session.forgetInstrument(deviceId),
    setPianoVolume(deviceId, pct) {
      const { min, max } = PIANO_VOLUME_LIMITS;
      remembered.update(deviceId, { pianoVolumePct: clamp(Math.round(pct), min, max) });
    },
    setProfile(deviceId, wanted) {
      const profile = withSafeBand(wanted);
      remembered.update(deviceId, { profile });
      if (profile !== wanted) notices.tell(BAND_BACK_ON_KEYS);
    },
    setSoftestStep: (deviceId, softestStep) => remembered.update(deviceId, { softestStep }),
    playTestNotes: (velocity, channel = router.route.profile.channel) =>
      session.playTestNotes(testNotes(channel, velocity)),
    playBandTest: () => session.playTestNotes(bandTestNotes(router.route.profile)),
  };
}
