// Jest's transformer. Compiling would otherwise be most of a first run's time.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** A library with no Flow and no mocks to hoist, for which the far quicker esbuild will do. */
const PLAIN_LIBRARY = /node_modules[\\/](?!(@?react-native|jest-expo)[\\/])/;

function withExpoPreset(source, file, options) {
  const { platform } = options.transformerConfig;
  return createTransformer({
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  }).process(source, file, options);
}

function withEsbuild(source, file, options) {
  const { code } = transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(options.transformerConfig.platform) },
    // As in Expo's preset, a field that is only declared does not hide what a native class gives.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

const compiled = new Map();

exports.process = (source, file, options) => {
  // Outside production, that variable is all that compiles differently for the two platforms.
  const key = source.includes('EXPO_OS') ? `${options.transformerConfig.platform} ${file}` : file;
  if (compiled.get(key)?.source !== source) {
    const compile = PLAIN_LIBRARY.test(file) ? withEsbuild : withExpoPreset;
    compiled.set(key, { source, result: compile(source, file, options) });
  }
  return compiled.get(key).result;
};
