import { describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { keyName } from '../../src/music/names/key-names';
import { readScore } from '../../src/music/read-score';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { followPosition } from '../../src/ui/player/follow-position';
import {
  isBlack,
  LANE_WIDTH,
  laneLeft,
  PIANO_KEYS,
  WHITE_KEY_WIDTH,
  whiteKeyLeft,
} from '../../src/ui/player/roll/key-layout';
import { MOST_SLOTS_A_SEGMENT, slotsIn, soundingAt } from '../../src/ui/player/roll/segments';
import { controller, melody, midiFile, note } from '../support/midi-file';

const asWritten = (...music) =>
  arrange(readScore(midiFile(...music)), STARTING_POINTS['general-midi'].profile, AS_WRITTEN);
const namesOf = (slots) => slots.map(({ key }) => keyName(key));

describe('the keyboard', () => {
  const whiteKeys = PIANO_KEYS.filter((key) => !isBlack(key));

  test('has the sharps for its black keys, and white keys side by side across its width', () => {
    expect(PIANO_KEYS.filter(isBlack)).toEqual(PIANO_KEYS.filter((key) => /#/.test(keyName(key))));
    whiteKeys.forEach((key, index) => expect(whiteKeyLeft(key)).toBeCloseTo(index / 52));
    expect(whiteKeys).toHaveLength(52);
  });

  test('has each white key under its own lane of the roll', () => {
    for (const key of whiteKeys) {
      const intoKey = laneLeft(key) + LANE_WIDTH / 2 - whiteKeyLeft(key);
      expect(intoKey).toBeGreaterThan(0);
      expect(intoKey).toBeLessThan(WHITE_KEY_WIDTH);
    }
  });
});

describe('a segment of paper', () => {
  test('is two seconds of what is heard, at any tempo', () => {
    const music = asWritten(note('C4', { atMs: 3000 }), note('G4', { atMs: 9000, forMs: 600 }));
    expect(slotsIn(music, 1, 3)).toEqual([{ key: 67, startMs: 3000, endMs: 3200 }]);
  });

  test('has the notes that are held through it, and none that no piano has', () => {
    const music = asWritten(
      note('C3', { forMs: 9000 }),
      note('E4'),
      melody(['G4', 5], { atMs: 2500 }),
    );
    expect(namesOf(slotsIn(music, 1))).toEqual(['C3', 'G4']);
  });

  test('shows a note that is shorter than a frame', () => {
    const slots = slotsIn(asWritten(note('C4', { atMs: 1995, forMs: 2 })), 1);
    expect(namesOf(soundingAt(slots, 2010, []))).toEqual(['C4']);
  });

  test('samples music of impossible density from end to end, without listing its notes', () => {
    const keys = Array.from({ length: 8000 }, (_, index) => 21 + (index % 88));
    const music = asWritten(melody(keys, { everyMs: 0.25, forMs: 2 }));
    const notesBetween = vi.fn(music.notesBetween);
    const slots = slotsIn({ ...music, notesBetween }, 0);
    expect(notesBetween).not.toHaveBeenCalled();
    expect(slots.length).toBeLessThanOrEqual(MOST_SLOTS_A_SEGMENT);
    expect(slots[0].startMs).toBeLessThan(100);
    expect(slots.at(-1).startMs).toBeGreaterThan(1900);
  });

  test('keeps a few notes whole among thousands of controllers', () => {
    const swell = Array.from({ length: 4000 }, (_, at) =>
      controller(11, at % 128, { atMs: at / 2 }),
    );
    expect(slotsIn(asWritten(note('C4', { forMs: 1990 }), swell), 0)).toEqual([
      { key: 60, startMs: 0, endMs: 1990 },
    ]);
  });

  test('gives nothing new to draw until a key moves', () => {
    const slots = slotsIn(asWritten(melody('C4 D4')), 0);
    const first = soundingAt(slots, 100, []);
    expect(soundingAt(slots, 400, first)).toBe(first);
    expect(namesOf(soundingAt(slots, 600, first))).toEqual(['D4']);
  });
});

test('the position is followed only while music plays, and by one wait at a time', () => {
  const state = createStore(() => ({ status: 'paused', positionMs: 0 }));
  const waits = new Set();
  const wait = () => {
    const ticket = {};
    waits.add(ticket);
    return () => waits.delete(ticket);
  };
  const [report, sendDueNotes] = [vi.fn(), vi.fn()];
  const stop = followPosition(
    { state, positionMs: () => state.getState().positionMs, sendDueNotes },
    wait,
    report,
  );

  state.setState({ positionMs: 5000 });
  expect(report).toHaveBeenLastCalledWith(5000, false);
  expect(waits.size).toBe(0);
  state.setState({ status: 'playing' });
  state.setState({ positionMs: 9000 });
  expect(waits.size).toBe(1);
  expect(sendDueNotes).toHaveBeenCalledTimes(2);
  stop();
  state.setState({ positionMs: 0 });
  expect(waits.size).toBe(0);
});
