import { parseMidi } from 'midi-file';
import type { MidiControllerEvent, MidiEvent, MidiNoteOnEvent } from 'midi-file';
import { clamp } from '../../src/runtime/clamp';
import { USUAL_VELOCITY } from '../../src/music/touch';
import { strikesOf, timelineOf, type Timed } from './timeline';
import { writeMidiFile } from './write-midi-file';

// LilyPond, which made the archive's files, gives each dynamic mark a level: 69 for p, 86 for mf,
// 101 for ff. Up to version 2.12 it sent that as channel volume and struck every key at 127; since
// then the level is the velocity. Either way it is far above where pianists play.

const CHANNEL_VOLUME = 7;
const UNMARKED_LEVEL = 90;
/** What LilyPond adds for staccato, staccatissimo, an accent, both, and marcato up to 127. */
const ARTICULATIONS = [0, 4, 6, 20, 24, 37];
/** A piece with dynamics of its own that averages no more than this needs no taming. */
const GENTLE_VELOCITY = 72;
/** LilyPond lets a diminuendo run down to 0, but a key pressed that slowly makes no sound. */
const SOFTEST_VELOCITY = 28;
/** It also stays at 127 from a sforzando until the next mark. */
const LOUDEST_VELOCITY = 100;

type Strike = Timed<MidiNoteOnEvent>;

interface Mark {
  readonly beat: number;
  readonly channel: number;
  readonly level: number;
}

const isVolume = (event: MidiEvent): event is MidiControllerEvent =>
  event.type === 'controller' && event.controllerType === CHANNEL_VOLUME;

const varies = (values: readonly number[]): boolean => values.some((value) => value !== values[0]);

/**
 * The level in force at each strike. A piano score prints a mark once for both hands, yet the file
 * gives it to one staff's channel only, so a hand without a mark as recent follows the other.
 */
function levelsUnder(marks: readonly Mark[], strikes: readonly Strike[]): number[] {
  const ownMarks = new Map<number, Mark>();
  let passed = 0;
  return strikes.map(({ beat, event }) => {
    for (let mark = marks[passed]; mark && mark.beat <= beat; mark = marks[++passed]) {
      ownMarks.set(mark.channel, mark);
    }
    const latest = marks[passed - 1];
    const own = ownMarks.get(event.channel);
    if (!latest) return UNMARKED_LEVEL;
    return own && latest.beat - own.beat <= 1 ? own.level : latest.level;
  });
}

/** Velocities as written, but a hand that has had no mark yet follows the one that has. */
function levelsOfVelocities(strikes: readonly Strike[]): number[] {
  const markedChannels = new Set<number>();
  const marked = strikes.filter(({ event }) => {
    if (!ARTICULATIONS.includes(event.velocity - UNMARKED_LEVEL)) markedChannels.add(event.channel);
    return markedChannels.has(event.channel);
  });
  const marks = marked.map(({ beat, event }) => ({
    beat,
    channel: event.channel,
    level: event.velocity,
  }));
  const asWritten = new Set(marked);
  return levelsUnder(marks, strikes).map((level, index) => {
    const strike = strikes[index]!;
    return strike.event.velocity + (asWritten.has(strike) ? 0 : level - UNMARKED_LEVEL);
  });
}

function velocitiesFor(strikes: readonly Strike[], volumes: readonly Mark[]): number[] {
  const inVelocities = varies(strikes.map(({ event }) => event.velocity));
  const levels = inVelocities ? levelsOfVelocities(strikes) : levelsUnder(volumes, strikes);
  if (!varies(levels)) return levels.map(() => USUAL_VELOCITY);
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  // A piece marked loud throughout stays louder than one with no marks.
  const scale = mean <= GENTLE_VELOCITY ? 1 : USUAL_VELOCITY / Math.min(mean, UNMARKED_LEVEL);
  return levels.map((level) =>
    clamp(Math.round(level * scale), SOFTEST_VELOCITY, LOUDEST_VELOCITY),
  );
}

function withoutVolume(track: readonly MidiEvent[]): MidiEvent[] {
  let carriedTicks = 0;
  return track.filter((event) => {
    event.deltaTime += carriedTicks;
    carriedTicks = isVolume(event) ? event.deltaTime : 0;
    return !isVolume(event);
  });
}

/** The file with velocities fit for a real piano, or undefined if it has them already. */
export function adaptDynamics(bytes: Uint8Array): Uint8Array | undefined {
  const midi = parseMidi(bytes);
  const timeline = timelineOf(midi);
  const strikes = strikesOf(timeline);
  const volumes = timeline
    .filter((timed): timed is Timed<MidiControllerEvent> => isVolume(timed.event))
    .map(({ beat, event }) => ({ beat, channel: event.channel, level: event.value }));
  const velocities = velocitiesFor(strikes, volumes);
  if (strikes.every(({ event }, index) => event.velocity === velocities[index])) return undefined;
  strikes.forEach(({ event }, index) => (event.velocity = velocities[index]!));
  // An instrument that obeys channel volume would otherwise get the dynamics twice.
  return writeMidiFile({ header: midi.header, tracks: midi.tracks.map(withoutVolume) });
}
