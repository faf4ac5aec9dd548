module.exports = {
  input: require.resolve("./global.css"),
  configPath: require.resolve("./tailwind.config"),
  // The default of 14 would shrink every rem-based size on a phone, including the 44-point touch targets.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
