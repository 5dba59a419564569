import type { Steps } from '../../runtime/steps';
import { msAt, tempoMapOf } from '../beats';
import { withEvents } from '../edit-score';
import { roomForEvents, type Score, type TimedText } from '../score';
import { hymnOf, spareWords, type Hymn, type Lyric, type Passage } from './hymn';
import { INTRODUCTION, markerOf } from './sections';
import { LAST_VERSE_STRETCH, type VerseChoice } from './verse-choice';

type PlacedText = Lyric & Pick<TimedText, 'kind'>;

function broadened(verse: Passage): Passage {
  const tempos = verse.tempos.map(({ atQuarters, quarterMs }) => {
    return { atQuarters, quarterMs: quarterMs * LAST_VERSE_STRETCH };
  });
  return { ...verse, tempos };
}

function textsOf({ words }: Hymn, verse: number, count: number): PlacedText[] {
  const marker: PlacedText = { atQuarters: 0, kind: 'marker', track: 0, text: markerOf(verse) };
  if (verse === INTRODUCTION) return [marker];
  const sung = words.get(words.size === 1 ? 1 : verse) ?? [];
  const unplayed = verse === 1 ? [...words].filter(([number]) => number > count) : [];
  return [
    marker,
    ...sung.map((lyric): PlacedText => ({ ...lyric, kind: 'lyric' })),
    ...unplayed.flatMap(([number, lyrics]) =>
      lyrics.map((it): PlacedText => ({ ...it, kind: 'text', text: spareWords(number, it.text) })),
    ),
  ].sort((a, b) => a.atQuarters - b.atQuarters);
}

/**
 * The score with the chosen introduction and number of verses, a breath between them, and a broader
 * last verse. Its parts stay the same. A score that is not in verses comes back as it is.
 */
export function* withVerses(score: Score, choice: VerseChoice): Steps<Score> {
  const isChosen = choice.verses !== undefined || choice.introduction === false;
  const hymn = isChosen && hymnOf(score);
  if (!hymn) return score;
  yield;
  return yield* writeOutVerses(score, hymn, choice);
}

/** Replaces the music and the texts of `score` with those of `hymn`, in the chosen verses. */
export function* writeOutVerses(score: Score, hymn: Hymn, choice: VerseChoice): Steps<Score> {
  const count = choice.verses ?? hymn.count;
  const plan: { verse: number; passage: Passage; start: number }[] = [];
  let start = 0;
  const first = hymn.introduction && choice.introduction !== false ? INTRODUCTION : 1;
  for (let verse = first; verse <= count; verse++) {
    const plain = verse === INTRODUCTION ? hymn.introduction! : hymn.verse;
    plan.push({ verse, passage: verse > 1 && verse === count ? broadened(plain) : plain, start });
    start += plain.lengthQuarters + hymn.breathQuarters;
  }
  const joined = <Item extends { readonly atQuarters: number }>(
    itemsOf: (section: (typeof plan)[number]) => readonly Item[],
  ): Item[] =>
    plan.flatMap((section) =>
      itemsOf(section).map((item) => ({ ...item, atQuarters: section.start + item.atQuarters })),
    );

  const tempos = tempoMapOf(
    joined(({ passage }) => passage.tempos).filter(
      ({ quarterMs }, index, all) => quarterMs !== all[index - 1]?.quarterMs,
    ),
  );
  const metres = joined(({ passage }) => passage.metres);
  const keySignatures = joined(({ passage }) => passage.keySignatures);
  const texts = joined(({ verse, passage }) =>
    // Words that run on after the music would fall among those of the next verse.
    textsOf(hymn, verse, count).filter(({ atQuarters }) => atQuarters <= passage.lengthQuarters),
  ).map(({ atQuarters, ...text }) => ({ ...text, atMs: msAt({ tempos }, atQuarters) }));

  const length = plan.reduce((sum, { passage }) => sum + passage.events.length, 0);
  const { timesMs, messages, tracks } = roomForEvents(length);
  let index = 0;
  for (const section of plan) {
    yield;
    for (const { atQuarters, message, track } of section.passage.events) {
      timesMs[index] = msAt({ tempos }, section.start + atQuarters);
      messages[index] = message;
      tracks[index++] = track;
    }
  }
  const rebuilt = { ...score, tempos, metres, keySignatures, texts };
  return yield* withEvents(rebuilt, { timesMs, messages, tracks });
}
