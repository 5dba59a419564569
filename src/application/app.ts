import type { Catalog } from '../catalog/catalog';
import type { Link } from '../instruments/instrument-link';
import type { Destination, MidiProblem, WirelessTransport } from '../instruments/midi-port';
import type { Library } from '../library/library';
import type { SongAdjustments } from '../music/adjustments';
import type { Arrangement } from '../music/arrangement';
import type { Expression } from '../music/expression';
import type { InstrumentProfile } from '../music/profile';
import type { Part, Score } from '../music/score';
import type { QueueEntry, QueueState } from '../playback/queue';
import type { Cancel } from '../runtime/clock';
import type { State } from '../runtime/state';
import type { ConcertGrand } from '../sampler/device-sound';
import type { DeviceSoundId, OutputDevice, Repeat, Settings } from '../storage/records';
import type { BulkActions } from './bulk-actions';
import type { FileReport } from './file-controls';
import type { System } from './ports';
import type { Phase } from './session/session-state';
import type { SleepTimer } from './sleep-timer';
import type { StationControls } from './stations';

export type { Link, QueueEntry, QueueState };

export interface PlayerState {
  readonly status: 'idle' | 'loading' | 'playing' | 'paused' | 'stopped' | 'reconnecting' | 'error';
  /** The session's own state, which `status` sums up together with that of the link. */
  readonly phase: Phase;
  readonly downloadPct?: number;
  /** Music is playing, or will as soon as it can: the main button shows Pause. */
  readonly playWhenReady: boolean;
  readonly songId?: string;
  readonly durationMs: number;
  /** The position when this state was set, as it is on every seek. `positionMs()` has it live. */
  readonly positionMs: number;
  /** What the output really plays, once the song is loaded. Its times are those of the file. */
  readonly arrangement?: Arrangement;
  /** The score that is played, after verses and expression. Its `texts` are in step with the notes. */
  readonly score?: Score;
  /** The setting with which the loaded song is played. */
  readonly expression: Expression;
  /** The expression that is heard is the app's, and not only the file's own. */
  readonly isPerformed: boolean;
  readonly parts: readonly Part[];
  readonly adjustments: SongAdjustments;
}

/** Every command is safe at any moment. Times are as heard, at the song's tempo. */
export interface PlayerControls {
  readonly state: State<PlayerState>;
  /** What is heard now. Cheap enough to read on every frame. */
  positionMs(): number;
  /** Sends the notes that are due, without waiting for a wake-up. For work that cannot pause. */
  sendDueNotes(): void;
  play(): void;
  pause(): void;
  toggle(): void;
  stop(): void;
  seek(positionMs: number): void;
  next(): void;
  previous(): void;
  /**
   * Replaces the queue and plays it. It starts at `startIndex` if there is one, and otherwise at
   * the top or in shuffled order.
   */
  playList(
    songIds: readonly string[],
    how: { startIndex: number } | { shuffle: boolean } | { station: string },
  ): void;
  /** Changes the way that the current song is played, and remembers it. */
  adjust(change: Partial<SongAdjustments>): void;
  resetAdjustments(): void;
}

/** Adding posts a notice; removing and clearing post one that offers Undo. */
export interface QueueControls {
  readonly state: State<QueueState>;
  /** The entry that Next would go to. Offline, that passes over pieces that cannot be played. */
  nextEntry(): QueueEntry | undefined;
  playAt(index: number): void;
  playNext(songIds: readonly string[]): void;
  /** Play Next for entries that are already in the queue. They move, and are not doubled. */
  moveNext(entryKeys: Iterable<number>): void;
  add(songIds: readonly string[]): void;
  move(from: number, to: number): void;
  remove(entryKeys: Iterable<number>): void;
  /** Posts no notice. The undo that it returns puts back the songs that are in the library by then. */
  removeSongs(songIds: Iterable<string>): () => void;
  clear(): void;
  setShuffle(shuffle: boolean): void;
  setRepeat(repeat: Repeat): void;
}

export interface OutputsState {
  readonly destinations: readonly Destination[];
  readonly problems: readonly MidiProblem[];
  readonly searching: readonly WirelessTransport[];
  /** The remembered instruments, present or not, with the most recently used first. */
  readonly remembered: readonly OutputDevice[];
  /** With no link, the music plays on `deviceSound`. */
  readonly link: Link;
  readonly deviceSound: DeviceSoundId;
  /** The instrument's name, "This device (Built-in)" or "This device (Concert Grand)". */
  readonly outputName: string;
}

