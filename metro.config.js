const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet has no `react-native` export, and its default one imports node:zlib. Metro honours a
// package's `browser` field on a phone, but the `browser` export condition only on request.
config.resolver.unstable_conditionNames = ['browser'];

module.exports = config;
