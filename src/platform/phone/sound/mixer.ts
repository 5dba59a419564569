import { PianoSampler } from '../../../../modules/sampler';
import { asFailure } from '../../../runtime/failure';
import type { Mixer } from '../../../sampler/mixer';
import { readPack } from '../../../sampler/pack';
import type { FileStore } from '../../../storage/file-store';
import type { DeviceSoundId } from '../../../storage/records';
import { packCommands } from './mixer-commands';
import { decodePack, succeeded } from './mixer-decoding';
import { DRAIN_MS, type PhoneEngine } from './mixer-engine';
import type { PackLocations } from './mixer-packs';

const GRAND_PACK = 'grand/grand.pack';
/** Raise this to have every bank decoded again. Those of 1.1.0 may hold notes that are cut short. */
const BANK_VERSION = 2;
/** By now a mixer that is no longer fed has played out its queue and its failsafe. */
export const UNFED_MS = 8000;

export function phoneMixer(engine: PhoneEngine, files: FileStore, packs: PackLocations): Mixer {
  const banks = {
    builtin: `builtin-v${BANK_VERSION}-${packs.builtinVersion}`,
    grand: `grand-v${BANK_VERSION}`,
  };
  const loaded = new Set<number>();
  let openSound: DeviceSoundId | undefined;
  let playing = false;

  async function decode(sound: DeviceSoundId, signal?: AbortSignal): Promise<void> {
    const packUri = sound === 'grand' ? packs.uriOf(GRAND_PACK) : await packs.builtinUri();
    // This also removes the bank that an earlier version of the app made of this sound.
    await PianoSampler.removeBanks(sound);
    await decodePack(packUri, banks[sound], signal);
  }

  /** A bank is missing on the first launch, and on a phone that was restored from a backup. */
  async function openBank(sound: DeviceSoundId): Promise<Uint8Array> {
    const table = await PianoSampler.openSound(banks[sound]);
    if (table.length > 0) return table;
    await decode(sound);
    return PianoSampler.openSound(banks[sound]);
  }

  return {
    keepsDecodedCopy: true,
    async installGrand(pack, signal) {
      await files.write(GRAND_PACK, pack);
      await decode('grand', signal);
    },
    async removeGrand() {
      // A file gives its space back only once it is no longer mapped.
      if (openSound === 'grand' && !playing) PianoSampler.closeSound();
      await PianoSampler.removeBanks('grand');
      await files.remove(GRAND_PACK);
    },

    async open(sound) {
      openSound = undefined;
      loaded.clear();
      try {
        const pack = readPack(await openBank(sound));
        openSound = sound;
        return pack;
      } catch (error) {
        throw asFailure(error, 'sound-failed');
      }
    },
    async load(samples) {
      await Promise.all(samples.map((sample) => succeeded(PianoSampler.loadSample(sample))));
      samples.forEach((sample) => loaded.add(sample));
    },
    // Samples are pages of a mapped file, which the system takes back once they lie unused.
    unload: (samples) => samples.forEach((sample) => loaded.delete(sample)),

    async start() {
      // During a long pause, the system may have taken back the pages of loaded samples too.
      const idle = playing ? [] : [...loaded];
      playing = true;
      const reloads = idle.map((sample) => PianoSampler.loadSample(sample));
      await Promise.all([engine.runFor(UNFED_MS), ...reloads]);
    },
    nowFrame: () => PianoSampler.nowFrame(),
    leadFrames: () => PianoSampler.leadFrames(),
    enqueue(commands, failsafeFrame) {
      PianoSampler.enqueue(packCommands(commands, failsafeFrame));
      engine.stopAfter(UNFED_MS);
    },
    cancel: (fromFrame) => PianoSampler.cancel(fromFrame),
    silence() {
      playing = false;
      engine.stopAfter(DRAIN_MS);
      return PianoSampler.silence();
    },
  };
}
