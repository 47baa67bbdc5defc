// A test opens a few screens, so the app and its packages load each import when it is first used.
// The tests' own imports load at once, because they register hooks.
module.exports = {
  extends: "../babel.config.cjs",
  overrides: [
    {
      exclude: [__dirname, /\.test\.js$/],
      presets: [["babel-preset-expo", { lazyImports: () => true }]],
    },
  ],
};
