const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
// Expo's Fast Refresh calls Promise.withResolvers, which Node 20 lacks.
// @ts-expect-error The polyfill has no type declarations.
require('promise.withresolvers/auto');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
