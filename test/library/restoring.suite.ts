import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcomeOf } from '../../src/library/import/importer';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { seeded } from '../support/seeded';
import { deleteForGood, incoming, launched, livedIn, PIANO, tune } from './install';
import { expectWhole } from './whole';

const JUST_CONNECTED = { ...PIANO, pianoVolumePct: 100, profile: DEFAULT_PROFILE };

test.each(['usb-1', 'another id'])(
  'a restore replaces the untouched defaults of a song, and of the piano known here as %s',
  async (id) => {
    const old = await livedIn();
    const [contents, backup] = [await old.contents(), await old.backup()];
    const fresh = await launched();
    await fresh.instruments.merge([{ ...JUST_CONNECTED, id }]);
    await fresh.import(incoming('attachment.mid', tune(2, 'Two-Step')));
    const { restored } = await fresh.import(backup);
    expect(restored).toMatchObject({ songDetails: 1, instruments: 1, kept: [] });
    expect(await (await fresh.launch()).contents()).toEqual({
      ...contents,
      instruments: [{ ...PIANO, id }],
    });
  },
);

test('a restore keeps what was set here, and says so', async () => {
  const install = await livedIn();
  const { library, instruments, air } = install;
  const backup = await install.backup();
  const [evening, morning] = library.playlists.all();
  await library.editSong(air, { title: 'Aria' });
  await library.moveSongs([air], 'Bach');
  await library.adjustments.set(air, { tempoPct: 120, transpose: 0, mutedParts: [] });
  await library.playlists.rename(evening.id, 'Dusk');
  await library.playlists.move(morning.id, 0, 1);
  await instruments.merge([
    { ...PIANO, pianoVolumePct: 40, profile: { ...DEFAULT_PROFILE, channel: 3 } },
  ]);

  expect((await install.import(backup)).restored.kept).toEqual([
    { subject: 'Aria', what: 'title', inBackup: 'Air' },
    { subject: 'Aria', what: 'folder', inBackup: '' },
    { subject: 'Aria', what: 'adjustments' },
    { subject: 'Dusk', what: 'name', inBackup: 'Evening' },
    { subject: 'Morning', what: 'order' },
    { subject: 'Upright', what: 'piano-volume', inBackup: '60%' },
    { subject: 'Upright', what: 'settings' },
  ]);
  expect(instruments.all()).toMatchObject([
    { pianoVolumePct: 40, profile: { channel: 3, softest: 25 } },
  ]);
});

test('the settings for another kind of piano are not mixed into the kind chosen here', async () => {
  const backup = await (await livedIn()).backup();
  const fresh = await launched();
  const { profile } = STARTING_POINTS.qrs;
  await fresh.instruments.merge([{ ...JUST_CONNECTED, profile }]);
  expect((await fresh.import(backup)).restored.kept).toMatchObject([{ what: 'settings' }]);
  expect(fresh.instruments.all()).toMatchObject([{ profile }]);
});

/** The profiles on a device that had `here`, once a backup of `there` has been restored. */
async function profilesAfterRestore(here, ...there) {
  const old = await launched();
  await old.instruments.merge(there.map((profile, at) => ({ ...PIANO, id: `old-${at}`, profile })));
  const backup = await old.backup();
  const fresh = await launched();
  await fresh.instruments.merge([{ ...JUST_CONNECTED, profile: here }]);
  await fresh.import(backup);
  return fresh.instruments.all().map(({ profile }) => profile);
}

test('the softest note of a backup replaces the one that choosing a make gave', async () => {
  const { profile } = STARTING_POINTS['player-piano'];
  const tuned = { ...profile, softest: 33 };
  expect(await profilesAfterRestore(profile, tuned)).toEqual([tuned]);
});

test.each([
  [1, 'speakers'],
  [5, 'keys'],
])(
  'with the keys on channel %i, a band tested on channel 1 goes to the %s',
  async (channel, band) => {
    const tested = { band: 'speakers', bandTest: { kind: 'player-piano', channel: 1 } };
    expect(
      await profilesAfterRestore(
        { ...DEFAULT_PROFILE, channel },
        { ...DEFAULT_PROFILE, ...tested },
      ),
    ).toMatchObject([{ channel, band }]);
  },
);

test('a piano gets the settings of neither of two instruments that share its name', async () => {
  const there = [STARTING_POINTS['general-midi'].profile, STARTING_POINTS.qrs.profile];
  expect(await profilesAfterRestore(DEFAULT_PROFILE, ...there)).toEqual([
    DEFAULT_PROFILE,
    ...there,
  ]);
});

test('a playlist gets a lost song back in each of its places', async () => {
  const install = await livedIn();
  const songIdsNow = () => install.library.playlists.all().map(({ songIds }) => songIds);
  const [before, backup] = [songIdsNow(), await install.backup()];
  await deleteForGood(install.library, install.air);
  await install.import(backup);
  expect(songIdsNow()).toEqual(before);
});

test('a backup names the songs whose files are gone or changed, and so does its restore', async () => {
  const old = await livedIn();
  await old.files.remove(old.library.song(old.air).fileUri);
  await old.files.write(old.library.song(old.etude).fileUri, tune(77));
  const backup = old.exports.backup();
  await backup.writeTo(() => undefined);
  expect(backup.withoutFiles).toEqual(['Air', 'Étude 🎹']);
  const file = await old.backup();
  const summary = await (await launched()).import(file);
  expect(summary.restored.withoutFiles).toEqual(backup.withoutFiles);
  expect(outcomeOf(summary)).toBe('incomplete');
});

