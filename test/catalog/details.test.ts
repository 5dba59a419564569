import { describe, expect, test } from 'vitest';
import { withDetails } from '../../publish/catalog/details';
import { LESSER_VERSIONS } from '../../publish/catalog/details/tables/lesser-versions';
import { chord, event, melody, midiFile } from '../support/midi-file';

const midi = midiFile(melody('C4 D4 E4 F4 G4 A4 B4 C5'));

/** Each argument is a source, and each of its pieces is a title or some fields. */
function detailed(...sources) {
  const pieces = sources.map((source, rank) =>
    source.map((piece, index) => ({
      ...{ catalogId: `${'abc'[rank]}${index + 1}`, composer: 'A. Nobody', genre: 'Romantic' },
      ...{ license: 'Public Domain', midi, title: 'Air' },
      ...(typeof piece === 'string' ? { title: piece } : piece),
    })),
  );
  return Object.fromEntries(withDetails(pieces).map((piece) => [piece.catalogId, piece]));
}

test('a composer has one spelling, and namesakes stay apart', () => {
  const composers = ['F. J. Haydn', 'J. Haydn', 'J. M. Haydn', 'Z. Laté', 'Z. Late'];
  const pieces = composers.map((composer, index) => ({ composer, title: `Air ${index}` }));
  pieces[4].composerName = 'Zoé Laté';
  expect(detailed(pieces)).toMatchObject({
    a1: { composer: 'J. Haydn', composerName: 'Joseph Haydn', composerYears: '1732–1809' },
    a2: { composer: 'J. Haydn', composerName: 'Joseph Haydn' },
    a3: { composer: 'M. Haydn', composerName: 'Michael Haydn' },
    a4: { composer: 'Z. Laté', composerName: 'Zoé Laté' },
    a5: { composer: 'Z. Laté' },
  });
});

test.each(['mutopia', 'piano-midi', 'hymnal', 'mutopia|hymnal', 'mutopia|piano-midi'])(
  'the listed versions each have a best one in a catalog of %s and our arrangements',
  (sources) => {
    const ids = [...new Set(Object.entries(LESSER_VERSIONS).flat(2))];
    const present = ids.filter((id) => new RegExp(`^(starter|${sources})-`).test(id));
    const pieces = detailed(present.map((catalogId) => ({ catalogId, title: catalogId })));
    const bestOf = ({ catalogId, versionOf = catalogId }) => pieces[versionOf];
    expect(Object.values(pieces).filter((piece) => bestOf(piece).versionOf)).toEqual([]);
  },
);

test('a movement has the facts of its work as well as its own', () => {
  const title = 'Sonata No. 2 in B-flat minor, Op. 35: III. Funeral March';
  expect(detailed([{ title, composer: 'F. F. Chopin' }]).a1).toMatchObject({
    year: '1839',
    fame: 3,
    aliases: ['Piano Sonata', 'Marche funèbre'],
    tags: ['sombre', 'funeral'],
  });
});

describe('versions', () => {
  test('are matched by opus and number, however their titles are worded', () => {
    const pieces = detailed(
      ['Lyric Pieces, Op. 5: No. 3, Dance', 'Waltz, Op. 7'],
      ['Dance in D minor, Op. 5 No. 3', 'Song, Op. 5 No. 4', 'Waltz, Op. 7'],
    );
    expect(Object.values(pieces).map(({ title, versionOf }) => [title, versionOf])).toEqual([
      ['Lyric Pieces, Op. 5: No. 3, Dance', undefined],
      ['Dance in D minor, Op. 5 No. 3', 'a1'],
      ['Waltz, Op. 7', undefined],
      ['Waltz, Op. 7 (other version)', 'a2'],
      ['Song, Op. 5 No. 4', undefined],
    ]);
  });

  test('of a hymn need not agree on its composer, and share what is known of it', () => {
    const { a1, b1, b2 } = detailed(
      [{ title: 'Evening Song', genre: 'Hymns' }, { title: 'Ave Verum' }],
      [
        {
          title: 'Evening Song (Vesper)',
          genre: 'Hymns',
          composer: 'Traditional',
          tags: ['easter'],
        },
        { title: 'Ave Verum', composer: 'B. Other' },
      ],
    );
    expect([b1.versionOf, b2.versionOf, a1.tags]).toEqual(['a1', undefined, ['easter']]);
  });

  test('keep their order when they are published again', () => {
    const tunes = ['Evening (Abbey)', 'Evening (Vesper)'].map((title, fame) => ({ title, fame }));
    const first = detailed(tunes);
    expect(first.a1.versionOf).toBe('a2');
    expect(detailed([first.a1, first.a2])).toEqual(first);
  });

  test('take their own title back when the better one has gone', () => {
    const { b1 } = detailed(['Waltz, Op. 7'], ['Waltz, Op. 7']);
    expect(detailed([b1]).b1).toMatchObject({ title: 'Waltz, Op. 7', versionOf: undefined });
  });
});

describe('a work', () => {
  const sonata = (...numerals) => numerals.map((numeral) => `Sonata, Op. 1: ${numeral}. Allegro`);

  test('is made of the best version of each movement, and keeps the gap of a missing one', () => {
    const { a1, b1, b2, b3 } = detailed(sonata('II'), sonata('I', 'II', 'IV'));
    const work = { workId: 'nobody-sonata-op-1', workTitle: 'Sonata, Op. 1', movementCount: 4 };
    expect([b1, a1, b3]).toMatchObject([1, 2, 4].map((movement) => ({ ...work, movement })));
    expect(b2.workId).toBeUndefined();
  });

  test('is not made of an album, whose pieces may be shuffled apart', () => {
    const { a1 } = detailed(['Album, Op. 2: No. 1, Dawn', 'Album, Op. 2: No. 2, Dusk']);
    expect(a1).toMatchObject({ workTitle: 'Album, Op. 2', workId: undefined });
  });
});

test.each([
  [
    { title: 'Sunny Rag', genre: 'Folk' },
    { genre: 'Folk', period: 'ragtime' },
  ],
  [{ title: 'March of the Mice' }, { genre: 'Romantic', period: 'march' }],
  [{ title: 'Funeral March in A minor' }, { period: 'romantic' }],
  [{ composer: 'C. Czerny' }, { genre: 'Studies', period: 'classical' }],
  [{ composer: 'F. Chopin', title: 'Étude, Op. 10 No. 3' }, { genre: 'Romantic' }],
  [{ composer: 'C. Debussy', genre: 'Modern' }, { period: 'impressionist' }],
  [{ suggestedTempoPct: 150 }, { notesPerSecond: 3 }],
])('%j is given %j', (piece, details) => {
  expect(detailed([piece]).a1).toMatchObject(details);
});

test.each([
  ['its title', 'Waltz in A-flat major', 0, 'C3 E4 G4', 'A-flat major'],
  ['its signature and last chord', 'Waltz', 4, 'C#3 E4 G#4', 'C-sharp minor'],
  ['nothing, if it ends away from its signature', 'Waltz', 4, 'G#2 C4 D#4', undefined],
])('the key of a piece comes from %s', (_, title, sharps, ending, key) => {
  const file = midiFile(event({ type: 'keySignature', key: sharps, scale: 0 }), chord(ending));
  expect(detailed([{ title, midi: file }]).a1.key).toBe(key);
});
