import type { MidiData, MidiEvent, MidiNoteOnEvent } from 'midi-file';

export interface Timed<Event = MidiEvent> {
  readonly beat: number;
  readonly event: Event;
}

/** The events of every track, in the order that they are played. */
export function timelineOf({ header, tracks }: MidiData): Timed[] {
  const timeline: Timed[] = [];
  for (const track of tracks) {
    let tick = 0;
    for (const event of track) {
      tick += event.deltaTime;
      timeline.push({ beat: tick / (header.ticksPerBeat ?? 1), event });
    }
  }
  return timeline.sort((a, b) => a.beat - b.beat);
}

export const strikesOf = (timeline: readonly Timed[]): Timed<MidiNoteOnEvent>[] =>
  timeline.filter((timed): timed is Timed<MidiNoteOnEvent> => timed.event.type === 'noteOn');
