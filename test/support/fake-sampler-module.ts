/**
 * Stands in for modules/sampler, in either test runner:
 *
 *   vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));
 *   jest.mock('../../modules/sampler', () => require('../support/fake-sampler-module'));
 *
 * and then, in each test, `installSampler(new FakeSamplerModule({ clock, readUri }))`.
 */
import { ROW_KINDS, ROW_NUMBERS } from '../../src/platform/phone/sound/mixer-commands';
import { readPack, SAMPLE_RATE } from '../../src/sampler/pack';

const [ENOENT, EINVAL, ENOSPC] = [2, 22, 28];
const BLOCK_FRAMES = 1024;

export let PianoSampler;

export function installSampler(module) {
  PianoSampler = module;
  return module;
}

function commandOf([kind, atFrame, voice, ...rest]) {
  if (kind === ROW_KINDS.damp) {
    return { kind: 'damp', atFrame, voice, dampingPerS: rest[0], endFrame: rest[1] };
  }
  return { kind: 'start', atFrame, voice, sample: rest[0], rate: rest[1], gain: rest[2] };
}

export class FakeSamplerModule {
  // What a test may look at.
  nowPlaying = undefined;
  engineRunning = false;
  sessionOpen = false;
  /** The table of each finished bank, by its name. */
  banks = new Map();
  unfinishedBanks = new Map();
  decodedSamples = 0;
  openBank = undefined;
  loadedSamples = new Set();
  /** Every voice command that was not taken back, and each `{ kind: 'silence', atFrame }`. */
  commands = [];
  failsafeFrame = undefined;

  // What a test may set.
  inCall = false;
  diskFull = false;

  listeners = new Set();
  engineMs = 0;
  engineReadAtMs = 0;

  /**
   * `clock` is the phone's own time, which runs on while JavaScript's timers are frozen. `readUri`
   * gives a file's bytes, or undefined, and may be async.
   */
  constructor({ clock, readUri = () => undefined }) {
    this.clock = clock;
    this.readUri = readUri;
  }

  /** A button on the lock screen or the headphones. */
  press(kind, positionMs = 0) {
    this.emit('samplerCommand', { kind, positionMs });
  }

  /** As on iOS, the engine has stopped by the time that JavaScript hears of it. */
  unplugHeadphones() {
    this.runEngine(false);
    this.press('pause');
  }

  takeCall() {
    this.inCall = true;
    this.unplugHeadphones();
  }

  async syncFile() {}

  emit(name, event) {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(event);
  }

  runEngine(running) {
    this.nowFrame();
    this.engineRunning = running;
  }

  // From here on, the module's own functions.

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  tickAfter(delayMs) {
    this.cancelTick?.();
    this.cancelTick = this.clock.after(delayMs, () => this.emit('samplerTick', {}));
  }

  async showNowPlaying(info) {
    this.nowPlaying = info;
  }

  async clearNowPlaying() {
    this.nowPlaying = undefined;
  }

  async startEngine() {
    if (this.inCall) throw new Error('Audio focus was refused');
    this.sessionOpen = true;
    this.runEngine(true);
  }

  async stopEngine() {
    this.runEngine(false);
  }

  async endSession() {
    if (this.engineRunning) throw new Error('The session was ended with the engine running');
    this.sessionOpen = false;
  }

  async beginDecoding(packUri, bank) {
    const bytes = await this.readUri(packUri);
    if (!bytes) return -ENOENT;
    const { samples, tableBytes } = readPack(bytes);
    const missing = new Set(samples.keys());
    this.unfinishedBanks.set(bank, { table: bytes.slice(0, tableBytes), missing });
    return samples.length;
  }

  async decodeSample(packUri, bank, sample) {
    if (this.diskFull) return -ENOSPC;
    this.decodedSamples++;
    return this.unfinishedBanks.get(bank)?.missing.delete(sample) ? 0 : -ENOENT;
  }

  async finishDecoding(bank) {
    const { table, missing } = this.unfinishedBanks.get(bank);
    if (missing.size > 0) throw new Error('The bank was finished with samples missing');
    this.unfinishedBanks.delete(bank);
    this.banks.set(bank, table);
    return 0;
  }

  async removeBanks(prefix) {
    for (const banks of [this.banks, this.unfinishedBanks]) {
      for (const name of [...banks.keys()]) if (name.startsWith(prefix)) banks.delete(name);
    }
  }

  async openSound(bank) {
    if (!this.banks.has(bank)) return new Uint8Array();
    this.closeSound();
    this.openBank = bank;
    return this.banks.get(bank);
  }

  closeSound() {
    this.openBank = undefined;
    this.loadedSamples.clear();
  }

  async loadSample(sample) {
    if (this.openBank === undefined) return -EINVAL;
    this.loadedSamples.add(sample);
    return 0;
  }

  nowFrame() {
    if (this.engineRunning) this.engineMs += this.clock.nowMs() - this.engineReadAtMs;
    this.engineReadAtMs = this.clock.nowMs();
    return Math.floor((this.engineMs * SAMPLE_RATE) / 1000);
  }

  leadFrames() {
    return 3 * BLOCK_FRAMES;
  }

  enqueue(bytes) {
    const numbers = new Float64Array(bytes.slice().buffer);
    for (let at = 0; at < numbers.length; at += ROW_NUMBERS) {
      const row = Array.from(numbers.subarray(at, at + ROW_NUMBERS));
      if (row[0] === ROW_KINDS.failsafe) this.failsafeFrame = row[1];
      else this.commands.push(commandOf(row));
    }
  }

  cancel(fromFrame) {
    const frame = Math.max(fromFrame, this.nowFrame() + BLOCK_FRAMES);
    this.commands = this.commands.filter(
      ({ kind, atFrame }) => kind === 'silence' || atFrame < frame,
    );
    return frame;
  }

  silence() {
    const atFrame = this.cancel(0);
    this.commands.push({ kind: 'silence', atFrame });
    this.failsafeFrame = undefined;
    return atFrame;
  }
}
