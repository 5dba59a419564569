// Runs in Chromium: the page's half of render-in-chromium.ts.
import { ManualClock } from '../../dev/simulation/manual-clock';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { noteOff, noteOn } from '../../src/music/message';
import { prepareInSteps } from '../../src/music/piece';
import { DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { browserFiles } from '../../src/platform/browser/files/files';
import { liveSpeaker } from '../../src/platform/browser/sound/mixer-speaker';
import { webAudioMixer } from '../../src/platform/browser/sound/mixer-web-audio';
import { paramsOf } from '../../src/playback/playback-params';
import { Player } from '../../src/playback/player';
import { atOnce } from '../../src/runtime/steps';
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
  const player = new Player(clock);
  const output = sampler.output(sound);
  const options = { profile: DEVICE_SOUND_PROFILE, adjustments: AS_WRITTEN };
  const piece = atOnce(prepareInSteps(readScore(midi), options));
  const params = paramsOf(piece, 100);
  const commands = { pause: () => player.pause(), update: () => player.update(params) };
  player.seek(fromMs);
  void output.prepare(piece.arrangement, fromMs).then(() => player.play(output, params));
  for (let atMs = 0; atMs + 2 * STEP_MS <= durationMs; atMs += STEP_MS) {
    for (const [dueMs, command] of actions) if (dueMs === atMs) commands[command]();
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
