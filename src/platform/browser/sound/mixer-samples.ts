import { Failure } from '../../../runtime/failure';
import type { GrandStorage, Mixer } from '../../../sampler/mixer';
import { readPack, SAMPLE_RATE, type Pack, type Sample } from '../../../sampler/pack';
import { trim } from '../../../sampler/trim';
import { withXingFrame } from '../../../sampler/xing-frame';
import type { FileStore } from '../../../storage/file-store';

// The file store reads whole files, so the Grand is kept as its table and many small parts.
const GRAND_FOLDER = 'grand';
const GRAND_TABLE = `${GRAND_FOLDER}/table`;
/**
 * A part is then about half a megabyte. That is quick to read for one sample, and there are few
 * enough parts to write quickly.
 */
const SAMPLES_PER_PART = 4;
const partPath = (firstSample: number): string => `${GRAND_FOLDER}/from-${firstSample}`;

interface OpenSound {
  readonly pack: Pack;
  mp3(number: number): Promise<Uint8Array>;
}

export interface SampleStore extends GrandStorage, Pick<Mixer, 'open' | 'load' | 'unload'> {
  readonly loaded: ReadonlyMap<number, AudioBuffer>;
}

/** `bytes` are those of a pack from `fromOffset` on. */
const mp3In = (bytes: Uint8Array, { offset, sizeBytes }: Sample, fromOffset = 0): Uint8Array =>
  bytes.subarray(offset - fromOffset, offset - fromOffset + sizeBytes);

export function sampleStore(builtinUrl: string, files: FileStore): SampleStore {
  // Unlike a live context, this one needs no gesture.
  const decoder = new OfflineAudioContext(2, 1, SAMPLE_RATE);
  const loaded = new Map<number, AudioBuffer>();
  let current: OpenSound | undefined;
  /** The built-in pack is kept in memory, so that falling back to it needs no network. */
  let builtin: OpenSound | undefined;

  async function fetchBuiltin(): Promise<OpenSound> {
    const bytes = new Uint8Array(await (await fetch(builtinUrl)).arrayBuffer());
    const pack = readPack(bytes);
    if (pack.sizeBytes !== bytes.length) throw new Failure('sound-failed');
    return { pack, mp3: async (number) => mp3In(bytes, pack.samples[number]!) };
  }

  async function readStored(path: string): Promise<Uint8Array> {
    const bytes = await files.read(path);
    if (!bytes) throw new Failure('sound-failed');
    return bytes;
  }

  async function openGrand(): Promise<OpenSound> {
    const pack = readPack(await readStored(GRAND_TABLE));
    async function mp3(number: number): Promise<Uint8Array> {
      const first = number - (number % SAMPLES_PER_PART);
      const part = await readStored(partPath(first));
      return mp3In(part, pack.samples[number]!, pack.samples[first]!.offset);
    }
    return { pack, mp3 };
  }

  async function loadOne(number: number): Promise<void> {
    const sample = current?.pack.samples[number];
    if (!current || !sample) throw new Failure('sound-failed');
    const decoded = await decoder.decodeAudioData(withXingFrame(await current.mp3(number)).buffer);
    const channels = [decoded.getChannelData(0), decoded.getChannelData(1)] as const;
    trim(sample, channels, channels);
    loaded.set(number, decoded);
  }

  return {
    loaded,
    async open(sound) {
      current = sound === 'grand' ? await openGrand() : (builtin ??= await fetchBuiltin());
      loaded.clear();
      return current.pack;
    },
    async load(samples) {
      await Promise.all(samples.map(loadOne));
    },
    unload(samples) {
      for (const number of samples) loaded.delete(number);
    },
    keepsDecodedCopy: false,
    async installGrand(bytes, signal) {
      const { samples, tableBytes } = readPack(bytes);
      for (let first = 0; first < samples.length; first += SAMPLES_PER_PART) {
        if (signal.aborted) return;
        const next = samples[first + SAMPLES_PER_PART];
        await files.write(partPath(first), bytes.subarray(samples[first]!.offset, next?.offset));
      }
      await files.write(GRAND_TABLE, bytes.subarray(0, tableBytes));
    },
    async removeGrand() {
      await Promise.all((await files.list(GRAND_FOLDER)).map((path) => files.remove(path)));
    },
  };
}
