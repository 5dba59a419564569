import type { ListedPiece } from '../songs/catalog-songs';
import { composersOf, type Composer } from './composers';
import { genresOf, type Genre } from './genres';
import { everydayStation, Station } from './station';
import { isTheme, THEMES } from './themes';
import { Versions } from './versions';
import { workKeyOf, worksOf, type InWork, type Work } from './works';

/**
 * The ways to look through one state of the catalog. Each is worked out when it is first asked for,
 * and the same object is returned from then on.
 */
export class CatalogBrowser {
  readonly versions: Versions;
  /** The pieces that everyone knows. */
  readonly famous: readonly ListedPiece[];
  private readonly famousFirst: readonly ListedPiece[];
  private genreList?: readonly Genre[];
  private composerList?: readonly Composer[];
  private works?: ReadonlyMap<string, Work>;
  private anything?: Station;
  private readonly stations = new Map<string, Station | undefined>();

  /** `pieces` are all of them, lesser versions included, in the catalog's order. */
  constructor(readonly pieces: readonly ListedPiece[]) {
    this.versions = new Versions(pieces);
    this.famous = this.versions.best.filter((piece) => piece.fame === 3);
    this.famousFirst = this.famous.concat(this.versions.best.filter((piece) => piece.fame !== 3));
  }

  genres(): readonly Genre[] {
    return (this.genreList ??= genresOf(this.versions.best));
  }

  /** The composers, by surname. */
  composers(): readonly Composer[] {
    return (this.composerList ??= composersOf(this.pieces, this.versions));
  }

  composer(name: string): Composer | undefined {
    return this.composers().find((composer) => composer.name === name);
  }

  workOf(piece: InWork): Work | undefined {
    const key = workKeyOf(piece);
    if (!key) return undefined;
    return (this.works ??= worksOf(this.pieces, this.versions)).get(key);
  }

  /** What Surprise Me shuffles. */
  surprise(): Station {
    return (this.anything ??= everydayStation('surprise', 'Surprise Me', this.versions.best));
  }

  /** `name` is a theme's or a composer's. */
  station(name: string): Station | undefined {
    if (!this.stations.has(name)) this.stations.set(name, this.makeStation(name));
    return this.stations.get(name);
  }

  private makeStation(name: string): Station | undefined {
    if (isTheme(name)) {
      const { title, takes } = THEMES[name];
      return new Station(name, title, this.famousFirst, takes);
    }
    const composer = this.composer(name);
    return composer && everydayStation(name, composer.fullName, composer.pieces);
  }
}
