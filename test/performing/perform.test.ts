import { describe, expect, test } from 'vitest';
import { mean, median } from '../../publish/fitting/statistics';
import { msAt } from '../../src/music/beats';
import { isPerformance, performInSteps } from '../../src/music/performing/perform';
import { PERIODS } from '../../src/music/performing/period';
import { readScore } from '../../src/music/read-score';
import * as midi from '../support/midi-file';
import { pianoOf } from '../support/piano';
import { playedStartOf, pressAt, spread } from './listening';
import { BAR_MS, edited, hymn, invention, lyric, played, song } from './music';
import { review } from './review';

const [TUNE, ACCOMPANIMENT] = [0, 17];
const velocitiesOf = (notes) => notes.map(({ played }) => played.velocity);
const levelOf = (notes) => mean(velocitiesOf(notes));
const inPart = (notes, id) => notes.filter(({ part }) => part === id);
const inBars = (notes, from, to) =>
  notes.filter(({ startMs }) => startMs >= from * BAR_MS && startMs < to * BAR_MS);
const heldShare = ({ startMs, endMs, played }) =>
  (played.endMs - played.startMs) / (endMs - startMs);
const beatLengthsOf = ({ performed }, count = 60) =>
  Array.from({ length: count }, (_, beat) => msAt(performed, beat + 1) - msAt(performed, beat));

/** A different number from 0 to 36 for each event. */
const scatter = (index) => (index * index * 7 + index * 11) % 37;
const playedIn = (tracks) =>
  edited(tracks, ({ atMs }, index) => ({ atMs: atMs * 1.037 + scatter(index) }));
const withVelocities = (tracks, from) =>
  edited(tracks, ({ velocity }, index) => velocity && { velocity: from + scatter(index) });

describe('in every period', () => {
  test.each([...PERIODS, undefined])(
    '%s keeps the notes and the length, and has no fault',
    (period) => {
      for (const tracks of [song(), invention(), hymn()]) {
        const { score, performed } = played(tracks, { period });
        expect(performed.parts).toEqual(score.parts);
        expect(performed.durationMs).toBe(score.durationMs);
        expect(played(tracks, { period }).performed).toEqual(performed);
        const { faults, lengthChangeMs } = review(score, { period });
        expect(Object.entries(faults).filter(([, times]) => times.length > 0)).toEqual([]);
        expect(lengthChangeMs).toBeCloseTo(0);
      }
    },
  );

  test('the score that is passed in is not changed', () => {
    expect(played(song()).score).toEqual(readScore(midi.midiFile(song())));
  });
});

