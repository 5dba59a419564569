import { expect, test } from 'vitest';
import { Queue } from '../../src/playback/queue';
import { splitTitle } from '../../src/ui/format';
import { isNewQueue } from '../../src/ui/player/queue/queue-fold';
import { fontSizeToFit } from '../../src/ui/player/words/fit-line';

test.each([
  ['Sonata, Hob. XVI:28: III. Presto', 'Sonata, Hob. XVI:28', 'III. Presto'],
  [
    'The Four Seasons – Spring: I. Allegro – Largo',
    'The Four Seasons – Spring',
    'I. Allegro – Largo',
  ],
  ['Beethoven - Pathetique - 2nd movement', 'Beethoven - Pathetique', '2nd movement'],
  ['Praise My Soul the King of Heaven', undefined, 'Praise My Soul the King of Heaven'],
  ['Carmen: Habanera', undefined, 'Carmen: Habanera'],
])('%s is divided into its work and its name', (title, work, name) => {
  expect(splitTitle(title)).toEqual({ work, name });
});

test.each([
  ['the same list again', (queue) => queue.replace(['a', 'b', 'c'], false), true],
  ['the next piece', (queue) => queue.goTo(1), false],
  ['a shuffle', (queue) => queue.setShuffle(true), false],
  ['removing the current piece', (queue) => queue.remove([queue.current()]), false],
  ['a piece put before it', (queue) => queue.place(queue.newEntries(['d']), 'current'), false],
])('whether %s makes a new queue', (_, change, isNew) => {
  const queue = new Queue(() => undefined);
  queue.replace(['a', 'b', 'c'], false);
  const before = queue.state.getState();
  change(queue);
  expect(isNewQueue(queue.state.getState(), before)).toBe(isNew);
});

test('lines of a usual length share one size, and only wider ones are set smaller', () => {
  const sizeOf = (text) => fontSizeToFit(text, 1100, 260);
  const long = 'The little Lord Jesus laid down His sweet head';
  expect(sizeOf('Amen')).toBe(sizeOf('Silent night, holy night,'));
  expect(sizeOf(long)).toBeLessThan(sizeOf('Amen'));
  expect(sizeOf(long.toUpperCase())).toBeLessThan(sizeOf(long));
  expect(fontSizeToFit('Supercalifragilistic', 350, 400)).toBeLessThan(
    fontSizeToFit('Amen', 350, 400),
  );
});
