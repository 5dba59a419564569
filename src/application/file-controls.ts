import { createStore } from 'zustand/vanilla';
import type { Exports, OutgoingFile } from '../library/exports';
import type { Importer, ImportSummary, IncomingFile } from '../library/importer';
import { derive } from '../runtime/state';
import { asFailure, wordingOf } from '../runtime/failure';
import type { Track } from './analytics';
import type { FileControls, Notice, Notices } from './app';
import type { Documents } from './ports';

export interface FileParts {
  readonly documents: Documents;
  readonly importer: Importer;
  readonly exports: Exports;
  readonly notices: Notices;
  readonly track: Track;
}

export function createFileControls(
  parts: FileParts,
): FileControls & { receive(files: IncomingFile[]): void } {
  const { documents, importer, notices, track } = parts;
  const store = createStore<{ summary?: ImportSummary; exporting: boolean }>(() => ({
    exporting: false,
  }));

  async function importFiles(files: IncomingFile[]): Promise<void> {
    if (files.length === 0) return;
    const summary = await importer.importFiles(files);
    if (summary.imported.length > 0) track('import_done');
    const notice = noticeOfOne(summary);
    if (notice) notices.post(notice);
    else store.setState({ summary });
  }

  async function share(make: () => OutgoingFile): Promise<void> {
    if (store.getState().exporting) return;
    store.setState({ exporting: true });
    try {
      await documents.share(make());
    } finally {
      store.setState({ exporting: false });
    }
  }

  return {
    state: derive([store, importer.state], () => ({
      ...store.getState(),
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
    dismissSummary: () => store.setState({ summary: undefined }),
    exportBackup: () => notices.report(share(() => parts.exports.backup())),
    shareSong: (songId) => notices.report(share(() => parts.exports.song(songId))),
  };
}

/** Undefined unless the import was of a single song, and a line says all there is to say. */
function noticeOfOne(summary: ImportSummary): Notice | undefined {
  const { imported, unsureNames, alreadyThere, refused, restored, cancelled } = summary;
  if (restored || cancelled || unsureNames.length > 0) return;
  if (imported.length + alreadyThere + refused.length !== 1) return;
  if (imported[0]) return { tone: 'info', text: `Imported ${imported[0].title}` };
  if (refused[0]) return { tone: 'error', text: wordingOf(refused[0].reason) };
  return { tone: 'info', text: wordingOf('already-imported') };
}
