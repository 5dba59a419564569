import type { MidiData, MidiEvent, MidiNoteOnEvent } from 'midi-file';

export interface Timed<Event = MidiEvent> {
  readonly beat: number;
  readonly event: Event;
}

/** The events of every track, in the order that they are played. */
export function timelineOf({ header, tracks }: MidiData): Timed[] {
  const timeline = tracks.flatMap((track) => {
    let tick = 0;
    return track.map((event) => {
      tick += event.deltaTime;
      return { beat: tick / (header.ticksPerBeat ?? 1), event };
    });
  });
  return timeline.sort((a, b) => a.beat - b.beat);
}

export const strikesOf = (timeline: readonly Timed[]): Timed<MidiNoteOnEvent>[] =>
  timeline.filter((timed): timed is Timed<MidiNoteOnEvent> => timed.event.type === 'noteOn');
