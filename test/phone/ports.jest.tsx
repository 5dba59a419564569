import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { phoneDocuments } from '../../src/platform/phone/files/documents';
import { phoneFiles } from '../../src/platform/phone/files/files';
import { phonePorts } from '../../src/platform/phone/ports';
import { clearScratch } from '../../src/platform/phone/files/scratch';
import { phoneStorage } from '../../src/platform/phone/files/storage';
import { phoneSystem } from '../../src/platform/phone/system';
import { documentsContract } from '../contracts/documents';
import { fileStoreContract } from '../contracts/file-store';
import { nativeModules } from './support/native-modules';
import { filesUnder, putFile } from './support/other-apps';
import { TestPhone } from './support/phone';

const bytes = Uint8Array.of(1, 2, 3);
const outgoing = (name) => ({
  name,
  mimeType: 'audio/midi',
  writeTo: async (append) => append(bytes),
});
const only = (os, ...testCase) => Platform.OS === os && test(...testCase);

let phone;
beforeEach(() => {
  jest.restoreAllMocks();
  phone = new TestPhone();
});

function listen() {
  const arrived = [];
  phoneDocuments().onIncoming((files) => arrived.push(...files));
  return async () => {
    await phone.clock.advance(0);
    return arrived;
  };
}

test('a stored file that has been emptied can still be hashed', async () => {
  expect(await phoneStorage().sha256(new Uint8Array())).toMatch(/^e3b0c442/);
});

only('ios', 'a connection that breaks right after its headers is given up after 15 s', async () => {
  nativeModules.ExpoFetchModule.NativeRequest.prototype.start = async function () {
    Object.assign(this.response, { bodyBytes: bytes, startStreaming: async () => null });
    this.response.emit('readyForJSFinalization');
  };
  const failed = jest.fn();
  httpCatalogClient('https://backend.test', phone.clock).getIndex().catch(failed);
  await phone.clock.advance(15_000);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'offline' }));
});

test("downloads stay out of the system's HTTP cache", async () => {
  const start = jest.spyOn(nativeModules.ExpoFetchModule.NativeRequest.prototype, 'start');
  process.env.EXPO_PUBLIC_BACKEND_URL = 'https://backend.test';
  const index = phonePorts().catalogClient.getIndex();
  await phone.clock.advance(100);
  await index;
  expect(start.mock.lastCall[1].headers).toContainEqual(['Cache-Control', 'no-store']);
});

test('the screen is kept on until it is let go, also once the system has made it anew', async () => {
  const letSleep = phoneSystem().stayAwake();
  expect(phone.window.staysOn).toBe(true);
  phone.window = { staysOn: false };
  phone.bringToFront();
  expect(phone.window.staysOn).toBe(true);
  letSleep();
  phone.bringToFront();
  expect(phone.window.staysOn).toBe(false);
});

describe('the file store', () => {
  for (const { name, run } of fileStoreContract) test(name, () => run(phoneFiles()));

  test('forces the whole file to the disk before it gets its name, and then the name', async () => {
    const seen = [];
    phone.sampler.syncFile = async (uri) =>
      seen.push([new File(uri).size, new File(Paths.document, 'imports/a.mid').exists]);
    await phoneFiles().write('imports/a.mid', bytes);
    expect(seen).toEqual([
      [bytes.length, false],
      [bytes.length, true],
    ]);
  });

  test('names a full disk, keeps the old file whole and leaves no half of the new', async () => {
    const files = phoneFiles();
    await files.write('imports/a.mid', bytes);
    phone.fillDisk();
    await expect(files.write('imports/a.mid', Uint8Array.of(9))).rejects.toThrow(
      'Not enough storage',
    );
    expect(await files.read('imports/a.mid')).toEqual(bytes);
    expect(filesUnder(Paths.document)).toHaveLength(1);
  });
});

