const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source, assets and node_modules lie outside the preview's project root.
config.watchFolders = ['src', 'assets', 'node_modules'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);

module.exports = config;
