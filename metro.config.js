const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The phone build neither watches these directories nor imports from them. */
const EXCLUDED_DIRECTORIES = ['dev', 'e2e', 'output', 'test'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
