import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Within `src/`, imports run down this list and never up. */
const LAYERS = [
  'ui',
  'platform',
  'application',
  'instruments',
  'sampler',
  'playback',
  'library',
  'catalog',
  'storage',
  'music',
  'runtime',
];

/** A file `depth` folders below its layer's own leaves the layer by that many more `../`. */
function importRule(layer, depth) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer));
  const barred = layer === 'ui' ? ['platform'] : above;
  const patterns = [
    {
      regex: `^(\\.\\./){${depth + 1}}(${barred.join('|')})/`,
      message: 'Imports run down the layers, and only entries import platform/.',
    },
    {
      regex: `^(\\.\\./){${depth + 2}}(dev|test|bench|publish|web)/`,
      message: 'The app imports no tooling.',
    },
  ];
  return {
    files: [`src/${layer}/${'*/'.repeat(depth)}*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['build', 'dist', 'web/dist', 'ios', 'android', '**/.expo', 'test-results']),
  globalIgnores(['src/music/performing/models/weights.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // Under `noUncheckedIndexedAccess`, this is how a loop reads a typed array within its bounds.
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro takes in assets through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(pack|png|ttf)$'] }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules,web,dev,publish}/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  LAYERS.flatMap((layer) => [0, 1, 2, 3].map((depth) => importRule(layer, depth))),
  { files: ['{src/ui,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.js', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
