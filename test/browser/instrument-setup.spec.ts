import { expect, TABLET_LANDSCAPE, test } from './support/test';

test.use({ entry: 'dev', viewport: TABLET_LANDSCAPE });

const TEST_KEYS = ['C3', 'C4', 'E4', 'G4', 'C5'];

const setting = (app, name) => app.screen.getByRole('slider', { name });

async function expectTestNotes({ app, piano }, buttonName, { velocity, channel = 1 }) {
  const before = await piano.strikes();
  const notes = TEST_KEYS.map((key) => `Note on ${key} velocity ${velocity} · ch ${channel}`);
  await app.button(buttonName).click();
  await expect.poll(() => piano.strikes()).toEqual([...before, ...notes]);
}

test.beforeEach(async ({ app }) => {
  await app.open('/output');
  await app.radio('Virtual Piano').click();
});

test('the set-up plays only when asked, and its softest note shapes the music', async ({
  app,
  piano,
}) => {
  await app.radio('PianoDisc').click();
  await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 64 });
  await expect(app.screen.getByRole('heading', { name: 'Did the keys move?' })).toBeVisible();
  await app.button('Yes').click();
  await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 25 });
  await expectTestNotes({ app, piano }, 'Play Firmer', { velocity: 30 });
  await app.button('Use This as the Softest').click();
  await app.goTo('Catalog', 'Baroque');
  await piano.expectNothingDown();
  expect(await piano.strikes()).toHaveLength(3 * TEST_KEYS.length);

  await app.button(/^Prelude in C/).click();
  // Written at 64, so halfway from 30 to 127.
  await expect.poll(() => piano.strikes()).toContain('Note on C3 velocity 79 · ch 1');

  await test.step('tapping the make that is already chosen keeps that softest note', async () => {
    await app.player.status.click();
    await app.button(/^Piano Settings/).click();
    await app.button(/^Starting point/).click();
    await app.dialog.getByRole('radio', { name: 'PianoDisc', checked: true }).click();
    await expect(app.dialog).toBeHidden();
    await expect(setting(app, 'Softest strike')).toHaveAttribute('aria-valuenow', '30');
  });
});

test('another channel is kept only if the keys moved on it', async ({ app, page, piano }) => {
  async function tryChannelTwo() {
    await app.radio('QRS').click();
    await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 64 });
    await app.button('No').click();
    await expectTestNotes({ app, piano }, 'Try Channel 2', { velocity: 64, channel: 2 });
  }
  await tryChannelTwo();
  await page.reload();
  await app.button('Skip').click();
  await app.button(/^Piano Settings/).click();
  await expect(setting(app, 'Channel')).toHaveAttribute('aria-valuenow', '1');

  await app.button(/^Guided set-up/).click();
  await tryChannelTwo();
  await app.button('The Keys Moved').click();
  await app.button('Skip').click();
  await expect(setting(app, 'Channel')).toHaveAttribute('aria-valuenow', '2');
});

test('settings and transposition reach the piano in mid-piece', async ({ app, piano }) => {
  const expectStrike = (line) => expect.poll(() => piano.strikes()).toContain(`Note on ${line}`);
  await app.button('Skip').click();
  await app.goTo('Catalog', 'Baroque');
  await app.button(/^Prelude in C/).click();
  await app.player.press(/^Adjust/);
  await app.answer('Increase Transpose');
  await app.answer('Close');
  await expectStrike('F3 velocity 64 · ch 1');

  await app.player.status.click();
  await app.button(/^Piano Settings/).click();
  await app.button(/^Starting point/).click();
  await expect(app.dialog).toContainText('untried on the instruments');
  await app.dialog.getByRole('radio', { name: 'Disklavier' }).click();
  await expectStrike('F3 velocity 65 · ch 1');
  await setting(app, 'Lowest key').press('End');
  await setting(app, 'Channel').press('ArrowRight');
  await expectStrike('F4 velocity 65 · ch 2');
  await piano.expectNothingDown();
});

test('after a skipped set-up, turning the piano well down offers the softest-note step', async ({
  app,
  piano,
}) => {
  await app.button('Skip').click();
  await app.goTo('Catalog', 'Baroque');
  await app.songs.choose('Prelude in C', 'Add to Queue');
  await app.player.volume.press('Home');
  await app.notices.getByRole('button', { name: 'Find It' }).click();
  await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 25 });
  await app.button('Use This as the Softest').click();
  await expect(app.title).toHaveText('Output');
});

test('the speakers are offered once their test has passed, until the channel changes', async ({
  app,
  piano,
}) => {
  const speakers = app.radio("On the piano's speakers");
  await app.button('Skip').click();
  await app.button(/^Piano Settings/).click();
  await expect(app.radio('On the keys')).toBeChecked();
  await expect(speakers).toBeHidden();
  await app.button(/^Test the speakers/).click();
  for (const answer of ['Play Test Notes', 'No Key Moved', 'I Heard All']) await app.answer(answer);
  expect(await piano.strikes()).toContain('Note on F4 velocity 60 · ch 10');
  await expect(speakers).toBeChecked();
  await setting(app, 'Channel').press('ArrowRight');
  await expect(app.radio('On the keys')).toBeChecked();
  await expect(speakers).toBeHidden();
});

test('only the first set-up resumes the music that it interrupted', async ({ app, page }) => {
  async function connectAnewWhilePlaying() {
    await app.button(/^Forget/).click();
    await app.answer('Forget');
    await app.goTo('Catalog', 'Baroque');
    await app.button(/^Prelude in C/).click();
    await expect(app.player.status).toContainText('Playing');
    await app.player.status.click();
    await app.radio('Virtual Piano').click();
    await expect(app.button('Skip')).toBeVisible();
    await expect(app.player.status).toContainText('Paused');
  }
  await app.button('Skip').click();
  await connectAnewWhilePlaying();
  await page.goBack();
  await app.button(/^Piano Settings/).click();
  await app.button(/^Guided set-up/).click();
  await app.button('Skip').click();
  await expect(app.button(/^Guided set-up/)).toBeVisible();
  await expect(app.player.status).toContainText('Paused');

  await app.button('Back').click();
  await connectAnewWhilePlaying();
  await app.button('Skip').click();
  await expect(app.player.status).toContainText(/Playing on\sVirtual Piano/);
});
