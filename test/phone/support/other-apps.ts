import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const SHARE_URL = 'midipianoplayer://expo-sharing';
const SHARED_COPIES = 'file:///mock/cache/expo-sharing';
const PICKED_COPIES = 'file:///mock/tmp/app.midipianoplayer-Inbox';

export function putFile(uri, bytes) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(bytes);
  return uri;
}

export function filesUnder(uri) {
  const folder = new Directory(uri);
  return (folder.exists ? folder.list() : []).flatMap((entry) =>
    entry instanceof File ? entry.uri : filesUnder(entry.uri),
  );
}

/**
 * Mail, the file manager and the picker, as expo-sharing and expo-document-picker present them on
 * each system. A file is `{ name, mimeType, bytes }`: with no `bytes` it cannot be read, and on
 * Android it may have no `name`. Sending returns the links by which the system tells of it.
 */
export class OtherApps {
  toPick = [];
  /** What the app has shared out. */
  received = [];
  shared = [];
  count = 0;

  /** Android gives the sender's own content URI, and iOS a copy in `folder`. */
  offer(file, folder) {
    const uri =
      Platform.OS === 'ios'
        ? `${folder}/${encodeURIComponent(file.name)}`
        : `content://mail/attachments/${++this.count}`;
    if (file.bytes) putFile(uri, file.bytes);
    return { mimeType: 'application/octet-stream', ...file, uri };
  }

  share(...files) {
    this.shared = files.map((file) => this.offer(file, `${SHARED_COPIES}/${++this.count}`));
    return [SHARE_URL];
  }

  openIn(...files) {
    // The app's activity makes a share of it.
    if (Platform.OS === 'android') return this.share(...files);
    return files.map((file) => this.offer(file, Paths.join(Paths.document, 'Inbox')).uri);
  }

  /** Whoever made them. */
  temporaryCopies() {
    const inDocuments = ['Inbox', 'scratch'].map((name) => Paths.join(Paths.document, name));
    return [SHARED_COPIES, PICKED_COPIES, ...inDocuments].flatMap(filesUnder);
  }

  resolve({ uri, name = Paths.basename(uri), mimeType, bytes }) {
    const contentUri = `${SHARED_COPIES}/${++this.count}/${encodeURIComponent(name)}`;
    if (bytes) putFile(contentUri, bytes);
    // Java writes a file's URI with one slash.
    return { value: uri, mimeType, originalName: name, contentUri: contentUri.replace('///', '/') };
  }

  sharingModule = {
    getSharedPayloads: () => this.shared.map(({ uri, mimeType }) => ({ value: uri, mimeType })),
    getResolvedSharedPayloadsAsync: async () => this.shared.map((file) => this.resolve(file)),
    clearSharedPayloads: () => {
      this.shared = [];
      for (const uri of filesUnder(SHARED_COPIES)) new File(uri).delete();
    },
    shareAsync: async (uri, { mimeType }) => {
      const file = new File(uri);
      this.received.push({ uri, name: file.name, mimeType, bytes: await file.bytes() });
    },
  };

  pickerModule = {
    getDocumentAsync: async () => {
      const assets = this.toPick.splice(0).map((file) => {
        const { bytes, ...asset } = this.offer(file, PICKED_COPIES);
        return { size: bytes?.length, ...asset };
      });
      return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
    },
  };
}
