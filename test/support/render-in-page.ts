// Runs in Chromium: the page's half of render-in-chromium.ts.
import { ManualClock } from '../../dev/simulation/manual-clock';
import { AS_WRITTEN } from '../../src/music/arrangement';
import { noteOff, noteOn } from '../../src/music/message';
import { DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { browserFiles } from '../../src/platform/browser/files';
import { liveSpeaker } from '../../src/platform/browser/mixer-speaker';
import { webAudioMixer } from '../../src/platform/browser/mixer-web-audio';
import { Player } from '../../src/playback/player';
import { SAMPLE_RATE } from '../../src/sampler/pack';
import { createSampler } from '../../src/sampler/sampler';
import { framesOf } from './measure-sound';

export * from '../contracts/mixer';
export * from './measure-sound';

const STEP_MS = 50;
const LEAD_S = 0.02;

// ManualClock waits for promises as Node would.
globalThis.setImmediate = (task) => globalThis.scheduler.postTask(task);

const fetchGrand = async () => new Uint8Array(await (await fetch('/grand.pack')).arrayBuffer());

export function liveMixer() {
  const speaker = liveSpeaker();
  return { speaker, mixer: webAudioMixer(speaker, '/builtin.pack', browserFiles()) };
}

/** The real mixer on a context that renders only during `wait`. `sound` renders all that is left. */
export function offlineMixer(durationMs) {
  const context = new OfflineAudioContext(2, framesOf(durationMs), SAMPLE_RATE);
  const speaker = {
    context: () => context,
    start: async () => {},
    needUntil() {},
    heardS: () => context.currentTime,
    safeS: () => context.currentTime + LEAD_S,
  };
  let rendering;
  let waitedMs = 0;
  function run() {
    if (rendering) context.resume();
    else rendering = context.startRendering();
  }
  return {
    mixer: webAudioMixer(speaker, '/builtin.pack', browserFiles()),
    wait(spanMs) {
      waitedMs += spanMs;
      const suspended = context.suspend(waitedMs / 1000);
      run();
      return suspended;
    },
    async sound() {
      run();
      const buffer = await rendering;
      return { left: buffer.getChannelData(0), right: buffer.getChannelData(1) };
    },
  };
}

export async function renderCommands({ commands, durationMs }) {
  const { mixer, sound } = offlineMixer(durationMs);
  await mixer.open('builtin');
  await mixer.load([...new Set(commands.flatMap((command) => command.sample ?? []))]);
  await mixer.start();
  mixer.enqueue(commands, Math.max(framesOf(durationMs), commands.at(-1).atFrame));
  return sound();
}

export async function renderFile({
  midi,
  durationMs,
  sound = 'builtin',
  fromMs = 0,
  actions = [],
}) {
  const offline = offlineMixer(durationMs);
  if (sound === 'grand')
    await offline.mixer.installGrand(await fetchGrand(), new AbortController().signal);
  // Time stands still while the mixer decodes, so the result does not depend on this machine.
  const work = [];
  const awaited = (call) => (argument) => work[work.push(call(argument)) - 1];
  const { open, load } = offline.mixer;
  const sampler = createSampler({ ...offline.mixer, open: awaited(open), load: awaited(load) });

  const clock = new ManualClock();
  const player = new Player(clock, {
    onEnd: () => player.pause(),
    onError: (error) => work.push(Promise.reject(error)),
  });
  player.setRoute({ output: sampler.output(sound), profile: DEVICE_SOUND_PROFILE, volumePct: 100 });
  player.load(readScore(midi), AS_WRITTEN);
  player.seek(fromMs);
  player.play();
  for (let atMs = 0; atMs + 2 * STEP_MS <= durationMs; atMs += STEP_MS) {
    for (const [dueMs, command, argument] of actions) if (dueMs === atMs) player[command](argument);
    do {
      await Promise.all(work.splice(0));
      await clock.advance(0);
    } while (work.length > 0);
    await offline.wait(STEP_MS);
    await clock.advance(STEP_MS);
  }
  return offline.sound();
}

const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
  process([[left]]) {
    if (left) this.port.postMessage({ frame: currentFrame, left });
    return true;
  }
});`;

/** Plays four notes in real time, with the main thread blocked, and records them on the audio thread. */
export async function recordThroughBlock() {
  const { speaker, mixer } = liveMixer();
  const context = speaker.context();
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(RECORDER)}`);
  const recorder = new AudioWorkletNode(context, 'recorder');
  recorder.connect(context.destination);
  Object.defineProperty(context, 'destination', { value: recorder });

  const output = createSampler(mixer).output('builtin');
  const [strike, lift] = [noteOn(0, 72, 80), noteOff(0, 72)];
  await output.prepare({ timesMs: [0], messages: [strike], controlsAt: () => [] }, 0);
  const startMs = output.nowMs();
  const dueMs = [700, 1100, 1500, 1900];
  const events = dueMs.flatMap((atMs) => [
    { atMs: startMs + atMs, message: strike },
    { atMs: startMs + atMs + 50, message: lift },
  ]);
  output.enqueue({ events, fedUntilMs: startMs + 4000, failsafe: [lift] });
  for (const untilMs = performance.now() + 2000; performance.now() < untilMs;);

  const left = new Float32Array(framesOf(2100));
  await new Promise((resolve) => {
    recorder.port.onmessage = ({ data }) => {
      const frame = data.frame - framesOf(startMs);
      if (frame + data.left.length > left.length) resolve();
      else if (frame >= 0) left.set(data.left, frame);
    };
  });
  return { sound: { left, right: left }, dueMs };
}
