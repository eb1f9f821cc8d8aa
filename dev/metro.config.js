const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const phoneConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("wasm");

module.exports = config;
