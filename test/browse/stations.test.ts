import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateStation } from '../../dev/tools/station/simulate';
import { mean } from '../../publish/fitting/statistics';
import { THEME_NAMES } from '../../src/library/browse/themes';
import { seeded } from '../support/seeded';
import { browserOf, numbered } from './pieces';

const poolOf = (browser, name) =>
  browser
    .station(name)
    .candidates()
    .map((it) => it.piece.catalogId);
/** The bare record lasts 86 seconds. */
const first = (count, browser, name, seed = 1) =>
  simulateStation(browser.station(name), count * 2, seed).slice(0, count);
const steps = (pieces, measure) => pieces.slice(1).map((piece, at) => measure(pieces[at], piece));

test('each theme takes its own kind of music', () => {
  const slow = { notesPerSecond: 4, loudness: 50 };
  const browser = browserOf({
    nocturne: { ...slow, fame: 3 },
    waltz: { notesPerSecond: 7, loudness: 58 },
    chorale: { notesPerSecond: 4, loudness: 90 },
    toccata: { notesPerSecond: 13, loudness: 70, fame: 2 },
    rag: { notesPerSecond: 11, genre: 'Ragtime' },
    hymn: { ...slow, genre: 'Hymns' },
    carol: { ...slow, genre: 'Hymns', tags: ['christmas'], fame: 3 },
    bridal: { ...slow, tags: ['wedding'] },
    birthday: { ...slow, tags: ['birthday'], fame: 3 },
    rhyme: { ...slow, tags: ['lullaby', 'nursery'], fame: 3 },
    anthem: { ...slow, tags: ['anthem'], fame: 3 },
    lament: { notesPerSecond: 7, tags: ['sombre'] },
    drill: { ...slow, genre: 'Studies', fame: 3, tags: ['christmas', 'ragtime'] },
    copy: { ...slow, fame: 3, versionOf: 'nocturne' },
  });
  expect(Object.fromEntries(THEME_NAMES.map((name) => [name, poolOf(browser, name)]))).toEqual({
    dinner: ['nocturne', 'waltz'],
    familiar: ['nocturne', 'toccata'],
    quiet: ['nocturne'],
    lively: ['toccata', 'rag'],
    christmas: ['carol'],
    hymns: ['hymn'],
    ragtime: ['rag'],
  });
});

test('an index without the newer fields still keeps out drills, carols and fast pieces', () => {
  const browser = browserOf({
    invention: {},
    presto: { sizeBytes: 12_000 },
    czerny: { composer: 'C. Czerny', genre: 'Romantic' },
    diabelli: { composer: 'A. Diabelli', title: 'Sonatina, Op. 163 No. 1' },
    clementi: { title: 'The Art of Playing on the Piano Forte, Op. 42: No. 3' },
    carol: { title: 'Silent Night (Stille Nacht)', genre: 'Hymns' },
    march: { title: 'Sonata No. 2: III. Marche funèbre' },
  });
  expect(poolOf(browser, 'dinner')).toEqual(['invention']);
  expect(poolOf(browser, 'lively')).toEqual(['presto']);
  expect(poolOf(browser, 'christmas')).toEqual(['carol']);
  expect(poolOf(browser, 'C. Czerny')).toEqual([]);
});

test("a composer's station leaves out the carols, unless the composer wrote nothing else", () => {
  const browser = browserOf({
    song: { composer: 'F. Mendelssohn' },
    hark: { composer: 'F. Mendelssohn', tags: ['christmas'] },
    night: { composer: 'F. X. Gruber', tags: ['christmas'] },
  });
  expect(poolOf(browser, 'F. Mendelssohn')).toEqual(['song']);
  expect(poolOf(browser, 'F. X. Gruber')).toEqual(['night']);
  expect(browser.station('constructor')).toBeUndefined();
});

test('a station plays every piece before any again, and never the same one twice running', () => {
  const fames = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 2, maxLength: 30 });
  const property = fc.property(fames, fc.nat(), (fame, seed) => {
    const browser = browserOf(numbered(fame.length, (at) => ({ fame: fame[at] })));
    const played = first(3 * fame.length, browser, 'dinner', seed);
    for (let from = 0; from < played.length; from += fame.length) {
      expect(new Set(played.slice(from, from + fame.length)).size).toBe(fame.length);
    }
    expect(steps(played, (one, next) => one === next)).not.toContain(true);
  });
  fc.assert(property, seeded(100));
});

test('a station opens with a famous piece and favours the well known', () => {
  const browser = browserOf(numbered(300, (at) => ({ fame: at % 10 === 0 ? 3 : 0 })));
  for (const seed of [1, 2, 3, 4, 5]) {
    const played = first(20, browser, 'dinner', seed);
    expect(played[0].fame).toBe(3);
    expect(played.filter(({ fame }) => fame === 3).length).toBeGreaterThan(10);
  }
});

test('a station varies its composers, though one of them wrote half of its pieces', () => {
  const browser = browserOf(numbered(400, (at) => ({ composer: at % 2 ? 'Bach' : `C${at % 40}` })));
  const again = steps(first(100, browser, 'dinner'), (one, next) => one.composer === next.composer);
  expect(again.filter(Boolean).length).toBeLessThan(3);
});

test('a station keeps to small steps in loudness', () => {
  // Chosen at random, these would differ by 20 on average.
  const browser = browserOf(numbered(600, (at) => ({ fame: 2, loudness: 30 + (at % 60) })));
  const step = (one, next) => Math.abs(one.loudness - next.loudness);
  expect(mean(steps(first(100, browser, 'familiar'), step))).toBeLessThan(8);
});
