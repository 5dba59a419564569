import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The test goes on after a violation, so that one run reports those of every screen. */
export async function expectNoViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this mode spares a new tab for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, screenName).toEqual([]);
}
