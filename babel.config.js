/** Under Jest, a package loads only the files that a test uses, instead of everything that its index exports. */
const testConfig = {
  // The profile that Metro selects for the app. Jest's default would compile to ES5.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
  overrides: [
    {
      test: /node_modules/,
      presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? testConfig : { presets: ['babel-preset-expo'] });
