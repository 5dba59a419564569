import { sung } from '../music/sung';
import { melody } from '../support/midi-file';
import { expectNoViolations } from './support/axe';
import { piece } from './support/music';
import { buttonIn } from './support/song-list';
import { expect, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const WHOLLY = { ratio: 1 };
const WORK = 'Sacred Songs and Arias for the Evenings of the Year';
const movement = (number) => `Song ${number}, Andante con moto`;

/** Each has a long title and words, which leave the least room in the player. */
const SONGS = Array.from({ length: 30 }, (_, at) =>
  piece(
    `song-${at}`,
    `${WORK}: ${movement(at + 10)}`,
    'J. S. Bach',
    'Baroque',
    melody(Array(600).fill('C4'), { everyMs: 1000 }),
    sung('Now |the |day |is |o|ver,\r|Night |is |draw|ing |nigh', { everyMs: 5000 }),
  ),
);

test.use({ viewport: SIZES.phone, catalog: { pieces: SONGS } });

for (const [device, viewport] of Object.entries(SIZES)) {
  test(`a ${device} shows the next piece without scrolling, and Pause however far it scrolls`, async ({
    app,
    context,
    page,
  }) => {
    const { pane, position, miniPlayer, status } = app.player;
    const upNext = pane.getByRole('group', { name: /^Up next/ });
    await page.setViewportSize(viewport);
    await plugInPiano(context);
    await app.open();
    await app.connect(USB_PIANO);
    await app.goTo('Catalog', 'Baroque');
    await app.button('Play All').click();
    if (device === 'phone') await miniPlayer.click();
    await expect(pane.getByRole('group', { name: 'Words' })).toBeInViewport(WHOLLY);
    await expect(upNext).toContainText(movement(11));
    await expect(upNext).toBeInViewport(WHOLLY);

    await position.hover();
    for (const turnPx of [0, 300, 300, 20_000]) {
      await page.mouse.wheel(0, turnPx);
      await expect(buttonIn(pane, 'Pause')).toBeInViewport(WHOLLY);
    }
    await expect(upNext).not.toBeInViewport();
    await expect(buttonIn(pane, 'Pause')).toBeInViewport(WHOLLY);
    await app.player.press('Pause');
    await expect(status).toContainText('Paused');
    await expectNoViolations(page, 'The queue, scrolled');

    // A new queue starts at its top.
    if (device === 'tablet') await app.button('Play All').click();
    else await app.player.press(/^Back to the top/);
    await expect(pane.getByRole('group', { name: 'Words' })).toBeInViewport(WHOLLY);
  });
}

test('the mini-player has Next and names the movement, and Sleep outlasts the queue', async ({
  app,
  page,
}) => {
  const bar = page.getByRole('region', { name: 'Mini-player' });
  await app.open('/browse/Baroque');
  await app.button('Play All').click();
  await buttonIn(bar, 'Next').click();
  await expect(bar.getByText(movement(11), { exact: true })).toBeInViewport(WHOLLY);

  await app.player.miniPlayer.click();
  await app.player.press('Sleep timer');
  await app.dialog.getByRole('radio', { name: 'End of This Piece' }).click();
  await expect(app.player.pane).toContainText('The sleep timer stops the music');
  await app.player.press('Sleep timer, At End');
  await expectNoViolations(page, 'Sleep Timer');
  await app.answer('Increase Time of day');
  await app.answer(/^Stop at \d+:15/);
  await app.player.press('Clear Queue');
  await expect(app.player.pane).toContainText(/Sleep at \d+:15/);
  await app.player.press('Close Now Playing');
  await buttonIn(bar, 'Turn Off Sleep Timer').click();
  await expect(bar).toBeHidden();
});

test('a first launch invites the owner to connect a piano, until that is dismissed', async ({
  app,
  page,
}) => {
  const invitation = app.button('Connect Your Piano');
  const dinner = app.button('Play Station: Dinner');
  await app.open();
  await expect(dinner).toBeInViewport(WHOLLY);
  await expect(invitation).toBeInViewport(WHOLLY);
  await invitation.click();
  await expect(app.title).toHaveText('Output');
  await app.goTo('Catalog');
  await app.button(/^Dismiss the invitation/).click();
  await dinner.click();
  await expect(app.player.miniPlayer).toContainText('Playing');
  await page.reload();
  await expect(app.button(/Dinner/)).toBeVisible();
  await expect(invitation).toBeHidden();
});
