import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../runtime/clock';
import { pacer } from '../runtime/pacer';
import type { BackedUp } from './backup';
import { ImportJob } from './import-job';
import type { Importer, ImportSummary, IncomingFile } from './importer';

/** Each report redraws the screen, which costs more than importing a small file. */
const REPORT_EVERY_MS = 100;

/** The file can then be disposed of as soon as it is done with, and again to be sure. */
function disposedOnce(file: IncomingFile): IncomingFile {
  let disposed = false;
  return {
    ...file,
    dispose() {
      if (disposed) return;
      disposed = true;
      try {
        file.dispose?.();
      } catch {
        // The system clears out temporary copies in the end.
      }
    },
  };
}

export function createImporter(
  library: BackedUp,
  clock: Clock,
): Importer & { settled(): Promise<void> } {
  const state = createStore<ReturnType<Importer['state']['getState']>>(() => ({}));
  const inTurn = pLimit(1);
  /** Shared by the import in progress and those that wait behind it. */
  let cancelling = new AbortController();

  async function run(files: readonly IncomingFile[], signal: AbortSignal): Promise<ImportSummary> {
    const pace = pacer(clock);
    let reportAtMs = 0;
    function onProgress(done: number, total: number): void {
      if (total === 0 || (done > 0 && done < total && clock.nowMs() < reportAtMs)) return;
      reportAtMs = clock.nowMs() + REPORT_EVERY_MS;
      state.setState({ progress: { done, total } });
    }

    try {
      onProgress(0, files.length);
      return await new ImportJob(library, { signal, pace, onProgress }).run(files);
    } finally {
      for (const file of files) file.dispose?.();
      library.changed();
      // The longer list is drawn in one task, and the outcome in another.
      await pace();
      state.setState({ progress: undefined });
    }
  }

  return {
    state,
    importFiles: (files) => inTurn(run, files.map(disposedOnce), cancelling.signal),
    cancel() {
      cancelling.abort();
      cancelling = new AbortController();
    },
    settled: () => inTurn(() => undefined),
  };
}
