const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines HINOWA_API_URL, so each value needs its own cache entries.
  cacheVersion: `api-url:${process.env.HINOWA_API_URL}`,
  transformer: { babelTransformerPath: require.resolve('react-native-svg-transformer/react-native') },
  resolver: {
    blockList: [/[\\/]server[\\/]node_modules[\\/]/],
    assetExts: assetExts.filter((extension) => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
};

module.exports = mergeConfig(defaultConfig, config);
