import { isStrike } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { sectionAt, sectionsOf } from '../../src/music/verses/sections';
import { withVerses } from '../../src/music/verses/with-verses';
import { wordsOf } from '../../src/music/words/words';
import { groupBy } from '../../src/runtime/grouping';
import { atOnce } from '../../src/runtime/steps';

const MELODY_TRACK = 1;

/** A published piece with every verse that it has words for. */
export const withAllVerses = ({ midi, verses }) =>
  atOnce(withVerses(readScore(midi), { verses: verses.withWords }));

/** The words of each verse, with a slash between its lines. */
export function versesOf(score) {
  const sections = sectionsOf(score);
  const verses = groupBy(wordsOf(score), ({ atMs }) => sectionAt(sections, atMs).verse);
  return [...verses.values()].map((lines) => lines.map(({ text }) => text).join(' / '));
}

export function syllablesOffTheMelody(score) {
  const isMelody = (_, index) =>
    score.tracks[index] === MELODY_TRACK && isStrike(score.messages[index]);
  const melodyMs = new Set(score.timesMs.filter(isMelody));
  // Taking each note away also finds two syllables on one note.
  return wordsOf(score).flatMap((line) =>
    line.syllables.filter(({ atMs }) => !melodyMs.delete(atMs)),
  );
}
