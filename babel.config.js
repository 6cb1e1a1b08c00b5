// Jest loads modules anew for each test file. Lazy imports limit that to the modules that the file uses.
module.exports = (api) => ({
  presets: [["babel-preset-expo", api.env("test") ? { lazyImports: () => true } : {}]],
});
