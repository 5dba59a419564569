const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The root, `web/` and `dev/` are three Expo projects over one `src/` and one `node_modules/`. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pack');
  // These are written into the code, so a cached file must not outlive them.
  config.cacheVersion = `${process.env.EXPO_PUBLIC_BACKEND_URL} ${process.env.EXPO_PUBLIC_ANALYTICS_URL}`;
  if (projectRoot !== __dirname) {
    config.watchFolders = ['src', 'assets', 'build/sounds', 'node_modules'].map((folder) =>
      path.join(__dirname, folder),
    );
  }
  return config;
};
