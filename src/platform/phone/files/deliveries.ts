import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';
import type { IncomingFile } from '../../../library/import/importer';
import { copiedIn, movedIn, type Label } from './incoming-file';

/** iOS puts its copies in `Documents/Inbox`, or in `tmp/<app id>-Inbox`. */
const IN_OTHER_INBOX = /\/tmp\/[^/]+-Inbox\//;
const HAS_EXTENSION = /\.[a-z]\w*$/i;

const sharedUris = (): string[] => getSharedPayloads().map(({ value }) => value);

/** iOS goes by a file's extension alone, so of a file that has none it knows nothing. */
function labelOf(uri: string): Label {
  const name = Paths.basename(uri);
  return { name, mimeType: HAS_EXTENSION.test(name) ? undefined : 'application/octet-stream' };
}

/** Where the sender gives no name, expo-sharing offers the end of the URI, which is a row number. */
function nameOf({ originalName, value }: ResolvedSharePayload): string {
  const name = originalName ?? '';
  const madeUp = name === 'unknown' || name === Paths.basename(value);
  return madeUp && !HAS_EXTENSION.test(name) ? '' : name;
}

/** iOS's share extension has made its copies by now. On Android, resolving makes them. */
async function sharedCopies(uris: string[]): Promise<IncomingFile[]> {
  const fileUris = uris.filter((uri) => /^(file|content):/.test(uri));
  if (Platform.OS === 'ios') return Promise.all(fileUris.map((uri) => movedIn(uri, labelOf(uri))));
  // Resolving a shared link would fetch it.
  if (fileUris.length === 0) return [];
  return Promise.all(
    (await getResolvedSharedPayloadsAsync()).map((shared) =>
      movedIn(shared.contentUri!, { name: nameOf(shared), mimeType: shared.mimeType }),
    ),
  );
}

/**
 * What the share sheet has brought since the last call. Android's "open in" comes this way too:
 * see publish/phone/with-opened-files.ts.
 */
export async function takeShared(): Promise<IncomingFile[]> {
  const uris = sharedUris();
  if (uris.length === 0) return [];
  try {
    return await sharedCopies(uris);
  } finally {
    // A share that came in the meantime is left for the next call.
    if (sharedUris().join() === uris.join()) clearSharedPayloads();
  }
}

/**
 * What "open in" has brought on iOS since the last call. Of several files that launch the app, only
 * the first is named by `url`.
 */
export async function takeOpened(url?: string | null): Promise<IncomingFile[]> {
  if (Platform.OS !== 'ios') return [];
  const opened: IncomingFile[] = [];
  const inbox = new Directory(Paths.document, 'Inbox');
  for (const { uri } of inbox.exists ? inbox.list().filter((each) => each instanceof File) : []) {
    opened.push(await movedIn(uri, labelOf(uri)));
  }
  // If it is gone, it has been taken already.
  if (url?.startsWith('file:') && new File(url).exists) {
    opened.push(await (IN_OTHER_INBOX.test(url) ? movedIn : copiedIn)(url, labelOf(url)));
  }
  return opened;
}