describe('dynamics', () => {
  test('the tune sings above its accompaniment', () => {
    const { notes } = played(song());
    expect(levelOf(inPart(notes, TUNE))).toBeGreaterThan(
      levelOf(inPart(notes, ACCOMPANIMENT)) + 12,
    );
  });

  test('the tune is found in a file that has both hands on one channel of one track', () => {
    const { notes } = played(
      edited(song(), () => ({ channel: 0 })).flatMap(({ events }) => events),
    );
    const [high, low] = [notes.filter(({ key }) => key > 66), notes.filter(({ key }) => key <= 66)];
    expect(levelOf(high)).toBeGreaterThan(levelOf(low) + 12);
  });

  test('a singer is heard through piano chords that lie above', () => {
    const [voice, bass] = song();
    const chords = Array.from({ length: 64 }, (_, beat) =>
      midi.chord('E6 G6 C7', { atMs: beat * 500, channel: 2 }),
    );
    const { notes } = played([voice, bass, midi.track(chords)]);
    expect(levelOf(inPart(notes, TUNE))).toBeGreaterThan(
      levelOf(notes.filter(({ key }) => key > 86)) + 6,
    );
  });

  test('slow music is quieter than the same notes played fast', () => {
    const [slow, fast] = [0.7, 2.5].map((speed) =>
      median(velocitiesOf(played(song(), { speed }).notes)),
    );
    expect(slow).toBeLessThan(fast - 12);
  });

  test('written dynamics are kept, whether as velocities or as channel volume', () => {
    const volumes = [0, 1].flatMap((channel) => [
      midi.controller(7, 127, { channel }),
      midi.controller(7, 75, { channel, atMs: 8 * BAR_MS }),
    ]);
    for (const marks of [{ velocityAt: (bar) => (bar < 8 ? 75 : 49) }, { more: volumes }]) {
      const { notes } = played(song(marks));
      expect(levelOf(inBars(notes, 0, 8))).toBeGreaterThan(levelOf(inBars(notes, 8, 16)) + 18);
    }
  });

  test('velocities that were set note by note are kept, and only brought into range', () => {
    const { notes } = played(withVelocities(song(), 40));
    expect(velocitiesOf(notes)).toEqual(notes.map(({ velocity }) => velocity));
    const loud = velocitiesOf(played(withVelocities(song(), 90)).notes);
    expect(Math.max(...loud)).toBe(100);
    expect(spread(loud)).toBeGreaterThan(6);
  });

  test('three voices with marks of their own are not taken for velocities set note by note', () => {
    const chords = Array.from({ length: 48 }, (_, beat) =>
      ['C4', 'E4', 'G4'].map((key, voice) =>
        midi.note(key, { atMs: 500 * beat, velocity: [48, 38, 58][voice] + 3 * (beat >> 3) }),
      ),
    );
    const { notes } = played([midi.track(chords)]);
    expect(velocitiesOf(notes)).not.toEqual(notes.map(({ velocity }) => velocity));
  });

  test('a melody that goes into octaves grows louder, but hardly so in impressionist music', () => {
    const [tune] = song();
    const doubling = tune.events
      .filter(({ atMs, type }) => atMs >= 8 * BAR_MS + (type === 'noteOn' ? 0 : 1))
      .map((each) => ({ ...each, noteNumber: each.noteNumber + 12 }));
    const riseIn = (period) => {
      const notes = inPart(played(song({ more: doubling }), { period }).notes, ACCOMPANIMENT);
      return levelOf(inBars(notes, 8, 15)) - levelOf(inBars(notes, 0, 7));
    };
    expect(riseIn('impressionist')).toBeLessThan(0.6 * riseIn('romantic'));
  });

  test('a note that is written to be silent stays so', () => {
    const { notes } = played(song({ more: midi.note('C7', { velocity: 1 }) }));
    expect(velocitiesOf(notes.filter(({ velocity }) => velocity === 1))).toEqual([1]);
  });
});

