import { defineConfig } from 'vitest/config';

/** Tests that need more than Node say so in their name: `reader.corpus.test.ts`. */
const NEEDS = ['corpus', 'native', 'nginx', 'firefox', 'builds'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: NEEDS.map((need) => `test/**/*.${need}.test.ts`),
          pool: 'threads',
          // Bundled once, or each test file would load their five hundred modules one by one.
          deps: {
            optimizer: {
              ssr: { enabled: true, include: ['rxdb', 'rxdb/plugins/storage-memory', 'rxjs'] },
            },
          },
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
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
