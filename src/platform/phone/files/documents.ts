import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import type { Documents } from '../../../application/ports';
import type { OutgoingFile } from '../../../library/backup/exports';
import { IMPORTABLE_MIME_TYPES } from '../../../library/import/file-types';
import type { IncomingFile } from '../../../library/import/importer';
import { takeOpened, takeShared } from './deliveries';
import { copiedIn, movedIn, unreadable } from './incoming-file';
import { diskFailure, outgoingFile, writeNew } from './scratch';
import { onForeground, stayAwake } from '../system';

async function pick(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({
    // Cloud drives seldom know a MIDI file's type.
    type: [...IMPORTABLE_MIME_TYPES, 'application/octet-stream'],
    multiple: true,
    // The picker would copy on the main thread, and give up on all for one file that fails.
    copyToCacheDirectory: false,
  });
  return Promise.all(
    (assets ?? []).map(({ uri, name, mimeType, size }) =>
      // iOS hands over a copy in any case.
      Platform.OS === 'ios'
        ? movedIn(uri, { name, mimeType })
        : copiedIn(uri, { name, mimeType }, size),
    ),
  );
}

async function share({ name, mimeType, writeTo }: OutgoingFile): Promise<void> {
  try {
    const file = outgoingFile(name);
    // A backup takes a while. The share sheet may then wait for hours, so the screen is let go first.
    const letSleep = stayAwake();
    await writeNew(file, writeTo).finally(letSleep);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    throw diskFailure(error, 'save-failed');
  }
}

export function phoneDocuments(): Documents {
  const inTurn = pLimit(1);
  let picking = false;

  return {
    share,
    async pick() {
      // A double tap on Import opens one picker, and shows no error for the other.
      if (picking) return [];
      picking = true;
      return pick().finally(() => (picking = false));
    },
    onIncoming(listener) {
      let listening = true;
      const collect = (url?: string | null): void =>
        void inTurn(async () => {
          for (const take of [takeOpened, takeShared]) {
            if (!listening) return;
            const files = await take(url).catch((error) => [unreadable({ name: '' }, error)]);
            if (files.length > 0) listener(files);
          }
        });

      const links = Linking.addEventListener('url', ({ url }) => collect(url));
      // Android announces no link when it makes new screens for an app that is still running.
      const stopWatching = onForeground(collect);
      Linking.getInitialURL().then(collect, () => collect());
      return () => {
        listening = false;
        links.remove();
        stopWatching();
      };
    },
  };
}
