const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's sources are outside this project root, where Metro does not watch by default.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
