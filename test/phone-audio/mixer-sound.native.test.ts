import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { ensureBuiltinPack } from '../../publish/sounds/packs';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { phoneMixer } from '../../src/platform/phone/sound/mixer';
import { phoneEngine } from '../../src/platform/phone/sound/mixer-engine';
import { readPack } from '../../src/sampler/pack';
import { createSampler } from '../../src/sampler/sampler';
import { rateOf } from '../../src/sampler/voicing';
import { withXingFrame } from '../../src/sampler/xing-frame';
import { MIXER_CONTRACT_MS, mixerContract, mixerSoundContract } from '../contracts/mixer';
import { installSampler } from '../support/fake-sampler-module';
import {
  centsFrom,
  differenceOf,
  framesOf,
  levelOf,
  msOf,
  onsetNear,
  span,
} from '../support/measure-sound';
import { chord, melody, midiFile, pedalDown, pedalUp } from '../support/midi-file';
import { renderCommands, withRenderer } from '../support/render-in-chromium';
import { compileDriver, startJvmModule } from './jvm-module';

vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));

/** Chromium's limiter looks 264 frames ahead, and ours 256. */
const BROWSER_LAG_MS = msOf(8);

let pack;
beforeAll(async () => {
  pack = readFileSync(await ensureBuiltinPack());
  compileDriver();
});

/** The phone's TypeScript over its real Kotlin and C, in a folder whose name a URI must escape. */
function phone() {
  const folder = mkdtempSync(path.join(tmpdir(), 'sampler 100% '));
  const native = installSampler(startJvmModule(folder));
  onTestFinished(() => {
    native.close();
    rmSync(folder, { recursive: true });
  });
  const inFolder = (name) => path.join(folder, name);
  mkdirSync(inFolder('grand'));
  writeFileSync(inFolder('builtin.pack'), pack);
  const files = {
    write: async (name, bytes) => writeFileSync(inFolder(name), bytes),
    remove: async (name) => rmSync(inFolder(name), { force: true }),
  };
  const uriOf = (name) => pathToFileURL(inFolder(name)).href;
  const packs = { builtinVersion: '1', builtinUri: async () => uriOf('builtin.pack'), uriOf };
  let waitedMs = 0;
  return {
    native,
    banks: inFolder('banks'),
    mixer: phoneMixer(phoneEngine(new ManualClock()), files, packs),
    grandPack: pack,
    wait: async (ms) => native.renderUntil((waitedMs += ms)),
    async sound(durationMs = MIXER_CONTRACT_MS) {
      native.renderUntil(durationMs);
      return native.sound();
    },
  };
}

test.each([...mixerContract, ...mixerSoundContract])('$name', ({ run }) => run(phone()));

test('a bank that was cut short is decoded again', async () => {
  const { mixer, banks } = phone();
  await mixer.installGrand(pack, new AbortController().signal);
  const whole = readFileSync(path.join(banks, 'grand-v2'));
  truncateSync(path.join(banks, 'grand-v2'), whole.length - 4);
  await mixer.open('grand');
  expect(readFileSync(path.join(banks, 'grand-v2')).equals(whole)).toBe(true);
  expect(readdirSync(banks)).toEqual(['grand-v2']);
});

test('a pack that was cut short is refused, and leaves no file', async () => {
  const { mixer, banks } = phone();
  const installed = mixer.installGrand(pack.subarray(0, 500_000), new AbortController().signal);
  await expect(installed).rejects.toMatchObject({ reason: 'sound-failed' });
  expect(readdirSync(banks)).toEqual([]);
});

test("the system's decoder is given the same Xing frame as a browser's", async () => {
  const { mixer, native } = phone();
  await mixer.open('builtin');
  const last = pack.subarray(readPack(pack).samples.at(-1).offset);
  expect(native.lastMp3().equals(withXingFrame(last))).toBe(true);
});

test('the work of a decoder that stops early is refused, and leaves no file', async () => {
  const { mixer, native, banks } = phone();
  native.stopDecodingHalfWay();
  await expect(mixer.open('builtin')).rejects.toMatchObject({ reason: 'sound-failed' });
  expect(readdirSync(banks)).toEqual([]);
});

