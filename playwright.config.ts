import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/support/system-tool';

const NEEDS_NO_APP = ['**/*.ports.spec.ts', '**/sound.spec.ts'];

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumLaunchOptions(), viewport: { width: 412, height: 915 } },
  projects: [
    { name: 'ports', testMatch: NEEDS_NO_APP },
    { name: 'build', testMatch: 'support/build.setup.ts' },
    { name: 'app', testMatch: '**/*.spec.ts', testIgnore: NEEDS_NO_APP, dependencies: ['build'] },
  ],
});
