import { describe, expect, test } from 'vitest';
import { bandChannels, withPlace } from '../../src/music/band';
import { channelOf, isStrike } from '../../src/music/message';
import { channelStates } from '../support/general-midi';
import {
  chord,
  controller,
  event,
  melody,
  midiFile,
  note,
  pedalDown,
  program,
  track,
  trackName,
} from '../support/midi-file';
import { arranged, sent } from './arranged';

const SPEAKERS = { band: 'speakers' };
const part = (channel, number, key) => [
  program(number, { channel }),
  melody([key, key], { channel }),
];
/** A trumpet on channel 1, a piano on 4, a bass on 5 and drums. Each part's id is its channel less 1. */
const COMBO = [part(0, 56, 'G5'), part(3, 0, 'C4'), part(4, 32, 'C2'), part(9, 0, 'D2')];
const struck = (bytes, settings) => [
  ...new Set(
    sent(bytes, settings)
      .filter((line) => line.includes('down'))
      .map((line) => line.replace(/^\S+ | down/g, '')),
  ),
];

test.each([
  [{}, ['G5', 'C4', 'C2']],
  [{ band: 'keys' }, ['G5', 'C4', 'C2']],
  [{ band: 'off' }, ['C4']],
  [SPEAKERS, ['C4', 'G5 @16', 'C2 @5', 'D2 @10']],
  [{ ...SPEAKERS, channel: 3 }, ['C4 @3', 'G5', 'C2 @16', 'D2 @10']],
  [{ ...SPEAKERS, channel: 8 }, ['C4 @8', 'G5', 'C2 @5']],
  [{ ...SPEAKERS, transpose: 2 }, ['D4', 'A5 @16', 'D2 @5', 'D2 @10']],
  [{ band: 'off', kind: 'general-midi' }, ['G5', 'C4 @4', 'C2 @5', 'D2 @10']],
])('with %j, a band plays %j', (settings, expected) => {
  expect(struck(midiFile(COMBO), settings)).toEqual(expected);
});

test('the band has every channel but the keys’ and the two after it', () => {
  expect(bandChannels({ channel: 1 })).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
  expect(bandChannels({ channel: 4 })).toEqual([0, 1, 2, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
});

describe('the listener’s choice for a part', () => {
  test.each([
    [{ ...SPEAKERS, keyParts: [0] }, ['G5', 'C4', 'C2 @5', 'D2 @10']],
    [{ ...SPEAKERS, speakerParts: [3], mutedParts: [0, 9] }, ['C4 @4', 'C2 @5']],
    [{ ...SPEAKERS, keyParts: [0], pianoPartsOnly: true }, ['C4']],
    [{ band: 'off', keyParts: [4, 9] }, ['C4', 'C2']],
    [{ band: 'keys', speakerParts: [0, 9] }, ['G5', 'C4', 'C2']],
  ])('in %j gives %j', (settings, expected) => {
    expect(struck(midiFile(COMBO), settings)).toEqual(expected);
  });

  test('replaces the one before it', () => {
    const choices = withPlace({ mutedParts: [1, 2] }, 1, 'keys');
    expect(choices).toMatchObject({ mutedParts: [2], keyParts: [1], speakerParts: [] });
    expect(withPlace(choices, 1)).toMatchObject({ mutedParts: [2], keyParts: [] });
  });
});

describe('on the speakers', () => {
  test('a moved part takes its program, volume and pedal along, also after a seek', () => {
    const bytes = midiFile(controller(7, 80), pedalDown(), COMBO);
    const { timesMs, controlsAt, channels } = arranged(bytes, SPEAKERS);
    const states = channelStates(controlsAt(timesMs.indexOf(500)));
    expect(states.slice(0, 4)).toEqual([{}, {}, {}, {}]);
    expect(states[15]).toMatchObject({ program: 56, 7: 80, 64: 127 });
    expect(states[4]).toMatchObject({ program: 32, 7: 100 });
    expect(channels).toEqual([0, 4, 9, 15]);
  });

  test('a kit on another channel joins the drums', () => {
    const bytes = midiFile(
      track(note('C4')),
      track(trackName('Snare'), note('D2', { channel: 1 })),
    );
    expect(struck(bytes, SPEAKERS)).toEqual(['C4', 'D2 @10']);
  });

  test('a band that needs more channels than there are loses no note', () => {
    const parts = Array.from({ length: 16 }, (_, channel) =>
      part(channel, channel && 40 + channel, 50 + channel),
    );
    const strikes = [...arranged(midiFile(parts), SPEAKERS).messages].filter(isStrike);
    expect(strikes).toHaveLength(32);
    expect(strikes.filter((strike) => channelOf(strike) < 3)).toHaveLength(2);
  });

  test('the roll shows the keys, and the music starts with the band’s introduction', () => {
    const bytes = midiFile(part(5, 48, 'G4'), note('C4', { atMs: 8000 }));
    const { notesBetween, firstStrikeMs } = arranged(bytes, SPEAKERS);
    expect([firstStrikeMs, notesBetween(0, 9000).map(({ key }) => key)]).toEqual([0, [60]]);
  });
});

describe('a file with no piano part', () => {
  const line = (channel, number, keys, ...more) =>
    track(program(number, { channel }), melody(keys, { channel }), more);
  const PADS = track(program(48), chord('C5 E5 G5'), chord('B4 D5 G5', { atMs: 1000 }));
  const BASS = line(1, 33, 'C2 D2 E2 F2');
  const FLUTE = line(2, 73, 'E5 F5 G5 A5');
  const onKeys = (tracks, band = 'speakers') =>
    struck(midiFile(tracks), { band })
      .filter((key) => !key.includes('@'))
      .join(' ');

  test.each(['speakers', 'off'])('has its melody on the keys with the band set to %s', (band) => {
    expect(onKeys([PADS, BASS, FLUTE], band)).toBe('E5 F5 G5 A5');
  });

  test('takes the part that is named as the melody, or the one that the words are sung to', () => {
    expect(onKeys([PADS, FLUTE, line(3, 66, 'C4 D4 E4 F4', trackName('Melody'))])).toBe(
      'C4 D4 E4 F4',
    );
    const words = [250, 750, 1250].map((atMs) => event({ type: 'lyrics', text: 'la' }, { atMs }));
    const singer = track(
      program(66, { channel: 3 }),
      melody('C4 D4 E4', { atMs: 250, channel: 3 }),
    );
    expect(onKeys([words, FLUTE, singer])).toBe('C4 D4 E4');
  });

  test('passes over a guide part that is silenced', () => {
    const guide = line(3, 80, 'C5 D5 C5 D5 C5 D5', controller(7, 0, { channel: 3 }));
    expect(onKeys([BASS, FLUTE, guide])).toBe('E5 F5 G5 A5');
  });

  test('is played whole with the band off if it is all for one instrument', () => {
    expect(onKeys([line(0, 19, 'C5'), line(1, 19, 'C3')], 'off')).toBe('C5 C3');
  });
});
