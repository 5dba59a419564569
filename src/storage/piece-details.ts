import * as v from 'valibot';
import { ADJUSTMENT_LIMITS } from '../music/adjustments';
import { PERIODS } from '../music/performing/period';
import { VERSE_LIMITS } from '../music/verses/verse-choice';
import { count, text, whole, within } from './field-schemas';

// A new catalog field is added here and nowhere else. The index, its cache, the stored records, the
// backups and the songs on screen all take their fields from these two lists.

/** A piece plays without this field, so a bad value costs only the value. */
const extra = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);
const ordinal = v.pipe(whole, v.minValue(1));

/** These describe the music, so they hold for any edition of its file. */
const MUSIC_FIELDS = {
  // It becomes the name of a file.
  catalogId: v.pipe(v.string(), v.regex(/^[a-z0-9][\w.-]{0,119}$/i)),
  title: text,
  /** The name as a row shows it, such as "J. S. Bach". It is the same in all of a composer's pieces. */
  composer: text,
  genre: text,
  /** The full name, such as "Johann Sebastian Bach". */
  composerName: extra(text),
  /** The years of birth and death, such as "1685–1750". */
  composerYears: extra(text),
  /** The movements of one work share this, and `movement` numbers them from 1. */
  workId: extra(text),
  movement: extra(ordinal),
  /** The title of the whole work. Each movement's own `title` begins with it. */
  workTitle: extra(text),
  /** How many movements the composer wrote, which may be more than the catalog has. */
  movementCount: extra(ordinal),
  /** When it was composed, such as "1801" or "c. 1720". */
  year: extra(text),
  /** The key in words, such as "C-sharp minor". */
  key: extra(text),
  /** Other names that people search for, such as nicknames, English titles and tune names. */
  aliases: extra(v.array(text)),
  /** Seasons, occasions and moods, in lower case, such as `christmas`, `wedding` and `sombre`. */
  tags: extra(v.array(text)),
  /** It is 3 if everyone knows the piece, 2 if music lovers do, and 1 if pianists do. */
  fame: extra(within({ min: 0, max: 3 })),
  /** Where the catalog has a better version of the same music, this is that version's `catalogId`. */
  versionOf: extra(text),
};

/** These describe one edition of the file, so a download keeps its own when the edition changes. */
export const EDITION_FIELDS = {
  /** The length of the file at its own tempo. */
  durationMs: count,
  license: text,
  attribution: extra(text),
  // The Licenses screen opens it.
  sourceUrl: extra(v.pipe(text, v.regex(/^https?:\/\/\S+$/))),
  /** The artwork, as `artworkOf` encodes it. */
  artwork: extra(v.pipe(v.string(), v.maxLength(1000))),
  /** For a file whose own tempo is wrong, the right one as a percentage of it. */
  suggestedTempoPct: extra(within(ADJUSTMENT_LIMITS.tempoPct)),
  /** How the app performs the piece. A file that is already a performance has none. */
  period: extra(v.picklist(PERIODS)),
  /** Only a piece that is played in verses has this. `VerseDetails` explains its fields. */
  verses: extra(
    v.object({
      count: within(VERSE_LIMITS),
      withWords: count,
      verseMs: count,
      breathMs: count,
      introductionMs: count,
    }),
  ),
  /** The mean number of strikes in a second, at the suggested tempo. */
  notesPerSecond: extra(v.pipe(v.number(), v.finite(), v.minValue(0))),
  /** The mean velocity, as the piece is heard by default. */
  loudness: extra(within({ min: 1, max: 127 })),
};

export const pieceDetailsSchema = v.object({ ...MUSIC_FIELDS, ...EDITION_FIELDS });

/** What the catalog says about a piece, apart from how to fetch its file. */
export type PieceDetails = Readonly<v.InferOutput<typeof pieceDetailsSchema>>;