describe('timing', () => {
  test('the music breathes at the end of a phrase and slows at its close', () => {
    const beats = beatLengthsOf(played(song()));
    expect(beats[31]).toBeGreaterThan(1.1 * median(beats));
    expect(beats[59]).toBeGreaterThan(1.25 * median(beats));
  });

  test.each(['ragtime', 'march'])('%s keeps strict time', (period) => {
    for (const lengthMs of beatLengthsOf(played(song(), { period })))
      expect(lengthMs).toBeCloseTo(500);
  });

  test('a hymn keeps a pulse to sing to, and is silent between its verses', () => {
    const heard = played(hymn(), { period: 'hymn' });
    const beats = beatLengthsOf(heard, 12);
    expect(Math.max(...beats) / Math.min(...beats)).toBeLessThan(1.05);
    expect(pressAt(heard.presses, msAt(heard.performed, 13.5))).toBeDefined();
    expect(pressAt(heard.presses, msAt(heard.performed, 14.2))).toBeUndefined();
  });

  test('a written change of tempo is kept', () => {
    const beats = beatLengthsOf(played(song({ more: midi.tempo(60, { atMs: 8 * BAR_MS }) })));
    expect(median(beats.slice(32)) / median(beats.slice(0, 32))).toBeCloseTo(2, 0.3);
  });

  test('a written ritardando at the close is not given a second one on top', () => {
    const added = (more, writtenMs) => beatLengthsOf(played(song({ more })))[59] / writtenMs;
    expect(added(midi.tempo(80, { atMs: 14 * BAR_MS }), 750)).toBeLessThan(0.9 * added([], 500));
  });

  test('the melody note of a chord comes first, and the rest within 30 ms', () => {
    const chords = played(song()).chords.filter((chord) => chord.length > 1);
    const leadsMs = chords.map((chord) => chord[0].played.startMs - chord.at(-1).played.startMs);
    expect(median(leadsMs)).toBeGreaterThan(5);
    expect(Math.max(...leadsMs.map(Math.abs))).toBeLessThan(30);
  });

  test('two strikes that a piano takes as one are not drawn apart by the closing ritardando', () => {
    const more = [0, 18].map((lateMs) =>
      midi.note('E4', { atMs: 15 * BAR_MS - 268 + lateMs, forMs: 15 }),
    );
    const [first, second] = played(song({ more })).notes.filter(({ key }) => key === 64);
    expect(second.played.startMs - first.played.startMs).toBeCloseTo(18);
  });

  test('words, controllers and the beats move with the notes', () => {
    const more = [
      lyric('la', 7 * BAR_MS),
      midi.controller(67, 127, { atMs: 7 * BAR_MS }),
      midi.controller(67, 0, { atMs: 8 * BAR_MS }),
    ];
    const { performed, chords } = played(song({ more }));
    const dueMs = playedStartOf(chords.find(([{ startMs }]) => startMs === 7 * BAR_MS));
    expect(Math.abs(dueMs - 7 * BAR_MS)).toBeGreaterThan(50);
    expect(performed.texts[0].atMs).toBeCloseTo(dueMs);
    expect(performed.timesMs[performed.messages.indexOf(0xb0437f)]).toBeCloseTo(dueMs);
    expect(msAt(performed, 28)).toBeCloseTo(dueMs);
  });

  test('a file written at half speed and played at double sounds the same', () => {
    const halved = played(song({ more: midi.tempo(60) }), { speed: 2 });
    const plain = played(song());
    expect(halved.notes).toEqual(plain.notes);
    expect(halved.presses).toEqual(plain.presses);
  });
});

describe('touch and pedal', () => {
  test.each(['baroque', undefined])(
    'as %s, an invention is dry, with joined runs and a detached bass',
    (period) => {
      const { notes, presses } = played(invention(), { period });
      expect(presses).toEqual([]);
      expect(median(inPart(notes, TUNE).map(heldShare))).toBeGreaterThan(0.9);
      expect(median(inPart(notes, ACCOMPANIMENT).map(heldShare))).toBeLessThan(0.7);
    },
  );

  test('the pedal holds each broken chord, catches its bass, and changes with the harmony', () => {
    const { notes, presses } = played(song());
    const bars = [0, 1, 2, 3].map((bar) => inBars(inPart(notes, ACCOMPANIMENT), bar, bar + 1));
    const held = bars.map(([bass]) => pressAt(presses, bass.played.endMs));
    expect(new Set(held).size).toBe(4);
    bars.forEach((bar, index) => expect(held[index].upMs).toBeGreaterThan(bar[3].played.startMs));
  });

  const pedalledBars = (...bars) =>
    bars.map((bar) => [
      midi.pedalDown({ atMs: bar * BAR_MS }),
      midi.pedalUp({ atMs: (bar + 1) * BAR_MS }),
    ]);

  test('a written pedal is kept with its gaps, and gets time for the dampers to fall', () => {
    const bars = [0, 1, 4, 8, 12, 15];
    const { performed, presses } = played(song({ more: pedalledBars(...bars) }));
    expect(presses).toHaveLength(bars.length);
    bars.forEach((bar, index) =>
      expect(presses[index].upMs).toBeCloseTo(msAt(performed, 4 * bar + 4)),
    );
    expect(presses[1].downMs - presses[0].upMs).toBeCloseTo(80);
  });

  test('pedalling that is written for the first bars only is carried on', () => {
    const { performed, presses } = played(song({ more: pedalledBars(0, 1) }));
    expect(pressAt(presses, msAt(performed, 41))).toBeDefined();
  });

  test('keys and pedals that the file leaves down are released', () => {
    const more = [midi.keyDown('C7'), midi.pedalDown(), midi.pedalDown({ pedal: 67 })];
    const { notes, presses, score, performed } = played(song({ more }));
    expect(
      pianoOf(Array.from(performed.messages, (message) => ({ atMs: 0, message }))).held(),
    ).toEqual([]);
    expect(Math.max(...notes.map(({ played }) => played.endMs))).toBe(score.durationMs);
    expect(presses).toEqual([{ downMs: 0, upMs: score.durationMs }]);
  });
});

