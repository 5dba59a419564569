import type { CatalogClient } from '../catalog/catalog-client';
import type { MidiPort } from '../instruments/midi-port';
import type { OutgoingFile } from '../library/backup/exports';
import type { IncomingFile } from '../library/import/importer';
import type { Cancel, Clock } from '../runtime/clock';
import type { State } from '../runtime/state';
import type { Mixer } from '../sampler/mixer';
import type { DatabasePorts } from '../storage/database';
import type { FileStore } from '../storage/file-store';

export interface NowPlayingInfo {
  readonly title: string;
  readonly composer?: string;
  readonly durationMs: number;
  readonly positionMs: number;
  /**
   * `waiting` covers a download, the pause between pieces and reconnecting: the position stands
   * still, but the app must be kept running in the background, as it must while `playing`.
   */
  readonly activity: 'playing' | 'waiting' | 'paused';
}

/** Unplugged headphones and an incoming call arrive as `pause`. */
export type RemoteCommand =
  | { readonly kind: 'play' | 'pause' | 'toggle' | 'stop' | 'next' | 'previous' }
  | { readonly kind: 'seek'; readonly positionMs: number };

/** The lock screen, the control center, headphone buttons and media keys. */
export interface MediaControls {
  /** Called on each change, the first time within the tap on Play. Undefined clears the display. */
  show(info: NowPlayingInfo | undefined): void;
  onCommand(listener: (command: RemoteCommand) => void): Cancel;
}

/** Files that come from and go to other apps. */
export interface Documents {
  /** Resolves to an empty list if the listener cancels. */
  pick(): Promise<IncomingFile[]>;
  /** Shares, "open in" and drops, including those that launched the app. */
  onIncoming(listener: (files: IncomingFile[]) => void): Cancel;
  share(file: OutgoingFile): Promise<void>;
}

/** `terminating` is the last chance to lift the keys: the app is being closed or frozen. */
export type LifecycleEvent = 'foreground' | 'network-changed' | 'terminating';

/** A browser may clear a site's storage unless it has promised not to. */
export interface StorageRisk {
  readonly mayBeCleared: boolean;
  readonly isInstalled: boolean;
  /** Shows the browser's own offer to install the app, where it has one. */
  readonly install?: () => void;
}

export interface System {
  readonly storageRisk?: State<StorageRisk>;
  /**
   * Resolves once no other copy of the app, such as another tab, is running. If one is, `onWait` is
   * first handed a function that asks it to make way.
   */
  runAlone(onWait: (takeOver: () => void) => void): Promise<void>;
  onLifecycle(listener: (event: LifecycleEvent) => void): Cancel;
  /**
   * Only a platform whose whole computer can fall asleep in mid-piece has this. `onWoke` runs
   * before any task of the clock does. Watching costs wake-ups, so it is done only while playing.
   */
  readonly watchForSleep?: (onWoke: () => void) => Cancel;
  /** Keeps the screen from locking itself, until cancelled. */
  readonly stayAwake?: () => Cancel;
  /**
   * Hides a browser's own bars, until cancelled. `onLeft` is called if the listener brings them back
   * first, as with Escape.
   */
  readonly enterFullScreen?: (onLeft: () => void) => Cancel;
  /** Restarts the app. A platform has this if only a restart can try again to open the database. */
  readonly restart?: () => void;
  /** Opens the app's page in the system's settings, where there is one. */
  readonly openSettings?: () => void;
}

/** All that the app needs from the platform. */
export interface Ports extends DatabasePorts {
  readonly clock: Clock;
  readonly files: FileStore;
  readonly catalogClient: CatalogClient;
  readonly midi: MidiPort;
  readonly mixer: Mixer;
  readonly mediaControls: MediaControls;
  readonly documents: Documents;
  readonly system: System;
  /** With no address, no analytics are sent. */
  readonly analyticsUrl?: string;
}
