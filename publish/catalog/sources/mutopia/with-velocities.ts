import type { MidiData, MidiEvent } from 'midi-file';
import { CHANNEL_VOLUME, isStrike } from '../../../../src/music/message';
import type { Score } from '../../../../src/music/score';

/**
 * A copy of the file that `score` was read from, with a new velocity for each of the score's strikes
 * in playing order. Tracks, channels and times stay, since listeners' saved adjustments refer to them.
 * Channel volume is removed, or an instrument that obeys it would get the dynamics twice.
 */
export function withVelocities(
  { header, tracks }: MidiData,
  score: Score,
  velocities: readonly number[],
): MidiData {
  const noteOns = tracks.map((track) => track.filter((event) => event.type === 'noteOn').values());
  const struck = new Map<MidiEvent | undefined, number>();
  score.tracks
    .filter((_, index) => isStrike(score.messages[index]!))
    .forEach((track, strike) => struck.set(noteOns[track]!.next().value, velocities[strike]!));
  const restruck = (event: MidiEvent): MidiEvent =>
    event.type === 'noteOn' ? { ...event, velocity: struck.get(event) ?? event.velocity } : event;
  return withoutEvents(
    { header, tracks: tracks.map((track) => track.map(restruck)) },
    (event) => event.type === 'controller' && event.controllerType === CHANNEL_VOLUME,
  );
}

/** A copy of the file without some of its events. The others keep their times. */
function withoutEvents(midi: MidiData, isUnwanted: (event: MidiEvent) => boolean): MidiData {
  const tracks = midi.tracks.map((track) => {
    let carriedTicks = 0;
    return track.flatMap((event) => {
      const deltaTime = event.deltaTime + carriedTicks;
      carriedTicks = isUnwanted(event) ? deltaTime : 0;
      if (isUnwanted(event)) return [];
      return deltaTime === event.deltaTime ? event : { ...event, deltaTime };
    });
  });
  return { header: midi.header, tracks };
}
