const { version } = require('@babel/runtime/package.json');

module.exports = {
  // With the runtime's version, modules share Babel's helpers instead of each holding a copy.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
