import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTitle } from '../../publish/catalog/sources/mutopia/read-title';
import { printTitle } from '../../publish/catalog/title';
import { seeded } from '../support/seeded';

// prettier-ignore
test.each([
  ['Invention 16', 'BWV1200', 'Invention No. 16, BWV 1200'],
  ['Etüde cis-moll', 'Opus 10, No. 4', 'Étude, Op. 10 No. 4 in C-sharp minor'],
  ['Polka in B-dur', 'D.9 (Op. 3, No. 2)', 'Polka, Op. 3 No. 2 in B-flat major, D. 9'],
  ['Galopp As-Dur', 'O 7 n°12', 'Galopp, Op. 7 No. 12 in A-flat major'],
  ['Adagio h-moll', 'KV 540', 'Adagio in B minor, K. 540'],
  ['Romance in Bb Major', '44', 'Romance in B-flat major, Op. 44'],
  ['Toccata f# minor.', 'A remark', 'Toccata in F-sharp minor'],
  ['Mazurka: Op.7, No.3', 'Op. 7', 'Mazurka, Op. 7 No. 3'],
  ["Prelude Op. 8, No. 2 ('Rain')", '', 'Prelude, Op. 8 No. 2 “Rain”'],
  ['Nocturne No. 2', 'Op 15, No 2', 'Nocturne, Op. 15 No. 2'],
  ['30 Studies (No. 4)', 'Op. 849', '30 Studies, Op. 849 No. 4'],
  ['Sonata No. 2 (4th Movement: Rondo)', 'Op. 2, No. 2', 'Sonata No. 2, Op. 2 No. 2: IV. Rondo'],
  ['Sonatina - Second movement', '', 'Sonatina: Movement II'],
  ['Suite (Third Movement - Air)', 'HWV 1', 'Suite, HWV 1: III. Air'],
  ['Vocalise № 1 (slow - fast)', '5', 'Vocalise No. 1 (slow - fast), Op. 5'],
  ['Waldszenen - Abschied', 'O 82 N 9', 'Waldszenen, Op. 82: No. 9, Abschied'],
  ['Album - 30.Abendlied', 'O 5 n°30', 'Album, Op. 5: No. 30, Abendlied'],
  ["St. Peter's Bells (hymntune)", '', 'St. Peter’s Bells'],
  ['LA PALOMA BLANCA', '', 'La Paloma Blanca'],
  ['O Little Town', '', 'O Little Town'],
  ['Opus 50 No. 3', 'Op. 50', 'Op. 50 No. 3'],
])('"%s" of "%s" reads "%s"', (title, opus, printed) => {
  expect(printTitle(readTitle(title, opus))).toBe(printed);
});

test('no title comes out blank or garbled', () => {
  const word = fc.constantFrom(
    ...['Sonata', 'Op. 3', 'No. 20', '-', ':', '(0th Movement)', 'XX.', '(XX)', 'a-moll', '7', '.'],
  );
  const text = (minLength) => fc.array(word, { minLength }).map((words) => words.join(' '));
  const check = (title, opus) => {
    expect(printTitle(readTitle(title, opus))).not.toMatch(/^\s*$|undefined|NaN/);
  };
  fc.assert(fc.property(text(1), text(0), check), seeded(500));
});
