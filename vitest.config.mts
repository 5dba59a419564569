import { defineConfig } from 'vitest/config';

/** Tests that need more than Node say so in their name: `reader.corpus.test.ts`. */
const NEEDS = ['corpus', 'native', 'nginx', 'firefox', 'builds'];

/**
 * Each of these runs in a new worker. They replace modules or global timers, or they open other
 * databases than the one in memory, and RxDB allows too few collections for two.
 */
const ISOLATED = [
  'test/{phone-audio,storage}/*.test.ts',
  'test/application/launch.test.ts',
  'test/midi/permissions.test.ts',
  'test/playback/long-piece.test.ts',
];

const unitTests = (name, { include, exclude, isolate }) => ({
  test: {
    name,
    include,
    exclude: [...exclude, ...NEEDS.map((need) => `test/**/*.${need}.test.ts`)],
    isolate,
    restoreMocks: true,
    unstubGlobals: true,
    pool: 'threads',
    // Bundled once, or each worker would load their five hundred modules one by one.
    deps: {
      optimizer: {
        ssr: { enabled: true, include: ['rxdb', 'rxdb/plugins/storage-memory', 'rxjs'] },
      },
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    globalSetup: 'test/support/scratch-root.ts',
    projects: [
      // Loading and warming up the source again for each file would double their time.
      unitTests('unit', { include: ['test/**/*.test.ts'], exclude: ISOLATED, isolate: false }),
      unitTests('unit-isolated', { include: ISOLATED, exclude: [], isolate: true }),
      ...NEEDS.map((need) => ({
        test: {
          name: need,
          include: [`test/**/*.${need}.test.ts`],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      })),
    ],
  },
});
