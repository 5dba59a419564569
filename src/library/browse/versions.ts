import { groupBy } from '../../runtime/grouping';
import type { ListedPiece } from '../songs/catalog-songs';
import { catalogSongId } from '../songs/song-id';

/** Which pieces of the catalog are versions of the same music, and which of those is the best. */
export class Versions {
  /** Each piece of music once, in its best version and in the catalog's order. */
  readonly best: readonly ListedPiece[];
  private readonly bestIds = new Map<string, string>();
  private readonly lesserIds: ReadonlyMap<string, readonly string[]>;

  constructor(pieces: readonly ListedPiece[]) {
    const betterIds = new Map<string, string>();
    for (const { id, versionOf } of pieces) {
      if (versionOf) betterIds.set(id, catalogSongId(versionOf));
    }
    const named = new Set(betterIds.values());
    const present = new Set(pieces.filter(({ id }) => named.has(id)).map(({ id }) => id));

    // A piece stands by itself if its better version is not listed, or if the references go round
    // in a circle. No mistake in an index can then hide a piece.
    for (const id of betterIds.keys()) {
      const chain = new Set<string>();
      let last = id;
      while (present.has(betterIds.get(last)!) && !chain.has(last)) {
        chain.add(last);
        last = betterIds.get(last)!;
      }
      if (last !== id && !chain.has(last)) this.bestIds.set(id, last);
    }
    this.best = pieces.filter(({ id }) => !this.bestIds.has(id));
    this.lesserIds = groupBy(this.bestIds.keys(), (id) => this.bestOf(id));
  }

  /** The id of the best version of a song's music, which is often the song's own. */
  bestOf(songId: string): string {
    return this.bestIds.get(songId) ?? songId;
  }

  /** Every version of a song's music, itself included, with the best first. */
  of(songId: string): readonly string[] {
    const bestId = this.bestOf(songId);
    return [bestId].concat(this.lesserIds.get(bestId) ?? []);
  }

  /** The best version of a song's music that passes a test, such as being downloaded. */
  bestThat(songId: string, passes: (songId: string) => boolean): string | undefined {
    const bestId = this.bestOf(songId);
    return passes(bestId) ? bestId : this.lesserIds.get(bestId)?.find(passes);
  }
}