describe('what is left alone', () => {
  test('a performance passes through untouched', () => {
    const rubato = Array.from({ length: 64 }, (_, beat) =>
      midi.tempo(100 + scatter(beat), { atMs: beat * 500 }),
    );
    for (const tracks of [playedIn(song()), song({ more: rubato })]) {
      const { score, performed } = played(withVelocities(tracks, 10));
      expect(isPerformance(score)).toBe(true);
      expect(performed).toBe(score);
    }
  });

  test('hairpins and a written ritardando do not make a score a performance', () => {
    const more = Array.from({ length: 16 }, (_, beat) =>
      midi.tempo(120 - 3 * beat, { atMs: 24_000 + beat * 500 }),
    );
    expect(
      isPerformance(played(song({ more, velocityAt: (bar) => 40 + scatter(bar) })).score),
    ).toBe(false);
  });

  test('playing on a keyboard without touch keeps its timing, and gains dynamics', () => {
    const { notes } = played(playedIn(song()));
    expect(notes.map(({ played }) => played.startMs)).toEqual(notes.map(({ startMs }) => startMs));
    expect(spread(velocitiesOf(notes))).toBeGreaterThan(5);
  });

  test('a band keeps its time and its balance with the drums, and gets no pedal', () => {
    const drums = midi.track(
      midi.melody(Array(64).fill(38), { channel: 9, forMs: 50, velocity: 110 }),
    );
    const { notes, presses } = played([...song({ velocityAt: () => 110 }), drums], {
      period: undefined,
    });
    expect(notes.map(({ played }) => [played.startMs, played.endMs])).toEqual(
      notes.map(({ startMs, endMs }) => [startMs, endMs]),
    );
    expect(Math.abs(levelOf(notes.filter(({ key }) => key === 38)) - levelOf(notes))).toBeLessThan(
      10,
    );
    expect(presses).toEqual([]);
  });
});

test('Light varies loudness and tempo about half as much as Full', () => {
  const [light, full] = ['light', 'full'].map((expression) => played(song(), { expression }));
  for (const seriesOf of [({ notes }) => velocitiesOf(notes), beatLengthsOf]) {
    expect(spread(seriesOf(light)) / spread(seriesOf(full))).toBeCloseTo(0.5, 0.7);
  }
});

test('a very long score is performed in small steps, with no seam between its sections', () => {
  const score = readScore(midi.midiFile(song({ times: 240 })));
  const steps = [...performInSteps(score, { expression: 'full', speed: 1 })];
  expect(score.noteOns).toBeGreaterThan(20_000);
  expect(steps.length).toBeGreaterThan(score.noteOns / 50);
  const { faults, lengthChangeMs } = review(score, { period: 'romantic' });
  expect(Object.values(faults).flat()).toEqual([]);
  expect(lengthChangeMs).toBeCloseTo(0);
});
