import type { ListedPiece } from '../songs/catalog-songs';

// What kind of music a piece is. A current index says so in its fields. For an index from 1.1.0,
// or one of bare records, the answers are estimated from the title, the composer and the file size.

const TEACHERS = /Hanon|Czerny|Diabelli/;
const TEACHING_BOOKS = /Exercises\b|Übungsstück|Études faciles|The Art of Playing/;

/** A piece from a teaching book, which nobody wants to hear by chance. */
export const isStudy = ({ genre, composer, title }: ListedPiece): boolean =>
  genre === 'Studies' || TEACHERS.test(composer) || TEACHING_BOOKS.test(title);

/** The median size of a note in the catalog's files, with its share of everything else in them. */
const BYTES_PER_NOTE = 7.4;

export const notesPerSecondOf = (piece: ListedPiece): number =>
  piece.notesPerSecond ?? piece.sizeBytes / BYTES_PER_NOTE / Math.max(secondsOf(piece), 1);

/** The length at the suggested tempo. */
export const secondsOf = ({ durationMs, suggestedTempoPct = 100 }: ListedPiece): number =>
  durationMs / 10 / suggestedTempoPct;

const TAGS_BY_TITLE = Object.entries({
  christmas:
    /christmas|\bcarol\b|no[eë]l\b|silent night|stille nacht|holy night|adeste|all ye faithful|bethlehem|manger|herald angels|joy to the world|midwinter|midnight clear|wenceslas|jingle bells|shepherds watched|three kings|in dulci/i,
  wedding: /wedding|bridal/i,
  birthday: /birthday/i,
  anthem: /national anthem|god save the|star-spangled|britannia/i,
  funeral: /funeral|fun[eè]bre|requiem/i,
});

export function tagsOf(piece: ListedPiece): readonly string[] {
  // A piece that the job has measured has been labelled too, so it has no tags because none apply.
  if (piece.tags || piece.notesPerSecond !== undefined) return piece.tags ?? [];
  return TAGS_BY_TITLE.filter(([, words]) => words.test(piece.title)).map(([tag]) => tag);
}
