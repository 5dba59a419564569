import type { Arrangement } from '../music/arrangement';
import { isStrike, keyOf, valueOf } from '../music/message';
import type { Output } from '../playback/output';
import { asFailure } from '../runtime/failure';
import { indexAt } from '../runtime/index-at';
import type { DeviceSoundId } from '../storage/records';
import type { Mixer } from './mixer';
import { Piano } from './piano';
import { SampleBank } from './sample-bank';
import { VoiceQueue } from './voice-queue';

/**
 * Playing waits only for the samples that this much of the music needs. The rest load as their
 * notes are enqueued.
 */
const OPENING_MS = 250;
const MIDDLE_C = 60;
const MEZZO_FORTE = 64;

/** The device's pianos on one mixer. Its promises reject with a `Failure`. */
export interface Sampler {
  /**
   * Returns the same object for the same sound each time. Preparing one sound silences the other.
   */
  output(sound: DeviceSoundId): Output;
  /** Loads every sample. It replaces `Output.prepare` when the music is not known in advance. */
  prepareAll(sound: DeviceSoundId): Promise<void>;
  /**
   * Opens a sound ahead of the first Play. From then on, music that is paused has its sound opened
   * and its first samples loaded.
   */
  warmUp(): Promise<void>;
  /** The sound's files have changed, so the next `prepare` opens it afresh. */
  forget(sound: DeviceSoundId): void;
}

/**
 * The result is never empty, so that there is always a sample to stand in for one that is loading.
 */
function openingSamples(bank: SampleBank, arrangement: Arrangement, fromMs: number): number[] {
  const { messages, timesMs } = arrangement;
  const fromIndex = indexAt(timesMs, fromMs);
  const piano = new Piano();
  for (const message of arrangement.controlsAt(fromIndex)) piano.play({ frame: 0, message });

  const samples = new Set<number>();
  let untilMs = Infinity;
  for (let index = fromIndex; index < messages.length && timesMs[index]! <= untilMs; index++) {
    const message = messages[index]!;
    piano.play({ frame: 0, message });
    if (!isStrike(message)) continue;
    untilMs = Math.min(untilMs, timesMs[index]! + OPENING_MS);
    samples.add(bank.best(keyOf(message), piano.toneVelocity(valueOf(message))));
  }
  return samples.size > 0 ? [...samples] : [bank.best(MIDDLE_C, MEZZO_FORTE)];
}

type Needs = (bank: SampleBank) => number[];

export function createSampler(mixer: Mixer): Sampler {
  const outputs = { builtin: outputFor('builtin'), grand: outputFor('grand') };
  /** The latest request to open a sound. `sound` is cleared once its bank is of no more use. */
  let latest: { sound?: DeviceSoundId; readonly bank: Promise<SampleBank> } | undefined;
  /** What `warmUp` is to load. Cleared when it has, or when music has been asked for. */
  let waiting: [DeviceSoundId, Needs] | undefined = ['builtin', () => []];

  function outputFor(sound: DeviceSoundId): VoiceQueue & Output {
    return Object.assign(new VoiceQueue(mixer), {
      prepare: (arrangement: Arrangement, fromMs: number) =>
        prepare(sound, (bank) => openingSamples(bank, arrangement, fromMs)),
      preload(arrangement: Arrangement, fromMs: number) {
        // A stopped mixer's clock stands still, so what is loaded now may never come to be idle.
        const needs: Needs = (bank) =>
          bank.makeRoom() ? openingSamples(bank, arrangement, fromMs) : [];
        if (waiting) waiting = [sound, needs];
        // If loading fails, Play tries again and reports it.
        else load(sound, needs).catch(() => {});
      },
    });
  }

  async function load(sound: DeviceSoundId, needs: Needs): Promise<void> {
    waiting = undefined;
    const bank = await open(sound);
    await Promise.all(needs(bank).map((number) => bank.load(number)));
  }

  async function switchTo(sound: DeviceSoundId, earlier?: Promise<unknown>): Promise<SampleBank> {
    await earlier?.catch(() => {});
    for (const output of Object.values(outputs)) {
      const { bank } = output;
      output.release();
      output.bank = undefined;
      await bank?.close();
    }
    const { samples } = await mixer.open(sound);
    const output = outputs[sound];
    output.bank = new SampleBank(mixer, samples, () => output.replaceStandIns());
    return output.bank;
  }

  async function open(sound: DeviceSoundId): Promise<SampleBank> {
    if (latest?.sound !== sound) latest = { sound, bank: switchTo(sound, latest?.bank) };
    const request = latest;
    try {
      return await request.bank;
    } catch (error) {
      request.sound = undefined;
      throw asFailure(error, 'sound-failed');
    }
  }

  async function prepare(sound: DeviceSoundId, needs: Needs): Promise<void> {
    try {
      // The mixer is started before any wait, while a browser still counts this as part of the tap.
      await Promise.all([mixer.start(), load(sound, needs)]);
      // A mixer stops when it is idle, which it may have done during a slow first load.
      await mixer.start();
    } catch (error) {
      throw asFailure(error, 'sound-failed');
    }
  }

  return {
    output: (sound) => outputs[sound],
    prepareAll: (sound) => prepare(sound, (bank) => [...bank.samples.keys()]),
    async warmUp() {
      if (waiting) await load(...waiting);
    },
    forget(sound) {
      if (latest?.sound === sound) latest.sound = undefined;
    },
  };
}
