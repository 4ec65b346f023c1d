const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '../contract')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];
config.resolver.assetExts.push('wasm', 'bin');

module.exports = config;
