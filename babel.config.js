module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    // The Intl polyfills use static class blocks, which the preset does not transform either.
    {
      test: fileName => fileName?.includes('@formatjs'),
      plugins: ['@babel/plugin-transform-class-static-block'],
    },
    // Only the entry point reads .env.
    {
      test: fileName => fileName === require.resolve('./index.js'),
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
