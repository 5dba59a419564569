import { Failure } from '../../runtime/failure';
import type { GrandStorage, Mixer } from '../../sampler/mixer';
import { readPack, SAMPLE_RATE, type Pack, type Sample } from '../../sampler/pack';
import { trim } from '../../sampler/trim';
import type { FileStore } from '../../storage/file-store';

// The file store reads whole files, so the Grand is kept as its table and a file for each sample.
const GRAND_FOLDER = 'grand';
const GRAND_TABLE = `${GRAND_FOLDER}/table`;
const grandSamplePath = (number: number): string => `${GRAND_FOLDER}/${number}.mp3`;
/** About a megabyte: few waits for the disk, and no long hold on the main thread. */
const SAMPLES_PER_WRITE = 8;

interface OpenSound {
  readonly pack: Pack;
  mp3(number: number): Promise<Uint8Array>;
}

export interface SampleStore extends GrandStorage, Pick<Mixer, 'open' | 'load' | 'unload'> {
  readonly loaded: ReadonlyMap<number, AudioBuffer>;
}

const mp3In = (pack: Uint8Array, { offset, sizeBytes }: Sample): Uint8Array =>
  pack.subarray(offset, offset + sizeBytes);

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
      for (let first = 0; first < samples.length; first += SAMPLES_PER_WRITE) {
        if (signal.aborted) return;
        const group = samples.slice(first, first + SAMPLES_PER_WRITE);
        await Promise.all(
          group.map((sample, index) =>
            files.write(grandSamplePath(first + index), mp3In(bytes, sample)),
          ),
        );
      }
      await files.write(GRAND_TABLE, bytes.subarray(0, tableBytes));
    },
    async removeGrand() {
      await Promise.all((await files.list(GRAND_FOLDER)).map((path) => files.remove(path)));
    },
  };
}
