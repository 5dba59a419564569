import { metreAt } from '../../src/music/beats';
import { isNoteOff, isStrike } from '../../src/music/message';
import type { Passage } from '../../src/music/verses/hymn';

/** The last phrase of a tune takes up between these shares of it. */
const SHARE = { least: 0.12, most: 0.35 };
/** A short tune may pause only half-way, so a phrase of this many chords is never too long. */
const SHORT_PHRASE_CHORDS = 20;
/** The note that ends a phrase is at least this many times as long as the tune's median note. */
const PHRASE_END_LENGTH = 2;

/** Where the last phrase begins: after a note that is longer than any in it but the final one. */
function startOfLastPhrase({ events, lengthQuarters }: Passage): number | undefined {
  const strikes = events.filter(({ message }) => isStrike(message));
  const releases = events.filter(({ message }) => isNoteOff(message));
  const [first, ...places] = new Set(strikes.map(({ atQuarters }) => atQuarters));
  const steps = places.map((place, index) => place - (places[index - 1] ?? first!));
  const medianStep = [...steps].sort((a, b) => a - b)[steps.length >> 1]!;

  return places.findLast((place, index) => {
    const share = 1 - place / lengthQuarters;
    const step = steps[index]!;
    const isNothingHeld =
      strikes.filter(({ atQuarters }) => atQuarters < place).length ===
      releases.filter(({ atQuarters }) => atQuarters <= place).length;
    return (
      share >= SHARE.least &&
      (share <= SHARE.most || places.length - index <= SHORT_PHRASE_CHORDS) &&
      isNothingHeld &&
      step >= PHRASE_END_LENGTH * medianStep &&
      steps.slice(index + 1).every((later) => later < step)
    );
  });
}

/**
 * The last phrase of a verse, which is a hymn's usual introduction. It is undefined where the rhythm
 * does not show where that phrase begins.
 */
export function lastPhraseOf(verse: Passage): Passage | undefined {
  const start = startOfLastPhrase(verse);
  if (start === undefined) return undefined;
  // The programs, tempos and signatures that come before the phrase all move to its start.
  const moved = <Item extends { readonly atQuarters: number }>(items: readonly Item[]): Item[] =>
    items.map((item) => ({ ...item, atQuarters: Math.max(0, item.atQuarters - start) }));
  const events = verse.events.filter(({ atQuarters, message }) =>
    isNoteOff(message) ? atQuarters > start : atQuarters >= start || !isStrike(message),
  );

  // The phrase may begin in the middle of a bar, so the next bar line is stated.
  const metre = metreAt(verse, start);
  const barQuarters = (4 * metre.beats) / metre.beatUnit;
  const bars = Math.ceil((start - metre.atQuarters) / barQuarters);
  const metres = [{ ...metre, atQuarters: metre.atQuarters + bars * barQuarters }, ...verse.metres];
  return {
    lengthQuarters: verse.lengthQuarters - start,
    events: moved(events),
    tempos: moved(verse.tempos),
    metres: moved(metres.sort((a, b) => a.atQuarters - b.atQuarters)),
    keySignatures: moved(verse.keySignatures),
  };
}
