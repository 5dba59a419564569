import { isStrike, keyOf, valueOf } from '../music/message';
import { LATE_LIMIT_MS, type Batch, type TimedQueue } from '../playback/output';
import type { Mixer, VoiceCommand } from './mixer';
import { MAX_SAMPLE_FRAMES, SAMPLE_RATE } from './pack';
import { Piano, type VoiceAssignment, type PianoEvent } from './piano';
import type { SampleBank } from './sample-bank';

const FRAMES_PER_MS = SAMPLE_RATE / 1000;
/** The time for the scheduler to build its first batch. */
const FIRST_BATCH_MS = 5;
/**
 * If the first strike with a stand-in sample is due later than this, it is replaced only once all
 * the loads under way have finished, together with the strikes that wait for those.
 */
const URGENT_FRAMES = SAMPLE_RATE;

interface QueuedEvent extends PianoEvent {
  assignment?: VoiceAssignment;
  /** The sample that this strike should have, while another stands in for it. */
  awaits?: number;
}

/**
 * Voice numbers are shared by all queues, as one sound's voices are still fading when the next
 * sound starts.
 */
let lastVoice = 0;

/**
 * Turns timed notes and pedals into voice commands as soon as they are enqueued, so the mixer keeps time
 * by itself. A strike whose sample is not in memory is given the nearest that is, at the right
 * pitch, and gets its own when that has loaded: as a rule seconds before it is due.
 */
export class VoiceQueue implements TimedQueue {
  /** This is about as long as the dampers take to stop a bass string. */
  readonly ringOutMs = 800;
  /** Set while this queue's sound is the open one. */
  bank: SampleBank | undefined;
  private readonly mixer: Mixer;
  /** The piano before the first of `queued`, and after the last. */
  private committed = new Piano();
  private planned = new Piano();
  private queued: QueuedEvent[] = [];
  private committedCount = 0;
  private committedFrame = 0;
  private setBackMs = 0;
  /** This is undefined while the mixer holds no commands from this queue. */
  private failsafe: { readonly frame: number; readonly releases: boolean } | undefined;

  constructor(mixer: Mixer) {
    this.mixer = mixer;
  }

  get leadMs(): number {
    return this.mixer.leadFrames() / FRAMES_PER_MS + FIRST_BATCH_MS;
  }

  nowMs(): number {
    return this.msAt(this.mixer.nowFrame());
  }

  enqueue({ events, fedUntilMs, failsafe }: Batch): void {
    const nowFrame = this.mixer.nowFrame();
    if (this.failsafe?.releases && this.failsafe.frame <= nowFrame) this.release();
    this.commitBefore(nowFrame);

    const lateMs = events[0] ? this.msAt(nowFrame + this.mixer.leadFrames()) - events[0].atMs : 0;
    if (lateMs > LATE_LIMIT_MS) this.setBackMs += lateMs;

    const commands: VoiceCommand[] = [];
    let frame = this.queued[this.queued.length - 1]?.frame ?? this.committedFrame;
    for (const { atMs, message } of events) {
      frame = Math.max(frame, this.frameAt(atMs));
      const event = { frame, message, assignment: undefined, awaits: undefined };
      this.queued.push(event);
      this.plan(event, commands);
    }

    // With nothing to release, the mixer need only fall silent once every string has rung out.
    const releases = failsafe.length > 0 && fedUntilMs < Infinity;
    const silentFrame = releases
      ? Math.max(frame, this.frameAt(fedUntilMs))
      : Math.max(frame, nowFrame) + MAX_SAMPLE_FRAMES;
    this.failsafe = { frame: silentFrame, releases };
    this.mixer.enqueue(commands, silentFrame);
  }

  cancel(): number {
    if (this.queued.length > 0) {
      this.commitBefore(this.mixer.cancel(0));
      this.queued = [];
      this.planned = this.committed.copy();
    }
    const count = this.committedCount;
    this.committedCount = 0;
    return count;
  }

  /**
   * This needs no messages. It silences every voice, even the undamped top strings, which no key or
   * pedal could stop.
   */
  release(): number {
    if (!this.failsafe) return this.nowMs();
    const frame = this.mixer.silence();
    this.commitBefore(frame);
    this.queued = [];
    this.committed = new Piano();
    this.planned = new Piano();
    this.failsafe = undefined;
    return this.msAt(frame);
  }

  /** Gives strikes the samples that have loaded since they were enqueued. */
  replaceStandIns(): void {
    const { bank, failsafe, mixer } = this;
    if (!bank || !failsafe) return;
    const safeFrame = mixer.nowFrame() + mixer.leadFrames();
    const first = this.queued.find(
      ({ awaits, frame }) => awaits !== undefined && frame >= safeFrame && bank.has(awaits),
    );
    if (!first || (bank.isLoading && first.frame > safeFrame + URGENT_FRAMES)) return;

    const fromFrame = mixer.cancel(first.frame);
    const commands: VoiceCommand[] = [];
    this.planned = this.committed.copy();
    for (const event of this.queued) {
      if (event.frame < fromFrame) this.planned.play(event);
      else this.plan(event, commands);
    }
    mixer.enqueue(commands, failsafe.frame);
  }

  private plan(event: QueuedEvent, commands: VoiceCommand[]): void {
    if (this.bank && isStrike(event.message)) this.assignVoice(event, this.bank);
    this.planned.play(event, commands);
  }

  private assignVoice(strike: QueuedEvent, bank: SampleBank): void {
    const key = keyOf(strike.message);
    const toneVelocity = this.planned.toneVelocity(valueOf(strike.message));
    const best = bank.best(key, toneVelocity);
    const isReady = bank.has(best);
    strike.awaits = isReady ? undefined : best;
    // If loading fails, the stand-in plays, and the next strike that needs the sample tries again.
    if (!isReady) bank.load(best).catch(() => {});

    const sampleNumber = isReady ? best : bank.nearestLoaded(key, toneVelocity);
    if (sampleNumber === undefined) return;
    bank.reserve(sampleNumber, strike.frame);
    lastVoice = (lastVoice + 1) % 2 ** 31;
    strike.assignment = { voice: lastVoice, sampleNumber, sample: bank.samples[sampleNumber]! };
  }

  private commitBefore(frame: number): void {
    let count = 0;
    for (const event of this.queued) {
      if (event.frame >= frame) break;
      this.committed.play(event);
      this.committedFrame = event.frame;
      count++;
    }
    this.queued.splice(0, count);
    this.committedCount += count;
  }

  private msAt(frame: number): number {
    return frame / FRAMES_PER_MS - this.setBackMs;
  }

  private frameAt(ms: number): number {
    return Math.round((ms + this.setBackMs) * FRAMES_PER_MS);
  }
}
