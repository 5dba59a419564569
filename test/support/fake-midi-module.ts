import { FakePacketSchedule } from './fake-packet-schedule';
import { messageOf, simplestPeer } from './fake-rtp-peer';

const DRIVERS = {
  ios: { usb: 'com.apple.AppleMIDIUSBDriver', bluetooth: 'com.apple.AppleMIDIBluetoothDriver' },
  android: { usb: 'usb', bluetooth: 'bluetooth' },
};
const MISSING_ON = {
  ios: ['needsNetworkPermission'],
  android: ['showBluetoothPicker'],
};

/**
 * Stands in for `PianoMidi` of modules/midi, and for the instruments around the phone. `clock` is
 * the native side's own, so the queue runs on while JavaScript's timers are frozen.
 *
 *   const piano = fake.add('bluetooth', 'WIDI Master');
 *   fake.setPower(piano, false);
 *   fake.setSearchState('bluetooth', 'denied');
 *   pianoOf(fake.sent, clock).held();
 */
export class FakeMidiModule {
  /** The `{ message, atMs }` that instruments have been handed, timed on `clock`. */
  sent = [];
  instruments = [];
  searchStates = { bluetooth: 'on', network: 'on' };
  searching = new Set();
  searchStartCount = 0;
  /** Android 17 with a build that targets it. */
  guardsLocalNetwork = false;
  isPickerShown = false;
  /** Events are lost while iOS has the app suspended. */
  isSuspended = false;
  listeners = new Set();
  plugCount = 0;

  constructor(os, clock) {
    Object.assign(this, { os, clock });
    for (const name of MISSING_ON[os]) this[name] = undefined;
  }

  /**
   * Of `traits`, `peer` answers the phone's datagrams, and `resistsActivation` makes an
   * adapter one that iOS connects only through its own picker. `pairingMs` is how long the listener
   * takes to answer Android's question whether to pair with it.
   */
  add(transport, name, traits = {}) {
    const address = transport === 'network' ? name : `ADDRESS-${this.instruments.length}`;
    const instrument = { transport, name, address, peer: simplestPeer, ...traits };
    this.instruments.push(instrument);
    this.setPower(instrument, true);
    return instrument;
  }

  setPower(instrument, isOn) {
    instrument.isOn = isOn;
    this.setListed(instrument, isOn && instrument.transport === 'usb');
    this.reportSearch(instrument.transport);
    // A network instrument only withdraws its name, and after a real power cut not even that.
    if (this.link?.instrument === instrument && !isOn) {
      this.link.isDead = true;
      if (instrument.transport !== 'network') this.emit('midiLinkDown', { link: this.link.number });
    }
  }

  /** Whether the system's MIDI has a port for it, which gets a new handle each time. */
  setListed(instrument, isListed) {
    instrument.handle = isListed ? String(++this.plugCount) : undefined;
    this.emit('midiPortsChanged', {});
  }

  setSearchState(transport, state) {
    this.searchStates[transport] = state;
    this.reportSearch(transport);
  }

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  async listPorts() {
    if (this.os === 'ios' && this.link?.isDead && !this.link.isUdp) {
      this.emit('midiLinkDown', { link: this.link.number });
    }
    return this.instruments
      .filter(({ handle }) => handle)
      .map(({ transport, name, address, handle }) => ({
        handle,
        driver: DRIVERS[this.os][transport],
        maker: 'Maker',
        deviceName: name,
        serial: '',
        portName: this.os === 'ios' ? name : '',
        bluetoothAddress: transport === 'bluetooth' ? address : '',
      }));
  }

  startSearch(transport) {
    if (this.searching.has(transport)) return;
    this.searching.add(transport);
    this.searchStartCount++;
    this.watchesBluetooth ||= transport === 'bluetooth';
    this.reportSearch(transport);
  }

  stopSearch(transport) {
    this.searching.delete(transport);
  }

  needsNetworkPermission() {
    return this.guardsLocalNetwork;
  }

  showBluetoothPicker() {
    this.isPickerShown = true;
  }

