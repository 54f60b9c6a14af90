const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The default watchFolders omit the repository root, which holds the shared source directories.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
