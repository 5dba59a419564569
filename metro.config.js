const config = require('./metro.shared')(__dirname);

// Tooling, and what builds leave behind. Of `build/`, the app takes only its sound pack.
config.resolver.blockList.push(
  /^(android|bench|dev|dist|ios|publish|test|test-results|web)$/,
  /^build[\\/](?!sounds$)[^\\/]+$/,
  /^modules[\\/][^\\/]+[\\/](android|ios)$/,
);

module.exports = config;
