const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's code lies outside this project, where Metro would not see it change.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
