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
/** Their parts that run as they are. Compiling is most of a first run's time. */
const COMPILED = [
  'react-native-[^/]+/lib/commonjs/.*\\.js$',
  'react-native/Libraries/Renderer/implementations/',
  'expo/virtual/streams',
  'jest-expo/src/preset/moduleMocks/',
];
/**
 * These have Flow, or mocks to hoist. They get Expo's Babel preset, as the app's own code does, and
 * the other libraries get the far quicker esbuild.
 */
const NEED_BABEL = ['react-native/', '@react-native/', 'jest-expo/'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.jest.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [`/node_modules/(?!${NEED_BABEL.join('|')}).*\\.m?[jt]sx?$`]: [
        '<rootDir>/test/phone/support/esbuild-transformer.js',
        { platform },
      ],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
    },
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

// In one process, the second platform finds Babel warmed up.
module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 1, testTimeout: 180_000 };
