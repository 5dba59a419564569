const config = require('./metro.shared')(__dirname);

// Tooling, and what builds leave behind. Of `build/`, the app takes only its sound pack.
config.resolver.blockList.push(
  /^(android|bench|dev|dist|ios|publish|test|test-results|web)$/,
  /^build[\\/](?!sounds$)[^\\/]+$/,
  /^modules[\\/][^\\/]+[\\/](android|ios)$/,
);

// Both systems block plain HTTP in a release build, and the app would seem offline for good.
for (const name of ['EXPO_PUBLIC_BACKEND_URL', 'EXPO_PUBLIC_ANALYTICS_URL']) {
  const url = process.env[name];
  if (process.env.NODE_ENV === 'production' && url && !url.startsWith('https://')) {
    throw new Error(`${name} must begin with https://`);
  }
}

module.exports = config;
