const { transformSync } = require('esbuild');

/** A Jest transformer for libraries that need only their types, JSX and imports rewritten. */
module.exports = {
  process: (source, file, { transformerConfig: { platform } }) => ({
    code: transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      // As in Expo's preset, a field that is only declared does not hide what a native class gives.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }).code,
  }),
};
