const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../../metro.config');

// React Native's start-up code needs a device. setUpRuntime.js takes its place.
module.exports = mergeConfig(releaseConfig, {
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
