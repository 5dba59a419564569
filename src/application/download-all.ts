import { createStore } from 'zustand/vanilla';
import type { Library } from '../library/library';
import { asFailure, type Failure } from '../runtime/failure';
import type { BulkDownload, Notice, Notices, Progress } from './app';

const AT_ONCE = 3;

/** Asked for more while it runs, it adds those songs to the same run. */
export function createDownloadAll(library: Library, notices: Notices): BulkDownload {
  const store = createStore<{ progress?: Progress }>(() => ({}));
  let run: { songIds: Set<string>; controller: AbortController } | undefined;

  async function download(songIds: Set<string>, signal: AbortSignal): Promise<void> {
    // One iterator for all the workers, so that each song goes to one of them.
    const waiting = songIds.values();
    const failures: Failure[] = [];
    let done = 0;
    const work = async (): Promise<void> => {
      for (let next = waiting.next(); !next.done; next = waiting.next()) {
        if (signal.aborted || failures.some(stopsTheRest)) return;
        store.setState({ progress: { done, total: songIds.size } });
        await library
          .fetch(next.value, { signal })
          .catch((error: unknown) => failures.push(asFailure(error, 'save-failed')));
        done++;
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    if (signal.aborted) return;
    cancel();
    notices.post(outcomeOf(done - failures.length, songIds.size, failures.at(-1)));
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
      if (run) return missing.forEach((songId) => run?.songIds.add(songId));
      run = { songIds: new Set(missing), controller: new AbortController() };
      void download(run.songIds, run.controller.signal);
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
