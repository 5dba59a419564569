import { createStore } from 'zustand/vanilla';
import type { Library } from '../library/library';
import { asFailure, type Failure } from '../runtime/failure';
import type { BulkDownload, Notice, Notices, Progress } from './app';

const AT_ONCE = 3;

interface Run {
  songIds: readonly string[];
  readonly controller: AbortController;
}

/** Asked for more while it runs, it adds those songs to the same run. */
export function createDownloadAll(library: Library, notices: Notices): BulkDownload {
  const store = createStore<{ progress?: Progress }>(() => ({}));
  let run: Run | undefined;

  async function download(asked: Run): Promise<void> {
    const { signal } = asked.controller;
    const failures: Failure[] = [];
    let started = 0;
    let done = 0;
    const work = async (): Promise<void> => {
      while (!signal.aborted && !failures.some(stopsTheRest)) {
        store.setState({ progress: { done, total: asked.songIds.length } });
        if (started === asked.songIds.length) return;
        await library
          .fetch(asked.songIds[started++]!, { signal })
          .catch((error: unknown) => failures.push(asFailure(error, 'save-failed')));
        done++;
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    if (signal.aborted) return;
    cancel();
    notices.post(outcomeOf(done - failures.length, asked.songIds.length, failures.at(-1)));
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
      const isRunning = run !== undefined;
      run ??= { songIds: [], controller: new AbortController() };
      run.songIds = [...new Set([...run.songIds, ...missing])];
      if (!isRunning) void download(run);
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