test("each start of Android's service is answered once, also if the system drops it", () => {
  const { startService } = phone().native;
  expect(startService('begin started limit')).toBe('running');
  expect(startService('begin limit started')).toBe('refused unwanted');
  expect(startService('begin started begin limit started')).toBe('running running');
  expect(startService('begin begin started')).toBe('refused running');
});

describe("beside Chromium's rendering of the same commands", () => {
  async function inChromium(commands, durationMs) {
    const sound = await withRenderer(
      (page) => renderCommands(page, commands, durationMs + 100),
      pack,
    );
    return span(sound, BROWSER_LAG_MS, durationMs + BROWSER_LAG_MS);
  }

  test('every sample has the same onset, pitch and level', async () => {
    const notes = readPack(pack).samples.map((recording, sample) => {
      const key = recording.key + (sample % 3) - 1;
      const gain = 0.02 / recording.loudness;
      return { sample, key, gain, rate: rateOf(recording, key), atMs: 200 + sample * 600 };
    });
    const commands = notes.flatMap(({ sample, rate, gain, atMs }, voice) => [
      { kind: 'start', atFrame: framesOf(atMs), voice, sample, rate, gain },
      {
        kind: 'damp',
        atFrame: framesOf(atMs + 300),
        voice,
        dampingPerS: 40,
        endFrame: framesOf(atMs + 500),
      },
    ]);
    const durationMs = notes.at(-1).atMs + 600;
    const { mixer, sound } = phone();
    await mixer.open('builtin');
    mixer.enqueue(commands, framesOf(durationMs));
    const [ours, theirs] = [await sound(durationMs), await inChromium(commands, durationMs)];

    const worstGap = (measure) =>
      Math.max(...notes.map((note) => Math.abs(measure(ours, note) - measure(theirs, note))));
    const noteIn = (heard, { atMs }) => span(heard, atMs, atMs + 400);
    const gaps = {
      onsetMs: worstGap((heard, note) => onsetNear(heard, note.atMs)),
      cents: worstGap((heard, note) => centsFrom(noteIn(heard, note), note.key)),
      levelDb: worstGap((heard, note) => levelOf(noteIn(heard, note))),
    };
    expect(gaps.onsetMs).toBeLessThan(1);
    expect(gaps.cents).toBeLessThanOrEqual(2);
    // Chromium interpolates along straight lines, which dulls the highest notes a little.
    expect(gaps.levelDb).toBeLessThan(0.3);
  });

  test("the sampler's own pedalled passage has the same waveform", async () => {
    const music = midiFile(
      pedalDown(),
      chord('C2 G2 E3', { atMs: 200, velocity: 80 }),
      melody('C4 D4 E4 F#4 G4 Bb4 C5 E5', { atMs: 400, everyMs: 150, velocity: 50 }),
      pedalDown({ atMs: 1800, value: 50 }),
      pedalUp({ atMs: 2200 }),
    );
    const { timesMs, messages } = arrange(readScore(music), DEVICE_SOUND_PROFILE, AS_WRITTEN);
    const { mixer, sound } = phone();
    const enqueue = vi.spyOn(mixer, 'enqueue');
    const sampler = createSampler(mixer);
    await sampler.prepareAll('builtin');
    const events = Array.from(messages, (message, at) => ({ atMs: 200 + timesMs[at], message }));
    sampler.output('builtin').enqueue({ events, fedUntilMs: 4000, failsafe: [] });
    const [ours, theirs] = [await sound(3500), await inChromium(enqueue.mock.calls[0][0], 3500)];
    expect(levelOf(differenceOf(ours, theirs)) - levelOf(theirs)).toBeLessThan(-45);
  });
});

test("Android's step up to 48 kHz keeps a tone within 60 dB of pure, on its own side", () => {
  const { native } = phone();
  /** A tenth of a second, with the right side an octave below the left. */
  const tone = (hz, rate, lateS = 0) =>
    Float32Array.from({ length: rate / 5 }, (_, at) =>
      Math.sin((2 - (at % 2)) * Math.PI * hz * ((at >> 1) / rate - lateS)),
    );
  for (const hz of [55, 443, 4186, 12_345]) {
    const pure = tone(hz, 48_000, 8 / 44_100);
    const errors = native.resample(tone(hz, 44_100)).map((value, at) => Math.abs(value - pure[at]));
    expect(errors).toHaveLength(pure.length);
    expect(Math.max(...errors.subarray(40))).toBeLessThan(0.001);
  }
});
