import {
  SILENCE_DAMPING_PER_S,
  SILENCE_FRAMES,
  type DampVoice,
  type StartVoice,
} from '../../../sampler/mixer';
import { SAMPLE_RATE } from '../../../sampler/pack';

/** A stretch of a voice's life, from its start or from a `damp`. */
interface Stage {
  readonly atFrame: number;
  readonly gain: number;
  readonly dampingPerS: number;
  readonly endFrame: number;
}

interface VoiceNodes {
  readonly source: AudioBufferSourceNode;
  readonly envelope: GainNode;
  readonly stages: Stage[];
}

const seconds = (frame: number): number => frame / SAMPLE_RATE;
const endOf = (voice: VoiceNodes): number => voice.stages.at(-1)!.endFrame;

function gainAt({ stages }: VoiceNodes, frame: number): number {
  const { atFrame, gain, dampingPerS } = stages.at(-1)!;
  return gain * Math.exp(-dampingPerS * seconds(frame - atFrame));
}

/** States the gain outright, as browsers have differed on where one fade takes over from another. */
function followLastStage(voice: VoiceNodes, fromFrame: number): void {
  const { dampingPerS, endFrame } = voice.stages.at(-1)!;
  voice.envelope.gain.setValueAtTime(gainAt(voice, fromFrame), seconds(fromFrame));
  if (dampingPerS > 0) voice.envelope.gain.setTargetAtTime(0, seconds(fromFrame), 1 / dampingPerS);
  // Of several calls to `stop`, the last one counts.
  voice.source.stop(seconds(endFrame));
}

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
    // This is safely after the sample has run out, even if the voice starts late.
    const endFrame = atFrame + buffer.length / rate + SAMPLE_RATE;
    const voice = { source, envelope, stages: [{ atFrame, gain, dampingPerS: 0, endFrame }] };
    source.connect(envelope).connect(this.sum);
    source.onended = () => this.free(id, voice);
    source.start(seconds(atFrame));
    this.voices.set(id, voice);
  }

  damp({ voice: id, atFrame, dampingPerS, endFrame }: DampVoice): void {
    const voice = this.voices.get(id);
    if (!voice || atFrame >= endOf(voice)) return;
    voice.stages.push({ atFrame, gain: gainAt(voice, atFrame), dampingPerS, endFrame });
    followLastStage(voice, atFrame);
  }

  cancel(fromFrame: number): void {
    for (const [id, voice] of this.voices) {
      const first = voice.stages.findIndex((stage) => stage.atFrame >= fromFrame);
      if (first === 0) {
        voice.source.stop();
        this.free(id, voice);
      } else if (first > 0) {
        voice.stages.length = first;
        voice.envelope.gain.cancelScheduledValues(seconds(fromFrame));
        followLastStage(voice, fromFrame);
      }
    }
  }

  /** Replaces the frame given before, which must not have come yet. */
  fallSilentAt(frame: number): void {
    this.silentFrame = frame;
    this.sum.gain.cancelScheduledValues(0);
    this.sum.gain.setTargetAtTime(0, seconds(frame), 1 / SILENCE_DAMPING_PER_S);
  }

  /**
   * Call this once the silence is certain. It ends the voices, and disconnects the nodes after
   * them.
   */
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
