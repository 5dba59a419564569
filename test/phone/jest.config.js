const path = require('node:path');

/** Packages that ship Flow, TypeScript or only ES modules. */
const UNCOMPILED = [
  'react-native',
  'expo',
  'navigation',
  'sonner',
  'nanoid',
  'p-limit',
  'yocto-queue',
  'chai',
];
/** Their parts that run as they are. */
const COMPILED = [
  'react-native-[^/]+/lib/commonjs/.*\\.js$',
  'react-native/Libraries/Renderer/implementations/',
  'expo/virtual/streams',
  'jest-expo/src/preset/moduleMocks/',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const transformer = ['<rootDir>/test/phone/support/transformer.js', { platform }];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.jest.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(@[^/]+/)?[^/]*(${UNCOMPILED.join('|')}))`,
      `/node_modules/(${COMPILED.join('|')})`,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^mingo/(.*)': '<rootDir>/node_modules/mingo/cjs/$1',
      // Any asset will do for the pack, which a fresh clone has not built: only native code reads it.
      '\\.pack$': '<rootDir>/assets/icon.png',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  };
}

// In one process, the second platform finds nearly every file compiled.
module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 1, testTimeout: 180_000 };
