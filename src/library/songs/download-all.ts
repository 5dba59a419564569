import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { asFailure, type Failure } from '../../runtime/failure';
import type { State } from '../../runtime/state';
import type { Library } from '../library';

const AT_ONCE = 3;

export interface DownloadOutcome {
  readonly downloaded: number;
  readonly total: number;
  readonly failures: readonly { readonly title: string; readonly failure: Failure }[];
  /** A failure that every other download would have met too, so that they were not tried. */
  readonly stoppedBy?: Failure;
}

export interface DownloadAll {
  readonly state: State<{ readonly progress?: { readonly done: number; readonly total: number } }>;
  /**
   * Songs that are asked for during a run join that run, whose first `onEnd` hears of them all.
   * A run that is cancelled has no outcome.
   */
  start(songIds: readonly string[], onEnd: (outcome: DownloadOutcome) => void): void;
  readonly cancel: () => void;
}

interface Run {
  readonly songIds: Set<string>;
  readonly controller: AbortController;
  readonly failures: DownloadOutcome['failures'][number][];
  readonly onEnd: (outcome: DownloadOutcome) => void;
  stoppedBy?: Failure;
  downloaded: number;
  /** How many songs have been downloaded, have failed or were not tried. */
  settled: number;
}

export function createDownloadAll(
  library: Pick<Library, 'song' | 'isDownloaded' | 'fetch'>,
): DownloadAll {
  const store = createStore<ReturnType<DownloadAll['state']['getState']>>(() => ({}));
  const inTurn = pLimit(AT_ONCE);
  let current: Run | undefined;

  async function download(songId: string, run: Run): Promise<void> {
    const { signal } = run.controller;
    const title = library.song(songId)?.title ?? '';
    try {
      if (!run.stoppedBy) await library.fetch(songId, { signal }).then(() => run.downloaded++);
    } catch (error) {
      const failure = asFailure(error, 'save-failed');
      run.failures.push({ title, failure });
      if (['offline', 'not-enough-storage'].includes(failure.reason)) run.stoppedBy ??= failure;
    }
    run.settled++;
    if (!signal.aborted) report(run);
  }

  function report({ songIds, settled, downloaded, failures, stoppedBy, onEnd }: Run): void {
    const total = songIds.size;
    const progress = { done: downloaded + failures.length, total };
    if (settled < total) return store.setState({ progress });
    cancel();
    onEnd({ downloaded, total, failures, stoppedBy });
  }

  function cancel(): void {
    current?.controller.abort();
    current = undefined;
    store.setState({ progress: undefined });
  }

  return {
    state: store,
    cancel,
    start(songIds, onEnd) {
      const controller = new AbortController();
      current ??= {
        songIds: new Set(),
        controller,
        failures: [],
        onEnd,
        downloaded: 0,
        settled: 0,
      };
      for (const songId of songIds) {
        if (current.songIds.has(songId) || library.isDownloaded(songId)) continue;
        current.songIds.add(songId);
        void inTurn(download, songId, current);
      }
      report(current);
    },
  };
}
