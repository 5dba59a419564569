import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { suggestedTempoPctOf } from '../../publish/catalog/sources/mutopia/tempo';
import { event, midiFile, note, tempo } from '../support/midi-file';
import { scratch } from '../support/scratch';
import { archiveFiles, buildMutopia, tune } from './archive';

const QUARTER = 500;

function music({ metre = '4/4', bpm = 60, notesAQuarter = 1, more = [] }) {
  const [numerator, denominator] = metre.split('/').map(Number);
  const notes = tune(1, { everyMs: QUARTER / notesAQuarter, velocity: 64 });
  return midiFile(
    tempo(bpm),
    event({ type: 'timeSignature', numerator, denominator }),
    notes,
    more,
  );
}

const suggestionFor = ({ title = 'Air', composer = 'A. Early', genre = 'Baroque', ...written }) =>
  suggestedTempoPctOf({ title, composer, genre, midi: music(written) });

test.each([
  ['a tempo word', { title: 'Sonata: III. Presto agitato' }, 250],
  ['a dance', { title: 'Suite: V. Bourrée', metre: '2/2' }, 280],
  ['a dance in short notes', { title: 'Suite: V. Bourrée', metre: '2/2', notesAQuarter: 4 }, 150],
  ['a hymn', { genre: 'Hymns' }, 160],
  ['a hymn in half notes', { genre: 'Hymns', metre: '3/2', notesAQuarter: 0.5 }, 260],
  ['a rag', { genre: 'Ragtime', metre: '2/4', notesAQuarter: 2 }, 125],
  ['a known piece', { composer: 'J. S. Bach', title: 'Goldberg, BWV 988: Variation 25' }, 50],
  ['a known mistake', { composer: 'J.-P. Rameau', title: 'Tambourin', bpm: 80 }, 225],
])('a tempo is suggested for %s', (_, piece, pct) => {
  expect(suggestionFor(piece)).toBe(pct);
});

test.each([
  ['a title that says nothing', {}],
  ['a tempo that the typesetter chose', { title: 'Presto', bpm: 72 }],
  ['a tempo that changes', { title: 'Presto', more: tempo(140, { atMs: 2000 }) }],
  ['a slow introduction', { title: 'Sonata: I. Adagio – Allegro' }],
  ['a movement of a work named after a dance', { title: 'Gavotte and Variations: No. 3' }],
  ['a dance in a metre that is not its own', { title: 'Minuet' }],
  ['notes that are quick already', { genre: 'Hymns', notesAQuarter: 2 }],
  ['a mistake that has been mended', { composer: 'J.-P. Rameau', title: 'Tambourin', bpm: 200 }],
])('none is suggested for %s', (_, piece) => {
  expect(suggestionFor(piece)).toBeUndefined();
});

test('none is suggested for a single note', () => {
  const midi = midiFile(
    tempo(60),
    event({ type: 'timeSignature', numerator: 4, denominator: 4 }),
    note('C4'),
  );
  expect(
    suggestedTempoPctOf({ title: 'Presto', composer: 'A', genre: 'Folk', midi }),
  ).toBeUndefined();
});

test('the suggestion is published beside the file, which keeps its own times', async () => {
  const midi = music({});
  const out = scratch();
  const from = scratch(archiveFiles([{ title: 'Presto', midi }]));
  const { entries } = await buildMutopia({ from, out });
  expect(entries).toMatchObject([{ suggestedTempoPct: 250, durationMs: 16_000 }]);
  expect(readFileSync(`${out}/${entries[0].fileUrl}`).equals(midi)).toBe(true);
});
