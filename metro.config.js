const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// React Native's own defaults. A module runs when it is first used, so launch runs only what Log
// needs, and the bytecode is smaller than with Expo's way of importing.
config.transformer.getTransformOptions = async () => ({
  transform: { inlineRequires: true, experimentalImportSupport: false },
});

module.exports = config;
