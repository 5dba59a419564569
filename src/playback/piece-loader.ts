import type { Transfer } from '../catalog/catalog-client';
import { prepareInSteps, sameOptions, type Piece, type PieceOptions } from '../music/piece';
import type { Score } from '../music/score';
import type { Clock } from '../runtime/clock';
import { pacer, untilAborted } from '../runtime/pacer';
import { atPace, type Steps } from '../runtime/steps';

export interface LoaderPorts {
  readonly clock: Clock;
  /** Gets a song's file, downloading it if need be, and gives the steps that read it. */
  openScore(songId: string, transfer: Transfer): Promise<Steps<Score>>;
}

/**
 * Reads and prepares one song, in slices between which notes and taps get their turn. Asking again
 * for the same options joins the work that is under way or done. Aborted work rejects.
 */
export class PieceLoader {
  readonly score: Promise<Score>;
  private job = new AbortController();
  private latest?: { readonly options: PieceOptions; readonly piece: Promise<Piece> };

  /** `onDownload` is given a percentage while the file is downloaded, and otherwise undefined. */
  constructor(
    private readonly ports: LoaderPorts,
    songId: string,
    onDownload: (pct?: number) => void,
  ) {
    const { signal } = this.job;
    const report = (pct?: number) => signal.aborted || onDownload(pct);
    report(undefined);
    this.score = ports
      .openScore(songId, { signal, onProgress: (fraction) => report(Math.floor(fraction * 100)) })
      .finally(report)
      .then((steps) => this.inSlices(steps));
  }

  prepare(score: Score, options: PieceOptions, earlier?: Piece): Promise<Piece> {
    if (!this.latest || !sameOptions(this.latest.options, options)) {
      this.abort();
      this.job = new AbortController();
      this.latest = { options, piece: this.inSlices(prepareInSteps(score, options, earlier)) };
    }
    return this.latest.piece;
  }

  abort(): void {
    this.job.abort();
  }

  private inSlices<Result>(steps: Steps<Result>): Promise<Result> {
    return atPace(steps, untilAborted(this.job.signal, pacer(this.ports.clock)));
  }
}
