import { Failure } from '../../runtime/failure';
import type { GrandStorage, Mixer } from '../../sampler/mixer';
import { readPack, SAMPLE_RATE, type Pack, type Sample } from '../../sampler/pack';
import { trim, type Stereo } from '../../sampler/trim';
import type { FileStore } from '../../storage/file-store';

// The file store reads whole files, so the Grand is kept as its table and a file for each sample.
const GRAND_FOLDER = 'grand';
const GRAND_TABLE = `${GRAND_FOLDER}/table`;
const grandSamplePath = (number: number): string => `${GRAND_FOLDER}/${number}.mp3`;

interface OpenSound {
  readonly pack: Pack;
  mp3(number: number): Promise<Uint8Array>;
}

export interface SampleStore extends GrandStorage, Pick<Mixer, 'open' | 'load' | 'unload'> {
  readonly loaded: ReadonlyMap<number, AudioBuffer>;
}

const mp3In = (pack: Uint8Array, { offset, sizeBytes }: Sample): Uint8Array =>
  pack.subarray(offset, offset + sizeBytes);

const channelsOf = (buffer: AudioBuffer): Stereo => [
  buffer.getChannelData(0),
  buffer.getChannelData(1),
];

export function sampleStore(builtinUrl: string, files: FileStore): SampleStore {
  // Unlike a live context, this one needs no gesture.
  const decoder = new OfflineAudioContext(2, 1, SAMPLE_RATE);
  const loaded = new Map<number, AudioBuffer>();
  let current: OpenSound | undefined;
  /** Kept, so that falling back to it needs no network. */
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

  const openGrand = async (): Promise<OpenSound> => ({
    pack: readPack(await readStored(GRAND_TABLE)),
    mp3: (number) => readStored(grandSamplePath(number)),
  });

  async function loadOne(number: number): Promise<void> {
    const sample = current?.pack.samples[number];
    if (!current || !sample) throw new Failure('sound-failed');
    // The decoder takes the buffer for itself, so it gets a copy.
    const decoded = await decoder.decodeAudioData((await current.mp3(number)).slice().buffer);
    const trimmed = decoder.createBuffer(2, sample.frameCount, SAMPLE_RATE);
    trim(sample, channelsOf(decoded), channelsOf(trimmed));
    loaded.set(number, trimmed);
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
      for (const [number, sample] of samples.entries()) {
        if (signal.aborted) return;
        await files.write(grandSamplePath(number), mp3In(bytes, sample));
      }
      await files.write(GRAND_TABLE, bytes.subarray(0, tableBytes));
    },
    async removeGrand() {
      await Promise.all((await files.list(GRAND_FOLDER)).map((path) => files.remove(path)));
    },
  };
}
