import { expect, test } from './support/test';

const ROLL = 'Piano roll and keyboard';
const AT_REST = { redrawn: [], framesAskedFor: 0 };

/** Watches for 45 frames: which parts of the page change, and how many frames the app asks for. */
const activity = (page) =>
  page.evaluate(async (rollLabel) => {
    const redrawn = new Set();
    const observer = new MutationObserver((records) => {
      for (const { target } of records) {
        const element = target instanceof Element ? target : target.parentElement;
        if (!element?.isConnected) continue;
        if (element.closest(`[aria-label="${rollLabel}"]`)) redrawn.add('roll');
        else if (element.closest('[data-testid=seek-bar]')) redrawn.add('seek bar');
        else redrawn.add(element.outerHTML.slice(0, 200));
      }
    });
    const everything = { subtree: true, childList: true, attributes: true, characterData: true };
    observer.observe(document.body, everything);

    const nextFrame = window.requestAnimationFrame;
    let framesAskedFor = 0;
    window.requestAnimationFrame = (task) => {
      framesAskedFor++;
      return nextFrame(task);
    };
    for (let frame = 0; frame < 45; frame++) await new Promise((done) => nextFrame(done));
    window.requestAnimationFrame = nextFrame;
    observer.disconnect();
    return { redrawn: [...redrawn].sort(), framesAskedFor };
  }, ROLL);

const expectMoving = (page) =>
  expect.poll(async () => (await activity(page)).redrawn).toEqual(['roll', 'seek bar']);

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test.beforeEach(async ({ app, page }) => {
  await app.open('/browse/Baroque');
  await app.button(/^Prelude in C/).click();
  await app.player.miniPlayer.click();
  await expectMoving(page);
});

test('while music plays nothing redraws but the roll and the seek bar, and paused nothing does', async ({
  app,
  page,
}) => {
  // Long enough for another stretch of paper to be punched.
  for (let round = 0; round < 3; round++) {
    expect(['roll', 'seek bar']).toEqual(expect.arrayContaining((await activity(page)).redrawn));
  }
  await app.player.press('Pause');
  await expect.poll(() => activity(page)).toEqual(AT_REST);
});

test('the roll does no work in the background, scrolled away or closed', async ({ app, page }) => {
  await setVisibility(page, 'hidden');
  await expect.poll(() => activity(page)).toEqual(AT_REST);
  await setVisibility(page, 'visible');
  await expectMoving(page);

  await page.setViewportSize({ width: 412, height: 640 });
  await app.player.position.hover();
  await expectMoving(page);
  await page.mouse.wheel(0, 1000);
  await expect(page.getByRole('img', { name: ROLL })).not.toBeInViewport();
  await expect.poll(() => activity(page)).toEqual({ ...AT_REST, redrawn: ['seek bar'] });
  await page.mouse.wheel(0, -1000);
  await expectMoving(page);

  await app.player.press('Close Now Playing');
  await expect.poll(() => activity(page)).toMatchObject({ framesAskedFor: 0 });
  await expect(app.player.miniPlayer).toContainText('Playing on');
});

test('Reduce Motion shows the artwork in its place', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(page.getByRole('img', { name: 'Artwork' })).toBeVisible();
  await expect.poll(() => activity(page)).toEqual({ ...AT_REST, redrawn: ['seek bar'] });
});

test('the seek bar follows a drag and the keys, and Space pauses', async ({ app, page }) => {
  const { position } = app.player;
  await position.press('Space');
  await expect(app.player.status).toContainText('Paused');

  const { x, y, width, height } = await position.boundingBox();
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await expect(position).toHaveAttribute('aria-valuenow', '300');
  await page.mouse.up();
  await position.press('ArrowRight');
  await expect(position).toHaveAttribute('aria-valuenow', '305');
  await position.blur();
  await page.keyboard.press('ArrowRight');
  await expect(position).toHaveAttribute('aria-valuenow', '310');
});
