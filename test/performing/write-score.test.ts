import { expect, test } from 'vitest';
import { writeScore } from '../../publish/midi/write-score';
import { readScore } from '../../src/music/read-score';
import * as midi from '../support/midi-file';

test('a written score reads back the same', () => {
  const score = readScore(
    midi.midiFile(
      midi.track(
        midi.trackName('Träumerei'),
        midi.event({ type: 'timeSignature', numerator: 6, denominator: 8 }),
        midi.event({ type: 'keySignature', key: -3, scale: 1 }),
        midi.event({ type: 'marker', text: 'Verse 1' }, { atMs: 500 }),
        midi.tempo(60, { atMs: 1000 }),
      ),
      midi.track(
        midi.program(6, { channel: 2 }),
        midi.pitchBend(-300, { channel: 2, atMs: 10 }),
        midi.event({ type: 'channelAftertouch', amount: 9 }, { channel: 2, atMs: 20 }),
        midi.event({ type: 'noteAftertouch', noteNumber: 60, amount: 7 }, { channel: 2, atMs: 30 }),
        midi.event({ type: 'lyrics', text: 'la ' }, { atMs: 1500 }),
        midi.pedalDown({ channel: 2 }),
        midi.melody('C4 D4 E4 F4', { channel: 2 }),
        midi.pedalUp({ channel: 2, atMs: 2000 }),
      ),
    ),
  );
  expect(readScore(writeScore(score))).toEqual(score);
});
