import { expect, test } from '@playwright/test';
import { mixerContract, mixerSoundContract } from '../contracts/mixer';
import { onsetNear } from '../support/measure-sound';
import { loadRenderer } from '../support/render-in-chromium';

test.beforeEach(({ page }) => loadRenderer(page));

test('the Web Audio mixer keeps the contract of a mixer', async ({ page }) => {
  for (const { name } of [...mixerContract, ...mixerSoundContract]) {
    await test.step(name, () =>
      page.evaluate(async (name) => {
        const { mixerContract, mixerSoundContract, offlineMixer, MIXER_CONTRACT_MS } =
          globalThis.subject;
        globalThis.anyPack ??= new Uint8Array(await (await fetch('/builtin.pack')).arrayBuffer());
        const { run } = [...mixerContract, ...mixerSoundContract].find(
          (test) => test.name === name,
        );
        await run({ ...offlineMixer(MIXER_CONTRACT_MS), grandPack: globalThis.anyPack });
      }, name),
    );
  }
});

test('on a live context, notes keep time through a 2 s block of the main thread', async ({
  page,
}) => {
  await page.mouse.click(1, 1);
  const { sound, dueMs } = await page.evaluate(() => globalThis.subject.recordThroughBlock());
  const lags = dueMs.map((atMs) => onsetNear(sound, atMs) - atMs);
  expect(Math.min(...lags)).toBeGreaterThan(0);
  expect(Math.max(...lags) - Math.min(...lags)).toBeLessThan(2);
});

test('the context is made within the first gesture, rests when idle and wakes again', async ({
  page,
}) => {
  await page.clock.install();
  await page.evaluate(() => {
    globalThis.contexts = [];
    globalThis.AudioContext = class extends globalThis.AudioContext {
      skippedS = 0;
      constructor(options) {
        super(options);
        globalThis.contexts.push(this);
      }
      get currentTime() {
        return super.currentTime + this.skippedS;
      }
    };
    globalThis.live = globalThis.subject.liveMixer();
    return globalThis.live.mixer.open('builtin').then(() => globalThis.live.mixer.load([0]));
  });
  const states = () => page.evaluate(() => globalThis.contexts.map((context) => context.state));
  expect(await states()).toEqual([]);
  await page.mouse.click(1, 1);
  await expect.poll(states).toEqual(['running']);

  await page.evaluate(() => (globalThis.contexts[0].skippedS = 30));
  await page.clock.fastForward(30_000);
  await expect.poll(states).toEqual(['suspended']);
  await page.evaluate(() => globalThis.live.mixer.start());
  await expect.poll(states).toEqual(['running']);
});

test('voices leave no nodes behind, whether they end, are cancelled or are silenced', async ({
  page,
}) => {
  await page.mouse.click(1, 1);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Performance.enable');
  async function audioNodes() {
    await devTools.send('HeapProfiler.collectGarbage');
    const { metrics } = await devTools.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'AudioHandlers').value;
  }
  await page.evaluate(async () => {
    const { mixer } = (globalThis.live = globalThis.subject.liveMixer());
    const shortest = (await mixer.open('builtin')).samples.length - 1;
    await Promise.all([mixer.load([shortest]), mixer.start()]);
    for (const end of ['silence', 'silence', 'cancel']) {
      const now = mixer.nowFrame();
      const start = (_, voice) => ({
        kind: 'start',
        atFrame: now + voice * 200,
        voice,
        sample: shortest,
        rate: 2,
        gain: 0.01,
      });
      mixer.enqueue(Array.from({ length: 100 }, start), now + 1e6);
      mixer[end](now + 10_000);
    }
  });
  // The speaker's and the decoder's destinations, the limiter's two nodes, and one bus.
  await expect.poll(audioNodes).toBe(5);
});
