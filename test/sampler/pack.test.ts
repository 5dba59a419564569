import { readFile, stat } from 'node:fs/promises';
import CodecParser from 'codec-parser';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPack } from '../../publish/sounds/build-pack';
import { decodeMp3 } from '../../publish/sounds/mp3';
import { ensureBuiltinPack } from '../../publish/sounds/packs';
import { BUILTIN } from '../../publish/sounds/recipes';
import { Failure } from '../../src/runtime/failure';
import { readPack } from '../../src/sampler/pack';
import { trim } from '../../src/sampler/trim';
import { loudnessOf, rateOf } from '../../src/sampler/voicing';
import { withXingFrame } from '../../src/sampler/xing-frame';
import { tinyPack } from '../support/fake-mixer';
import { differenceOf, peakOf, span } from '../support/measure-sound';
import { seeded } from '../support/seeded';

const mp3Of = (bytes, { offset, sizeBytes }) => bytes.subarray(offset, offset + sizeBytes);

function trimmed(sample, decoded) {
  const [left, right] = decoded.map(() => new Float32Array(sample.frameCount));
  trim(sample, decoded, [left, right]);
  return { left, right };
}

test('any bytes are either refused or give a table that is safe to play', () => {
  const whole = tinyPack({ velocities: [64] });
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 4 });
  const damaged = fc.tuple(changes, fc.nat(whole.length * 4)).map(([changed, length]) => {
    const bytes = whole.slice();
    for (const [at, value] of changed) bytes[at] = value;
    return bytes.subarray(0, length);
  });
  fc.assert(
    fc.property(fc.oneof(damaged, fc.uint8Array()), (bytes) => {
      try {
        const { samples, tableBytes, sizeBytes } = readPack(bytes);
        return samples.every(
          (sample) =>
            sample.offset >= tableBytes &&
            sample.offset + sample.sizeBytes <= sizeBytes &&
            sample.fadeFrames <= sample.frameCount &&
            sample.frameCount < 2e6 &&
            Number.isFinite(
              rateOf(sample, 60) + loudnessOf(60, 64, 0) / sample.loudness + sample.decayPerS,
            ),
        );
      } catch (error) {
        return error instanceof Failure;
      }
    }),
    seeded(2000),
  );
});

test('the built-in pack has three layers of every third key in under 6 MB, and is built once', async () => {
  const file = await ensureBuiltinPack();
  const { size, mtimeMs } = await stat(file);
  const { samples, sizeBytes } = readPack(await readFile(file));
  expect(sizeBytes).toBe(size);
  expect(size).toBeLessThan(6e6);
  expect(new Set(samples.map(({ key, velocity }) => `${key} ${velocity}`)).size).toBe(90);
  expect((await stat(await ensureBuiltinPack())).mtimeMs).toBe(mtimeMs);
});

test('building a layer again gives the same bytes', async () => {
  const contentsOf = (bytes) =>
    readPack(bytes)
      .samples.filter(({ velocity }) => velocity === 61)
      .map((sample) => ({ ...sample, offset: 0, mp3: mp3Of(bytes, sample).toString('base64') }));
  const again = contentsOf(await buildPack({ ...BUILTIN, layers: [8] }));
  expect(again).toHaveLength(30);
  expect(again).toEqual(contentsOf(await readFile(await ensureBuiltinPack())));
});

test("a sample is cut at its attack and fades to nothing, whatever the decoder's padding and rounding", async () => {
  const bytes = await readFile(await ensureBuiltinPack());
  for (const sample of readPack(bytes).samples.filter((_, number) => number % 11 === 10)) {
    const decoded = await decodeMp3(mp3Of(bytes, sample));
    const otherwise = decoded.map((channel) =>
      channel.slice(529).map((value) => Math.round(value * 32_767) / 32_768),
    );
    const sound = trimmed(sample, decoded);
    expect(peakOf(differenceOf(sound, trimmed(sample, otherwise)))).toBeLessThan(1e-4);
    expect(peakOf(span(sound, 0, 2))).toBeGreaterThan(peakOf(sound) / 11);
    expect([sound.left[0], sound.right.at(-1)].map(Math.abs)).toEqual([0, 0]);
    expect(sound.left.at(-2)).not.toBe(0);
  }
});

test('each sample reaches the decoder behind one Xing frame, which states its true length', async () => {
  const bytes = await readFile(await ensureBuiltinPack());
  for (const sample of readPack(bytes).samples.filter((_, number) => number % 7 === 0)) {
    const file = withXingFrame(mp3Of(bytes, sample));
    const parser = new CodecParser('audio/mpeg', { enableFrameCRC32: false });
    const [xing, ...frames] = parser.parseAll(file).map(({ data }) => Buffer.from(data));
    const tag = xing.indexOf('Xing');
    const stated = [xing.readUInt32BE(tag + 8), xing.readUInt32BE(tag + 12)];
    expect(stated).toEqual([frames.length, file.length]);
    expect(Buffer.concat(frames).equals(mp3Of(bytes, sample))).toBe(true);
  }
});

test('the Xing frame leaves the sound as it was, and a decode that stops early is refused', async () => {
  const bytes = await readFile(await ensureBuiltinPack());
  const [sample] = readPack(bytes).samples;
  const bare = await decodeMp3(mp3Of(bytes, sample));
  const framed = await decodeMp3(withXingFrame(mp3Of(bytes, sample)));
  expect(peakOf(differenceOf(trimmed(sample, bare), trimmed(sample, framed)))).toBeLessThan(1e-6);
  const half = bare.map((channel) => channel.subarray(0, channel.length / 2));
  expect(() => trimmed(sample, half)).toThrow(Failure);
});
