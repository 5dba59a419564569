/**
 * Under Playwright a page counts as visible even behind another, so this does to it what Chromium
 * would: no more frames, and timers no sooner than a second. Resolves to the way back.
 */
export async function hidePage(page) {
  const show = await page.evaluateHandle(() => {
    const { document, requestAnimationFrame, setTimeout } = globalThis;
    function announce(hidden) {
      Object.defineProperties(document, {
        hidden: { value: hidden, configurable: true },
        visibilityState: { value: hidden ? 'hidden' : 'visible', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
    const heldFrames = [];
    Object.assign(globalThis, {
      requestAnimationFrame: (task) =>
        requestAnimationFrame((atMs) => (document.hidden ? heldFrames.push(task) : task(atMs))),
      setTimeout: (task, delayMs = 0, ...rest) =>
        setTimeout(task, Math.max(1000, delayMs), ...rest),
    });
    announce(true);
    return () => {
      Object.assign(globalThis, { requestAnimationFrame, setTimeout });
      announce(false);
      for (const task of heldFrames) requestAnimationFrame(task);
    };
  });
  return () => show.evaluate((run) => run());
}