describe('documents', () => {
  for (const { name, run } of documentsContract) {
    test(name, () =>
      run({
        documents: phoneDocuments(),
        choose: (files) => (phone.otherApps.toPick = [...files]),
        received: () => phone.otherApps.received[0],
        async send(files) {
          phone.bringToFront(phone.otherApps.share(...files));
          await phone.clock.advance(0);
        },
      }),
    );
  }

  test('a file shared out has a URI that Java accepts, and stays for a day', async () => {
    await phoneDocuments().share(outgoing('Rag [live] ^ {2} | 3.mid'));
    const [{ uri }] = phone.otherApps.received;
    expect(uri).toMatch(/^file:[\w/.%-]+$/);
    clearScratch();
    expect(filesUnder(Paths.cache)).toEqual([uri]);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
    clearScratch();
    expect(filesUnder(Paths.cache)).toEqual([]);
  });

  test('the screen stays on while a backup is written, but not for the share sheet', async () => {
    const seen = [];
    const look = async () => void seen.push(phone.window.staysOn);
    phone.otherApps.sharingModule.shareAsync = look;
    await phoneDocuments().share({ ...outgoing('a.zip'), writeTo: look });
    expect(seen).toEqual([true, false]);
  });

  test('a backup that fills the disk says so, and gives the room back', async () => {
    phone.fillDisk();
    await expect(phoneDocuments().share(outgoing('a.zip'))).rejects.toThrow('Not enough storage');
    expect(filesUnder(Paths.cache)).toEqual([]);
  });

  test('the copies of an import that was cut off go at the next launch', async () => {
    phone.otherApps.share({ name: 'a.mid', bytes });
    await listen()();
    expect(phone.otherApps.temporaryCopies()).toHaveLength(1);
    clearScratch();
    expect(phone.otherApps.temporaryCopies()).toEqual([]);
  });

  test('a double tap opens one picker', async () => {
    const opened = jest.spyOn(phone.otherApps.pickerModule, 'getDocumentAsync');
    const documents = phoneDocuments();
    await Promise.all([documents.pick(), documents.pick()]);
    expect(opened).toHaveBeenCalledTimes(1);
  });

  test('a shared link is neither fetched nor imported', async () => {
    const resolved = jest.spyOn(phone.otherApps.sharingModule, 'getResolvedSharedPayloadsAsync');
    phone.otherApps.shared = [{ uri: 'https://example.test/a.mid', mimeType: 'text/plain' }];
    expect(await listen()()).toEqual([]);
    expect(resolved).not.toHaveBeenCalled();
  });

  only('ios', 'a file that is opened in place stays in its place', async () => {
    const uri = putFile('file:///mock/tmp/iCloud/Music/Inbox/a.mid', bytes);
    phone.startProcess([uri]);
    const [file] = await listen()();
    expect(await file.read(0, 3)).toEqual(bytes);
    file.dispose();
    expect(new File(uri).exists).toBe(true);
  });

  only('android', 'a share that comes while another is being copied is not lost', async () => {
    const { otherApps } = phone;
    const resolve = otherApps.sharingModule.getResolvedSharedPayloadsAsync;
    jest
      .spyOn(otherApps.sharingModule, 'getResolvedSharedPayloadsAsync')
      .mockImplementationOnce(() =>
        resolve().finally(() => phone.bringToFront(otherApps.share({ name: 'b.mid', bytes }))),
      );
    otherApps.share({ name: 'a.mid', bytes });
    expect((await listen()()).map(({ name }) => name)).toEqual(['a.mid', 'b.mid']);
  });

  only('android', 'a picked file is copied only once it is read, through a pipe too', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => copy.create());
    phone.otherApps.toPick = [{ name: 'a.mid', bytes }];
    const [file] = await phoneDocuments().pick();
    expect(phone.otherApps.temporaryCopies()).toEqual([]);
    expect(await file.read(0, 3)).toEqual(bytes);
    file.dispose();
    expect(phone.otherApps.temporaryCopies()).toEqual([]);
    expect(filesUnder('content://mail/attachments')).toHaveLength(1);
  });
});
