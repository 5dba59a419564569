import { describe, expect, test, vi } from 'vitest';
import { UNFED_MS } from '../../src/platform/phone/sound/mixer';
import { DRAIN_MS } from '../../src/platform/phone/sound/mixer-engine';
import { mixerContract } from '../contracts/mixer';
import { lockedPhone, packOf } from './locked-phone';

vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));

const grandPack = packOf(Array.from({ length: 30 }, (_, index) => 21 + index * 3));
const install = (mixer, { signal } = new AbortController()) =>
  mixer.installGrand(grandPack, signal);

test.each(mixerContract)('$name', ({ run }) => run({ ...lockedPhone(), grandPack }));

describe('decoding', () => {
  test('the built-in sound is decoded once, and an update replaces its bank', async () => {
    const { native, mixerOf } = lockedPhone();
    await mixerOf('1').open('builtin');
    await mixerOf('1').open('builtin');
    expect(native.decodedSamples).toBe(3);
    await mixerOf('2').open('builtin');
    expect([...native.banks.keys()]).toEqual(['builtin-v2-2']);
  });

  test('the Grand is decoded again on a phone restored from a backup', async () => {
    const { native, mixer } = lockedPhone();
    await install(mixer);
    native.banks.clear();
    expect((await mixer.open('grand')).samples).toHaveLength(30);
  });

  test('the Grand that 1.1.0 installed is decoded again, once, in place of its old bank', async () => {
    const { native, mixer } = lockedPhone();
    await install(mixer);
    native.banks = new Map([['grand', native.banks.get('grand-v2')]]);
    native.decodedSamples = 0;
    await mixer.open('grand');
    await mixer.open('grand');
    expect([native.decodedSamples, ...native.banks.keys()]).toEqual([30, 'grand-v2']);
  });

  test('a full disk is named, and leaves no half bank', async () => {
    const { native, mixer } = lockedPhone();
    native.diskFull = true;
    await expect(install(mixer)).rejects.toThrow('Not enough storage');
    await expect(mixer.open('builtin')).rejects.toThrow('Not enough storage');
    expect(native.unfinishedBanks.size + native.banks.size).toBe(0);
  });

  test('a decoder that fails is reported, and the next try works', async () => {
    const { native, mixer } = lockedPhone();
    vi.spyOn(native, 'decodeSample').mockRejectedValueOnce(new Error('The decoder has stalled'));
    await expect(mixer.open('builtin')).rejects.toMatchObject({ reason: 'sound-failed' });
    expect((await mixer.open('builtin')).samples).toHaveLength(3);
  });

  test('cancelling stops early, and removing leaves nothing', async () => {
    const { native, mixer, files } = lockedPhone();
    const controller = new AbortController();
    const decodeSample = vi.spyOn(native, 'decodeSample').mockImplementation(async () => {
      controller.abort();
      return 0;
    });
    await expect(install(mixer, controller)).rejects.toThrow();
    expect(decodeSample).toHaveBeenCalledOnce();
    await mixer.removeGrand();
    expect(native.unfinishedBanks.size + native.banks.size + files.contents.size).toBe(0);
  });

  test.each([
    ['is unmapped at once when it is silent', false, undefined],
    ['plays on when it is sounding', true, 'grand-v2'],
  ])('a removed Grand %s', async (_, sounding, openBank) => {
    const { native, mixer } = lockedPhone();
    await install(mixer);
    await mixer.open('grand');
    if (sounding) await mixer.start();
    await mixer.removeGrand();
    expect(native.openBank).toBe(openBank);
  });
});

describe('playing', () => {
  test('loaded samples are read in again after a pause', async () => {
    const { native, mixer } = lockedPhone();
    await mixer.open('builtin');
    await mixer.start();
    await mixer.load([0, 1, 2]);
    mixer.unload([1]);
    mixer.silence();
    native.loadedSamples.clear();
    await mixer.start();
    expect([...native.loadedSamples]).toEqual([0, 2]);
  });

  test('the engine runs while the mixer is fed, and for over a second after it falls silent', async () => {
    const { native, mixer, wait } = lockedPhone();
    await mixer.start();
    for (let second = 0; second < 20; second++) {
      mixer.enqueue([], mixer.nowFrame() + 200_000);
      await wait(1000);
    }
    mixer.silence();
    await wait(1100);
    expect(native.engineRunning).toBe(true);
    await wait(DRAIN_MS);
    expect(native.engineRunning).toBe(false);
  });

  test('a start that no music follows does not run for ever', async () => {
    const { native, mixer, wait } = lockedPhone();
    await mixer.start();
    await wait(UNFED_MS);
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: false });
  });
});
