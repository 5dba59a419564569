import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Library } from '../library/library';
import { asFailure, type Failure } from '../runtime/failure';
import type { BulkDownload, Notice, Notices, Progress } from './app';

const AT_ONCE = 3;

interface Run {
  readonly songIds: Set<string>;
  readonly controller: AbortController;
  readonly failures: Failure[];
  /** Downloaded or failed. */
  done: number;
  /** Not tried, after a failure that stops the rest. */
  skipped: number;
}

/** Asked for more while it runs, it adds those songs to the same run. */
export function createDownloadAll(library: Library, notices: Notices): BulkDownload {
  const store = createStore<{ progress?: Progress }>(() => ({}));
  const inTurn = pLimit(AT_ONCE);
  let run: Run | undefined;

  const show = ({ done, songIds }: Run): void =>
    store.setState({ progress: { done, total: songIds.size } });

  async function download(songId: string, asked: Run): Promise<void> {
    const { songIds, failures } = asked;
    const { signal } = asked.controller;
    if (signal.aborted) return;
    if (failures.some(stopsTheRest)) {
      asked.skipped++;
    } else {
      await library
        .fetch(songId, { signal })
        .catch((error: unknown) => failures.push(asFailure(error, 'save-failed')));
      if (signal.aborted) return;
      asked.done++;
      show(asked);
    }
    if (asked.done + asked.skipped < songIds.size) return;
    cancel();
    notices.post(outcomeOf(asked.done - failures.length, songIds.size, failures.at(-1)));
  }

  function cancel(): void {
    run?.controller.abort();
    run = undefined;
    store.setState({ progress: undefined });
  }

  return {
    state: store,
    cancel,
    start(songIds) {
      const missing = songIds.filter((id) => library.song(id)?.downloadState !== 'downloaded');
      if (missing.length === 0) return notices.post({ tone: 'info', text: 'Already downloaded' });
      run ??= {
        songIds: new Set(),
        controller: new AbortController(),
        failures: [],
        done: 0,
        skipped: 0,
      };
      for (const songId of missing) {
        if (!run.songIds.has(songId)) void inTurn(download, songId, run);
        run.songIds.add(songId);
      }
      show(run);
    },
  };
}

/** A failure that every other download would meet too. */
export function stopsTheRest({ reason }: Failure): boolean {
  return reason === 'offline' || reason === 'not-enough-storage';
}

function outcomeOf(count: number, total: number, failure: Failure | undefined): Notice {
  if (failure)
    return { tone: 'error', text: `Downloaded ${count} of ${total}. ${failure.message}` };
  return { tone: 'info', text: count === 1 ? 'Downloaded 1 piece' : `Downloaded ${count} pieces` };
}
