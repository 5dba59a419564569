import type { StoreApi } from 'zustand/vanilla';
import type { Library } from '../../library/library';
import type { Song } from '../../library/songs/song';
import { AS_WRITTEN, type SongAdjustments, startingAdjustments } from '../../music/adjustments';
import { expressionOf } from '../../music/expression';
import type { Piece, PieceOptions } from '../../music/piece';
import { samePlace } from '../../music/same-place';
import { PieceLoader, type LoaderPorts } from '../../playback/piece-loader';
import { paramsOf, type PlaybackParams } from '../../playback/playback-params';
import type { Player } from '../../playback/player';
import { sleep } from '../../runtime/clock';
import type { App } from '../app';
import type { OutputRouter } from './output-router';
import { playsWhenReady, type SessionState } from './session-state';

/** A change that falls inside a spread chord is tried again after this long. */
const SWAP_RETRY_MS = 20;

export interface PiecePorts extends LoaderPorts, Pick<App, 'settings' | 'notices'> {
  readonly library: Pick<Library, 'song'> & {
    readonly adjustments: Pick<Library['adjustments'], 'of' | 'set'>;
  };
}

/**
 * The part of the playback session that keeps the current song prepared for its adjustments and its
 * output. It changes music that is playing, but never starts any.
 */
export class CurrentPiece {
  private loader?: PieceLoader;

  constructor(
    private readonly ports: PiecePorts,
    private readonly store: StoreApi<SessionState>,
    private readonly router: OutputRouter,
    private readonly player: Pick<Player, 'positionMs' | 'seek' | 'update'>,
  ) {}

  song(): Song | undefined {
    const { entry } = this.store.getState();
    return entry && this.ports.library.song(entry.songId);
  }

  adjustments(): SongAdjustments {
    const { entry, adjustments } = this.store.getState();
    return adjustments ?? (entry ? this.ports.library.adjustments.of(entry.songId) : AS_WRITTEN);
  }

  /** With no change, the song goes back to the adjustments that it started with. */
  adjust(change?: Partial<SongAdjustments>): void {
    const { entry, piece } = this.store.getState();
    if (!entry || !piece) return;
    const adjustments = change
      ? { ...this.adjustments(), ...change }
      : startingAdjustments(this.song());
    this.store.setState({ adjustments });
    this.ports.notices.report(this.ports.library.adjustments.set(entry.songId, adjustments));
  }

  paramsFor(piece: Piece): PlaybackParams {
    const volumePct = this.router.route.volumePct * this.store.getState().fade;
    return paramsOf(piece, volumePct, this.ports.settings.state.getState().evenOutLoudness);
  }

  /** Brings the state's piece up to date. Resolves to that piece, unless there is none to be had. */
  async update(songId: string, signal: AbortSignal): Promise<Piece | undefined> {
    const { store, player } = this;
    const { phase, piece: sounding } = store.getState();
    if (sounding && phase.status === 'playing') player.update(this.paramsFor(sounding));
    // While paused, a song on the device is loaded so that its roll shows, but no download begins.
    const isOnDevice = this.song()?.downloadState === 'downloaded';
    if (!playsWhenReady(phase) && !isOnDevice && !this.loader) return undefined;

    const showDownload = (downloadPct?: number) => store.setState({ downloadPct });
    const loader = (this.loader ??= new PieceLoader(this.ports, songId, showDownload));
    const score = await loader.score;
    if (signal.aborted) return undefined;
    const piece = await loader.prepare(score, this.options(), store.getState().piece);
    if (!signal.aborted) await this.changeTo(piece, signal);
    return piece;
  }

  unload(): void {
    this.loader?.abort();
    this.loader = undefined;
  }

  /** Goes over to another version of the piece, at the same place in the music. */
  private async changeTo(piece: Piece, signal: AbortSignal): Promise<void> {
    const { store, player } = this;
    const { phase, piece: old } = store.getState();
    if (piece === old) return;
    const placeOf = old && ((positionMs: number) => samePlace(old, piece, positionMs));
    if (phase.status === 'playing') {
      await this.router.prepare(piece.arrangement, player.positionMs());
      while (!signal.aborted && !player.update(this.paramsFor(piece), placeOf)) {
        await sleep(this.ports.clock, SWAP_RETRY_MS);
      }
    } else if (placeOf) {
      player.seek(placeOf(player.positionMs()).positionMs);
    }
    if (!signal.aborted) store.setState({ piece, positionMs: player.positionMs() });
  }

  private options(): PieceOptions {
    const song = this.song();
    const adjustments = this.adjustments();
    const settings = this.ports.settings.state.getState();
    const expression = expressionOf(song, adjustments.expression, settings);
    return { profile: this.router.route.profile, adjustments, expression, period: song?.period };
  }
}