test('a restore that fills the disk is called incomplete', async () => {
  const backup = await (await livedIn()).backup();
  const fresh = await launched();
  fresh.files.capacityBytes = 1;
  const summary = await fresh.import(backup);
  expect([outcomeOf(summary), summary.restored.playlists]).toEqual(['incomplete', 0]);
});

const pick = (items, number) => items[number % items.length];

/** Each takes the install, the id of a song in it, a number, and a word that names the device. */
const USES = {
  favorite: ({ library }, id) => library.favorites.setAll([id], true),
  title: ({ library }, id, _, word) => library.editSong(id, { title: word }),
  composer: ({ library }, id, _, word) => library.editSong(id, { composer: word }),
  folder: ({ library }, id, _, word) => library.moveSongs([id], word),
  adjust: ({ library }, id, n) =>
    library.adjustments.set(id, { tempoPct: 60 + n, transpose: 0, mutedParts: [] }),
  newList: ({ library }, id, _, word) => library.playlists.create(word, [id, id]),
  list: ({ library: { playlists } }, id, n) => playlists.add(pick(playlists.all(), n)?.id, [id]),
  reorder: ({ library: { playlists } }, _, n) => playlists.move(pick(playlists.all(), n)?.id, 0, n),
  unlist: ({ library: { playlists } }, _, n) =>
    playlists.removeAt(pick(playlists.all(), n)?.id, [1]),
  connect: ({ instruments }) => instruments.merge([JUST_CONNECTED]),
  volume: ({ instruments }, _, n) =>
    instruments.merge([{ ...JUST_CONNECTED, pianoVolumePct: 50 + n }]),
};

/** Returns the song fields that the owner set, by song id and field. */
async function use(install, steps, device) {
  const typed = new Map();
  for (const [name, song, number] of steps) {
    await install.import(incoming(`${device} ${song}.mid`, tune(song)));
    const { library } = install;
    const id = library
      .myMidiWithin('title', '')
      .find((each) => library.song(each).durationMs === 500 + song);
    const word = `${device} ${name} ${song} ${number}`;
    await USES[name](install, id, number, word).catch(({ reason }) =>
      expect(reason).toBe('no-longer-there'),
    );
    if (['title', 'composer', 'folder'].includes(name)) typed.set(`${id} ${name}`, word);
  }
  return typed;
}

function isSubsequence(few, many) {
  let found = 0;
  for (const item of many) if (item === few[found]) found++;
  return found === few.length;
}

const countOf = (items, wanted) => items.filter((item) => item === wanted).length;

test('restoring into a fresh or lightly used library loses nothing that was in either', async () => {
  const origin = await launched();
  await origin.library.playlists.create('Shared', await origin.importTitles('A', 'B', 'C'));
  const sharedPast = await origin.backup();
  const step = fc.tuple(fc.constantFrom(...Object.keys(USES)), fc.nat(3), fc.nat(5));

  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 14, size: 'max' }),
    fc.array(step, { maxLength: 8, size: 'max' }),
    fc.boolean(),
    async (oldSteps, newSteps, haveSharedPast) => {
      const old = await launched();
      await old.import(sharedPast);
      const typedThere = await use(old, oldSteps, 'old');
      const [theirs, backup] = [await old.contents(), await old.backup()];
      const install = await launched();
      if (haveSharedPast) await install.import(sharedPast);
      const typedHere = await use(install, newSteps, 'new');
      const ours = await install.contents();

      const { kept } = (await install.import(backup)).restored;
      await expectWhole(await install.launch());
      const after = await install.contents();
      const expectKept = (fields) => expect(kept).toContainEqual(expect.objectContaining(fields));
      const byId = (records, id) => records.find((record) => record.id === id);

      for (const side of [ours, theirs]) {
        expect(after.files).toEqual(expect.arrayContaining(side.files));
        expect(after.favorites).toEqual(expect.arrayContaining(side.favorites));
        for (const { id, songIds } of side.playlists) {
          const merged = byId(after.playlists, id).songIds;
          for (const songId of songIds) {
            expect(countOf(merged, songId)).toBeGreaterThanOrEqual(countOf(songIds, songId));
          }
          if (side === ours) expect(isSubsequence(songIds, merged)).toBe(true);
          else if (!isSubsequence(songIds, merged)) expectKept({ what: 'order' });
        }
      }
      for (const song of after.songs) {
        for (const what of ['title', 'composer', 'folder']) {
          const [here, there] = [typedHere, typedThere].map((typed) =>
            typed.get(`${song.id} ${what}`),
          );
          const untouched = (byId(theirs.songs, song.id) ?? byId(ours.songs, song.id))[what];
          expect(song[what]).toBe(here ?? there ?? untouched);
          if (here && there) expectKept({ what, inBackup: there });
        }
      }
      for (const wanted of [...ours.adjustments, ...theirs.adjustments]) {
        const here = byId(ours.adjustments, wanted.id) ?? wanted;
        expect(byId(after.adjustments, wanted.id)).toEqual(here);
        if (here.tempoPct !== wanted.tempoPct) expectKept({ what: 'adjustments' });
      }
      const [here, there, now] = [ours, theirs, after].map(
        (side) => side.instruments[0]?.pianoVolumePct ?? 100,
      );
      expect(now).toBe(here === 100 ? there : here);
      if (there !== 100 && now !== there) expectKept({ inBackup: `${there}%` });

      await install.import(backup);
      expect(await install.contents()).toEqual(after);
    },
  );
  await fc.assert(property, seeded(25));
});
