const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ADDRESSES = ['EXPO_PUBLIC_BACKEND_URL', 'EXPO_PUBLIC_ANALYTICS_URL'];

// A release that could not use its address would seem offline for good. Phones take only HTTPS, and
// browsers also a path on the site itself or the computer's own loopback.
const USABLE_ON_PHONES = /^https:\/\//;
const USABLE_IN_BROWSERS = /^(https:\/\/|\/|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/;

/** The root, `web/` and `dev/` are three Expo projects over one `src/` and one `node_modules/`. */
module.exports = function metroConfig(projectRoot) {
  const forPhones = projectRoot === __dirname;
  const usable = forPhones ? USABLE_ON_PHONES : USABLE_IN_BROWSERS;
  const unusable = ADDRESSES.find((name) => process.env[name] && !usable.test(process.env[name]));
  if (unusable && process.env.NODE_ENV === 'production') {
    throw new Error(`${unusable} must begin with https://`);
  }

  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pack');
  // On two cores, Metro by itself would use only one.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  // The addresses are written into the code, so a cached file must not outlive them.
  config.cacheVersion = ADDRESSES.map((name) => `${process.env[name]}`).join(' ');
  if (!forPhones) {
    config.watchFolders = ['src', 'assets', 'build/sounds', 'node_modules'].map((folder) =>
      path.join(__dirname, folder),
    );
  }
  return config;
};
