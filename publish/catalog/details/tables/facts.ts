import type { CatalogPiece } from '../../write-catalog';

// The tables in this folder are model-labelled, and have not been checked against reference books.

export interface Facts extends Partial<
  Pick<CatalogPiece, 'fame' | 'year' | 'key' | 'movementCount' | 'genre' | 'period'>
> {
  /** Semicolons separate them. */
  readonly aliases?: string;
  /** Spaces separate them. */
  readonly tags?: string;
}

/**
 * A line holds for every piece whose title has its words in a row, and a line with no words for all.
 * Aliases and tags add up. Of any other fact, the last line that gives it wins.
 */
export type FactsByWords = Readonly<Record<string, Facts>>;

/** The facts are keyed by the composer's surname. */
export type FactsByComposer = Readonly<Record<string, FactsByWords>>;
