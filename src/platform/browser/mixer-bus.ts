import {
  SILENCE_DAMPING_PER_S,
  SILENCE_FRAMES,
  type DampVoice,
  type StartVoice,
} from '../../sampler/mixer';
import { SAMPLE_RATE } from '../../sampler/pack';

/** Web Audio cannot halt a fade in every browser, but it can slow one until it does not move. */
const UNDAMPED_TIME_CONSTANT_S = 1e9;

interface VoiceNodes {
  readonly source: AudioBufferSourceNode;
  readonly envelope: GainNode;
  readonly startFrame: number;
  /** Safely after its sample has run out, even if it started late. */
  readonly overFrame: number;
  readonly damps: DampVoice[];
}

const seconds = (frame: number): number => frame / SAMPLE_RATE;
const endOf = (voice: VoiceNodes): number => voice.damps.at(-1)?.endFrame ?? voice.overFrame;

/**
 * The voices between one silence and the next. All of their future is scheduled on their nodes, so
 * the audio thread needs nothing more from the main thread.
 */
export class VoiceBus {
  /** Where the bus falls silent, for good. */
  silentFrame = Infinity;
  private readonly sum: GainNode;
  private readonly voices = new Map<number, VoiceNodes>();
  private retired = false;

  constructor(output: AudioNode) {
    this.sum = new GainNode(output.context);
    this.sum.connect(output);
  }

  start({ voice: id, atFrame, rate, gain }: StartVoice, buffer: AudioBuffer): void {
    const source = new AudioBufferSourceNode(this.sum.context, { buffer, playbackRate: rate });
    const envelope = new GainNode(this.sum.context, { gain });
    const overFrame = atFrame + buffer.length / rate + SAMPLE_RATE;
    const voice = { source, envelope, startFrame: atFrame, overFrame, damps: [] };
    source.connect(envelope).connect(this.sum);
    source.onended = () => this.free(id, voice);
    source.start(seconds(atFrame));
    this.voices.set(id, voice);
  }

  damp(command: DampVoice): void {
    const voice = this.voices.get(command.voice);
    if (!voice || command.atFrame >= endOf(voice)) return;
    const timeConstantS = Math.min(1 / command.dampingPerS, UNDAMPED_TIME_CONSTANT_S);
    voice.envelope.gain.setTargetAtTime(0, seconds(command.atFrame), timeConstantS);
    // Of several calls to `stop`, the last one counts.
    voice.source.stop(seconds(command.endFrame));
    voice.damps.push(command);
  }

  cancel(fromFrame: number): void {
    for (const [id, voice] of this.voices) {
      if (voice.startFrame >= fromFrame) {
        voice.source.stop();
        this.free(id, voice);
        continue;
      }
      const first = voice.damps.findIndex((damp) => damp.atFrame >= fromFrame);
      if (first < 0) continue;
      voice.damps.length = first;
      voice.envelope.gain.cancelScheduledValues(seconds(fromFrame));
      voice.source.stop(seconds(endOf(voice)));
    }
  }

  /** Replaces the frame given before, which must not have come yet. */
  fallSilentAt(frame: number): void {
    this.silentFrame = frame;
    this.sum.gain.cancelScheduledValues(0);
    this.sum.gain.setTargetAtTime(0, seconds(frame), 1 / SILENCE_DAMPING_PER_S);
  }

  /** The silence is now certain: ends the voices under it, and lets go of the nodes after them. */
  retire(): void {
    this.retired = true;
    for (const voice of this.voices.values()) {
      voice.source.stop(seconds(Math.min(endOf(voice), this.silentFrame + SILENCE_FRAMES)));
    }
    if (this.voices.size === 0) this.sum.disconnect();
  }

  private free(id: number, voice: VoiceNodes): void {
    voice.source.onended = null;
    voice.source.disconnect();
    voice.envelope.disconnect();
    if (this.voices.get(id) === voice) this.voices.delete(id);
    if (this.retired && this.voices.size === 0) this.sum.disconnect();
  }
}
