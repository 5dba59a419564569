import { perform } from '../../src/music/performing/perform';
import { readScore } from '../../src/music/read-score';
import { chord, event, melody, midiFile, note, track } from '../support/midi-file';
import { compare } from './listening';

export const BAR_MS = 2000;
const TUNE = [
  'E5 D5 C5 E5',
  'F5 A5 G5 F5',
  'D5 G5 F5 D5',
  'C5',
  'G5 E5 C6 G5',
  'A5 F5 C5 A5',
  'G5 F5 D5 B4',
  'C5',
];
const [TONIC, SUBDOMINANT, DOMINANT] = ['C2 G2 E3 G3', 'F2 C3 A3 C4', 'G2 D3 B3 D4'];
const HARMONIES = [TONIC, SUBDOMINANT, DOMINANT, TONIC];

/**
 * Two phrases of four bars, `times` over: a tune in the first track above broken chords in the
 * second. `velocityAt` gives the velocity for each bar, and `more` goes into the first track.
 */
export function song({ times = 2, velocityAt = () => 64, more = [] } = {}) {
  const bars = Array.from({ length: 8 * times }, (_, bar) => bar);
  const where = (bar) => ({ atMs: bar * BAR_MS, velocity: velocityAt(bar) });
  const accompaniment = (bar, keys = HARMONIES[bar % 4]) =>
    bar === bars.length - 1
      ? chord(keys, { ...where(bar), forMs: BAR_MS, channel: 1 })
      : melody(`${keys} ${keys}`, { ...where(bar), everyMs: 250, channel: 1 });
  return [
    track(
      more,
      bars.map((bar) =>
        melody(TUNE[bar % 8], { ...where(bar), everyMs: bar % 4 === 3 ? BAR_MS : 500 }),
      ),
    ),
    track(bars.map((bar) => accompaniment(bar))),
  ];
}

/** Scales in sixteenths over a bass that walks in eighths. */
export function invention() {
  const scale = 'C5 D5 E5 F5 G5 A5 G5 F5 E5 F5 G5 F5 E5 D5 C5 B4';
  const bars = Array.from({ length: 12 }, (_, bar) => bar * BAR_MS);
  return [
    track(
      bars.map((atMs) => melody(scale, { atMs, everyMs: 125 })),
      note('C5', { atMs: 12 * BAR_MS }),
    ),
    track(
      bars.map((atMs) => melody('C3 D3 E3 C3 G3 F3 G3 G2', { atMs, everyMs: 250, channel: 1 })),
    ),
  ];
}

/** Two verses of block chords, with a rest of two beats between them. */
export function hymn() {
  const chords = [
    'C3 G3 E4 C5',
    'F3 A3 F4 C5',
    'G3 B3 D4 G4',
    'A2 A3 E4 C5',
    'F3 A3 D4 D5',
    'G2 G3 D4 B4',
    'C3 G3 E4 C5',
  ];
  const verse = (atMs) =>
    [...chords, ...chords].map((keys, beat) => chord(keys, { atMs: atMs + beat * 500 }));
  return [track(verse(0), verse(4 * BAR_MS))];
}

/** The same tracks with each event changed. */
export const edited = (tracks, change) =>
  tracks.map(({ events }) =>
    track(events.map((each, index) => ({ ...each, ...change(each, index) }))),
  );

export const lyric = (text, atMs) => event({ type: 'lyrics', text }, { atMs });

export function played(tracks, options = {}) {
  const score = readScore(midiFile(tracks));
  const performed = perform(score, {
    period: 'romantic',
    expression: 'full',
    speed: 1,
    ...options,
  });
  return { score, performed, ...compare(score, performed, options.speed) };
}
