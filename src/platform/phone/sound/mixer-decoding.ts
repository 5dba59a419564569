import { PianoSampler, type Status } from '../../../../modules/sampler';
import { asFailure, Failure } from '../../../runtime/failure';

const ENOSPC = 28;
/** Android's decoder spends most of its time waiting on another process. */
const DECODERS = 3;

export async function succeeded(call: Promise<Status>): Promise<number> {
  const status = await call;
  if (status >= 0) return status;
  const cause = new Error(`The sampler gave errno ${-status}`);
  throw new Failure(status === -ENOSPC ? 'not-enough-storage' : 'sound-failed', { cause });
}

async function decodeSamples(packUri: string, bank: string, signal?: AbortSignal): Promise<void> {
  const count = await succeeded(PianoSampler.beginDecoding(packUri, bank));
  const faults: unknown[] = [];
  let next = 0;
  async function work(): Promise<void> {
    while (next < count && faults.length === 0) {
      if (signal?.aborted) throw new Error('Decoding was cancelled');
      await succeeded(PianoSampler.decodeSample(packUri, bank, next++));
    }
  }
  // Every decoder must have stopped writing before a failed bank is cleared away.
  const decoders = Array.from({ length: DECODERS }, work);
  await Promise.all(decoders.map((decoder) => decoder.catch((fault) => faults.push(fault))));
  if (faults.length > 0) throw faults[0];
}

/** Has the system's decoder turn a pack into a bank, which appears whole or not at all. */
export async function decodePack(
  packUri: string,
  bank: string,
  signal?: AbortSignal,
): Promise<void> {
  try {
    await decodeSamples(packUri, bank, signal);
    await succeeded(PianoSampler.finishDecoding(bank));
  } catch (error) {
    await PianoSampler.removeBanks(bank);
    throw asFailure(error, 'sound-failed');
  }
}
