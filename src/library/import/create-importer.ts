import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../runtime/clock';
import { pacer } from '../../runtime/pacer';
import type { RunningImport } from '../../storage/records';
import { unusedId } from '../../storage/unused-id';
import type { BackedUp } from '../backup/backup';
import { REPORT_EVERY_MS } from '../long-jobs';
import { ImportJob } from './import-job';
import type { Importer, ImportSummary, IncomingFile } from './importer';

/**
 * Makes `dispose` safe to repeat. It is called as soon as a file is done with, and again at the
 * end.
 */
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
  cutOff: readonly RunningImport[],
): Importer & { close(): Promise<void> } {
  const table = library.database.arrivals;
  const state = createStore<ReturnType<Importer['state']['getState']>>(() => ({}));
  const inTurn = pLimit(1);
  /** This is shared by the import in progress and those that wait behind it. */
  let cancelling = new AbortController();
  let isClosing = false;
  const noted = new Set(cutOff);

  /** An import is worth trying even if there is no room to note that it has begun. */
  const note = (running: RunningImport) => table.put([running]).catch(() => undefined);

  async function forget(running: RunningImport): Promise<void> {
    if (noted.delete(running)) await table.remove([running.id]).catch(() => undefined);
  }

  async function run(
    files: readonly IncomingFile[],
    running: RunningImport,
    signal: AbortSignal,
  ): Promise<ImportSummary> {
    const onBackup = () => note({ ...running, isRestore: true });
    const pace = pacer(clock);
    let reportAtMs = 0;
    function onProgress(done: number, total: number): void {
      if (total === 0 || (done > 0 && done < total && clock.nowMs() < reportAtMs)) return;
      reportAtMs = clock.nowMs() + REPORT_EVERY_MS;
      state.setState({ progress: { done, total } });
    }

    try {
      onProgress(0, files.length);
      return await new ImportJob(library, { signal, pace, onProgress, onBackup }).run(files);
    } finally {
      for (const file of files) file.dispose?.();
      // Nobody sees the summary of an import that closing the app has ended.
      if (!isClosing) await forget(running);
      library.changed();
      // The longer list is drawn in one task, and the outcome in another.
      await pace();
      state.setState({ progress: undefined });
    }
  }

  return {
    state,
    importFiles(files) {
      const name = files[0]?.folder?.split('/')[0] || (files[0]?.name ?? '');
      const running: RunningImport = { id: unusedId('import', noted), name, isRestore: false };
      noted.add(running);
      void note(running);
      return inTurn(run, files.map(disposedOnce), running, cancelling.signal);
    },
    cancel() {
      cancelling.abort();
      cancelling = new AbortController();
    },
    cutOff,
    forget,
    close() {
      isClosing = true;
      cancelling.abort();
      return inTurn(() => undefined);
    },
  };
}
