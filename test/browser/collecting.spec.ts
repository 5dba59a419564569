import { zipSync } from 'fflate';
import { midiFile, note, trackName } from '../support/midi-file';
import { fileOf, NOCTURNE } from './support/music';
import { expect, test } from './support/test';

const tune = (key, title) => midiFile(title ? trackName(title) : [], note(key, { forMs: 25_000 }));
const SONATAS = fileOf(
  'sonatas.zip',
  zipSync({
    'Sonata 8/part 2.mid': tune('D4', 'Pathétique'),
    'Sonata 8/part 1.mid': tune('C4', 'Pathétique'),
    'Sonata 14/part 1.mid': tune('E4', 'Moonlight'),
    'Sonata 14/part 2.mid': tune('F4', 'Moonlight'),
    'Bagatelle.mid': tune('G4'),
  }),
);
const PATHETIQUE = ['Pathétique – part 1', 'Pathétique – part 2'];

async function importSonatas(app, answer = 'Done') {
  await app.open('/library/my-midi');
  await app.pick('Import', SONATAS);
  await app.answer(answer);
}

test('a folder is renamed, moved and deleted from its menu, and Undo brings it back', async ({
  app,
}) => {
  await importSonatas(app);
  await app.button('Folder actions for Sonata 14').click();
  await app.answer('Rename');
  await app.giveName('Op. 27/2');
  await expect(app.dialog.getByRole('alert')).toContainText('slash');
  await app.giveName('Beethoven');
  await app.button('Folder actions for Sonata 8').click();
  for (const name of ['Move to Folder', /^Beethoven, folder/, 'Move Here']) await app.answer(name);
  await expect(app.button('Beethoven, folder, 4 songs')).toBeVisible();

  await app.button('Folder actions for Beethoven').click();
  for (const name of ['Delete', 'Delete']) await app.answer(name);
  await expect(app.button(/, folder,/)).toHaveCount(0);
  await app.undo('Deleted 4 songs');
  await app.enter('Beethoven');
  await app.enter('Sonata 8');
  await app.page.reload();
  await app.songs.expectTitles(...PATHETIQUE);
});

test("an import's summary takes that import back, and no other song", async ({ app }) => {
  await app.open('/library/recently-added');
  await app.pick('Import', fileOf('Bagatelle.mid', tune('G4')));
  await app.songs.expectTitles('Bagatelle');
  await importSonatas(app, 'Undo Import');
  await app.answer('Cancel');
  for (const name of ['Undo Import', 'Delete']) await app.answer(name);
  await app.expectToast('Deleted 4 songs');
  await app.open('/library/recently-added');
  await app.songs.expectTitles('Bagatelle');
});

test('Play All queues one sonata after the other, and the queue is saved as a playlist', async ({
  app,
}) => {
  await importSonatas(app);
  await app.button('Play All').click();
  await app.player.miniPlayer.click();
  await app.player.press('Save as Playlist');
  await app.giveName('Recital');
  await app.expectToast('Saved the queue as Recital');
  await app.open('/library/playlists');
  await app.enter('Recital');
  await app.songs.expectTitles(
    ...PATHETIQUE,
    'Moonlight – part 1',
    'Moonlight – part 2',
    'Bagatelle',
  );
});

test("a song's details give its file and folder, and its title and composer are edited", async ({
  app,
}) => {
  await importSonatas(app);
  await app.enter('Sonata 8');
  await app.songs.choose(PATHETIQUE[1], 'Details');
  await expect(app.dialog).toContainText(/File name\s*part 2\s*Folder\s*My MIDI › Sonata 8/);
  await app.answer('Edit Title and Composer');
  await app.dialog.getByRole('textbox', { name: 'Title' }).fill('Pathétique, Adagio');
  await app.dialog.getByRole('textbox', { name: 'Composer' }).fill('Beethoven');
  await app.answer('Save');
  await app.songs.expectTitles('Pathétique', 'Pathétique, Adagio');
  await expect(app.songs.row('Pathétique, Adagio')).toContainText('Beethoven');
});

test('offline, Favorites has the banner, and My MIDI needs none', async ({
  app,
  setAirplaneMode,
}) => {
  const banner = app.screen
    .getByText('Offline — showing downloaded pieces')
    .filter({ visible: true });
  await importSonatas(app);
  await app.goTo('Catalog', 'Romantic');
  await app.songs.choose(NOCTURNE, 'Favorite');
  await setAirplaneMode(true);
  await app.goTo('Library', 'Favorites');
  await expect(banner).toHaveCount(1);
  await app.goTo('Library', 'My MIDI');
  await expect(banner).toHaveCount(0);
});
