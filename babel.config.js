const path = require('node:path');

const SOLVER_DIRECTORY = path.join(__dirname, 'src', 'services', 'solver') + path.sep;

module.exports = (api) => {
  api.cache.forever();
  return {
    // The worklets plugin is listed here, not by the preset, so that it can receive options.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: (filename) => Boolean(filename?.startsWith(SOLVER_DIRECTORY)),
        // Hermes evaluates serialised worklets without block scoping: a closure created in a loop
        // would see the loop variable's last value.
        plugins: [
          [
            'react-native-worklets/plugin',
            { extraPlugins: [require.resolve('@babel/plugin-transform-block-scoping')] },
          ],
        ],
      },
    ],
  };
};
