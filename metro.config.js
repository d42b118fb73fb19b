const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { findPolyfill } = require('./polyfills/moduleMap');

const ENTRY_PATH = require.resolve('./index.js');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    resolveRequest(context, moduleName, platform) {
      const polyfill = findPolyfill(moduleName);
      if (polyfill) {
        // Resolved from the project root, so that every importer shares one copy.
        const rootContext = { ...context, originModulePath: ENTRY_PATH };
        return context.resolveRequest(rootContext, polyfill, platform);
      }
      return context.resolveRequest(context, moduleName, platform);
    },
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
