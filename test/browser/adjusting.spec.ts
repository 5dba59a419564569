import { flatMusic } from '../support/flat-music';
import { piece, PIECES, PRELUDE, SARABANDE } from './support/music';
import { expect, TABLET_LANDSCAPE, test } from './support/test';

const air = { ...piece('air', 'Air', 'F. Chopin', 'Romantic', flatMusic(90)), period: 'romantic' };

test.use({ viewport: TABLET_LANDSCAPE, catalog: { pieces: [...PIECES, air] } });

async function play(app, genre, title) {
  await app.open();
  await app.goTo('Catalog', genre);
  await app.songs.row(title).click();
  await app.player.expectSong(title, 'Playing');
}

test('Expression starts at the default, and is then remembered for the song', async ({ app }) => {
  const choice = (name) => app.dialog.getByRole('radio', { name });
  await play(app, 'Romantic', 'Air');
  await app.player.press(/^Adjust/);
  await expect(choice('Full')).toBeChecked();
  await choice('As Written').click();
  await app.answer('Close');
  await app.goTo('Settings');
  await app.radio('Light').click();

  await app.player.press(/^Adjusted/);
  await expect(choice('As Written')).toBeChecked();
  await app.answer('Reset All');
  await expect(choice('Light')).toBeChecked();
});

for (const name of ['Position', 'Tempo']) {
  test(`a drag of ${name} that outlasts a piece leaves the next one alone`, async ({
    app,
    page,
  }) => {
    await play(app, 'Baroque', PRELUDE);
    await app.player.press('Pause');
    for (const key of ['End', 'ArrowLeft', 'ArrowLeft']) await app.player.position.press(key);
    await app.player.press('Play');
    if (name === 'Tempo') await app.player.press(/^Adjust/);

    const slider = page.getByRole('slider', { name });
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    const dragTo = (share) => page.mouse.move(x + width * share, y + height / 2, { steps: 3 });
    await page.mouse.down();
    await dragTo(0.7);
    const titleNow = () => page.evaluate(() => navigator.mediaSession.metadata.title);
    expect(await titleNow()).toBe(PRELUDE);
    await expect.poll(titleNow, { timeout: 30_000 }).toBe(SARABANDE);
    await expect(slider).toBeVisible();
    await dragTo(0.8);
    await page.mouse.up();

    if (name === 'Tempo') await expect(slider).toHaveAttribute('aria-valuetext', '100%');
    else expect(await app.player.positionS()).toBeLessThan(60);
  });
}
