import type { Output } from '../playback/output';
import type { State } from '../runtime/state';
import type { DeviceSoundId } from '../storage/records';

export type GrandState =
  /** `sizeBytes` is that of the download, and unknown until the backend has answered. */
  | { readonly state: 'absent'; readonly sizeBytes?: number }
  /** At `fraction` 1 the pack is being checked and unpacked. */
  | { readonly state: 'downloading'; readonly sizeBytes?: number; readonly fraction: number }
  | { readonly state: 'failed'; readonly sizeBytes?: number; readonly message: string }
  /** `storedBytes` counts the decoded copy too, where the platform keeps one. */
  | { readonly state: 'installed'; readonly storedBytes: number };

export interface ConcertGrand {
  readonly state: State<GrandState>;
  /** Asks the backend for the size of the download. Never rejects. */
  lookUp(): Promise<void>;
  /** Never rejects: a fault shows in `state`. */
  download(): Promise<void>;
  cancelDownload(): void;
  /** Leaves `installed` at once, so that the music moves off it, and then removes the files. */
  remove(): Promise<void>;
}

export interface DeviceSound {
  /** Returns the same object for the same sound each time. Only one of them plays at a time. */
  output(sound: DeviceSoundId): Output;
  readonly grand: ConcertGrand;
}
