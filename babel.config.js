module.exports = {
  presets: ['babel-preset-expo'],
  // Sets `__esModule` by assignment, which is shorter than `Object.defineProperty` in each module.
  // `Object.keys` of a namespace import then lists it.
  assumptions: { enumerableModuleMeta: true },
};
