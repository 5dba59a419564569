import { writePack } from '../../publish/sounds/write-pack';
import { sleep } from '../../src/runtime/clock';
import { Failure } from '../../src/runtime/failure';
import { readPack, SAMPLE_RATE } from '../../src/sampler/pack';
import { MemoryFileStore } from './memory-file-store';

const GRAND_PATH = 'grand/grand.pack';
const LEAD_FRAMES = SAMPLE_RATE / 50;

/** A whole table, for every third key at these velocities, with a few bytes in place of each MP3. */
export function tinyPack({ velocities = [40, 90], seconds = 6 } = {}) {
  const keys = Array.from({ length: 30 }, (_, index) => 21 + 3 * index);
  const recordingOf = (key, velocity) => ({
    key,
    velocity,
    cents: 0,
    loudness: velocity / 500,
    decayPerS: key / 50,
    frameCount: seconds * SAMPLE_RATE,
    fadeFrames: SAMPLE_RATE,
    markLevel: 1000,
    markFrame: 80,
    mp3: Uint8Array.of(key, velocity),
  });
  return new Uint8Array(
    writePack(keys.flatMap((key) => velocities.map((v) => recordingOf(key, v)))),
  );
}

/** A `Mixer` that makes no sound. `commands` holds all that it has played or still means to. */
export class FakeMixer {
  keepsDecodedCopy = false;
  commands = [];
  /** The frames at which it was told to fall silent. */
  silences = [];
  failsafeFrame = undefined;
  /** The open sound. */
  sound = undefined;
  loaded = new Set();
  loadMs = 0;
  failsToLoad = false;

  constructor(clock, files = new MemoryFileStore(), builtinPack = tinyPack()) {
    Object.assign(this, { clock, files, builtinPack });
  }

  /** Each carries also the `sound` that was open, its `recording` and the `key` that it sounds. */
  starts() {
    return this.commands.filter((command) => command.kind === 'start');
  }

  installGrand(pack) {
    return this.files.write(GRAND_PATH, pack);
  }

  removeGrand() {
    return this.files.remove(GRAND_PATH);
  }

  async open(sound) {
    const bytes = sound === 'grand' ? await this.files.read(GRAND_PATH) : this.builtinPack;
    if (!bytes) throw new Failure('sound-failed');
    this.sound = sound;
    this.loaded.clear();
    return (this.pack = readPack(bytes));
  }

  async load(samples) {
    if (this.loadMs > 0) await sleep(this.clock, this.loadMs);
    if (this.failsToLoad) throw new Error('The sample would not decode');
    for (const sample of samples) this.loaded.add(sample);
  }

  unload(samples) {
    for (const sample of samples) this.loaded.delete(sample);
  }

  async start() {}

  nowFrame() {
    return Math.round((this.clock.nowMs() * SAMPLE_RATE) / 1000);
  }

  leadFrames() {
    return LEAD_FRAMES;
  }

  enqueue(commands, failsafeFrame) {
    for (const command of commands) {
      const earliest = this.commands.at(-1)?.atFrame ?? -Infinity;
      if (!(command.atFrame >= earliest && command.atFrame <= failsafeFrame)) {
        throw new Error(`A command at frame ${command.atFrame} is out of order`);
      }
      this.commands.push(command.kind === 'start' ? this.#described(command) : command);
    }
    this.failsafeFrame = failsafeFrame;
  }

  cancel(fromFrame) {
    const frame = Math.max(fromFrame, this.nowFrame() + LEAD_FRAMES);
    while (this.commands.at(-1)?.atFrame >= frame) this.commands.pop();
    return frame;
  }

  silence() {
    this.failsafeFrame = undefined;
    this.silences.push(this.cancel(0));
    return this.silences.at(-1);
  }

  #described(start) {
    if (!this.loaded.has(start.sample)) throw new Error(`Sample ${start.sample} is not loaded`);
    const recording = this.pack.samples[start.sample];
    const key = Math.round(recording.key + recording.cents / 100 + 12 * Math.log2(start.rate));
    return { ...start, sound: this.sound, recording, key };
  }
}
