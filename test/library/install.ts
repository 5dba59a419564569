import { zipSync } from 'fflate';
import { expect } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { FakeCatalogClient } from '../support/fake-catalog-client';
import { bytesOf, incoming, launchLibrary } from '../support/launch-library';
import { memoryDatabase } from '../support/memory-database';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { midiFile, note, trackName } from '../support/midi-file';
import { watched, watchedStorage } from '../support/watched-writes';

export { bytesOf, incoming };

/** Each number gives a different file. */
export const tune = (number, title) =>
  midiFile(title ? trackName(title) : [], note('C4', { forMs: 500 + number }));

export const zipOf = (contents, options) => incoming('music.zip', zipSync(contents, options));

export const failure = (reason) => expect.objectContaining({ reason });

export const PIANO = {
  id: 'usb-1',
  name: 'Upright',
  transport: 'usb',
  lastConnectedAt: '2027-01-01T10:00:00.000Z',
  pianoVolumePct: 60,
  profile: { ...DEFAULT_PROFILE, softest: 25 },
  channelsUsed: [0],
};

/** One device's storage, on which the library can be launched again and again. */
export class Install {
  clock = new ManualClock();
  backend = new FakeCatalogClient(this.clock);
  files = new MemoryFileStore();
  storage = memoryDatabase().storage;
  /** Called before each write to a file or a table. It may throw, or hold the write back. */
  beforeWrite = () => undefined;

  async launch() {
    this.catalog?.close();
    const { clock, backend } = this;
    const files = watched(this.files, ['write', 'remove'], (path) => this.beforeWrite(path));
    const storage = watchedStorage(this.storage, (table) => this.beforeWrite(table));
    const ports = { storage, sha256, files, clock, catalogClient: backend };
    Object.assign(this, await launchLibrary(ports));
    await this.settled;
    // This waits its turn behind any delete that the launch is finishing.
    await this.library.deleteSongs([]);
    return this;
  }

  import(...files) {
    return this.importer.importFiles(files);
  }

  /** Imports a song for each title, and returns their ids. */
  async importTitles(...titles) {
    const known = this.titles().length;
    const files = titles.map((title, at) => incoming(`${title}.mid`, tune(known + at)));
    return (await this.import(...files)).imported.map(({ id }) => id);
  }

  async backup() {
    return incoming('backup.zip', await bytesOf(this.exports.backup()));
  }

  /** Without `ids`, those of all imports, in alphabetical order whatever their folders. */
  titles(ids) {
    if (ids) return ids.map((id) => this.library.song(id).title);
    const titles = this.titles(this.library.myMidiWithin('title', ''));
    return titles.sort(new Intl.Collator('en', { numeric: true }).compare);
  }

  /** All that a backup is to carry. */
  async contents() {
    const { library } = this;
    return {
      songs: library.myMidiWithin('date-added', '').map((id) => library.song(id)),
      files: (await this.files.list('imports')).sort().map((path) => this.files.contents.get(path)),
      playlists: library.playlists.all(),
      favorites: library.favorites.songIds(),
      adjustments: await this.database.adjustments.all(),
      instruments: this.instruments.all().map((one) => ({ ...one, isFromBackup: undefined })),
    };
  }
}

/** As when a song is deleted and its toast leaves. */
export const deleteForGood = async (library, ...songIds) =>
  (await library.deleteSongs(songIds)).finish();

export const launched = () => new Install().launch();

/** Has songs in folders, a download, and something in every list. */
export async function livedIn(install = new Install()) {
  install.backend.addPiece('study', tune(900), { title: 'Study in C', composer: 'A. Tester' });
  install.backend.addPiece('waltz', tune(901), { title: 'Waltz', composer: 'A. Tester' });
  const { library, instruments } = await install.launch();
  const [air] = await install.importTitles('Air');
  const zip = zipOf({ 'Rags/Slow/Étude 🎹.mid': tune(1), 'Rags/b.mid': tune(2, 'Two-Step') });
  const [etude, twoStep] = (await install.import(zip)).imported.map(({ id }) => id);
  await library.editSong(twoStep, { title: 'Two-Step "in F"' });
  await library.fetch('catalog-study');
  await library.playlists.create('Evening', [air, 'catalog-study', etude, air]);
  await library.playlists.create('Morning', [twoStep, air]);
  for (const id of [air, 'catalog-waltz', etude]) await library.favorites.setAll([id], true);
  for (const id of [air, 'catalog-study', air]) await library.history.record(id, 'usb');
  await library.adjustments.set(air, {
    tempoPct: 80,
    transpose: -2,
    expression: 'light',
    verses: 2,
    introduction: false,
    mutedParts: [1],
    keyParts: [2],
    speakerParts: [3],
    pianoPartsOnly: true,
  });
  await instruments.merge([PIANO]);
  return Object.assign(install, { air, etude, twoStep });
}
