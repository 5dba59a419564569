import type { ListedPiece } from '../songs/catalog-songs';
import { isStudy, notesPerSecondOf, secondsOf, tagsOf } from './character';
import { fameWeightOf } from './fame';

/** A piece as the stations see it. */
export interface Candidate {
  readonly piece: ListedPiece;
  readonly notesPerSecond: number;
  readonly seconds: number;
  readonly tags: readonly string[];
  /** It belongs to a season or a ceremony, and would be out of place on any other day. */
  readonly forOccasion: boolean;
  /** How likely it is to be chosen, beside the others. */
  readonly weight: number;
}

const OCCASIONS = new Set([
  'christmas',
  'new-year',
  'easter',
  'birthday',
  'nursery',
  'anthem',
  'patriotic',
  'funeral',
]);

/** A fragment or a very long piece is played less often than one of a few minutes. */
const lengthWeightOf = (seconds: number): number => (seconds < 45 || seconds > 480 ? 0.25 : 1);
/** Everyone knows the folk songs, but they should not crowd out music written for the piano. */
const genreWeightOf = ({ genre }: ListedPiece): number => (genre === 'Folk' ? 0.4 : 1);

export function candidateOf(piece: ListedPiece): Candidate {
  const seconds = secondsOf(piece);
  const tags = tagsOf(piece);
  return {
    piece,
    notesPerSecond: notesPerSecondOf(piece),
    seconds,
    tags,
    forOccasion: tags.some((tag) => OCCASIONS.has(tag)),
    weight: fameWeightOf(piece) * lengthWeightOf(seconds) * genreWeightOf(piece),
  };
}

/** The pieces that a station chooses from: those that it `takes`, but never a study. */
export class Station {
  /** One of its pieces, if it has any. With this, a screen need not go through the whole catalog. */
  readonly example: Candidate | undefined;
  private all?: readonly Candidate[];

  /** `name` is a theme's, or a composer's as a row shows it. */
  constructor(
    readonly name: string,
    readonly title: string,
    private readonly pieces: readonly ListedPiece[],
    private readonly takes: (candidate: Candidate) => boolean = () => true,
  ) {
    this.example = this.first(1)[0];
  }

  candidates(): readonly Candidate[] {
    return (this.all ??= this.first(Infinity));
  }

  /** Up to `count` of the candidates, in the order of `pieces`. */
  first(count: number): Candidate[] {
    const found: Candidate[] = [];
    for (const piece of this.pieces) {
      const candidate = candidateOf(piece);
      if (this.takes(candidate) && !isStudy(piece)) found.push(candidate);
      if (found.length === count) break;
    }
    return found;
  }

  some(passes: (candidate: Candidate) => unknown): boolean {
    return !!this.example && (!!passes(this.example) || this.candidates().some(passes));
  }
}

/** A station of these pieces without their carols and the like, unless there is nothing else. */
export function everydayStation(name: string, title: string, pieces: readonly ListedPiece[]) {
  const station = new Station(name, title, pieces, (it) => !it.forOccasion);
  return station.example ? station : new Station(name, title, pieces);
}
