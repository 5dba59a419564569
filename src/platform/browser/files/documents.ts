import type { Documents } from '../../../application/ports';
import type { OutgoingFile } from '../../../library/backup/exports';
import { IMPORTABLE_EXTENSIONS, IMPORTABLE_MIME_TYPES } from '../../../library/import/file-types';
import type { IncomingFile } from '../../../library/import/importer';

/** Pieces are handed to the browser this many bytes at a time, and it may keep them on disk. */
const BLOB_BYTES = 4 * 1024 * 1024;
/** Nothing reports when a download has read its object URL, so the URL is kept for this long. */
const DOWNLOAD_START_MS = 60_000;

function incoming(file: File, folder?: string): IncomingFile {
  return {
    name: file.name,
    folder,
    mimeType: file.type || undefined,
    sizeBytes: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

async function childrenOf(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const children: FileSystemEntry[] = [];
  // Chromium hands them over 100 at a time.
  for (;;) {
    const some = await new Promise<FileSystemEntry[]>((done, fail) =>
      reader.readEntries(done, fail),
    );
    if (some.length === 0) return children;
    children.push(...some);
  }
}

async function collect(found: IncomingFile[], entry: FileSystemEntry, folder?: string) {
  const { name } = entry;
  try {
    if (entry.isDirectory) {
      for (const child of await childrenOf(entry as FileSystemDirectoryEntry)) {
        await collect(found, child, folder ? `${folder}/${name}` : name);
      }
    } else {
      const file = new Promise<File>((done, fail) =>
        (entry as FileSystemFileEntry).file(done, fail),
      );
      found.push(incoming(await file, folder));
    }
  } catch (error) {
    // The file is passed on as unreadable, so that the import's summary names it and the rest goes
    // on.
    const mimeType = 'application/octet-stream';
    found.push({ name, folder, mimeType, sizeBytes: 0, read: () => Promise.reject(error) });
  }
}

async function droppedFiles(transfer: DataTransfer): Promise<IncomingFile[]> {
  // The items are gone as soon as the event has been handled.
  const items = Array.from(transfer.items, (item) => ({
    entry: item.webkitGetAsEntry(),
    file: item.getAsFile(),
  }));
  const found: IncomingFile[] = [];
  for (const { entry, file } of items) {
    if (entry?.isDirectory) await collect(found, entry);
    else if (file) found.push(incoming(file));
  }
  return found;
}

function pick(): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept: [...IMPORTABLE_EXTENSIONS, ...IMPORTABLE_MIME_TYPES].join(','),
  });
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], (file) => incoming(file)));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

async function download(file: OutgoingFile): Promise<void> {
  const blobs: Blob[] = [];
  let pieces: Uint8Array<ArrayBuffer>[] = [];
  let heldBytes = 0;
  await file.writeTo((bytes) => {
    pieces.push(bytes as Uint8Array<ArrayBuffer>);
    heldBytes += bytes.length;
    if (heldBytes < BLOB_BYTES) return;
    blobs.push(new Blob(pieces));
    pieces = [];
    heldBytes = 0;
  });
  const href = URL.createObjectURL(new Blob([...blobs, ...pieces], { type: file.mimeType }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export function browserDocuments(): Documents {
  return {
    pick,
    share: download,
    onIncoming(listener) {
      const onDrag = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Left alone, the browser would leave the app to open the file.
        event.preventDefault();
        event.dataTransfer.dropEffect = 'copy';
        if (event.type !== 'drop') return;
        void droppedFiles(event.dataTransfer).then((files) => files.length > 0 && listener(files));
      };
      const listening = new AbortController();
      window.addEventListener('dragover', onDrag, { signal: listening.signal });
      window.addEventListener('drop', onDrag, { signal: listening.signal });
      return () => listening.abort();
    },
  };
}
