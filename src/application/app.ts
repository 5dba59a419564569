import type { Catalog } from '../catalog/catalog';
import type { Link } from '../instruments/instrument-link';
import type { Destination, MidiProblem, WirelessTransport } from '../instruments/midi-port';
import type { ImportSummary } from '../library/importer';
import type { Library } from '../library/library';
import type { Arrangement, Part, SongAdjustments } from '../music/arrangement';
import type { InstrumentProfile } from '../music/profile';
import type { QueueEntry, QueueState } from '../playback/queue';
import type { Cancel } from '../runtime/clock';
import type { State } from '../runtime/state';
import type { ConcertGrand } from '../sampler/device-sound';
import type { DeviceSoundId, OutputDevice, Repeat, Settings } from '../storage/records';

export type { Link, QueueEntry, QueueState };

export interface PlayerState {
  readonly status: 'idle' | 'loading' | 'playing' | 'paused' | 'stopped' | 'reconnecting' | 'error';
  /** "Downloading 45%", "Playing on <device>", "Reconnecting…", what went wrong, and so on. */
  readonly statusLine: string;
  /** Music is playing, or will as soon as it can: the main button shows Pause. */
  readonly wantsToPlay: boolean;
  readonly songId?: string;
  readonly durationMs: number;
  /** The position when this state was set, as it is on every seek. `positionMs()` has it live. */
  readonly positionMs: number;
  /** What the output really plays, once the song is loaded. Its times are those of the file. */
  readonly arrangement?: Arrangement;
  readonly parts: readonly Part[];
  readonly adjustments: SongAdjustments;
}

/** Every command is safe at any moment. Times are as heard, at the song's tempo. */
export interface PlayerControls {
  readonly state: State<PlayerState>;
  /** What is heard now. Cheap enough to read on every frame. */
  positionMs(): number;
  /** Sends the notes that are due, without waiting for a wake-up. For work that cannot pause. */
  keepTime(): void;
  play(): void;
  pause(): void;
  toggle(): void;
  stop(): void;
  seek(positionMs: number): void;
  next(): void;
  previous(): void;
  /** Replaces the queue and plays it: from `startIndex`, or else from the top or shuffled. */
  playList(songIds: readonly string[], how: { startIndex: number } | { shuffle: boolean }): void;
  /** Changes the current song's tempo, key or parts, and remembers it. */
  adjust(change: Partial<SongAdjustments>): void;
}

/** Adding posts a notice; removing and clearing post one that offers Undo. */
export interface QueueControls {
  readonly state: State<QueueState>;
  playAt(index: number): void;
  playNext(songId: string): void;
  add(songId: string): void;
  move(from: number, to: number): void;
  removeAt(index: number): void;
  clear(): void;
  setShuffle(shuffle: boolean): void;
  setRepeat(repeat: Repeat): void;
}

export interface OutputsState {
  readonly destinations: readonly Destination[];
  readonly problems: readonly MidiProblem[];
  readonly searching: readonly WirelessTransport[];
  /** Most recently used first, present or not. */
  readonly remembered: readonly OutputDevice[];
  /** With no link, the music plays on `deviceSound`. */
  readonly link: Link;
  readonly deviceSound: DeviceSoundId;
  /** The instrument's name, "This device (Built-in)" or "This device (Concert Grand)". */
  readonly outputName: string;
}

export interface OutputControls {
  readonly state: State<OutputsState>;
  /** Empty in a browser, which shows one "MIDI" group and nothing to scan. */
  readonly searchable: readonly WirelessTransport[];
  /** Starts listing destinations, which in a browser asks for permission. Safe to repeat. */
  discover(): void;
  /** Asks for permission and looks for a while. */
  search(transport: WirelessTransport): void;
  /** Connects and remembers. `new` is the moment to offer the set-up; a failure posts a notice. */
  connect(destination: Destination): Promise<'new' | 'known' | 'failed'>;
  selectDeviceSound(sound: DeviceSoundId): void;
  /** Takes up the offer made when a link is lost: plays on from there on this device. */
  continueOnDevice(): void;
  forget(deviceId: string): void;
  /** Cheap enough to call on every step of a drag. */
  setPianoVolume(deviceId: string, pct: number): void;
  setProfile(deviceId: string, profile: InstrumentProfile): void;
  /** Pauses the music and strikes a few keys of the connected instrument at exactly this velocity. */
  playTestNotes(velocity: number): void;
}

export interface SleepTimer {
  /** `minutes` is the length that was chosen; undefined while the timer is off. */
  readonly state: State<{ readonly minutes?: number }>;
  remainingMs(): number;
  /** Undefined turns it off. */
  set(minutes: number | undefined): void;
}

export interface Progress {
  readonly done: number;
  readonly total: number;
}

/** Files in and out. A single file's outcome is a notice; that of several is a `summary`. */
export interface FileControls {
  readonly state: State<{
    readonly progress?: Progress;
    readonly summary?: ImportSummary;
    readonly exporting: boolean;
  }>;
  pickAndImport(): void;
  cancelImport(): void;
  dismissSummary(): void;
  exportBackup(): void;
  shareSong(songId: string): void;
}

/** Download All. Its outcome is a notice. */
export interface BulkDownload {
  readonly state: State<{ readonly progress?: Progress }>;
  start(songIds: readonly string[]): void;
  cancel(): void;
}

/** Shown as a toast. */
export interface Notice {
  readonly tone: 'info' | 'error';
  readonly text: string;
  readonly action?: { readonly label: string; run(): void };
}

export interface Notices {
  post(notice: Notice): void;
  /** Posts the reason if `work` fails. */
  report(work: Promise<unknown>): void;
  /** Notices posted while nobody listened, such as that of a share at launch, arrive at once. */
  onNotice(listener: (notice: Notice) => void): Cancel;
}

/** All that the screens can see and do. */
export interface App {
  readonly player: PlayerControls;
  readonly queue: QueueControls;
  readonly outputs: OutputControls;
  readonly sleepTimer: SleepTimer;
  /** Here `deleteSong` also skips past the song and takes it out of the queue. */
  readonly library: Library;
  readonly catalog: Pick<Catalog, 'state' | 'refresh'>;
  readonly downloadAll: BulkDownload;
  readonly files: FileControls;
  readonly grand: ConcertGrand;
  readonly settings: { readonly state: State<Settings>; update(change: Partial<Settings>): void };
  readonly notices: Notices;
  readonly openSystemSettings?: () => void;
  /** Falls silent, stops every timer and closes the database. */
  close(): Promise<void>;
}

export type Launch =
  | { readonly status: 'opening' }
  /** Another tab has the library and the piano. This one opens as soon as that one lets go. */
  | { readonly status: 'open-elsewhere'; takeOver(): void }
  /** The database would not open. Nothing has been removed. */
  | { readonly status: 'failed'; readonly detail: string; retry(): void }
  | { readonly status: 'ready'; readonly app: App };
