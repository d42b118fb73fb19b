const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { findPolyfill } = require('./polyfills/moduleMap');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    resolveRequest(context, moduleName, platform) {
      const polyfill = findPolyfill(moduleName);
      if (polyfill) {
        // Resolved from the project root, so that every importer shares one copy.
        const rootContext = { ...context, originModulePath: __filename };
        return context.resolveRequest(rootContext, polyfill, platform);
      }
      return context.resolveRequest(context, moduleName, platform);
    },
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
