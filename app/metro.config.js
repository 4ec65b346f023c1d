const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '../contract')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];
config.resolver.assetExts.push('wasm', 'bin');

// The build settings are written into expo-constants, whose cached copy would otherwise keep the old ones.
const { PDFRC_SERVER_URL = '', PDFRC_SENTRY_DSN = '' } = process.env;
config.cacheVersion += PDFRC_SERVER_URL + PDFRC_SENTRY_DSN;

module.exports = config;
