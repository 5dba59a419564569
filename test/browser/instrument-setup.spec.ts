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
  await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 64 });
  await expect(app.screen.getByRole('heading', { name: 'Did the keys move?' })).toBeVisible();
  await app.button('Yes').click();
  await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 30 });
  await expectTestNotes({ app, piano }, 'Play Softer', { velocity: 25 });
  await app.button('Use This as the Softest').click();
  await app.goTo('Catalog', 'Baroque');
  await piano.expectNothingDown();
  expect(await piano.strikes()).toHaveLength(3 * TEST_KEYS.length);

  await app.button(/^Prelude in C/).click();
  // Written at 64, so halfway from 25 to 127.
  await expect.poll(() => piano.strikes()).toContain('Note on C3 velocity 76 · ch 1');
});

test('another channel is kept only if the keys moved on it', async ({ app, piano }) => {
  async function tryChannelTwo() {
    await expectTestNotes({ app, piano }, 'Play Test Notes', { velocity: 64 });
    await app.button('No').click();
    await expectTestNotes({ app, piano }, 'Try Channel 2', { velocity: 64, channel: 2 });
  }
  await tryChannelTwo();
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
