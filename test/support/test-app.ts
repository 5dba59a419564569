import { ManualClock } from '../../dev/simulation/manual-clock';
import { RecordingInstrument } from '../../dev/simulation/recording-instrument';
import { PIANO } from '../../dev/simulation/rig';
import { StallingClock } from '../../dev/simulation/stalling-clock';
import { openApp } from '../../src/application/open-app';
import { downloadNotice } from '../../src/ui/components/songs/download-notice';
import { statusLineOf } from '../../src/ui/player/status/status-line';
import { FakeCatalogClient } from './fake-catalog-client';
import { FakeMixer } from './fake-mixer';
import { incoming } from './launch-library';
import { memoryDatabase } from './memory-database';
import { MemoryFileStore } from './memory-file-store';
import { pianoOf } from './piano';

/** Keeps the listener under `name`, for a test to call. */
const listenerAs = (holder, name) => (listener) => {
  holder[name] = listener;
  return () => (holder[name] = undefined);
};

/** A device with stand-ins for every port, on a simulated clock. The app on it is the real one. */
export class TestDevice {
  clock = new ManualClock();
  appClock = new StallingClock(this.clock);
  instrument = new RecordingInstrument(PIANO, this.clock);
  piano = pianoOf(this.instrument.log, this.clock);
  backend = new FakeCatalogClient(this.clock);
  files = new MemoryFileStore();
  mixer = new FakeMixer(this.clock, this.files);
  lockScreen = undefined;
  toasts = [];
  ports = {
    ...memoryDatabase(),
    clock: this.appClock,
    files: this.files,
    catalogClient: this.backend,
    midi: this.instrument,
    mixer: this.mixer,
    mediaControls: {
      show: (info) => (this.lockScreen = info),
      onCommand: listenerAs(this, 'press'),
    },
    documents: { onIncoming: listenerAs(this, 'receive') },
    system: { runAlone: async () => undefined, onLifecycle: listenerAs(this, 'signal') },
  };

  /** Closes the app if it is running, and opens it on what it stored. */
  async launch() {
    if (this.app) await this.finish(this.app.close());
    this.app = await this.finish(openApp(this.ports));
    this.app.notices.onNotice((notice) => this.toasts.push(notice));
    await this.wait(1000);
    return this.app;
  }

  wait(ms) {
    return this.clock.advance(ms);
  }

  /** Lets time pass until `work` is done. */
  async finish(work) {
    let done = false;
    const settled = Promise.allSettled([work]).then(() => (done = true));
    while (!done) await this.wait(10);
    return settled.then(() => work);
  }

  async share(name, bytes) {
    const toastCount = this.toasts.length;
    this.receive([incoming(name, bytes)]);
    while (this.toasts.length === toastCount) await this.wait(10);
  }

  connectPiano() {
    return this.finish(this.app.outputs.connect(PIANO));
  }

  catalogIds() {
    return this.app.library.genres().flatMap((genre) => genre.pieces.map(({ id }) => id));
  }

  downloadAll(songIds) {
    const { library, notices } = this.app;
    library.downloadAll.start(songIds, (outcome) => notices.post(downloadNotice(outcome)));
  }

  titleOf = (songId) => this.app.library.song(songId)?.title;

  nowPlaying() {
    const state = this.app.player.state.getState();
    const { link, outputName } = this.app.outputs.state.getState();
    const statusLine = statusLineOf(state, link.status, outputName);
    return { ...state, statusLine, title: state.songId && this.titleOf(state.songId) };
  }

  /** Removes the queue's entry at this place, if there is one. */
  unqueue(index) {
    const { queue } = this.app;
    queue.remove([queue.state.getState().entries[index]?.key]);
  }

  queued() {
    return this.app.queue.state.getState().entries.map(({ songId }) => this.titleOf(songId));
  }
}
