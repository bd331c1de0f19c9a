// The navigator imports every screen, and a library's index imports the whole library.
// With lazy imports, a test file loads only what it renders.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};
