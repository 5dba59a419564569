import {
  ALL_NOTES_OFF,
  CONTROL_CHANGE,
  isNoteOff,
  isStrike,
  KEY_COUNT,
  keyOf,
  kindOf,
  PEDAL_DOWN_FROM,
  SOFT_PEDAL,
  SOSTENUTO_PEDAL,
  SUSTAIN_PEDAL,
  valueOf,
  type Message,
} from '../music/message';
import { RINGING_VOICES, type StartVoice, type VoiceCommand } from './mixer';
import { SAMPLE_RATE, type Sample } from './pack';
import { dampCommandOf, dampedVoice, roughLoudnessAt, startedVoice, type Voice } from './voice';
import { damperContactOf, fullDampingOf, loudnessOf, rateOf, toneVelocityOf } from './voicing';

/** A string that is struck again loses its old sound under the new one, not before it. */
const RESTRUCK_DAMPING_PER_S = 12;
/** A stolen voice fades in about 50 ms, which is quick but makes no click. */
const STOLEN_DAMPING_PER_S = 150;
/**
 * Some files hold thousands of notes a second, which would choke a mixer. Beyond a burst that is
 * larger than the keyboard, they are thinned to a rate that is still ten times a virtuoso's.
 */
const STRIKES_AT_ONCE = 100;
const STRIKES_PER_S = 200;

/** The voice and the sample that a strike is given. */
export interface VoiceAssignment {
  readonly voice: number;
  readonly sampleNumber: number;
  readonly sample: Sample;
}

export interface PianoEvent {
  readonly frame: number;
  readonly message: Message;
  readonly assignment?: VoiceAssignment;
}

/**
 * Keys, pedals and ringing strings, on whatever channel. The same events always lead to the same
 * state, so a copy can be played forward to any point.
 */
export class Piano {
  private keysDown = new Uint8Array(KEY_COUNT);
  /** The keys whose dampers the sostenuto pedal has caught, while it is down. */
  private caught: Uint8Array | undefined;
  private damperContact = 1;
  private softPedal = 0;
  private voices: Voice[] = [];
  /** When the strikes so far would be done, at `STRIKES_PER_S`. */
  private busyUntilFrame = 0;

  copy(): Piano {
    return Object.assign(new Piano(), this, {
      keysDown: this.keysDown.slice(),
      voices: this.voices.slice(),
    });
  }

  /** The velocity of the recording that would suit a strike now. */
  toneVelocity(velocity: number): number {
    return toneVelocityOf(velocity, this.softPedal);
  }

  /** Adds what the mixer must do to `commands`. */
  play({ frame, message, assignment }: PianoEvent, commands?: VoiceCommand[]): void {
    const key = keyOf(message);
    if (isStrike(message)) {
      this.keysDown[key] = 1;
      if (assignment && this.admits(frame))
        this.strike(frame, key, valueOf(message), assignment, commands);
    } else if (isNoteOff(message)) {
      this.keysDown[key] = 0;
      this.moveDampers(frame, commands, key);
    } else if (kindOf(message) === CONTROL_CHANGE && this.control(key, valueOf(message))) {
      this.moveDampers(frame, commands);
    }
  }

  /** Returns whether any damper may have moved. */
  private control(controller: number, value: number): boolean {
    const { damperContact, caught } = this;
    if (controller === SUSTAIN_PEDAL) this.damperContact = damperContactOf(value);
    else if (controller === SOFT_PEDAL) this.softPedal = value;
    else if (controller === ALL_NOTES_OFF) this.keysDown.fill(0);
    else if (controller === SOSTENUTO_PEDAL) {
      this.caught = value >= PEDAL_DOWN_FROM ? (caught ?? this.keysDown.slice()) : undefined;
    }
    return (
      controller === ALL_NOTES_OFF || this.damperContact !== damperContact || this.caught !== caught
    );
  }

  private moveDampers(frame: number, commands?: VoiceCommand[], onlyKey?: number): void {
    const { voices } = this;
    for (let index = 0; index < voices.length; index++) {
      const voice = voices[index]!;
      const { key } = voice;
      if (key !== (onlyKey ?? key) || voice.endFrame <= frame) continue;
      const lifted = this.keysDown[key] || this.caught?.[key];
      const dampingPerS = lifted ? 0 : fullDampingOf(key) * this.damperContact;
      const changes = voice.restruck
        ? dampingPerS > voice.dampingPerS
        : dampingPerS !== voice.dampingPerS;
      if (changes) this.replace(index, dampedVoice(voice, frame, dampingPerS), commands);
    }
  }

  private admits(frame: number): boolean {
    const strikeFrames = SAMPLE_RATE / STRIKES_PER_S;
    if (this.busyUntilFrame - frame >= STRIKES_AT_ONCE * strikeFrames) return false;
    this.busyUntilFrame = Math.max(this.busyUntilFrame, frame) + strikeFrames;
    return true;
  }

  private strike(
    frame: number,
    key: number,
    velocity: number,
    assignment: VoiceAssignment,
    commands?: VoiceCommand[],
  ): void {
    this.dropEnded(frame);
    const { voices } = this;
    if (voices.length >= RINGING_VOICES) this.stealQuietest(frame, commands);

    for (let index = 0; index < voices.length; index++) {
      const voice = voices[index]!;
      if (voice.key !== key || voice.restruck) continue;
      const dampingPerS = Math.max(voice.dampingPerS, RESTRUCK_DAMPING_PER_S);
      this.replace(index, dampedVoice(voice, frame, dampingPerS, true), commands);
    }

    const { sample } = assignment;
    const start: StartVoice = {
      kind: 'start',
      atFrame: frame,
      voice: assignment.voice,
      sample: assignment.sampleNumber,
      rate: rateOf(sample, key),
      gain: loudnessOf(key, velocity, this.softPedal) / sample.loudness,
    };
    voices.push(startedVoice(key, start, sample));
    commands?.push(start);
  }

  private dropEnded(frame: number): void {
    const { voices } = this;
    let kept = 0;
    for (let index = 0; index < voices.length; index++) {
      if (voices[index]!.endFrame > frame) voices[kept++] = voices[index]!;
    }
    voices.length = kept;
  }

  private stealQuietest(frame: number, commands?: VoiceCommand[]): void {
    const { voices } = this;
    let quietest = 0;
    let least = Infinity;
    for (let index = 0; index < voices.length; index++) {
      const loudness = roughLoudnessAt(voices[index]!, frame);
      if (loudness < least) {
        least = loudness;
        quietest = index;
      }
    }
    this.replace(quietest, dampedVoice(voices[quietest]!, frame, STOLEN_DAMPING_PER_S), commands);
    voices.splice(quietest, 1);
  }

  private replace(index: number, damped: Voice, commands?: VoiceCommand[]): void {
    this.voices[index] = damped;
    commands?.push(dampCommandOf(damped));
  }
}
