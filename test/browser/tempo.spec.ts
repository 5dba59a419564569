import { melody } from '../support/midi-file';
import { piece, PIECES, PRELUDE } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';

const TEN_MINUTES = melody(Array(1200).fill('C4'));
const presto = {
  ...piece('presto', 'Presto', 'J. S. Bach', 'Baroque', TEN_MINUTES),
  suggestedTempoPct: 250,
};

test.use({ viewport: TABLET_LANDSCAPE, catalog: { pieces: [...PIECES, presto] } });

test('a suggested tempo is shown, gives way to the file’s own, and comes back', async ({ app }) => {
  const tempo = app.dialog.getByRole('slider', { name: 'Tempo' });
  const suggested = app.dialog.getByRole('radio', { name: 'Suggested' });
  async function expectLength(time) {
    await expect(app.songs.row('Presto')).toContainText(time);
    await expect(app.player.pane.getByTestId('seek-bar')).toContainText(time);
  }

  await app.open();
  await app.goTo('Catalog', 'Baroque');
  await app.songs.row('Presto').click();
  await app.player.expectSong('Presto', 'Playing');
  await expectLength('4:00');

  await app.player.press('Adjust tempo, key and parts');
  await expect(suggested).toBeChecked();
  await expect(tempo).toHaveAttribute('aria-valuetext', '250%');
  await expect(tempo).toHaveAttribute('aria-valuemax', '350');
  await app.dialog.getByRole('radio', { name: 'File’s Own' }).click();
  await app.answer('Close');
  await expectLength('10:00');

  await app.player.press('Adjusted tempo, key and parts');
  await app.answer('Reset All');
  await app.answer('Close');
  await expectLength('4:00');

  await app.songs.row(PRELUDE).click();
  await app.player.expectSong(PRELUDE, 'Playing');
  await app.player.press('Adjust tempo, key and parts');
  await expect(tempo).toHaveAttribute('aria-valuemax', '200');
  await expect(suggested).toHaveCount(0);
});
