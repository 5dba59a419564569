import type { Mixer } from '../../../sampler/mixer';
import { SAMPLE_RATE } from '../../../sampler/pack';
import type { FileStore } from '../../../storage/file-store';
import { VoiceBus } from './mixer-bus';
import { connectLimiter } from './mixer-limiter';
import { sampleStore } from './mixer-samples';
import type { Speaker } from './mixer-speaker';

/** The speaker's context must run at `SAMPLE_RATE`. */
export function webAudioMixer(speaker: Speaker, builtinUrl: string, files: FileStore): Mixer {
  const { loaded, ...samples } = sampleStore(builtinUrl, files);
  let limiterInput: AudioNode | undefined;
  let bus: VoiceBus | undefined;
  let heardFrame = 0;

  const limiter = (): AudioNode => (limiterInput ??= connectLimiter(speaker.context()));
  const safeFrame = (): number => Math.round(speaker.safeS() * SAMPLE_RATE);

  function nowFrame(): number {
    heardFrame = Math.max(heardFrame, Math.round(speaker.heardS() * SAMPLE_RATE));
    return heardFrame;
  }

  return {
    ...samples,
    start() {
      limiter();
      return speaker.start();
    },
    nowFrame,
    leadFrames: () => safeFrame() - nowFrame(),
    enqueue(commands, failsafeFrame) {
      if (!bus || bus.silentFrame < safeFrame()) {
        bus?.retire();
        bus = new VoiceBus(limiter());
      }
      bus.fallSilentAt(failsafeFrame);
      for (const command of commands) {
        if (command.kind === 'damp') bus.damp(command);
        else if (loaded.has(command.sample)) bus.start(command, loaded.get(command.sample)!);
      }
      speaker.needUntil(failsafeFrame / SAMPLE_RATE);
    },
    cancel(fromFrame) {
      const frame = Math.max(fromFrame, safeFrame());
      bus?.cancel(frame);
      return frame;
    },
    silence() {
      const frame = safeFrame();
      if (!bus) return frame;
      if (frame < bus.silentFrame) bus.fallSilentAt(frame);
      bus.cancel(frame);
      bus.retire();
      bus = undefined;
      speaker.needUntil(frame / SAMPLE_RATE);
      return frame;
    },
  };
}
