import type { Archive } from './archive';
import type { CatalogPiece } from './write-catalog';

/** One place that music comes from. Each has a folder under `sources/`. */
export interface Source {
  /** What the job's report calls it. */
  readonly name: string;
  /** Every `catalogId` from this source begins with this, which is how its entries are found again. */
  readonly idPrefix: string;
  /** The command's option that names a copy of it. A source without one is read at every run. */
  readonly option?: string;
  /** The site or folder that is read when the command names none. */
  readonly home: string;
  /**
   * Rejects, with a sentence that names the cause, if the source cannot be reached, is cut off, or
   * has changed its layout or its license. The catalog then keeps what it had from this source.
   */
  read(archive: Archive, onProgress?: OnProgress): Promise<Reading>;
}

export type OnProgress = (piecesRead: number, pieceCount: number) => void;

export interface Reading {
  /** A source gives the details that it knows, and the job fills in the others from its tables. */
  readonly pieces: readonly CatalogPiece[];
  readonly leftOut: readonly LeftOut[];
}

export interface LeftOut {
  /** The path of the file or folder within the source. */
  readonly leftOut: string;
  /** A few words joined by hyphens, such as `unknown-license`. The report counts each reason. */
  readonly reason: string;
  readonly detail?: string;
  /**
   * It is given for a piece that is still wanted, but cannot be published as the source now has it.
   * The catalog keeps what it had under this id, and under ids that go on from it with a hyphen.
   */
  readonly keepsId?: string;
}
