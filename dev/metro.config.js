const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro sees only this directory by default, and the app's source is outside it.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
