import { expect, test } from 'vitest';
import { reduceToPiano } from '../../publish/catalog/sources/mutopia/reduce';
import { isStrike, keyOf, valueOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { keyNumber, melody, midiFile, program, track } from '../support/midi-file';

const part = (channel, keys, options) =>
  track(program(40, { channel }), melody(keys, { channel, ...options }));
const reduced = (reduction, ...parts) =>
  readScore(reduceToPiano(readScore(midiFile(...parts)), reduction));
const keysOf = ({ messages }) => Array.from(messages.filter(isStrike), keyOf);
const keys = (names) => names.split(' ').map(keyNumber);

test('the melody is struck harder, a doubled note once, and every part on the piano', () => {
  const reduction = { isMelody: (note) => note.part === 0, octaves: { 1: -1 }, withoutPart: 2 };
  const score = reduced(reduction, part(3, 'C4 E4'), part(4, 'C5 G4'), part(5, 'D2 D2'));
  expect(keysOf(score)).toEqual(keys('C4 E4 G3'));
  expect(Array.from(score.messages.filter(isStrike), valueOf)).toEqual([74, 74, 64]);
  expect(score.parts.map(({ kind }) => kind)).toEqual(['piano', 'piano']);
});

test('a tremolo that is too quick for a key keeps its notes on the stronger beats', () => {
  const { timesMs, messages } = reduced({}, part(0, 'G3 G3 G3 G3 G3', { atMs: 125, everyMs: 125 }));
  expect([...timesMs.filter((_, index) => isStrike(messages[index]))]).toEqual([250, 500]);
});

test('a da capo is played out at the given tempo, and its last note is held', () => {
  const score = reduced({ form: '0-4 0-2', tempo: 60 }, part(0, 'C4 D4 E4 F4'));
  expect(keysOf(score)).toEqual(keys('C4 D4 E4 F4 C4 D4'));
  expect(score.durationMs).toBe(7000);
});

test('an edition of another length is played as it stands', () => {
  const scale = 'C4 D4 E4 F4 G4 A4 B4 C5';
  expect(keysOf(reduced({ form: '0-4 0-2' }, part(0, scale)))).toEqual(keys(scale));
});
