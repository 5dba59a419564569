import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { ManualClock } from '../../../dev/simulation/manual-clock';
import { FakeCatalogClient } from '../../support/fake-catalog-client';
import { FakeMidiModule } from '../../support/fake-midi-module';
import { tinyPack } from '../../support/fake-mixer';
import { FakeSamplerModule } from '../../support/fake-sampler-module';
import { sqliteDatabase } from '../../support/sqlite-database';
import { JsTimers } from './js-timers';
import { fetchModule, keepAwakeModule, nativeModules, sqliteModule } from './native-modules';
import { OtherApps } from './other-apps';

/** Returns a function that calls all who listen to `source`. */
function emitterOf(source) {
  const entries = new Set();
  source.addEventListener = (_name, listener) => {
    const entry = { listener };
    entries.add(entry);
    return { remove: () => entries.delete(entry) };
  };
  return (event) => [...entries].forEach(({ listener }) => listener(event));
}

function eraseDisk() {
  const elsewhere = ['file:///mock/tmp', 'content://mail/attachments'].map(
    (uri) => new Directory(uri),
  );
  for (const folder of [Paths.document, Paths.cache, ...elsewhere]) {
    if (folder.exists) folder.list().forEach((entry) => entry.delete());
  }
}

/** All that lies beyond the native boundary, with the app newly installed. */
export class TestPhone {
  clock = new ManualClock();
  timers = new JsTimers(this.clock);
  backend = new FakeCatalogClient(this.clock);
  otherApps = new OtherApps();
  database = sqliteDatabase();
  /** What the listener answers when Android asks for a permission. */
  grantsPermissions = true;
  permissionsAsked = [];
  window = { staysOn: false };

  constructor() {
    eraseDisk();
    readDirectoryAsync.mockImplementation(async (uri) =>
      new Directory(uri).list().map(({ name }) => name),
    );
    Linking.openSettings = jest.fn();
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
    PermissionsAndroid.check = async (name) =>
      this.grantsPermissions && this.permissionsAsked.includes(name);
    PermissionsAndroid.requestMultiple = async (names) => {
      this.permissionsAsked.push(...names);
      const answer = this.grantsPermissions ? 'granted' : 'never_ask_again';
      return Object.fromEntries(names.map((name) => [name, answer]));
    };
    this.startProcess();
  }

  /** What an earlier process stored stays, and that process hears nothing more. */
  startProcess(links = []) {
    this.sampler?.listeners.clear();
    this.sampler = new FakeSamplerModule({ clock: this.clock, readUri: () => tinyPack() });
    this.midi = new FakeMidiModule(Platform.OS, this.clock);
    Object.assign(nativeModules, {
      PianoSampler: this.sampler,
      PianoMidi: this.midi,
      ExpoSharing: this.otherApps.sharingModule,
      ExpoDocumentPicker: this.otherApps.pickerModule,
      ExpoKeepAwake: keepAwakeModule(this),
      ExpoSQLite: sqliteModule(this.database),
      ExpoFetchModule: fetchModule(this.backend, this.clock),
    });
    this.timers.install();
    this.emitAppState = emitterOf(AppState);
    this.emitLink = emitterOf(Linking);
    AppState.currentState = 'active';
    Linking.getInitialURL = async () => links[0] ?? null;
  }

  /** No file can be written, nor the database, until the result is called. */
  fillDisk() {
    const message = Platform.select({
      android: 'Unable to write to a file handle: No space left on device',
      ios: 'The file couldn’t be saved because there isn’t enough space.',
    });
    const writeBytes = () => {
      throw new Error(message);
    };
    const { open } = File.prototype;
    const { getAllAsync } = this.database;
    const spies = [
      jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
        return Object.assign(open.call(this, mode), { writeBytes });
      }),
      jest.spyOn(this.database, 'getAllAsync').mockImplementation(async (source, params) => {
        if (/^\s*SELECT/.test(source)) return getAllAsync(source, params);
        throw new Error('Error code 13: database or disk is full');
      }),
    ];
    return () => spies.forEach((spy) => spy.mockRestore());
  }

  setAppState(state) {
    AppState.currentState = state;
    this.emitAppState(state);
  }

  /** Only Android really freezes the timers, but nothing may depend on them on either system. */
  lock() {
    this.timers.frozen = true;
    this.setAppState('background');
  }

  bringToFront(links = []) {
    for (const url of links) this.emitLink({ url });
    this.timers.thaw();
    this.setAppState('active');
  }
}
