import { zipSync } from 'fflate';
import { melody, midiFile, note } from '../support/midi-file';
import { AppPage, BUILT_IN } from './support/app-page';
import { fileOf, NOCTURNE, songFile } from './support/music';
import { expect, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const EMPTY_STATE = 'Import a .mid file from Files, Mail or Share';
const NOT_MIDI = "This file isn't a valid MIDI file";
const TEXT = Buffer.from('Ring the piano tuner on Tuesday.\n');

test('Acceptance 1: Fresh install, empty library @essential', async ({ app }) => {
  await app.open();
  await app.goTo('Library');
  await expect(app.button(/, None yet$/)).toHaveCount(6);
  await app.enter('My MIDI');
  await expect(app.screen).toContainText(EMPTY_STATE);
  await expect(app.button('Import')).toBeEnabled();
  await expect(app.songs.rows).toHaveCount(0);
});

test('Acceptance 2: Share an import @essential', async ({ app }) => {
  const file = songFile('Waltz for Anna', melody(Array(4550).fill('C4')));
  expect(Math.round(file.buffer.length / 1024)).toBe(40);
  await app.open();
  await app.drop(file);
  await app.expectToast('Imported Waltz for Anna');
  await app.goTo('Library', 'My MIDI');
  await app.songs.expectTitles('Waltz for Anna');

  await app.drop({ ...file, name: 'attachment (1).mid' });
  await app.expectToast('Already in My MIDI');
  await app.page.reload();
  await app.songs.expectTitles('Waltz for Anna');
});

test('Acceptance 3: Invalid import @essential', async ({ app }) => {
  await app.open('/library/my-midi');
  await app.pick('Import', fileOf('reminder.mid', TEXT));
  await app.expectToast(NOT_MIDI);
  await app.page.reload();
  await expect(app.screen).toContainText(EMPTY_STATE);
});

test('a zip comes in with its folders and one summary, past a bad file', async ({ app }) => {
  const zip = zipSync({
    'Rags/Broken.mid': TEXT,
    'Rags/Maple Leaf.MID': midiFile(note('C4')),
    'Rags/Solace.mid': midiFile(note('D4')),
    'Rags/Solace copy.mid': midiFile(note('D4')),
    'Rags/read me.txt': TEXT,
    '__MACOSX/Rags/._Solace.mid': TEXT,
    'Lullaby.mid': midiFile(note('E4')),
  });
  await app.open('/library/my-midi');
  await app.pick('Import', fileOf('collection.zip', zip));
  await expect(app.dialog).toContainText('3 songs imported');
  await expect(app.dialog).toContainText('1 already in My MIDI');
  await expect(app.dialog).toContainText('1 file refused');
  await expect(app.dialog).toContainText(NOT_MIDI);
  await expect(app.dialog).toContainText('Broken.mid');
  await app.answer('Done');
  await app.songs.expectTitles('Lullaby');
  await app.enter('Rags');
  await app.songs.expectTitles('Maple Leaf', 'Solace');

  await app.search('rags');
  await app.songs.expectTitles('Maple Leaf', 'Solace');
});

test('the summary lists the names that an old zip leaves in doubt', async ({ app }) => {
  const zip = zipSync({ 'Valse ___.mid': midiFile(note('C4')), 'Plain.mid': midiFile(note('D4')) });
  const inCodePage866 = Buffer.from(zip).toString('latin1').replaceAll('___', '\x82\xa0\xab');
  await app.open('/library/my-midi');
  await app.pick('Import', fileOf('old.zip', Buffer.from(inCodePage866, 'latin1')));
  await expect(app.dialog).toContainText(/2 songs imported.*old encoding.*Valse/);
  await expect(app.dialog).not.toContainText('Plain');
});

test('a backup restores into an empty profile, with awkward names as typed', async ({
  app,
  browser,
  context,
}, testInfo) => {
  const markup = `<img src=x alt="markup"> & 'Étude' 🎹`;
  const fileName = '夜想曲 #2 (50%) Ноктюрн';
  const playlist = '../../Soirée/<b>"לילה"</b>?a=1#🌙';

  await plugInPiano(context);
  await app.open();
  await app.connect(USB_PIANO);
  await app.goTo('Library', 'My MIDI');
  await app.pick('Import', [songFile(markup), fileOf(`${fileName}.mid`, midiFile(note('C4')))]);
  await app.answer('Done');
  await app.songs.choose(fileName, 'Favorite');
  await app.songs.choose(markup, 'Add to Playlist', 'New Playlist');
  await app.giveName(playlist);
  await expect(app.notices.getByText(`to ${playlist}`)).toBeVisible();
  await app.goTo('Catalog', 'Romantic');
  await app.songs.choose(NOCTURNE, 'Add to Playlist', `${playlist}, 1 song`);
  await app.goTo('Library', 'Playlists', playlist);
  await app.songs.expectTitles(markup, NOCTURNE);

  await app.goTo('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Back Up').click(),
  ]);
  const backup = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(backup);

  const empty = new AppPage(await browser.newPage());
  await empty.open('/settings');
  await empty.pick('Restore', backup);
  await expect(empty.dialog).toContainText('2 songs imported');
  for (const kind of ['playlist', 'favorite', 'instrument']) {
    await expect(empty.dialog).toContainText(`1 ${kind} restored`);
  }
  await empty.answer('Done');
  await empty.goTo('Output');
  await expect(empty.radio(USB_PIANO)).toContainText('Remembered');
  await empty.goTo('Library', 'Favorites');
  await empty.songs.expectTitles(fileName);
  await empty.goTo('Library', 'Playlists', playlist);
  await empty.page.reload();
  await expect(empty.page).toHaveTitle(`${playlist} · Midi Piano Player`);
  await empty.songs.expectTitles(markup, NOCTURNE);
  await empty.button('Play All').click();
  await empty.player.miniPlayer.click();
  await empty.player.expectSong(markup, `Playing on ${BUILT_IN}`);
  await empty.page.close();
});
