const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root; Metro bundles it but would not notice edits.
config.watchFolders = [path.join(__dirname, '../..')];

module.exports = config;