export interface OutputControls {
  readonly state: State<OutputsState>;
  /** This is empty in a browser, which shows one "MIDI" group and nothing to scan. */
  readonly searchable: readonly WirelessTransport[];
  /** Starts listing destinations, which in a browser asks for permission. Safe to repeat. */
  discover(): void;
  /** Asks for permission and looks for a while. */
  search(transport: WirelessTransport): void;
  /**
   * Connects to an instrument and remembers it. A result of `new` means that the set-up should be
   * offered. A failure posts a notice.
   */
  connect(destination: Destination): Promise<'new' | 'known' | 'failed'>;
  /** The set-up was done or skipped, so music that it interrupted goes on. */
  finishSetup(): void;
  selectDeviceSound(sound: DeviceSoundId): void;
  /** Uses the device sound until a lost instrument is back. Music that was playing goes on. */
  continueOnDevice(): void;
  forget(deviceId: string): void;
  /** This is cheap enough to call on every step of a drag. */
  setPianoVolume(deviceId: string, pct: number): void;
  /** A band on speakers that are not tested with this make and channel goes back on the keys. */
  setProfile(deviceId: string, profile: InstrumentProfile): void;
  setSoftestStep(deviceId: string, state: OutputDevice['softestStep']): void;
  /** Pauses the music and strikes a few keys of the connected instrument at exactly this velocity. */
  playTestNotes(velocity: number, channel?: number): void;
  /** Pauses the music and plays one note on each of the band's channels. */
  playBandTest(): void;
}

export interface ScreenControls {
  /** Keeps the screen on whenever music is playing, until it is cancelled. */
  stayAwakeWhilePlaying(): Cancel;
  readonly enterFullScreen: System['enterFullScreen'];
}

export interface Progress {
  readonly done: number;
  readonly total: number;
}

/**
 * Imports and exports files. A single file's outcome is a notice, and that of several is a
 * `report`.
 */
export interface FileControls {
  readonly state: State<{
    readonly progress?: Progress;
    /** The oldest report that has not been dismissed. */
    readonly report?: FileReport;
    readonly exporting: boolean;
  }>;
  pickAndImport(): void;
  cancelImport(): void;
  dismiss(report: FileReport): void;
  exportBackup(): void;
  shareSong(songId: string): void;
}

/** A message that is shown as a toast. */
export interface Notice {
  readonly tone: 'info' | 'error';
  readonly text: string;
  readonly action?: { readonly label: string; run(): void };
  /**
   * Called once, when the toast has gone: its time ran out, it was dismissed, newer toasts pushed it
   * out, or its action was chosen. In the last case `action.run` has been called first.
   */
  onGone?(): void;
}

export interface Notices {
  post(notice: Notice): void;
  /** Says that something was done, and offers Undo if there is one. */
  tell(text: string, undo?: () => void): void;
  /** Posts the reason if `work` fails. */
  report(work: Promise<unknown>): void;
  /** Notices posted while nobody listened, such as that of a share at launch, arrive at once. */
  onNotice(listener: (notice: Notice) => void): Cancel;
}

/** All that the screens can see and do. */
export interface App {
  readonly player: PlayerControls;
  readonly queue: QueueControls;
  readonly stations: StationControls;
  readonly outputs: OutputControls;
  readonly sleepTimer: SleepTimer;
  readonly screen: ScreenControls;
  readonly library: Library;
  readonly bulk: BulkActions;
  readonly catalog: Pick<Catalog, 'state' | 'refresh'>;
  readonly files: FileControls;
  readonly grand: ConcertGrand;
  readonly settings: { readonly state: State<Settings>; update(change: Partial<Settings>): void };
  /** The install id that analytics carry. A build with no address for them has none. */
  readonly analyticsId?: string;
  readonly notices: Notices;
  readonly storageRisk: System['storageRisk'];
  readonly openSystemSettings?: () => void;
  /** Falls silent, stops every timer and closes the database. */
  close(): Promise<void>;
}

export type Launch =
  | { readonly status: 'opening' }
  /**
   * Another tab has the library and the piano. This one opens as soon as that one releases them.
   */
  | { readonly status: 'open-elsewhere'; takeOver(): void }
  /** The database would not open. Nothing has been removed. */
  | { readonly status: 'failed'; readonly detail: string; retry(): void }
  | { readonly status: 'ready'; readonly app: App };
