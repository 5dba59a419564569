import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CatalogOrder, plainText, sortKey, surnameOf } from '../../src/catalog/order';
import { seeded } from '../support/seeded';

const sorted = (texts) => texts.toSorted((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

test.each([
  ['Invention No. 2', 'Invention No. 10', 'Invention No. 010b', 'Inventions'],
  ['Eroica', 'Étude', 'eventide', 'Łódź', 'Lullaby'],
  ['Suite: IV. Aria', 'Suite: V. Menuet', 'Suite: IX. Gigue', 'Suite: XIV. Air'],
  ['Suite:\u00A0I.\u00A0Prelude', 'Suite: II. Air'],
  ['When All Is Still', 'When I Survey'],
  ['La Traviata', '“Lady”', 'L’Arabesque'],
])('%s comes before %s', (...texts) => expect(sorted(texts.toReversed())).toEqual(texts));

test('numbers sort by their value', () => {
  const inOrder = (a, b) => sortKey(`No. ${a}, x`) < sortKey(`No. ${b}, x`) === a < b;
  fc.assert(fc.property(fc.nat(), fc.nat(), inOrder), seeded(200));
});

test('plain text keeps other scripts', () => {
  expect(plainText('  L´Étude №3 — Вальс, 月光! ')).toBe('letude no3 вальс 月光');
});

test.each([
  ['J. S. Bach', 'Bach'],
  ['J.S. Bach', 'Bach'],
  ['Bach, J. S.', 'Bach'],
  ['C.-V. Alkan', 'Alkan'],
  ['L. van Beethoven', 'Beethoven'],
  ['Ludwig van Beethoven', 'Beethoven'],
  ['R. Vaughan Williams', 'Vaughan Williams'],
  ['L.\u00A0van\u00A0Beethoven', 'Beethoven'],
  ['J. Strauss Jr.', 'Strauss'],
  ['L. Streabbog (J. L. Gobbaerts)', 'Streabbog'],
  ['Traditional', 'Traditional'],
])('%s is filed under %s', (composer, surname) => expect(surnameOf(composer)).toBe(surname));

test('composers who share a surname are kept apart', () => {
  const pieces = [
    { composer: 'C. P. E. Bach', title: 'Rondo' },
    { composer: 'J. S. Bach', title: 'Air' },
    { composer: 'J. S. Bach', title: 'Toccata' },
    { composer: 'A. Bachmann', title: 'Air' },
  ];
  const order = new CatalogOrder();
  pieces.toReversed().forEach((piece) => order.add(piece));
  expect(order.sorted()).toEqual(pieces);
});
