const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, Fast Refresh misses changes to app/ and src/.
config.watchFolders = [...config.watchFolders, path.dirname(__dirname)];

module.exports = config;
