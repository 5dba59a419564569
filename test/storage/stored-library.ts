import { zipSync } from 'fflate';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { incoming, launchLibrary } from '../support/launch-library';
import { event, melody, midiFile, trackName } from '../support/midi-file';

// Runs in Node and in a page.

const STUDY = midiFile(melody('C4 E4 G4 C5'));
const CREDITS = ['Composer: A. Tester', 'Performer: B. Player'].map((text) =>
  event({ type: 'text', meta: true, text }),
);

async function backend(sha256) {
  const record = (catalogId, title) => ({
    catalogId,
    title,
    composer: 'A. Tester',
    genre: 'Classical',
    durationMs: 2000,
    fileUrl: `catalog/midi/${catalogId}.mid`,
    sizeBytes: STUDY.length,
    license: 'Public Domain',
    version: 1,
  });
  const study = {
    ...record('study', 'Study in C'),
    sha256: await sha256(STUDY),
    attribution: 'Made up for these tests',
    sourceUrl: 'https://example.org/study',
    artwork: '2a4673',
    workId: 'studies',
    movement: 1,
    suggestedTempoPct: 150,
    ...{ composerName: 'Ann Tester', composerYears: '1801–1870', year: 'c. 1830', key: 'C major' },
    ...{ workTitle: 'Study', movementCount: 2, aliases: ['Scale'], tags: ['wedding'], fame: 2 },
    ...{ versionOf: 'waltz', period: 'classical', notesPerSecond: 2, loudness: 60 },
  };
  const body = [study, record('waltz', 'Waltz')];
  return { getIndex: async () => ({ status: 'changed', body }), getPiece: async () => STUDY };
}

/** Puts something in every table and every field. */
export async function fillLibrary(ports) {
  const launched = await launchLibrary({ ...ports, catalogClient: await backend(ports.sha256) });
  const { library, importer, database, instruments } = launched;
  await launched.settled;
  const { imported } = await importer.importFiles([
    incoming('Rags.zip', zipSync({ 'Rags/Lent/Étude 🎹 月.mid': midiFile(melody('D4 F4 A4')) })),
    incoming(
      'air-take-2.mid',
      midiFile(trackName('Air'), trackName('Lento'), CREDITS, melody('G4 A4 B4')),
    ),
  ]);
  const [etude, air] = imported.map(({ id }) => id);
  await library.editSong(air, { title: 'Air "on G" <1/2>' });
  await library.fetch('catalog-study');
  await library.playlists.create('Вечер', [air, 'catalog-study', etude, air]);
  await library.favorites.setAll([etude], true);
  await library.favorites.setAll(['catalog-waltz'], true);
  await library.history.record('catalog-study', 'builtin');
  await library.history.record(air, 'usb');
  await library.adjustments.set(air, { tempoPct: 80, transpose: -2, mutedParts: [1] });
  await library.adjustments.set('catalog-study', {
    ...{ tempoPct: 300, transpose: 0, expression: 'light', verses: 3, introduction: false },
    ...{ mutedParts: [], keyParts: [16], speakerParts: [33], pianoPartsOnly: true },
  });
  await library.neverPlay.set('catalog-waltz', true);
  await database.history.put([
    { id: 'station-plays', songIds: ['catalog-study'], updatedAt: '2027-01-01T11:00:00.000Z' },
  ]);
  await instruments.merge([
    {
      id: 'usb-1',
      name: 'Upright',
      transport: 'usb',
      lastConnectedAt: '2027-01-01T10:00:00.000Z',
      pianoVolumePct: 60,
      profile: {
        ...DEFAULT_PROFILE,
        kind: 'disklavier',
        softest: 25,
        band: 'speakers',
        bandTest: { kind: 'disklavier', channel: 1 },
      },
      softestStep: 'done',
      channelsUsed: [0],
    },
  ]);
  await database.queue.put([
    {
      id: 'queue',
      songIds: [air, 'catalog-study', air],
      keys: [2, 1, 0],
      unshuffledKeys: [0, 1, 2],
      isHandBuilt: true,
      station: 'dinner',
    },
  ]);
  await database.cursor.put([
    { id: 'cursor', currentKey: 1, positionMs: 750, hasStarted: true, repeat: 'all' },
  ]);
  await database.settings.put([
    {
      id: 'settings',
      installId: 'stored-library-test-1',
      defaultPianoVolumePct: 70,
      autoReconnect: false,
      analytics: false,
      deviceSound: 'builtin',
      pauseBetweenMs: 5000,
      evenOutLoudness: true,
      myMidiOrder: 'date-added',
      analyticsNoticeSeen: true,
      prefersDeviceSound: true,
      defaultExpression: 'light',
      performImports: true,
      recentSearches: ['für elise'],
      showWords: false,
      pianoInvitationDismissed: true,
      lastBackupAt: '2027-01-02T10:00:00.000Z',
      storageWarningDismissedAt: '2027-01-03T10:00:00.000Z',
    },
  ]);
  return launched;
}

/** What the app sees of a stored library, as JSON. A backup carries the `portable` part. */
export async function describeLibrary({ library, database, settled }) {
  await settled;
  const withFiles = (ids) =>
    Promise.all(
      ids.map(async (id) => ({ ...library.song(id), file: (await library.fetch(id)).join(' ') })),
    );
  const description = {
    portable: {
      imports: (await withFiles(library.myMidiWithin('title', ''))).sort((a, b) =>
        a.title.localeCompare(b.title, 'en'),
      ),
      playlists: library.playlists.all(),
      favorites: library.favorites.songIds().map((id) => library.song(id).title),
      neverPlay: library.neverPlay.songIds(),
      adjustments: await database.adjustments.all(),
      devices: await database.devices.all(),
    },
    downloads: await withFiles(library.downloaded().songIds),
    history: library.history.plays(),
    stationPlays: await database.history.get('station-plays'),
    queue: await database.queue.all(),
    cursor: await database.cursor.all(),
    settings: await database.settings.all(),
  };
  return JSON.parse(JSON.stringify(description));
}
