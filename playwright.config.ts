import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/support/system-tool';

const NEEDS_NO_APP = ['**/*.ports.spec.ts', '**/sound.spec.ts'];
const NEEDS_OUTSIDE_DATA = '**/*.corpus.spec.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Reached only by a failing test, so they leave room for a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 412, height: 915 },
    actionTimeout: 30_000,
    // Each test would otherwise store the whole app. Those about working offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'ports', testMatch: NEEDS_NO_APP },
    { name: 'build', testMatch: 'support/build.setup.ts' },
    {
      name: 'app',
      testMatch: '**/*.spec.ts',
      testIgnore: [...NEEDS_NO_APP, NEEDS_OUTSIDE_DATA],
      dependencies: ['build'],
    },
    { name: 'corpus', testMatch: NEEDS_OUTSIDE_DATA, dependencies: ['build'], default: false },
  ],
});
