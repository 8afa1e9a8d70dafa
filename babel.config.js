/* global __dirname */
const path = require('node:path');

const SOURCE_FOLDER = path.join(__dirname, 'src', path.sep);
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** React Native's own compiler, since bytecode loads only in the Hermes that it was made for. */
const getHBCBinary = () =>
  require.resolve(`hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`, {
    paths: [require.resolve('react-native/package.json')],
  });

/**
 * A release ships the app's worklets as optimised bytecode, not as text for the phone to evaluate.
 * The libraries' worklets stay text: they are not in the frame, and would add 1.7 MB.
 */
const COMPILED_WORKLETS = {
  test: (file) => file?.startsWith(SOURCE_FOLDER),
  // The preset passes no options to the plugin, so it must not add its own copy.
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { hermesBytecode: true, getHBCBinary }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.caller((caller) => caller?.platform === 'web') ? [] : [COMPILED_WORKLETS],
  // Metro handles `import()` itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
