import { createStore } from 'zustand/vanilla';
import type { Exports, OutgoingFile } from '../library/backup/exports';
import type { Importer, ImportSummary, IncomingFile } from '../library/import/importer';
import { derive } from '../runtime/state';
import { asFailure, wordingOf } from '../runtime/failure';
import type { RunningImport } from '../storage/records';
import type { Track } from './analytics';
import type { App, FileControls, Notice, Notices } from './app';
import type { Documents } from './ports';

/** An outcome that takes more than a line, and so stays on screen until it is dismissed. */
export type FileReport = { readonly key: number } & Outcome;

type Outcome =
  | { readonly kind: 'import'; readonly summary: ImportSummary }
  | { readonly kind: 'cut-off'; readonly cutOff: RunningImport }
  | { readonly kind: 'backup'; readonly withoutFiles: readonly string[] };

export interface FileParts {
  readonly documents: Documents;
  readonly importer: Importer;
  readonly exports: Exports;
  readonly notices: Notices;
  readonly settings: App['settings'];
  readonly track: Track;
}

export function createFileControls(
  parts: FileParts,
): FileControls & { receive(files: IncomingFile[]): void } {
  const { documents, importer, notices, track } = parts;
  const store = createStore(() => ({ reports: [] as FileReport[], exporting: false }));
  let reportCount = 0;
  const report = (outcome: Outcome): void =>
    store.setState(({ reports }) => ({
      reports: [...reports, { ...outcome, key: reportCount++ }],
    }));
  for (const cutOff of importer.cutOff) report({ kind: 'cut-off', cutOff });

  async function importFiles(files: IncomingFile[]): Promise<void> {
    if (files.length === 0) return;
    const summary = await importer.importFiles(files);
    if (summary.imported.length > 0) track('import_done');
    const notice = noticeOfOne(summary);
    if (notice) notices.post(notice);
    else report({ kind: 'import', summary });
  }

  async function share(file: OutgoingFile): Promise<void> {
    if (store.getState().exporting) return;
    store.setState({ exporting: true });
    try {
      await documents.share(file);
    } finally {
      store.setState({ exporting: false });
    }
  }

  async function exportBackup(): Promise<void> {
    if (store.getState().exporting) return;
    const backup = parts.exports.backup();
    await share(backup);
    parts.settings.update({ lastBackupAt: new Date().toISOString() });
    const { withoutFiles } = backup;
    if (withoutFiles.length > 0) report({ kind: 'backup', withoutFiles });
  }

  return {
    state: derive([store, importer.state], () => ({
      report: store.getState().reports[0],
      exporting: store.getState().exporting,
      ...importer.state.getState(),
    })),
    receive: (files) => notices.report(importFiles(files)),
    pickAndImport: () =>
      notices.report(
        documents
          .pick()
          .then(importFiles, (error: unknown) =>
            Promise.reject(asFailure(error, 'file-unreadable')),
          ),
      ),
    cancelImport: () => importer.cancel(),
    dismiss(seen) {
      store.setState(({ reports }) => ({ reports: reports.filter((each) => each !== seen) }));
      if (seen.kind === 'cut-off') void importer.forget(seen.cutOff);
    },
    exportBackup: () => notices.report(exportBackup()),
    shareSong: (songId) => notices.report(share(parts.exports.song(songId))),
  };
}

/** Returns a notice if the import was of a single song and one line says all there is to say. */
function noticeOfOne(summary: ImportSummary): Notice | undefined {
  const { imported, unreadableNames, passedOver, alreadyThere, refused, restored, cancelled } =
    summary;
  if (restored || cancelled || unreadableNames.length + passedOver.length > 0) return;
  if (imported.length + alreadyThere + refused.length !== 1) return;
  if (imported[0]) return { tone: 'info', text: `Imported ${imported[0].title}` };
  if (refused[0]) return { tone: 'error', text: wordingOf(refused[0].reason) };
  return { tone: 'info', text: wordingOf('already-imported') };
}