  connectPort(link, handle) {
    this.connect(link, (each) => each.handle === handle);
  }

  connectBluetooth(link, address) {
    const adapter = this.instruments.find((each) => each.address === address);
    // Both systems wait a long time for an adapter that is off.
    if (!adapter?.isOn) return;
    if (adapter.resistsActivation) return this.emit('midiActivationFailed', { link });
    const finish = () => {
      this.connect(link, (each) => each === adapter);
      this.setListed(adapter, true);
    };
    if (!adapter.pairingMs) return finish();
    this.emit('midiPairing', { link });
    this.cancelPairing = this.clock.after(adapter.pairingMs, finish);
  }

  connectNetwork(link, address) {
    this.connect(link, (each) => each.address === address);
  }

  sendDatagram(socket, bytes) {
    if (this.link) this.deliver(this.link, { bytes, atMs: this.clock.nowMs() }, socket);
  }

  setFarewell(bytes) {
    if (this.link) this.link.farewell = bytes;
  }

  disconnect() {
    const { link } = this;
    this.cancelPairing?.();
    if (!link) return;
    this.useQueue(undefined, (schedule) => schedule.end());
    for (const packet of link.schedule.takeDue(Infinity)) this.deliver(link, packet);
    if (link.farewell) this.sendDatagram(0, link.farewell);
    link.cancelWake?.();
    this.link = undefined;
    if (link.instrument.transport === 'bluetooth') this.setListed(link.instrument, false);
  }

  nowMs() {
    return this.useQueue(0, (schedule) => schedule.nowMs);
  }

  enqueue(packets, failsafe) {
    return this.useQueue(false, (schedule) => schedule.enqueue(packets, failsafe));
  }

  cancel() {
    return this.useQueue(0, (schedule) => schedule.cancel());
  }

  release(packets) {
    return this.useQueue(NaN, (schedule) => schedule.release(packets));
  }

  stuckForMs() {
    return 0;
  }

  emit(name, event) {
    if (this.isSuspended) return;
    void Promise.resolve().then(() => {
      for (const each of [...this.listeners]) if (each.name === name) each.listener(event);
    });
  }

  reportSearch(transport) {
    const isSearching = this.searching.has(transport);
    if (!isSearching && !(transport === 'bluetooth' && this.watchesBluetooth)) return;
    const state = this.searchStates[transport];
    const found = this.instruments
      .filter((each) => isSearching && state === 'on' && each.isOn && each.transport === transport)
      .map(({ address, name }) => ({ address, name }));
    this.emit('midiSearchChanged', { transport, state, found });
  }

  connect(number, isWanted) {
    this.disconnect();
    const instrument = this.instruments.find((each) => each.isOn && isWanted(each));
    this.emit(instrument ? 'midiLinkUp' : 'midiLinkDown', { link: number });
    if (!instrument) return;
    const isUdp = instrument.transport === 'network';
    const schedule = new FakePacketSchedule(isUdp, this.clock.nowMs());
    this.link = { number, instrument, isUdp, schedule };
  }

  useQueue(whenClosed, use) {
    const { link, clock } = this;
    if (!link) return whenClosed;
    link.schedule.advance(clock.nowMs());
    const result = use(link.schedule);
    link.schedule.advance(clock.nowMs());
    for (const packet of link.schedule.takeDue()) this.deliver(link, packet);
    link.cancelWake?.();
    // The extra hair keeps rounding from waking it just too soon, for ever.
    const idleMs = link.schedule.idleMs() + 1e-6;
    if (idleMs < Infinity) link.cancelWake = clock.after(idleMs, () => this.nowMs());
    return result;
  }

  deliver(link, { bytes, atMs }, socket = 1) {
    if (link.isDead) return;
    const play = (message) => this.sent.push({ message, atMs });
    const reply = (answer, to = socket) =>
      this.emit('midiDatagram', { link: link.number, socket: to, bytes: [...answer] });
    if (link.isUdp) link.instrument.peer(bytes, { socket, reply, play });
    else play(messageOf(bytes));
  }
}
