const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  maxWorkers: 2,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give each checkout its own cache keys.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
};

module.exports = mergeConfig(phoneConfig, config);
