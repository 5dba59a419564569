import { expect } from '@playwright/test';

// It runs on the audio thread and counts frames, so a busy machine changes nothing that it hears.
// It posts an empty list as a sound begins, and the whole sound once silence has followed it.
const RECORDER = `
  registerProcessor('recorder', class extends AudioWorkletProcessor {
    sound = [];
    silentFrames = 0;
    process([[left = new Float32Array(128)]]) {
      const silent = left.every((value) => Math.abs(value) < 1e-6);
      this.silentFrames = silent ? this.silentFrames + left.length : 0;
      if (!silent && this.sound.length === 0) this.port.postMessage([]);
      if (!silent) this.sound.push(...left);
      if (this.sound.length > 0 && this.silentFrames > sampleRate / 10) {
        this.port.postMessage(this.sound.splice(0));
      }
      return true;
    }
  });`;

function install(recorderSource) {
  const { AudioNode, AudioDestinationNode, AudioWorkletNode } = globalThis;
  const { connect } = AudioNode.prototype;
  async function record(node) {
    const source = new Blob([recorderSource], { type: 'text/javascript' });
    await node.context.audioWorklet.addModule(URL.createObjectURL(source));
    const recorder = new AudioWorkletNode(node.context, 'recorder');
    recorder.port.onmessage = ({ data }) => globalThis.onSound(Float32Array.from(data));
    connect.call(connect.call(node, recorder), node.context.destination);
  }
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) void record(this);
    return connect.call(this, target, ...rest);
  };
}

/** Records the left channel of what `page` sends to its speaker. */
export async function placeMicrophone(page) {
  const posts = [];
  await page.exposeFunction('onSound', (left) => void posts.push(left));
  await page.addInitScript(install, RECORDER);
  // The device and the virtual piano each have a recorder, and their sounds can overlap.
  const hearsSound = () => posts.filter((post) => post.length === 0).length * 2 > posts.length;
  return {
    hearsSound,
    /** The next sound to begin, from silence to silence. */
    async nextSound() {
      const index = posts.length + (hearsSound() ? 2 : 1);
      await expect.poll(() => posts.length).toBeGreaterThan(index);
      return { left: posts[index], right: posts[index] };
    },
  };
}
