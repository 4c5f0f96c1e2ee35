const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      // Only the release entry reads .env. Elsewhere the plugin would also inline process.env.
      test: fileName => fileName === path.join(__dirname, 'index.js'),
      plugins: ['module:react-native-dotenv'],
    },
  ],
};
